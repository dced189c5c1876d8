/**
 * Month summaries are the index from which every row number and balance is
 * derived. Reading them scans a ledger once. A write of one entry then adjusts
 * the unfiltered summaries; otherwise only the months that a write touched are
 * read again. The cache is in memory only.
 */
import {
  addToSummaries,
  compareMonths,
  negateTotals,
  summarizeEntry,
  type MonthSummary,
} from '../domain/balances';
import {
  getMonth,
  getMonthRange,
  intersectRanges,
  type IsoMonth,
} from '../domain/dates';
import type {Entry} from '../domain/model';
import type {SearchCriteria} from '../ports/searchQueries';
import type {SqlDriver} from '../ports/sqlDriver';
import {buildMatchCondition} from './entrySql';
import {selectMonthSummaries} from './monthSummarySql';

/** The unfiltered summaries and those of the latest filters. */
const MAX_CACHE_ITEMS_PER_LEDGER = 4;

export interface MonthSummaryCache {
  getSummaries(criteria: SearchCriteria): Promise<readonly MonthSummary[]>;
  /** Call after `entry` was stored. */
  addEntry(entry: Entry): void;
  /** Call after `entry` was deleted or overwritten. */
  removeEntry(entry: Entry): void;
  invalidateMonth(entry: Entry): void;
  invalidateLedger(ledgerId: string): void;
  commitChanges(): void;
  /** Invalidates the ledgers that changed since the last commit. */
  rollBackChanges(): void;
}

interface CacheItem {
  conditionKey: string;
  summaries: readonly MonthSummary[];
  staleMonths: Set<IsoMonth>;
}

async function refreshStaleMonths(
  driver: SqlDriver,
  criteria: SearchCriteria,
  item: CacheItem,
): Promise<readonly MonthSummary[]> {
  if (item.staleMonths.size === 0) {
    return item.summaries;
  }
  const summaries = item.summaries.filter(
    ({month}) => !item.staleMonths.has(month),
  );
  for (const month of item.staleMonths) {
    const range = intersectRanges(getMonthRange(month), criteria.range);
    summaries.push(
      ...(await selectMonthSummaries(driver, {...criteria, range})),
    );
  }
  return summaries.sort(compareMonths);
}

function getConditionKey(criteria: SearchCriteria): string {
  return JSON.stringify(buildMatchCondition(criteria));
}

export function createMonthSummaryCache(driver: SqlDriver): MonthSummaryCache {
  /** The items of each ledger, most recently used first. */
  const itemsByLedgerId = new Map<string, CacheItem[]>();
  const uncommittedLedgerIds = new Set<string>();

  function getItemsToChange(ledgerId: string): CacheItem[] {
    uncommittedLedgerIds.add(ledgerId);
    return itemsByLedgerId.get(ledgerId) ?? [];
  }

  /** Only SQL decides whether an entry matches a filter, so a filtered month is read again. */
  function applyChange(ledgerId: string, change: MonthSummary): void {
    const unfilteredKey = getConditionKey({ledgerId});
    for (const item of getItemsToChange(ledgerId)) {
      if (item.conditionKey === unfilteredKey) {
        item.summaries = addToSummaries(item.summaries, change);
      } else {
        item.staleMonths.add(change.month);
      }
    }
  }

  return {
    async getSummaries(criteria) {
      const conditionKey = getConditionKey(criteria);
      const items = itemsByLedgerId.get(criteria.ledgerId) ?? [];
      const cachedItem = items.find(item => item.conditionKey === conditionKey);
      const summaries = cachedItem
        ? await refreshStaleMonths(driver, criteria, cachedItem)
        : await selectMonthSummaries(driver, criteria);
      const otherItems = items.filter(item => item !== cachedItem);
      itemsByLedgerId.set(criteria.ledgerId, [
        {conditionKey, summaries, staleMonths: new Set()},
        ...otherItems.slice(0, MAX_CACHE_ITEMS_PER_LEDGER - 1),
      ]);
      return summaries;
    },

    addEntry: entry => applyChange(entry.ledgerId, summarizeEntry(entry)),

    removeEntry(entry) {
      const {month, ...totals} = summarizeEntry(entry);
      for (const item of getItemsToChange(entry.ledgerId)) {
        const summary = item.summaries.find(other => other.month === month);
        // The second largest amount is not cached.
        if (summary?.largestAmountMinor === entry.amountMinor) {
          item.staleMonths.add(month);
        }
      }
      applyChange(entry.ledgerId, {month, ...negateTotals(totals)});
    },

    invalidateMonth({ledgerId, date}) {
      for (const item of getItemsToChange(ledgerId)) {
        item.staleMonths.add(getMonth(date));
      }
    },

    invalidateLedger(ledgerId) {
      uncommittedLedgerIds.add(ledgerId);
      itemsByLedgerId.delete(ledgerId);
    },

    commitChanges: () => uncommittedLedgerIds.clear(),

    rollBackChanges() {
      uncommittedLedgerIds.forEach(ledgerId =>
        itemsByLedgerId.delete(ledgerId),
      );
      uncommittedLedgerIds.clear();
    },
  };
}
