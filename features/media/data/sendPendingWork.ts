import { synchronizeWorkspace } from '@/features/sync';
import { leaseDatabase } from '@/services/database/openDatabase';
import { loadSession, useSessionStore } from '@/services/session';

import { getMediaServices } from './mediaServices';

/** Sends the signed-in account's edits and files, whether or not any screen is mounted. */
export async function sendPendingWork(signal: AbortSignal): Promise<void> {
  await loadSession();
  const { session, access } = useSessionStore.getState();
  if (!session || access !== 'active') return;
  const { userId, teamId } = session;
  const { database, release } = await leaseDatabase(userId, teamId);
  try {
    const workspace = { database, userId, teamId };
    const { captures, uploads } = getMediaServices(workspace);
    await captures.resume();
    await captures.waitUntilIdle();
    await synchronizeWorkspace(workspace);
    await uploads.drain({ signal });
  } finally {
    await release();
  }
}
