import { useQuery } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';

import { useWorkspace } from '@/context';
import { useIsOnline } from '@/features/sync';
import { useIsScreenFocused, useLiveQuery } from '@/hooks';
import { api } from '@/services/api';
import { payments } from '@/services/database';
import { knownBalances } from '@/services/database/schema/issuing';

import type { Balance } from '../domain/balance';

/**
 * The last known balance. It is fetched again when a screen that shows it gains the focus, after a
 * reconnection, and after a capture or refund on any device.
 */
export function useBalance() {
  const workspace = useWorkspace();
  const { database, teamId } = workspace;
  const isOnline = useIsOnline();
  const isFocused = useIsScreenFocused();
  const stored = useLiveQuery(['knownBalance'], async (queries) => ({
    known: await queries.select().from(knownBalances).get(),
    captureCount: await queries.$count(payments, eq(payments.status, 'captured')),
  }));

  const request = useQuery({
    queryKey: ['balance', stored?.captureCount, isOnline],
    enabled: stored !== undefined && isFocused,
    queryFn: async () => {
      const { data: balance } = await api.get<Balance>('/billing/balance', { workspace });
      // A captive portal answers 200 with its own page.
      if (!Array.isArray(balance.entries))
        throw new TypeError('The response has no entries array.');
      const row = { teamId, balance, fetchedAt: new Date().toISOString() };
      await database.write((transaction) =>
        transaction
          .insert(knownBalances)
          .values(row)
          .onConflictDoUpdate({ target: knownBalances.teamId, set: row }),
      );
      return row.fetchedAt;
    },
  });

  return {
    balance: stored?.known?.balance,
    fetchedAt: stored?.known?.fetchedAt,
    hasRefreshFailed: request.isError,
    refresh: () => request.refetch(),
  };
}
