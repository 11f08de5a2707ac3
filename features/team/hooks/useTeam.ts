import { eq } from 'drizzle-orm';

import { showToast } from '@/components/ui';
import { useWorkspace } from '@/context';
import { useAccountAction } from '@/features/auth';
import { useUploadSummary } from '@/features/media';
import { useSynchronize, useUnsyncedEditCount } from '@/features/sync';
import { useLiveQuery, useRecord } from '@/hooks';
import { memberships } from '@/services/database';

import { sortMembers } from '../domain/members';

export function useTeam() {
  return useRecord('team', useWorkspace().teamId);
}

export function useMembers() {
  return useLiveQuery(['members'], async (queries) =>
    sortMembers(await queries.select().from(memberships).where(eq(memberships.deleted, false))),
  );
}

/** The server changes the team, so each request is followed by a sync that shows the result. */
export function useTeamAction() {
  const synchronize = useSynchronize();
  const { runAction, isPending } = useAccountAction();
  const runTeamAction = (request: () => Promise<unknown>, successMessage?: string) =>
    runAction(async () => {
      await request();
      await synchronize();
      if (successMessage) showToast({ message: successMessage });
    });
  return { runTeamAction, isPending };
}

/** Edited records and files that the server does not have yet. `undefined` while loading. */
export function useUnsyncedCount(): number | undefined {
  const editCount = useUnsyncedEditCount();
  const uploadCount = useUploadSummary().pendingCount;
  return editCount === undefined ? undefined : editCount + uploadCount;
}
