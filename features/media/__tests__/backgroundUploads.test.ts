import {
  addExpirationListener,
  BackgroundTaskResult,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { synchronizeWorkspace } from '@/features/sync';
import { leaseDatabase } from '@/services/database/openDatabase';
import { useSessionStore } from '@/services/session';

import { enableBackgroundUploads } from '../device/backgroundUploads';
import { capturePhoto, createDevice } from './support/devices';
import { installFakeMediaServer } from './support/fakeMediaServer';

jest.mock('../device/renderJpegs');
jest.mock('@/services/database/openDatabase', () => ({ leaseDatabase: jest.fn() }));
jest.mock('@/features/sync', () => ({
  ...jest.requireActual('@/features/sync'),
  synchronizeWorkspace: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  addExpirationListener: jest.fn(() => ({ remove: jest.fn() })),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

// Importing the module has defined the task, as when the system starts the app with no screen.
const [taskName, runTask] = defineTask.mock.calls[0];
const release = jest.fn();
let device;
let server;

beforeEach(async () => {
  jest.clearAllMocks();
  server = installFakeMediaServer();
  device = await createDevice();
  useSessionStore.setState({ isLoaded: true, access: 'active' });
  leaseDatabase.mockResolvedValue({ database: device.workspace.database, release });
});

test('the task that is defined at load is the one registered', async () => {
  getStatusAsync.mockResolvedValue(2);

  await enableBackgroundUploads();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('the task sends edits and photos with no screen mounted', async () => {
  const mediaId = await capturePhoto(device);

  const result = await runTask();

  expect(result).toBe(BackgroundTaskResult.Success);
  expect(synchronizeWorkspace).toHaveBeenCalledWith(device.workspace);
  expect(server.files.has(mediaId)).toBe(true);
});

test('the task stops after the current segment when its time expires', async () => {
  await capturePhoto(device);
  server.intercept = ({ method }) => {
    const [expireTask] = addExpirationListener.mock.lastCall;
    if (method === 'put') expireTask();
  };

  await runTask();

  expect(server.uploadedIndexes).toHaveLength(1);
});

test('a failed task releases the database', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  synchronizeWorkspace.mockRejectedValueOnce(new Error('database or disk is full'));

  const result = await runTask();

  expect(result).toBe(BackgroundTaskResult.Failed);
  expect(release).toHaveBeenCalledTimes(1);
});

test('the task opens no database once the user has signed out', async () => {
  useSessionStore.setState({ session: null, token: null });

  await runTask();

  expect(leaseDatabase).not.toHaveBeenCalled();
});
