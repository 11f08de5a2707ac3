/** Finalising, signing and reopening a report. They work offline, like every other edit. */
import { and, eq } from 'drizzle-orm';

import {
  createRecord,
  type EntityFields,
  type FieldValues,
  findRecord,
  type Queries,
  queueOps,
  readPulledCursor,
  type Report,
  reports,
  type Signature,
  signatures,
  syncConflicts,
  type Transaction,
} from '@/services/database';

import { deriveStatus, isPaidStatus } from '../domain/reportStatus';

/** The signatures and refusals of a snapshot, oldest first. A draft (`null`) has none. */
export async function listSignatures(
  queries: Queries,
  snapshotId: string | null,
): Promise<Signature[]> {
  if (snapshotId === null) return [];
  return queries
    .select()
    .from(signatures)
    .where(and(eq(signatures.snapshotId, snapshotId), eq(signatures.deleted, false)))
    .orderBy(signatures.signedAt);
}

/** Stores the snapshot text and makes the report `ready`. Returns the snapshot's id. */
export async function finaliseReport(
  transaction: Transaction,
  reportId: string,
  snapshot: { content: string; sha256: string },
): Promise<string> {
  const report = await getUnpaidReport(transaction, reportId);
  if (report.status !== 'draft') throw new Error(`Report ${reportId} is already ${report.status}.`);
  const snapshotId = await createRecord(transaction, 'snapshot', { reportId, ...snapshot });
  const cursor = await readPulledCursor(transaction);
  await queueTransition(transaction, report, snapshotId, { snapshotId: null, cursor });
  return snapshotId;
}

/** Adds a signature or a refusal to the snapshot that the signer saw, which then stands. */
export async function addSignature(
  transaction: Transaction,
  signature: Omit<EntityFields<'signature'>, 'reportId' | 'snapshotSha256'>,
): Promise<string> {
  const snapshot = await findRecord(transaction, 'snapshot', signature.snapshotId);
  if (!snapshot) throw new Error(`No snapshot has the snapshotId ${signature.snapshotId}.`);
  const { reportId, sha256: snapshotSha256 } = snapshot;
  const id = await createRecord(transaction, 'signature', {
    ...signature,
    reportId,
    snapshotSha256,
  });
  const report = await findRecord(transaction, 'report', reportId);
  if (!isPaidStatus(report?.status)) await setStandingSnapshot(transaction, reportId, snapshot.id);
  return id;
}

/**
 * Returns a report to draft. The server removes `seenSignatureIds`; if the report has any other
 * signature, it removes none and answers with a conflict.
 */
export async function reopenReport(
  transaction: Transaction,
  reportId: string,
  seenSignatureIds: string[],
): Promise<void> {
  const report = await getUnpaidReport(transaction, reportId);
  if (report.status === 'draft') return;
  const observed = { snapshotId: report.snapshotId, signatureIds: seenSignatureIds };
  await queueTransition(transaction, report, null, observed);
  await transaction
    .delete(syncConflicts)
    .where(and(eq(syncConflicts.entityId, reportId), eq(syncConflicts.field, 'snapshotId')));
}

/** Makes `snapshotId` stand instead of `otherSnapshotId`. Both keep their signatures. */
export async function replaceSnapshot(
  transaction: Transaction,
  reportId: string,
  snapshotId: string,
  otherSnapshotId: string | null,
): Promise<void> {
  const report = await getUnpaidReport(transaction, reportId);
  await queueTransition(transaction, report, snapshotId, { snapshotId: otherSnapshotId });
}

/** Changes the local row only. */
export async function setStandingSnapshot(
  queries: Queries,
  reportId: string,
  snapshotId: string | null,
): Promise<void> {
  const status = snapshotId === null ? 'draft' : await readSnapshotStatus(queries, snapshotId);
  await queries
    .update(reports)
    .set({ status, snapshotId, updatedAt: new Date().toISOString() })
    .where(eq(reports.id, reportId));
}

async function readSnapshotStatus(queries: Queries, snapshotId: string) {
  const snapshot = await findRecord(queries, 'snapshot', snapshotId);
  const snapshotSignatures = await listSignatures(queries, snapshotId);
  if (!snapshot || snapshotSignatures.length === 0) return 'ready';
  return deriveStatus(JSON.parse(snapshot.content).parties ?? [], snapshotSignatures);
}

async function getUnpaidReport(queries: Queries, reportId: string): Promise<Report> {
  const report = await findRecord(queries, 'report', reportId);
  if (!report || isPaidStatus(report.status)) {
    throw new Error(`Report ${reportId} is ${report?.status ?? 'absent'} and cannot change.`);
  }
  return report;
}

async function queueTransition(
  transaction: Transaction,
  report: Report,
  snapshotId: string | null,
  observed: FieldValues,
): Promise<void> {
  await setStandingSnapshot(transaction, report.id, snapshotId);
  await queueOps(transaction, [
    {
      entity: 'report',
      entityId: report.id,
      op: 'upsert',
      payload: { status: snapshotId === null ? 'draft' : 'ready', snapshotId },
      basePayload: observed,
      baseVersion: report.version,
    },
  ]);
}
