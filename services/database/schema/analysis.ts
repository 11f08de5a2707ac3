import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Condition } from './reports';

export type Proposal = {
  id: string;
  status: 'pending' | 'accepted' | 'discarded';
  name: string;
  quantity: number;
  /** Null until the source or the inspector gives one. */
  condition: Condition | null;
  description: string;
  confidence: number;
  /** True once the inspector has set the quantity, which may then lower an item's count. */
  isQuantityEdited: boolean;
  /** The item that accepting created or completed. */
  itemId: string | null;
};

/** The queue of photo and dictation requests, with their results. It never leaves the device. */
export const analysisRequests = sqliteTable(
  'analysis_request',
  {
    id: text().primaryKey(),
    roomId: text().notNull(),
    createdAt: text().notNull(),
    /** The interface language when the request was made: the one that the inspector speaks. */
    language: text({ enum: ['fr', 'en'] }).notNull(),
    /** Null for a dictation. */
    mediaId: text(),
    transcript: text().notNull().default(''),
    /** `deferred` is a queued request that could not reach the server. */
    status: text({ enum: ['queued', 'deferred', 'failed', 'empty', 'answered'] })
      .notNull()
      .default('queued'),
    proposals: text({ mode: 'json' }).$type<Proposal[]>().notNull().default([]),
  },
  (table) => [index('analysis_request_room').on(table.roomId)],
);

export type AnalysisRequest = typeof analysisRequests.$inferSelect;
