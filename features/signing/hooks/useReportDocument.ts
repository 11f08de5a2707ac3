import { useLiveQuery } from '@/hooks';

import { loadDocument } from '../data/loadDocument';
import type { ReportDocument } from '../domain/renderDocument';

/** Returns `undefined` while loading, and `null` when the report is absent. */
export function useReportDocument(reportId: string): ReportDocument | null | undefined {
  return useLiveQuery(['reportDocument', reportId], (queries) => loadDocument(queries, reportId));
}
