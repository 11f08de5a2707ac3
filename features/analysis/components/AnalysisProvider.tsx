import { getTableName } from 'drizzle-orm';
import { addNetworkStateListener } from 'expo-network';
import { type ReactNode, useEffect } from 'react';

import { useWorkspace } from '@/context';
import { useFiles } from '@/features/media';
import { analysisRequests } from '@/services/database/schema/analysis';

import { AnalysisQueue } from '../data/AnalysisQueue';
import { deleteObsoleteRequests } from '../data/requests';
import { sendRequest } from '../data/sendRequest';

const RETRY_INTERVAL_MS = 30_000;

function reportQueueError(error: unknown): void {
  console.error('The analysis queue could not use the database.', error);
}

/** Sends the queued requests while the user is signed in, whichever screen is open. */
export function AnalysisProvider({ children }: { children: ReactNode }) {
  const { database } = useWorkspace();
  const files = useFiles();

  useEffect(() => {
    const queue = new AnalysisQueue(database, (context) =>
      sendRequest(context, (mediaId, maxSize) => files.readResizedJpeg(mediaId, maxSize)),
    );
    const sendAllRequests = () =>
      queue.sendRequests(['queued', 'deferred']).catch(reportQueueError);
    const unsubscribe = database.subscribe((changedTables) => {
      if (changedTables.has(getTableName(analysisRequests))) {
        queue.sendRequests(['queued']).catch(reportQueueError);
      }
    });
    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void sendAllRequests();
    });
    const retryTimer = setInterval(sendAllRequests, RETRY_INTERVAL_MS);
    database.write(deleteObsoleteRequests).then(sendAllRequests, reportQueueError);

    return () => {
      queue.stop();
      unsubscribe();
      networkSubscription.remove();
      clearInterval(retryTimer);
    };
  }, [database, files]);

  return children;
}
