import { isEqual, pickBy } from 'es-toolkit';

/**
 * Returns the fields that the user changed in a form. Saving only those keeps what another
 * device changed while the form was open.
 */
export function pickChangedFields<Fields extends object>(
  initial: Fields,
  edited: Fields,
): Partial<Fields> {
  return pickBy(edited, (value, field) => !isEqual(value, initial[field as keyof Fields]));
}
