import {
  and,
  asc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  ne,
  notInArray,
  or,
} from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import {
  items,
  type Media,
  media,
  meterReadings,
  type Queries,
  reports,
  rooms,
} from '@/services/database';
import {
  type LocalFile,
  localFiles,
  type PendingCapture,
  pendingCaptures,
} from '@/services/database/schema/files';

import type { CaptureTarget } from '../domain/captures';

function isAbsentOrLive(deleted: SQLiteColumn) {
  return or(isNull(deleted), eq(deleted, false));
}

function matchOptionalId(column: SQLiteColumn, id: string | undefined) {
  return id ? eq(column, id) : isNull(column);
}

/** Excludes the media of deleted rooms and items. */
export function selectReportMedia(queries: Queries, reportId: string): Promise<Media[]> {
  return queries
    .select(getTableColumns(media))
    .from(media)
    .leftJoin(rooms, eq(rooms.id, media.roomId))
    .leftJoin(items, eq(items.id, media.itemId))
    .where(
      and(
        eq(media.reportId, reportId),
        eq(media.deleted, false),
        isAbsentOrLive(rooms.deleted),
        isAbsentOrLive(items.deleted),
      ),
    )
    .orderBy(asc(media.capturedAt));
}

/** A room's own media exclude those of its items, and the dwelling's exclude the meter photos. */
export async function selectTargetMedia(queries: Queries, target: CaptureTarget) {
  const matchTarget = (table: typeof media | typeof pendingCaptures) =>
    and(
      eq(table.reportId, target.reportId),
      target.itemId ? undefined : matchOptionalId(table.roomId, target.roomId),
      matchOptionalId(table.itemId, target.itemId),
    );
  const meterMediaIds = queries
    .select({ id: meterReadings.mediaId })
    .from(meterReadings)
    .where(and(eq(meterReadings.reportId, target.reportId), isNotNull(meterReadings.mediaId)));
  const isMeterExcluded = target.roomId ? undefined : notInArray(media.id, meterMediaIds);
  return {
    saved: await queries
      .select()
      .from(media)
      .where(and(matchTarget(media), eq(media.deleted, false), isMeterExcluded))
      .orderBy(asc(media.capturedAt)),
    pending: await queries
      .select()
      .from(pendingCaptures)
      .where(and(matchTarget(pendingCaptures), isNull(pendingCaptures.meterId))),
  };
}

/** Keeps the order of `ids`, and skips deleted rows. */
export async function selectMediaByIds(queries: Queries, ids: string[]): Promise<Media[]> {
  const rows = await queries
    .select()
    .from(media)
    .where(and(inArray(media.id, ids), eq(media.deleted, false)));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}

export function selectPendingCaptures(
  queries: Queries,
  reportId?: string,
): Promise<PendingCapture[]> {
  return queries
    .select()
    .from(pendingCaptures)
    .where(reportId ? eq(pendingCaptures.reportId, reportId) : undefined);
}

/** Smallest first. The files of a deleted photo or report wait until it is restored. */
export function selectUnsentFiles(queries: Queries, reportId?: string): Promise<LocalFile[]> {
  return queries
    .select(getTableColumns(localFiles))
    .from(localFiles)
    .leftJoin(media, eq(media.id, localFiles.mediaId))
    .leftJoin(reports, eq(reports.id, localFiles.reportId))
    .where(
      and(
        inArray(localFiles.uploadState, ['local', 'uploading', 'failed']),
        reportId ? eq(localFiles.reportId, reportId) : undefined,
        isAbsentOrLive(media.deleted),
        isAbsentOrLive(reports.deleted),
      ),
    )
    .orderBy(asc(localFiles.segmentCount), asc(localFiles.createdAt));
}

/** The files that a server restored from a backup may have lost. */
export function selectFilesOfEarlierEpochs(queries: Queries, syncEpoch: string) {
  return queries
    .select({ id: localFiles.id })
    .from(localFiles)
    .where(
      and(
        eq(localFiles.uploadState, 'uploaded'),
        or(isNull(localFiles.syncEpoch), ne(localFiles.syncEpoch, syncEpoch)),
      ),
    );
}

export async function countLocalFiles(queries: Queries, fileIds: string[]): Promise<number> {
  return queries.$count(localFiles, inArray(localFiles.id, fileIds));
}

/** The report's rooms in order, each with its items. */
export async function selectRoomTree(queries: Queries, reportId: string) {
  const roomRows = await queries
    .select({ id: rooms.id, name: rooms.name })
    .from(rooms)
    .where(and(eq(rooms.reportId, reportId), eq(rooms.deleted, false)))
    .orderBy(asc(rooms.order));
  const roomIds = roomRows.map((room) => room.id);
  const itemRows = await queries
    .select({ id: items.id, name: items.name, roomId: items.roomId })
    .from(items)
    .where(and(inArray(items.roomId, roomIds), eq(items.deleted, false)))
    .orderBy(asc(items.order));
  return roomRows.map((room) => ({
    ...room,
    items: itemRows.filter((item) => item.roomId === room.id),
  }));
}
