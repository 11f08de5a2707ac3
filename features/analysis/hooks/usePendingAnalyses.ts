import { eq } from 'drizzle-orm';
import { groupBy, sortBy } from 'es-toolkit';

import { useLiveQuery } from '@/hooks';
import { rooms } from '@/services/database';
import type { AnalysisRequest } from '@/services/database/schema/analysis';

import { type RequestContext, selectRequests } from '../data/requests';
import { isReviewed, isUnanswered, isWaiting, listPendingProposals } from '../domain/proposals';

export type PendingAnalysis = {
  roomId: string;
  roomName: string;
  waitingCount: number;
  failedCount: number;
  proposalCount: number;
  /** Dictations whose text is in neither the report nor a proposal. */
  unsavedDictations: AnalysisRequest[];
};

function summarizeRoom(contexts: RequestContext[]): PendingAnalysis {
  const { room } = contexts[0]!;
  const requests = contexts.map(({ request }) => request);
  const waitingCount = requests.filter(isWaiting).length;
  const unanswered = requests.filter(isUnanswered);
  return {
    roomId: room.id,
    roomName: room.name,
    waitingCount,
    failedCount: unanswered.length - waitingCount,
    proposalCount: requests.flatMap(listPendingProposals).length,
    unsavedDictations: unanswered.filter((request) => !request.mediaId),
  };
}

/** The rooms of a draft that have waiting requests or unreviewed proposals. */
export function usePendingAnalyses(reportId: string): PendingAnalysis[] | undefined {
  return useLiveQuery(['pendingAnalyses', reportId], async (queries) => {
    const contexts = await selectRequests(queries, eq(rooms.reportId, reportId));
    const pending = contexts.filter(({ request }) => !isReviewed(request));
    const sorted = sortBy(pending, [({ room }) => room.order]);
    return Object.values(groupBy(sorted, ({ room }) => room.id)).map(summarizeRoom);
  });
}
