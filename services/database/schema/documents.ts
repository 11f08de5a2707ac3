import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { metadataColumns } from '../columns';

export const snapshots = sqliteTable(
  'snapshot',
  {
    ...metadataColumns,
    reportId: text().notNull(),
    sha256: text().notNull(),
    content: text().notNull(),
  },
  (table) => [index('snapshot_report').on(table.reportId)],
);

export const signatures = sqliteTable(
  'signature',
  {
    ...metadataColumns,
    reportId: text().notNull(),
    snapshotId: text().notNull(),
    snapshotSha256: text().notNull(),
    partyId: text().notNull(),
    outcome: text({ enum: ['signed', 'refused'] })
      .notNull()
      .default('signed'),
    signerName: text().notNull(),
    signerCapacity: text().notNull(),
    signerEmail: text(),
    signerComment: text().notNull().default(''),
    consentText: text().notNull().default(''),
    signedAt: text().notNull(),
    timeZone: text().notNull(),
    imageFileId: text(),
    imageSha256: text(),
  },
  (table) => [index('signature_snapshot').on(table.snapshotId)],
);

export const payments = sqliteTable('payment', {
  ...metadataColumns,
  reportId: text().notNull(),
  snapshotSha256: text().notNull(),
  providerOrderId: text().notNull(),
  amountCents: integer().notNull(),
  currency: text().notNull(),
  status: text({ enum: ['created', 'approved', 'captured', 'failed'] }).notNull(),
});

export const issuedDocuments = sqliteTable(
  'issued_document',
  {
    ...metadataColumns,
    reportId: text().notNull(),
    pdfKey: text().notNull(),
    sha256: text().notNull(),
    timestampToken: text().notNull(),
    timestampLevel: text({ enum: ['qualified', 'standard', 'test'] }).notNull(),
    issuedAt: text().notNull(),
    retainUntil: text().notNull(),
    pageCount: integer().notNull(),
    photoCount: integer().notNull(),
    byteCount: integer().notNull(),
    recipientCount: integer().notNull(),
  },
  (table) => [index('issued_document_report').on(table.reportId)],
);

export type Signature = typeof signatures.$inferSelect;
export type IssuedDocument = typeof issuedDocuments.$inferSelect;
