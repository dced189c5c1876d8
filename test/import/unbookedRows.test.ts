/** Rows that no bank has booked, imported into an existing ledger. */
import {importIntoExistingLedger} from '../../src/services/import/importRows';
import {
  buildEntry,
  createSeededContext,
  listStoredEntries,
} from '../support/testDevice';
import {buildBankCsv, buildOwnCsv, previewCsv} from './importSupport';

const TYPED_FARE = buildEntry({
  date: '2027-03-08',
  amountMinor: 290,
  description: 'Fare',
  category: 'Commute',
});
const EXPORTED_FARE = buildOwnCsv(
  '2027-03-08,,Fare,Travel,payment,2.90,,false,',
);
const PENDING_FARE =
  'Date,Description,Amount,Status\n2027-03-08,TRANSIT,-2.90,Pending';
const BOOKED_FARE = buildBankCsv('2027-03-10,TRANSIT FARE,-2.90');

/** Resolves to the ledger's entries after each of `csvTexts` was imported. */
async function importFiles(entries, ...csvTexts) {
  const {context, ledger} = await createSeededContext([{entries}]);
  for (const csvText of csvTexts) {
    await importIntoExistingLedger(context, {
      ledgerId: ledger.id,
      rows: (await previewCsv(csvText)).rows,
      overruledLineNumbers: new Set(),
    });
  }
  return listStoredEntries(context, ledger.id);
}

describe('a pending row', () => {
  test('is cleared by its booked row, whose date and text differ', async () => {
    expect(await importFiles([], PENDING_FARE, BOOKED_FARE)).toMatchObject([
      {description: 'TRANSIT', cleared: true},
    ]);
  });

  test('is added once when imported twice', async () => {
    expect(await importFiles([], PENDING_FARE, PENDING_FARE)).toHaveLength(1);
  });
});

describe('a row of the app’s own export', () => {
  test('leaves its entry available to a bank row', async () => {
    expect(
      await importFiles([TYPED_FARE], EXPORTED_FARE, BOOKED_FARE),
    ).toMatchObject([{description: 'Fare', cleared: true}]);
  });

  test('matches an entry that has a fingerprint, and leaves it', async () => {
    expect(
      await importFiles([TYPED_FARE], BOOKED_FARE, EXPORTED_FARE),
    ).toMatchObject([{importFingerprint: '2027-03-10|-290|0|transit fare'}]);
  });

  test('does not match an entry of the day before', async () => {
    expect(
      await importFiles([{...TYPED_FARE, date: '2027-03-07'}], EXPORTED_FARE),
    ).toHaveLength(2);
  });

  test('keeps its own category', async () => {
    expect(
      await importFiles([{...TYPED_FARE, date: '2027-01-05'}], EXPORTED_FARE),
    ).toMatchObject([{category: 'Commute'}, {category: 'Travel'}]);
  });
});
