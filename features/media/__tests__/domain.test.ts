import fc from 'fast-check';

import { convertAsset } from '../device/pickFromLibrary';
import { parseExifTime } from '../domain/captures';
import { fitSize } from '../domain/images';
import { getMaxRecordingByteCount, MAX_VIDEO_BYTE_COUNT } from '../domain/limits';
import { parseIdList } from '../domain/routeParameters';

test('any photo fits 2,048 px and is never enlarged', () => {
  const edge = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(edge, edge, (width, height) => {
      const size = fitSize({ width, height }, 2048);
      expect(Math.max(size.width, size.height)).toBe(Math.min(2048, Math.max(width, height)));
      expect(Math.min(size.width, size.height)).toBeGreaterThan(0);
    }),
  );
});

test('a recording leaves room for its encrypted copy and stays under the server’s limit', () => {
  expect(getMaxRecordingByteCount(400e6)).toBeLessThan(200e6);
  expect(getMaxRecordingByteCount(400e9)).toBeLessThan(MAX_VIDEO_BYTE_COUNT);
});

test('an imported photo keeps the time at which it was taken', () => {
  const asset = { type: 'image', exif: { DateTimeOriginal: '2026:12:24 09:30:00' } };

  expect(convertAsset(asset).capturedAt).toBe(new Date(2026, 11, 24, 9, 30).toISOString());
});

test.each([undefined, '', '0000:00:00 00:00:00'])('the EXIF time %p is ignored', (value) => {
  expect(parseExifTime(value)).toBeUndefined();
});

test.each([
  { type: 'image', width: 10_000, height: 6_000 },
  { type: 'video', fileSize: MAX_VIDEO_BYTE_COUNT + 1 },
])('an oversized $type is refused before it is read', (asset) => {
  expect(() => convertAsset(asset)).toThrow('too_large');
});

test('a phone’s 50-megapixel photo is accepted', () => {
  expect(convertAsset({ type: 'image', width: 8160, height: 6144 }).kind).toBe('photo');
});

test('a list of ids survives a reload of its web address', () => {
  expect(parseIdList('a,b')).toEqual(parseIdList(['a', 'b']));
});
