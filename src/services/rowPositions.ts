/**
 * Derives row numbers and running balances from the month summaries, reading no
 * entry outside the rows' own months. It counts back from the end of a month,
 * so that the newest rows cost the least however large their month is.
 */
import {
  calculateRunningBalances,
  getNetAmount,
  getSignedAmount,
  type LedgerPosition,
  type LedgerRow,
  type MonthSummary,
} from '../domain/balances';
import {getMonth, getMonthRange, type IsoMonth} from '../domain/dates';
import {getKeyAfterDate} from '../domain/entryFields';
import type {Entry, Ledger} from '../domain/model';
import type {EntryInterval} from '../ports/searchQueries';
import type {StorageSession} from '../ports/storage';

/** Maps each month to the position of its last entry. */
function calculateMonthEndPositions(
  ledger: Ledger,
  summaries: readonly MonthSummary[],
): Map<IsoMonth, LedgerPosition> {
  const positions = new Map<IsoMonth, LedgerPosition>();
  let rowNumber = 0;
  let runningBalanceMinor = ledger.openingBalanceMinor;
  for (const summary of summaries) {
    rowNumber += summary.entryCount;
    runningBalanceMinor += getNetAmount(summary);
    positions.set(summary.month, {rowNumber, runningBalanceMinor});
  }
  return positions;
}

/** Returns the interval that starts after `entry` and ends with `nextEntry` or with the month, whichever is earlier. */
function getFollowingInterval(
  entry: Entry,
  nextEntry: Entry | undefined,
): EntryInterval {
  const month = getMonth(entry.date);
  const through =
    nextEntry && getMonth(nextEntry.date) === month
      ? nextEntry
      : getKeyAfterDate(getMonthRange(month).endDate);
  return {after: entry, through};
}

/** Precondition: `entries` are in ledger order. They need not be consecutive. */
export async function attachRowPositions(
  {repository, searchQueries}: StorageSession,
  ledger: Ledger,
  entries: readonly Entry[],
): Promise<LedgerRow[]> {
  const positionsByMonth = calculateMonthEndPositions(
    ledger,
    await repository.listMonthSummaries(ledger.id),
  );
  const newestFirstEntries = [...entries].reverse();
  const intervalSums = await searchQueries.sumIntervals(
    ledger.id,
    newestFirstEntries.map((entry, index) =>
      getFollowingInterval(entry, newestFirstEntries[index - 1]),
    ),
  );

  const rows = newestFirstEntries.map((entry, index) => {
    const month = getMonth(entry.date);
    const intervalEnd = positionsByMonth.get(month);
    const sum = intervalSums[index];
    if (!intervalEnd || !sum) {
      throw new Error(
        `entry "${entry.id}" must be stored in ledger "${ledger.id}"`,
      );
    }
    const row = {
      ...entry,
      rowNumber: intervalEnd.rowNumber - sum.entryCount,
      runningBalanceMinor: intervalEnd.runningBalanceMinor - sum.netMinor,
    };
    positionsByMonth.set(month, row);
    return row;
  });
  return rows.reverse();
}

/** Precondition: `entries` are consecutive, so that only the last needs a query. */
export async function attachConsecutivePositions(
  session: StorageSession,
  ledger: Ledger,
  entries: readonly Entry[],
): Promise<LedgerRow[]> {
  const [lastRow] = await attachRowPositions(
    session,
    ledger,
    entries.slice(-1),
  );
  if (!lastRow) {
    return [];
  }
  const netMinor = entries.reduce(
    (sum, entry) => sum + getSignedAmount(entry),
    0,
  );
  return calculateRunningBalances(
    {
      rowNumber: lastRow.rowNumber - entries.length,
      runningBalanceMinor: lastRow.runningBalanceMinor - netMinor,
    },
    entries,
  );
}
