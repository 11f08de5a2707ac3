import { type Entity, type EntityRow, findRecord } from '@/services/database';

import { useLiveQuery } from './useLiveQuery';

/** Returns `undefined` while loading, and `null` when the record is absent or deleted. */
export function useRecord<Name extends Entity>(
  entity: Name,
  id: string | null | undefined,
): EntityRow<Name> | null | undefined {
  return useLiveQuery(['record', entity, id], async (queries) => {
    const record = id ? await findRecord(queries, entity, id) : undefined;
    return record && !record.deleted ? record : null;
  });
}
