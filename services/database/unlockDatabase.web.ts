/** The browser's SQLite has no SQLCipher: report text relies on the disk's encryption. */
export async function unlockDatabase(): Promise<void> {}
