import fc from 'fast-check';

import { markDifferences } from '../domain/differences';
import { rebaseRow } from '../domain/rebase';
import { createSharedDraft, syncInOrder } from './devices';

const fieldValues = {
  name: fc.constantFrom('Sol', 'Mur'),
  description: fc.string({ maxLength: 2 }),
  quantity: fc.integer({ min: 1, max: 3 }),
};
const rows = fc.record(fieldValues, { noNullPrototype: true });
const edits = fc.record(fieldValues, { requiredKeys: [], noNullPrototype: true });

test('a rebased row has the last pending value of each field, and the remote value of the others', () => {
  fc.assert(
    fc.property(rows, rows, fc.array(edits), (remoteRow, localRow, payloads) => {
      const ops = payloads.map((payload) => ({
        entity: 'item',
        op: 'upsert',
        payload,
        basePayload: {},
      }));

      expect(rebaseRow(remoteRow, localRow, ops, [])).toEqual(
        Object.assign({}, remoteRow, ...payloads),
      );
    }),
  );
});

test('two devices converge under any order of edits, syncs and choices', async () => {
  const steps = fc.array(fc.record({ deviceIndex: fc.nat(1), edit: edits, syncs: fc.boolean() }), {
    maxLength: 8,
  });
  await fc.assert(
    fc.asyncProperty(steps, fc.constantFrom('local', 'remote'), async (plannedSteps, side) => {
      const { first, second, itemId } = await createSharedDraft();
      const devices = [first, second];
      for (const { deviceIndex, edit, syncs } of plannedSteps) {
        await devices[deviceIndex].update('item', itemId, edit);
        if (syncs) await devices[deviceIndex].sync();
      }

      for (const device of devices) {
        await device.sync();
        const conflictCount = (await device.listConflicts()).length;
        for (let count = 0; count < conflictCount; count += 1) await device.resolve(side);
        await device.sync();
      }
      await syncInOrder(first, second);

      const { updatedAt, ...item } = await first.read('item', itemId);
      expect(await second.read('item', itemId)).toMatchObject(item);
    }),
    { numRuns: 30 },
  );
});

test('marking differences keeps the text whole', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (text, otherText) => {
      expect(
        markDifferences(text, otherText)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
  );
});
