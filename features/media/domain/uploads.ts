import { groupBy, sumBy } from 'es-toolkit';

import type { LocalFile } from '@/services/database/schema/files';

/** The delay before each of the three retries. */
const RETRY_DELAYS_MS = [1_000, 4_000, 10_000];

export function applyUploadFailure(failureCount: number, errorCode: string, now: number) {
  const delay = RETRY_DELAYS_MS[failureCount];
  return {
    uploadState: delay === undefined ? ('failed' as const) : ('local' as const),
    failureCount: failureCount + 1,
    nextAttemptAt: now + (delay ?? 0),
    errorCode,
  };
}

/** What the user counts as one upload: a photo or video with its thumbnail, or a signature. */
export type Upload = {
  id: string;
  mediaId: string | null;
  fileIds: string[];
  state: 'waiting' | 'uploading' | 'failed';
  errorCode: string | null;
  createdAt: string;
  byteCount: number;
  /** From 0 to 1. */
  progress: number;
};

export function groupUploads(files: LocalFile[]): Upload[] {
  const groups = groupBy(files, (file) => file.mediaId ?? file.id);
  return Object.entries(groups).map(([id, group]) => {
    const failedFile = group.find((file) => file.uploadState === 'failed');
    const isUploading = group.some((file) => file.uploadState === 'uploading');
    const { mediaId, createdAt } = group[0]!;
    return {
      id,
      mediaId,
      createdAt,
      fileIds: group.map((file) => file.id),
      state: failedFile ? 'failed' : isUploading ? 'uploading' : 'waiting',
      errorCode: failedFile?.errorCode ?? null,
      byteCount: sumBy(group, (file) => file.byteCount),
      progress:
        sumBy(group, (file) => file.uploadedSegmentCount) /
        sumBy(group, (file) => file.segmentCount),
    };
  });
}
