import { useQuery } from '@tanstack/react-query';

import { useIsScreenFocused } from '@/hooks';

import { useFiles } from './useMediaServices';

/** The connection may return, or the device that took the photo may finish uploading it. */
export const DOWNLOAD_RETRY_INTERVAL_MS = 5_000;
const UNUSED_IMAGE_LIFETIME_MS = 20_000;

/** Decrypts an image into a data URI, so that no plaintext reaches the disk. */
export function useFileUri(fileId: string | null | undefined) {
  const files = useFiles();
  const isFocused = useIsScreenFocused();
  const { data, errorUpdateCount, refetch } = useQuery({
    queryKey: ['fileUri', fileId],
    queryFn: () => files.readDataUri(fileId!),
    enabled: Boolean(fileId),
    staleTime: Infinity,
    gcTime: UNUSED_IMAGE_LIFETIME_MS,
    refetchInterval: ({ state }) => isFocused && !state.data && DOWNLOAD_RETRY_INTERVAL_MS,
  });
  return { uri: data, isError: !data && errorUpdateCount > 0, retry: () => void refetch() };
}
