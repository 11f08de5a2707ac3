import { and, eq } from 'drizzle-orm';

import {
  deleteRecord,
  entityTables,
  findRecord,
  type FieldValues,
  type Queries,
  queueOps,
  restoreRecord,
  type SyncConflict,
  syncConflicts,
  syncOps,
  type Transaction,
} from '@/services/database';

import { DELETED_STATUS, getConflictKind } from '../domain/conflictKind';
import { isPaidStatus } from '../domain/reportStatus';
import { reopenReport, replaceSnapshot, setStandingSnapshot } from './lifecycle';

/** In a `finalisation` conflict, `local` reopens the report and `remote` keeps it finalised. */
export type ConflictSide = 'local' | 'remote';

export function listConflicts(queries: Queries): Promise<SyncConflict[]> {
  return queries
    .select()
    .from(syncConflicts)
    .orderBy(syncConflicts.localEditedAt, syncConflicts.field);
}

export async function saveConflict(queries: Queries, conflict: SyncConflict): Promise<void> {
  await queries
    .insert(syncConflicts)
    .values(conflict)
    .onConflictDoUpdate({ target: [syncConflicts.entityId, syncConflicts.field], set: conflict });
}

export async function removeConflict(
  queries: Queries,
  { entityId, field }: Pick<SyncConflict, 'entityId' | 'field'>,
): Promise<void> {
  await queries
    .delete(syncConflicts)
    .where(and(eq(syncConflicts.entityId, entityId), eq(syncConflicts.field, field)));
}

export async function resolveConflict(
  transaction: Transaction,
  conflict: SyncConflict,
  side: ConflictSide,
  seenSignatureIds: string[] = [],
): Promise<void> {
  const { entity, entityId } = conflict;
  await removeConflict(transaction, conflict);
  switch (getConflictKind(conflict)) {
    case 'field':
      return resolveFieldConflict(transaction, conflict, side);
    case 'snapshot':
      return resolveSnapshotConflict(transaction, conflict, side);
    case 'deletion':
      if (side === 'local') await restoreRecord(transaction, entity, entityId);
      return;
    case 'finalisation':
      if (side === 'remote') return;
      await reopenReport(transaction, entityId, seenSignatureIds);
      if (conflict.localValue === DELETED_STATUS) await deleteRecord(transaction, entity, entityId);
  }
}

async function resolveFieldConflict(
  transaction: Transaction,
  { entity, entityId, field, remoteValue }: SyncConflict,
  side: ConflictSide,
): Promise<void> {
  const row: FieldValues | undefined = await findRecord(transaction, entity, entityId);
  if (!row) return;
  const value = side === 'local' ? row[field] : remoteValue;
  const table = entityTables[entity];
  await transaction
    .update(table)
    .set({ [field]: value })
    .where(eq(table.id, entityId));

  // Keeping the remote value needs an op only to supersede edits that are still queued.
  const pendingOps = await transaction.select().from(syncOps).where(eq(syncOps.entityId, entityId));
  if (side === 'remote' && !pendingOps.some((op) => field in op.payload)) return;
  await queueOps(transaction, [
    {
      entity,
      entityId,
      op: 'upsert',
      payload: { [field]: value },
      basePayload: { [field]: side === 'local' ? remoteValue : row[field] },
      baseVersion: row.version as number,
    },
  ]);
}

async function resolveSnapshotConflict(
  transaction: Transaction,
  { entityId, localValue, remoteValue }: SyncConflict,
  side: ConflictSide,
): Promise<void> {
  const report = await findRecord(transaction, 'report', entityId);
  if (isPaidStatus(report?.status)) return;
  const otherSnapshotId = remoteValue as string | null;
  if (side === 'remote') return setStandingSnapshot(transaction, entityId, otherSnapshotId);
  await replaceSnapshot(transaction, entityId, localValue as string, otherSnapshotId);
}
