import type {Ledger} from '../domain/model';
import type {LedgerRecords} from '../ports/ledgerRepository';
import type {SqlDriver} from '../ports/sqlDriver';
import type {MonthSummaryCache} from './monthSummaryCache';
import {insertRows, updateRow} from './sqlStatements';

const SELECT_LEDGERS = `
  SELECT id, file_id AS fileId, slot, name, currency,
    opening_balance_minor AS openingBalanceMinor,
    opening_date AS openingDate, updated_at AS updatedAt
  FROM ledgers`;

function toColumnValues(ledger: Ledger) {
  return {
    id: ledger.id,
    file_id: ledger.fileId,
    slot: ledger.slot,
    name: ledger.name,
    currency: ledger.currency,
    opening_balance_minor: ledger.openingBalanceMinor,
    opening_date: ledger.openingDate,
    updated_at: ledger.updatedAt,
  };
}

export function createLedgerRecords(
  driver: SqlDriver,
  summaryCache: MonthSummaryCache,
): LedgerRecords {
  return {
    listLedgers: fileId =>
      driver.execute<Ledger>(
        `${SELECT_LEDGERS} WHERE file_id = ? ORDER BY slot`,
        [fileId],
      ),

    async findLedger(ledgerId) {
      const [ledger] = await driver.execute<Ledger>(
        `${SELECT_LEDGERS} WHERE id = ?`,
        [ledgerId],
      );
      return ledger;
    },

    insertLedger: ledger =>
      insertRows(driver, 'ledgers', [toColumnValues(ledger)]),

    updateLedger: ledger =>
      updateRow(driver, 'ledgers', toColumnValues(ledger)),

    async deleteLedger(ledgerId) {
      summaryCache.invalidateLedger(ledgerId);
      await driver.execute('DELETE FROM ledgers WHERE id = ?', [ledgerId]);
    },
  };
}
