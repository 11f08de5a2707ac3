import { and, count, eq, isNull } from 'drizzle-orm';

import { items, media, type Queries, rooms } from '@/services/database';

/** The rooms with their progress, and the first photos of rooms. */
export async function readReportOverview(queries: Queries, reportId: string, photoCount: number) {
  const isUnassessed = and(
    isNull(items.condition),
    eq(items.isMissing, false),
    eq(items.deleted, false),
  );
  return {
    rooms: await queries
      .select({
        id: rooms.id,
        name: rooms.name,
        roomType: rooms.roomType,
        unassessedCount: count(items.id),
      })
      .from(rooms)
      .leftJoin(items, and(eq(items.roomId, rooms.id), isUnassessed))
      .where(and(eq(rooms.reportId, reportId), eq(rooms.deleted, false)))
      .groupBy(rooms.id)
      .orderBy(rooms.order),
    photos: await queries
      .select({ photo: media })
      .from(media)
      .innerJoin(rooms, and(eq(rooms.id, media.roomId), eq(rooms.deleted, false)))
      .where(
        and(
          eq(media.reportId, reportId),
          eq(media.kind, 'photo'),
          isNull(media.itemId),
          eq(media.deleted, false),
        ),
      )
      .orderBy(rooms.order, media.capturedAt)
      .limit(photoCount),
  };
}
