/** Puts a file's rows oldest first, and finds the order in which its balance column runs. */
import {compareBalances, type BalanceComparison} from './balanceCheck';
import {groupByKey} from './collections';
import type {ImportRow, Sign} from './importModel';

/** Rows of one date keep their order. */
function sortByDate(rows: readonly ImportRow[]): ImportRow[] {
  const rowsByDate = groupByKey(rows, row => row.fields.date);
  return [...rowsByDate.keys()]
    .sort()
    .flatMap(date => rowsByDate.get(date) ?? []);
}

/** Returns a positive number when the dates mostly rise, and a negative one when they mostly fall. */
function measureDateTrend(rows: readonly ImportRow[]): number {
  let trend = 0;
  rows.forEach(({fields: {date}}, index) => {
    const previousDate = rows[index - 1]?.fields.date ?? date;
    trend += Number(date > previousDate) - Number(date < previousDate);
  });
  return trend;
}

/** `expectedSign` is the sign of the balance column unless its values prove the opposite. */
export function orderRows(
  fileRows: readonly ImportRow[],
  expectedSign: Sign,
): {rows: ImportRow[]; balances: BalanceComparison} {
  const reversedRows = [...fileRows].reverse();
  const countMismatches = (sequence: readonly ImportRow[]) =>
    compareBalances(sequence, expectedSign).mismatches.length;
  // In a file of one date, only the balances show the direction.
  const trend =
    measureDateTrend(fileRows) ||
    countMismatches(reversedRows) - countMismatches(fileRows);
  const [forwardRows, backwardRows] =
    trend < 0 ? [reversedRows, fileRows] : [fileRows, reversedRows];
  const rows = sortByDate(forwardRows);

  const balances = compareBalances(forwardRows, expectedSign);
  if (balances.mismatches.length === 0) {
    return {rows, balances};
  }
  // Some banks list the newest day first, but each day's rows oldest first.
  const alternative = [
    compareBalances(rows, expectedSign),
    compareBalances(sortByDate(backwardRows), expectedSign),
    compareBalances(forwardRows, expectedSign === 1 ? -1 : 1),
  ].find(({mismatches}) => mismatches.length * 2 < balances.mismatches.length);
  return {rows, balances: alternative ?? balances};
}
