import { randomUUID } from 'node:crypto';

import { openNodeDatabase } from '@/dev/nodeDatabase';
import { InMemorySyncServer } from '@/dev/syncServer';
import { deleteRecord, restoreRecord, updateRecord } from '@/services/database';
import { insertItem, insertReport, insertRoom, readRecord } from '@/testing/factories';

import { listConflicts, resolveConflict } from '../data/conflicts';
import { addSignature, finaliseReport } from '../data/lifecycle';
import { countUnsyncedEdits } from '../data/syncState';
import { runSync } from '../engine/runSync';

export const TENANT = { id: 'tenant', role: 'tenant' };
export const LANDLORD = { id: 'landlord', role: 'landlord' };

/** A workspace with shortcuts for what its user does. */
export async function createDevice(server, { role = 'owner', path } = {}) {
  const userId = randomUUID();
  const database = await openNodeDatabase(userId, path);
  const transport = server.createTransport({ userId, role });
  const device = {
    userId,
    teamId: 'team',
    database,
    transport,
    sync: (overrides = {}, onProgress) =>
      runSync(database, { ...transport, ...overrides }, onProgress),
    /** Runs `edit` after the server has answered the push, before the response arrives. */
    syncWithConcurrentEdit: (edit) =>
      device.sync({
        pushOps: (request) =>
          transport.pushOps(request).then((response) => edit().then(() => response)),
      }),
    read: (entity, id) => readRecord(device, entity, id),
    update: (entity, id, values) => database.write((tx) => updateRecord(tx, entity, id, values)),
    delete: (entity, id) => database.write((tx) => deleteRecord(tx, entity, id)),
    restore: (entity, id) => database.write((tx) => restoreRecord(tx, entity, id)),
    countPending: () => database.read(countUnsyncedEdits),
    listConflicts: () => database.read(listConflicts),
    resolve: (side) =>
      database.write(async (tx) => resolveConflict(tx, (await listConflicts(tx))[0], side)),
    finalise: (reportId, parties = [TENANT]) =>
      database.write((tx) =>
        finaliseReport(tx, reportId, { content: JSON.stringify({ parties }), sha256: 'hash' }),
      ),
    sign: (snapshotId, fields = {}) =>
      database.write((tx) =>
        addSignature(tx, {
          snapshotId,
          partyId: TENANT.id,
          signerName: 'Camille Exemple',
          signerCapacity: 'Tenant',
          signedAt: new Date().toISOString(),
          timeZone: 'Europe/Paris',
          ...fields,
        }),
      ),
  };
  return device;
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

/** Two synced devices that share a draft with one room and one item. */
export async function createSharedDraft({ secondRole = 'owner' } = {}) {
  const server = new InMemorySyncServer();
  const first = await createDevice(server);
  const second = await createDevice(server, { role: secondRole });
  const reportId = await insertReport(first);
  const roomId = await insertRoom(first, reportId);
  const itemId = await insertItem(first, roomId, { name: 'Murs' });
  await syncInOrder(first, second);
  return { server, first, second, reportId, roomId, itemId };
}

/** `second` has a conflict on the description. */
export async function createFieldConflict(localText = 'Local', remoteText = 'Remote') {
  const draft = await createSharedDraft();
  await draft.first.update('item', draft.itemId, { description: remoteText });
  await draft.second.update('item', draft.itemId, { description: localText });
  await syncInOrder(draft.first, draft.second);
  return draft;
}
