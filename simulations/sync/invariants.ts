import assert from 'node:assert/strict';

import { pick } from 'es-toolkit';

import type { Change } from '@/features/sync/domain/protocol';
import { convertChangeToRow } from '@/features/sync/domain/rebase';
import { deriveStatus } from '@/features/sync/domain/reportStatus';
import {
  type Entity,
  entityTables,
  type FieldValues,
  getParentReference,
  rejectedOps,
  type Signature,
} from '@/services/database';

import type { Edit, History } from './History';
import type { SimulatedDevice } from './SimulatedDevice';

type ServerRows = Record<string, FieldValues & { entity: Entity }>;

export async function checkInvariants(
  devices: SimulatedDevice[],
  changes: Change[],
  history: History,
): Promise<void> {
  const serverRows: ServerRows = Object.fromEntries(
    changes.map((change) => [
      change.entityId,
      { ...convertChangeToRow(change), entity: change.entity },
    ]),
  );
  for (const device of devices) {
    await checkConvergence(device, serverRows);
    await checkEdits(device, serverRows, history);
  }
  checkSignatures(serverRows, history);
}

async function checkConvergence(
  { name, database }: SimulatedDevice,
  serverRows: ServerRows,
): Promise<void> {
  let rowCount = 0;
  for (const table of Object.values(entityTables)) {
    const rows: FieldValues[] = await database.read((queries) => queries.select().from(table));
    rowCount += rows.length;
    for (const { updatedAt, ...row } of rows) {
      const serverRow = pick(serverRows[row.id as string] ?? ({} as FieldValues), Object.keys(row));
      assert.deepEqual({ name, ...row }, { name, ...serverRow });
    }
  }
  assert.equal(rowCount, Object.keys(serverRows).length, `${name} lacks rows of the server.`);
}

function wasDeletionReported(
  edit: Edit,
  id: string | undefined,
  serverRows: ServerRows,
  history: History,
): boolean {
  const row = id && serverRows[id];
  if (!row) return false;
  if (history.reportedDeletions.has(`${edit.deviceName}/${id}`)) return true;
  return wasDeletionReported(edit, getParentReference(row.entity, row)?.id, serverRows, history);
}

/** Every edit is applied, superseded by a user who saw it, or shown to its author. */
async function checkEdits(
  { name, database }: SimulatedDevice,
  serverRows: ServerRows,
  history: History,
): Promise<void> {
  const rejections = await database.read((queries) => queries.select().from(rejectedOps));
  const rejectedValues = new Set(rejections.flatMap(({ payload }) => Object.values(payload)));
  for (const edit of history.edits.filter(({ deviceName }) => deviceName === name)) {
    if (history.replacedValues.has(edit.value) || rejectedValues.has(edit.value)) continue;
    const row = serverRows[edit.id];
    assert.equal(row?.[edit.field], edit.value, `An edit was lost: ${JSON.stringify(edit)}`);
    assert(
      !row.deleted ||
        history.deletedValues.has(edit.value) ||
        wasDeletionReported(edit, edit.id, serverRows, history),
      `A delete silently overrode an edit: ${JSON.stringify(edit)}`,
    );
  }
}

function checkSignatures(serverRows: ServerRows, history: History): void {
  const signatures: Signature[] = [];
  for (const { id } of history.records.filter(({ entity }) => entity === 'signature')) {
    const signature = serverRows[id] as Signature | undefined;
    assert(signature, `Signature ${id} never reached the server.`);
    assert(
      !signature.deleted || history.removedSignatureIds.has(id),
      `Signature ${id} was removed unseen.`,
    );
    if (!signature.deleted) signatures.push(signature);
  }
  for (const report of Object.values(serverRows).filter(({ entity }) => entity === 'report')) {
    const snapshot = serverRows[report.snapshotId as string];
    const standingSignatures = signatures.filter(
      ({ snapshotId }) => snapshotId === report.snapshotId,
    );
    const parties = snapshot && JSON.parse(snapshot.content as string).parties;
    assert.equal(report.status, snapshot ? deriveStatus(parties, standingSignatures) : 'draft');
    assert(!report.deleted || standingSignatures.length === 0, 'A signed report was deleted.');
  }
}
