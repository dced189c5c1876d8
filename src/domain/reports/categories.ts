import type {DateRange} from '../dates';
import type {EntryFilter} from '../entryFilter';

export const DIRECTIONS = ['out', 'in'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface CategoryTotal {
  direction: Direction;
  /** The most used spelling among those that differ only in case; '' for uncategorized entries. */
  category: string;
  amountMinor: number;
}

/**
 * Splits descending `totals` into the `namedCount` largest named categories
 * plus the uncategorized line, and the remainder. A remainder of one is listed instead.
 */
export function splitCategoryTotals(
  totals: readonly CategoryTotal[],
  namedCount: number,
) {
  const named = totals.filter(({category}) => category !== '');
  const uncategorized = totals.filter(({category}) => category === '');
  const splitIndex =
    named.length === namedCount + 1 ? named.length : namedCount;
  return {
    listed: [...named.slice(0, splitIndex), ...uncategorized],
    remainder: named.slice(splitIndex),
  };
}

export function sumCategoryTotals(totals: readonly CategoryTotal[]): number {
  return totals.reduce((sum, {amountMinor}) => sum + amountMinor, 0);
}

/** Matches exactly the entries that a category's total counts. */
export function buildCategoryFilter(
  {direction, category}: CategoryTotal,
  range: DateRange,
): EntryFilter {
  return {
    range,
    category,
    types: direction === 'in' ? ['deposit'] : ['withdrawal', 'payment'],
    isTransfer: false,
  };
}
