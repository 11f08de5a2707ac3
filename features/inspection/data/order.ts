/** The `order` of a record appended to `sortedRecords`. */
export function getNextOrder(sortedRecords: { order: number }[]): number {
  return (sortedRecords.at(-1)?.order ?? -1) + 1;
}
