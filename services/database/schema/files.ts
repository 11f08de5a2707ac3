// State that never leaves the device.
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** An encrypted file whose segments are all on this device. */
export const localFiles = sqliteTable(
  'local_file',
  {
    id: text().primaryKey(),
    mimeType: text().notNull(),
    wrappedKey: text().notNull(),
    segmentCount: integer().notNull(),
    byteCount: integer().notNull(),
    createdAt: text().notNull(),
    /** Null for a downloaded file. */
    reportId: text(),
    /** The media row of a photo, a video or a thumbnail. */
    mediaId: text(),
    /** Null for a downloaded file. */
    uploadState: text({ enum: ['local', 'uploading', 'uploaded', 'failed'] }),
    uploadedSegmentCount: integer().notNull().default(0),
    failureCount: integer().notNull().default(0),
    errorCode: text(),
    /** Milliseconds since 1970. */
    nextAttemptAt: integer().notNull().default(0),
    /** The server's `syncEpoch` when it confirmed the upload. */
    syncEpoch: text(),
  },
  (table) => [index('local_file_upload_state').on(table.uploadState)],
);

/** A shot or import that is on disk but not yet resized and encrypted. Its id becomes the media id. */
export const pendingCaptures = sqliteTable('pending_capture', {
  id: text().primaryKey(),
  reportId: text().notNull(),
  roomId: text(),
  itemId: text(),
  meterId: text(),
  origin: text({ enum: ['camera', 'library'] }).notNull(),
  kind: text({ enum: ['photo', 'video'] }).notNull(),
  mimeType: text().notNull(),
  capturedAt: text().notNull(),
  durationSeconds: real(),
  attemptCount: integer().notNull().default(0),
  errorCode: text({ enum: ['storage_full', 'unreadable', 'too_large'] }),
});

export type LocalFile = typeof localFiles.$inferSelect;
export type PendingCapture = typeof pendingCaptures.$inferSelect;
