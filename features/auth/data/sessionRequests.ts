import { AxiosError } from 'axios';
import Constants from 'expo-constants';

import { getLanguage } from '@/config/i18n';
import { api, type Schemas } from '@/services/api';
import {
  clearSession,
  type Grant,
  saveRenewedToken,
  saveSession,
  useSessionStore,
  type WorkspaceId,
} from '@/services/session';

const SIGN_OUT_TIMEOUT_MS = 3000;

/** `token` replaces the stored one for this request. */
async function requestGrant(path: string, body?: object, token?: string): Promise<Grant> {
  const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
  const { data } = await api.post<Schemas['SessionGrant']>(path, body, { headers });
  // A captive portal answers 200 with a page.
  if (!data?.token) throw new AxiosError('The response has no token.');
  return data;
}

/** A user who signs in again stays in the team that is open on this device, if still in it. */
async function keepOpenTeam(grant: Grant): Promise<Grant> {
  const { session } = useSessionStore.getState();
  if (session?.userId !== grant.userId || session.teamId === grant.teamId) return grant;
  return requestGrant('/auth/token', { teamId: session.teamId }, grant.token).catch(() => grant);
}

async function signIn(path: string, credentials: { email: string }): Promise<void> {
  const deviceName = Constants.deviceName?.slice(0, 100) ?? '';
  const grant = await requestGrant(path, { ...credentials, deviceName });
  await saveSession(await keepOpenTeam(grant), credentials.email);
}

export async function requestCode(email: string): Promise<void> {
  const { status } = await api.post('/auth/code', { email, language: getLanguage() });
  if (status !== 204) throw new AxiosError(`Expected status 204; received ${status}.`);
}

/** `password`, when given, becomes the account's password. */
export function signInWithCode(email: string, code: string, password?: string): Promise<void> {
  const credentials = { email, code, password, language: getLanguage() };
  return signIn('/auth/code/verify', credentials);
}

export function signInWithPassword(credentials: { email: string; password: string }) {
  return signIn('/auth/password', credentials);
}

/** Extends the session. A failure changes nothing, and the next renewal tries again. */
export async function renewToken({ teamId }: WorkspaceId): Promise<void> {
  await requestGrant('/auth/token', { teamId }).then(saveRenewedToken, () => undefined);
}

/** Opens the team of the token that `path` returns, with that team's own local data. */
export async function openTeam(path: string, body?: object): Promise<Grant> {
  const grant = await requestGrant(path, body);
  const { session } = useSessionStore.getState();
  if (session?.userId === grant.userId) await saveSession(grant, session.email);
  return grant;
}

/** Works offline: the token is then only erased from the device. */
export async function signOut(): Promise<void> {
  await api.post('/auth/sign-out', null, { timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined);
  await clearSession();
}
