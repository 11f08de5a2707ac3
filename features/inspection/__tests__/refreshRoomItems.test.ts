import { eq } from 'drizzle-orm';

import { deleteRecord, items } from '@/services/database';
import { insertItem } from '@/testing/factories';

import { listRoomItems, refreshRoomItems } from '../data/queries';
import { createDraft, createSurfaces, insertRoomWithItems } from './support';

async function createRoom() {
  const draft = await createDraft();
  const { workspace } = draft;
  const { roomId, itemIds } = await insertRoomWithItems(draft, createSurfaces());
  const refreshItems = (knownItems) =>
    workspace.database.read((queries) => refreshRoomItems(queries, roomId, knownItems));
  return { workspace, roomId, itemIds, refreshItems, knownItems: await refreshItems() };
}

function setDefects({ workspace, itemIds }, name, defects) {
  return workspace.database.write((transaction) =>
    transaction.update(items).set({ defects }).where(eq(items.id, itemIds[name])),
  );
}

it('reads a change that left the version and the time of the row as they were', async () => {
  const room = await createRoom();
  await setDefects(room, 'Walls', ['stain']);

  const [, walls] = await room.refreshItems(room.knownItems);

  expect(walls.defects).toEqual(['stain']);
});

it('reuses the known items that have not changed', async () => {
  const room = await createRoom();
  await setDefects(room, 'Walls', ['stain']);

  const [floor] = await room.refreshItems(room.knownItems);

  expect(floor).toBe(room.knownItems[0]);
});

it('matches listRoomItems after an insertion and a deletion', async () => {
  const { workspace, roomId, itemIds, refreshItems, knownItems } = await createRoom();
  await insertItem(workspace, roomId, { name: 'Door', order: 0.5 });
  await workspace.database.write((transaction) => deleteRecord(transaction, 'item', itemIds.Walls));

  const refreshedItems = await refreshItems(knownItems);

  const expectedItems = await workspace.database.read((queries) => listRoomItems(queries, roomId));
  expect(refreshedItems).toMatchObject(expectedItems);
});
