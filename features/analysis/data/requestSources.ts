import { and, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';

import { api, isTransientError, type Schemas } from '@/services/api';
import { analysisRequests, type Proposal } from '@/services/database/schema/analysis';
import type { WorkspaceId } from '@/services/session';

import type { RequestSource } from './RequestQueue';
import { type RequestContext, selectRequests, updateRequest } from './requests';

const MAX_PHOTO_EDGE = 1600;
/** Longer than the server's time limit, so that its refusal arrives first. */
const PHOTO_TIMEOUT_MS = 120_000;

type PhotoReader = { readResizedJpeg: (mediaId: string, maxEdge: number) => Promise<Uint8Array> };
type Outcome = Schemas['ItemProposal'][] | 'deferred' | 'failed';

function createProposal(item: Schemas['ItemProposal'], id: string): Proposal {
  return {
    id,
    status: 'pending',
    name: item.name,
    quantity: item.quantity,
    condition: item.conditionAssessed ? item.condition : null,
    description: item.description,
    confidence: item.confidence,
    isQuantityEdited: false,
    itemId: null,
  };
}

function createSource(
  kindCondition: SQL,
  postRequest: (context: RequestContext) => Promise<{ data: Schemas['ItemProposals'] }>,
): RequestSource<RequestContext, Outcome> {
  return {
    selectRequests: (queries, statuses) =>
      selectRequests(queries, and(kindCondition, inArray(analysisRequests.status, statuses))),
    async sendRequest(context) {
      try {
        const { items } = (await postRequest(context)).data;
        // A captive portal answers 200 with its own page.
        return Array.isArray(items) ? items : 'deferred';
      } catch (error) {
        return isTransientError(error) ? 'deferred' : 'failed';
      }
    },
    storeOutcome(transaction, { id }, outcome) {
      if (typeof outcome === 'string') return updateRequest(transaction, id, { status: outcome });
      const proposals = outcome.map((item) => createProposal(item, transaction.createId()));
      const status = proposals.length > 0 ? 'answered' : 'empty';
      return updateRequest(transaction, id, { status, proposals });
    },
  };
}

export function createDictationSource(workspace: WorkspaceId) {
  return createSource(isNull(analysisRequests.mediaId), ({ request }) => {
    const { transcript, language } = request;
    const body: Schemas['DictationRequest'] = { transcript, language };
    return api.post('/ai/voice', body, { workspace });
  });
}

export function createPhotoSource(workspace: WorkspaceId, files: PhotoReader) {
  return createSource(isNotNull(analysisRequests.mediaId), async ({ request, room }) => {
    const jpeg = await files.readResizedJpeg(request.mediaId!, MAX_PHOTO_EDGE);
    // Axios sends a view's whole buffer, so the bytes are copied to one of their own.
    return api.post('/ai/photo', jpeg.slice().buffer, {
      workspace,
      params: { language: request.language, roomType: room.roomType },
      headers: { 'Content-Type': 'image/jpeg' },
      timeout: PHOTO_TIMEOUT_MS,
    });
  });
}
