/** The fields of an item that a move-out compares with their move-in values. */
export const itemStateFields = [
  'condition',
  'quantity',
  'description',
  'materials',
  'defects',
  'cleanliness',
  'workingOrder',
] as const;
