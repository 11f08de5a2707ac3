const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 25_000;

/** Doubles with each failure. The jitter keeps devices from returning all at once. */
export function computeRetryDelay(failureCount: number, random = Math.random): number {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delay * (0.5 + random() / 2);
}
