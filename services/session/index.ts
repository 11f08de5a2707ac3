import { create } from 'zustand';

export type Session = { userId: string; teamId: string; email: string };

type SessionState = { isLoaded: boolean; session: Session | null };

export const useSessionStore = create<SessionState>(() => ({ isLoaded: false, session: null }));

export async function loadSession(): Promise<void> {
  useSessionStore.setState({ isLoaded: true });
}
