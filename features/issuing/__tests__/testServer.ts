import { AxiosError } from 'axios';

import { api } from '@/services/api';
import { useSessionStore } from '@/services/session';

export const sampleBalance = {
  balanceCents: 2500,
  priceCents: 990,
  currency: 'EUR',
  paymentInstructions: 'Transfer to FR76 0000',
  paymentReference: 'PAL-1234',
  entries: [
    {
      id: 'credit',
      kind: 'credit',
      amountCents: 2500,
      reportId: null,
      note: 'Invoice 12',
      createdAt: '2027-01-04T09:00:00Z',
    },
  ],
};

/**
 * Answers the app's requests from `responses`, keyed by the last segment of the path. A response
 * with a `code` is a refusal, and an absent one is a network error. Returns the segments requested.
 */
export function serveResponses({ userId, teamId }, responses) {
  const requestedSegments = [];
  useSessionStore.setState({ session: { userId, teamId }, token: 'token', access: 'active' });
  api.defaults.adapter = async (config) => {
    const segment = config.url.split('/').at(-1);
    requestedSegments.push(segment);
    const data = responses[segment];
    if (data && !data.code) return { status: 200, data, headers: {}, config };
    throw new AxiosError('Request failed.', undefined, config, null, data && { status: 409, data });
  };
  return requestedSegments;
}
