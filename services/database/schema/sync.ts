import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { WritableEntity } from '../entities';

export type FieldValues = Record<string, unknown>;

const opColumns = {
  entity: text().$type<WritableEntity>().notNull(),
  entityId: text().notNull(),
  op: text({ enum: ['upsert', 'delete', 'restore'] }).notNull(),
  payload: text({ mode: 'json' }).$type<FieldValues>().notNull(),
  createdAt: text().notNull(),
};

export const syncOps = sqliteTable(
  'sync_op',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    ...opColumns,
    basePayload: text({ mode: 'json' }).$type<FieldValues>().notNull(),
    baseVersion: integer().notNull(),
    /** The server may have applied a sent op, so its content must no longer change. */
    isSent: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('sync_op_entity').on(table.entityId)],
);

/** Ops that the server refused, kept until the user has read them. */
export const rejectedOps = sqliteTable('rejected_op', {
  id: text().primaryKey(),
  ...opColumns,
  code: text().notNull(),
});

export const syncConflicts = sqliteTable(
  'sync_conflict',
  {
    entity: text().$type<WritableEntity>().notNull(),
    entityId: text().notNull(),
    field: text().notNull(),
    localValue: text({ mode: 'json' }),
    remoteValue: text({ mode: 'json' }),
    localEditedAt: text().notNull(),
    remoteEditedAt: text(),
  },
  (table) => [primaryKey({ columns: [table.entityId, table.field] })],
);

/** The rows that this device has edited, with the server's cursor at the last of those edits. */
export const confirmedEdits = sqliteTable('confirmed_edit', {
  entityId: text().primaryKey(),
  cursor: integer().notNull(),
  editedAt: text().notNull(),
});

/** Has one row from the first sync attempt on. */
export const syncStates = sqliteTable('sync_state', {
  deviceId: text().primaryKey(),
  cursor: integer().notNull().default(0),
  /** Null until the first page is stored. */
  syncEpoch: text(),
});

export type SyncOp = typeof syncOps.$inferSelect;
export type SyncConflict = typeof syncConflicts.$inferSelect;
export type SyncState = typeof syncStates.$inferSelect;
