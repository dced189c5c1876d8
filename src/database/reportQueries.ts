import type {DayCashFlow} from '../domain/reports/cashFlow';
import type {CategoryTotal} from '../domain/reports/categories';
import type {ReportQueries} from '../ports/reportQueries';
import type {SqlDriver} from '../ports/sqlDriver';
import {buildMatchCondition, DEPOSIT_SUM, PAYMENT_SUM} from './entrySql';

const DAY_SUMS = `SELECT date, count(*) AS entry_count,
  ${DEPOSIT_SUM} AS deposits, ${PAYMENT_SUM} AS payments
  FROM entries`;

export function createReportQueries(driver: SqlDriver): ReportQueries {
  return {
    // Costs less than building the month summaries, and needs no cache.
    async sumEntriesBefore(ledgerId, date) {
      const [row] = await driver.execute<{netMinor: number | null}>(
        `SELECT ${DEPOSIT_SUM} - ${PAYMENT_SUM} AS netMinor
        FROM entries WHERE ledger_id = ? AND date < ?`,
        [ledgerId, date],
      );
      return row?.netMinor ?? 0;
    },

    listDayCashFlows(ledgerId, range) {
      const totals = buildMatchCondition({ledgerId, range});
      const transfers = buildMatchCondition({
        ledgerId,
        range,
        isTransfer: true,
      });
      // Subtracting the transfers keeps both scans on covering indexes; excluding them would read every row.
      return driver.execute<DayCashFlow>(
        `SELECT date, totals.entry_count AS entryCount,
          totals.deposits - coalesce(transfers.deposits, 0) AS inMinor,
          totals.payments - coalesce(transfers.payments, 0) AS outMinor,
          coalesce(transfers.entry_count, 0) AS transferCount,
          coalesce(transfers.deposits - transfers.payments, 0) AS transferNetMinor
        FROM (${DAY_SUMS} WHERE ${totals.sql} GROUP BY date) AS totals
        LEFT JOIN (${DAY_SUMS} WHERE ${transfers.sql} GROUP BY date) AS transfers USING (date)
        ORDER BY date`,
        [...totals.parameters, ...transfers.parameters],
      );
    },

    async listCategoryTotals(ledgerId, range) {
      const condition = buildMatchCondition({
        ledgerId,
        range,
        isTransfer: false,
      });
      // Beside max(), SQLite takes the bare column `category` from the row that has the maximum.
      const rows = await driver.execute<CategoryTotal & {useCount: number}>(
        `SELECT direction, category, max(use_count) AS useCount, sum(amounts) AS amountMinor
        FROM (
          SELECT iif(type = 'deposit', 'in', 'out') AS direction, category, category_key,
            count(*) AS use_count, sum(amount_minor) AS amounts
          FROM entries WHERE ${condition.sql} GROUP BY direction, category
        )
        GROUP BY direction, category_key ORDER BY amountMinor DESC, category_key`,
        condition.parameters,
      );
      return rows.map(({useCount, ...total}) => total);
    },
  };
}
