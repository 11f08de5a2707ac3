import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { metadataColumns } from '../columns';

export const teams = sqliteTable('team', {
  ...metadataColumns,
  name: text().notNull(),
  address: text().notNull().default(''),
  logoFileId: text(),
  logoSha256: text(),
});

export const memberships = sqliteTable('membership', {
  ...metadataColumns,
  userId: text(),
  email: text().notNull(),
  fullName: text().notNull().default(''),
  role: text({ enum: ['owner', 'member'] }).notNull(),
  status: text({ enum: ['invited', 'active'] }).notNull(),
});

export type Team = typeof teams.$inferSelect;
export type Membership = typeof memberships.$inferSelect;
