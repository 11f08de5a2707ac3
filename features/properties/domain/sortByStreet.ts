import type { Property } from '@/services/database';
import { sortByText } from '@/utils/search';

/** The house number, its optional suffix (`bis`, `B`), and the street. */
const ADDRESS_PATTERN = /^(\d+)\s*(bis\b|ter\b|quater\b|[a-d](?=[\s,]))?(.*)/i;

function getSortText({ addressLine1 }: Property): string {
  const [, number, suffix = '', street] = ADDRESS_PATTERN.exec(addressLine1) ?? [];
  return number ? `${street} ${number.padStart(5, '0')} ${suffix}` : addressLine1;
}

/** Sorts by street, then by house number, so that `2 rue Neuve` precedes `14 rue Neuve`. */
export function sortByStreet(properties: Property[]): Property[] {
  return sortByText(properties, getSortText);
}
