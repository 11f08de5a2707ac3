import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';
import { difference, once } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import type { LocalDatabase } from '@/services/database';
import { type PendingCapture, pendingCaptures } from '@/services/database/schema/files';
import { type FileStorage, StorageFullError } from '@/services/storage';

import {
  buildFileName,
  CaptureError,
  type CaptureErrorCode,
  type CaptureSource,
  type CaptureTarget,
} from '../domain/captures';
import { RESERVED_BYTE_COUNT } from '../domain/limits';
import type { EncryptedFiles } from './EncryptedFiles';
import { commitCapture, encryptCapture } from './processCapture';

const DIRECTORY_NAME = 'captures';
/** A file that makes the system kill the app must not do so at every launch. */
const MAX_ATTEMPT_COUNT = 3;

export type QueuedCapture = {
  mediaId: string;
  /** Resolves to whether the media row was created. It never rejects. */
  completion: Promise<boolean>;
};

export function getCaptureErrorCode(error: unknown): CaptureErrorCode {
  if (error instanceof CaptureError) return error.code;
  return error instanceof StorageFullError ? 'storage_full' : 'unreadable';
}

function getStagedName({ id, mimeType }: Pick<PendingCapture, 'id' | 'mimeType'>): string {
  return buildFileName(id, mimeType);
}

/** Makes each shot durable at once, then resizes and encrypts the shots one at a time. */
export class CaptureQueue {
  private readonly processingMutex = new Mutex();

  constructor(
    private readonly database: LocalDatabase,
    private readonly storage: FileStorage,
    private readonly encryptedFiles: EncryptedFiles,
    private readonly onFailure: (code: CaptureErrorCode) => void,
  ) {}

  /** Queues the captures that an earlier run left unprocessed. Only the first call has an effect. */
  readonly resume = once(async () => {
    const captures = await this.database.read((queries) => queries.select().from(pendingCaptures));
    const storedNames = await this.storage.list(DIRECTORY_NAME);
    const orphanedNames = difference(storedNames, captures.map(getStagedName));
    await Promise.allSettled(orphanedNames.map((name) => this.removeStagedFile(name)));
    for (const capture of captures) void this.schedule(capture.id);
  });

  /** Returns the free space, or rejects with `StorageFullError` if a shot might not fit. */
  async requireFreeSpace(): Promise<number> {
    const freeByteCount = await this.storage.getFreeByteCount();
    if (freeByteCount < RESERVED_BYTE_COUNT) throw new StorageFullError();
    return freeByteCount;
  }

  /** Resolves as soon as the capture would survive a kill. */
  async add({ uri, ...source }: CaptureSource, target: CaptureTarget): Promise<QueuedCapture> {
    await this.resume();
    const { reportId, roomId, itemId, meterId } = target;
    const capture = { ...source, id: randomUUID(), reportId, roomId, itemId, meterId };
    await this.storage.moveIn(uri, `${DIRECTORY_NAME}/${getStagedName(capture)}`);
    await this.database.write((transaction) => transaction.insert(pendingCaptures).values(capture));
    return { mediaId: capture.id, completion: this.schedule(capture.id) };
  }

  async retry(captureId: string): Promise<boolean> {
    await this.update(captureId, { attemptCount: 0, errorCode: null });
    return this.schedule(captureId);
  }

  async discard(capture: PendingCapture): Promise<void> {
    await this.database.write((transaction) =>
      transaction.delete(pendingCaptures).where(eq(pendingCaptures.id, capture.id)),
    );
    await this.removeStagedFile(getStagedName(capture));
  }

  waitUntilIdle(): Promise<void> {
    return this.processingMutex.runExclusive(() => undefined);
  }

  private async schedule(captureId: string): Promise<boolean> {
    try {
      return await this.processingMutex.runExclusive(() => this.attempt(captureId));
    } catch (error) {
      // The database is closed or full. The capture stays on disk for the next launch.
      console.warn('Recording the state of a capture failed.', error);
      return false;
    }
  }

  private async attempt(captureId: string): Promise<boolean> {
    const capture = await this.database.read((queries) =>
      queries.select().from(pendingCaptures).where(eq(pendingCaptures.id, captureId)).get(),
    );
    if (!capture) return false;
    if (capture.attemptCount >= MAX_ATTEMPT_COUNT) {
      await this.update(captureId, { errorCode: capture.errorCode ?? 'unreadable' });
      return false;
    }
    await this.update(captureId, { attemptCount: capture.attemptCount + 1, errorCode: null });
    try {
      await this.process(capture);
    } catch (error) {
      const errorCode = getCaptureErrorCode(error);
      this.onFailure(errorCode);
      // The library still has the original of an import. A camera shot exists only here.
      if (capture.origin === 'library') await this.discard(capture);
      else await this.update(captureId, { errorCode });
      return false;
    }
    await this.removeStagedFile(getStagedName(capture));
    return true;
  }

  private async process(capture: PendingCapture): Promise<void> {
    const path = `${DIRECTORY_NAME}/${getStagedName(capture)}`;
    const { uri, release } = await this.storage.open(path);
    try {
      const stagedFile = { storage: this.storage, path, uri };
      const encrypted = await encryptCapture(this.encryptedFiles, stagedFile, capture);
      await this.database.write((transaction) => commitCapture(transaction, capture, encrypted));
    } finally {
      await release();
    }
  }

  private removeStagedFile(name: string): Promise<void> {
    return this.storage.remove(`${DIRECTORY_NAME}/${name}`);
  }

  private async update(captureId: string, values: Partial<PendingCapture>): Promise<void> {
    await this.database.write((transaction) =>
      transaction.update(pendingCaptures).set(values).where(eq(pendingCaptures.id, captureId)),
    );
  }
}
