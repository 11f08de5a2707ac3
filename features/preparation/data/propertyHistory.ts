import { and, desc, eq } from 'drizzle-orm';

import type { Schemas } from '@/services/api';
import {
  contacts,
  findRecord,
  type Queries,
  type Report,
  reportParties,
  reports,
} from '@/services/database';

export type PreviousReport = { report: Report; snapshot: Schemas['ReportSnapshot'] };

export async function listParties(queries: Queries, reportId: string) {
  const rows = await queries
    .select({ party: reportParties })
    .from(reportParties)
    .innerJoin(contacts, eq(contacts.id, reportParties.contactId))
    .where(
      and(
        eq(reportParties.reportId, reportId),
        eq(reportParties.deleted, false),
        eq(contacts.deleted, false),
      ),
    )
    .orderBy(reportParties.order);
  return rows.map(({ party }) => party);
}

async function readPreviousReport(
  queries: Queries,
  report: Report | undefined,
): Promise<PreviousReport | null> {
  const snapshot = report?.snapshotId && (await findRecord(queries, 'snapshot', report.snapshotId));
  return report && snapshot ? { report, snapshot: JSON.parse(snapshot.content) } : null;
}

/** What the earlier reports of a property suggest for its next one. */
export async function readPropertyHistory(queries: Queries, propertyId: string) {
  const allReports = await queries
    .select()
    .from(reports)
    .where(and(eq(reports.propertyId, propertyId), eq(reports.deleted, false)))
    .orderBy(desc(reports.inspectedAt));
  const finalisedReports = allReports.filter((report) => report.status !== 'draft');
  const findLatest = (type: Report['type']) =>
    readPreviousReport(
      queries,
      finalisedReports.find((report) => report.type === type),
    );
  const latestReport = finalisedReports[0] ?? allReports[0];
  return {
    latestFinalisedType: finalisedReports[0]?.type ?? null,
    latestParties: latestReport ? await listParties(queries, latestReport.id) : [],
    move_in: await findLatest('move_in'),
    move_out: await findLatest('move_out'),
  };
}

export type PropertyHistory = Awaited<ReturnType<typeof readPropertyHistory>>;
