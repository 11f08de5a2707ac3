import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { components } from '@/services/api/generated/schema';

/** Approved payments that this device still has to see through to a downloaded PDF. */
export const issueRequests = sqliteTable('issue_request', {
  reportId: text().primaryKey(),
  snapshotId: text().notNull(),
  /** The server's final refusal. The request then waits for the user. */
  errorCode: text(),
});

/** The last balance that the server gave, for use offline. */
export const knownBalances = sqliteTable('known_balance', {
  teamId: text().primaryKey(),
  balance: text({ mode: 'json' }).$type<components['schemas']['Balance']>().notNull(),
  fetchedAt: text().notNull(),
});

export type IssueRequest = typeof issueRequests.$inferSelect;
