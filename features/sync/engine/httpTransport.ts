import { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';

import { SyncError, type SyncFailure, type SyncTransport } from '../domain/protocol';

/** A full batch or page must get through on a slow mobile connection. */
const SYNC_TIMEOUT_MS = 120_000;

function classifyFailure(error: unknown): SyncFailure {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) return 'offline';
  if (response.status === 401) return 'unauthorized';
  return response.data?.code === 'sync_epoch_changed' ? 'epochChanged' : 'server';
}

export function createHttpTransport(
  client: AxiosInstance,
  requestOptions: AxiosRequestConfig = {},
): SyncTransport {
  let controller = new AbortController();

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const { data } = await client
      .request({
        timeout: SYNC_TIMEOUT_MS,
        signal: controller.signal,
        ...requestOptions,
        ...config,
      })
      .catch((error: unknown) => {
        throw new SyncError(classifyFailure(error), { cause: error });
      });
    // A captive portal answers with status 200 and its own page.
    if (typeof data?.syncEpoch !== 'string') throw new SyncError('offline');
    return data;
  }
  return {
    pushOps: (request) => sendRequest({ method: 'POST', url: '/sync', data: request }),
    pullChanges: (since) => sendRequest({ url: '/changes', params: { since } }),
    abortRequests() {
      controller.abort();
      controller = new AbortController();
    },
  };
}
