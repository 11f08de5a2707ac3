import { type LocalDatabase, type SyncState, syncStates } from '@/services/database';

import { type ChangePage, SyncError, type SyncTransport } from '../domain/protocol';
import { storeChanges } from './storeChanges';

export type PullProgress = { pulledCount: number; totalCount: number };
export type ProgressListener = (progress: PullProgress) => void;

/** Yields `firstPage` and the pages after it. Each downloads while the caller stores the last. */
export async function* iteratePages(
  transport: SyncTransport,
  firstPage: ChangePage,
  onProgress?: ProgressListener,
): AsyncGenerator<ChangePage> {
  let pulledCount = 0;
  let nextPage: Promise<ChangePage> | undefined = Promise.resolve(firstPage);
  while (nextPage) {
    const page: ChangePage = await nextPage;
    nextPage = page.hasMore ? transport.pullChanges(page.cursor) : undefined;
    // The caller may stop first. Otherwise the `await` above reports the failure.
    nextPage?.catch(() => undefined);
    yield page;
    pulledCount += page.changes.length;
    if (page.hasMore) onProgress?.({ pulledCount, totalCount: pulledCount + page.remainingCount });
  }
}

/** Commits each page with its cursor, so that an interrupted pull resumes where it stopped. */
export async function storePages(
  database: LocalDatabase,
  transport: SyncTransport,
  state: SyncState,
  firstPage: ChangePage,
  onProgress?: ProgressListener,
): Promise<void> {
  let knownEpoch = state.syncEpoch;
  for await (const page of iteratePages(transport, firstPage, onProgress)) {
    const { changes, cursor, syncEpoch } = page;
    knownEpoch ??= syncEpoch;
    if (syncEpoch !== knownEpoch) throw new SyncError('epochChanged');
    if (state.syncEpoch && cursor === state.cursor) return;

    await database.write(async (transaction) => {
      await storeChanges(transaction, changes);
      await transaction.update(syncStates).set({ cursor, syncEpoch });
    });
  }
}
