import { randomUUID } from 'node:crypto';

import Database from 'better-sqlite3';

import { LocalDatabase, migrateDatabase, type SqliteConnection } from '@/services/database';

export function openNodeConnection(path = ':memory:'): SqliteConnection {
  const database = new Database(path);
  return {
    executeScript: async (sql) => void database.exec(sql),
    close: async () => void database.close(),
    async executeStatement(sql, parameters) {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.raw().all(parameters) as unknown[][];
      statement.run(parameters);
      return [];
    },
  };
}

/** The app's database on real SQLite, for tests and simulations. */
export async function openNodeDatabase(userId: string, path?: string): Promise<LocalDatabase> {
  const connection = openNodeConnection(path);
  await migrateDatabase(connection);
  return new LocalDatabase(connection, { userId, createId: randomUUID });
}
