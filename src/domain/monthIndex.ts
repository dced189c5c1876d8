/** Converts between row indexes and months. `summaries` is oldest first. */
import type {MonthSummary} from './balances';
import type {IsoMonth} from './dates';

/** Returns the month of the row at `rowIndex` and the row's offset in it, or undefined past the last row. */
export function findMonthOffset(
  summaries: readonly MonthSummary[],
  rowIndex: number,
): {month: IsoMonth; offset: number} | undefined {
  let offset = rowIndex;
  for (const {month, entryCount} of summaries) {
    if (offset < entryCount) {
      return {month, offset};
    }
    offset -= entryCount;
  }
  return undefined;
}

export function countRowsInMonth(
  summaries: readonly MonthSummary[],
  month: IsoMonth,
): number {
  return summaries.find(summary => summary.month === month)?.entryCount ?? 0;
}

export function countRowsBeforeMonth(
  summaries: readonly MonthSummary[],
  month: IsoMonth,
): number {
  return summaries
    .filter(summary => summary.month < month)
    .reduce((rowCount, summary) => rowCount + summary.entryCount, 0);
}
