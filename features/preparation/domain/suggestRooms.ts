import { uniq } from 'es-toolkit';

import type { Language } from '@/config/i18n';
import { getRoomType, listItemNames } from '@/features/catalog';
import type { RoomOutline } from '@/features/reports';
import type { Property, RoomTemplate } from '@/services/database';

const DEFAULT_ROOM_COUNT = 2;

/** French room counts include the living room and the bedrooms only. */
function listRoomTypes({ type, roomCount }: Property): string[] {
  if (type === 'other' && roomCount === null) return ['other'];
  const mainRoomCount = roomCount ?? DEFAULT_ROOM_COUNT;
  if (mainRoomCount === 1) return ['entrance', 'living_room', 'kitchen', 'shower_room'];
  const bedrooms = Array<string>(mainRoomCount - 1).fill('bedroom');
  const rooms = ['entrance', 'living_room', 'kitchen', ...bedrooms, 'bathroom'];
  return mainRoomCount > 2 ? [...rooms, 'toilet'] : rooms;
}

/** Uses the team's template for each room type, or the catalog's list when it has none. */
export function suggestRooms(
  property: Property,
  templates: RoomTemplate[],
  language: Language,
): RoomOutline[] {
  return listRoomTypes(property).map((roomType, _, roomTypes) => {
    const { name, defaultItems, furnitureItems } = getRoomType(roomType);
    const template = templates.find((candidate) => candidate.roomType === roomType);
    const isStudioRoom = roomType === 'living_room' && !roomTypes.includes('bedroom');
    const furniture = isStudioRoom
      ? [...furnitureItems, ...getRoomType('bedroom').furnitureItems]
      : furnitureItems;
    const furnitureNames = property.isFurnished ? listItemNames(furniture, language) : [];
    const itemNames = template?.defaultItems ?? listItemNames(defaultItems, language);
    return {
      roomType,
      name: template?.name ?? name[language],
      defaultItems: [
        ...itemNames,
        ...uniq(furnitureNames).filter((item) => !itemNames.includes(item)),
      ],
    };
  });
}
