import { and, eq, getTableColumns, inArray, notExists } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import { listReportParties } from '@/features/parties';
import { findSnapshot } from '@/features/reports';
import { listSignatures } from '@/features/sync';
import {
  findRecord,
  items,
  keyEntries,
  type Media,
  media,
  meterReadings,
  type Queries,
  type Report,
  rooms,
  teams,
} from '@/services/database';

import { buildSnapshot } from '../domain/buildSnapshot';
import type { ReportDocument } from '../domain/renderDocument';
import { listSnapshotMedia, type SnapshotSource } from '../domain/snapshot';

/** The annotations are those of the move-in's snapshot, since its rows may have changed since. */
async function loadMoveInMedia(
  queries: Queries,
  { previousReportId }: Report,
  mediaIds: string[],
): Promise<Media[]> {
  if (!previousReportId || mediaIds.length === 0) return [];
  const moveIn = await findSnapshot(queries, await findRecord(queries, 'report', previousReportId));
  const signedMediaById = keyBy(moveIn ? listSnapshotMedia(moveIn.snapshot) : [], ({ id }) => id);
  const rows = await queries
    .select()
    .from(media)
    .where(and(inArray(media.id, mediaIds), eq(media.deleted, false)));
  return rows.map((row) => ({ ...row, annotations: (signedMediaById[row.id] ?? row).annotations }));
}

async function loadSnapshotSource(
  queries: Queries,
  report: Report,
): Promise<SnapshotSource | null> {
  const property = await findRecord(queries, 'property', report.propertyId);
  if (!property) return null;
  const isInReport = (
    table: typeof rooms | typeof media | typeof meterReadings | typeof keyEntries,
  ) => and(eq(table.reportId, report.id), eq(table.deleted, false));

  const itemRows = await queries
    .select(getTableColumns(items))
    .from(items)
    .innerJoin(rooms, eq(rooms.id, items.roomId))
    .where(and(isInReport(rooms), eq(items.deleted, false), eq(items.accepted, true)))
    .orderBy(items.order, items.id);
  const moveInMediaIds = itemRows.flatMap((item) => item.moveIn?.mediaIds ?? []);

  const deletedMeterOfPhoto = queries
    .select({ id: meterReadings.id })
    .from(meterReadings)
    .where(
      and(
        eq(meterReadings.reportId, report.id),
        eq(meterReadings.mediaId, media.id),
        eq(meterReadings.deleted, true),
      ),
    );

  return {
    report,
    property,
    team: await queries.select().from(teams).get(),
    parties: await listReportParties(queries, report.id),
    rooms: await queries
      .select()
      .from(rooms)
      .where(isInReport(rooms))
      .orderBy(rooms.order, rooms.id),
    items: itemRows,
    meters: await queries
      .select()
      .from(meterReadings)
      .where(isInReport(meterReadings))
      .orderBy(meterReadings.order, meterReadings.id),
    keyEntries: await queries
      .select()
      .from(keyEntries)
      .where(isInReport(keyEntries))
      .orderBy(keyEntries.order, keyEntries.id),
    media: await queries
      .select()
      .from(media)
      .where(and(isInReport(media), notExists(deletedMeterOfPhoto)))
      .orderBy(media.capturedAt, media.id),
    moveInMedia: await loadMoveInMedia(queries, report, moveInMediaIds),
  };
}

/**
 * A draft is built from its rows; a finalised report is read from its snapshot alone. Returns null
 * when the report is deleted, or when a row that it needs is absent or unreadable.
 */
export async function loadDocument(
  queries: Queries,
  reportId: string,
): Promise<ReportDocument | null> {
  const report = await findRecord(queries, 'report', reportId);
  if (!report || report.deleted) return null;

  if (report.status === 'draft') {
    const source = await loadSnapshotSource(queries, report);
    return source && { snapshot: buildSnapshot(source), snapshotRecord: null, signatures: [] };
  }

  const finalised = await findSnapshot(queries, report);
  return (
    finalised && { ...finalised, signatures: await listSignatures(queries, report.snapshotId) }
  );
}
