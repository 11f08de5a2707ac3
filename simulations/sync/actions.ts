/** What a user can do in the app. Each action runs in one transaction, as a screen's does. */
import { createHash } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { listConflicts, resolveConflict } from '@/features/sync/data/conflicts';
import {
  addSignature,
  finaliseReport,
  listSignatures,
  reopenReport,
} from '@/features/sync/data/lifecycle';
import { getConflictKind } from '@/features/sync/domain/conflictKind';
import {
  buildSubtreeConditions,
  createRecord,
  deleteRecord,
  entityTables,
  type FieldValues,
  findRecord,
  getParentReference,
  media,
  type RecordReference,
  reportParties,
  restoreRecord,
  type Transaction,
  updateRecord,
  type WritableEntity,
} from '@/services/database';

import type { History } from './History';
import type { SeededRandom } from './random';

export type ActionContext = {
  transaction: Transaction;
  deviceName: string;
  history: History;
  random: SeededRandom;
};
type Action = (context: ActionContext) => Promise<string | undefined>;
type VisibleRecord = RecordReference & { row: FieldValues; reportStatus: unknown };

const textFields: Partial<Record<WritableEntity, string[]>> = {
  property: ['notes'],
  report: ['generalRemarks'],
  room: ['name'],
  item: ['name', 'description'],
};

async function listRowAndAncestors(
  transaction: Transaction,
  { entity, id }: RecordReference,
): Promise<FieldValues[]> {
  const row = await findRecord(transaction, entity, id);
  const parent = row && getParentReference(entity, row);
  return [
    row ?? { deleted: true },
    ...(parent ? await listRowAndAncestors(transaction, parent) : []),
  ];
}

async function pickRecord(
  { transaction, history, random }: ActionContext,
  entities: WritableEntity[],
  isEligible = (record: VisibleRecord) => record.reportStatus === 'draft',
): Promise<VisibleRecord | undefined> {
  const candidates = history.records.filter(({ entity }) => entities.includes(entity));
  for (const reference of random.shuffleEntries(candidates)) {
    const rows = await listRowAndAncestors(transaction, reference);
    if (rows.some((row) => row.deleted)) continue;
    const reportStatus = rows.find((row) => 'propertyId' in row)?.status ?? 'draft';
    const record = { ...reference, row: rows[0]!, reportStatus };
    if (isEligible(record)) return record;
  }
}

export async function addRecord(
  { transaction, history, deviceName }: ActionContext,
  entity: WritableEntity,
  fields: FieldValues,
): Promise<string> {
  const id = transaction.createId();
  const texts = (textFields[entity] ?? []).map((field) => [
    field,
    history.recordEdit({ deviceName, entity, id, field }),
  ]);
  history.records.push({ entity, id });
  return createRecord(transaction, entity, { id, ...fields, ...Object.fromEntries(texts) });
}

const editField: Action = async (context) => {
  const { transaction, history, random, deviceName } = context;
  const record = await pickRecord(context, ['property', 'report', 'room', 'item']);
  if (!record) return;
  const { entity, id, row } = record;
  const field = random.pickEntry(textFields[entity]!)!;
  const value = history.recordEdit({ deviceName, entity, id, field });
  history.replacedValues.add(row[field]);
  await updateRecord(transaction, entity, id, { [field]: value });
  return `edits ${entity} ${id} ${field}: ${row[field]} -> ${value}`;
};

const addChild: Action = async (context) => {
  const parent = await pickRecord(context, ['report', 'room', 'item']);
  if (!parent) return;
  const { entity, id, row } = parent;
  if (entity === 'report') return `adds room ${await addRecord(context, 'room', { reportId: id })}`;
  if (entity === 'room')
    return `adds item ${await addRecord(context, 'item', { roomId: id })} to ${id}`;
  const room = await findRecord(context.transaction, 'room', row.roomId as string);
  const photo = {
    reportId: room!.reportId,
    roomId: room!.id,
    itemId: id,
    kind: 'photo',
    capturedAt: new Date().toISOString(),
  };
  return `adds media ${await addRecord(context, 'media', photo)} to ${id}`;
};

async function recordDeletedValues(
  { transaction, history }: ActionContext,
  root: RecordReference,
): Promise<void> {
  for (const [entity, isInSubtree] of buildSubtreeConditions(transaction, root)) {
    const rows = await transaction.select().from(entityTables[entity]).where(isInSubtree);
    for (const value of rows.flatMap(Object.values)) history.deletedValues.add(value);
  }
}

const deleteSubtree: Action = async (context) => {
  const record = await pickRecord(context, ['property', 'report', 'room', 'item', 'media']);
  if (!record || (record.entity === 'property' && context.random.drawBoolean(0.7))) return;
  await recordDeletedValues(context, record);
  await deleteRecord(context.transaction, record.entity, record.id);
  return `deletes ${record.entity} ${record.id}`;
};

const undoDelete: Action = async ({ transaction, history, random }) => {
  const deletedRecords = [];
  for (const record of history.records.filter(({ entity }) => entity !== 'signature')) {
    if ((await findRecord(transaction, record.entity, record.id))?.deleted)
      deletedRecords.push(record);
  }
  const record = random.pickEntry(deletedRecords);
  if (!record) return;
  await restoreRecord(transaction, record.entity, record.id);
  return `restores ${record.entity} ${record.id}`;
};

const isFinalised = (record: VisibleRecord) => record.reportStatus !== 'draft';

const finaliseDraft: Action = async (context) => {
  const { transaction } = context;
  const report = await pickRecord(context, ['report']);
  if (!report) return;
  const parties = await transaction
    .select()
    .from(reportParties)
    .where(eq(reportParties.reportId, report.id))
    .orderBy(reportParties.role);
  const photos = await transaction
    .select({ id: media.id })
    .from(media)
    .where(eq(media.deleted, false));
  const content = JSON.stringify({ parties, photos });
  const sha256 = createHash('sha256').update(content).digest('hex');
  return `finalises ${await finaliseReport(transaction, report.id, { content, sha256 })}`;
};

const signSnapshot: Action = async (context) => {
  const { transaction, history, random } = context;
  const report = await pickRecord(
    context,
    ['report'],
    ({ reportStatus }) => reportStatus === 'ready',
  );
  const snapshot =
    report && (await findRecord(transaction, 'snapshot', report.row.snapshotId as string));
  if (!snapshot) return;
  const party = random.pickEntry<{ id: string }>(JSON.parse(snapshot.content).parties);
  if (!party) return;
  const id = await addSignature(transaction, {
    snapshotId: snapshot.id,
    partyId: party.id,
    outcome: random.drawBoolean(0.9) ? 'signed' : 'refused',
    signerName: 'Camille Exemple',
    signerCapacity: 'Locataire',
    signedAt: new Date().toISOString(),
    timeZone: 'Europe/Paris',
  });
  history.records.push({ entity: 'signature', id });
  return `signs ${snapshot.id} with ${id}`;
};

async function confirmSignatureRemoval(
  { transaction, history }: ActionContext,
  reportId: string,
): Promise<string[]> {
  const report = await findRecord(transaction, 'report', reportId);
  const ids = (await listSignatures(transaction, report!.snapshotId)).map(({ id }) => id);
  for (const id of ids) history.removedSignatureIds.add(id);
  return ids;
}

const reopenFinalisedReport: Action = async (context) => {
  const report = await pickRecord(context, ['report'], isFinalised);
  if (!report) return;
  await reopenReport(
    context.transaction,
    report.id,
    await confirmSignatureRemoval(context, report.id),
  );
  return `reopens ${report.row.snapshotId}`;
};

export const resolveOneConflict: Action = async (context) => {
  const { transaction, history, random, deviceName } = context;
  const conflicts = sortBy(await listConflicts(transaction), [
    ({ entityId }) => history.records.findIndex(({ id }) => id === entityId),
    'field',
  ]);
  const conflict = random.pickEntry(conflicts);
  if (!conflict) return;
  const { entity, entityId, field, remoteValue } = conflict;
  const side = random.drawBoolean(0.5) ? 'local' : 'remote';
  const kind = getConflictKind(conflict);
  const row: FieldValues = (await findRecord(transaction, entity, entityId))!;
  const reopens = kind === 'finalisation' && side === 'local';
  if (kind === 'field') history.replacedValues.add(side === 'local' ? remoteValue : row[field]);
  if (kind === 'deletion') history.reportedDeletions.add(`${deviceName}/${entityId}`);
  if (reopens) await recordDeletedValues(context, { entity, id: entityId });
  await resolveConflict(
    transaction,
    conflict,
    side,
    reopens ? await confirmSignatureRemoval(context, entityId) : [],
  );
  return `keeps the ${side} side of ${entity} ${entityId} ${field}: ${conflict.localValue} | ${remoteValue}`;
};

const actionWeights: [Action, number][] = [
  [editField, 10],
  [addChild, 3],
  [deleteSubtree, 2],
  [undoDelete, 2],
  [finaliseDraft, 1],
  [signSnapshot, 4],
  [reopenFinalisedReport, 1],
  [resolveOneConflict, 3],
];

export const weightedActions = actionWeights.flatMap(([action, weight]) =>
  Array<Action>(weight).fill(action),
);
