import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { items, keyEntries, meterReadings, rooms } from '@/services/database';
import { reportImports } from '@/services/database/schema/importing';
import {
  createWorkspace,
  insertItem,
  insertRecord,
  insertReport,
  insertRoom,
  readRecord,
  readTable,
} from '@/testing/factories';

import { acceptImport } from '../data/acceptImport';
import { pairRows } from '../domain/matching';
import { createProposal } from '../domain/proposal';
import { buildImportedItem, buildImportedReport, importedSink } from './factories';

async function createDraft(fields = {}) {
  const workspace = await createWorkspace();
  const reportId = await insertReport(workspace, fields);
  const file = { id: randomUUID(), fileName: 'report.pdf', byteCount: 1, wrappedKey: 'key' };
  await workspace.database.write((transaction) =>
    transaction.insert(reportImports).values({ ...file, reportId, status: 'answered' }),
  );
  return {
    workspace,
    reportId,
    accept: (report = buildImportedReport()) =>
      workspace.database.write((transaction) =>
        acceptImport(transaction, reportId, createProposal(report, randomUUID)),
      ),
    findItem: async (name) =>
      (await readTable(workspace, items)).find((item) => item.name === name),
  };
}

test('a move-in takes the imported condition and description', async () => {
  const { accept, findItem } = await createDraft();

  await accept();

  expect(await findItem('Sol')).toMatchObject({
    condition: 'fair',
    description: 'Parquet rayé',
    source: 'import',
    moveIn: null,
  });
});

test('a condition that the document did not give stays empty', async () => {
  const { accept, findItem } = await createDraft();

  await accept(buildImportedReport([buildImportedItem({ conditionAssessed: false })]));

  expect((await findItem('Sol')).condition).toBeNull();
});

test('a move-out takes the imported state as its move-in value and sets no condition', async () => {
  const { accept, findItem } = await createDraft({ type: 'move_out' });

  await accept();

  expect(await findItem('Sol')).toMatchObject({
    condition: null,
    moveIn: { condition: 'fair', description: 'Parquet rayé' },
  });
});

test('a move-out takes the date, readings and key counts to compare against', async () => {
  const { workspace, reportId, accept } = await createDraft({ type: 'move_out' });
  await insertRecord(workspace, 'meter_reading', { reportId, kind: 'electricity' });

  await accept();

  expect((await readRecord(workspace, 'report', reportId)).moveInReportDate).toBe('2024-03-01');
  expect(await readTable(workspace, meterReadings)).toMatchObject([
    { value: null, previousValue: 18402, previousOffPeakValue: 9117, tariff: 'peak_off_peak' },
  ]);
  expect(await readTable(workspace, keyEntries)).toMatchObject([{ count: 0, previousCount: 2 }]);
});

test('a move-in takes the number of a meter but not its old reading', async () => {
  const { workspace, accept } = await createDraft();

  await accept();

  expect(await readTable(workspace, meterReadings)).toMatchObject([
    { meterNumber: '0412', status: null, value: null, previousValue: null },
  ]);
});

test('an indoor room ends with its three surfaces', async () => {
  const { workspace, accept } = await createDraft();

  await accept();

  const categories = (await readTable(workspace, items)).map((item) => item.category);
  expect(categories.sort()).toEqual(['ceiling', 'equipment', 'floor', 'walls']);
});

test('a blank row of a filled form is left out', async () => {
  const { accept, findItem } = await createDraft();

  await accept(buildImportedReport([buildImportedItem(), { ...importedSink, isBlank: true }]));

  expect(await findItem('Évier')).toBeUndefined();
});

test('an existing item is completed, and keeps what the inspector entered', async () => {
  const { workspace, reportId, accept, findItem } = await createDraft();
  await insertItem(workspace, await insertRoom(workspace, reportId), { condition: 'poor' });

  await accept();

  expect(await readTable(workspace, rooms)).toHaveLength(1);
  expect(await findItem('Sol')).toMatchObject({ condition: 'poor', description: 'Parquet rayé' });
});

test.each(['ready', 'signed', 'issued'])('a %s report is never altered', async (status) => {
  const { workspace, accept } = await createDraft({ status });

  expect(await accept()).toBe(false);
  expect(await readTable(workspace, rooms)).toEqual([]);
});

test('no existing row is paired with two proposals', () => {
  const createRows = (names) => names.map((name) => ({ id: randomUUID(), name }));
  const rows = fc.array(fc.constantFrom('a', 'b', 'c')).map(createRows);
  fc.assert(
    fc.property(rows, rows, (proposed, existing) => {
      const pairs = pairRows(proposed, existing, [(a, b) => a.name === b.name, () => true]);

      expect(new Set(pairs.values()).size).toBe(Math.min(proposed.length, existing.length));
    }),
  );
});

test('a double tap on Accept adds no second copy of rooms that share a name', async () => {
  const { workspace, accept } = await createDraft();
  const room = { name: 'Bedroom', roomType: 'bedroom', items: [buildImportedItem()] };
  const report = { ...buildImportedReport(), rooms: [room, room] };

  await Promise.all([accept(report), accept(report)]);

  expect(await readTable(workspace, rooms)).toHaveLength(2);
});
