import {sumTotals} from '../domain/balances';
import {
  ALL_DATES,
  getMonth,
  getMonthRange,
  intersectRanges,
} from '../domain/dates';
import {
  countRowsBeforeMonth,
  countRowsInMonth,
  findMonthOffset,
} from '../domain/monthIndex';
import type {IntervalSum, SearchQueries} from '../ports/searchQueries';
import type {SqlDriver} from '../ports/sqlDriver';
import {
  buildMatchCondition,
  ORDER_COLUMNS,
  selectEntries,
  SIGNED_AMOUNT,
} from './entrySql';
import type {MonthSummaryCache} from './monthSummaryCache';
import {buildPlaceholders, selectJsonObjects} from './sqlStatements';

export function createSearchQueries(
  driver: SqlDriver,
  summaryCache: MonthSummaryCache,
): SearchQueries {
  return {
    listMatchSummaries: summaryCache.getSummaries,

    // Reads backwards, so that the newest rows need no offset however large their month is.
    async listMatches(criteria, {startIndex, limit}) {
      const summaries = await summaryCache.getSummaries(criteria);
      const rowCount = Math.min(
        limit,
        sumTotals(summaries).entryCount - startIndex,
      );
      const end = findMonthOffset(summaries, startIndex + rowCount - 1);
      if (!end || rowCount <= 0) {
        return [];
      }
      const endOffset = countRowsInMonth(summaries, end.month) - end.offset - 1;
      const {endDate} = getMonthRange(end.month);
      const condition = buildMatchCondition({
        ...criteria,
        range: intersectRanges({...ALL_DATES, endDate}, criteria.range),
      });
      const entries = await selectEntries(
        driver,
        `WHERE ${condition.sql}
        ORDER BY date DESC, seq DESC, created_at DESC LIMIT ? OFFSET ?`,
        [...condition.parameters, rowCount, endOffset],
      );
      return entries.reverse();
    },

    async findMatchIndex(criteria, {id, date, seq, createdAt}) {
      const condition = buildMatchCondition(criteria);
      const [match] = await driver.execute<{id: string}>(
        `SELECT id FROM entries WHERE id = ? AND ${condition.sql}`,
        [id, ...condition.parameters],
      );
      if (!match) {
        return undefined;
      }
      const month = getMonth(date);
      const {endDate} = intersectRanges(getMonthRange(month), criteria.range);
      // With a second lower bound, SQLite may start at the range instead of at the entry.
      const undatedCondition = buildMatchCondition({
        ...criteria,
        range: undefined,
      });
      const [row] = await driver.execute<{remainingCount: number}>(
        `SELECT count(*) AS remainingCount FROM entries
        WHERE ${undatedCondition.sql} AND (${ORDER_COLUMNS}) >= (?, ?, ?) AND date <= ?`,
        [...undatedCondition.parameters, date, seq, createdAt, endDate],
      );
      const summaries = await summaryCache.getSummaries(criteria);
      return (
        countRowsBeforeMonth(summaries, month) +
        countRowsInMonth(summaries, month) -
        (row?.remainingCount ?? 0)
      );
    },

    async hasMemos(criteria) {
      const {sql, parameters} = buildMatchCondition(criteria);
      const rows = await driver.execute(
        `SELECT 1 FROM entries WHERE ${sql} AND memo <> '' LIMIT 1`,
        parameters,
      );
      return rows.length > 0;
    },

    async sumIntervals(ledgerId, intervals) {
      if (intervals.length === 0) {
        return [];
      }
      const rows = intervals.map(({after, through}, index) => [
        index,
        ...[after, through].flatMap(key => [key.date, key.seq, key.createdAt]),
      ]);
      return selectJsonObjects<IntervalSum>(
        driver,
        `WITH intervals (
          interval_index, after_date, after_seq, after_created_at,
          through_date, through_seq, through_created_at
        ) AS (VALUES ${rows.map(row => buildPlaceholders(row.length)).join(', ')})
        SELECT (
          SELECT json_object('entryCount', count(*), 'netMinor', coalesce(sum(${SIGNED_AMOUNT}), 0))
          FROM entries WHERE ledger_id = ?
            AND (${ORDER_COLUMNS}) > (after_date, after_seq, after_created_at)
            AND (${ORDER_COLUMNS}) <= (through_date, through_seq, through_created_at)
        ) AS json
        FROM intervals ORDER BY interval_index`,
        [...rows.flat(), ledgerId],
      );
    },
  };
}
