import { and, eq } from 'drizzle-orm';

import { addRooms } from '@/features/reports';
import {
  createRecord,
  createRecords,
  findRecord,
  items,
  keyEntries,
  meterReadings,
  type Queries,
  type Report,
  rooms,
  type Transaction,
  updateRecord,
} from '@/services/database';
import { type ImportProposal, reportImports } from '@/services/database/schema/importing';
import { normalizeSearchText } from '@/utils/search';

import { type ExistingRoom, matchRooms, pairRows } from '../domain/matching';
import { getIncludedPart } from '../domain/proposal';
import {
  buildItem,
  buildKeyFields,
  buildMeterFields,
  buildMissingSurfaces,
  completeItem,
} from '../domain/records';

export async function selectExistingRooms(
  queries: Queries,
  reportId: string,
): Promise<ExistingRoom[]> {
  const isInReport = and(eq(rooms.reportId, reportId), eq(rooms.deleted, false));
  const roomRows = await queries.select().from(rooms).where(isInReport).orderBy(rooms.order);
  const itemRows = await queries
    .select({ item: items })
    .from(items)
    .innerJoin(rooms, eq(rooms.id, items.roomId))
    .where(and(isInReport, eq(items.deleted, false)))
    .orderBy(items.order);
  return roomRows.map((room) => ({
    ...room,
    items: itemRows.map(({ item }) => item).filter((item) => item.roomId === room.id),
  }));
}

/**
 * Writes the included part of `proposal`, once. Returns false, and writes nothing, unless the
 * report is a draft.
 */
export async function acceptImport(
  transaction: Transaction,
  reportId: string,
  proposal: ImportProposal,
): Promise<boolean> {
  const report = await findRecord(transaction, 'report', reportId);
  if (!report || report.deleted || report.status !== 'draft') return false;
  const deletedImports = await transaction
    .delete(reportImports)
    .where(eq(reportImports.reportId, reportId))
    .returning({ id: reportImports.id });
  const isAlreadyAccepted = deletedImports.length === 0;
  if (isAlreadyAccepted) return true;
  const included = getIncludedPart(proposal);
  await writeRooms(transaction, report, included);
  await writeMeters(transaction, report, included);
  await writeKeys(transaction, report, included);
  if (report.type === 'move_out') {
    await updateRecord(transaction, 'report', reportId, {
      moveInReportDate: report.moveInReportDate ?? included.inspectionDate,
      hasNoMoveInReport: false,
    });
  }
  return true;
}

async function writeRooms(transaction: Transaction, report: Report, proposal: ImportProposal) {
  const matches = matchRooms(proposal.rooms, await selectExistingRooms(transaction, report.id));
  for (const { id, name, roomType, items: proposedItems } of proposal.rooms) {
    const room = matches.rooms.get(id);
    const importedItems = proposedItems
      .filter((item) => !matches.items.has(item.id))
      .map((item) => buildItem(item, report.type));
    const roomItems = [...(room?.items ?? []), ...importedItems];
    const surfaces = buildMissingSurfaces(roomItems, room?.roomType ?? roomType, report);
    const newItems = [...surfaces, ...importedItems];
    if (!room) {
      await addRooms(transaction, report.id, [{ name, roomType, items: newItems }]);
      continue;
    }
    const firstOrder = (room.items.at(-1)?.order ?? 0) + 1;
    await createRecords(
      transaction,
      'item',
      newItems.map((item, index) => ({ ...item, roomId: room.id, order: firstOrder + index })),
    );
    for (const item of proposedItems) {
      const existing = matches.items.get(item.id);
      if (!existing) continue;
      await updateRecord(
        transaction,
        'item',
        existing.id,
        completeItem(existing, item, report.type),
      );
    }
  }
}

async function writeMeters(transaction: Transaction, report: Report, proposal: ImportProposal) {
  const existingMeters = await transaction
    .select()
    .from(meterReadings)
    .where(and(eq(meterReadings.reportId, report.id), eq(meterReadings.deleted, false)));
  const pairs = pairRows(proposal.meters, existingMeters, [(a, b) => a.kind === b.kind]);
  for (const [index, meter] of proposal.meters.entries()) {
    const existing = pairs.get(meter.id);
    const fields = buildMeterFields(meter, report.type, existing);
    const identity = {
      reportId: report.id,
      kind: meter.kind,
      order: existingMeters.length + index,
    };
    if (existing) await updateRecord(transaction, 'meter_reading', existing.id, fields);
    else await createRecord(transaction, 'meter_reading', { ...fields, ...identity });
  }
}

async function writeKeys(transaction: Transaction, report: Report, proposal: ImportProposal) {
  const existingKeys = await transaction
    .select()
    .from(keyEntries)
    .where(and(eq(keyEntries.reportId, report.id), eq(keyEntries.deleted, false)));
  const pairs = pairRows(proposal.keys, existingKeys, [
    (a, b) => normalizeSearchText(a.label) === normalizeSearchText(b.label),
  ]);
  for (const [index, key] of proposal.keys.entries()) {
    const existing = pairs.get(key.id);
    const fields = buildKeyFields(key, report.type, existing);
    const identity = { reportId: report.id, label: key.label, order: existingKeys.length + index };
    if (existing) await updateRecord(transaction, 'key_entry', existing.id, fields);
    else await createRecord(transaction, 'key_entry', { ...fields, ...identity });
  }
}
