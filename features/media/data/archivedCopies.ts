import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, isNotNull, isNull, lt, ne, notInArray, or } from 'drizzle-orm';

import { media, reports, type Transaction } from '@/services/database';
import { localFiles } from '@/services/database/schema/files';

const ARCHIVED_COPY_LIFETIME_DAYS = 90;

/**
 * Deletes the rows of old full-size photos and videos that the server has archived with an issued
 * report. Thumbnails stay, and so do the photos that an unfinished move-out compares against.
 */
export async function deleteArchivedCopies(transaction: Transaction, now: Date): Promise<void> {
  const comparedReportIds = transaction
    .select({ id: reports.previousReportId })
    .from(reports)
    .where(
      and(
        isNotNull(reports.previousReportId),
        ne(reports.status, 'issued'),
        eq(reports.deleted, false),
      ),
    );
  const archivedMediaIds = transaction
    .select({ id: media.id })
    .from(media)
    .innerJoin(reports, eq(reports.id, media.reportId))
    .where(and(eq(reports.status, 'issued'), notInArray(reports.id, comparedReportIds)));
  await transaction
    .delete(localFiles)
    .where(
      and(
        inArray(localFiles.id, archivedMediaIds),
        or(isNull(localFiles.uploadState), eq(localFiles.uploadState, 'uploaded')),
        lt(localFiles.createdAt, subDays(now, ARCHIVED_COPY_LIFETIME_DAYS).toISOString()),
      ),
    );
}
