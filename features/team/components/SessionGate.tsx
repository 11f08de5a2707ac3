import { type ReactNode, useEffect } from 'react';

import { useWorkspace } from '@/context';
import { useTokenRenewal } from '@/features/auth';
import { useSessionStore } from '@/services/session';

import { registerWorkspace } from '../data/localData';
import { MembershipEndedScreen } from '../screens/MembershipEndedScreen';

/** Keeps the session renewed, and hides the team's data from a user who is no longer in it. */
export function SessionGate({ children }: { children: ReactNode }) {
  const workspace = useWorkspace();
  const access = useSessionStore((state) => state.access);
  useTokenRenewal();
  useEffect(() => void registerWorkspace(workspace), [workspace]);
  return access === 'removed' ? <MembershipEndedScreen /> : children;
}
