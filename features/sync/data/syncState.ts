import { countDistinct } from 'drizzle-orm';

import {
  type LocalDatabase,
  type Queries,
  syncOps,
  type SyncState,
  syncStates,
} from '@/services/database';

export async function readSyncState(queries: Queries): Promise<SyncState | undefined> {
  const [state] = await queries.select().from(syncStates);
  return state;
}

export async function loadSyncState(database: LocalDatabase): Promise<SyncState> {
  return (
    (await database.read(readSyncState)) ??
    database.write((transaction) =>
      transaction.insert(syncStates).values({ deviceId: transaction.createId() }).returning().get(),
    )
  );
}

/** Counts records, not ops: typing one sentence is one edit. */
export async function countUnsyncedEdits(queries: Queries): Promise<number> {
  const [row] = await queries
    .select({ recordCount: countDistinct(syncOps.entityId) })
    .from(syncOps);
  return row!.recordCount;
}
