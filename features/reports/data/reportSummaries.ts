import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';

import {
  contacts,
  properties,
  type Queries,
  type Report,
  reportParties,
  reports,
} from '@/services/database';

import { readReportOverview } from './reportOverview';

export const statusFilters = {
  all: ['draft', 'ready', 'signed', 'paid', 'issued'],
  draft: ['draft', 'ready'],
  signed: ['signed', 'paid'],
  issued: ['issued'],
} satisfies Record<string, Report['status'][]>;

export type StatusFilter = keyof typeof statusFilters;

function selectSummaries(queries: Queries, condition?: SQL) {
  const tenantNames = queries
    .select({ names: sql`group_concat(${contacts.fullName}, ', ')` })
    .from(reportParties)
    .innerJoin(contacts, eq(contacts.id, reportParties.contactId))
    .where(
      and(
        eq(reportParties.reportId, reports.id),
        eq(reportParties.role, 'tenant'),
        eq(reportParties.deleted, false),
      ),
    );
  return queries
    .select({
      id: reports.id,
      type: reports.type,
      status: reports.status,
      inspectedAt: reports.inspectedAt,
      createdBy: reports.createdBy,
      address: properties.addressLine1,
      postcode: properties.postcode,
      city: properties.city,
      tenantNames: sql<string | null>`${tenantNames}`,
    })
    .from(reports)
    .innerJoin(properties, eq(properties.id, reports.propertyId))
    .where(and(eq(reports.deleted, false), condition))
    .orderBy(desc(reports.inspectedAt));
}

export type ReportSummary = Awaited<ReturnType<typeof selectSummaries>>[number];

/** Newest first. Without `limit`, returns every report. */
export function listReportSummaries(queries: Queries, filter: StatusFilter, limit?: number) {
  const hasStatus = filter === 'all' ? undefined : inArray(reports.status, statusFilters[filter]);
  const query = selectSummaries(queries, hasStatus);
  return limit === undefined ? query : query.limit(limit);
}

export function listPropertyReports(queries: Queries, propertyId: string) {
  return selectSummaries(queries, eq(reports.propertyId, propertyId));
}

export function listContactReports(queries: Queries, contactId: string) {
  const reportIds = queries
    .select({ id: reportParties.reportId })
    .from(reportParties)
    .where(and(eq(reportParties.contactId, contactId), eq(reportParties.deleted, false)));
  return selectSummaries(queries, inArray(reports.id, reportIds));
}

/** The user's latest unsigned report, with its progress and first photo. */
export async function findReportToResume(queries: Queries, userId: string) {
  const isUnsigned = inArray(reports.status, statusFilters.draft);
  const [report] = await selectSummaries(
    queries,
    and(isUnsigned, eq(reports.createdBy, userId)),
  ).limit(1);
  if (!report) return null;

  const { rooms, photos } = await readReportOverview(queries, report.id, 1);
  const completeRoomCount = rooms.filter((room) => room.unassessedCount === 0).length;
  return { ...report, photo: photos[0]?.photo, roomCount: rooms.length, completeRoomCount };
}

export type ReportToResume = NonNullable<Awaited<ReturnType<typeof findReportToResume>>>;
