/** A phone runs one instance of the app, so nothing else can hold its databases. */
export async function acquireStorageLock(_onWait: () => void): Promise<void> {}
