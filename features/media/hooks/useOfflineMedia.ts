import { useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';

import { useLiveQuery } from '@/hooks';

import { countLocalFiles } from '../data/queries';
import { DOWNLOAD_RETRY_INTERVAL_MS } from './useFileUri';
import { useMediaByIds } from './useMedia';
import { useFiles } from './useMediaServices';

/** Downloads the photos and the video posters among `mediaIds`, until all are on the device. */
export function useOfflineMedia(mediaIds: string[]) {
  const files = useFiles();
  const rows = useMediaByIds(mediaIds);
  const thumbnailIds = compact(rows.map((row) => row.thumbnailFileId));
  const photoIds = rows.filter((row) => row.kind === 'photo').map((row) => row.id);
  const availableCount = useLiveQuery(['localFileCount', photoIds], (queries) =>
    countLocalFiles(queries, photoIds),
  );
  const { errorUpdateCount, isSuccess } = useQuery({
    queryKey: ['offlineMedia', thumbnailIds, photoIds],
    queryFn: async () => {
      await Promise.all([...thumbnailIds, ...photoIds].map((id) => files.keepOffline(id)));
      return true;
    },
    staleTime: Infinity,
    refetchInterval: ({ state }) => !state.data && DOWNLOAD_RETRY_INTERVAL_MS * 2,
  });
  return {
    availableCount: availableCount ?? 0,
    totalCount: availableCount === undefined ? 0 : photoIds.length,
    isInterrupted: !isSuccess && errorUpdateCount > 0,
  };
}
