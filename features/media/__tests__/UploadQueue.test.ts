import { Paths } from 'expo-file-system';

import { deleteRecord, restoreRecord, syncStates } from '@/services/database';
import { localFiles } from '@/services/database/schema/files';
import { SEGMENT_BYTE_COUNT } from '@/services/encryption';
import { useSessionStore } from '@/services/session';
import { readTable } from '@/testing/factories';

import { capturePhoto, createDevice, createShot } from './support/devices';
import { installFakeMediaServer } from './support/fakeMediaServer';

jest.mock('../device/renderJpegs');

let server;
let device;

beforeEach(async () => {
  server = installFakeMediaServer();
  device = await createDevice();
});

async function storeSignature() {
  const bytes = Uint8Array.of(7, 8, 9);
  return (await device.files.storeBytes(bytes, 'image/png', device.target)).fileId;
}

async function recordVideo(segmentCount) {
  const content = new Uint8Array((segmentCount - 1) * SEGMENT_BYTE_COUNT + 10).fill(5);
  const recording = createShot({ kind: 'video', mimeType: 'video/mp4' }, content);
  const { mediaId, completion } = await device.captures.add(recording, device.target);
  await completion;
  return { mediaId, content };
}

/** Runs the queue as its scheduler would, on a clock that skips each delay. */
async function runQueue(maxRunCount = 10) {
  let time = Date.now();
  for (let run = 0; run < maxRunCount; run += 1) {
    const delay = await device.uploads.drain({ getTime: () => time });
    if (delay === null) return;
    time += delay;
  }
}

async function listStates() {
  return (await readTable(device.workspace, localFiles)).map((file) => file.uploadState);
}

function setSyncEpoch(syncEpoch) {
  return device.workspace.database.write(async (transaction) => {
    await transaction.delete(syncStates);
    await transaction.insert(syncStates).values({ deviceId: 'device', syncEpoch });
  });
}

test('pending photos upload after the system has cleared the cache', async () => {
  await capturePhoto(device);
  for (const entry of Paths.cache.list()) entry.delete();

  await runQueue();

  expect(await listStates()).toEqual(['uploaded', 'uploaded']);
  expect(server.files.size).toBe(2);
});

test.each([500, 'drop'])('an upload fails after three retries of a %s', async (fault) => {
  await storeSignature();
  const failUpload = jest.fn(() => fault);
  server.intercept = ({ method }) => method === 'put' && failUpload();

  await runQueue();

  expect(failUpload).toHaveBeenCalledTimes(4);
  expect(await listStates()).toEqual(['failed']);
});

test('Retry sends a failed upload', async () => {
  const fileId = await storeSignature();
  server.intercept = () => 500;
  await runQueue();
  server.intercept = () => undefined;

  await device.uploads.retry([fileId]);
  await runQueue();

  expect(await listStates()).toEqual(['uploaded']);
});

test.each([
  ['offline', 'drop'],
  ['behind a captive portal', 'portal'],
  ['with an expired token', 401],
])('time spent %s uses no retry', async (_, fault) => {
  await storeSignature();
  server.intercept = () => fault;

  await runQueue();

  expect(await readTable(device.workspace, localFiles)).toMatchObject([
    { uploadState: 'local', failureCount: 0 },
  ]);
});

test('an interrupted video resumes at its next segment', async () => {
  await recordVideo(3);
  server.intercept = () => server.uploadedIndexes.length === 2 && 'drop';
  await runQueue();
  server.intercept = () => undefined;

  await runQueue();

  expect(server.uploadedIndexes).toEqual([0, 1, 2]);
  expect(await listStates()).toEqual(['uploaded']);
});

test('a file that keeps failing does not block the others', async () => {
  const refusedId = await storeSignature();
  await storeSignature();
  server.intercept = ({ url }) => url.includes(refusedId) && 422;

  await runQueue(1);

  expect(await listStates()).toEqual(['local', 'uploaded']);
});

test('a deleted photo is sent only once it is restored', async () => {
  const mediaId = await capturePhoto(device);
  const { database } = device.workspace;
  await database.write((transaction) => deleteRecord(transaction, 'media', mediaId));

  await runQueue();
  const fileCountWhileDeleted = server.files.size;
  await database.write((transaction) => restoreRecord(transaction, 'media', mediaId));
  await runQueue();

  expect([fileCountWhileDeleted, server.files.size]).toEqual([0, 2]);
});

test('after a server restore, only the files that it lost are sent again', async () => {
  await setSyncEpoch('before');
  const [lostId] = [await storeSignature(), await storeSignature()];
  await runQueue();
  server.files.delete(lostId);

  await setSyncEpoch('after');
  await runQueue();

  expect(server.files.has(lostId)).toBe(true);
  expect(server.uploadedIndexes).toHaveLength(3);
});

test('nothing is sent under the next account’s token', async () => {
  await storeSignature();
  useSessionStore.setState({ session: { userId: 'next', teamId: 'next', email: '' } });

  await runQueue();

  expect(server.files.size).toBe(0);
  expect(await listStates()).toEqual(['local']);
});

test('a file that is still to upload cannot be evicted', async () => {
  const fileId = await storeSignature();

  await device.files.evictCopy(fileId);

  expect([...(await device.files.readBytes(fileId))]).toEqual([7, 8, 9]);
});

describe('on another device', () => {
  test('a video downloads on demand', async () => {
    const { mediaId, content } = await recordVideo(2);
    await runQueue();

    const bytes = await (await createDevice()).files.readBytes(mediaId);

    expect(Buffer.compare(bytes, content)).toBe(0);
  });

  test('a downloaded file stays available offline', async () => {
    const fileId = await storeSignature();
    await runQueue();
    const { files } = await createDevice();
    await Promise.all([files.keepOffline(fileId), files.keepOffline(fileId)]);

    server.intercept = () => 'drop';

    expect(await files.readDataUri(fileId)).toBe('data:image/png;base64,BwgJ');
  });

  test('an evicted copy leaves the device', async () => {
    const fileId = await storeSignature();
    await runQueue();
    const { files } = await createDevice();
    await files.keepOffline(fileId);

    await files.evictCopy(fileId);

    server.intercept = () => 'drop';
    await expect(files.readBytes(fileId)).rejects.toThrow('Network Error');
  });

  test('an altered download is not kept', async () => {
    const fileId = await storeSignature();
    await runQueue();
    server.files.get(fileId).segments[0] = new ArrayBuffer(40);
    const { files, workspace } = await createDevice();

    await expect(files.keepOffline(fileId)).rejects.toThrow();

    expect(await readTable(workspace, localFiles)).toEqual([]);
  });
});
