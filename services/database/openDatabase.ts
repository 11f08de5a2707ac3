import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection } from './connection';
import { LocalDatabase } from './LocalDatabase';
import { migrateDatabase } from './migrate';
import { unlockDatabase } from './unlockDatabase';

function adaptConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters as SQLiteBindValue[]);
        return (await result.getAllAsync()) as unknown[][];
      } finally {
        // After a failed statement this rejects too, which would hide the first error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}

export async function openDatabase(userId: string, teamId: string): Promise<LocalDatabase> {
  // The browser's file system limits a path to 64 characters, journal suffix included.
  const name = `${userId.slice(-12)}-${teamId.slice(-12)}.db`;
  const database = await openDatabaseAsync(name);
  await unlockDatabase(database, name);
  const connection = adaptConnection(database);
  await migrateDatabase(connection);
  return new LocalDatabase(connection, { userId, createId: randomUUID });
}
