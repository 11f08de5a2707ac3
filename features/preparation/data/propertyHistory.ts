import { and, desc, eq } from 'drizzle-orm';

import { listReportParties } from '@/features/parties';
import { findSnapshot } from '@/features/reports';
import type { Schemas } from '@/services/api';
import { type Queries, type Report, reports } from '@/services/database';

export type PreviousReport = { report: Report; snapshot: Schemas['ReportSnapshot'] };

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
  const latestParties = latestReport ? await listReportParties(queries, latestReport.id) : [];
  return {
    latestFinalisedType: finalisedReports[0]?.type ?? null,
    latestParties: latestParties.filter(({ contact }) => contact).map(({ party }) => party),
    move_in: await findLatest('move_in'),
    move_out: await findLatest('move_out'),
  };
}

export type PropertyHistory = Awaited<ReturnType<typeof readPropertyHistory>>;
