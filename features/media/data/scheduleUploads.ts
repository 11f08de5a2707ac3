import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { LocalDatabase } from '@/services/database';
import { useSessionStore } from '@/services/session';

import type { UploadQueue } from './UploadQueue';

const WATCHED_TABLES = ['local_file', 'media', 'report', 'sync_state'];
const RECOVERY_DELAY_MS = 30_000;

/** Drains `queue` whenever there may be work or a connection. Returns a function that stops it. */
export function scheduleUploads(queue: UploadQueue, database: LocalDatabase): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRequested = false;

  async function runQueue() {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested && !signal.aborted) {
      isRequested = false;
      clearTimeout(timer);
      const delay = await queue.drain({ signal }).catch((error) => {
        if (!signal.aborted) console.warn('The upload queue failed.', error);
        return RECOVERY_DELAY_MS;
      });
      if (delay !== null && !signal.aborted) timer = setTimeout(runQueue, delay);
    }
    isRunning = false;
  }

  const unsubscribe = database.subscribe((changedTables) => {
    if (WATCHED_TABLES.some((table) => changedTables.has(table))) void runQueue();
  });
  const subscriptions = [
    { remove: useSessionStore.subscribe(runQueue) },
    addNetworkStateListener(({ isConnected }) => isConnected && runQueue()),
    AppState.addEventListener('change', (state) => state === 'active' && runQueue()),
  ];
  void runQueue();

  return () => {
    controller.abort();
    clearTimeout(timer);
    unsubscribe();
    for (const subscription of subscriptions) subscription.remove();
  };
}
