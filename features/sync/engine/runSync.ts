import type { LocalDatabase } from '@/services/database';

import { loadSyncState } from '../data/syncState';
import { SyncError, type SyncTransport } from '../domain/protocol';
import { type ProgressListener, pullChanges } from './pull';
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
    await pushPendingOps(database, transport, state);
    await pullChanges(database, transport, state, onProgress);
  }

  try {
    await pushAndPull();
  } catch (error) {
    if (!(error instanceof SyncError && error.failure === 'epochChanged')) throw error;
    await recoverFromRestore(database, transport, onProgress);
    await pushAndPull();
  }
}
