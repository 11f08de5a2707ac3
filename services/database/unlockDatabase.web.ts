// The browser's SQLite has no SQLCipher: report text relies on the disk's encryption.

export async function unlockDatabase(): Promise<boolean> {
  return true;
}

export async function deleteDatabaseKey(): Promise<void> {}
