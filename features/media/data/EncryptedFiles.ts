import { Semaphore } from 'async-mutex';
import { and, eq, isNull } from 'drizzle-orm';
import { difference, once } from 'es-toolkit';

import type { LocalDatabase } from '@/services/database';
import { type LocalFile, localFiles } from '@/services/database/schema/files';
import {
  type Bytes,
  computeDigest,
  countSegments,
  decryptSegment,
  encryptSegment,
  type FileCipher,
  generateFileKey,
  SEGMENT_BYTE_COUNT,
  unwrapKey,
  wrapKey,
} from '@/services/encryption';
import type { ChunkSource, FileStorage, RequestBody } from '@/services/storage';

import { deleteArchivedCopies } from './archivedCopies';
import type { FileHeader, MediaApi } from './MediaApi';

const DIRECTORY_NAME = 'files';
const CHECKSUM_FILE_NAME = 'sha256';
const MAX_CONCURRENT_DOWNLOAD_COUNT = 4;

export type Plaintext = {
  mimeType: string;
  byteCount: number;
  readRange(offset: number, byteCount: number): Promise<Bytes>;
};
export type NewLocalFile = typeof localFiles.$inferInsert;
export type EncryptionResult = { file: NewLocalFile; digests: string[] };

export function wrapBytes(bytes: Bytes, mimeType: string): Plaintext {
  return {
    mimeType,
    byteCount: bytes.length,
    readRange: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  };
}

export async function readHeader(file: LocalFile): Promise<FileHeader> {
  const key = await unwrapKey(file.wrappedKey);
  const cipher = { fileId: file.id, key, segmentCount: file.segmentCount };
  return { cipher, mimeType: file.mimeType };
}

function getSegmentPath(fileId: string, index: number): string {
  return `${DIRECTORY_NAME}/${fileId}/${index}`;
}

/** Beside the segments, so that it is deleted with them. */
function getChecksumPath(fileId: string): string {
  return `${DIRECTORY_NAME}/${fileId}/${CHECKSUM_FILE_NAME}`;
}

async function buildRow({ cipher, mimeType }: FileHeader, byteCount: number) {
  return {
    id: cipher.fileId,
    mimeType,
    wrappedKey: await wrapKey(cipher.key),
    segmentCount: cipher.segmentCount,
    byteCount,
    createdAt: new Date().toISOString(),
  };
}

/**
 * The encrypted segments on this device. A file's row is inserted after its last segment is
 * written, so a row always means a complete file.
 */
export class EncryptedFiles {
  private readonly downloads = new Map<string, Promise<LocalFile>>();
  private readonly downloadSemaphore = new Semaphore(MAX_CONCURRENT_DOWNLOAD_COUNT);

  constructor(
    private readonly database: LocalDatabase,
    private readonly storage: FileStorage,
    private readonly server: MediaApi,
  ) {}

  /** Runs once, before the first write, and deletes archived copies and half-written files. */
  private readonly deleteObsoleteFiles = once(async () => {
    const rows = await this.database.write(async (transaction) => {
      await deleteArchivedCopies(transaction, new Date());
      return transaction.select({ id: localFiles.id }).from(localFiles);
    });
    const completeIds = rows.map((row) => row.id);
    const storedIds = await this.storage.list(DIRECTORY_NAME);
    await Promise.allSettled(difference(storedIds, completeIds).map((id) => this.remove(id)));
  });

  /** Writes the segments under a new key. The caller inserts the returned row. */
  encrypt(fileId: string, plaintext: Plaintext): Promise<EncryptionResult> {
    return this.writeFile(fileId, async () => {
      const { mimeType, byteCount } = plaintext;
      const key = await generateFileKey();
      const cipher = { fileId, key, segmentCount: countSegments(byteCount) };
      const digests: string[] = [];
      for (let index = 0; index < cipher.segmentCount; index += 1) {
        const offset = index * SEGMENT_BYTE_COUNT;
        const length = Math.min(SEGMENT_BYTE_COUNT, byteCount - offset);
        const bytes = await plaintext.readRange(offset, length);
        digests.push(await computeDigest(bytes));
        await this.writeSegment(cipher, index, await encryptSegment(cipher, index, bytes));
      }
      const row = await buildRow({ cipher, mimeType }, byteCount);
      return { file: { ...row, uploadState: 'local' }, digests };
    });
  }

  /** Returns the file's row, after downloading the file if this device lacks it. */
  async load(fileId: string): Promise<LocalFile> {
    const file = await this.findRow(fileId);
    if (file) return file;
    if (!this.downloads.has(fileId)) {
      const download = this.downloadSemaphore
        .runExclusive(async () => (await this.findRow(fileId)) ?? this.download(fileId))
        .finally(() => this.downloads.delete(fileId));
      this.downloads.set(fileId, download);
    }
    return this.downloads.get(fileId)!;
  }

  /** Deletes a downloaded file. A file created on this device is left alone. */
  async evict(fileId: string): Promise<void> {
    const deletedRows = await this.database.write((transaction) =>
      transaction
        .delete(localFiles)
        .where(and(eq(localFiles.id, fileId), isNull(localFiles.uploadState)))
        .returning({ id: localFiles.id }),
    );
    if (deletedRows.length > 0) await this.remove(fileId);
  }

  async decrypt(file: LocalFile): Promise<ChunkSource> {
    const { cipher } = await readHeader(file);
    return {
      chunkCount: file.segmentCount,
      readChunk: async (index) =>
        decryptSegment(cipher, index, await this.storage.read(getSegmentPath(file.id, index))),
    };
  }

  async findChecksum(fileId: string): Promise<string | undefined> {
    const names = await this.storage.list(`${DIRECTORY_NAME}/${fileId}`);
    if (!names.includes(CHECKSUM_FILE_NAME)) return undefined;
    return new TextDecoder().decode(await this.storage.read(getChecksumPath(fileId)));
  }

  saveChecksum(fileId: string, sha256: string): Promise<void> {
    return this.storage.write(getChecksumPath(fileId), new TextEncoder().encode(sha256));
  }

  getSegmentBody(fileId: string, index: number): Promise<RequestBody> {
    return this.storage.getRequestBody(getSegmentPath(fileId, index));
  }

  private writeSegment({ fileId }: FileCipher, index: number, segment: Bytes): Promise<void> {
    return this.storage.write(getSegmentPath(fileId, index), segment);
  }

  private remove(fileId: string): Promise<void> {
    return this.storage.remove(`${DIRECTORY_NAME}/${fileId}`);
  }

  private findRow(fileId: string): Promise<LocalFile | undefined> {
    return this.database.read((queries) =>
      queries.select().from(localFiles).where(eq(localFiles.id, fileId)).get(),
    );
  }

  private async writeFile<Result>(fileId: string, write: () => Promise<Result>): Promise<Result> {
    await this.deleteObsoleteFiles();
    try {
      return await write();
    } catch (error) {
      await this.remove(fileId);
      throw error;
    }
  }

  private download(fileId: string): Promise<LocalFile> {
    return this.writeFile(fileId, async () => {
      const first = await this.server.downloadSegment(fileId, 0);
      let byteCount = 0;
      for (let index = 0; index < first.cipher.segmentCount; index += 1) {
        const { segment } = index === 0 ? first : await this.server.downloadSegment(fileId, index);
        // Decrypting authenticates the segment before it is kept.
        byteCount += (await decryptSegment(first.cipher, index, segment)).length;
        await this.writeSegment(first.cipher, index, segment);
      }
      const row = await buildRow(first, byteCount);
      return this.database.write((transaction) =>
        transaction.insert(localFiles).values(row).returning().get(),
      );
    });
  }
}
