import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import type { LocalDatabase } from '@/services/database';

/** The signed-in user's data in one team. */
export type Workspace = { database: LocalDatabase; userId: string; teamId: string };
export type LiveQueryData<Value> = { value: Value; readTables: string[] };

export const LIVE_QUERY_KEY = 'live';

const WorkspaceContext = createContext<Workspace | null>(null);

type Props = { workspace: Workspace; children: ReactNode };

export function WorkspaceProvider({ workspace, children }: Props) {
  // Queries always run, so that a request made offline fails at once instead of waiting.
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false },
          mutations: { networkMode: 'always' },
        },
      }),
  );

  useEffect(() => {
    const unsubscribe = workspace.database.subscribe((changedTables) => {
      void queryClient.invalidateQueries(
        {
          queryKey: [LIVE_QUERY_KEY],
          predicate: ({ state }) => {
            const data = state.data as LiveQueryData<unknown> | undefined;
            return data?.readTables.some((table) => changedTables.has(table)) ?? false;
          },
        },
        // A read in progress is queued behind this write, so it already sees the change.
        { cancelRefetch: false },
      );
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [workspace.database, queryClient]);

  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a WorkspaceProvider ancestor.');
  return workspace;
}
