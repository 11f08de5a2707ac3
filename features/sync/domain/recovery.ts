/** Works out what a device must send again after the server was restored from a backup. */
import { isEqual, omit, pick, pickBy } from 'es-toolkit';

import {
  type FieldValues,
  getParentReference,
  type OpContent,
  serverOwnedFields,
  type WritableEntity,
} from '@/services/database';

import { LIFECYCLE_FIELDS } from './reportStatus';

export type RecoveryRow = {
  entity: WritableEntity;
  local: FieldValues;
  remote: FieldValues | undefined;
  /** The fields that an open conflict already holds. */
  conflictFields: string[];
  isEditedOnDevice: boolean;
  /** The server confirmed an edit of this device, but its result was not pulled yet. */
  hasUnpulledEdit: boolean;
};

/** Matches no version, so each differing field becomes a conflict. */
const UNKNOWN_VERSION = -1;

function buildOp(row: RecoveryRow, content: Partial<OpContent>): OpContent {
  const entityId = row.local.id as string;
  return {
    entity: row.entity,
    entityId,
    op: 'upsert',
    payload: {},
    basePayload: {},
    baseVersion: 0,
    ...content,
  };
}

function getFields({ entity, local }: RecoveryRow): FieldValues {
  const lifecycleFields = entity === 'report' ? LIFECYCLE_FIELDS : [];
  return omit(local, [...serverOwnedFields, ...lifecycleFields]);
}

/** `ahead`: the device has a later state. `diverged`: the server's row has changed as well. */
function compareRow(row: RecoveryRow, syncEpoch: string): 'ahead' | 'diverged' | 'behind' {
  const { local, remote } = row;
  if (!remote) return 'ahead';
  if ((remote.updatedAt as string) > syncEpoch) return row.isEditedOnDevice ? 'diverged' : 'behind';
  if ((local.version as number) >= (remote.version as number)) return 'ahead';
  return row.hasUnpulledEdit ? 'diverged' : 'behind';
}

function buildContentOps(row: RecoveryRow, isAhead: boolean): OpContent[] {
  const { remote } = row;
  if (!remote) return [buildOp(row, { payload: getFields(row) })];
  const payload = pickBy(
    omit(getFields(row), row.conflictFields),
    (value, field) => !isEqual(value, remote[field]),
  );
  const fields = Object.keys(payload);
  if (fields.length === 0) return [];
  const base = isAhead
    ? { basePayload: pick(remote, fields), baseVersion: remote.version as number }
    : { baseVersion: UNKNOWN_VERSION };
  return [buildOp(row, { payload, ...base })];
}

/**
 * `rows` lists parents before their children. The ops follow the order of a visit: reopen, edit,
 * delete, finalise, sign.
 */
export function buildRecoveryOps(rows: RecoveryRow[], syncEpoch: string): OpContent[] {
  const localRows = new Map(rows.map(({ local }) => [local.id, local]));
  const aheadRows = rows.filter((row) => compareRow(row, syncEpoch) === 'ahead');
  const [reopenOps, finaliseOps] = buildLifecycleOps(aheadRows, rows);

  const contentOps = rows.flatMap((row) => {
    const comparison = compareRow(row, syncEpoch);
    if (row.entity === 'signature' || comparison === 'behind') return [];
    return buildContentOps(row, comparison === 'ahead');
  });

  const isDeletionRoot = ({ entity, local }: RecoveryRow) =>
    localRows.get(getParentReference(entity, local)?.id)?.deletionId !== local.deletionId;
  const editableRows = aheadRows.filter(({ entity }) => entity !== 'signature');
  const restoreOps = editableRows
    .filter(({ local, remote }) => !local.deleted && remote?.deleted)
    .map((row) => buildOp(row, { op: 'restore' }));
  const deleteOps = editableRows
    .filter((row) => row.local.deleted && !row.remote?.deleted && isDeletionRoot(row))
    .map((row) => buildOp(row, { op: 'delete' }))
    .reverse();

  const isStanding = ({ local }: RecoveryRow) =>
    localRows.get(local.reportId)?.snapshotId === local.snapshotId;
  const signatureOps = aheadRows
    .filter(({ entity, local, remote }) => entity === 'signature' && !remote && !local.deleted)
    .sort((first, second) => Number(isStanding(second)) - Number(isStanding(first)))
    .map((row) => buildOp(row, { payload: getFields(row) }));

  return [reopenOps, restoreOps, contentOps, deleteOps, finaliseOps, signatureOps].flat();
}

function buildLifecycleOps(
  aheadRows: RecoveryRow[],
  rows: RecoveryRow[],
): [OpContent[], OpContent[]] {
  const changedReports = aheadRows.filter(
    ({ entity, local, remote }) =>
      entity === 'report' && local.snapshotId !== (remote?.snapshotId ?? null),
  );
  const reopenOps = changedReports
    .filter(({ remote }) => remote?.snapshotId)
    .map((row) => {
      const { snapshotId } = row.remote!;
      const signatureIds = rows
        .filter(({ entity, local }) => entity === 'signature' && local.snapshotId === snapshotId)
        .filter(({ local }) => local.deleted)
        .map(({ local }) => local.id);
      const payload = { status: 'draft', snapshotId: null };
      return buildOp(row, { payload, basePayload: { snapshotId, signatureIds } });
    });
  const finaliseOps = changedReports
    .filter(({ local }) => local.snapshotId)
    .map((row) =>
      buildOp(row, {
        payload: { status: 'ready', snapshotId: row.local.snapshotId },
        basePayload: { snapshotId: row.remote?.snapshotId ?? null },
      }),
    );
  return [reopenOps, finaliseOps];
}
