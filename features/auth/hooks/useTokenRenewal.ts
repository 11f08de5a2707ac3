import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/context';

import { renewToken } from '../data/sessionRequests';

const RENEWAL_INTERVAL_MS = 6 * 60 * 60 * 1000;

/** Renews the token when the workspace opens, and then at intervals. */
export function useTokenRenewal(): void {
  const workspace = useWorkspace();
  useQuery({
    queryKey: ['tokenRenewal'],
    queryFn: () => renewToken(workspace).then(() => null),
    staleTime: RENEWAL_INTERVAL_MS,
    refetchInterval: RENEWAL_INTERVAL_MS,
  });
}
