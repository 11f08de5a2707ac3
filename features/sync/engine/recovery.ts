import { groupBy, keyBy } from 'es-toolkit';

import {
  confirmedEdits,
  type Entity,
  entityTables,
  type FieldValues,
  isWritableEntity,
  type LocalDatabase,
  media,
  queueOps,
  readPulledCursor,
  syncOps,
  syncStates,
  type Transaction,
} from '@/services/database';

import { listConflicts } from '../data/conflicts';
import { type Change, type ChangePage, SyncError, type SyncTransport } from '../domain/protocol';
import { convertChangeToRow } from '../domain/rebase';
import { buildRecoveryOps, type RecoveryRow } from '../domain/recovery';
import { iteratePages, type ProgressListener } from './pull';
import { storeChanges } from './storeChanges';

/**
 * Pulls everything from a server that was restored from a backup, and queues what it lacks ahead
 * of the pending ops. One transaction does it all, so an interruption loses nothing.
 */
export async function recoverFromRestore(
  database: LocalDatabase,
  transport: SyncTransport,
  onProgress?: ProgressListener,
): Promise<void> {
  const firstPage = await transport.pullChanges(0);
  const pages: ChangePage[] = [];
  for await (const page of iteratePages(transport, firstPage, onProgress)) pages.push(page);
  const { cursor, syncEpoch } = pages.at(-1)!;
  if (syncEpoch !== firstPage.syncEpoch) throw new SyncError('epochChanged');
  const changes = new Map(
    pages.flatMap((page) => page.changes).map((change) => [change.entityId, change]),
  );

  await database.write(async (transaction) => {
    const ops = buildRecoveryOps(await listRecoveryRows(transaction, changes), syncEpoch);
    const [firstOp] = await transaction.select().from(syncOps).orderBy(syncOps.sequence).limit(1);
    const firstSequence = Math.min(firstOp?.sequence ?? 0, 0) - ops.length;
    await queueOps(
      transaction,
      ops.map((op, index) => ({ ...op, sequence: firstSequence + index })),
    );
    await resetServerState(transaction);
    await storeChanges(transaction, [...changes.values()]);
    await transaction.update(syncStates).set({ cursor, syncEpoch });
  });
}

async function listRecoveryRows(
  transaction: Transaction,
  changes: Map<string, Change>,
): Promise<RecoveryRow[]> {
  const pulledCursor = await readPulledCursor(transaction);
  const edits = keyBy(await transaction.select().from(confirmedEdits), (edit) => edit.entityId);
  const conflicts = groupBy(await listConflicts(transaction), (conflict) => conflict.entityId);
  const rows: RecoveryRow[] = [];
  for (const entity of Object.keys(entityTables).filter(isWritableEntity)) {
    const localRows: FieldValues[] = await transaction.select().from(entityTables[entity]);
    for (const local of localRows) {
      const id = local.id as string;
      const [edit, change] = [edits[id], changes.get(id)];
      const hasPendingCreate = local.version === 0 && !edit;
      if (hasPendingCreate) continue;
      rows.push({
        entity,
        local,
        remote: change && convertChangeToRow(change),
        conflictFields: conflicts[id]?.map((conflict) => conflict.field) ?? [],
        isEditedOnDevice: Boolean(edit),
        hasUnpulledEdit: (edit?.cursor ?? 0) > pulledCursor,
      });
    }
  }
  return rows;
}

/** Forgets what only the lost state of the server could vouch for. */
async function resetServerState(transaction: Transaction): Promise<void> {
  for (const entity of Object.keys(entityTables) as Entity[]) {
    if (!isWritableEntity(entity)) await transaction.delete(entityTables[entity]);
  }
  await transaction.update(media).set({ remoteKey: null });
  await transaction.update(confirmedEdits).set({ cursor: 0 });
}
