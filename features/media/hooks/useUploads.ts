import { useLiveQuery } from '@/hooks';

import { selectPendingCaptures, selectUnsentFiles } from '../data/queries';
import { groupUploads } from '../domain/uploads';
import { useMediaServices } from './useMediaServices';

/** Covers the whole account when `reportId` is omitted. */
export function useUploads(reportId?: string) {
  const queue = useMediaServices().uploads;
  const state = useLiveQuery(['uploads', reportId], async (queries) => ({
    uploads: groupUploads(await selectUnsentFiles(queries, reportId)),
    captures: await selectPendingCaptures(queries, reportId),
  }));
  const { uploads = [], captures = [] } = state ?? {};
  const failedUploads = uploads.filter((upload) => upload.state === 'failed');
  return {
    isLoading: state === undefined,
    uploads,
    captures,
    failedUploads,
    retryUploads: () => queue.retry(failedUploads.flatMap((upload) => upload.fileIds)),
  };
}

export function useReportMediaStatus(reportId: string) {
  const { isLoading, uploads, captures } = useUploads(reportId);
  return {
    isLoading,
    /** Shots that have no media row yet, so that a snapshot would omit them. */
    processingCount: captures.length,
    /** Includes failed uploads. */
    pendingUploadCount: uploads.length,
  };
}

export function useUploadSummary() {
  const { uploads, captures, failedUploads } = useUploads();
  return {
    pendingCount: uploads.length + captures.length,
    failedCount: failedUploads.length + captures.filter((capture) => capture.errorCode).length,
  };
}
