import {
  ALL_DATES,
  getMonth,
  getMonthRange,
  intersectRanges,
  type DateRange,
} from '../domain/dates';
import type {
  IntervalSum,
  SearchCriteria,
  SearchQueries,
} from '../ports/searchQueries';
import type {SqlDriver} from '../ports/sqlDriver';
import {
  buildMatchCondition,
  ORDER_COLUMNS,
  selectEntries,
  SIGNED_AMOUNT,
} from './entrySql';
import type {MonthSummaryCache} from './monthSummaryCache';
import {buildPlaceholders} from './sqlStatements';

function buildConditionInRange(criteria: SearchCriteria, range: DateRange) {
  return buildMatchCondition({
    ...criteria,
    range: intersectRanges(range, criteria.range),
  });
}

export function createSearchQueries(
  driver: SqlDriver,
  summaryCache: MonthSummaryCache,
): SearchQueries {
  return {
    listMatchSummaries: summaryCache.getSummaries,

    listMatches(criteria, {startMonth, offset, limit}) {
      const {startDate} = getMonthRange(startMonth);
      const condition = buildConditionInRange(criteria, {
        ...ALL_DATES,
        startDate,
      });
      return selectEntries(
        driver,
        `WHERE ${condition.sql} ORDER BY ${ORDER_COLUMNS} LIMIT ? OFFSET ?`,
        [...condition.parameters, limit, offset],
      );
    },

    async findIndexInMonth(criteria, {id, date, seq, createdAt}) {
      const condition = buildConditionInRange(
        criteria,
        getMonthRange(getMonth(date)),
      );
      const [row] = await driver.execute<{
        isMatch: number | null;
        precedingCount: number;
      }>(
        `SELECT max(id = ?) AS isMatch, sum((${ORDER_COLUMNS}) < (?, ?, ?)) AS precedingCount
        FROM entries WHERE ${condition.sql}`,
        [id, date, seq, createdAt, ...condition.parameters],
      );
      return row?.isMatch ? row.precedingCount : undefined;
    },

    async sumIntervals(ledgerId, intervals) {
      if (intervals.length === 0) {
        return [];
      }
      const rows = intervals.map(({after, through}, index) => [
        index,
        ...[after, through].flatMap(key => [key.date, key.seq, key.createdAt]),
      ]);
      return driver.execute<IntervalSum>(
        `WITH intervals (
          interval_index, after_date, after_seq, after_created_at,
          through_date, through_seq, through_created_at
        ) AS (VALUES ${rows.map(row => buildPlaceholders(row.length)).join(', ')})
        SELECT count(date) AS entryCount, coalesce(sum(${SIGNED_AMOUNT}), 0) AS netMinor
        FROM intervals LEFT JOIN entries ON ledger_id = ?
          AND (${ORDER_COLUMNS}) > (after_date, after_seq, after_created_at)
          AND (${ORDER_COLUMNS}) <= (through_date, through_seq, through_created_at)
        GROUP BY interval_index ORDER BY interval_index`,
        [...rows.flat(), ledgerId],
      );
    },
  };
}
