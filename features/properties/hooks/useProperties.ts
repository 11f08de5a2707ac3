import { eq } from 'drizzle-orm';

import { useLiveQuery } from '@/hooks';
import { properties, type Property } from '@/services/database';
import { sortByText } from '@/utils/search';

export function getPropertySearchText(property: Property): string {
  return [property.addressLine1, property.addressLine2, property.postcode, property.city].join(' ');
}

/** Sorted by street, so that `2 rue Neuve` and `14 rue Neuve` are neighbours. */
export function useProperties(): Property[] | undefined {
  return useLiveQuery(['properties'], async (queries) =>
    sortByText(
      await queries.select().from(properties).where(eq(properties.deleted, false)),
      ({ addressLine1 }) =>
        addressLine1.replace(
          /^(\d+)(.*)/,
          (_, number: string, street: string) => `${street} ${number.padStart(5, '0')}`,
        ),
    ),
  );
}
