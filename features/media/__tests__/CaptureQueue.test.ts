import { createHash } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

import { useToastStore } from '@/components/ui/toast';
import { media } from '@/services/database';
import { pendingCaptures } from '@/services/database/schema/files';
import { createFileStorage } from '@/services/storage';
import { insertRecord, readRecord, readTable } from '@/testing/factories';

import { createMediaServices } from '../data/mediaServices';
import { selectTargetMedia } from '../data/queries';
import { readVideoPreview } from '../device/readVideoPreview';
import { renderJpegs } from '../device/renderJpegs';
import { capturePhoto, createDevice, createShot } from './support/devices';

jest.mock('../device/renderJpegs');
jest.mock('../device/readVideoPreview', () => ({
  readVideoPreview: jest.fn().mockRejectedValue(new Error('The video has no frame.')),
}));
jest.mock('../data/imageDecoding', () => ({
  // Each simulated launch needs its own decoder, since a killed one never finishes.
  renderJpegsSequentially: (...parameters) =>
    jest.requireMock('../device/renderJpegs').renderJpegs(...parameters),
}));

const spies = [];
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

/** Resolves once the next decoding has started. That decoding never ends, as after a kill. */
function hangNextDecoding() {
  return new Promise((resolve) => {
    renderJpegs.mockImplementationOnce(() => new Promise(() => resolve()));
  });
}

async function relaunch({ workspace }) {
  const services = createMediaServices(workspace);
  await services.captures.resume();
  await services.captures.waitUntilIdle();
  return services;
}

function fillDisk() {
  spies.push(
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0),
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device');
    }),
  );
}

test('a shot becomes a media row with its size, digest and thumbnail', async () => {
  const device = await createDevice();

  const mediaId = await capturePhoto(device);

  const digest = createHash('sha256')
    .update(Uint8Array.of(1, 2, 3))
    .digest('hex');
  expect(await readRecord(device.workspace, 'media', mediaId)).toMatchObject({
    ...device.target,
    width: 2048,
    digests: [digest],
    thumbnailSha256: digest,
  });
});

test('no plaintext remains once a shot is processed', async () => {
  const device = await createDevice();
  const shot = createShot();

  const { completion } = await device.captures.add(shot, device.target);
  await completion;

  expect(new File(shot.uri).exists).toBe(false);
  expect(await createFileStorage(device.workspace).list('captures')).toEqual([]);
});

test('shots are accepted at once and decoded one at a time', async () => {
  const device = await createDevice();
  renderJpegs.mockClear();
  const decoding = hangNextDecoding();

  for (let index = 0; index < 5; index += 1) await device.captures.add(createShot(), device.target);
  await decoding;

  expect(await readTable(device.workspace, pendingCaptures)).toHaveLength(5);
  expect(renderJpegs).toHaveBeenCalledTimes(1);
});

test('earlier photos and the shot in progress survive a kill and a cleared cache', async () => {
  const device = await createDevice();
  const earlierId = await capturePhoto(device);
  const decoding = hangNextDecoding();
  const { mediaId } = await device.captures.add(createShot(), device.target);
  await decoding;
  for (const entry of Paths.cache.list()) entry.delete();

  const { files } = await relaunch(device);

  expect(await readTable(device.workspace, media)).toHaveLength(2);
  expect([...(await files.readBytes(earlierId))]).toEqual([1, 2, 3]);
  expect([...(await files.readBytes(mediaId))]).toEqual([1, 2, 3]);
});

test('a shot that has killed the app three times is set aside', async () => {
  const device = await createDevice();
  await Promise.all([hangNextDecoding(), device.captures.add(createShot(), device.target)]);
  for (let launch = 0; launch < 2; launch += 1) {
    await Promise.all([
      hangNextDecoding(),
      createMediaServices(device.workspace).captures.resume(),
    ]);
  }

  await relaunch(device);

  expect(await readTable(device.workspace, pendingCaptures)).toMatchObject([
    { errorCode: 'unreadable' },
  ]);
});

test('media still open after the document directory has moved', async () => {
  const device = await createDevice();
  const mediaId = await capturePhoto(device);
  const newRoot = new Directory(Paths.cache, 'newContainer');
  newRoot.create();
  await new Directory(Paths.document, 'accounts').move(newRoot);
  spies.push(jest.spyOn(Paths, 'document', 'get').mockReturnValue(newRoot));

  const { files } = await relaunch(device);

  expect([...(await files.readBytes(mediaId))]).toEqual([1, 2, 3]);
});

test('a full disk is explained, and the shot is saved on retry', async () => {
  const device = await createDevice();
  const shot = createShot();
  fillDisk();

  const { mediaId, completion } = await device.captures.add(shot, device.target);
  const isSavedAtFirst = await completion;
  spies.splice(0).forEach((spy) => spy.mockRestore());

  expect(isSavedAtFirst).toBe(false);
  expect(useToastStore.getState().toast.message).toMatch(/device is full/);
  expect(await device.captures.retry(mediaId)).toBe(true);
});

test('an unreadable import is refused and leaves nothing pending', async () => {
  const device = await createDevice();
  renderJpegs.mockRejectedValueOnce(new Error('Cannot decode.'));

  const { completion } = await device.captures.add(
    createShot({ origin: 'library' }),
    device.target,
  );
  await completion;

  expect(useToastStore.getState().toast.message).toMatch(/could not be read/);
  expect(await readTable(device.workspace, pendingCaptures)).toEqual([]);
});

test('a recording is kept when its poster cannot be read', async () => {
  const device = await createDevice();
  const recording = createShot({ kind: 'video', mimeType: 'video/mp4', durationSeconds: 12 });

  const { mediaId, completion } = await device.captures.add(recording, device.target);
  await completion;

  expect(await readRecord(device.workspace, 'media', mediaId)).toMatchObject({
    durationSeconds: 12,
    thumbnailFileId: null,
  });
});

test('an imported video is stored without its location', async () => {
  const { captures, files, target } = await createDevice();
  readVideoPreview.mockResolvedValueOnce({ width: 1280, height: 720, durationSeconds: 1 });
  const content = new TextEncoder().encode('\0\0\0\x16moov\0\0\0\x0eudta+45.76');
  const video = createShot({ origin: 'library', kind: 'video', mimeType: 'video/mp4' }, content);

  const { mediaId, completion } = await captures.add(video, target);
  await completion;

  expect(new TextDecoder().decode(await files.readBytes(mediaId))).not.toContain('+45.76');
});

test('a meter photo is not among the photos of the dwelling', async () => {
  const device = await createDevice();
  const { reportId } = device.target;
  const meterId = await insertRecord(device.workspace, 'meter_reading', { reportId, kind: 'gas' });
  await capturePhoto(device, { roomId: undefined, meterId });
  const mediaId = await capturePhoto(device, { roomId: undefined });

  const { saved } = await device.workspace.database.read((queries) =>
    selectTargetMedia(queries, { reportId }),
  );

  expect(saved).toMatchObject([{ id: mediaId }]);
});

test('a new meter photo replaces the previous one', async () => {
  const device = await createDevice();
  const { reportId } = device.target;
  const meterId = await insertRecord(device.workspace, 'meter_reading', { reportId, kind: 'gas' });
  const previousId = await capturePhoto(device, { roomId: undefined, meterId });

  const mediaId = await capturePhoto(device, { roomId: undefined, meterId });

  expect(await readRecord(device.workspace, 'meter_reading', meterId)).toMatchObject({ mediaId });
  expect(await readRecord(device.workspace, 'media', previousId)).toMatchObject({ deleted: true });
});
