import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export type FieldValues = Record<string, unknown>;

export const syncOps = sqliteTable(
  'sync_op',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    entity: text().notNull(),
    entityId: text().notNull(),
    op: text({ enum: ['upsert', 'delete', 'restore'] }).notNull(),
    payload: text({ mode: 'json' }).$type<FieldValues>().notNull(),
    basePayload: text({ mode: 'json' }).$type<FieldValues>().notNull(),
    baseVersion: integer().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('sync_op_entity').on(table.entityId)],
);

export type SyncOp = typeof syncOps.$inferSelect;
