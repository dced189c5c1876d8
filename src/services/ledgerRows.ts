/** Reads the rows of a ledger a window at a time. An index counts the rows that match the filter, from 0. */
import {parseSearchAmount} from '../domain/amountInput';
import {
  sumTotals,
  type EntryTotals,
  type LedgerRow,
  type MonthSummary,
} from '../domain/balances';
import {getCurrency} from '../domain/currencies';
import {
  EMPTY_FILTER,
  isFilterActive,
  type EntryFilter,
} from '../domain/entryFilter';
import type {Ledger} from '../domain/model';
import type {SearchCriteria} from '../ports/searchQueries';
import type {StorageSession} from '../ports/storage';
import {getEntry, getLedger} from './recordReads';
import {attachConsecutivePositions, attachRowPositions} from './rowPositions';
import type {ServiceContext} from './serviceContext';

export const ROW_WINDOW_SIZE = 120;

export interface RowWindowRequest {
  filter?: EntryFilter;
  /** The window is centered on this index. Undefined selects the newest rows. */
  centerIndex?: number;
}

export interface RowWindow {
  /** Of all the rows that match, not only of those in the window. */
  matchTotals: EntryTotals;
  matchMonths: readonly MonthSummary[];
  /** The index of `rows[0]`. */
  startIndex: number;
  /** At most ROW_WINDOW_SIZE rows, with their numbers and balances in the unfiltered ledger. */
  rows: LedgerRow[];
}

function toSearchCriteria(
  context: ServiceContext,
  ledger: Ledger,
  filter: EntryFilter,
): SearchCriteria {
  return {
    ...filter,
    ledgerId: ledger.id,
    textAmountMinor: parseSearchAmount(
      filter.text ?? '',
      getCurrency(ledger.currency),
      context.locale,
    ),
  };
}

/** Runs inside the caller's read, so that the rows and the caller's other figures come from one state. */
export async function getRowWindow(
  context: ServiceContext,
  session: StorageSession,
  ledger: Ledger,
  {filter = EMPTY_FILTER, centerIndex = Infinity}: RowWindowRequest,
): Promise<RowWindow> {
  const criteria = toSearchCriteria(context, ledger, filter);
  const matchMonths = await session.searchQueries.listMatchSummaries(criteria);
  const matchTotals = sumTotals(matchMonths);
  const limit = Math.min(ROW_WINDOW_SIZE, matchTotals.entryCount);
  const startIndex = Math.max(
    0,
    Math.min(
      Math.floor(centerIndex) - ROW_WINDOW_SIZE / 2,
      matchTotals.entryCount - limit,
    ),
  );
  const entries = await session.searchQueries.listMatches(criteria, {
    startIndex,
    limit,
  });
  const rows = isFilterActive(filter)
    ? await attachRowPositions(session, ledger, entries)
    : await attachConsecutivePositions(session, ledger, entries);
  return {matchTotals, matchMonths, startIndex, rows};
}

/** Returns the index of an entry, or undefined when `filter` hides it. */
export function findRowIndex(
  context: ServiceContext,
  entryId: string,
  filter: EntryFilter,
): Promise<number | undefined> {
  return context.storage.runRead(async ({repository, searchQueries}) => {
    const entry = await getEntry(repository, entryId);
    const criteria = toSearchCriteria(
      context,
      await getLedger(repository, entry.ledgerId),
      filter,
    );
    return searchQueries.findMatchIndex(criteria, entry);
  });
}
