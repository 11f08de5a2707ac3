import { keyBy, once, sortBy } from 'es-toolkit';

import type { Language } from '@/config/i18n';
import catalogData from '@/services/api/generated/catalog.json';
import type { Condition, Item } from '@/services/database';
import { createSearchMatcher, normalizeSearchText } from '@/utils/search';

export const catalog = catalogData;

export type CatalogItem = (typeof catalog.items)[number];
export type CatalogRoomType = (typeof catalog.roomTypes)[number];

const itemsByKey = keyBy(catalog.items, (item) => item.key);
const roomTypesByKey = keyBy(catalog.roomTypes, (roomType) => roomType.key);
const materialsByKey = keyBy(catalog.materials, (material) => material.key);
const defectsByKey = keyBy(catalog.defects, (defect) => defect.key);
const conditionsByKey = keyBy(catalog.conditions, (condition) => condition.key);

/** A name takes priority over another item's synonym. */
const getItemsByName = once(() => {
  const toEntries = (item: CatalogItem, names: string[]) =>
    names.map((name) => [normalizeSearchText(name), item] as const);
  return new Map([
    ...catalog.items.flatMap((item) => toEntries(item, [...item.synonyms.en, ...item.synonyms.fr])),
    ...catalog.items.flatMap((item) => toEntries(item, [item.name.en, item.name.fr])),
  ]);
});

export function getCatalogItem(key: string | null): CatalogItem | undefined {
  return key === null ? undefined : itemsByKey[key];
}

export function findCatalogItemByName(name: string): CatalogItem | undefined {
  return getItemsByName().get(normalizeSearchText(name));
}

export function getRoomType(key: string): CatalogRoomType {
  return roomTypesByKey[key] ?? roomTypesByKey.other!;
}

export function getMaterialName(key: string, language: Language): string {
  return materialsByKey[key]?.name[language] ?? key;
}

export function getDefectName(key: string, language: Language): string {
  return defectsByKey[key]?.name[language] ?? key;
}

export function getConditionName(condition: Condition, language: Language): string {
  return conditionsByKey[condition]!.name[language];
}

export function getConditionShortName(condition: Condition, language: Language): string {
  return conditionsByKey[condition]!.shortName[language];
}

/** The fields of a new item with any name. A known name also gives its catalog key. */
export function classifyItemName(name: string): Pick<Item, 'name' | 'catalogKey' | 'category'> {
  const catalogItem = findCatalogItemByName(name);
  return {
    name: name.trim(),
    catalogKey: catalogItem?.key ?? null,
    category: (catalogItem?.category ?? 'equipment') as Item['category'],
  };
}

/** Items whose name or synonym contains `query`, with the names that start with it first. */
export function searchCatalogItems(query: string, language: Language): CatalogItem[] {
  const matchesQuery = createSearchMatcher(query);
  const prefix = normalizeSearchText(query);
  const matches = catalog.items.filter((item) =>
    [item.name[language], ...item.synonyms[language]].map(normalizeSearchText).some(matchesQuery),
  );
  return sortBy(matches, [(item) => !normalizeSearchText(item.name[language]).startsWith(prefix)]);
}

export const surfaceCategories = ['floor', 'walls', 'ceiling'] as const;

/** The surfaces that an indoor room must have and that `items` lacks. */
export function listMissingSurfaces(roomType: string, items: { category?: string }[]) {
  if (!getRoomType(roomType).isIndoor) return [];
  return surfaceCategories.filter((surface) => !items.some((item) => item.category === surface));
}

/** Prepends the surfaces that an indoor room must have and that `itemNames` lacks. */
export function addRequiredSurfaces(
  itemNames: string[],
  roomType: string,
  language: Language,
): string[] {
  const missingSurfaces = listMissingSurfaces(roomType, itemNames.map(classifyItemName));
  return [...listItemNames(missingSurfaces, language), ...itemNames];
}

export function listItemNames(itemKeys: string[], language: Language): string[] {
  return itemKeys.map((key) => itemsByKey[key]!.name[language]);
}
