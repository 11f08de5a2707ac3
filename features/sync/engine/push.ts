import { and, eq, inArray, lte, max, sql } from 'drizzle-orm';
import { groupBy, keyBy, omit } from 'es-toolkit';

import {
  confirmedEdits,
  entityTables,
  type LocalDatabase,
  rejectedOps,
  syncConflicts,
  type SyncOp,
  syncOps,
  type SyncState,
  type Transaction,
} from '@/services/database';

import { removeConflict, saveConflict } from '../data/conflicts';
import { getConflictKind } from '../domain/conflictKind';
import {
  type ChangePage,
  SyncError,
  type SyncResponse,
  type SyncTransport,
} from '../domain/protocol';

const MAX_BATCH_OP_COUNT = 500;
/** Small enough to upload on a weak connection. A larger op travels alone. */
const TARGET_BATCH_BYTE_COUNT = 1024 * 1024;
/** The server's limit, less the envelope. */
const MAX_OP_BYTE_COUNT = 20 * 1024 * 1024 - 1024;

/**
 * Sends every op that is queued now, in order. Ops leave the queue only with their result.
 * Returns the first page of changes after `cursor`, which the last batch asks for.
 */
export async function pushPendingOps(
  database: LocalDatabase,
  transport: SyncTransport,
  { deviceId, syncEpoch, cursor }: SyncState,
): Promise<ChangePage | null> {
  const [queue] = await database.read((queries) =>
    queries.select({ lastSequence: max(syncOps.sequence) }).from(syncOps),
  );
  const lastSequence = queue?.lastSequence ?? null;
  if (lastSequence === null) return null;
  while (true) {
    const ops: SyncOp[] = await database.write((transaction) =>
      takeBatch(transaction, lastSequence),
    );
    if (ops.length === 0) return null;
    const isLastBatch = ops.at(-1)!.sequence === lastSequence;
    const response = await transport.pushOps({
      ops: ops.map((op) => omit(op, ['sequence', 'isSent'])),
      deviceId,
      syncEpoch,
      since: isLastBatch ? cursor : null,
    });
    await database.write((transaction) => storeResults(transaction, ops, response));
    if (isLastBatch) return response.page;
  }
}

async function takeBatch(transaction: Transaction, lastSequence: number): Promise<SyncOp[]> {
  const candidates = await transaction
    .select({
      op: syncOps,
      byteCount: sql<number>`length(CAST(${syncOps.payload} || ${syncOps.basePayload} AS BLOB))`,
    })
    .from(syncOps)
    .where(lte(syncOps.sequence, lastSequence))
    .orderBy(syncOps.sequence)
    .limit(MAX_BATCH_OP_COUNT);
  const batch: SyncOp[] = [];
  let batchByteCount = 0;
  for (const { op, byteCount } of candidates) {
    if (byteCount > MAX_OP_BYTE_COUNT) {
      await rejectOp(transaction, op, 'request_too_large');
      await transaction.delete(syncOps).where(eq(syncOps.id, op.id));
      continue;
    }
    batchByteCount += byteCount;
    if (batch.length > 0 && batchByteCount > TARGET_BATCH_BYTE_COUNT) break;
    batch.push(op);
  }
  await transaction.update(syncOps).set({ isSent: true }).where(matchOps(batch));
  return batch;
}

function matchOps(ops: SyncOp[]) {
  return inArray(
    syncOps.id,
    ops.map((op) => op.id),
  );
}

async function storeResults(
  transaction: Transaction,
  ops: SyncOp[],
  response: SyncResponse,
): Promise<void> {
  const appliedIds = new Set(response.appliedIds);
  const conflictsByOpId = groupBy(response.conflicts, (conflict) => conflict.opId);
  const rejectionsByOpId = keyBy(response.rejected, (rejection) => rejection.opId);
  if (!ops.every(({ id }) => appliedIds.has(id) || conflictsByOpId[id] || rejectionsByOpId[id])) {
    throw new SyncError('server');
  }

  const openConflicts = await transaction
    .select({ entityId: syncConflicts.entityId })
    .from(syncConflicts);
  const conflictedIds = new Set(
    [...openConflicts, ...response.conflicts].map((entry) => entry.entityId),
  );
  for (const op of ops) {
    const rejection = rejectionsByOpId[op.id];
    if (rejection) await rejectOp(transaction, op, rejection.code);
    else if (conflictedIds.has(op.entityId) || conflictsByOpId[op.id]) {
      await replaceConflicts(transaction, op, conflictsByOpId[op.id] ?? []);
    }
  }
  const edits = ops.filter((op) => op.op === 'upsert' && !rejectionsByOpId[op.id]);
  await confirmEdits(transaction, edits, response.cursor);
  await transaction.delete(syncOps).where(matchOps(ops));
}

/** The result of `op` supersedes that of any earlier op on the same fields. */
async function replaceConflicts(
  transaction: Transaction,
  op: SyncOp,
  conflicts: SyncResponse['conflicts'],
): Promise<void> {
  for (const field of Object.keys(op.payload)) {
    if (getConflictKind({ entity: op.entity, field }) === 'field') {
      await removeConflict(transaction, { entityId: op.entityId, field });
    }
  }
  for (const { entity, entityId, field, localValue, remoteValue } of conflicts) {
    await saveConflict(transaction, {
      entity: entity as SyncOp['entity'],
      entityId,
      field,
      localValue,
      remoteValue,
      localEditedAt: op.createdAt,
      remoteEditedAt: null,
    });
  }
}

/** The next pull reverts a row that the server has. A row that it never had is removed here. */
async function rejectOp(transaction: Transaction, op: SyncOp, code: string): Promise<void> {
  const { id, entity, entityId, payload, createdAt } = op;
  await transaction
    .insert(rejectedOps)
    .values({ id, entity, entityId, op: op.op, payload, createdAt, code });
  if (op.op === 'upsert' && op.baseVersion === 0 && Object.keys(op.basePayload).length === 0) {
    const table = entityTables[entity];
    await transaction.delete(table).where(and(eq(table.id, entityId), eq(table.version, 0)));
  }
}

async function confirmEdits(
  transaction: Transaction,
  ops: SyncOp[],
  cursor: number,
): Promise<void> {
  if (ops.length === 0) return;
  await transaction
    .insert(confirmedEdits)
    .values(ops.map(({ entityId, createdAt }) => ({ entityId, cursor, editedAt: createdAt })))
    .onConflictDoUpdate({
      target: confirmedEdits.entityId,
      set: { cursor, editedAt: sql`excluded."editedAt"` },
    });
}
