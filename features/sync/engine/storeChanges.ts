import { getTableColumns, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import {
  confirmedEdits,
  type Entity,
  entityTables,
  type FieldValues,
  findRecord,
  getParentReference,
  type Queries,
  type SyncConflict,
  type SyncOp,
  syncOps,
} from '@/services/database';

import { listConflicts, removeConflict, saveConflict } from '../data/conflicts';
import type { Change } from '../domain/protocol';
import { convertChangeToRow, getAffectedRowId, rebaseRow, refreshConflict } from '../domain/rebase';

/** Stores the server's rows, then reapplies the fields of open conflicts and pending ops. */
export async function storeChanges(queries: Queries, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const pendingOps = await queries.select().from(syncOps).orderBy(syncOps.sequence);
  const opsByRowId = groupBy(pendingOps, getAffectedRowId);
  const undoneDeletionIds = findUndoneDeletionIds(changes, pendingOps);
  await reportOverriddenEdits(queries, changes, undoneDeletionIds);
  const conflictsByRowId = groupBy(await listConflicts(queries), (conflict) => conflict.entityId);

  const rowsByEntity: Partial<Record<Entity, FieldValues[]>> = {};
  for (const change of changes) {
    let row = convertChangeToRow(change);
    if (undoneDeletionIds.has(row.deletionId)) row = { ...row, deleted: false, deletionId: null };
    const ops = opsByRowId[change.entityId];
    const conflicts = conflictsByRowId[change.entityId];
    if (ops || conflicts) {
      const localRow = (await findRecord(queries, change.entity, change.entityId)) ?? row;
      row = rebaseRow(
        row,
        localRow,
        ops ?? [],
        await refreshConflicts(queries, conflicts ?? [], row),
      );
    }
    (rowsByEntity[change.entity] ??= []).push(row);
  }
  for (const [entity, rows] of Object.entries(rowsByEntity)) {
    // A newer server may send an entity that this release does not know.
    if (entity in entityTables) await replaceRows(queries, entity as Entity, rows);
  }
}

/** The deletes that a pending restore reverses. Their tombstones must not hide its descendants. */
function findUndoneDeletionIds(changes: Change[], pendingOps: SyncOp[]): Set<unknown> {
  const lastOps = new Map(
    pendingOps.filter(({ op }) => op !== 'upsert').map(({ entityId, op }) => [entityId, op]),
  );
  const undoneChanges = changes.filter(
    ({ deleted, entityId }) => deleted && lastOps.get(entityId) === 'restore',
  );
  return new Set(undoneChanges.map((change) => change.payload.deletedAt));
}

async function refreshConflicts(
  queries: Queries,
  conflicts: SyncConflict[],
  remoteRow: FieldValues,
): Promise<SyncConflict[]> {
  const openConflicts = [];
  for (const conflict of conflicts) {
    const refreshedConflict = refreshConflict(conflict, remoteRow);
    if (!refreshedConflict) await removeConflict(queries, conflict);
    else {
      if (refreshedConflict !== conflict) await saveConflict(queries, refreshedConflict);
      openConflicts.push(refreshedConflict);
    }
  }
  return openConflicts;
}

/** Tells the user about each delete whose author had not seen an edit of this device. */
async function reportOverriddenEdits(
  queries: Queries,
  changes: Change[],
  undoneDeletionIds: Set<unknown>,
): Promise<void> {
  const tombstones = new Map(
    changes.filter((change) => change.deleted).map((change) => [change.entityId, change]),
  );
  if (tombstones.size === 0) return;
  const edits = await queries
    .select()
    .from(confirmedEdits)
    .where(
      sql`${confirmedEdits.entityId} IN (SELECT value FROM json_each(${JSON.stringify([...tombstones.keys()])}))`,
    );

  for (const { entityId, cursor, editedAt } of edits) {
    const change = tombstones.get(entityId)!;
    const { deletedAt } = change.payload;
    const isUnseen = change.deletionBaseCursor !== null && cursor > change.deletionBaseCursor;
    if (!isUnseen || undoneDeletionIds.has(deletedAt)) continue;
    // A row that is already deleted here was deleted by this device, or reported before.
    if ((await findRecord(queries, change.entity, entityId))?.deleted) continue;
    const root = findDeletionRoot(change, tombstones);
    await saveConflict(queries, {
      entity: root.entity as SyncConflict['entity'],
      entityId: root.entityId,
      field: 'deletedAt',
      localValue: null,
      remoteValue: deletedAt,
      localEditedAt: editedAt,
      remoteEditedAt: deletedAt,
    });
  }
}

function findDeletionRoot(change: Change, tombstones: Map<string, Change>): Change {
  const parentId = getParentReference(change.entity, change.payload)?.id;
  const parent = parentId ? tombstones.get(parentId) : undefined;
  const isSameDelete = parent?.payload.deletedAt === change.payload.deletedAt;
  return parent && isSameDelete ? findDeletionRoot(parent, tombstones) : change;
}

/** Binds all rows as one JSON parameter: binding each value is several times slower on the web. */
async function replaceRows(queries: Queries, entity: Entity, rows: FieldValues[]): Promise<void> {
  const table = entityTables[entity];
  const fields = Object.keys(getTableColumns(table));
  const rowsJson = JSON.stringify(rows.map((row) => fields.map((field) => row[field] ?? null)));
  const columnList = sql.raw(fields.map((field) => `"${field}"`).join(', '));
  const valueList = sql.raw(fields.map((_, index) => `value ->> ${index}`).join(', '));
  // Materialising parses each row once, instead of once for each column.
  await queries.run(
    sql`insert or replace into ${table} (${columnList})
      with parsed as materialized (select jsonb(value) as value from json_each(${rowsJson}))
      select ${valueList} from parsed`,
  );
}
