import type { SqliteConnection } from './connection';
import migrationScripts from './migrations/scripts.json';

/** Applies each script that `PRAGMA user_version` does not count yet, in its own transaction. */
export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const rows = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  for (const [index, script] of migrationScripts.entries()) {
    if (index < appliedCount) continue;
    await connection.executeScript(`BEGIN; ${script}\nPRAGMA user_version = ${index + 1}; COMMIT;`);
  }
}
