import { createContext, type ReactNode, use } from 'react';

import { useLiveQuery } from '@/hooks';

import { listConflicts } from '../data/conflicts';
import { listRejectedOps } from '../data/detailQueries';
import type { SyncSummary } from '../domain/badgeState';
import { useSyncActivity, useUnsyncedEditCount } from './useSync';

/** `pendingCount` includes the failed uploads. */
export type UploadStatus = { pendingCount: number; failedCount: number; uploadList: ReactNode };

/** Provided by the media feature, which sync cannot import. */
export const UploadStatusContext = createContext<UploadStatus>({
  pendingCount: 0,
  failedCount: 0,
  uploadList: null,
});

export function useConflicts() {
  return useLiveQuery(['syncConflicts'], listConflicts);
}

export function useRejectedOps() {
  return useLiveQuery(['rejectedOps'], listRejectedOps);
}

export function useSyncSummary(): SyncSummary | undefined {
  const uploads = use(UploadStatusContext);
  const editCount = useUnsyncedEditCount();
  const conflicts = useConflicts();
  const rejections = useRejectedOps();
  const failure = useSyncActivity((activity) => activity.failure);
  const hasSynced = useSyncActivity((activity) => activity.lastSyncedAt !== null);
  const pulledPercent = useSyncActivity(
    ({ progress }) => progress && Math.floor((100 * progress.pulledCount) / progress.totalCount),
  );
  if (editCount === undefined || !conflicts || !rejections) return undefined;
  return {
    pendingCount: editCount + uploads.pendingCount,
    conflictCount: conflicts.length,
    failureCount: rejections.length + uploads.failedCount,
    failure,
    hasSynced,
    pulledPercent,
  };
}
