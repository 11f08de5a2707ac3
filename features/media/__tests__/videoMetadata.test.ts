import { range } from 'es-toolkit';
import fc from 'fast-check';

import { removeVideoMetadata } from '../domain/videoMetadata';

const LOCATION = '+45.7640+004.8357/';

function buildBox(type, ...contents) {
  const box = Buffer.concat([
    Buffer.alloc(4),
    ...[type, ...contents].map((part) => Buffer.from(part)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

function buildVideo(buildMetadataBox) {
  return Buffer.concat([
    buildBox('ftyp', 'qt  '),
    buildBox('mdat', 'frames that mention udta'),
    buildBox(
      'moov',
      buildBox('trak', buildBox('tkhd', 'rotation'), buildMetadataBox('udta')),
      buildMetadataBox('udta'),
      buildMetadataBox('meta'),
    ),
    buildMetadataBox('uuid'),
  ]);
}

async function readWithoutMetadata(file, chunkByteCount = file.length) {
  const readRange = await removeVideoMetadata(
    async (offset, length) => new Uint8Array(file.subarray(offset, offset + length)),
    file.length,
  );
  const offsets = range(0, file.length, chunkByteCount);
  return Buffer.concat(
    await Promise.all(offsets.map((offset) => readRange(offset, chunkByteCount))),
  );
}

test('only the metadata boxes are erased, wherever the segments end', async () => {
  const video = buildVideo((type) => buildBox(type, LOCATION));
  const expected = buildVideo(() => buildBox('free', Buffer.alloc(LOCATION.length)));

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: video.length }), async (chunkByteCount) => {
      expect(await readWithoutMetadata(video, chunkByteCount)).toEqual(expected);
    }),
  );
});

test('a location is found behind a box with a 64-bit size', async () => {
  const largeBox = Buffer.from('00000001' + '6d646174' + '0000000000000012' + 'ffff', 'hex');
  const video = Buffer.concat([largeBox, buildBox('moov', buildBox('udta', LOCATION))]);

  expect((await readWithoutMetadata(video)).includes(LOCATION)).toBe(false);
});

test('bytes that are not boxes pass through unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ minLength: 1, maxLength: 200 }), async (bytes) => {
      expect(await readWithoutMetadata(Buffer.from(bytes))).toEqual(Buffer.from(bytes));
    }),
  );
});
