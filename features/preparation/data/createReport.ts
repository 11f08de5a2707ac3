import { addRooms } from '@/features/reports';
import {
  createRecord,
  createRecords,
  type EntityFields,
  type Transaction,
} from '@/services/database';

import type { PartyDraft } from '../domain/parties';
import type { ReportContent } from '../domain/reportContent';
import { getOrCreateAgentContact, type InspectorProfile } from './inspectorProfile';

export type ReportPlan = {
  report: Omit<EntityFields<'report'>, 'inspectedAt'>;
  parties: PartyDraft[];
  /** Set when the inspector signs for some of `parties`. */
  representation: { inspector: InspectorProfile; partyIds: string[] } | null;
  content: ReportContent;
};

async function createParties(
  transaction: Transaction,
  reportId: string,
  { parties, representation }: ReportPlan,
): Promise<void> {
  // A suggested party still has the id that it had in the earlier report.
  const newIds = new Map(parties.map(({ id }) => [id, transaction.createId()]));
  const records = parties.map(({ id, contactId, role, representedPartyId }) => ({
    id: newIds.get(id),
    contactId,
    role,
    representedPartyId: representedPartyId && newIds.get(representedPartyId),
  }));
  if (representation) {
    const contactId = await getOrCreateAgentContact(transaction, representation.inspector);
    for (const partyId of representation.partyIds) {
      records.push({
        id: undefined,
        contactId,
        role: 'representative',
        representedPartyId: newIds.get(partyId),
      });
    }
  }
  await createRecords(
    transaction,
    'report_party',
    records.map((record, order) => ({ ...record, reportId, order })),
  );
}

export async function createReport(transaction: Transaction, plan: ReportPlan): Promise<string> {
  const inspectedAt = new Date().toISOString();
  const reportId = await createRecord(transaction, 'report', { ...plan.report, inspectedAt });
  const { rooms, meters, keyEntries } = plan.content;
  await createParties(transaction, reportId, plan);
  await addRooms(transaction, reportId, rooms);
  await createRecords(
    transaction,
    'meter_reading',
    meters.map((meter, order) => ({ ...meter, reportId, order })),
  );
  await createRecords(
    transaction,
    'key_entry',
    keyEntries.map((keyEntry, order) => ({ ...keyEntry, reportId, order })),
  );
  return reportId;
}
