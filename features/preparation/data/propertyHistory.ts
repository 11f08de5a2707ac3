import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';

import { findSnapshot } from '@/features/reports';
import type { Schemas } from '@/services/api';
import { contacts, type Queries, type Report, reportParties, reports } from '@/services/database';

export type PreviousReport = { report: Report; snapshot: Schemas['ReportSnapshot'] };

function selectParties(queries: Queries, reportId: string, condition?: SQL) {
  return queries
    .select(getTableColumns(reportParties))
    .from(reportParties)
    .leftJoin(contacts, eq(contacts.id, reportParties.contactId))
    .where(and(eq(reportParties.reportId, reportId), eq(reportParties.deleted, false), condition))
    .orderBy(reportParties.order);
}

/** Includes the parties whose contact is deleted, so that the user can replace them. */
export function listParties(queries: Queries, reportId: string) {
  return selectParties(queries, reportId);
}

async function readPreviousReport(
  queries: Queries,
  report: Report | undefined,
): Promise<PreviousReport | null> {
  const finalised = await findSnapshot(queries, report);
  return report && finalised ? { report, snapshot: finalised.snapshot } : null;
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
    latestParties: latestReport
      ? await selectParties(queries, latestReport.id, eq(contacts.deleted, false))
      : [],
    move_in: await findLatest('move_in'),
    move_out: await findLatest('move_out'),
  };
}

export type PropertyHistory = Awaited<ReturnType<typeof readPropertyHistory>>;
