import {duplicateFile} from '../../src/services/duplicateFile';
import {
  createEntry,
  deleteEntry,
  toggleEntryCleared,
  updateEntry,
} from '../../src/services/entries';
import {createFile, listFileSummaries} from '../../src/services/files';
import {addLedger, deleteLedger} from '../../src/services/ledgers';
import {undoRevisions} from '../../src/services/undo';
import {decodeFile, listCsvRecords, runExport} from '../export/exportSupport';
import {createLedgerContext, listRowValues} from '../services/serviceSupport';
import {buildEntry, createSeededContext, readView} from '../support/testDevice';

/** Returns 'saved' or the violation code for each write. */
async function listOutcomes(writes) {
  const results = await Promise.allSettled(writes);
  return results.map(({reason}) => (reason ? reason.violation.code : 'saved'));
}

describe('fast taps', () => {
  test('two toggles cancel each other', async () => {
    const {context, ledger, entries} = await createLedgerContext({
      entries: [buildEntry()],
    });

    await Promise.all(
      [1, 2].map(() => toggleEntryCleared(context, entries[0].id)),
    );

    expect(await listRowValues(context, ledger, 'cleared')).toEqual([false]);
  });

  test('new entries keep the order of the taps', async () => {
    const {context, ledger} = await createLedgerContext();

    await Promise.all(
      [4, 2, 1].map(amountMinor =>
        createEntry(context, ledger.id, buildEntry({amountMinor})),
      ),
    );

    expect(await listRowValues(context, ledger, 'runningBalanceMinor')).toEqual(
      [-4, -6, -7],
    );
  });

  test('a rejected write does not roll back the writes around it', async () => {
    const {context, ledger} = await createLedgerContext();

    await Promise.allSettled(
      [4, 0, 1].map(amountMinor =>
        createEntry(context, ledger.id, buildEntry({amountMinor})),
      ),
    );

    expect(await listRowValues(context, ledger, 'amountMinor')).toEqual([4, 1]);
  });

  test('edits of two fields of one entry are both stored', async () => {
    const {context, ledger, entries} = await createLedgerContext({
      entries: [buildEntry()],
    });

    await Promise.all(
      [{amountMinor: 5}, {type: 'deposit'}].map(changes =>
        updateEntry(context, entries[0].id, changes),
      ),
    );

    expect(await listRowValues(context, ledger, 'runningBalanceMinor')).toEqual(
      [5],
    );
  });

  test('two taps on Undo restore the entry once', async () => {
    const {context, entries} = await createLedgerContext({
      entries: [buildEntry()],
    });
    const revisions = await deleteEntry(context, entries[0].id);

    const outcomes = await listOutcomes(
      [1, 2].map(() => undoRevisions(context, revisions)),
    );

    expect(outcomes).toEqual(['saved', 'undoUnavailable']);
  });

  test('two new ledgers cannot both take the last slot', async () => {
    const {context, file} = await createSeededContext([{}, {}, {}, {}]);

    const outcomes = await listOutcomes(
      [1, 2].map(() => addLedger(context, file.id)),
    );

    expect(outcomes).toEqual(['saved', 'ledgerLimit']);
  });

  test('two deletions cannot remove both ledgers of a file', async () => {
    const {context, ledgers} = await createSeededContext([{}, {}]);

    const outcomes = await listOutcomes(
      ledgers.map(({id}) => deleteLedger(context, id)),
    );

    expect(outcomes).toEqual(['saved', 'lastLedger']);
  });

  test('two new files cannot take the same name', async () => {
    const {context} = await createSeededContext();

    const outcomes = await listOutcomes(
      [1, 2].map(() =>
        createFile(context, {name: 'Home', defaultCurrency: 'USD'}),
      ),
    );

    expect(outcomes).toEqual(['saved', 'duplicateFileName']);
  });
});

describe('an edit of the last entry during a long task', () => {
  let seeded;

  beforeEach(async () => {
    seeded = await createLedgerContext({
      entries: Array(1200).fill(buildEntry({amountMinor: 100})),
    });
  });

  /** Starts the edit when the task reports its first chunk. */
  async function editDuringTask(runTask) {
    let edit;
    await runTask({
      onProgress() {
        edit ??= updateEntry(seeded.context, seeded.entries.at(-1).id, {
          amountMinor: 150,
        });
      },
    });
    await edit;
  }

  test('is not in the export', async () => {
    await editDuringTask(options => runExport(seeded, {}, options));

    const [csvFile] = seeded.context.mailComposer.deliveries[0].files;
    expect(listCsvRecords(decodeFile(csvFile)).at(-1)).toBe(
      '2027-03-18,,Supplies,,payment,1.00,,false,-1200.00',
    );
  });

  test('is stored after the export', async () => {
    await editDuringTask(options => runExport(seeded, {}, options));

    const view = await readView(seeded.context, seeded.ledger.id);
    expect(view.currentBalanceMinor).toBe(-120_050);
  });

  test('changes the original and not the duplicate', async () => {
    await editDuringTask(options =>
      duplicateFile(seeded.context, {fileId: seeded.file.id}, options),
    );

    const summaries = await listFileSummaries(seeded.context);
    expect(summaries.map(({balances}) => balances[0].balanceMinor)).toEqual([
      -120_050, -120_000,
    ]);
  });
});
