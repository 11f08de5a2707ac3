/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in Node. */
export interface SqliteConnection {
  executeScript(sql: string): Promise<void>;
  /** Returns each row as an array of column values. */
  executeStatement(sql: string, parameters: unknown[]): Promise<unknown[][]>;
  close(): Promise<void>;
}
