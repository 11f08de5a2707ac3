import { isAxiosError } from 'axios';

import { api, type Schemas } from '@/services/api';

import type { RequestContext } from './requests';

const MAX_PHOTO_SIZE = 1600;
/** Longer than the server's time limit, so that its refusal arrives first. */
const PHOTO_TIMEOUT_MS = 120_000;
/** An expired session and a rate limit both pass without any change to the request. */
const TRANSIENT_STATUSES = [401, 429];

export type PhotoReader = (mediaId: string, maxSize: number) => Promise<Uint8Array>;
export type RequestOutcome =
  { status: 'answered'; items: Schemas['ItemProposal'][] } | { status: 'deferred' | 'failed' };

async function postRequest({ request, room, report }: RequestContext, readPhoto: PhotoReader) {
  const { language } = report;
  if (!request.mediaId) {
    const body: Schemas['DictationRequest'] = { transcript: request.transcript, language };
    return api.post<Schemas['ItemProposals']>('/ai/voice', body);
  }
  const jpeg = await readPhoto(request.mediaId, MAX_PHOTO_SIZE);
  // Axios sends a view's whole buffer, so the bytes are copied to one of their own.
  return api.post<Schemas['ItemProposals']>('/ai/photo', jpeg.slice().buffer, {
    params: { language, roomType: room.roomType },
    headers: { 'Content-Type': 'image/jpeg' },
    timeout: PHOTO_TIMEOUT_MS,
  });
}

export async function sendRequest(
  context: RequestContext,
  readPhoto: PhotoReader,
): Promise<RequestOutcome> {
  try {
    const { items } = (await postRequest(context, readPhoto)).data;
    // A captive portal answers 200 with its own page.
    return Array.isArray(items) ? { status: 'answered', items } : { status: 'deferred' };
  } catch (error) {
    const isTransient =
      isAxiosError(error) &&
      (!error.response || TRANSIENT_STATUSES.includes(error.response.status));
    return { status: isTransient ? 'deferred' : 'failed' };
  }
}
