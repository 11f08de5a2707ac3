import { createHash, randomBytes } from 'node:crypto';

import { SEGMENT_BYTE_COUNT } from '@/services/encryption';
import { StorageFullError } from '@/services/storage';

import { EncryptedFiles } from '../data/EncryptedFiles';
import { createMediaServices } from '../data/mediaServices';
import { createDevice, createShot } from './support/devices';
import { installFakeMediaServer } from './support/fakeMediaServer';

jest.mock('../device/readVideoPreview', () => ({ readVideoPreview: async () => undefined }));
jest.mock('../domain/limits', () => ({
  ...jest.requireActual('../domain/limits'),
  MAX_NATIVE_DIGEST_BYTE_COUNT: 1000,
}));

async function storeFile(byteCount) {
  const device = await createDevice();
  const content = new Uint8Array(randomBytes(byteCount));
  const recording = createShot({ kind: 'video', mimeType: 'video/mp4' }, content);
  const { mediaId, completion } = await device.captures.add(recording, device.target);
  await completion;
  return { ...device, fileId: mediaId, sha256: createHash('sha256').update(content).digest('hex') };
}

test('the checksum of a small file is its SHA-256', async () => {
  const { files, fileId, sha256 } = await storeFile(1000);

  expect(await files.getChecksum(fileId)).toBe(sha256);
});

test('a large file is hashed without being read whole', async () => {
  const { files, fileId, sha256 } = await storeFile(SEGMENT_BYTE_COUNT + 100);
  const readBytes = jest.spyOn(files, 'readBytes');

  expect(await files.getChecksum(fileId)).toBe(sha256);
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file is hashed once', async () => {
  const { files, fileId } = await storeFile(10);
  const readBytes = jest.spyOn(files, 'readBytes');

  await Promise.all([files.getChecksum(fileId), files.getChecksum(fileId)]);

  expect(readBytes).toHaveBeenCalledTimes(1);
});

test('a full disk does not prevent the checksum', async () => {
  const { files, fileId, sha256 } = await storeFile(10);
  jest
    .spyOn(EncryptedFiles.prototype, 'saveChecksum')
    .mockRejectedValueOnce(new StorageFullError());

  expect(await files.getChecksum(fileId)).toBe(sha256);
});

test('a checksum survives a restart', async () => {
  const { files, workspace, fileId, sha256 } = await storeFile(10);
  await files.getChecksum(fileId);
  const restartedFiles = createMediaServices(workspace).files;
  const readBytes = jest.spyOn(restartedFiles, 'readBytes');

  expect(await restartedFiles.getChecksum(fileId)).toBe(sha256);
  expect(readBytes).not.toHaveBeenCalled();
});

test('an evicted copy is hashed again after its download', async () => {
  installFakeMediaServer();
  const { uploads, fileId } = await storeFile(10);
  await uploads.drain();
  const { files } = await createDevice();
  await files.getChecksum(fileId);
  const readBytes = jest.spyOn(files, 'readBytes');

  await files.evictCopy(fileId);
  await files.getChecksum(fileId);

  expect(readBytes).toHaveBeenCalledTimes(1);
});
