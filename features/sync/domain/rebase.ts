/** Decides what a device stores when it pulls a row that it has also changed. */
import { isEqual, pick } from 'es-toolkit';

import type { FieldValues, SyncConflict, SyncOp } from '@/services/database';

import { DELETED_STATUS, getConflictKind } from './conflictKind';
import type { Change } from './protocol';
import { isPaidStatus, LIFECYCLE_FIELDS } from './reportStatus';

export function convertChangeToRow(change: Change): FieldValues {
  return { ...change.payload, deleted: change.deleted, deletionId: change.payload.deletedAt };
}

/** The id of the row whose local state `op` changed: a signature also changes its report. */
export function getAffectedRowId(op: Pick<SyncOp, 'entity' | 'entityId' | 'payload'>): string {
  return op.entity === 'signature' ? (op.payload.reportId as string) : op.entityId;
}

function isLifecycleOp(op: SyncOp): boolean {
  return op.entity === 'signature' || (op.entity === 'report' && 'snapshotId' in op.basePayload);
}

/** Returns `remoteRow` with the fields of `conflicts` and then of `pendingOps` reapplied. */
export function rebaseRow(
  remoteRow: FieldValues,
  localRow: FieldValues,
  pendingOps: SyncOp[],
  conflicts: SyncConflict[],
): FieldValues {
  const row = { ...remoteRow };
  const keepLocalLifecycle = () => {
    if (!isPaidStatus(remoteRow.status)) Object.assign(row, pick(localRow, LIFECYCLE_FIELDS));
  };
  for (const conflict of conflicts) {
    const kind = getConflictKind(conflict);
    if (kind === 'field') row[conflict.field] = conflict.localValue;
    if (kind === 'snapshot') keepLocalLifecycle();
  }
  for (const op of pendingOps) {
    if (isLifecycleOp(op)) keepLocalLifecycle();
    else if (op.op === 'upsert') Object.assign(row, op.payload);
    else Object.assign(row, pick(localRow, ['deleted', 'deletionId']));
  }
  return row;
}

/** Returns `conflict` with the newest remote value, or `undefined` if `remoteRow` settles it. */
export function refreshConflict(
  conflict: SyncConflict,
  remoteRow: FieldValues,
): SyncConflict | undefined {
  const remoteValue = remoteRow[conflict.field];
  switch (getConflictKind(conflict)) {
    case 'deletion':
      return remoteRow.deleted ? conflict : undefined;
    case 'finalisation': {
      const isDeletePending = conflict.localValue === DELETED_STATUS;
      const isSettled = remoteRow.deleted || (remoteRow.status === 'draft' && !isDeletePending);
      return isSettled ? undefined : conflict;
    }
    case 'field':
    case 'snapshot': {
      if (isEqual(remoteValue, conflict.localValue)) return undefined;
      const isKnownValue = conflict.remoteEditedAt && isEqual(remoteValue, conflict.remoteValue);
      if (isKnownValue) return conflict;
      return { ...conflict, remoteValue, remoteEditedAt: remoteRow.updatedAt as string };
    }
  }
}
