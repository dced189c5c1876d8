import type {LedgerFile} from '../domain/model';
import {foldCase} from '../domain/text';
import type {FileRecords} from '../ports/ledgerRepository';
import type {SqlDriver} from '../ports/sqlDriver';
import type {MonthSummaryCache} from './monthSummaryCache';
import {insertRows, updateRow} from './sqlStatements';

const SELECT_FILES = `
  SELECT id, name, default_currency AS defaultCurrency,
    created_at AS createdAt, updated_at AS updatedAt
  FROM files`;

function toColumnValues(file: LedgerFile) {
  return {
    id: file.id,
    name: file.name,
    name_key: foldCase(file.name),
    default_currency: file.defaultCurrency,
    created_at: file.createdAt,
    updated_at: file.updatedAt,
  };
}

export function createFileRecords(
  driver: SqlDriver,
  summaryCache: MonthSummaryCache,
): FileRecords {
  return {
    listFiles: () =>
      driver.execute<LedgerFile>(`${SELECT_FILES} ORDER BY rowid`),

    async findFile(fileId) {
      const [file] = await driver.execute<LedgerFile>(
        `${SELECT_FILES} WHERE id = ?`,
        [fileId],
      );
      return file;
    },

    insertFile: file => insertRows(driver, 'files', [toColumnValues(file)]),

    updateFile: file => updateRow(driver, 'files', toColumnValues(file)),

    async deleteFile(fileId) {
      const ledgers = await driver.execute<{id: string}>(
        'SELECT id FROM ledgers WHERE file_id = ?',
        [fileId],
      );
      ledgers.forEach(({id}) => summaryCache.invalidateLedger(id));
      await driver.execute('DELETE FROM files WHERE id = ?', [fileId]);
    },
  };
}
