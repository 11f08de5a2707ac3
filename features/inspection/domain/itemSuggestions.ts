import { union } from 'es-toolkit';

import type { Language } from '@/config/i18n';
import { catalog, getRoomType, listItemNames, searchCatalogItems } from '@/features/catalog';
import type { Item } from '@/services/database';

const MAX_SUGGESTION_COUNT = 24;

/** Catalog names that match `query` or, when it is blank, the usual items that the room lacks. */
export function suggestItemNames(
  query: string,
  roomType: string,
  roomItems: Item[],
  language: Language,
): string[] {
  if (query.trim() !== '') {
    const matches = searchCatalogItems(query, language).slice(0, MAX_SUGGESTION_COUNT);
    return matches.map((item) => item.name[language]);
  }
  const { defaultItems, furnitureItems } = getRoomType(roomType);
  const specificKeys = catalog.items
    .filter((item) => (item.roomTypes as string[]).includes(roomType))
    .map((item) => item.key);
  const absentKeys = union([...defaultItems, ...furnitureItems], specificKeys).filter(
    (key) => !roomItems.some((item) => item.catalogKey === key),
  );
  return listItemNames(absentKeys.slice(0, MAX_SUGGESTION_COUNT), language);
}
