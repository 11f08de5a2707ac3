import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { metadataColumns } from '../columns';

export type Annotation = {
  shape: 'arrow' | 'rectangle' | 'ellipse' | 'text' | 'freehand';
  points: { x: number; y: number }[];
  colour: string;
  text: string | null;
};

export const media = sqliteTable(
  'media',
  {
    ...metadataColumns,
    reportId: text().notNull(),
    roomId: text(),
    itemId: text(),
    kind: text({ enum: ['photo', 'video'] }).notNull(),
    annotations: text({ mode: 'json' }).$type<Annotation[]>().notNull().default([]),
    capturedAt: text().notNull(),
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
    byteCount: integer().notNull().default(0),
    mimeType: text().notNull().default('image/jpeg'),
    durationSeconds: real(),
    digests: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    thumbnailFileId: text(),
    thumbnailSha256: text(),
    remoteKey: text(),
  },
  (table) => [
    index('media_report').on(table.reportId),
    index('media_room').on(table.roomId),
    index('media_item').on(table.itemId),
  ],
);

export type Media = typeof media.$inferSelect;
