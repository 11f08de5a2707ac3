import { getTableName, type Table } from 'drizzle-orm';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';

import { useWorkspace } from '@/context';

import { RequestQueue, type RequestSource, type WaitingStatus } from '../data/RequestQueue';

const RETRY_INTERVAL_MS = 30_000;

/**
 * Sends a request when it is added to `table`, and sends deferred ones at launch, on reconnection
 * and periodically. `source` must be memoised.
 */
export function useRequestQueue<Request extends { id: string }, Outcome>(
  table: Table,
  source: RequestSource<Request, Outcome>,
): void {
  const { database } = useWorkspace();

  useEffect(() => {
    const queue = new RequestQueue(database, source);
    function sendRequests(statuses: WaitingStatus[] = ['queued', 'deferred']) {
      queue
        .sendRequests(statuses)
        .catch((error) => console.error('A request queue could not use the database.', error));
    }

    const unsubscribe = database.subscribe((changedTables) => {
      if (changedTables.has(getTableName(table))) sendRequests(['queued']);
    });
    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) sendRequests();
    });
    const retryTimer = setInterval(() => sendRequests(), RETRY_INTERVAL_MS);
    sendRequests();

    return () => {
      queue.stop();
      unsubscribe();
      networkSubscription.remove();
      clearInterval(retryTimer);
    };
  }, [database, table, source]);
}
