/** Names are stored in the language that they were picked in. A name that a user wrote stays. */
import type { Language } from '@/config/i18n';
import type { Item, KeyEntry, Room } from '@/services/database';

import { catalog, getCatalogItem, getRoomType } from './catalog';

type Translations = Record<Language, string>;

function translateText(text: string, candidates: Translations[], language: Language): string {
  const match = candidates.find((candidate) => Object.values(candidate).includes(text));
  return match?.[language] ?? text;
}

export function translateItemName(
  { name, catalogKey }: Pick<Item, 'name' | 'catalogKey'>,
  language: Language,
): string {
  const catalogItem = getCatalogItem(catalogKey);
  return catalogItem ? translateText(name, [catalogItem.name], language) : name;
}

/** Keeps the number of a repeated room: `Bedroom 2` gives `Chambre 2`. */
export function translateRoomName(
  { name, roomType }: Pick<Room, 'name' | 'roomType'>,
  language: Language,
): string {
  const baseName = name.replace(/ \d+$/, '');
  const translation = translateText(baseName, [getRoomType(roomType).name], language);
  return translation + name.slice(baseName.length);
}

export function translateKey(
  { label, purpose }: Pick<KeyEntry, 'label' | 'purpose'>,
  language: Language,
): Pick<KeyEntry, 'label' | 'purpose'> {
  const names = catalog.keyTypes.map((keyType) => keyType.name);
  const purposes = catalog.keyTypes.map((keyType) => keyType.purpose);
  return {
    label: translateText(label, names, language),
    purpose: translateText(purpose, purposes, language),
  };
}
