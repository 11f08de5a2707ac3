import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/context';
import { useFiles } from '@/features/media';
import { useIsOnline } from '@/features/sync';
import { useRecord } from '@/hooks';

/** Downloads the team's logo before the visit, for the offline preview. A reconnection retries. */
export function useOfflineLogo(): void {
  const files = useFiles();
  const fileId = useRecord('team', useWorkspace().teamId)?.logoFileId;
  useQuery({
    queryKey: ['offlineLogo', fileId, useIsOnline()],
    enabled: Boolean(fileId),
    queryFn: async () => {
      await files.keepOffline(fileId!);
      return true;
    },
  });
}
