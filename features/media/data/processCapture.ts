import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import {
  createRecord,
  deleteRecord,
  type EntityFields,
  findRecord,
  type Transaction,
  updateRecord,
} from '@/services/database';
import { localFiles, type PendingCapture, pendingCaptures } from '@/services/database/schema/files';
import type { FileStorage } from '@/services/storage';

import { readVideoPreview } from '../device/readVideoPreview';
import { CaptureError, isAcceptedMimeType } from '../domain/captures';
import type { Jpeg, Size } from '../domain/images';
import { MAX_PHOTO_EDGE, MAX_THUMBNAIL_EDGE, MAX_VIDEO_BYTE_COUNT } from '../domain/limits';
import { removeVideoMetadata } from '../domain/videoMetadata';
import {
  type EncryptedFiles,
  type NewLocalFile,
  type Plaintext,
  wrapBytes,
} from './EncryptedFiles';
import { renderJpegsSequentially } from './imageDecoding';

type StagedFile = { storage: FileStorage; path: string; uri: string };
type Content = Size & { plaintext: Plaintext; thumbnail?: Jpeg; durationSeconds?: number | null };
type EncryptedCapture = { fields: EntityFields<'media'>; files: NewLocalFile[] };

async function readPhoto({ uri }: StagedFile): Promise<Content> {
  const [photo, thumbnail] = await renderJpegsSequentially(uri, [
    MAX_PHOTO_EDGE,
    MAX_THUMBNAIL_EDGE,
  ]);
  const { width, height, bytes } = photo!;
  return { width, height, plaintext: wrapBytes(bytes, 'image/jpeg'), thumbnail };
}

async function readVideo(
  { storage, path, uri }: StagedFile,
  { mimeType, origin, durationSeconds }: PendingCapture,
): Promise<Content> {
  const byteCount = await storage.getByteCount(path);
  if (byteCount > MAX_VIDEO_BYTE_COUNT) throw new CaptureError('too_large');
  if (byteCount === 0 || !isAcceptedMimeType(mimeType)) throw new CaptureError('unreadable');
  const preview = await readVideoPreview(uri).catch((error) => {
    // A recording cannot be repeated, so it is kept without a poster.
    if (origin === 'library') throw error;
  });
  const readRange = (offset: number, length: number) => storage.readRange(path, offset, length);
  const mayHaveLocation = origin === 'library' && mimeType !== 'video/webm';
  const isDurationKnown = preview && Number.isFinite(preview.durationSeconds);
  return {
    width: preview?.width ?? 0,
    height: preview?.height ?? 0,
    thumbnail: preview?.poster,
    durationSeconds: isDurationKnown ? preview.durationSeconds : durationSeconds,
    plaintext: {
      mimeType,
      byteCount,
      readRange: mayHaveLocation ? await removeVideoMetadata(readRange, byteCount) : readRange,
    },
  };
}

export async function encryptCapture(
  encryptedFiles: EncryptedFiles,
  stagedFile: StagedFile,
  capture: PendingCapture,
): Promise<EncryptedCapture> {
  const { id, reportId, roomId, itemId, kind, capturedAt } = capture;
  const { plaintext, thumbnail, ...properties } =
    kind === 'photo' ? await readPhoto(stagedFile) : await readVideo(stagedFile, capture);
  const encryptedContent = await encryptedFiles.encrypt(id, plaintext);
  const encryptedThumbnail =
    thumbnail &&
    (await encryptedFiles.encrypt(randomUUID(), wrapBytes(thumbnail.bytes, 'image/jpeg')));
  const files = encryptedThumbnail
    ? [encryptedThumbnail.file, encryptedContent.file]
    : [encryptedContent.file];
  return {
    files: files.map((file) => ({ ...file, reportId, mediaId: id })),
    fields: {
      ...properties,
      reportId,
      roomId,
      itemId,
      kind,
      capturedAt,
      mimeType: plaintext.mimeType,
      byteCount: plaintext.byteCount,
      digests: encryptedContent.digests,
      thumbnailFileId: encryptedThumbnail?.file.id,
      thumbnailSha256: encryptedThumbnail?.digests[0],
    },
  };
}

/** Replaces the pending capture with its media row and files. */
export async function commitCapture(
  transaction: Transaction,
  capture: PendingCapture,
  { fields, files }: EncryptedCapture,
): Promise<void> {
  await transaction.insert(localFiles).values(files);
  await createRecord(transaction, 'media', { ...fields, id: capture.id });
  if (capture.meterId) await replaceMeterPhoto(transaction, capture.meterId, capture.id);
  await transaction.delete(pendingCaptures).where(eq(pendingCaptures.id, capture.id));
}

async function replaceMeterPhoto(transaction: Transaction, meterId: string, mediaId: string) {
  const meter = await findRecord(transaction, 'meter_reading', meterId);
  await updateRecord(transaction, 'meter_reading', meterId, { mediaId });
  const previous = meter?.mediaId && (await findRecord(transaction, 'media', meter.mediaId));
  // A member may not delete a colleague's photo, which then stays in the gallery.
  if (previous && previous.createdBy === transaction.userId) {
    await deleteRecord(transaction, 'media', previous.id);
  }
}
