import { groupBy, isEqual, pick } from 'es-toolkit';

import { classifyItemName } from '@/features/catalog';
import {
  createRecords,
  findRecord,
  type Item,
  type Transaction,
  updateRecord,
  updateRecords,
} from '@/services/database';

import type { ItemChange, ItemValues } from '../domain/itemChanges';
import { getNextOrder } from './order';
import { listRoomItems } from './queries';

/** Derives the values from the stored item, so that quick successive taps all count. */
export async function editItem(
  transaction: Transaction,
  itemId: string,
  getValues: (item: Item) => ItemValues,
): Promise<void> {
  const item = await findRecord(transaction, 'item', itemId);
  if (item) await updateRecord(transaction, 'item', itemId, getValues(item));
}

/** Writes the items that get the same values in one statement. */
export async function applyItemChanges(
  transaction: Transaction,
  changes: ItemChange[],
): Promise<void> {
  for (const group of Object.values(groupBy(changes, ({ values }) => JSON.stringify(values)))) {
    const itemIds = group.map(({ item }) => item.id);
    await updateRecords(transaction, 'item', itemIds, group[0]!.values);
  }
}

/** Restores the fields that still hold the value of `changes`, and keeps later edits. */
export async function revertItemChanges(
  transaction: Transaction,
  roomId: string,
  changes: ItemChange[],
): Promise<void> {
  const changesByItemId = new Map(changes.map((change) => [change.item.id, change]));
  const reversals = (await listRoomItems(transaction, roomId)).flatMap((item) => {
    const change = changesByItemId.get(item.id);
    if (!change) return [];
    const fields = Object.keys(change.values) as (keyof ItemValues)[];
    const uneditedFields = fields.filter((field) => isEqual(item[field], change.values[field]));
    return [{ item, values: pick(change.item, uneditedFields) }];
  });
  await applyItemChanges(transaction, reversals);
}

/** Appends items without a condition. Returns their ids. */
export async function addItems(
  transaction: Transaction,
  roomId: string,
  names: string[],
): Promise<string[]> {
  const firstOrder = getNextOrder(await listRoomItems(transaction, roomId));
  return createRecords(
    transaction,
    'item',
    names.map((name, index) => ({ ...classifyItemName(name), roomId, order: firstOrder + index })),
  );
}
