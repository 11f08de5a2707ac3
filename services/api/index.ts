import { CanceledError, create, isAxiosError } from 'axios';

import {
  isSameWorkspace,
  recordTokenRefusal,
  useSessionStore,
  type WorkspaceId,
} from '@/services/session';

import { getErrorCode } from './errors';
import type { components } from './generated/schema';

export { CONNECTION_NEEDED, getErrorCode, isTransientError } from './errors';
export type Schemas = components['schemas'];

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Cancels the request unless this workspace is still the session's. For background work. */
    workspace?: WorkspaceId;
  }
}

const REQUEST_TIMEOUT_MS = 30_000;
const BEARER_PREFIX = 'Bearer ';

/** The one axios instance. `registerApp` sets its base address. */
export const api = create({ timeout: REQUEST_TIMEOUT_MS });

/** Throws if the session has left `workspace`, so that its data never reaches another team. */
function getSessionToken(workspace?: WorkspaceId): string | null {
  const { session, token } = useSessionStore.getState();
  if (workspace && !isSameWorkspace(session, workspace)) {
    throw new CanceledError('workspace is no longer the workspace of the session.');
  }
  return token;
}

api.interceptors.request.use((request) => {
  const token = getSessionToken(request.workspace);
  if (token) request.headers.Authorization ??= BEARER_PREFIX + token;
  return request;
});

api.interceptors.response.use(undefined, async (error: unknown) => {
  if (isAxiosError(error) && error.response?.status === 401) {
    const token = String(error.config?.headers.Authorization).slice(BEARER_PREFIX.length);
    await recordTokenRefusal(token, getErrorCode(error));
  }
  throw error;
});
