import { createStore as createObservable } from 'zustand/vanilla';

import { type LocalDatabase, readPulledCursor } from '@/services/database';

import { countUnsyncedEdits } from '../data/syncState';
import { computeRetryDelay } from '../domain/backoff';
import { SyncError, type SyncFailure, type SyncTransport } from '../domain/protocol';
import type { PullProgress } from './pull';
import { runSync } from './runSync';

export const POLL_INTERVAL_MS = 30_000;
/** Gathers the writes of one gesture into one request. */
const EDIT_DELAY_MS = 40;

export type SyncActivity = {
  isSyncing: boolean;
  /** The cause of the last attempt's failure, or null after a success. */
  failure: SyncFailure | null;
  /** Set while a pull spans several pages. */
  progress: PullProgress | null;
  lastSyncedAt: string | null;
};

type Timer = ReturnType<typeof setTimeout>;

/** Decides when to sync: after an edit or a hint, every 30 seconds, and again after a failure. */
export class SyncEngine {
  readonly activity = createObservable<SyncActivity>(() => ({
    isSyncing: false,
    failure: null,
    progress: null,
    lastSyncedAt: null,
  }));

  private currentRun: Promise<unknown> = Promise.resolve();
  private queuedRun: Promise<boolean> | undefined;
  private failureCount = 0;
  private hintedCursor = 0;
  private pollTimer: Timer | undefined;
  private checkTimer: Timer | undefined;
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly database: LocalDatabase,
    private readonly transport: SyncTransport,
  ) {}

  start(): void {
    this.unsubscribe ??= this.database.subscribe((changedTables) => {
      if (changedTables.has('sync_op')) this.scheduleCheck(EDIT_DELAY_MS);
    });
    this.failureCount = 0;
    void this.synchronize();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    clearTimeout(this.pollTimer);
    clearTimeout(this.checkTimer);
    this.checkTimer = undefined;
  }

  /** Resolves after a sync that began after this call, with whether it succeeded. */
  synchronize(): Promise<boolean> {
    this.queuedRun ??= this.currentRun.then(() => {
      this.queuedRun = undefined;
      const run = this.attemptSync();
      this.currentRun = run;
      return run;
    });
    return this.queuedRun;
  }

  handleHint(cursor: number): void {
    this.hintedCursor = cursor;
    // A hint proves that the server is reachable, so it need not wait for the backoff.
    if (this.activity.getState().failure === 'offline') void this.synchronize();
    else this.scheduleCheck(0);
  }

  /** A request sent on the previous network would hang, and delay the next sync. */
  handleNetworkChange(isConnected: boolean): void {
    this.transport.abortRequests?.();
    if (!isConnected) this.activity.setState({ failure: 'offline' });
  }

  handleMissingToken(): void {
    this.activity.setState({ failure: 'unauthorized' });
  }

  private scheduleCheck(delayMs: number): void {
    if (!this.unsubscribe) return;
    this.checkTimer ??= setTimeout(() => {
      this.checkTimer = undefined;
      this.synchronizeIfBehind().catch(() => this.synchronize());
    }, delayMs);
  }

  private async synchronizeIfBehind(): Promise<void> {
    // A run ends with another check, and a failed run has its retry.
    if (this.activity.getState().isSyncing || this.failureCount > 0) return;
    const isBehind = await this.database.read(
      async (queries) =>
        (await countUnsyncedEdits(queries)) > 0 ||
        (await readPulledCursor(queries)) < this.hintedCursor,
    );
    if (isBehind) await this.synchronize();
  }

  private async attemptSync(): Promise<boolean> {
    clearTimeout(this.pollTimer);
    this.hintedCursor = 0;
    this.activity.setState({ isSyncing: true });
    const transport: SyncTransport = {
      pushOps: (request) => this.transport.pushOps(request).then(this.markReachable),
      pullChanges: (since) => this.transport.pullChanges(since).then(this.markReachable),
    };
    const outcome = await runSync(this.database, transport, (progress) =>
      this.activity.setState({ progress }),
    ).then(
      () => ({ failure: null, lastSyncedAt: new Date().toISOString() }),
      (error: unknown) => ({ failure: this.classifyError(error) }),
    );
    this.failureCount = outcome.failure ? this.failureCount + 1 : 0;
    this.activity.setState({ ...outcome, isSyncing: false, progress: null });
    this.scheduleNextRun();
    return !outcome.failure;
  }

  /** The first answer ends the offline state, since a long catch-up may follow. */
  private readonly markReachable = <Body>(body: Body): Body => {
    if (this.activity.getState().failure === 'offline') this.activity.setState({ failure: null });
    return body;
  };

  private classifyError(error: unknown): SyncFailure {
    if (error instanceof SyncError) return error.failure;
    // Once stopped, the database may close under a run.
    if (this.unsubscribe) console.error('Sync could not use the local database.', error);
    return 'device';
  }

  private scheduleNextRun(): void {
    if (!this.unsubscribe) return;
    const delayMs = this.failureCount > 0 ? computeRetryDelay(this.failureCount) : POLL_INTERVAL_MS;
    clearTimeout(this.pollTimer);
    this.pollTimer = setTimeout(() => void this.synchronize(), delayMs);
    this.scheduleCheck(0);
  }
}
