import { pick } from 'es-toolkit';

import { addRooms } from '@/features/reports';
import { type Room, type Transaction, updateRecord } from '@/services/database';

import { listRoomItems, listRooms } from './queries';

/** Copies the items and their materials, but no condition, defect or photo. */
export async function duplicateRoom(transaction: Transaction, room: Room): Promise<void> {
  const items = (await listRoomItems(transaction, room.id)).map((item) =>
    pick(item, ['name', 'catalogKey', 'category', 'quantity', 'materials']),
  );
  await addRooms(transaction, room.reportId, [{ name: room.name, roomType: room.roomType, items }]);
}

/** Renumbers every room, since rooms added on two devices can share an `order`. */
export async function moveRoom(
  transaction: Transaction,
  reportId: string,
  roomId: string,
  offset: -1 | 1,
): Promise<void> {
  const roomIds = (await listRooms(transaction, reportId)).map((room) => room.id);
  const index = roomIds.indexOf(roomId);
  if (index === -1 || roomIds[index + offset] === undefined) return;
  roomIds.splice(index, 1);
  roomIds.splice(index + offset, 0, roomId);
  for (const [order, id] of roomIds.entries()) {
    await updateRecord(transaction, 'room', id, { order });
  }
}
