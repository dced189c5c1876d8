import type {ImportQueries, PayeeCategory} from '../ports/importQueries';
import type {SqlDriver} from '../ports/sqlDriver';
import {ORDER_COLUMNS, selectEntries} from './entrySql';

export function createImportQueries(driver: SqlDriver): ImportQueries {
  return {
    // A fingerprint starts with its date and "|", which sorts before "~".
    async listFingerprints(ledgerId, {startDate, endDate}) {
      const rows = await driver.execute<{fingerprint: string}>(
        `SELECT import_fingerprint AS fingerprint FROM entries
        WHERE ledger_id = ? AND import_fingerprint >= ? AND import_fingerprint < ?`,
        [ledgerId, startDate, `${endDate}~`],
      );
      return rows.map(row => row.fingerprint);
    },

    listMatchCandidates: ({
      ledgerId,
      range,
      marginDayCount,
      amountsMinor,
      includesFingerprinted,
    }) =>
      selectEntries(
        driver,
        `WHERE ledger_id = ? AND amount_minor IN (SELECT value FROM json_each(?))
          AND (? OR import_fingerprint IS NULL)
          AND (date BETWEEN date(?, ?) AND date(?, ?) OR reference <> '' OR description LIKE 'ch%')
        ORDER BY ${ORDER_COLUMNS}`,
        [
          ledgerId,
          JSON.stringify(amountsMinor),
          Number(includesFingerprinted),
          range.startDate,
          `-${marginDayCount} days`,
          range.endDate,
          `+${marginDayCount} days`,
        ],
      ),

    // With max(), SQLite takes the other columns from the row that holds the maximum.
    listPayeeCategories: ledgerId =>
      driver.execute<PayeeCategory>(
        `SELECT description, import_fingerprint AS importFingerprint, category
        FROM entries WHERE ledger_id = ? AND category <> ''
        GROUP BY description, ltrim(import_fingerprint, '0123456789-|')
        ORDER BY max(printf('%s %015d', date, seq))`,
        [ledgerId],
      ),
  };
}
