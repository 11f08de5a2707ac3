import {
  addExpirationListener,
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { sendPendingWork } from '../data/sendPendingWork';

const TASK_NAME = 'palier.sendPendingWork';
const MINIMUM_INTERVAL_MINUTES = 15;

// The system may start the app only to run the task, so it is defined when the bundle loads.
defineTask(TASK_NAME, async () => {
  const controller = new AbortController();
  const expiration = addExpirationListener(() => controller.abort());
  try {
    await sendPendingWork(controller.signal);
    return BackgroundTaskResult.Success;
  } catch (error) {
    console.warn('The background upload failed.', error);
    return BackgroundTaskResult.Failed;
  } finally {
    expiration.remove();
  }
});

export async function enableBackgroundUploads(): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
