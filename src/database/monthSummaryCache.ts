/**
 * Month summaries are the index from which every row number and balance is
 * derived. Reading them scans a ledger once; after a write, only the months
 * that it touched are read again. The cache is in memory only.
 */
import type {MonthSummary} from '../domain/balances';
import {
  getMonth,
  getMonthRange,
  intersectRanges,
  type IsoDate,
  type IsoMonth,
} from '../domain/dates';
import type {SearchCriteria} from '../ports/searchQueries';
import type {SqlDriver} from '../ports/sqlDriver';
import {buildMatchCondition, SIGNED_AMOUNT} from './entrySql';

/** The unfiltered summaries and those of the latest filters. */
const MAX_CACHE_ITEMS_PER_LEDGER = 4;

export interface MonthSummaryCache {
  getSummaries(criteria: SearchCriteria): Promise<readonly MonthSummary[]>;
  invalidateMonth(entry: {ledgerId: string; date: IsoDate}): void;
  invalidateLedger(ledgerId: string): void;
  invalidateAll(): void;
}

interface CacheItem {
  conditionKey: string;
  summaries: readonly MonthSummary[];
  staleMonths: Set<IsoMonth>;
}

export function selectMonthSummaries(
  driver: SqlDriver,
  criteria: SearchCriteria,
): Promise<MonthSummary[]> {
  const condition = buildMatchCondition(criteria);
  // Grouping by date follows the index; only the day rows are then sorted into months.
  return driver.execute<MonthSummary>(
    `SELECT substr(date, 1, 7) AS month, sum(entry_count) AS entryCount,
      sum(deposits) AS depositsMinor, sum(amounts - deposits) AS paymentsMinor,
      sum(cleared_net) AS clearedNetMinor, max(largest_amount) AS largestAmountMinor
    FROM (
      SELECT date, count(*) AS entry_count, sum(amount_minor) AS amounts,
        sum(iif(type = 'deposit', amount_minor, 0)) AS deposits,
        sum(iif(cleared, ${SIGNED_AMOUNT}, 0)) AS cleared_net,
        max(amount_minor) AS largest_amount
      FROM entries WHERE ${condition.sql} GROUP BY date
    )
    GROUP BY month ORDER BY month`,
    condition.parameters,
  );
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
  return summaries.sort((first, second) =>
    first.month < second.month ? -1 : 1,
  );
}

export function createMonthSummaryCache(driver: SqlDriver): MonthSummaryCache {
  /** The items of each ledger, most recently used first. */
  const itemsByLedgerId = new Map<string, CacheItem[]>();

  return {
    async getSummaries(criteria) {
      const conditionKey = JSON.stringify(buildMatchCondition(criteria));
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

    invalidateMonth({ledgerId, date}) {
      itemsByLedgerId
        .get(ledgerId)
        ?.forEach(item => item.staleMonths.add(getMonth(date)));
    },

    invalidateLedger(ledgerId) {
      itemsByLedgerId.delete(ledgerId);
    },

    invalidateAll() {
      itemsByLedgerId.clear();
    },
  };
}
