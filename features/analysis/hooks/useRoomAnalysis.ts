import { eq } from 'drizzle-orm';

import { useLiveQuery } from '@/hooks';
import { analysisRequests } from '@/services/database/schema/analysis';

import { selectRequests, selectRoomItems } from '../data/requests';
import { isUnanswered, reviewProposals } from '../domain/proposals';

/** A room's proposals to review, and its requests that have produced none. */
export function useRoomAnalysis(roomId: string) {
  return useLiveQuery(['roomAnalysis', roomId], async (queries) => {
    const contexts = await selectRequests(queries, eq(analysisRequests.roomId, roomId));
    const requests = contexts.map(({ request }) => request);
    const items = requests.length > 0 ? await selectRoomItems(queries, roomId) : [];
    return {
      reviews: requests.flatMap((request) => reviewProposals(request, items)),
      unansweredRequests: requests.filter(isUnanswered),
    };
  });
}
