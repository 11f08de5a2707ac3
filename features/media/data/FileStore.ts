import { Mutex } from 'async-mutex';
import { fromByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';

import type { LocalDatabase } from '@/services/database';
import { type LocalFile, localFiles } from '@/services/database/schema/files';
import { type Bytes, computeDigest, SEGMENT_BYTE_COUNT } from '@/services/encryption';
import {
  createPlaintextCopy,
  type FileLease,
  savePlaintextCopy,
  sharePlaintextCopy,
  StorageFullError,
} from '@/services/storage';

import { buildFileName } from '../domain/captures';
import { MAX_NATIVE_DIGEST_BYTE_COUNT } from '../domain/limits';
import { type EncryptedFiles, wrapBytes } from './EncryptedFiles';
import { renderJpegsSequentially } from './imageDecoding';
import { computeDigestIncrementally } from './incrementalDigest';

/** The team's files, as other features use them. Each read downloads the file if necessary. */
export class FileStore {
  private readonly checksumMutex = new Mutex();

  constructor(
    private readonly database: LocalDatabase,
    private readonly encryptedFiles: EncryptedFiles,
  ) {}

  /** Encrypts a small image, such as a signature, and queues its upload. */
  async storeBytes(
    bytes: Bytes,
    mimeType: 'image/png' | 'image/jpeg',
    { reportId }: { reportId: string },
  ): Promise<{ fileId: string; sha256: string }> {
    if (bytes.length > SEGMENT_BYTE_COUNT) {
      throw new RangeError(`bytes exceeds one segment of ${SEGMENT_BYTE_COUNT} bytes.`);
    }
    const plaintext = wrapBytes(bytes, mimeType);
    const { file, digests } = await this.encryptedFiles.encrypt(randomUUID(), plaintext);
    await this.database.write((transaction) =>
      transaction.insert(localFiles).values({ ...file, reportId }),
    );
    return { fileId: file.id, sha256: digests[0]! };
  }

  async keepOffline(fileId: string): Promise<void> {
    await this.encryptedFiles.load(fileId);
  }

  /** Makes the next read download the file again. It has no effect on this device's own files. */
  evictCopy(fileId: string): Promise<void> {
    return this.encryptedFiles.evict(fileId);
  }

  /** Returns the file's SHA-256. It is computed once, since every later read is authenticated. */
  async getChecksum(fileId: string): Promise<string> {
    const file = await this.encryptedFiles.load(fileId);
    return this.checksumMutex.runExclusive(async () => {
      const savedChecksum = await this.encryptedFiles.findChecksum(fileId);
      if (savedChecksum) return savedChecksum;
      const checksum = await this.computeChecksum(file);
      await this.encryptedFiles.saveChecksum(fileId, checksum).catch((error: unknown) => {
        // The saved value only spares the next computation.
        if (!(error instanceof StorageFullError)) throw error;
      });
      return checksum;
    });
  }

  async readBytes(fileId: string): Promise<Bytes> {
    return this.readWhole(await this.encryptedFiles.load(fileId));
  }

  async readDataUri(fileId: string): Promise<string> {
    const file = await this.encryptedFiles.load(fileId);
    return `data:${file.mimeType};base64,${fromByteArray(await this.readWhole(file))}`;
  }

  async readResizedJpeg(fileId: string, maxEdge: number): Promise<Bytes> {
    const copy = await this.openPlaintextCopy(fileId);
    try {
      const [jpeg] = await renderJpegsSequentially(copy.uri, [maxEdge]);
      return jpeg!.bytes;
    } finally {
      await copy.release();
    }
  }

  async openPlaintextCopy(fileId: string): Promise<FileLease> {
    const { source, mimeType } = await this.open(fileId);
    return createPlaintextCopy(source, { fileName: buildFileName(fileId, mimeType), mimeType });
  }

  async shareFile(fileId: string, fileName: string): Promise<void> {
    const { source, mimeType } = await this.open(fileId);
    await sharePlaintextCopy(source, { fileName, mimeType });
  }

  /** Resolves to false if the user cancels. */
  async saveFile(fileId: string, fileName: string): Promise<boolean> {
    const { source, mimeType } = await this.open(fileId);
    return savePlaintextCopy(source, { fileName, mimeType });
  }

  private async computeChecksum(file: LocalFile): Promise<string> {
    return file.byteCount <= MAX_NATIVE_DIGEST_BYTE_COUNT
      ? computeDigest(await this.readBytes(file.id))
      : computeDigestIncrementally(await this.encryptedFiles.decrypt(file));
  }

  private async open(fileId: string) {
    const file = await this.encryptedFiles.load(fileId);
    return { source: await this.encryptedFiles.decrypt(file), mimeType: file.mimeType };
  }

  private async readWhole(file: LocalFile): Promise<Bytes> {
    const source = await this.encryptedFiles.decrypt(file);
    const bytes = new Uint8Array(file.byteCount);
    for (let index = 0; index < source.chunkCount; index += 1) {
      bytes.set(await source.readChunk(index), index * SEGMENT_BYTE_COUNT);
    }
    return bytes;
  }
}
