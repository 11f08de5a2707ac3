import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AxiosError, create } from 'axios';
import { range } from 'es-toolkit';

import { InMemorySyncServer } from '@/dev/syncServer';
import { contacts, createRecords, items, rejectedOps, syncOps } from '@/services/database';
import { insertContact, insertItem, readTable } from '@/testing/factories';

import { SyncError } from '../domain/protocol';
import { createHttpTransport } from '../engine/httpTransport';
import { createDevice, createSharedDraft, syncInOrder } from './devices';

const failOffline = () => Promise.reject(new SyncError('offline'));

function loseResponse(device) {
  return { pushOps: (request) => device.transport.pushOps(request).then(failOffline) };
}

test('a retry after a lost response creates no duplicate', async () => {
  const { first, second } = await createSharedDraft();
  await insertContact(first);
  await expect(first.sync(loseResponse(first))).rejects.toThrow(SyncError);

  await syncInOrder(first, second);

  expect(await readTable(second, contacts)).toMatchObject([{ version: 1 }]);
});

test('text typed after a lost response is not folded into the op already sent', async () => {
  const { first, second, itemId } = await createSharedDraft();
  await first.update('item', itemId, { description: 'Ray' });
  await expect(first.sync(loseResponse(first))).rejects.toThrow(SyncError);

  await first.update('item', itemId, { description: 'Rayé' });
  await syncInOrder(first, second);

  expect(await second.read('item', itemId)).toMatchObject({ description: 'Rayé' });
});

test('a device that joins later receives the full history, page by page', async () => {
  const server = new InMemorySyncServer(2);
  const [first, newcomer] = [await createDevice(server), await createDevice(server)];
  for (let count = 0; count < 5; count += 1) await insertContact(first).then(() => first.sync());
  const onProgress = jest.fn();

  await newcomer.sync({}, onProgress);

  expect(await readTable(newcomer, contacts)).toHaveLength(5);
  expect(onProgress.mock.calls.flat()).toEqual([
    { pulledCount: 2, totalCount: 5 },
    { pulledCount: 4, totalCount: 5 },
  ]);
});

test('a device that pushes while several pages behind receives them all', async () => {
  const server = new InMemorySyncServer(2);
  const [first, second] = [await createDevice(server), await createDevice(server)];
  for (let count = 0; count < 5; count += 1) await insertContact(first).then(() => first.sync());
  await insertContact(second);

  await second.sync();

  expect(await readTable(second, contacts)).toHaveLength(6);
});

test('a record deleted during its push stays deleted', async () => {
  const { first } = await createSharedDraft();
  const contactId = await insertContact(first);

  await first.syncWithConcurrentEdit(() => first.delete('contact', contactId));

  expect(await first.read('contact', contactId)).toMatchObject({ deleted: true });
});

test.each([
  ['a 500', () => Promise.reject(new AxiosError('', '', undefined, {}, { status: 500 }))],
  ['a timeout', () => Promise.reject(new AxiosError('', AxiosError.ETIMEDOUT))],
  ['a captive portal', async () => ({ status: 200, data: '<html>Log in to the Wi-Fi</html>' })],
])('%s keeps every op', async (_, adapter) => {
  const { first } = await createSharedDraft();
  await insertContact(first);

  await expect(first.sync(createHttpTransport(create({ adapter })))).rejects.toThrow(SyncError);

  expect(await first.countPending()).toBe(1);
});

test('100 edits made while a pull fails and rolls back all persist', async () => {
  const { first, second, roomId } = await createSharedDraft();
  await insertContact(second).then(() => second.sync());
  let edits;
  async function pullUnstorablePage(since) {
    const page = await first.transport.pullChanges(since);
    page.changes[0].payload.fullName = null;
    edits = range(100).map(async (index) => {
      for (let count = 0; count < index; count += 1) await Promise.resolve();
      await insertItem(first, roomId);
    });
    return page;
  }

  await expect(first.sync({ pullChanges: pullUnstorablePage })).rejects.toBeDefined();
  await Promise.all(edits);

  expect(await readTable(first, items)).toHaveLength(101);
  expect(await first.countPending()).toBe(100);
});

test('5,000 ops survive a restart and are sent in batches of 500', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'palier-'));
  const [server, path] = [new InMemorySyncServer(), join(directory, 'device.db')];
  const { database } = await createDevice(server, { path });
  const records = range(5000).map((index) => ({ fullName: `Contact ${index}` }));
  await database.write((transaction) => createRecords(transaction, 'contact', records));
  await database.close();

  const device = await createDevice(server, { path });
  const pushOps = jest.fn(device.transport.pushOps);
  await device.sync({ pushOps });

  expect(pushOps.mock.calls.map(([{ ops }]) => ops.length)).toEqual(Array(10).fill(500));
  expect(await device.countPending()).toBe(0);
  await device.database.close();
  rmSync(directory, { recursive: true });
});

test('saving untouched values queues no op', async () => {
  const { first, itemId } = await createSharedDraft();

  await first.update('item', itemId, { name: 'Murs', defects: [], condition: undefined });

  expect(await first.countPending()).toBe(0);
});

test('the keystrokes of one field share one op', async () => {
  const { first, itemId } = await createSharedDraft();

  for (const description of ['R', 'Ra', 'Rayé'])
    await first.update('item', itemId, { description });

  expect(await readTable(first, syncOps)).toMatchObject([
    { payload: { description: 'Rayé' }, basePayload: { description: '' } },
  ]);
});

test('edits made with an expired token all apply after signing in again', async () => {
  const { first, second, itemId } = await createSharedDraft();
  const expiredToken = { pushOps: () => Promise.reject(new SyncError('unauthorized')) };
  await first.update('item', itemId, { quantity: 2 });
  await expect(first.sync(expiredToken)).rejects.toThrow(SyncError);

  await first.update('item', itemId, { condition: 'good' });
  await syncInOrder(first, second);

  expect(await second.read('item', itemId)).toMatchObject({ quantity: 2, condition: 'good' });
});

test('a rejected delete is undone and kept for its user, and later ops apply', async () => {
  const { second, reportId, itemId } = await createSharedDraft({ secondRole: 'member' });
  await second.delete('report', reportId);
  const contactId = await insertContact(second);

  await second.sync();

  expect(await second.read('item', itemId)).toMatchObject({ deleted: false });
  expect(await readTable(second, rejectedOps)).toMatchObject([{ code: 'owner_required' }]);
  expect(await second.read('contact', contactId)).toMatchObject({ version: 1 });
});
