import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  lt,
  or,
  sql,
} from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import {
  type Item,
  items,
  keyEntries,
  media,
  meterReadings,
  type Queries,
  type Room,
  rooms,
} from '@/services/database';

import type { ItemMaterials } from '../domain/itemChanges';
import type { RoomProgress } from '../domain/progress';

const isRoomOf = (reportId: string) => and(eq(rooms.reportId, reportId), eq(rooms.deleted, false));
const isItemOfRoom = and(eq(items.roomId, rooms.id), eq(items.deleted, false));
const isItemOf = (roomId: string) => and(eq(items.roomId, roomId), eq(items.deleted, false));

export function listRooms(queries: Queries, reportId: string) {
  return queries.select().from(rooms).where(isRoomOf(reportId)).orderBy(rooms.order, rooms.id);
}

export function listRoomItems(queries: Queries, roomId: string) {
  return queries.select().from(items).where(isItemOf(roomId)).orderBy(items.order, items.id);
}

/** `fingerprint` is the whole row as one text, so it differs after any change. */
export type FingerprintedItem = Item & { fingerprint: string };

/** Lists the same items as `listRoomItems`, but decodes only those that are not in `knownItems`. */
export async function refreshRoomItems(
  queries: Queries,
  roomId: string,
  knownItems: FingerprintedItem[] = [],
): Promise<FingerprintedItem[]> {
  const columns = getTableColumns(items);
  const fingerprint = sql<string>`json_array${Object.values(columns)}`;
  const entries = await queries
    .select({ id: items.id, fingerprint })
    .from(items)
    .where(isItemOf(roomId))
    .orderBy(items.order, items.id);
  const itemsById = new Map(knownItems.map((item) => [item.id, item]));
  const changedIds = entries
    .filter((entry) => entry.fingerprint !== itemsById.get(entry.id)?.fingerprint)
    .map((entry) => entry.id);
  const changedItems = await queries
    .select({ ...columns, fingerprint })
    .from(items)
    .where(inArray(items.id, changedIds));
  for (const item of changedItems) itemsById.set(item.id, item);
  return entries.map((entry) => itemsById.get(entry.id)!);
}

export function listReportItems(queries: Queries, reportId: string) {
  return queries
    .select(getTableColumns(items))
    .from(rooms)
    .innerJoin(items, isItemOfRoom)
    .where(isRoomOf(reportId))
    .orderBy(items.order, items.id);
}

export function listMeters(queries: Queries, reportId: string) {
  return queries
    .select()
    .from(meterReadings)
    .where(and(eq(meterReadings.reportId, reportId), eq(meterReadings.deleted, false)))
    .orderBy(meterReadings.order, meterReadings.id);
}

export function listKeys(queries: Queries, reportId: string) {
  return queries
    .select()
    .from(keyEntries)
    .where(and(eq(keyEntries.reportId, reportId), eq(keyEntries.deleted, false)))
    .orderBy(keyEntries.order, keyEntries.id);
}

/** Counts in SQL, since it runs after each tap. Mirrors `isItemAnswered` and `isItemDefective`. */
export function listRoomProgress(queries: Queries, reportId: string): Promise<RoomProgress[]> {
  const isAnswered = sql`${items.condition} is not null or ${items.isMissing}`;
  const isDefective = sql`${items.condition} in ('poor', 'broken') or ${items.defects} <> '[]'
    or ${items.workingOrder} = 'not_working'`;
  const isSurface = sql`${items.category} in ('floor', 'walls', 'ceiling')`;
  return queries
    .select({
      id: rooms.id,
      name: rooms.name,
      roomType: rooms.roomType,
      itemCount: count(items.id),
      answeredCount: sql<number>`count(*) filter (where ${isAnswered})`,
      defectCount: sql<number>`count(*) filter (where ${isDefective})`,
      surfaceCount: sql<number>`count(distinct ${items.category}) filter (where ${isSurface})`,
    })
    .from(rooms)
    .leftJoin(items, isItemOfRoom)
    .where(isRoomOf(reportId))
    .groupBy(rooms.id)
    .orderBy(rooms.order, rooms.id);
}

export async function countMediaByRoomId(queries: Queries, reportId: string) {
  const rows = await queries
    .select({ roomId: media.roomId, mediaCount: count() })
    .from(media)
    .leftJoin(items, eq(items.id, media.itemId))
    .where(
      and(
        eq(media.reportId, reportId),
        eq(media.deleted, false),
        or(isNull(items.id), eq(items.deleted, false)),
      ),
    )
    .groupBy(media.roomId);
  return Object.fromEntries(rows.map((row) => [row.roomId ?? '', row.mediaCount]));
}

/** The SQL form of `hasMoveInBaseline`. */
export async function readHasBaseline(queries: Queries, reportId: string): Promise<boolean> {
  const rows = await queries
    .select({ id: items.id })
    .from(rooms)
    .innerJoin(items, isItemOfRoom)
    .where(and(isRoomOf(reportId), isNotNull(items.moveIn)))
    .limit(1);
  return rows.length > 0;
}

export type MaterialSource = { roomName: string; items: ItemMaterials[] };

/** The nearest earlier room that has materials, with the materials of its items. */
export async function findMaterialSource(
  queries: Queries,
  room: Room,
): Promise<MaterialSource | null> {
  const hasMaterials = sql`${items.materials} <> '[]'`;
  const [sourceRoom] = await queries
    .select({ id: rooms.id, name: rooms.name })
    .from(rooms)
    .innerJoin(items, isItemOfRoom)
    .where(and(isRoomOf(room.reportId), lt(rooms.order, room.order), hasMaterials))
    .orderBy(desc(rooms.order))
    .limit(1);
  if (!sourceRoom) return null;
  const sourceItems = await queries
    .selectDistinct({ catalogKey: items.catalogKey, materials: items.materials })
    .from(items)
    .where(and(isItemOf(sourceRoom.id), hasMaterials));
  return { roomName: sourceRoom.name, items: sourceItems };
}

export async function groupMediaByItemId(queries: Queries, roomId: string) {
  const rows = await queries
    .select()
    .from(media)
    .where(and(eq(media.roomId, roomId), isNotNull(media.itemId), eq(media.deleted, false)))
    .orderBy(media.capturedAt);
  return groupBy(rows, (row) => row.itemId!);
}
