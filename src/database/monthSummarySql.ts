import type {MonthSummary} from '../domain/balances';
import {ALL_DATES} from '../domain/dates';
import type {SearchCriteria} from '../ports/searchQueries';
import type {SqlDriver} from '../ports/sqlDriver';
import {
  buildMatchCondition,
  DEPOSIT_SUM,
  PAYMENT_SUM,
  SIGNED_AMOUNT,
} from './entrySql';
import {selectJsonObjects} from './sqlStatements';

/** Most entries of a long ledger are cleared, so summing the others costs less. */
const UNCLEARED_NET = `coalesce(sum(${SIGNED_AMOUNT}) FILTER (WHERE NOT cleared), 0)`;

/** Dates compare as text, so day 31 is an upper bound in a month of any length. */
const MONTH_END = "substr(first_date, 1, 8) || '31'";

/** Sums the matching entries of each month that has some, oldest first. */
export function selectMonthSummaries(
  driver: SqlDriver,
  {range = ALL_DATES, ...criteria}: SearchCriteria,
): Promise<MonthSummary[]> {
  const condition = buildMatchCondition(criteria);
  // `months` finds the first date of each month with one index lookup.
  // SQLite numbers the placeholders of `condition` from 4.
  return selectJsonObjects<MonthSummary>(
    driver,
    `WITH RECURSIVE months (first_date) AS (
      SELECT min(date) FROM entries WHERE ledger_id = ?1 AND date >= ?2
      UNION ALL
      SELECT (SELECT min(date) FROM entries WHERE ledger_id = ?1 AND date > ${MONTH_END})
      FROM months WHERE first_date <= ?3
    )
    SELECT (
      SELECT json_object(
        'month', substr(first_date, 1, 7),
        'entryCount', count(*),
        'depositsMinor', ${DEPOSIT_SUM},
        'paymentsMinor', ${PAYMENT_SUM},
        'clearedNetMinor', ${DEPOSIT_SUM} - ${PAYMENT_SUM} - ${UNCLEARED_NET},
        'largestAmountMinor', max(amount_minor)
      )
      FROM entries
      WHERE ${condition.sql} AND date BETWEEN first_date AND min(${MONTH_END}, ?3)
      HAVING count(*) > 0
    ) AS json
    FROM months WHERE first_date <= ?3 ORDER BY first_date`,
    [
      criteria.ledgerId,
      range.startDate,
      range.endDate,
      ...condition.parameters,
    ],
  );
}
