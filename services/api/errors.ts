import { isAxiosError } from 'axios';

export const CONNECTION_NEEDED = 'connection_needed';

function parseErrorBody(data: unknown): { code?: unknown } | undefined {
  if (!(data instanceof ArrayBuffer)) return data as { code?: unknown } | undefined;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return undefined;
  }
}

/**
 * Returns the server's error code. No response, or one from a proxy or a captive portal, gives
 * `connection_needed`. An error that is not from a request gives `unexpected`.
 */
export function getErrorCode(error: unknown): string {
  if (!isAxiosError(error)) return 'unexpected';
  const code = parseErrorBody(error.response?.data)?.code;
  return typeof code === 'string' ? code : CONNECTION_NEEDED;
}

/** An expired session and a rate limit. */
const TRANSIENT_STATUSES = [401, 429];

/** True when the same request may succeed later: it got no response, or a transient status. */
export function isTransientError(error: unknown): boolean {
  if (!isAxiosError(error)) return false;
  return !error.response || TRANSIENT_STATUSES.includes(error.response.status);
}
