import type { Schemas } from '@/services/api';

export type SyncRequest = Schemas['SyncRequest'];
export type SyncResponse = Schemas['SyncResponse'];
export type ChangePage = Schemas['ChangePage'];
export type Change = ChangePage['changes'][number];

/** The two sync routes. Each rejects with a `SyncError`. */
export interface SyncTransport {
  pushOps(request: SyncRequest): Promise<SyncResponse>;
  pullChanges(since: number): Promise<ChangePage>;
  /** Fails the requests in flight, instead of leaving them to time out. */
  abortRequests?(): void;
}

export type SyncFailure = 'offline' | 'unauthorized' | 'epochChanged' | 'server' | 'device';

export class SyncError extends Error {
  constructor(
    readonly failure: SyncFailure,
    options?: ErrorOptions,
  ) {
    super(`Sync failed with the cause "${failure}".`, options);
  }
}
