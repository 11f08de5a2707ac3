import {
  createRecord,
  findRecord,
  type KeyEntry,
  type Transaction,
  updateRecord,
} from '@/services/database';

import { getNextOrder } from './order';
import { listKeys } from './queries';

/** Returns the existing entry instead of a second identical one, as after a double tap. */
export async function addKey(
  transaction: Transaction,
  reportId: string,
  key: Pick<KeyEntry, 'label' | 'purpose'>,
): Promise<string> {
  const keys = await listKeys(transaction, reportId);
  const duplicate = keys.find(
    ({ label, purpose }) => label === key.label && purpose === key.purpose,
  );
  return (
    duplicate?.id ??
    createRecord(transaction, 'key_entry', { ...key, reportId, order: getNextOrder(keys) })
  );
}

/** Adds to the stored count, so that quick successive taps all count. */
export async function changeKeyCount(
  transaction: Transaction,
  keyId: string,
  offset: number,
): Promise<void> {
  const key = await findRecord(transaction, 'key_entry', keyId);
  if (!key) return;
  await updateRecord(transaction, 'key_entry', keyId, { count: Math.max(0, key.count + offset) });
}

export async function setKeyCounts(
  transaction: Transaction,
  keys: KeyEntry[],
  getCount: (key: KeyEntry) => number,
): Promise<void> {
  for (const key of keys) {
    await updateRecord(transaction, 'key_entry', key.id, { count: getCount(key) });
  }
}
