import {Mutex} from 'async-mutex';
import type {SqlDriver} from '../ports/sqlDriver';
import type {LedgerStorage, StorageSession} from '../ports/storage';
import {UnusableDatabaseError} from '../ports/storageErrors';
import {createEntryRecords} from './entryRecords';
import {createFileRecords} from './fileRecords';
import {createImportQueries} from './importQueries';
import {createLedgerRecords} from './ledgerRecords';
import {migrateDatabase} from './migrateDatabase';
import {
  createMonthSummaryCache,
  type MonthSummaryCache,
} from './monthSummaryCache';
import {createReconcileQueries} from './reconcileQueries';
import {createReportQueries} from './reportQueries';
import {createSearchQueries} from './searchQueries';
import {createSettingsRecord} from './settingsRecord';
import {translateDriverErrors} from './sqlErrors';
import {runSqlTransaction} from './sqlTransaction';
import {createSuggestionQueries} from './suggestionQueries';

/** None of these writes to the database file. */
const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA synchronous = FULL',
  // Android gives SQLite no writable temporary directory.
  'PRAGMA temp_store = MEMORY',
  // Up to 64 MiB, which holds a ledger of 100,000 entries with its indexes.
  'PRAGMA cache_size = -65536',
];

function createSession(
  driver: SqlDriver,
  summaryCache: MonthSummaryCache,
): StorageSession {
  return {
    repository: {
      ...createFileRecords(driver, summaryCache),
      ...createLedgerRecords(driver, summaryCache),
      ...createEntryRecords(driver, summaryCache),
      ...createSettingsRecord(driver),
    },
    searchQueries: createSearchQueries(driver, summaryCache),
    suggestionQueries: createSuggestionQueries(driver),
    importQueries: createImportQueries(driver),
    reconcileQueries: createReconcileQueries(driver),
    reportQueries: createReportQueries(driver),
  };
}

/** Configures and migrates `connection`. From then on, only the returned storage may write to it. */
export async function openSqliteStorage(
  connection: SqlDriver,
): Promise<LedgerStorage> {
  const driver = translateDriverErrors(connection);
  for (const pragma of CONNECTION_PRAGMAS) {
    await driver.execute(pragma);
  }
  await migrateDatabase(driver);

  const summaryCache = createMonthSummaryCache(driver);
  const session = createSession(driver, summaryCache);
  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();
  let corruptionError: UnusableDatabaseError | undefined;

  /** After SQLite reports corruption, refuses every operation, so that no write damages the file further. */
  function runExclusive<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (corruptionError) {
        throw corruptionError;
      }
      try {
        const result = await operation();
        summaryCache.commitChanges();
        return result;
      } catch (error) {
        if (error instanceof UnusableDatabaseError) {
          corruptionError = error;
        }
        summaryCache.rollBackChanges();
        throw error;
      }
    });
  }

  return {
    runRead: operation => runExclusive(() => operation(session)),

    async runInTransaction(operation) {
      const result = await runExclusive(() =>
        runSqlTransaction(driver, () => operation(session)),
      );
      commitListeners.forEach(listener => listener());
      return result;
    },

    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => {
        commitListeners.delete(listener);
      };
    },
  };
}
