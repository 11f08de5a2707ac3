import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { LIVE_QUERY_KEY, type LiveQueryData, useWorkspace } from '@/context/WorkspaceProvider';
import type { Queries } from '@/services/database';

import { useIsScreenFocused } from './useIsScreenFocused';

type Options = {
  /** Keeps the last result while `key` changes, for searches and filters. */
  keepsPreviousResult?: boolean;
};

/**
 * Reads SQLite, and reads again after each write to a table that `query` used. `key` must hold
 * every value that `query` depends on. Returns `undefined` until the first result. `query` receives
 * its last result as `previousValue`, so that it can read only what has changed.
 *
 * Unchanged rows keep their identity, so memoised rows do not re-render. A covered screen stops
 * reading until it is shown again. A failure reaches the screen's error boundary.
 */
export function useLiveQuery<Value>(
  key: readonly unknown[],
  query: (queries: Queries, previousValue?: Value) => PromiseLike<Value>,
  { keepsPreviousResult = false }: Options = {},
): Value | undefined {
  const { database } = useWorkspace();
  const { data } = useQuery({
    queryKey: [LIVE_QUERY_KEY, ...key],
    queryFn: async ({ client, queryKey }): Promise<LiveQueryData<Value>> => {
      const previousValue = client.getQueryData<LiveQueryData<Value>>(queryKey)?.value;
      const readTables = new Set<string>();
      const value = await database.read((queries) => query(queries, previousValue), readTables);
      return { value, readTables: [...readTables] };
    },
    staleTime: Infinity,
    subscribed: useIsScreenFocused(),
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
    throwOnError: true,
  });
  return data?.value;
}
