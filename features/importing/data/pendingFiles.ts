/** PDFs that wait to be sent, encrypted in the same segments as media. */
import { difference, range } from 'es-toolkit';

import type { ReportImport } from '@/services/database/schema/importing';
import {
  type Bytes,
  countSegments,
  decryptSegment,
  encryptSegment,
  generateFileKey,
  SEGMENT_BYTE_COUNT,
  unwrapKey,
  wrapKey,
} from '@/services/encryption';
import { createFileStorage, type StorageOwner } from '@/services/storage';

const DIRECTORY = 'imports';

type PendingFile = Pick<ReportImport, 'id' | 'byteCount' | 'wrappedKey'>;

export async function writePendingFile(
  owner: StorageOwner,
  id: string,
  bytes: Bytes,
): Promise<PendingFile> {
  const storage = createFileStorage(owner);
  const key = await generateFileKey();
  const cipher = { fileId: id, key, segmentCount: countSegments(bytes.length) };
  for (const index of range(cipher.segmentCount)) {
    const plaintext = bytes.slice(index * SEGMENT_BYTE_COUNT, (index + 1) * SEGMENT_BYTE_COUNT);
    await storage.write(
      `${DIRECTORY}/${id}/${index}`,
      await encryptSegment(cipher, index, plaintext),
    );
  }
  return { id, byteCount: bytes.length, wrappedKey: await wrapKey(key) };
}

export async function readPendingFile(
  owner: StorageOwner,
  { id, byteCount, wrappedKey }: PendingFile,
): Promise<Bytes> {
  const storage = createFileStorage(owner);
  const key = await unwrapKey(wrappedKey);
  const cipher = { fileId: id, key, segmentCount: countSegments(byteCount) };
  const bytes = new Uint8Array(byteCount);
  for (const index of range(cipher.segmentCount)) {
    const segment = await storage.read(`${DIRECTORY}/${id}/${index}`);
    bytes.set(await decryptSegment(cipher, index, segment), index * SEGMENT_BYTE_COUNT);
  }
  return bytes;
}

export async function deletePendingFiles(owner: StorageOwner, keptIds: string[]): Promise<void> {
  const storage = createFileStorage(owner);
  for (const id of difference(await storage.list(DIRECTORY), keptIds)) {
    await storage.remove(`${DIRECTORY}/${id}`);
  }
}
