import { and, eq } from 'drizzle-orm';

import { createRecord, items, type Room, type Transaction } from '@/services/database';

export async function saveRoomAsTemplate(transaction: Transaction, room: Room): Promise<string> {
  const roomItems = await transaction
    .select({ name: items.name })
    .from(items)
    .where(and(eq(items.roomId, room.id), eq(items.deleted, false)))
    .orderBy(items.order);
  return createRecord(transaction, 'room_template', {
    name: room.name,
    roomType: room.roomType,
    defaultItems: roomItems.map((item) => item.name),
  });
}
