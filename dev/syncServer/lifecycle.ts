import { DELETED_STATUS } from '@/features/sync/domain/conflictKind';
import { deriveStatus } from '@/features/sync/domain/reportStatus';
import type { FieldValues, Signature } from '@/services/database';

import type { Conflict, Row, RowTable } from './rows';

export function buildStatusConflict(
  report: Row,
  localValue: unknown,
  remoteValue: unknown,
): Conflict {
  return { row: report, field: 'status', localValue, remoteValue };
}

function buildSnapshotConflict(report: Row, localValue: unknown): Conflict {
  return { row: report, field: 'snapshotId', localValue, remoteValue: report.payload.snapshotId };
}

function findSignatures(table: RowTable, snapshotId: unknown): Row[] {
  return table.findRows(
    (row) => row.entity === 'signature' && row.payload.snapshotId === snapshotId,
  );
}

export function findStandingSignatures(table: RowTable, report: Row): Row[] {
  return findSignatures(table, report.payload.snapshotId).filter((row) => !row.payload.deletedAt);
}

function setStandingSnapshot(table: RowTable, report: Row, snapshotId: unknown): void {
  const { parties } = JSON.parse(table.getRow(snapshotId).payload.content as string);
  report.payload.snapshotId = snapshotId;
  const signatures = findStandingSignatures(table, report).map(
    (row) => row.payload as unknown as Signature,
  );
  table.updateRow(report, { status: deriveStatus(parties ?? [], signatures) });
}

export function finaliseReport(
  table: RowTable,
  report: Row,
  snapshotId: unknown,
  observed: FieldValues,
  hasUnseenEdits: boolean,
): Conflict[] {
  const standingId = report.payload.snapshotId;
  if (standingId === snapshotId) return [];
  if (standingId && standingId !== observed.snapshotId)
    return [buildSnapshotConflict(report, snapshotId)];
  setStandingSnapshot(table, report, snapshotId);
  return hasUnseenEdits ? [buildStatusConflict(report, report.payload.status, 'draft')] : [];
}

export function reopenReport(table: RowTable, report: Row, observed: FieldValues): Conflict[] {
  const seenIds = (observed.signatureIds ?? []) as string[];
  const signatures = findStandingSignatures(table, report);
  const { snapshotId, status } = report.payload;
  if (
    (snapshotId && snapshotId !== observed.snapshotId) ||
    signatures.some((row) => !seenIds.includes(row.payload.id))
  ) {
    return [buildStatusConflict(report, 'draft', status)];
  }
  for (const signature of signatures)
    table.updateRow(signature, { deletedAt: table.createTimestamp() });
  table.updateRow(report, { status: 'draft', snapshotId: null });
  return [];
}

export function addSignature(table: RowTable, signature: Row): Conflict[] {
  const { reportId, snapshotId } = signature.payload;
  const report = table.getRow(reportId);
  const wasDeleted = Boolean(report.payload.deletedAt);
  const wasStanding = report.payload.snapshotId === snapshotId;
  const hasSignedRival = !wasStanding && findStandingSignatures(table, report).length > 0;
  table.updateRow(signature);
  table.restoreRow(report);
  for (const row of findSignatures(table, snapshotId)) {
    if (row.payload.deletedAt) table.updateRow(row, { deletedAt: null });
  }
  if (hasSignedRival) return [buildSnapshotConflict(report, snapshotId)];
  setStandingSnapshot(table, report, snapshotId);
  if (wasStanding && !wasDeleted) return [];
  return [
    buildStatusConflict(report, report.payload.status, wasDeleted ? DELETED_STATUS : 'draft'),
  ];
}
