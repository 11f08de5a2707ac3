import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { components } from '@/services/api/generated/schema';

import type { Condition } from './reports';

type Schemas = components['schemas'];
type Reviewable = { id: string; isIncluded: boolean };

export type ProposedItem = Reviewable &
  Omit<Schemas['ImportedItem'], 'condition' | 'conditionAssessed' | 'isBlank'> & {
    /** Null until the document or the inspector gives one. */
    condition: Condition | null;
  };
export type ProposedRoom = { id: string; name: string; roomType: string; items: ProposedItem[] };
export type ProposedMeter = Reviewable & Schemas['ImportedMeter'];
export type ProposedKey = Reviewable & Schemas['ImportedKey'];

export type ImportProposal = {
  isExact: boolean;
  /** YYYY-MM-DD. */
  inspectionDate: string | null;
  rooms: ProposedRoom[];
  meters: ProposedMeter[];
  keys: ProposedKey[];
};

/** The PDF that a report waits to import, and then its proposal. It never leaves the device. */
export const reportImports = sqliteTable('report_import', {
  id: text().primaryKey(),
  reportId: text().notNull().unique(),
  fileName: text().notNull(),
  byteCount: integer().notNull(),
  wrappedKey: text().notNull(),
  /** `deferred` is a queued request that could not reach the server. */
  status: text({ enum: ['queued', 'deferred', 'failed', 'answered'] })
    .notNull()
    .default('queued'),
  errorCode: text(),
  proposal: text({ mode: 'json' }).$type<ImportProposal>(),
});

export type ReportImport = typeof reportImports.$inferSelect;
