import { render, screen, userEvent } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';

import { api } from '@/services/api';
import { contacts } from '@/services/database';
import { leaseDatabase } from '@/services/database/openDatabase';
import { useSessionStore } from '@/services/session';
import { insertContact, readTable } from '@/testing/factories';

import { synchronizeWorkspace, WorkspaceLoader } from '..';

const mockKeys = new Map();
const mockFiles = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name) => mockKeys.get(name) ?? null,
  setItemAsync: async (name, value) => void mockKeys.set(name, value),
}));
jest.mock('expo-crypto', () => {
  const { randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    AESEncryptionKey: { generate: async () => ({ encoded: () => randomUUID() }) },
  };
});
// Like SQLCipher, a file is readable only with the key under which it was first opened.
jest.mock('expo-sqlite', () => ({
  deleteDatabaseAsync: async (name) => void mockFiles.delete(name),
  async openDatabaseAsync(name) {
    const { openNodeConnection } = jest.requireActual('@/dev/nodeDatabase');
    if (!mockFiles.has(name)) mockFiles.set(name, { connection: openNodeConnection() });
    const file = mockFiles.get(name);
    let keyPragma;
    return {
      closeAsync: async () => undefined,
      async execAsync(sql) {
        if (sql.startsWith('PRAGMA key')) return void (keyPragma = sql);
        file.keyPragma ??= keyPragma;
        if (keyPragma !== file.keyPragma) throw new Error('file is not a database');
        await file.connection.executeScript(sql);
      },
      prepareAsync: async (sql) => ({
        finalizeAsync: async () => undefined,
        executeForRawResultAsync: async (parameters) => ({
          getAllAsync: () => file.connection.executeStatement(sql, parameters),
        }),
      }),
    };
  },
}));

test('two accounts share no data on a device', async () => {
  await insertContact(await leaseDatabase('first-user', 'team'));

  expect(await readTable(await leaseDatabase('second-user', 'team'), contacts)).toEqual([]);
});

test('the work of an account is still there when it signs in again', async () => {
  const lease = await leaseDatabase('returning', 'team');
  await insertContact(lease);

  await lease.release();

  expect(await readTable(await leaseDatabase('returning', 'team'), contacts)).toHaveLength(1);
});

test('the ops of the previous user are not sent with the token of the next', async () => {
  const workspace = {
    ...(await leaseDatabase('previous', 'team')),
    userId: 'previous',
    teamId: 'team',
  };
  await insertContact(workspace);
  api.defaults.adapter = jest.fn();
  useSessionStore.setState({ session: { userId: 'next', teamId: 'team' }, token: 'token' });

  expect(await synchronizeWorkspace(workspace)).toBe(false);

  expect(api.defaults.adapter).not.toHaveBeenCalled();
});

test('a database without its key is explained, then replaced by one that will download again', async () => {
  await (await leaseDatabase('restored', 'team')).release();
  mockKeys.clear();
  render(
    <ErrorBoundary fallback={null}>
      <WorkspaceLoader userId="restored" teamId="team">
        <Text>Home</Text>
      </WorkspaceLoader>
    </ErrorBoundary>,
  );
  expect(await screen.findByText('Your data needs to be downloaded again')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Download my data' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
