import { useLiveQuery } from '@/hooks';
import type { KeyEntry, MeterReading } from '@/services/database';

import { listKeys, listMeters, listRoomProgress } from '../data/queries';
import type { ReportProgress } from '../domain/progress';

export function useMeters(reportId: string): MeterReading[] | undefined {
  return useLiveQuery(['meters', reportId], (queries) => listMeters(queries, reportId));
}

export function useKeys(reportId: string): KeyEntry[] | undefined {
  return useLiveQuery(['keys', reportId], (queries) => listKeys(queries, reportId));
}

export function useReportProgress(reportId: string): ReportProgress | undefined {
  const rooms = useLiveQuery(['roomProgress', reportId], (queries) =>
    listRoomProgress(queries, reportId),
  );
  const meters = useMeters(reportId);
  const keys = useKeys(reportId);
  return rooms && meters && keys && { rooms, meters, keys };
}
