import { insertItem, insertRoom } from '@/testing/factories';

import { createDevice, createSharedDraft, syncInOrder } from './devices';

async function createBackedUpDraft() {
  const draft = await createSharedDraft();
  const pullAsNewDevice = async () => {
    const device = await createDevice(draft.server);
    await device.sync();
    return device;
  };
  return { ...draft, restoreBackup: draft.server.createBackup(), pullAsNewDevice };
}

test('after a restore, a device sends again its lost rows, edits and deletes', async () => {
  const { first, reportId, roomId, restoreBackup, pullAsNewDevice } = await createBackedUpDraft();
  const newItemId = await insertItem(first, await insertRoom(first, reportId));
  await first.update('report', reportId, { generalRemarks: 'Propre' });
  await first.delete('room', roomId);
  await first.sync();

  restoreBackup();
  await first.sync();

  const newDevice = await pullAsNewDevice();
  expect(await newDevice.read('item', newItemId)).toMatchObject({ deleted: false });
  expect(await newDevice.read('report', reportId)).toMatchObject({ generalRemarks: 'Propre' });
  expect(await newDevice.read('room', roomId)).toMatchObject({ deleted: true });
});

test('a pending edit of a lost row applies after the restore', async () => {
  const { first, roomId, restoreBackup, pullAsNewDevice } = await createBackedUpDraft();
  const itemId = await insertItem(first, roomId);
  await first.sync();
  await first.update('item', itemId, { quantity: 3 });

  restoreBackup();
  await first.sync();

  expect(await (await pullAsNewDevice()).read('item', itemId)).toMatchObject({ quantity: 3 });
  expect(await first.listConflicts()).toEqual([]);
});

test('a lost signed report is signed again, with no question asked', async () => {
  const { first, second, reportId, restoreBackup, pullAsNewDevice } = await createBackedUpDraft();
  await first.sign(await first.finalise(reportId));
  await syncInOrder(first, second);

  restoreBackup();
  await syncInOrder(second, first);

  expect(await (await pullAsNewDevice()).read('report', reportId)).toMatchObject({
    status: 'signed',
  });
  expect([...(await first.listConflicts()), ...(await second.listConflicts())]).toEqual([]);
});

test('a lost edit conflicts with one made since the restore', async () => {
  const { first, second, itemId, restoreBackup } = await createBackedUpDraft();
  await first.update('item', itemId, { description: 'Lost' });
  await first.sync();
  restoreBackup();
  await second.update('item', itemId, { description: 'Since' });

  await syncInOrder(second, first);

  expect(await first.listConflicts()).toMatchObject([{ localValue: 'Lost', remoteValue: 'Since' }]);
});

test('a device that was behind the backup overwrites nothing', async () => {
  const { server, first, second, itemId } = await createSharedDraft();
  await second.update('item', itemId, { description: 'Newer' });
  await second.sync();

  server.createBackup()();
  await first.sync();

  expect(await first.read('item', itemId)).toMatchObject({ description: 'Newer' });
});
