import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { getLanguage } from '@/config/i18n';
import { items, type Queries, reports, rooms, type Transaction } from '@/services/database';
import { type AnalysisRequest, analysisRequests } from '@/services/database/schema/analysis';

import { isReviewed } from '../domain/proposals';

/** Returns the requests of draft reports with their room, oldest first. */
export function selectRequests(queries: Queries, condition: SQL | undefined) {
  return queries
    .select({ id: analysisRequests.id, request: analysisRequests, room: rooms })
    .from(analysisRequests)
    .innerJoin(rooms, eq(rooms.id, analysisRequests.roomId))
    .innerJoin(reports, eq(reports.id, rooms.reportId))
    .where(
      and(
        condition,
        eq(rooms.deleted, false),
        eq(reports.deleted, false),
        eq(reports.status, 'draft'),
      ),
    )
    .orderBy(analysisRequests.createdAt);
}

export type RequestContext = Awaited<ReturnType<typeof selectRequests>>[number];

export async function findRequest(
  queries: Queries,
  id: string,
): Promise<RequestContext | undefined> {
  const [context] = await selectRequests(queries, eq(analysisRequests.id, id));
  return context;
}

export function selectRoomItems(queries: Queries, roomId: string) {
  return queries
    .select()
    .from(items)
    .where(and(eq(items.roomId, roomId), eq(items.deleted, false)))
    .orderBy(items.order);
}

export async function enqueueRequest(
  transaction: Transaction,
  roomId: string,
  input: { mediaId: string } | { transcript: string },
): Promise<void> {
  const createdAt = new Date().toISOString();
  await transaction
    .insert(analysisRequests)
    .values({ id: transaction.createId(), roomId, createdAt, language: getLanguage(), ...input });
}

export async function updateRequest(
  transaction: Transaction,
  id: string,
  values: Partial<Pick<AnalysisRequest, 'status' | 'proposals'>>,
): Promise<void> {
  await transaction.update(analysisRequests).set(values).where(eq(analysisRequests.id, id));
}

export async function deleteRequests(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.delete(analysisRequests).where(inArray(analysisRequests.id, ids));
}

/** Reviewed requests are kept while the app runs, so that discarding can be undone. */
export async function deleteObsoleteRequests(transaction: Transaction): Promise<void> {
  const rows = await transaction
    .select({ request: analysisRequests, reportStatus: reports.status })
    .from(analysisRequests)
    .leftJoin(rooms, eq(rooms.id, analysisRequests.roomId))
    .leftJoin(reports, eq(reports.id, rooms.reportId));
  const obsoleteIds = rows
    .filter(({ request, reportStatus }) => isReviewed(request) || reportStatus === 'issued')
    .map(({ request }) => request.id);
  await deleteRequests(transaction, obsoleteIds);
}
