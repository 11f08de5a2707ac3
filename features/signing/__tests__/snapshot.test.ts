import { createHash } from 'node:crypto';

import { deleteRecord, snapshots, updateRecord } from '@/services/database';
import { pendingCaptures } from '@/services/database/schema/files';
import {
  insertItem,
  insertProperty,
  insertRecord,
  insertReport,
  insertRoom,
  readRecord,
  readTable,
} from '@/testing/factories';

import { finaliseDraft } from '../data/finaliseDraft';
import { describeCapacity, listSigners } from '../domain/signers';
import {
  createCompleteDraft,
  createReadyReport,
  insertParty,
  insertPhotos,
  readDocument,
} from './factories';

const moveInState = {
  condition: 'good',
  quantity: 1,
  description: '',
  materials: [],
  defects: [],
  cleanliness: null,
  workingOrder: null,
  mediaIds: [],
};

async function readSnapshot(report) {
  return (await readDocument(report)).snapshot;
}

function findItem(snapshot, name) {
  return snapshot.rooms[0].items.find((item) => item.name === name);
}

test('uses the language of the report, not that of the interface', async () => {
  const draft = await createCompleteDraft({ language: 'fr' });

  const snapshot = await readSnapshot(draft);

  expect(snapshot.titleText).toBe('État des lieux d’entrée');
  expect(findItem(snapshot, 'Sol').conditionText).toBe('Bon état');
});

test('leaves out the private notes of the property', async () => {
  const draft = await createCompleteDraft();
  const propertyId = await insertProperty(draft.workspace, { notes: 'Door code 4821' });
  await draft.workspace.database.write((transaction) =>
    updateRecord(transaction, 'report', draft.reportId, { propertyId }),
  );

  expect(JSON.stringify(await readSnapshot(draft))).not.toContain('Door code');
});

test('numbers the photos of meters, then of rooms, then general views', async () => {
  const draft = await createCompleteDraft();
  const { workspace, reportId, roomId } = draft;
  const itemId = await insertItem(workspace, roomId, { name: 'Oven', condition: 'good' });
  await insertPhotos(workspace, 1, { reportId });
  await insertPhotos(workspace, 2, { reportId, roomId, itemId });
  const [mediaId] = await insertPhotos(workspace, 1, { reportId });
  await insertRecord(workspace, 'meter_reading', { reportId, kind: 'heat', mediaId });

  const snapshot = await readSnapshot(draft);

  expect(snapshot.meterMedia).toMatchObject([{ id: mediaId, number: 1 }]);
  expect(findItem(snapshot, 'Oven').mediaNumbersText).toBe('2, 3');
  expect(snapshot.generalMedia).toMatchObject([{ number: 4 }]);
});

test('leaves out a deleted item and its photos', async () => {
  const draft = await createCompleteDraft();
  const { workspace, reportId, roomId } = draft;
  const itemId = await insertItem(workspace, roomId, { name: 'Oven' });
  await insertPhotos(workspace, 1, { reportId, roomId, itemId });

  await workspace.database.write((transaction) => deleteRecord(transaction, 'item', itemId));

  expect((await readSnapshot(draft)).totals).toMatchObject({ itemCount: 3, mediaCount: 0 });
});

test('leaves out the photo of a deleted meter', async () => {
  const draft = await createCompleteDraft();
  const { workspace, reportId } = draft;
  const [mediaId] = await insertPhotos(workspace, 1, { reportId });
  const meterId = await insertRecord(workspace, 'meter_reading', {
    reportId,
    kind: 'heat',
    mediaId,
  });

  await workspace.database.write((transaction) =>
    deleteRecord(transaction, 'meter_reading', meterId),
  );

  expect((await readSnapshot(draft)).totals.mediaCount).toBe(0);
});

test('shows the move-in photo of a changed item before the new one', async () => {
  const draft = await createCompleteDraft({ type: 'move_out', previousReportId: 'move-in' });
  const { workspace, reportId, roomId } = draft;
  const mediaIds = await insertPhotos(workspace, 1, { reportId: 'move-in' });
  const itemId = await insertItem(workspace, roomId, {
    name: 'Oven',
    condition: 'broken',
    moveIn: { ...moveInState, mediaIds },
  });
  await insertPhotos(workspace, 1, { reportId, roomId, itemId });

  const snapshot = await readSnapshot(draft);

  expect(snapshot.rooms[0].media.map((media) => media.isFromMoveIn)).toEqual([true, false]);
  expect(findItem(snapshot, 'Oven')).toMatchObject({
    isChanged: true,
    mediaNumbersText: '2',
    moveIn: { mediaNumbersText: '1' },
  });
});

test('does not describe a missing item as working', async () => {
  const draft = await createCompleteDraft({ type: 'move_out' });
  const fields = { condition: 'good', workingOrder: 'working', moveIn: moveInState };
  await insertItem(draft.workspace, draft.roomId, { name: 'Oven', isMissing: true, ...fields });

  expect(findItem(await readSnapshot(draft), 'Oven')).toMatchObject({
    conditionText: 'Missing',
    detailsText: '',
  });
});

test('marks no item as changed when no move-in report exists', async () => {
  const draft = await createCompleteDraft({ type: 'move_out', hasNoMoveInReport: true });

  expect((await readSnapshot(draft)).totals.flaggedCount).toBe(0);
});

test.each([
  { value: 1234.5, previousValue: 1000.2, consumptionText: '234,3\u00a0m³' },
  { value: 12, previousValue: 1000, consumptionText: '' },
])(
  'gives the consumption from $previousValue to $value',
  async ({ consumptionText, ...values }) => {
    const draft = await createCompleteDraft({ type: 'move_out', language: 'fr' });
    const meter = {
      reportId: draft.reportId,
      kind: 'water_hot',
      status: 'read',
      unit: 'm³',
      order: 9,
    };
    await insertRecord(draft.workspace, 'meter_reading', { ...meter, ...values });

    expect((await readSnapshot(draft)).meters.at(-1).indexes).toMatchObject([{ consumptionText }]);
  },
);

test('stores the hash of the exact text at Finalise', async () => {
  const { workspace } = await createReadyReport();

  const [{ content, sha256 }] = await readTable(workspace, snapshots);

  expect(sha256).toBe(createHash('sha256').update(content).digest('hex'));
});

test('stores one snapshot on a double tap', async () => {
  const { workspace, reportId } = await createCompleteDraft();

  await Promise.all([
    finaliseDraft(workspace.database, reportId),
    finaliseDraft(workspace.database, reportId),
  ]);

  expect(await readTable(workspace, snapshots)).toHaveLength(1);
});

test('keeps a finalised report unchanged when a contact is edited', async () => {
  const report = await createReadyReport();
  const { contactId } = await readRecord(report.workspace, 'report_party', report.tenantId);

  await report.workspace.database.write((transaction) =>
    updateRecord(transaction, 'contact', contactId, { fullName: 'Another name' }),
  );

  expect((await readSnapshot(report)).parties[1].fullName).toBe('Camille Exemple');
});

test('has the agent of a tenant sign first, in place of that tenant', async () => {
  const draft = await createCompleteDraft();
  await insertParty(draft.workspace, draft.reportId, {
    role: 'representative',
    order: 3,
    representedPartyId: draft.tenantId,
    contact: { fullName: 'Alex Agent' },
  });

  const signers = listSigners(await readSnapshot(draft), []);

  expect(signers.map(({ party }) => [party.fullName, describeCapacity(party)])).toEqual([
    ['Alex Agent', 'Agent · On behalf of Camille Exemple'],
    ['Dominique Martin', 'Landlord'],
  ]);
});

test('gives French catalog names to a French report made in English', async () => {
  const draft = await createCompleteDraft({ language: 'fr' });
  await insertRoom(draft.workspace, draft.reportId, {
    name: 'Bedroom 2',
    roomType: 'bedroom',
    order: 1,
  });

  const { rooms, keyEntries } = await readSnapshot(draft);

  expect(rooms.map((room) => room.name)).toEqual(['Cuisine', 'Chambre 2']);
  expect(rooms[0].items.map((item) => item.name)).toEqual(['Sol', 'Murs', 'Plafond']);
  expect(keyEntries[0].label).toBe('Porte d’entrée');
});

test('keeps a name that the inspector wrote', async () => {
  const draft = await createCompleteDraft({ language: 'fr' });
  await insertItem(draft.workspace, draft.roomId, { name: 'North wall', catalogKey: 'walls' });

  expect(findItem(await readSnapshot(draft), 'North wall')).toBeDefined();
});

test('shows a move-in photo with the annotations that the move-in was finalised with', async () => {
  const moveIn = await createCompleteDraft();
  const { workspace } = moveIn;
  const points = [
    { x: 10, y: 10 },
    { x: 400, y: 300 },
  ];
  const annotations = [{ shape: 'arrow', points, colour: '#ff0000', text: null }];
  const mediaIds = await insertPhotos(workspace, 1, { reportId: moveIn.reportId, annotations });
  await finaliseDraft(workspace.database, moveIn.reportId);
  const reportId = await insertReport(workspace, {
    type: 'move_out',
    previousReportId: moveIn.reportId,
  });
  const roomId = await insertRoom(workspace, reportId);
  await insertItem(workspace, roomId, { condition: 'poor', moveIn: { ...moveInState, mediaIds } });

  await workspace.database.write((transaction) =>
    updateRecord(transaction, 'media', mediaIds[0], { annotations: [] }),
  );

  const { rooms } = await readSnapshot({ workspace, reportId });
  expect(rooms[0].media[0].annotations).toMatchObject(annotations);
});

test('refuses to finalise with a party whose contact was deleted', async () => {
  const { workspace, reportId, tenantId } = await createCompleteDraft();
  const { contactId } = await readRecord(workspace, 'report_party', tenantId);

  await workspace.database.write((transaction) => deleteRecord(transaction, 'contact', contactId));

  expect(await finaliseDraft(workspace.database, reportId)).toMatchObject({
    outcome: 'incomplete',
  });
});

test('includes an edit that was still being written at Finalise', async () => {
  const draft = await createCompleteDraft();
  const { database } = draft.workspace;

  void database.write((transaction) =>
    updateRecord(transaction, 'report', draft.reportId, { generalRemarks: 'Last words' }),
  );
  await finaliseDraft(database, draft.reportId);

  expect((await readSnapshot(draft)).generalRemarks).toBe('Last words');
});

test('refuses to finalise while a photo is still being saved', async () => {
  const { workspace, reportId } = await createCompleteDraft();
  const capture = { id: 'capture', origin: 'camera', kind: 'photo', mimeType: 'image/jpeg' };
  await workspace.database.write((transaction) =>
    transaction.insert(pendingCaptures).values({ ...capture, reportId, capturedAt: '2027-01-10' }),
  );

  const result = await finaliseDraft(workspace.database, reportId);

  expect(result).toEqual({ outcome: 'processing', captureCount: 1 });
});
