import { eq } from 'drizzle-orm';

import { useLiveQuery } from '@/hooks';
import { type ReportImport, reportImports } from '@/services/database/schema/importing';

/** Returns `undefined` while loading, and `null` when the report has no import. */
export function useReportImport(reportId: string): ReportImport | null | undefined {
  return useLiveQuery(['reportImport', reportId], async (queries) => {
    const [row] = await queries
      .select()
      .from(reportImports)
      .where(eq(reportImports.reportId, reportId));
    return row ?? null;
  });
}
