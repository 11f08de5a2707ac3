import { randomUUID } from 'node:crypto';

import { openNodeConnection } from '@/dev/nodeDatabase';
import type { ApiSession } from '@/dev/temporaryStack';
import { SyncError, type SyncTransport } from '@/features/sync/domain/protocol';
import { createHttpTransport } from '@/features/sync/engine/httpTransport';
import { runSync } from '@/features/sync/engine/runSync';
import { LocalDatabase, migrateDatabase, syncStates } from '@/services/database';

/** Makes pulls span several pages. */
const PAGE_SIZE = 10;

/** Runs around each request. Throwing drops the request or loses the response. */
type RequestHook = (stage: 'request' | 'response') => Promise<void>;

/** The app's database and sync code, on a file that outlives restarts. */
export class SimulatedDevice {
  database!: LocalDatabase;

  constructor(
    readonly name: string,
    private readonly session: ApiSession,
    private readonly databasePath: string,
  ) {}

  /** Starting at `cursor` hides the rows of earlier seeds, which share the team. */
  async install(cursor: number): Promise<void> {
    await this.openDatabase();
    await this.database.write((transaction) =>
      transaction.insert(syncStates).values({ deviceId: randomUUID(), cursor }),
    );
  }

  async restart(): Promise<void> {
    await this.database.close();
    await this.openDatabase();
  }

  async synchronize(hook: RequestHook = async () => undefined): Promise<void> {
    this.session.client.defaults.params = { limit: PAGE_SIZE };
    const http = createHttpTransport(this.session.client);
    const activeRequests: Promise<unknown>[] = [];
    function sendWithHook<Body>(sendRequest: () => Promise<Body>): Promise<Body> {
      const request = hook('request')
        .then(sendRequest)
        .then((body) => hook('response').then(() => body));
      activeRequests.push(request);
      return request;
    }
    const transport: SyncTransport = {
      pushOps: (request) => sendWithHook(() => http.pushOps({ ...request, limit: PAGE_SIZE })),
      pullChanges: (since) => sendWithHook(() => http.pullChanges(since)),
    };
    try {
      await runSync(this.database, transport);
    } catch (error) {
      if (!(error instanceof InjectedFault)) throw error;
    } finally {
      await Promise.allSettled(activeRequests);
    }
  }

  private async openDatabase(): Promise<void> {
    const connection = openNodeConnection(this.databasePath);
    await connection.executeScript('PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY;');
    await migrateDatabase(connection);
    const context = { userId: this.session.userId, createId: randomUUID };
    this.database = new LocalDatabase(connection, context);
  }
}

export class InjectedFault extends SyncError {
  constructor() {
    super('offline');
  }
}
