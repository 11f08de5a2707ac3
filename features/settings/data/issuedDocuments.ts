import { desc, eq, getTableColumns } from 'drizzle-orm';

import { issuedDocuments, properties, type Queries, reports } from '@/services/database';

export function listIssuedDocuments(queries: Queries) {
  return queries
    .select({
      ...getTableColumns(issuedDocuments),
      reportType: reports.type,
      address: properties.addressLine1,
    })
    .from(issuedDocuments)
    .innerJoin(reports, eq(reports.id, issuedDocuments.reportId))
    .innerJoin(properties, eq(properties.id, reports.propertyId))
    .where(eq(issuedDocuments.deleted, false))
    .orderBy(desc(issuedDocuments.issuedAt));
}

export type IssuedDocumentRow = Awaited<ReturnType<typeof listIssuedDocuments>>[number];
