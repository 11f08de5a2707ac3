import { union } from 'es-toolkit';

import { getCatalogItem } from '@/features/catalog';
import type { Item } from '@/services/database';

/** Offered for an item that is not in the catalog. */
const GENERAL_DEFECTS = ['marks', 'stain', 'scratch', 'dent', 'crack'];

/** The chips that suit an item, followed by the values that it already has. */
export function getItemOptions(item: Item) {
  const catalogItem = getCatalogItem(item.catalogKey);
  return {
    materials: union<string>(catalogItem?.materials ?? [], item.materials),
    defects: union<string>(catalogItem?.defects ?? GENERAL_DEFECTS, item.defects),
    hasWorkingOrder: (catalogItem?.hasWorkingOrder ?? true) || item.workingOrder !== null,
  };
}

/** True when the condition implies a defect that nothing describes yet. */
export function lacksDefectDescription(item: Item): boolean {
  const { condition, moveIn } = item;
  if (condition === null || condition === 'new' || condition === 'good') return false;
  if (item.isMissing || condition === moveIn?.condition) return false;
  const hasNewDefect = item.defects.some((defect) => !moveIn?.defects.includes(defect));
  const hasNewText = item.description !== '' && item.description !== moveIn?.description;
  return !hasNewDefect && !hasNewText;
}
