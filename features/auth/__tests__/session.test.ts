import { serveResponses } from '@/testing/fakeServer';
import { api, getErrorCode } from '@/services/api';
import {
  clearSession,
  loadSession,
  recordTokenRefusal,
  saveRenewedToken,
  saveSession,
  useSessionStore,
} from '@/services/session';
import { tokenStorage } from '@/services/session/tokenStorage';

import { renewToken, signInWithPassword, signOut } from '../data/sessionRequests';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

const email = 'agent@example.com';
const workspace = { userId: 'user', teamId: 'team' };
const session = { ...workspace, email };
const grant = { ...workspace, token: 'first' };

async function restartApp() {
  useSessionStore.setState(useSessionStore.getInitialState());
  await loadSession();
  return useSessionStore.getState();
}

function requestChanges() {
  return api.get('/changes', { workspace }).catch((error) => error);
}

beforeEach(() => saveSession(grant, email));

test('the session and its token survive a restart', async () => {
  expect(await restartApp()).toMatchObject({ session, token: 'first', access: 'active' });
});

test('a restored backup without its token opens as an expired session', async () => {
  await tokenStorage.remove();

  expect(await restartApp()).toMatchObject({ session, token: null, access: 'expired' });
});

test('the token of another team, left by an interrupted save, is not used', async () => {
  await tokenStorage.write(JSON.stringify({ ...grant, teamId: 'other' }));

  expect(await restartApp()).toMatchObject({ session, token: null });
});

test('a refused token keeps the session', async () => {
  serveResponses({ 'GET /changes': [401, { code: 'invalid_token' }] });

  await requestChanges();

  expect(useSessionStore.getState()).toMatchObject({ session, access: 'expired' });
});

test('a 401 from a captive portal does not expire the session', async () => {
  serveResponses({ 'GET /changes': [401, '<html>Wi-Fi</html>'] });

  const error = await requestChanges();

  expect(getErrorCode(error)).toBe('connection_needed');
  expect(useSessionStore.getState().access).toBe('active');
});

test('the refusal of a replaced token is ignored', async () => {
  await saveRenewedToken({ ...grant, token: 'second' });

  await recordTokenRefusal('first', 'invalid_token');

  expect(useSessionStore.getState().access).toBe('active');
});

test('a removed member stays locked out after a restart', async () => {
  serveResponses({ 'GET /changes': [401, { code: 'membership_ended' }] });

  await requestChanges();

  expect((await restartApp()).access).toBe('removed');
});

test('a request of the previous team is not sent after a switch', async () => {
  const requests = serveResponses({});
  await saveSession({ ...grant, teamId: 'other' }, email);

  await requestChanges();

  expect(requests).toEqual([]);
});

test('later requests carry the renewed token', async () => {
  const requests = serveResponses({ 'POST /auth/token': [200, { ...grant, token: 'second' }] });

  await renewToken(workspace);
  await requestChanges();

  expect(requests.map((request) => request.authorization)).toEqual([
    'Bearer first',
    'Bearer second',
  ]);
});

test('a renewal that arrives after sign-out does not sign in again', async () => {
  await clearSession();

  await saveRenewedToken(grant);

  expect((await restartApp()).session).toBeNull();
});

test('signing in again keeps the team that is open on the device', async () => {
  serveResponses({
    'POST /auth/password': [200, { ...grant, teamId: 'other' }],
    'POST /auth/token': [200, { ...grant, token: 'second' }],
  });

  await signInWithPassword({ email, password: 'password' });

  expect(useSessionStore.getState()).toMatchObject({ session, token: 'second' });
});

test('sign-out works offline', async () => {
  serveResponses({});

  await signOut();

  expect(await tokenStorage.read()).toBeNull();
  expect(useSessionStore.getState().session).toBeNull();
});
