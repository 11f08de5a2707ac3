import { and, eq } from 'drizzle-orm';

import { useWorkspace } from '@/context';
import { memberships } from '@/services/database';

import { useLiveQuery } from './useLiveQuery';

/** Mirrors the role rules that the server enforces. */
export function usePermissions() {
  const { userId } = useWorkspace();
  const membership = useLiveQuery(['ownMembership'], (queries) =>
    queries
      .select()
      .from(memberships)
      .where(and(eq(memberships.userId, userId), eq(memberships.deleted, false)))
      .get(),
  );
  const isOwner = membership?.role === 'owner';
  return {
    membership,
    isOwner,
    canDelete: (record: { createdBy: string | null }) => isOwner || record.createdBy === userId,
  };
}
