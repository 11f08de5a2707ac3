import { AxiosError } from 'axios';

import { api } from '@/services/api';

/**
 * Answers `api` from `responses`, keyed like `POST /auth/code`, with values `[status, body]`.
 * The key `*` matches every route, and any other request fails as it does offline.
 * Returns the list of received requests.
 */
export function serveResponses(responses) {
  const requests = [];
  api.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({
      route,
      body,
      params: config.params,
      authorization: config.headers.Authorization,
    });
    const reply = responses[route] ?? responses['*'];
    if (!reply) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const [status, data] = reply;
    const response = { status, data, config, headers: {} };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
  };
  return requests;
}
