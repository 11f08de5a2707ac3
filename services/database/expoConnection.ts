import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection } from './connection';

const MAX_CACHED_STATEMENT_COUNT = 64;

/** Reuses prepared statements, since preparing and finalizing are each a call to another thread. */
export function createExpoConnection(database: SQLiteDatabase): SqliteConnection {
  /** By SQL text, least recently used first. */
  const statements = new Map<string, SQLiteStatement>();

  async function evictStatement(sql: string): Promise<void> {
    const statement = statements.get(sql);
    statements.delete(sql);
    // After a failed execution this rejects too, which would hide the first error.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function prepareStatement(sql: string): Promise<SQLiteStatement> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.delete(sql);
    statements.set(sql, statement);
    if (statements.size > MAX_CACHED_STATEMENT_COUNT) {
      await evictStatement(statements.keys().next().value!);
    }
    return statement;
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      const statement = await prepareStatement(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters as SQLiteBindValue[]);
        return (await result.getAllAsync()) as unknown[][];
      } catch (error) {
        await evictStatement(sql);
        throw error;
      }
    },
    async close() {
      for (const sql of statements.keys()) await evictStatement(sql);
      await database.closeAsync();
    },
  };
}
