import { AxiosError } from 'axios';

import { api } from '@/services/api';

/**
 * Answers `api` from `responses`, keyed like `POST /auth/code`, with values `[status, body]`.
 * Any other request fails as it does offline. Returns the list of received requests.
 */
export function serveResponses(responses) {
  const requests = [];
  api.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ route, body, authorization: config.headers.Authorization });
    if (!responses[route]) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const [status, data] = responses[route];
    const response = { status, data, config, headers: {} };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
  };
  return requests;
}
