import { eq } from 'drizzle-orm';

import {
  type EntityFields,
  entityTables,
  type Transaction,
  updateRecord,
  type WritableEntity,
} from '@/services/database';

export type FieldReference = {
  [Name in WritableEntity]: { entity: Name; id: string; field: keyof EntityFields<Name> };
}[WritableEntity];

/**
 * Queues the edit with `baseValue`, the last value that the user saw, as its base. If a remote
 * value arrived during typing, the server then reports a conflict instead of overwriting it.
 */
export async function saveTypedValue(
  transaction: Transaction,
  { entity, id, field }: FieldReference,
  value: unknown,
  baseValue: unknown,
): Promise<void> {
  if (value === baseValue) return;
  if (baseValue !== undefined) {
    const table = entityTables[entity];
    await transaction
      .update(table)
      .set({ [field]: baseValue })
      .where(eq(table.id, id));
  }
  await updateRecord(transaction, entity, id, { [field]: value });
}
