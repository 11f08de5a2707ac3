import { useState } from 'react';

import { useSynchronize } from '@/features/sync';

/** Returns the props of a list that syncs when it is pulled down. */
export function usePullToRefresh() {
  const synchronize = useSynchronize();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void synchronize().finally(() => setRefreshing(false));
    },
  };
}
