/** Every edit of replicated data goes through these functions, which queue its SyncOp. */
import { and, eq, inArray, sql } from 'drizzle-orm';
import { chunk, isEqual, omit, pick, pickBy } from 'es-toolkit';

import {
  type Entity,
  type EntityFields,
  type EntityRow,
  entityTables,
  serverOwnedFields,
  type WritableEntity,
} from './entities';
import { buildSubtreeConditions, getParentReference } from './hierarchy';
import type { Queries, Transaction } from './LocalDatabase';
import {
  type OpContent,
  queueOps,
  queueUpdate,
  readPulledCursor,
  ROWS_PER_STATEMENT,
} from './opQueue';
import type { FieldValues } from './schema/sync';

type NewRecord<Name extends WritableEntity> = EntityFields<Name> & { id?: string };

/** Returns a record, deleted or not. */
export async function findRecord<Name extends Entity>(
  queries: Queries,
  entity: Name,
  id: string,
): Promise<EntityRow<Name> | undefined> {
  const table = entityTables[entity as Entity];
  const [row] = await queries.select().from(table).where(eq(table.id, id));
  return row as EntityRow<Name> | undefined;
}

/** Returns the new ids, in the order of `records`. */
export async function createRecords<Name extends WritableEntity>(
  transaction: Transaction,
  entity: Name,
  records: NewRecord<Name>[],
): Promise<string[]> {
  const table = entityTables[entity as WritableEntity];
  const metadata = { createdBy: transaction.userId, updatedAt: new Date().toISOString() };
  const rows = records.map((record) => ({
    ...record,
    ...metadata,
    id: record.id ?? transaction.createId(),
  }));
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const insertedRows: FieldValues[] = await transaction
      .insert(table)
      .values(batch as never)
      .returning();
    await queueOps(
      transaction,
      insertedRows.map((row) => ({
        entity,
        entityId: row.id as string,
        op: 'upsert',
        payload: omit(row, serverOwnedFields),
        basePayload: {},
        baseVersion: 0,
      })),
    );
  }
  return rows.map((row) => row.id);
}

export async function createRecord<Name extends WritableEntity>(
  transaction: Transaction,
  entity: Name,
  record: NewRecord<Name>,
): Promise<string> {
  const [id] = await createRecords(transaction, entity, [record]);
  return id!;
}

/** Gives each record the same values. A field that already has its value queues nothing. */
export async function updateRecords<Name extends WritableEntity>(
  transaction: Transaction,
  entity: Name,
  ids: string[],
  values: Partial<EntityFields<Name>>,
): Promise<void> {
  const table = entityTables[entity as WritableEntity];
  const rows: FieldValues[] = await transaction.select().from(table).where(inArray(table.id, ids));
  const ops = rows.flatMap((row): OpContent[] => {
    const payload = pickBy(
      values as FieldValues,
      (value, field) => value !== undefined && !isEqual(value, row[field]),
    );
    const fields = Object.keys(payload);
    if (fields.length === 0) return [];
    const base = { basePayload: pick(row, fields), baseVersion: row.version as number };
    return [{ entity, entityId: row.id as string, op: 'upsert', payload, ...base }];
  });
  if (ops.length === 0) return;
  await transaction
    .update(table)
    .set({ ...values, updatedAt: new Date().toISOString() })
    .where(
      inArray(
        table.id,
        ops.map((op) => op.entityId),
      ),
    );
  await (ops.length === 1 ? queueUpdate(transaction, ops[0]!) : queueOps(transaction, ops));
}

export function updateRecord<Name extends WritableEntity>(
  transaction: Transaction,
  entity: Name,
  id: string,
  values: Partial<EntityFields<Name>>,
): Promise<void> {
  return updateRecords(transaction, entity, [id], values);
}

/** Deletes a record and its descendants, with one op. */
export async function deleteRecord(
  transaction: Transaction,
  entity: WritableEntity,
  id: string,
): Promise<void> {
  const row = await findRecord(transaction, entity, id);
  if (!row || row.deleted) return;
  const tombstone = { deleted: true, deletionId: transaction.createId() };
  for (const [name, isInSubtree] of buildSubtreeConditions(transaction, { entity, id })) {
    const table = entityTables[name];
    await transaction
      .update(table)
      .set(tombstone)
      .where(and(isInSubtree, eq(table.deleted, false)));
  }
  const base = {
    basePayload: { cursor: await readPulledCursor(transaction) },
    baseVersion: row.version,
  };
  await queueOps(transaction, [{ entity, entityId: id, op: 'delete', payload: {}, ...base }]);
}

/** Reverses the deletes of a record and of its ancestors, with their cascades. */
export async function restoreRecord(
  transaction: Transaction,
  entity: WritableEntity,
  id: string,
): Promise<void> {
  const parent = getParentReference(entity, (await findRecord(transaction, entity, id)) ?? {});
  if (parent) await restoreRecord(transaction, parent.entity, parent.id);
  const row = await findRecord(transaction, entity, id);
  if (!row?.deleted) return;
  for (const [name, isInSubtree] of buildSubtreeConditions(transaction, { entity, id })) {
    const table = entityTables[name];
    await transaction
      .update(table)
      .set({ deleted: false, deletionId: null })
      .where(and(isInSubtree, sql`${table.deletionId} IS ${row.deletionId}`));
  }
  await queueOps(transaction, [
    { entity, entityId: id, op: 'restore', payload: {}, basePayload: {}, baseVersion: row.version },
  ]);
}
