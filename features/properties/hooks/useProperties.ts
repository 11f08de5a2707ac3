import { eq } from 'drizzle-orm';

import { useLiveQuery } from '@/hooks';
import { properties, type Property } from '@/services/database';

import { sortByStreet } from '../domain/sortByStreet';

export function getPropertySearchText(property: Property): string {
  return [property.addressLine1, property.addressLine2, property.postcode, property.city].join(' ');
}

export function useProperties(): Property[] | undefined {
  return useLiveQuery(['properties'], async (queries) =>
    sortByStreet(await queries.select().from(properties).where(eq(properties.deleted, false))),
  );
}
