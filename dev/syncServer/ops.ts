import { isEqual, omit } from 'es-toolkit';

import { DELETED_STATUS } from '@/features/sync/domain/conflictKind';
import { isWritableEntity, serverOwnedFields, type SyncOp } from '@/services/database';

import {
  addSignature,
  buildStatusConflict,
  finaliseReport,
  findStandingSignatures,
  reopenReport,
} from './lifecycle';
import { type Conflict, OpRejection, type Row, type RowTable } from './rows';

export type Member = { userId: string; role: 'owner' | 'member' };
export type WireOp = Omit<SyncOp, 'sequence' | 'isSent'>;
export type ReportWrite = { reportId: string; deviceId: string; cursor: number };
export type OpContext = {
  table: RowTable;
  member: Member;
  deviceId: string;
  reportWrites: ReportWrite[];
};

const AUTHORED_ENTITIES = ['property', 'contact', 'report'];

export function applyOp(context: OpContext, op: WireOp): Conflict[] {
  const { table, member } = context;
  if (!isWritableEntity(op.entity)) throw new OpRejection(403, 'read_only_entity');
  if (op.entity === 'room_template' && member.role !== 'owner')
    throw new OpRejection(403, 'owner_required');
  const isCreate = op.op === 'upsert' && op.baseVersion === 0 && isEqual(op.basePayload, {});
  if (isCreate && !table.rows.has(op.entityId)) return createRow(context, op);

  const row = table.getRow(op.entityId);
  if (op.entity === 'snapshot' || op.entity === 'signature') {
    if (isCreate) return [];
    throw new OpRejection(403, 'immutable_entity');
  }
  if (op.op === 'upsert')
    return [...mergeOp(context, row, op), ...applyTransition(context, row, op)];
  if (op.op === 'delete') return row.payload.deletedAt ? [] : deleteRow(context, row, op);
  table.restoreRow(row);
  return op.entity === 'report' ? [] : registerEdit(context, row);
}

function registerEdit({ table, deviceId, reportWrites }: OpContext, row: Row): Conflict[] {
  const report = table.getReport(row);
  if (!report) return [];
  reportWrites.push({ reportId: report.payload.id, deviceId, cursor: table.cursor });
  const { status } = report.payload;
  return status === 'draft' ? [] : [buildStatusConflict(report, 'draft', status)];
}

function reportDeletion(table: RowTable, row: Row): Conflict[] {
  const { deletedAt } = row.payload;
  if (!deletedAt) return [];
  const root = table
    .listLineage(row)
    .filter(({ payload }) => payload.deletedAt === deletedAt)
    .at(-1)!;
  return [{ row: root, field: 'deletedAt', localValue: null, remoteValue: deletedAt }];
}

function createRow(context: OpContext, { entity, entityId: id, payload }: WireOp): Conflict[] {
  const { table, member } = context;
  const lifecycle = entity === 'report' ? { status: 'draft', snapshotId: null } : {};
  const metadata = { id, version: 0, createdBy: member.userId, deletedAt: null };
  const row: Row = {
    entity,
    cursor: table.cursor,
    deletionBaseCursor: null,
    payload: { ...omit(payload, serverOwnedFields), ...lifecycle, ...metadata },
  };
  if (entity === 'signature') return addSignature(table, row);
  const parent = table.listLineage(row)[1];
  table.updateRow(row, { deletedAt: parent?.payload.deletedAt ?? null });
  return [...registerEdit(context, row), ...reportDeletion(table, row)];
}

function mergeOp(context: OpContext, row: Row, op: WireOp): Conflict[] {
  const lifecycleFields = op.entity === 'report' ? ['status', 'snapshotId'] : [];
  const entries = Object.entries(
    omit(op.payload, [...serverOwnedFields, ...lifecycleFields]),
  ).filter(([field, value]) => !isEqual(value, row.payload[field]));
  if (entries.length === 0) return [];
  const isBaseCurrent = (field: string) =>
    field in op.basePayload
      ? isEqual(op.basePayload[field], row.payload[field])
      : op.baseVersion === row.payload.version;
  const conflicts = entries
    .filter(([field]) => !isBaseCurrent(field))
    .map(([field, localValue]) => ({ row, field, localValue, remoteValue: row.payload[field] }));
  const changedEntries = entries.filter(([field]) => isBaseCurrent(field));
  if (changedEntries.length > 0) context.table.updateRow(row, Object.fromEntries(changedEntries));
  return [...conflicts, ...registerEdit(context, row), ...reportDeletion(context.table, row)];
}

function applyTransition(
  { table, deviceId, reportWrites }: OpContext,
  row: Row,
  op: WireOp,
): Conflict[] {
  const { status, snapshotId } = op.payload;
  if (op.entity !== 'report' || status === undefined) return [];
  if (status !== 'draft' && status !== 'ready') throw new OpRejection(403, 'server_owned_field');
  row.cursor = table.cursor;
  if (status === 'draft') return reopenReport(table, row, op.basePayload);
  const hasUnseenEdits = reportWrites.some(
    (write) =>
      write.reportId === op.entityId &&
      write.deviceId !== deviceId &&
      write.cursor > Number(op.basePayload.cursor ?? Infinity),
  );
  return [
    ...finaliseReport(table, row, snapshotId, op.basePayload, hasUnseenEdits),
    ...reportDeletion(table, row),
  ];
}

function deleteRow(context: OpContext, root: Row, op: WireOp): Conflict[] {
  const { table, member } = context;
  const rows = table.listSubtree(root).filter((row) => !row.payload.deletedAt);
  if (
    root.entity === 'property' &&
    rows.some((row) => row.entity === 'report' && row.payload.status !== 'draft')
  ) {
    throw new OpRejection(409, 'property_has_reports');
  }
  const isOthersRecord = (row: Row) =>
    AUTHORED_ENTITIES.includes(row.entity) && row.payload.createdBy !== member.userId;
  if (member.role !== 'owner' && rows.some(isOthersRecord))
    throw new OpRejection(403, 'owner_required');
  if (root.entity === 'report' && findStandingSignatures(table, root).length > 0) {
    return [buildStatusConflict(root, DELETED_STATUS, root.payload.status)];
  }
  const deletedAt = table.createTimestamp();
  for (const row of rows) {
    row.deletionBaseCursor = (op.basePayload.cursor as number | undefined) ?? null;
    table.updateRow(row, { deletedAt });
  }
  return root.entity === 'report' ? [] : registerEdit(context, root);
}
