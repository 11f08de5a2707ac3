import { eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { catalog, getRoomType } from '@/features/catalog';
import { useLiveQuery } from '@/hooks';
import { type RoomTemplate, roomTemplates } from '@/services/database';

/** The team's templates, with the most common room types first. */
export function useTemplates(): RoomTemplate[] | undefined {
  return useLiveQuery(['templates'], async (queries) =>
    sortBy(await queries.select().from(roomTemplates).where(eq(roomTemplates.deleted, false)), [
      (template) => catalog.roomTypes.indexOf(getRoomType(template.roomType)),
      'name',
    ]),
  );
}

export function getTemplateName(template: RoomTemplate): string {
  return template.name;
}
