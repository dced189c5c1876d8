/** The nine columns of the grid and of the PDF. */
export const COLUMNS = [
  'rowNumber',
  'date',
  'reference',
  'description',
  'category',
  'payment',
  'deposit',
  'cleared',
  'balance',
] as const;

export type Column = (typeof COLUMNS)[number];
