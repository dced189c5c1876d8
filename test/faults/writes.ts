/** Every kind of write, on one database that gives each of them something to change. */
import {exportBackup} from '../../src/services/backup/exportBackup';
import {restoreBackup} from '../../src/services/backup/restoreBackup';
import {duplicateFile} from '../../src/services/duplicateFile';
import {
  createEntry,
  deleteEntry,
  toggleEntryCleared,
  updateEntry,
} from '../../src/services/entries';
import {moveEntry} from '../../src/services/entryOrder';
import {createFile, deleteFile, renameFile} from '../../src/services/files';
import {
  importIntoExistingLedger,
  importIntoNewLedger,
} from '../../src/services/import/importRows';
import {
  addLedger,
  clearLedgerEntries,
  deleteLedger,
  updateLedger,
} from '../../src/services/ledgers';
import {updateSettings} from '../../src/services/settings';
import {createTransfer} from '../../src/services/transfers';
import {undoRevisions} from '../../src/services/undo';
import {
  buildEntry,
  createSeededContext,
  listStoredEntries,
  TODAY,
} from '../support/testDevice';

const LEDGER_SEEDS = [
  {
    openingBalanceMinor: 10_000,
    entries: [
      {amountMinor: 3025},
      {amountMinor: 5000, type: 'withdrawal', transferId: 'transfer'},
      {amountMinor: 400},
      {amountMinor: 80},
    ].map(buildEntry),
  },
  {
    currency: 'EUR',
    entries: [
      buildEntry({amountMinor: 4600, type: 'deposit', transferId: 'transfer'}),
    ],
  },
];

/** The second row matches a stored entry. */
const IMPORT_ROWS = [
  {date: '2027-02-10', amountMinor: 999, description: 'Bank fee'},
  {date: TODAY, amountMinor: 3025, description: 'Supplies'},
].map((fields, index) => ({
  lineNumber: index + 2,
  fields: buildEntry({...fields, cleared: true}),
  signedAmountMinor: -fields.amountMinor,
  sourceText: fields.description,
}));

export async function createWriteScenario() {
  const {context, file, ledgers} = await createSeededContext(LEDGER_SEEDS);
  const [ledger, euroLedger] = ledgers;
  const [entry, transferEntry, editedEntry, deletedEntry] =
    await listStoredEntries(context, ledger.id);
  const editRevisions = await updateEntry(context, editedEntry.id, {
    date: '2027-02-01',
  });
  const deleteRevisions = await deleteEntry(context, deletedEntry.id);
  // Takes the former seq of `editedEntry`, so that its undo also shifts this entry.
  await createEntry(context, ledger.id, buildEntry());

  const {fileSystem} = context;
  const backupPath = `${fileSystem.cacheDirectory}/backup.zip`;
  await exportBackup(context, ({path}) =>
    fileSystem.copyFile(path, backupPath),
  );
  return {
    context,
    file,
    ledger,
    euroLedger,
    entry,
    transferEntry,
    editRevisions,
    deleteRevisions,
    backupPath,
  };
}

function importLedger(context, file) {
  return importIntoNewLedger(context, {
    file,
    fields: {name: 'Imported', currency: 'USD', openingBalanceMinor: 0},
    rows: IMPORT_ROWS,
  });
}

/** The writes that change the scenario's file or its contents. */
export const IN_FILE_WRITES = {
  renameFile: ({context, file}) => renameFile(context, file.id, 'Home'),
  addLedger: ({context, file}) => addLedger(context, file.id),
  updateLedger: ({context, ledger}) =>
    updateLedger(context, ledger.id, {
      ...ledger,
      currency: 'EUR',
      openingBalanceMinor: -1,
    }),
  clearLedgerEntries: ({context, ledger}) =>
    clearLedgerEntries(context, ledger.id),
  deleteLedger: ({context, ledger}) => deleteLedger(context, ledger.id),
  createEntry: ({context, ledger}) =>
    createEntry(context, ledger.id, buildEntry({date: '2027-01-15'})),
  updateEntry: ({context, entry}) =>
    updateEntry(context, entry.id, {date: '2027-04-01', amountMinor: 1}),
  toggleEntryCleared: ({context, entry}) =>
    toggleEntryCleared(context, entry.id),
  moveEntry: ({context, entry}) => moveEntry(context, entry.id, 'down'),
  deleteEntry: ({context, entry}) => deleteEntry(context, entry.id),
  undoEdit: ({context, editRevisions}) => undoRevisions(context, editRevisions),
  undoDelete: ({context, deleteRevisions}) =>
    undoRevisions(context, deleteRevisions),
  createTransfer: ({context, ledger, euroLedger}) =>
    createTransfer(context, ledger.id, buildEntry(), {
      ledgerId: euroLedger.id,
      description: 'Transfer',
      amountMinor: 920,
    }),
  updateTransfer: ({context, transferEntry}) =>
    updateEntry(context, transferEntry.id, {
      date: '2027-01-15',
      amountMinor: 100,
      counterpartAmountMinor: 92,
    }),
  deleteTransfer: ({context, transferEntry}) =>
    deleteEntry(context, transferEntry.id),
  importIntoNewLedger: ({context, file}) =>
    importLedger(context, {id: file.id}),
  importIntoExistingLedger: ({context, ledger}) =>
    importIntoExistingLedger(context, {
      ledgerId: ledger.id,
      rows: IMPORT_ROWS,
      overruledLineNumbers: new Set(),
    }),
};

export const WRITES = {
  ...IN_FILE_WRITES,
  createFile: ({context}) =>
    createFile(context, {name: context.generateId(), defaultCurrency: 'USD'}),
  duplicateFile: ({context, file}) => duplicateFile(context, {fileId: file.id}),
  deleteFile: ({context, file}) => deleteFile(context, file.id),
  importIntoNewFile: ({context}) =>
    importLedger(context, {name: context.generateId()}),
  restoreBackup: ({context, backupPath}) => restoreBackup(context, backupPath),
  updateSettings: ({context}) => updateSettings(context, {theme: 'dark'}),
};
