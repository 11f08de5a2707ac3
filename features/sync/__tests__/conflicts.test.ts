import { insertItem } from '@/testing/factories';

import { listSignatures, reopenReport } from '../data/lifecycle';
import { createFieldConflict, createSharedDraft, LANDLORD, syncInOrder, TENANT } from './devices';

describe('edits of one field', () => {
  test('the local value stays visible while the conflict is open', async () => {
    const { first, second, itemId } = await createFieldConflict();

    await first.update('item', itemId, { description: 'Newer', quantity: 2 });
    await syncInOrder(first, second);

    expect(await second.read('item', itemId)).toMatchObject({ description: 'Local', quantity: 2 });
    expect(await second.listConflicts()).toMatchObject([{ remoteValue: 'Newer' }]);
  });

  test('typing on updates the open conflict', async () => {
    const { second, itemId } = await createFieldConflict();

    await second.update('item', itemId, { description: 'Local, longer' });
    await second.sync();

    expect(await second.listConflicts()).toMatchObject([{ localValue: 'Local, longer' }]);
  });

  test.each([
    ['local', 'Local'],
    ['remote', 'Remote'],
  ])('the %s value reaches both devices once chosen', async (side, description) => {
    const { first, second, itemId } = await createFieldConflict();

    await second.resolve(side);
    await syncInOrder(second, first);

    expect(await first.read('item', itemId)).toMatchObject({ description });
    expect(await second.read('item', itemId)).toMatchObject({ description });
  });

  test('choosing the remote value supersedes an edit that is still queued', async () => {
    const { second, itemId } = await createFieldConflict();
    await second.update('item', itemId, { description: 'Queued' });

    await second.resolve('remote');
    await second.sync();

    expect(await second.read('item', itemId)).toMatchObject({ description: 'Remote' });
    expect(await second.listConflicts()).toEqual([]);
  });
});

describe('a delete', () => {
  test.each(['before', 'after'])(
    'that arrives %s an unseen edit can be reversed by the editor',
    async (order) => {
      const { first, second, roomId, itemId } = await createSharedDraft();
      await first.delete('room', roomId);
      await second.update('item', itemId, { description: 'Rayé' });
      await syncInOrder(...(order === 'before' ? [first, second] : [second, first, second]));
      expect(await second.listConflicts()).toMatchObject([
        { entityId: roomId, field: 'deletedAt' },
      ]);

      await second.resolve('local');
      await syncInOrder(second, first);

      expect(await first.read('item', itemId)).toMatchObject({
        deleted: false,
        description: 'Rayé',
      });
    },
  );

  test('is not reported to an editor whose edit its author had seen', async () => {
    const { first, second, roomId, itemId } = await createSharedDraft();
    await second.update('item', itemId, { description: 'Rayé' });
    await syncInOrder(second, first);

    await first.delete('room', roomId);
    await syncInOrder(first, second);

    expect(await second.listConflicts()).toEqual([]);
  });

  test('undone offline brings back its own children only', async () => {
    const { first, roomId, itemId } = await createSharedDraft();
    const earlierItemId = await insertItem(first, roomId);
    await first.delete('item', earlierItemId);
    await first.delete('room', roomId);
    await first.sync();

    await first.restore('room', roomId);

    expect(await first.read('item', itemId)).toMatchObject({ deleted: false });
    expect(await first.read('item', earlierItemId)).toMatchObject({ deleted: true });
  });

  test('undone during its push keeps its children visible', async () => {
    const { first, roomId, itemId } = await createSharedDraft();
    await first.delete('room', roomId);

    await first.syncWithConcurrentEdit(() => first.restore('room', roomId));

    expect(await first.read('item', itemId)).toMatchObject({ deleted: false });
  });
});

describe('signing', () => {
  const agent = { id: 'agent', role: 'representative', representedPartyId: LANDLORD.id };

  test.each([
    ['signed', 'every party signs', [TENANT, LANDLORD], { partyId: LANDLORD.id }],
    ['signed', 'an agent signs for the landlord', [TENANT, LANDLORD, agent], { partyId: agent.id }],
    ['ready', 'a party refuses', [TENANT, LANDLORD], { partyId: LANDLORD.id, outcome: 'refused' }],
  ])('makes a report %s offline when %s', async (status, _, parties, lastSignature) => {
    const { first, reportId } = await createSharedDraft();
    const snapshotId = await first.finalise(reportId, parties);

    await first.sign(snapshotId);
    await first.sign(snapshotId, lastSignature);

    expect(await first.read('report', reportId)).toMatchObject({ status });
  });

  test('is not undone by a pull that precedes its push', async () => {
    const { first, reportId } = await createSharedDraft();
    const snapshotId = await first.finalise(reportId);

    await first.syncWithConcurrentEdit(() => first.sign(snapshotId));

    expect(await first.read('report', reportId)).toMatchObject({ status: 'signed' });
  });

  test('survives a reopen that had not seen it', async () => {
    const { first, second, reportId } = await createSharedDraft();
    const snapshotId = await first.finalise(reportId);
    await syncInOrder(first, second);
    await first.sign(snapshotId);
    await second.database.write((transaction) => reopenReport(transaction, reportId, []));

    await syncInOrder(first, second);

    expect(await second.read('report', reportId)).toMatchObject({ status: 'signed' });
    expect(
      await second.database.read((queries) => listSignatures(queries, snapshotId)),
    ).toHaveLength(1);
  });

  test.each(['local', 'remote'])(
    'on two devices lets the %s snapshot stand once chosen',
    async (side) => {
      const { first, second, reportId } = await createSharedDraft();
      const snapshotIds = {
        remote: await first.finalise(reportId),
        local: await second.finalise(reportId),
      };
      await first.sign(snapshotIds.remote);
      await second.sign(snapshotIds.local);
      await syncInOrder(first, second);

      await second.resolve(side);
      await syncInOrder(second, first);

      const expectedReport = { status: 'signed', snapshotId: snapshotIds[side] };
      expect(await first.read('report', reportId)).toMatchObject(expectedReport);
      expect(await second.read('report', reportId)).toMatchObject(expectedReport);
    },
  );
});
