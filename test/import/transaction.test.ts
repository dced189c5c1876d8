import {pickCsvFile} from '../../src/services/import/csvFile';
import {
  importIntoExistingLedger,
  importIntoNewLedger,
} from '../../src/services/import/importRows';
import {listFileSummaries} from '../../src/services/files';
import {TaskCancelledError} from '../../src/services/tasks';
import {failNextCommit} from '../support/failNextCommit';
import {
  buildEntry,
  createSeededContext,
  createTestContext,
  listStoredEntries,
} from '../support/testDevice';
import {buildBankCsv, previewCsv} from './importSupport';

async function buildNewFileRequest(rowCount, isOwnFormat = false) {
  const {rows} = await previewCsv(
    buildBankCsv('2025-03-04,Fare,-2.90\n'.repeat(rowCount)),
  );
  return {
    file: {name: 'Imported'},
    fields: {name: 'Card', currency: 'USD', openingBalanceMinor: 0},
    rows: rows.map(row => ({...row, isOwnFormat})),
  };
}

test('a new ledger opens on the date of the earliest row', async () => {
  const context = await createTestContext();

  const {ledger} = await importIntoNewLedger(
    context,
    await buildNewFileRequest(1),
  );

  expect(ledger.openingDate).toBe('2025-03-04');
});

test.each([
  [false, '2025-03-04|-290|0|fare'],
  [true, null],
])(
  'with isOwnFormat %s, a new ledger’s entry has the fingerprint %s',
  async (isOwnFormat, importFingerprint) => {
    const context = await createTestContext();

    const {ledger} = await importIntoNewLedger(
      context,
      await buildNewFileRequest(1, isOwnFormat),
    );

    expect(await listStoredEntries(context, ledger.id)).toMatchObject([
      {importFingerprint},
    ]);
  },
);

test('cancelling after the first chunk leaves no file', async () => {
  const context = await createTestContext();
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  await expect(
    importIntoNewLedger(context, await buildNewFileRequest(2500), options),
  ).rejects.toThrow(TaskCancelledError);

  expect(await listFileSummaries(context)).toEqual([]);
});

test('a failed commit undoes both the matches and the new entries', async () => {
  const {context, ledger} = await createSeededContext([
    {entries: [buildEntry()]},
  ]);
  const {rows} = await previewCsv(
    buildBankCsv('2027-03-18,PAPER,-10.00', '2027-03-18,FEE,-1.00'),
  );
  failNextCommit(context);

  await expect(
    importIntoExistingLedger(context, {
      ledgerId: ledger.id,
      rows,
      overruledLineNumbers: new Set(),
    }),
  ).rejects.toThrow('disk is full');

  expect(await listStoredEntries(context, ledger.id)).toMatchObject([
    {cleared: false, importFingerprint: null},
  ]);
});

test('the picked file’s private copy is deleted once it is read', async () => {
  const context = await createTestContext();
  context.filesToPick.push({name: 'bank.csv', bytes: new Uint8Array([65])});

  await pickCsvFile(context);

  expect(
    await context.fileSystem.listDirectory(context.fileSystem.cacheDirectory),
  ).toEqual([]);
});
