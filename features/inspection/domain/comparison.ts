import { difference, round, xor } from 'es-toolkit';

import { conditions, type Item, type KeyEntry } from '@/services/database';

import type { ItemState } from './itemDescription';

export type ItemComparison =
  /** The item has no condition yet. */
  | 'pending'
  | 'same'
  | 'missing'
  | 'added'
  | 'degraded'
  /** Only the quantity is lower. */
  | 'fewer'
  | 'improved'
  | 'changed';

type ComparableItem = ItemState & Pick<Item, 'moveIn' | 'isMissing'>;

/** False for a move-out that has no move-in report to compare with. */
export function hasMoveInBaseline(reportItems: Pick<Item, 'moveIn'>[]): boolean {
  return reportItems.some((item) => item.moveIn !== null);
}

/** Positive when the condition is worse than at move-in, and 0 when either is unknown. */
function getConditionDrop(current: ItemState, moveIn: ItemState): number {
  if (!current.condition || !moveIn.condition) return 0;
  return conditions.indexOf(current.condition) - conditions.indexOf(moveIn.condition);
}

function isDegraded(current: ItemState, moveIn: ItemState): boolean {
  return (
    getConditionDrop(current, moveIn) > 0 ||
    difference(current.defects, moveIn.defects).length > 0 ||
    (current.workingOrder === 'not_working' && moveIn.workingOrder !== 'not_working')
  );
}

/** A detail that is left blank at move-out is not a difference. */
function hasDifferentDetails(current: ItemState, moveIn: ItemState): boolean {
  const description = current.description.trim();
  return (
    current.quantity !== moveIn.quantity ||
    (description !== '' && description !== moveIn.description.trim()) ||
    (current.materials.length > 0 &&
      moveIn.materials.length > 0 &&
      xor(current.materials, moveIn.materials).length > 0) ||
    (current.cleanliness === 'to_clean' && moveIn.cleanliness !== 'to_clean')
  );
}

function isImproved(current: ItemState, moveIn: ItemState): boolean {
  return (
    getConditionDrop(current, moveIn) < 0 ||
    (current.workingOrder === 'working' && moveIn.workingOrder === 'not_working')
  );
}

/** Compares an item of a move-out for which `hasMoveInBaseline` is true. */
export function compareItem(item: ComparableItem): ItemComparison {
  const { moveIn } = item;
  if (item.isMissing) return 'missing';
  if (!moveIn) return 'added';
  if (!item.condition) return 'pending';
  if (isDegraded(item, moveIn)) return 'degraded';
  if (item.quantity < moveIn.quantity) return 'fewer';
  if (isImproved(item, moveIn)) return 'improved';
  return hasDifferentDetails(item, moveIn) ? 'changed' : 'same';
}

export function isItemChanged(item: ComparableItem): boolean {
  const comparison = compareItem(item);
  return comparison !== 'pending' && comparison !== 'same';
}

/** Negative when the reading is lower than at move-in, and `null` when either is unknown. */
export function getConsumption(value: number | null, previousValue: number | null): number | null {
  return value === null || previousValue === null ? null : round(value - previousValue, 6);
}

/** Negative when keys are missing, and `null` when the move-in count is unknown. */
export function getKeyCountChange(key: Pick<KeyEntry, 'count' | 'previousCount'>): number | null {
  return key.previousCount === null ? null : key.count - key.previousCount;
}
