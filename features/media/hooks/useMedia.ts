import { useLiveQuery } from '@/hooks';
import type { Media } from '@/services/database';

import {
  selectMediaByIds,
  selectReportMedia,
  selectRoomTree,
  selectTargetMedia,
} from '../data/queries';
import type { CaptureTarget } from '../domain/captures';

const NO_MEDIA: Media[] = [];

export function useReportMedia(reportId: string): Media[] {
  const rows = useLiveQuery(['reportMedia', reportId], (queries) =>
    selectReportMedia(queries, reportId),
  );
  return rows ?? NO_MEDIA;
}

export function useMediaByIds(ids: string[]): Media[] {
  const rows = useLiveQuery(['mediaByIds', ids], (queries) => selectMediaByIds(queries, ids));
  return rows ?? NO_MEDIA;
}

export function useTargetMedia({ reportId, roomId, itemId }: CaptureTarget) {
  const result = useLiveQuery(['targetMedia', reportId, roomId, itemId], (queries) =>
    selectTargetMedia(queries, { reportId, roomId, itemId }),
  );
  return result ?? { saved: NO_MEDIA, pending: [] };
}

export function useRoomTree(reportId: string) {
  return useLiveQuery(['roomTree', reportId], (queries) => selectRoomTree(queries, reportId));
}
