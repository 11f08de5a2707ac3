import { desc, eq, max } from 'drizzle-orm';

import { i18n } from '@/config/i18n';
import { type Queries, rejectedOps, type SyncOp, syncOps } from '@/services/database';

import { getConflictId, getConflictKind } from '../domain/conflictKind';
import { listConflicts } from './conflicts';
import { describeRecord } from './describeRecord';
import {
  describePayload,
  getFieldLabel,
  listReadableFields,
  translateIfKnown,
} from './describeValue';

const MAX_LISTED_EDIT_COUNT = 30;

function describeAction(ops: Pick<SyncOp, 'op' | 'payload' | 'basePayload'>[]): string {
  const lastOp = ops.at(-1)!;
  if (lastOp.op !== 'upsert') return i18n.t(`sync.actions.${lastOp.op}`);
  if ('snapshotId' in lastOp.basePayload) {
    return i18n.t(lastOp.payload.snapshotId ? 'sync.actions.finalise' : 'sync.actions.reopen');
  }
  if (ops.some((op) => Object.keys(op.basePayload).length === 0))
    return i18n.t('sync.actions.create');
  const fields = listReadableFields(Object.assign({}, ...ops.map((op) => op.payload)));
  return fields.map(getFieldLabel).join(', ') || i18n.t('sync.actions.update');
}

/** The most recently edited records. */
export async function listPendingEdits(queries: Queries) {
  const records = await queries
    .select({ entity: syncOps.entity, id: syncOps.entityId })
    .from(syncOps)
    .groupBy(syncOps.entityId)
    .orderBy(desc(max(syncOps.sequence)))
    .limit(MAX_LISTED_EDIT_COUNT);
  const edits = [];
  for (const { entity, id } of records) {
    const ops = await queries
      .select()
      .from(syncOps)
      .where(eq(syncOps.entityId, id))
      .orderBy(syncOps.sequence);
    edits.push({ id, action: describeAction(ops), ...(await describeRecord(queries, entity, id)) });
  }
  return edits;
}

export function listRejectedOps(queries: Queries) {
  return queries.select().from(rejectedOps).orderBy(rejectedOps.createdAt);
}

export async function listRejections(queries: Queries) {
  const rejections = [];
  for (const { id, entity, entityId, op, payload, code } of await listRejectedOps(queries)) {
    rejections.push({
      id,
      record: await describeRecord(queries, entity, entityId, payload),
      reason: translateIfKnown(`sync.reasons.${code}`) ?? i18n.t('sync.reasons.other'),
      lines:
        op === 'upsert' ? await describePayload(queries, payload) : [i18n.t(`sync.actions.${op}`)],
    });
  }
  return rejections;
}

export type Rejection = Awaited<ReturnType<typeof listRejections>>[number];

export async function dismissRejection(queries: Queries, id: string): Promise<void> {
  await queries.delete(rejectedOps).where(eq(rejectedOps.id, id));
}

export async function listConflictSummaries(queries: Queries) {
  const summaries = [];
  for (const conflict of await listConflicts(queries)) {
    const kind = getConflictKind(conflict);
    summaries.push({
      id: getConflictId(conflict),
      topic:
        kind === 'field' ? getFieldLabel(conflict.field) : i18n.t(`sync.conflict.${kind}.title`),
      ...(await describeRecord(queries, conflict.entity, conflict.entityId)),
    });
  }
  return summaries;
}
