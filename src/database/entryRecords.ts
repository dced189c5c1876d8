import {sumTotals} from '../domain/balances';
import {ALL_DATES} from '../domain/dates';
import {getKeyBeforeDate} from '../domain/entryFields';
import type {EntryRecords} from '../ports/ledgerRepository';
import type {SqlDriver} from '../ports/sqlDriver';
import {ORDER_COLUMNS, selectEntries, toEntryColumnValues} from './entrySql';
import type {MonthSummaryCache} from './monthSummaryCache';
import {selectMonthSummaries} from './monthSummarySql';
import {insertRows, updateRow} from './sqlStatements';

const NO_LIMIT = -1;

export function createEntryRecords(
  driver: SqlDriver,
  summaryCache: MonthSummaryCache,
): EntryRecords {
  async function findEntry(entryId: string) {
    const [entry] = await selectEntries(driver, 'WHERE id = ?', [entryId]);
    return entry;
  }

  return {
    findEntry,

    listEntries(ledgerId, options = {}) {
      const {
        range = ALL_DATES,
        after = getKeyBeforeDate(range.startDate),
        limit = NO_LIMIT,
      } = options;
      return selectEntries(
        driver,
        `WHERE ledger_id = ? AND (${ORDER_COLUMNS}) > (?, ?, ?) AND date <= ?
        ORDER BY ${ORDER_COLUMNS} LIMIT ?`,
        [
          ledgerId,
          after.date,
          after.seq,
          after.createdAt,
          range.endDate,
          limit,
        ],
      );
    },

    async findDayNeighbors({ledgerId, date, seq, createdAt}) {
      const parameters = [ledgerId, date, seq, createdAt];
      const [up] = await selectEntries(
        driver,
        `WHERE ledger_id = ? AND date = ? AND (seq, created_at) < (?, ?)
        ORDER BY seq DESC, created_at DESC LIMIT 1`,
        parameters,
      );
      const [down] = await selectEntries(
        driver,
        `WHERE ledger_id = ? AND date = ? AND (seq, created_at) > (?, ?)
        ORDER BY seq, created_at LIMIT 1`,
        parameters,
      );
      return {up, down};
    },

    async findCounterpart({id, transferId}) {
      if (transferId === null) {
        return undefined;
      }
      const [counterpart] = await selectEntries(
        driver,
        'WHERE transfer_id = ? AND id <> ?',
        [transferId, id],
      );
      return counterpart;
    },

    listCounterparts: ledgerId =>
      selectEntries(
        driver,
        `WHERE ledger_id <> ? AND transfer_id IN (
          SELECT transfer_id FROM entries WHERE ledger_id = ? AND transfer_id IS NOT NULL
        )`,
        [ledgerId, ledgerId],
      ),

    async getLastSeq(ledgerId, date) {
      const [row] = await driver.execute<{seq: number | null}>(
        'SELECT max(seq) AS seq FROM entries WHERE ledger_id = ? AND date = ?',
        [ledgerId, date],
      );
      return row?.seq ?? 0;
    },

    listMonthSummaries: ledgerId => summaryCache.getSummaries({ledgerId}),

    sumEntries: async (ledgerId, range) =>
      sumTotals(await selectMonthSummaries(driver, {ledgerId, range})),

    async insertEntries(entries) {
      await insertRows(driver, 'entries', entries.map(toEntryColumnValues));
      // SQLite sums a batch faster than JavaScript adds its entries one by one.
      entries.forEach(
        entries.length === 1
          ? summaryCache.addEntry
          : summaryCache.invalidateMonth,
      );
    },

    async updateEntry(entry) {
      const storedEntry = await findEntry(entry.id);
      if (storedEntry) {
        await updateRow(driver, 'entries', toEntryColumnValues(entry));
        summaryCache.removeEntry(storedEntry);
        summaryCache.addEntry(entry);
      }
    },

    async incrementSeqs(ledgerId, date, startSeq) {
      await driver.execute(
        'UPDATE entries SET seq = seq + 1 WHERE ledger_id = ? AND date = ? AND seq >= ?',
        [ledgerId, date, startSeq],
      );
    },

    async deleteEntry(entryId) {
      const storedEntry = await findEntry(entryId);
      if (storedEntry) {
        await driver.execute('DELETE FROM entries WHERE id = ?', [entryId]);
        summaryCache.removeEntry(storedEntry);
      }
    },

    async deleteLedgerEntries(ledgerId) {
      summaryCache.invalidateLedger(ledgerId);
      await driver.execute('DELETE FROM entries WHERE ledger_id = ?', [
        ledgerId,
      ]);
    },
  };
}
