import { omit } from 'es-toolkit';

import type { Condition, EntityFields, Item, MoveInState } from '@/services/database';

export type ItemValues = Partial<EntityFields<'item'>>;
export type ItemChange = { item: Item; values: ItemValues };
export type ItemMaterials = Pick<Item, 'catalogKey' | 'materials'>;

export function isItemAnswered(item: Pick<Item, 'condition' | 'isMissing'>): boolean {
  return item.condition !== null || item.isMissing;
}

/** Replaces everything that was entered at move-out. */
export function getMoveInValues(moveIn: MoveInState): ItemValues {
  return { ...omit(moveIn, ['mediaIds']), isMissing: false };
}

/** Takes the move-in value of each blank field, and keeps what the inspector entered. */
function fillFromMoveIn(item: Item, moveIn: MoveInState): ItemValues {
  return {
    condition: moveIn.condition,
    description: item.description || moveIn.description,
    materials: item.materials.length > 0 ? item.materials : moveIn.materials,
    defects: item.defects.length > 0 ? item.defects : moveIn.defects,
    cleanliness: item.cleanliness ?? moveIn.cleanliness,
    workingOrder: item.workingOrder ?? moveIn.workingOrder,
  };
}

/** Choosing the move-in condition first is the one-tap form of "same as move-in". */
export function getConditionValues(item: Item, condition: Condition): ItemValues {
  const isSameAsMoveIn = item.condition === null && item.moveIn?.condition === condition;
  const values = isSameAsMoveIn && item.moveIn ? fillFromMoveIn(item, item.moveIn) : { condition };
  return { ...values, isMissing: false };
}

export type BulkAction = { type: 'sameAsMoveIn' | 'good'; changes: ItemChange[] };

/** Items that have a move-in condition come first; the others are then offered as good. */
export function planBulkAction(roomItems: Item[]): BulkAction | null {
  const remainingItems = roomItems.filter((item) => !isItemAnswered(item));
  if (remainingItems.length === 0) return null;
  const changes = remainingItems.flatMap((item) =>
    item.moveIn?.condition ? [{ item, values: fillFromMoveIn(item, item.moveIn) }] : [],
  );
  if (changes.length > 0) return { type: 'sameAsMoveIn', changes };
  return {
    type: 'good',
    changes: remainingItems.map((item) => ({ item, values: { condition: 'good' } })),
  };
}

/** Gives items without materials those of the same catalog item in `sourceItems`. */
export function planMaterialReuse(roomItems: Item[], sourceItems: ItemMaterials[]): ItemChange[] {
  const materialsByKey = new Map(
    sourceItems
      .filter((item) => item.catalogKey !== null && item.materials.length > 0)
      .map((item) => [item.catalogKey, item.materials]),
  );
  return roomItems.flatMap((item) => {
    const materials = materialsByKey.get(item.catalogKey);
    return materials && item.materials.length === 0 ? [{ item, values: { materials } }] : [];
  });
}
