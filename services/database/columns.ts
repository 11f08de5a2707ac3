import { integer, text } from 'drizzle-orm/sqlite-core';

/** Columns that the server maintains on every replicated row. */
export const metadataColumns = {
  id: text().primaryKey(),
  /** 0 until the server has the row. */
  version: integer().notNull().default(0),
  deleted: integer({ mode: 'boolean' }).notNull().default(false),
  /** Shared by the rows that one delete removed, so that a restore brings back only those. */
  deletionId: text(),
  createdBy: text(),
  updatedAt: text().notNull(),
};
