/** Saves a transcript as it stands. Each function throws unless the report is a draft. */
import { MAX_TEXT_LENGTH } from '@/config/limits';
import { findRecord, type Transaction, updateRecord } from '@/services/database';

import { appendSentence } from '../domain/text';

async function findDraftRoom(transaction: Transaction, roomId: string) {
  const room = await findRecord(transaction, 'room', roomId);
  const report = room && (await findRecord(transaction, 'report', room.reportId));
  if (!room || report?.status !== 'draft') throw new Error(`Room ${roomId} is not in a draft.`);
  return { room, report };
}

/** Returns false, and saves nothing, when the remarks would exceed the field's limit. */
export async function saveAsRemark(
  transaction: Transaction,
  roomId: string,
  transcript: string,
): Promise<boolean> {
  const { room, report } = await findDraftRoom(transaction, roomId);
  const remark = `${room.name} — ${transcript.trim()}`;
  const generalRemarks = [report.generalRemarks.trimEnd(), remark].filter(Boolean).join('\n');
  if (generalRemarks.length > MAX_TEXT_LENGTH) return false;
  await updateRecord(transaction, 'report', report.id, { generalRemarks });
  return true;
}

/** Returns false, and saves nothing, when the description would exceed the field's limit. */
export async function saveAsDescription(
  transaction: Transaction,
  itemId: string,
  transcript: string,
): Promise<boolean> {
  const item = await findRecord(transaction, 'item', itemId);
  if (!item) throw new Error(`Item ${itemId} does not exist.`);
  await findDraftRoom(transaction, item.roomId);
  const description = appendSentence(item.description, transcript);
  if (description.length > MAX_TEXT_LENGTH) return false;
  await updateRecord(transaction, 'item', itemId, { description });
  return true;
}
