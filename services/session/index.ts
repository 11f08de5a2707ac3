import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';

import { resetLocation } from './resetLocation';
import { tokenStorage } from './tokenStorage';

export type WorkspaceId = { userId: string; teamId: string };
export type Session = WorkspaceId & { email: string };
export type Grant = WorkspaceId & { token: string };

/** An `expired` session keeps its local data usable. A `removed` user has left the team. */
type SessionAccess = 'active' | 'expired' | 'removed';

type SessionState = {
  isLoaded: boolean;
  session: Session | null;
  token: string | null;
  access: SessionAccess;
};

const PROFILE_KEY = 'session';
const storageMutex = new Mutex();

export const useSessionStore = create<SessionState>(() => ({
  isLoaded: false,
  session: null,
  token: null,
  access: 'active',
}));

export function isSameWorkspace(first: WorkspaceId | null, second: WorkspaceId): boolean {
  return first?.userId === second.userId && first.teamId === second.teamId;
}

/** The token is absent after a restore from a backup, and stale after an interrupted save. */
async function readToken(session: Session): Promise<string | null> {
  try {
    const grant: Grant | null = JSON.parse((await tokenStorage.read()) ?? 'null');
    return grant && isSameWorkspace(grant, session) ? grant.token : null;
  } catch (error) {
    console.error('The session token is unreadable.', error);
    return null;
  }
}

export function loadSession(): Promise<void> {
  return storageMutex.runExclusive(async () => {
    if (useSessionStore.getState().isLoaded) return;
    const profile: (Session & { isRemoved?: boolean }) | null = JSON.parse(
      (await AsyncStorage.getItem(PROFILE_KEY)) ?? 'null',
    );
    if (!profile) return useSessionStore.setState({ isLoaded: true });
    const { isRemoved, ...session } = profile;
    const token = await readToken(session);
    const access = isRemoved ? 'removed' : token ? 'active' : 'expired';
    useSessionStore.setState({ isLoaded: true, session, token, access });
  });
}

async function storeSession({ token, userId, teamId }: Grant, email: string): Promise<void> {
  const session = { userId, teamId, email };
  await tokenStorage.write(JSON.stringify({ token, userId, teamId }));
  await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(session));
  const previous = useSessionStore.getState().session;
  if (previous && !isSameWorkspace(previous, session)) resetLocation();
  useSessionStore.setState({ session, token, access: 'active' });
}

export function saveSession(grant: Grant, email: string): Promise<void> {
  return storageMutex.runExclusive(() => storeSession(grant, email));
}

/** Does nothing if the user has signed out or switched team since the renewal was requested. */
export function saveRenewedToken(grant: Grant): Promise<void> {
  return storageMutex.runExclusive(async () => {
    const { session } = useSessionStore.getState();
    if (session && isSameWorkspace(session, grant)) await storeSession(grant, session.email);
  });
}

/** Records a 401 with `code`. The refusal of a token that was since replaced is ignored. */
export function recordTokenRefusal(refusedToken: string, code: string): Promise<void> {
  return storageMutex.runExclusive(async () => {
    const { session, token, access } = useSessionStore.getState();
    if (refusedToken !== token) return;
    if (code === 'invalid_token' && access === 'active') {
      useSessionStore.setState({ access: 'expired' });
    }
    if (code === 'membership_ended') {
      useSessionStore.setState({ access: 'removed' });
      await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify({ ...session, isRemoved: true }));
    }
  });
}

/** The account's databases and files stay on the device. */
export function clearSession(): Promise<void> {
  return storageMutex.runExclusive(async () => {
    await tokenStorage.remove();
    await AsyncStorage.removeItem(PROFILE_KEY);
    resetLocation();
    useSessionStore.setState({ session: null, token: null, access: 'active' });
  });
}
