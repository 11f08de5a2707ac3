/** A reloaded web address gives a list back as one comma-separated string. */
export function parseIdList(parameter: string[] | string | undefined): string[] {
  return String(parameter ?? '')
    .split(',')
    .filter(Boolean);
}
