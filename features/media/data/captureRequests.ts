// Navigation parameters must be serialisable, so the camera returns its shot through a request id.
import { randomUUID } from 'expo-crypto';

import type { QueuedCapture } from './CaptureQueue';

const resolvers = new Map<string, (capture: QueuedCapture | null) => void>();

export function createCaptureRequest() {
  const requestId = randomUUID();
  const result = new Promise<QueuedCapture | null>((resolve) => resolvers.set(requestId, resolve));
  return { requestId, result };
}

/** Only the first call for a request has an effect. */
export function resolveCaptureRequest(requestId: string, capture: QueuedCapture | null): void {
  resolvers.get(requestId)?.(capture);
  resolvers.delete(requestId);
}
