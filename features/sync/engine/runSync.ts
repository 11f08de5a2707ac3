import type { LocalDatabase } from '@/services/database';

import { loadSyncState } from '../data/syncState';
import { SyncError, type SyncTransport } from '../domain/protocol';
import { type ProgressListener, storePages } from './pull';
import { pushPendingOps } from './push';
import { recoverFromRestore } from './recovery';

/**
 * Pushes, then pulls. A failed push skips the pull: the server may have applied the ops, and
 * reapplying them to pulled rows would hide later edits of other devices.
 */
export async function runSync(
  database: LocalDatabase,
  transport: SyncTransport,
  onProgress?: ProgressListener,
): Promise<void> {
  async function pushAndPull(): Promise<void> {
    const state = await loadSyncState(database);
    const returnedPage = await pushPendingOps(database, transport, state);
    const firstPage = returnedPage ?? (await transport.pullChanges(state.cursor));
    await storePages(database, transport, state, firstPage, onProgress);
  }

  try {
    await pushAndPull();
  } catch (error) {
    if (!(error instanceof SyncError && error.failure === 'epochChanged')) throw error;
    await recoverFromRestore(database, transport, onProgress);
    await pushAndPull();
  }
}
