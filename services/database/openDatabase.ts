import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from './connection';
import { createExpoConnection } from './expoConnection';
import { LocalDatabase } from './LocalDatabase';
import { migrateDatabase } from './migrate';
import { acquireStorageLock } from './storageLock';
import { deleteDatabaseKey, unlockDatabase } from './unlockDatabase';

/** Random ids spread a pull over every index page, which the default cache of 2 MB cannot hold. */
const MEMORY_SETTINGS = 'PRAGMA cache_size = -32768; PRAGMA temp_store = MEMORY;';

export type DatabaseLease = {
  database: LocalDatabase;
  /** The previous file had lost its key and was replaced by an empty one. */
  wasReset: boolean;
  release: () => Promise<void>;
};

type SharedDatabase = Omit<DatabaseLease, 'release'> & { leaseCount: number };

const sharedDatabases = new Map<string, SharedDatabase>();
const mutex = new Mutex();

function getDatabaseName(userId: string, teamId: string): string {
  // The browser's file system limits a path to 64 characters, journal suffix included.
  return `${userId.slice(-12)}-${teamId.slice(-12)}.db`;
}

async function connectToFile(name: string): Promise<SqliteConnection | undefined> {
  const file = await openDatabaseAsync(name);
  const connection = createExpoConnection(file);
  let isReady = false;
  try {
    if (!(await unlockDatabase(file, name))) return undefined;
    await connection.executeScript(MEMORY_SETTINGS);
    await migrateDatabase(connection);
    isReady = true;
    return connection;
  } finally {
    if (!isReady) await connection.close();
  }
}

async function openSharedDatabase(name: string, userId: string): Promise<SharedDatabase> {
  let connection = await connectToFile(name);
  const wasReset = !connection;
  if (wasReset) {
    await deleteDatabaseAsync(name);
    connection = await connectToFile(name);
  }
  if (!connection) throw new Error(`The database ${name} is unreadable even when empty.`);
  const database = new LocalDatabase(connection, { userId, createId: randomUUID });
  return { database, wasReset, leaseCount: 0 };
}

async function closeSharedDatabase(name: string): Promise<void> {
  const shared = sharedDatabases.get(name);
  sharedDatabases.delete(name);
  await shared?.database.close();
}

/** The screens and a background task share one connection, which closes with its last lease. */
export async function leaseDatabase(
  userId: string,
  teamId: string,
  onWaitForOtherTab: () => void = noop,
): Promise<DatabaseLease> {
  await acquireStorageLock(onWaitForOtherTab);
  return mutex.runExclusive(async () => {
    const name = getDatabaseName(userId, teamId);
    const shared = sharedDatabases.get(name) ?? (await openSharedDatabase(name, userId));
    sharedDatabases.set(name, shared);
    shared.leaseCount += 1;
    const release = () =>
      mutex.runExclusive(async () => {
        shared.leaseCount -= 1;
        const isUnused = shared.leaseCount === 0 && sharedDatabases.get(name) === shared;
        if (isUnused) await closeSharedDatabase(name);
      });
    return { database: shared.database, wasReset: shared.wasReset, release };
  });
}

/** Closes the database if it is open, then deletes it and its key. */
export async function deleteWorkspaceDatabase(userId: string, teamId: string): Promise<void> {
  await acquireStorageLock(noop);
  await mutex.runExclusive(async () => {
    const name = getDatabaseName(userId, teamId);
    await closeSharedDatabase(name);
    // Deleting a file that does not exist fails, and opening creates it.
    await (await openDatabaseAsync(name)).closeAsync();
    await deleteDatabaseAsync(name);
    await deleteDatabaseKey(name);
  });
}
