const LOCK_NAME = 'palier.database';

let acquisition: Promise<void> | undefined;
let contention: Promise<void> | undefined;

/**
 * Only one tab can use the browser's SQLite files, and it holds them until it closes. Resolves
 * once this tab is that one, and calls `onWait` if another tab is.
 */
export function acquireStorageLock(onWait: () => void): Promise<void> {
  acquisition ??= new Promise((resolveAcquisition, reject) => {
    const holdLock = () => {
      contention = undefined;
      resolveAcquisition();
      // Asks the browser not to evict unsynced work when the disk is low.
      void navigator.storage?.persist?.();
      return new Promise<never>(() => undefined);
    };
    contention = new Promise((reportContention) => {
      navigator.locks
        .request(LOCK_NAME, { ifAvailable: true }, (lock) => {
          if (lock) return holdLock();
          reportContention();
          return navigator.locks.request(LOCK_NAME, holdLock);
        })
        .catch(reject);
    });
  });
  void contention?.then(onWait);
  return acquisition;
}
