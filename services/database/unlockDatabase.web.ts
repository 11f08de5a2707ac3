// The browser's SQLite has no SQLCipher: report text relies on the disk's encryption.
import type { SQLiteDatabase } from 'expo-sqlite';

export async function unlockDatabase(database: SQLiteDatabase): Promise<boolean> {
  // Each read or write of the browser's file system has a high fixed cost, so pages are large.
  // The write-ahead log needs the exclusive mode there, which has no shared memory.
  await database.execAsync(`
    PRAGMA page_size = 16384;
    PRAGMA locking_mode = EXCLUSIVE;
    PRAGMA journal_mode = WAL;
  `);
  return true;
}

export async function deleteDatabaseKey(): Promise<void> {}
