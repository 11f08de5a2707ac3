/** Cases that the in-memory server (in Jest) and the real one (in Playwright) must both pass. */
import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';

import type { SyncTransport } from '@/features/sync/domain/protocol';
import type { FieldValues } from '@/services/database';

import type { WireOp } from './ops';

export type ContractTeam = { owner: SyncTransport; member: SyncTransport };

function buildOp(entity: string, entityId: string, content: Partial<WireOp>): WireOp {
  const defaults = { op: 'upsert', payload: {}, basePayload: {}, baseVersion: 1 };
  const createdAt = new Date().toISOString();
  return { id: randomUUID(), entity, entityId, createdAt, ...defaults, ...content } as WireOp;
}

function buildCreateOp(entity: string, payload: FieldValues): WireOp {
  return buildOp(entity, randomUUID(), { payload, baseVersion: 0 });
}

function buildEditOp(itemId: string, field: string, value: string): WireOp {
  return buildOp('item', itemId, { payload: { [field]: value }, basePayload: { [field]: '' } });
}

/** Returns `field: local | remote` for each conflict, and the code of each rejection. */
async function pushOps(transport: SyncTransport, ...ops: WireOp[]): Promise<string[]> {
  const { conflicts, rejected } = await transport.pushOps({ ops });
  return [
    ...conflicts.map(
      ({ field, localValue, remoteValue }) => `${field}: ${localValue} | ${remoteValue}`,
    ),
    ...rejected.map(({ code }) => code),
  ];
}

async function pullRow(transport: SyncTransport, id: string): Promise<FieldValues> {
  const change = (await transport.pullChanges(0)).changes.find(({ entityId }) => entityId === id)!;
  return { ...change.payload, deleted: change.deleted };
}

async function createDraft(transport: SyncTransport) {
  const property = buildCreateOp('property', {
    addressLine1: '3 rue Vauban',
    postcode: '06000',
    city: 'Nice',
  });
  const report = buildCreateOp('report', { propertyId: property.entityId, type: 'move_in' });
  const room = buildCreateOp('room', { reportId: report.entityId, name: 'Cuisine' });
  const item = buildCreateOp('item', { roomId: room.entityId, name: '', description: '' });
  const { cursor } = await transport.pushOps({ ops: [property, report, room, item] });
  return {
    propertyId: property.entityId,
    reportId: report.entityId,
    roomId: room.entityId,
    itemId: item.entityId,
    cursor,
  };
}

function buildSigningOps({ reportId, cursor }: { reportId: string; cursor: number }) {
  const partyId = randomUUID();
  const content = JSON.stringify({ parties: [{ id: partyId, role: 'tenant' }] });
  const sha256 = createHash('sha256').update(content).digest('hex');
  const snapshot = buildCreateOp('snapshot', { reportId, content, sha256 });
  const snapshotId = snapshot.entityId;
  const finalise = buildOp('report', reportId, {
    payload: { status: 'ready', snapshotId },
    basePayload: { snapshotId: null, cursor },
  });
  const signature = buildCreateOp('signature', {
    reportId,
    snapshotId,
    partyId,
    snapshotSha256: sha256,
    outcome: 'signed',
    signerName: 'Léa Martin',
    signerCapacity: 'Locataire',
    signedAt: new Date().toISOString(),
    timeZone: 'Europe/Paris',
  });
  const buildReopenOp = (signatureIds: string[]) =>
    buildOp('report', reportId, {
      payload: { status: 'draft', snapshotId: null },
      basePayload: { snapshotId, signatureIds },
    });
  return {
    ops: [snapshot, finalise, signature],
    snapshotId,
    signatureId: signature.entityId,
    buildReopenOp,
  };
}

export const contractCases: Record<string, (team: ContractTeam) => Promise<void>> = {
  async 'a pull returns only the rows written after its cursor'({ owner, member }) {
    const { itemId, cursor } = await createDraft(owner);
    await pushOps(owner, buildEditOp(itemId, 'name', 'Sol'));

    const { changes, hasMore } = await member.pullChanges(cursor);

    assert.deepEqual(
      [changes.map(({ entityId, version }) => [entityId, version]), hasMore],
      [[[itemId, 2]], false],
    );
  },

  async 'a push with `since` returns what a pull would'({ owner, member }) {
    const { itemId, cursor } = await createDraft(owner);
    const ops = [buildEditOp(itemId, 'name', 'Sol')];

    const { page } = await member.pushOps({ ops, since: cursor });

    assert.deepEqual(page, await member.pullChanges(cursor));
  },

  async 'edits of different fields merge'({ owner, member }) {
    const { itemId } = await createDraft(owner);
    await pushOps(owner, buildEditOp(itemId, 'name', 'Sol'));

    await pushOps(member, buildEditOp(itemId, 'description', 'Rayé'));

    const { name, description } = await pullRow(owner, itemId);
    assert.deepEqual([name, description], ['Sol', 'Rayé']);
  },

  async 'edits of the same field conflict'({ owner, member }) {
    const { itemId } = await createDraft(owner);
    await pushOps(owner, buildEditOp(itemId, 'name', 'Sol'));

    assert.deepEqual(await pushOps(member, buildEditOp(itemId, 'name', 'Mur')), [
      'name: Mur | Sol',
    ]);
  },

  async 'a replay has one effect'({ owner }) {
    const { itemId } = await createDraft(owner);
    const edit = buildEditOp(itemId, 'name', 'Sol');
    await pushOps(
      owner,
      edit,
      buildOp('item', itemId, { payload: { name: '' }, basePayload: { name: 'Sol' } }),
    );

    await pushOps(owner, edit);

    assert.equal((await pullRow(owner, itemId)).name, '');
  },

  async 'an op on a missing row is rejected alone'({ owner }) {
    const { itemId } = await createDraft(owner);

    const problems = await pushOps(
      owner,
      buildEditOp(randomUUID(), 'name', 'Mur'),
      buildEditOp(itemId, 'name', 'Sol'),
    );

    assert.deepEqual([problems, (await pullRow(owner, itemId)).name], [['not_found'], 'Sol']);
  },

  async 'a delete wins over an edit to a child'({ owner, member }) {
    const { roomId, itemId } = await createDraft(owner);
    await pushOps(owner, buildOp('room', roomId, { op: 'delete' }));

    const { conflicts } = await member.pushOps({ ops: [buildEditOp(itemId, 'name', 'Sol')] });

    assert.deepEqual(
      conflicts.map(({ entityId, field }) => [entityId, field]),
      [[roomId, 'deletedAt']],
    );
    assert.equal((await pullRow(owner, itemId)).deleted, true);
  },

  async 'a restore brings back an overridden edit'({ owner, member }) {
    const { roomId, itemId } = await createDraft(owner);
    await pushOps(owner, buildOp('room', roomId, { op: 'delete' }));

    await pushOps(
      member,
      buildEditOp(itemId, 'name', 'Sol'),
      buildOp('room', roomId, { op: 'restore' }),
    );

    const { name, deleted } = await pullRow(owner, itemId);
    assert.deepEqual([name, deleted], ['Sol', false]);
  },

  async 'a member cannot delete the report of another'({ owner, member }) {
    const { reportId } = await createDraft(owner);

    assert.deepEqual(await pushOps(member, buildOp('report', reportId, { op: 'delete' })), [
      'owner_required',
    ]);
  },

  async 'a property with a signed report cannot be deleted'({ owner }) {
    const draft = await createDraft(owner);
    await pushOps(owner, ...buildSigningOps(draft).ops);

    assert.deepEqual(
      await pushOps(owner, buildOp('property', draft.propertyId, { op: 'delete' })),
      ['property_has_reports'],
    );
  },

  async 'an edit that arrives after signing asks its author'({ owner, member }) {
    const draft = await createDraft(owner);
    await pushOps(owner, ...buildSigningOps(draft).ops);

    assert.deepEqual(await pushOps(member, buildEditOp(draft.itemId, 'name', 'Sol')), [
      'status: draft | signed',
    ]);
  },

  async 'signing that arrives after an unseen edit asks its author'({ owner, member }) {
    const draft = await createDraft(owner);
    await pushOps(member, buildEditOp(draft.itemId, 'name', 'Sol'));

    assert.deepEqual(await pushOps(owner, ...buildSigningOps(draft).ops), [
      'status: ready | draft',
    ]);
    assert.equal((await pullRow(owner, draft.reportId)).status, 'signed');
  },

  async 'a signature revives a deleted report'({ owner, member }) {
    const draft = await createDraft(member);
    await pushOps(owner, buildOp('report', draft.reportId, { op: 'delete' }));

    await pushOps(member, ...buildSigningOps(draft).ops);

    const { status, deleted } = await pullRow(owner, draft.reportId);
    assert.deepEqual([status, deleted], ['signed', false]);
  },

  async 'a reopen removes the signatures that its user saw'({ owner }) {
    const signing = buildSigningOps(await createDraft(owner));

    await pushOps(owner, ...signing.ops, signing.buildReopenOp([signing.signatureId]));

    assert.equal((await pullRow(owner, signing.signatureId)).deleted, true);
  },

  async 'a reopen leaves an unseen signature in place'({ owner, member }) {
    const signing = buildSigningOps(await createDraft(owner));
    await pushOps(owner, ...signing.ops);

    assert.deepEqual(await pushOps(member, signing.buildReopenOp([])), ['status: draft | signed']);
  },

  async 'the first of two signed snapshots stands'({ owner, member }) {
    const draft = await createDraft(owner);
    const [first, second] = [buildSigningOps(draft), buildSigningOps(draft)];
    await pushOps(owner, ...first.ops);

    const problems = await pushOps(member, ...second.ops);

    assert.deepEqual(
      [...new Set(problems)],
      [`snapshotId: ${second.snapshotId} | ${first.snapshotId}`],
    );
  },
};
