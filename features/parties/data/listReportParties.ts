import { and, eq } from 'drizzle-orm';

import {
  type Contact,
  contacts,
  type Queries,
  reportParties,
  type ReportParty,
} from '@/services/database';

/** `contact` is null when it is deleted, or has not reached this device. */
export type PartyWithContact = { party: ReportParty; contact: Contact | null };

/** Returns the parties in display order. */
export async function listReportParties(
  queries: Queries,
  reportId: string,
): Promise<PartyWithContact[]> {
  return queries
    .select({ party: reportParties, contact: contacts })
    .from(reportParties)
    .leftJoin(contacts, and(eq(contacts.id, reportParties.contactId), eq(contacts.deleted, false)))
    .where(and(eq(reportParties.reportId, reportId), eq(reportParties.deleted, false)))
    .orderBy(reportParties.order, reportParties.id);
}
