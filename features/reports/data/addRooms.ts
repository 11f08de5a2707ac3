import { and, eq } from 'drizzle-orm';

import type { Language } from '@/config/i18n';
import { addRequiredSurfaces, classifyItemName } from '@/features/catalog';
import {
  createRecords,
  type EntityFields,
  rooms,
  type RoomTemplate,
  type Transaction,
} from '@/services/database';

import { createUniqueRoomName } from '../domain/roomNames';

export type NewItem = Omit<EntityFields<'item'>, 'roomId' | 'order'>;
export type NewRoom = Omit<EntityFields<'room'>, 'reportId' | 'order'> & { items: NewItem[] };
export type RoomOutline = Pick<RoomTemplate, 'name' | 'roomType' | 'defaultItems'>;

export function createRoomFromTemplate(template: RoomOutline, language: Language): NewRoom {
  const { name, roomType, defaultItems } = template;
  return {
    name,
    roomType,
    items: addRequiredSurfaces(defaultItems, roomType, language).map(classifyItemName),
  };
}

/** Appends rooms with their items, numbering repeated names. Returns the rooms' ids. */
export async function addRooms(
  transaction: Transaction,
  reportId: string,
  newRooms: NewRoom[],
): Promise<string[]> {
  const existingRooms = await transaction
    .select({ name: rooms.name, order: rooms.order })
    .from(rooms)
    .where(and(eq(rooms.reportId, reportId), eq(rooms.deleted, false)));
  const firstOrder = Math.max(-1, ...existingRooms.map((room) => room.order)) + 1;
  const takenNames = existingRooms.map((room) => room.name);

  const roomRecords = newRooms.map(({ items: _items, ...room }, index) => {
    const name = createUniqueRoomName(room.name, takenNames);
    takenNames.push(name);
    return { ...room, name, reportId, order: firstOrder + index };
  });
  const roomIds = await createRecords(transaction, 'room', roomRecords);
  const itemRecords = newRooms.flatMap(({ items }, roomIndex) =>
    items.map((item, order) => ({ ...item, roomId: roomIds[roomIndex]!, order })),
  );
  await createRecords(transaction, 'item', itemRecords);
  return roomIds;
}
