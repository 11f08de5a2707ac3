import { Mutex } from 'async-mutex';
import { and, eq, inArray } from 'drizzle-orm';

import { readSyncState } from '@/features/sync';
import { getErrorCode, isTransientError } from '@/services/api';
import type { LocalDatabase } from '@/services/database';
import { type LocalFile, localFiles } from '@/services/database/schema/files';

import { applyUploadFailure } from '../domain/uploads';
import { type EncryptedFiles, readHeader } from './EncryptedFiles';
import { type MediaApi, UnexpectedResponseError } from './MediaApi';
import { selectFilesOfEarlierEpochs, selectUnsentFiles } from './queries';

const OFFLINE_POLL_INTERVAL_MS = 10_000;

type Options = { signal?: AbortSignal; getTime?: () => number };
type Run = { signal?: AbortSignal; getTime: () => number; syncEpoch: string | null };

function isServerUnavailable(error: unknown): boolean {
  return isTransientError(error) || error instanceof UnexpectedResponseError;
}

/** Sends the device's files to the server, one segment at a time. */
export class UploadQueue {
  private readonly mutex = new Mutex();

  constructor(
    private readonly database: LocalDatabase,
    private readonly encryptedFiles: EncryptedFiles,
    private readonly server: MediaApi,
  ) {}

  /** Uploads every file that is due. Returns the delay until the next run, or null if none waits. */
  drain({ signal, getTime = Date.now }: Options = {}): Promise<number | null> {
    return this.mutex.runExclusive(async () => {
      const syncEpoch = (await this.database.read(readSyncState))?.syncEpoch ?? null;
      if (syncEpoch) await this.requeueEarlierEpochs(syncEpoch);
      while (!signal?.aborted) {
        const unsentFiles = await this.database.read((queries) => selectUnsentFiles(queries));
        const files = unsentFiles.filter((file) => file.uploadState !== 'failed');
        if (files.length === 0) return null;
        const dueFile = files.find((file) => file.nextAttemptAt <= getTime());
        if (!dueFile) return Math.min(...files.map((file) => file.nextAttemptAt)) - getTime();
        const outcome = await this.attempt(dueFile, { signal, getTime, syncEpoch });
        if (outcome === 'offline') return OFFLINE_POLL_INTERVAL_MS;
      }
      return null;
    });
  }

  async retry(fileIds: string[]): Promise<void> {
    await this.database.write((transaction) =>
      transaction
        .update(localFiles)
        .set({ uploadState: 'local', failureCount: 0, errorCode: null, nextAttemptAt: 0 })
        .where(and(inArray(localFiles.id, fileIds), eq(localFiles.uploadState, 'failed'))),
    );
  }

  /** Each upload starts by asking what the server has, so only lost files are sent again. */
  private async requeueEarlierEpochs(syncEpoch: string): Promise<void> {
    const staleFile = await this.database.read((queries) =>
      selectFilesOfEarlierEpochs(queries, syncEpoch).limit(1).get(),
    );
    if (!staleFile) return;
    await this.database.write((transaction) =>
      transaction
        .update(localFiles)
        .set({ uploadState: 'local', uploadedSegmentCount: 0 })
        .where(inArray(localFiles.id, selectFilesOfEarlierEpochs(transaction, syncEpoch))),
    );
  }

  private async attempt(file: LocalFile, run: Run): Promise<'online' | 'offline'> {
    let { failureCount } = file;
    let hasStarted = false;
    try {
      const header = await readHeader(file);
      let status = await this.server.fetchUploadStatus(file.id);
      while (status.remoteKey === null) {
        if (run.signal?.aborted) return 'online';
        const index = status.receivedSegmentCount;
        await this.update(file, { uploadState: 'uploading', uploadedSegmentCount: index });
        hasStarted = true;
        const segment = await this.encryptedFiles.getSegmentBody(file.id, index);
        status = await this.server.uploadSegment(header, index, segment);
        // A long video may be interrupted many times, so progress renews its retries.
        failureCount = 0;
      }
      const { syncEpoch } = run;
      await this.update(file, { uploadState: 'uploaded', syncEpoch, failureCount: 0 });
      return 'online';
    } catch (error) {
      if (!isServerUnavailable(error) || (hasStarted && (await this.isReachable(file)))) {
        const failure = applyUploadFailure(failureCount, getErrorCode(error), run.getTime());
        await this.update(file, failure);
        return 'online';
      }
      if (hasStarted || file.uploadState === 'uploading') {
        await this.update(file, { uploadState: 'local', failureCount });
      }
      return 'offline';
    }
  }

  /** Tells a lost connection from a segment that alone cannot get through. */
  private isReachable(file: LocalFile): Promise<boolean> {
    return this.server.fetchUploadStatus(file.id).then(
      () => true,
      (error) => !isServerUnavailable(error),
    );
  }

  private async update(file: LocalFile, values: Partial<LocalFile>): Promise<void> {
    await this.database.write((transaction) =>
      transaction.update(localFiles).set(values).where(eq(localFiles.id, file.id)),
    );
  }
}
