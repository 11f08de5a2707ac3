import {
  createRecord,
  type EntityFields,
  updateRecord,
  type WritableEntity,
} from '@/services/database';
import { pickChangedFields } from '@/utils/pickChangedFields';

import { useWrite } from './useWrite';

type Submission<Name extends WritableEntity> = {
  /** Absent for a new record. */
  id?: string;
  initialFields: EntityFields<Name>;
  fields: EntityFields<Name>;
};

/** Returns a function that saves a form's record and resolves with its id, or `null` on failure. */
export function useSaveForm<Name extends WritableEntity>(entity: Name) {
  const write = useWrite();
  return async ({ id, initialFields, fields }: Submission<Name>): Promise<string | null> => {
    const result = await write(async (transaction) => {
      if (!id) return createRecord(transaction, entity, fields);
      await updateRecord(transaction, entity, id, pickChangedFields(initialFields, fields));
      return id;
    });
    return result.isSaved ? result.value : null;
  };
}
