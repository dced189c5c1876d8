/** Derives row numbers and running balances from the month summaries, reading no entry outside the rows' own months. */
import {
  getNetAmount,
  type LedgerPosition,
  type LedgerRow,
  type MonthSummary,
} from '../domain/balances';
import {getMonth, getMonthRange, type IsoMonth} from '../domain/dates';
import {getKeyBeforeDate} from '../domain/entryFields';
import type {Entry, Ledger} from '../domain/model';
import type {EntryInterval} from '../ports/searchQueries';
import type {StorageSession} from '../ports/storage';

/** Maps each month to the position before its first entry. */
function calculateMonthStartPositions(
  ledger: Ledger,
  summaries: readonly MonthSummary[],
): Map<IsoMonth, LedgerPosition> {
  const positions = new Map<IsoMonth, LedgerPosition>();
  let rowNumber = 0;
  let runningBalanceMinor = ledger.openingBalanceMinor;
  for (const summary of summaries) {
    positions.set(summary.month, {rowNumber, runningBalanceMinor});
    rowNumber += summary.entryCount;
    runningBalanceMinor += getNetAmount(summary);
  }
  return positions;
}

function isInSameMonth(previousEntry: Entry, entry: Entry): boolean {
  return getMonth(previousEntry.date) === getMonth(entry.date);
}

/** Returns the interval that ends with `entry` and starts after `previousEntry` or with the month, whichever is later. */
function getPrecedingInterval(
  entry: Entry,
  previousEntry: Entry | undefined,
): EntryInterval {
  const after =
    previousEntry && isInSameMonth(previousEntry, entry)
      ? previousEntry
      : getKeyBeforeDate(getMonthRange(getMonth(entry.date)).startDate);
  return {after, through: entry};
}

/** Precondition: `entries` are in ledger order. They need not be consecutive. */
export async function attachRowPositions(
  {repository, searchQueries}: StorageSession,
  ledger: Ledger,
  entries: readonly Entry[],
): Promise<LedgerRow[]> {
  const monthStartPositions = calculateMonthStartPositions(
    ledger,
    await repository.listMonthSummaries(ledger.id),
  );
  const intervalSums = await searchQueries.sumIntervals(
    ledger.id,
    entries.map((entry, index) =>
      getPrecedingInterval(entry, entries[index - 1]),
    ),
  );

  const rows: LedgerRow[] = [];
  entries.forEach((entry, index) => {
    const previousRow = rows[index - 1];
    const start =
      previousRow && isInSameMonth(previousRow, entry)
        ? previousRow
        : monthStartPositions.get(getMonth(entry.date));
    const sum = intervalSums[index];
    if (!start || !sum) {
      throw new Error(
        `entry "${entry.id}" must be stored in ledger "${ledger.id}"`,
      );
    }
    rows.push({
      ...entry,
      rowNumber: start.rowNumber + sum.entryCount,
      runningBalanceMinor: start.runningBalanceMinor + sum.netMinor,
    });
  });
  return rows;
}
