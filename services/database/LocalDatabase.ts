import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection } from './connection';

export type Queries = SqliteRemoteDatabase;
export type WriteContext = { userId: string; createId: () => string };
export type Transaction = Queries & WriteContext;
export type ChangeListener = (changedTables: ReadonlySet<string>) => void;

const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /^\s*(?:insert(?: or \w+)? into|update|delete from) "(\w+)"/gi;

/**
 * The data of one user in one team. Reads and writes take turns on one connection, so a callback
 * must not await the network or call `read` or `write` again.
 */
export class LocalDatabase {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();

  constructor(
    private readonly connection: SqliteConnection,
    private readonly context: WriteContext,
  ) {}

  /** Adds the name of each table that `query` reads to `readTables`. */
  read<Result>(
    query: (queries: Queries) => PromiseLike<Result>,
    readTables = new Set<string>(),
  ): Promise<Result> {
    return this.mutex.runExclusive(async () =>
      query(this.createQueries(READ_TABLE_PATTERN, readTables)),
    );
  }

  /** Runs `edit` in one transaction, then tells the listeners which tables it wrote. */
  write<Result>(edit: (transaction: Transaction) => PromiseLike<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const changedTables = new Set<string>();
      const queries = this.createQueries(WRITTEN_TABLE_PATTERN, changedTables);
      const result = await this.runTransaction(() => edit(Object.assign(queries, this.context)));
      for (const listener of this.listeners) listener(changedTables);
      return result;
    });
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }

  private async runTransaction<Result>(edit: () => PromiseLike<Result>): Promise<Result> {
    await this.connection.executeScript('BEGIN');
    try {
      const result = await edit();
      await this.connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back, and ROLLBACK would hide that error.
      await this.connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  private createQueries(tablePattern: RegExp, tableNames: Set<string>): Queries {
    return drizzle(async (sql, parameters, method) => {
      for (const [, tableName] of sql.matchAll(tablePattern)) tableNames.add(tableName!);
      const rows = await this.connection.executeStatement(sql, parameters);
      return { rows: method === 'get' ? rows[0]! : rows };
    });
  }
}
