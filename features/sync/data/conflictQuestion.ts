/** Turns a conflict into the question and the two answers that the resolver shows. */
import { i18n } from '@/config/i18n';
import { type FieldValues, findRecord, type Queries, type SyncConflict } from '@/services/database';

import { DELETED_STATUS, getConflictKind } from '../domain/conflictKind';
import { isPaidStatus } from '../domain/reportStatus';
import type { ConflictSide } from './conflicts';
import { describeRecord, type RecordDescription } from './describeRecord';
import { describeValue, getFieldLabel } from './describeValue';
import { listSignatures } from './lifecycle';

export type ConflictAnswer = {
  side: ConflictSide;
  title: string;
  text: string;
  buttonLabel: string;
  editedAt?: string | null;
};

type Wording = {
  title: string;
  explanation: string;
  /** The first one is preselected. */
  answers: ConflictAnswer[];
  /** The signatures that reopening would remove. */
  signatureIds?: string[];
};

export type ConflictQuestion = Wording & { conflict: SyncConflict; record: RecordDescription };

function buildVersionAnswers(
  conflict: SyncConflict,
  localText: string,
  remoteText: string,
): ConflictAnswer[] {
  const buttonLabel = i18n.t('sync.conflict.keep');
  return [
    {
      side: 'local',
      title: i18n.t('sync.conflict.local'),
      text: localText,
      editedAt: conflict.localEditedAt,
      buttonLabel,
    },
    {
      side: 'remote',
      title: i18n.t('sync.conflict.remote'),
      text: remoteText,
      editedAt: conflict.remoteEditedAt,
      buttonLabel,
    },
  ];
}

async function buildFieldWording(queries: Queries, conflict: SyncConflict): Promise<Wording> {
  const { entity, entityId, field, localValue, remoteValue } = conflict;
  const row: FieldValues = (await findRecord(queries, entity, entityId)) ?? { [field]: localValue };
  return {
    title: i18n.t('sync.conflict.field.title'),
    explanation: i18n.t('sync.conflict.field.explanation', { label: getFieldLabel(field) }),
    answers: buildVersionAnswers(
      conflict,
      await describeValue(queries, field, row[field]),
      await describeValue(queries, field, remoteValue),
    ),
  };
}

async function describeSigners(queries: Queries, snapshotId: unknown): Promise<string> {
  if (snapshotId === null) return i18n.t('sync.options.draft');
  const signatures = await listSignatures(queries, snapshotId as string);
  const lines = signatures.map(({ outcome, signerName }) =>
    i18n.t(`sync.conflict.outcomes.${outcome}`, { name: signerName }),
  );
  return lines.join('\n') || i18n.t('sync.conflict.noSignature');
}

async function buildSnapshotWording(queries: Queries, conflict: SyncConflict): Promise<Wording> {
  const isPaid = isPaidStatus((await findRecord(queries, 'report', conflict.entityId))?.status);
  const answers = buildVersionAnswers(
    conflict,
    await describeSigners(queries, conflict.localValue),
    await describeSigners(queries, conflict.remoteValue),
  );
  return {
    title: i18n.t('sync.conflict.snapshot.title'),
    explanation: i18n.t(isPaid ? 'sync.conflict.paid' : 'sync.conflict.snapshot.explanation'),
    answers: isPaid ? answers.slice(1) : answers,
  };
}

async function buildFinalisationWording(
  queries: Queries,
  conflict: SyncConflict,
): Promise<Wording> {
  const report = await findRecord(queries, 'report', conflict.entityId);
  const snapshotId = report?.snapshotId ?? null;
  const signatureIds = (await listSignatures(queries, snapshotId)).map(({ id }) => id);
  const state = signatureIds.length > 0 ? 'signed' : 'ready';
  const action = conflict.localValue === DELETED_STATUS ? 'delete' : 'reopen';
  const isDeleteRace = [conflict.localValue, conflict.remoteValue].includes(DELETED_STATUS);
  const keepAnswer: ConflictAnswer = {
    side: 'remote',
    title: i18n.t(`sync.conflict.finalisation.${state}.title`),
    text: await describeSigners(queries, snapshotId),
    buttonLabel: i18n.t(`sync.conflict.finalisation.${state}.button`),
  };
  const reopenAnswer: ConflictAnswer = {
    side: 'local',
    title: i18n.t(`sync.conflict.finalisation.${action}.title`),
    text: i18n.t(`sync.conflict.finalisation.${action}.${state}`),
    buttonLabel: i18n.t(`sync.conflict.finalisation.${action}.button`),
  };
  const title = i18n.t('sync.conflict.finalisation.title');
  if (isPaidStatus(report?.status))
    return { title, explanation: i18n.t('sync.conflict.paid'), answers: [keepAnswer] };
  return {
    title,
    explanation: i18n.t(`sync.conflict.finalisation.${isDeleteRace ? 'deleteRace' : 'editRace'}`),
    answers: [keepAnswer, reopenAnswer],
    signatureIds,
  };
}

async function buildDeletionWording(): Promise<Wording> {
  const buildAnswer = (side: ConflictSide): ConflictAnswer => ({
    side,
    title: i18n.t(`sync.conflict.deletion.${side}.title`),
    text: i18n.t(`sync.conflict.deletion.${side}.text`),
    buttonLabel: i18n.t(`sync.conflict.deletion.${side}.title`),
  });
  return {
    title: i18n.t('sync.conflict.deletion.title'),
    explanation: i18n.t('sync.conflict.deletion.explanation'),
    answers: [buildAnswer('local'), buildAnswer('remote')],
  };
}

const wordingBuilders = {
  field: buildFieldWording,
  snapshot: buildSnapshotWording,
  finalisation: buildFinalisationWording,
  deletion: buildDeletionWording,
};

export async function buildConflictQuestion(
  queries: Queries,
  conflict: SyncConflict,
): Promise<ConflictQuestion> {
  return {
    conflict,
    record: await describeRecord(queries, conflict.entity, conflict.entityId),
    ...(await wordingBuilders[getConflictKind(conflict)](queries, conflict)),
  };
}
