/** An in-memory `LedgerStorage<{repository}>`. The contract tests hold it to the same contract as SQLite. */
import {Mutex} from 'async-mutex';
import {
  addToSummaries,
  summarizeEntry,
  sumTotals,
} from '../../src/domain/balances';
import {ALL_DATES} from '../../src/domain/dates';
import {MAX_LEDGER_COUNT} from '../../src/domain/model';
import {foldCase} from '../../src/domain/text';
import type {LedgerRepository} from '../../src/ports/ledgerRepository';
import type {LedgerStorage} from '../../src/ports/storage';
import {ConstraintError} from '../../src/ports/storageErrors';

function areDistinct(values) {
  return new Set(values).size === values.length;
}

function findRecord(records, id) {
  return records.find(record => record.id === id);
}

function assertConstraints({files, ledgers, entries}) {
  const constraints = {
    uniqueIds: [files, ledgers, entries].every(records =>
      areDistinct(records.map(({id}) => id)),
    ),
    uniqueFileNames: areDistinct(files.map(({name}) => foldCase(name))),
    uniqueSlots: areDistinct(
      ledgers.map(({fileId, slot}) => `${fileId} ${slot}`),
    ),
    slotRange: ledgers.every(({slot}) => slot >= 1 && slot <= MAX_LEDGER_COUNT),
    positiveAmounts: entries.every(({amountMinor}) => amountMinor >= 1),
    parentFiles: ledgers.every(({fileId}) => findRecord(files, fileId)),
    parentLedgers: entries.every(({ledgerId}) => findRecord(ledgers, ledgerId)),
  };
  for (const [name, isSatisfied] of Object.entries(constraints)) {
    if (!isSatisfied) {
      throw new ConstraintError(`constraint failed: ${name}`);
    }
  }
}

function compareEntryKeys(first, second) {
  return (
    first.date.localeCompare(second.date) ||
    first.seq - second.seq ||
    first.createdAt.localeCompare(second.createdAt)
  );
}

/** `store.tables` is replaced on each write and never mutated, so that a rollback only restores the reference. */
function createInMemoryRepository(store): LedgerRepository {
  async function replaceTables(changedTables) {
    const tables = {...store.tables, ...changedTables};
    assertConstraints(tables);
    store.tables = tables;
  }

  function insertRecords(table, records) {
    const copies = records.map(record => ({...record}));
    return replaceTables({[table]: [...store.tables[table], ...copies]});
  }

  function updateRecord(table, record) {
    return replaceTables({
      [table]: store.tables[table].map(other =>
        other.id === record.id ? {...record} : other,
      ),
    });
  }

  function deleteWithChildren(table, isDeleted) {
    const tables = {
      ...store.tables,
      [table]: store.tables[table].filter(record => !isDeleted(record)),
    };
    const ledgers = tables.ledgers.filter(({fileId}) =>
      findRecord(tables.files, fileId),
    );
    const entries = tables.entries.filter(({ledgerId}) =>
      findRecord(ledgers, ledgerId),
    );
    return replaceTables({files: tables.files, ledgers, entries});
  }

  function listEntries(ledgerId, {range = ALL_DATES, after, limit} = {}) {
    return store.tables.entries
      .filter(entry => entry.ledgerId === ledgerId)
      .filter(({date}) => date >= range.startDate && date <= range.endDate)
      .filter(entry => !after || compareEntryKeys(entry, after) > 0)
      .sort(compareEntryKeys)
      .slice(0, limit);
  }

  function listDayEntries(ledgerId, date) {
    return listEntries(ledgerId, {range: {startDate: date, endDate: date}});
  }

  function findCounterpart({id, transferId}) {
    return store.tables.entries.find(
      other =>
        transferId !== null &&
        other.transferId === transferId &&
        other.id !== id,
    );
  }

  return {
    listFiles: async () => [...store.tables.files],
    findFile: async fileId => findRecord(store.tables.files, fileId),
    insertFile: file => insertRecords('files', [file]),
    updateFile: file => updateRecord('files', file),
    deleteFile: fileId => deleteWithChildren('files', ({id}) => id === fileId),

    listLedgers: async fileId =>
      store.tables.ledgers
        .filter(ledger => ledger.fileId === fileId)
        .sort((first, second) => first.slot - second.slot),
    findLedger: async ledgerId => findRecord(store.tables.ledgers, ledgerId),
    insertLedger: ledger => insertRecords('ledgers', [ledger]),
    updateLedger: ledger => updateRecord('ledgers', ledger),
    deleteLedger: ledgerId =>
      deleteWithChildren('ledgers', ({id}) => id === ledgerId),

    listEntries: async (ledgerId, options) => listEntries(ledgerId, options),
    findEntry: async entryId => findRecord(store.tables.entries, entryId),
    async findDayNeighbors(entry) {
      const dayEntries = listDayEntries(entry.ledgerId, entry.date);
      return {
        up: dayEntries.findLast(other => compareEntryKeys(other, entry) < 0),
        down: dayEntries.find(other => compareEntryKeys(other, entry) > 0),
      };
    },
    findCounterpart: async entry => findCounterpart(entry),
    listCounterparts: async ledgerId =>
      listEntries(ledgerId).flatMap(entry => findCounterpart(entry) ?? []),
    getLastSeq: async (ledgerId, date) =>
      listDayEntries(ledgerId, date).at(-1)?.seq ?? 0,
    listMonthSummaries: async ledgerId =>
      listEntries(ledgerId).map(summarizeEntry).reduce(addToSummaries, []),
    sumEntries: async (ledgerId, range) =>
      sumTotals(listEntries(ledgerId, {range}).map(summarizeEntry)),
    insertEntries: entries => insertRecords('entries', entries),
    updateEntry: entry => updateRecord('entries', entry),
    async incrementSeqs(ledgerId, date, startSeq) {
      for (const entry of listDayEntries(ledgerId, date)) {
        if (entry.seq >= startSeq) {
          await updateRecord('entries', {...entry, seq: entry.seq + 1});
        }
      }
    },
    deleteEntry: entryId =>
      deleteWithChildren('entries', ({id}) => id === entryId),
    deleteLedgerEntries: ledgerId =>
      deleteWithChildren('entries', entry => entry.ledgerId === ledgerId),

    findSettings: async () => store.tables.settings,
    saveSettings: settings => replaceTables({settings: {...settings}}),
  };
}

export function createInMemoryStorage(): LedgerStorage<{
  repository: LedgerRepository;
}> {
  const store = {
    tables: {files: [], ledgers: [], entries: [], settings: undefined},
  };
  const session = {repository: createInMemoryRepository(store)};
  const mutex = new Mutex();
  const commits = new EventTarget();

  return {
    runRead: operation => mutex.runExclusive(() => operation(session)),

    runInTransaction: operation =>
      mutex.runExclusive(async () => {
        const committedTables = store.tables;
        try {
          const result = await operation(session);
          commits.dispatchEvent(new Event('commit'));
          return result;
        } catch (error) {
          store.tables = committedTables;
          throw error;
        }
      }),

    subscribeToCommits(listener) {
      commits.addEventListener('commit', listener);
      return () => commits.removeEventListener('commit', listener);
    },
  };
}
