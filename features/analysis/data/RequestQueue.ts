import { Mutex } from 'async-mutex';

import type { LocalDatabase, Queries, Transaction } from '@/services/database';

/** `deferred` is a queued request that could not reach the server. */
export type WaitingStatus = 'queued' | 'deferred';

export type RequestSource<Request extends { id: string }, Outcome> = {
  selectRequests: (queries: Queries, statuses: WaitingStatus[]) => PromiseLike<Request[]>;
  /** Resolves, also on failure. */
  sendRequest: (request: Request) => Promise<Outcome>;
  /** Must move the request out of the `queued` status. */
  storeOutcome: (transaction: Transaction, request: Request, outcome: Outcome) => Promise<void>;
};

/** Sends stored requests one at a time, so that only one file is in memory. */
export class RequestQueue<Request extends { id: string }, Outcome> {
  private readonly mutex = new Mutex();
  private isStopped = false;

  constructor(
    private readonly database: LocalDatabase,
    private readonly source: RequestSource<Request, Outcome>,
  ) {}

  sendRequests(statuses: WaitingStatus[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const sentIds = new Set<string>();
      while (!this.isStopped) {
        // Read before each request, since the user may have removed one in the meantime.
        const requests = await this.database.read((queries) =>
          this.source.selectRequests(queries, statuses),
        );
        const request = requests.find(({ id }) => !sentIds.has(id));
        if (!request) return;
        sentIds.add(request.id);
        const outcome = await this.source.sendRequest(request);
        if (this.isStopped) return;
        await this.database.write((transaction) =>
          this.source.storeOutcome(transaction, request, outcome),
        );
      }
    });
  }

  /** Unanswered requests stay in the database, and the next queue sends them. */
  stop(): void {
    this.isStopped = true;
  }
}
