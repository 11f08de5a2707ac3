import { AxiosError, AxiosHeaders } from 'axios';
import { File } from 'expo-file-system';

import { api } from '@/services/api';

/**
 * The three /media routes, in memory. `intercept` may return `'drop'`, `'portal'` or an HTTP
 * status to answer in their place. e2e/media.spec.ts covers the real server.
 */
export function installFakeMediaServer() {
  const server = { files: new Map(), uploadedIndexes: [], intercept: (_request) => undefined };

  function getStatus(fileId) {
    const { segments = [], headers = {} } = server.files.get(fileId) ?? {};
    const isComplete = segments.length === Number(headers['x-segment-count']);
    return { receivedSegmentCount: segments.length, remoteKey: isComplete ? fileId : null };
  }

  function route({ method, url, headers, data, params }) {
    const [, , fileId, action] = url.split('/');
    if (action === 'status') return { status: 200, data: getStatus(fileId) };
    if (method === 'get') {
      if (!getStatus(fileId).remoteKey) return { status: 404, data: { code: 'file_not_found' } };
      const file = server.files.get(fileId);
      return { status: 200, data: file.segments[params.segment], headers: file.headers };
    }
    const index = Number(headers.get('X-Segment-Index'));
    const names = ['x-segment-count', 'x-file-key', 'x-file-type'];
    const file = server.files.get(fileId) ?? {
      segments: [],
      headers: Object.fromEntries(names.map((name) => [name, headers.get(name)])),
    };
    file.segments[index] = new File(data.uri).bytesSync().buffer;
    server.files.set(fileId, file);
    server.uploadedIndexes.push(index);
    return { status: 200, data: getStatus(fileId) };
  }

  api.defaults.adapter = async (config) => {
    const fault = server.intercept(config);
    if (fault === 'drop') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const faultResponse =
      fault === 'portal'
        ? { status: 200, data: '<html>' }
        : { status: fault, data: { code: fault === 507 ? 'storage_full' : 'error' } };
    const { headers, ...rest } = fault ? faultResponse : route(config);
    const response = { ...rest, headers: AxiosHeaders.from(headers), config };
    if (response.status !== 200) throw new AxiosError('Refused', 'ERR', config, null, response);
    return response;
  };
  return server;
}
