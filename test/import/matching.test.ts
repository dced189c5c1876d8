import {updateEntry} from '../../src/services/entries';
import {importIntoExistingLedger} from '../../src/services/import/importRows';
import {readMatchPlan} from '../../src/services/import/matchPlan';
import {
  buildEntry,
  createSeededContext,
  listStoredEntries,
} from '../support/testDevice';
import {buildBankCsv, previewCsv} from './importSupport';

const FARE_ROW = '2027-03-10,TRANSIT FARE,-2.90';

const buildFare = (date, overrides = {}) =>
  buildEntry({date, amountMinor: 290, description: 'Fare', ...overrides});

async function createLedger(...entries) {
  const {context, ledger} = await createSeededContext([{entries}]);
  const buildRequest = async lines => ({
    ledgerId: ledger.id,
    rows: (await previewCsv(buildBankCsv(...lines))).rows,
    overruledLineNumbers: new Set(),
  });
  const planLines = async (...lines) =>
    readMatchPlan(context, await buildRequest(lines));
  return {
    context,
    planLines,
    listMatchedDates: async (...lines) =>
      (await planLines(...lines)).plannedRows.map(
        row => row.matchedEntry?.date,
      ),
    importLines: async (...lines) =>
      importIntoExistingLedger(context, await buildRequest(lines)),
    listEntries: () => listStoredEntries(context, ledger.id),
  };
}

describe('fingerprints', () => {
  test('two identical rows import as two', async () => {
    const {importLines, listEntries} = await createLedger();

    await importLines(FARE_ROW, FARE_ROW);

    expect(await listEntries()).toMatchObject([
      {importFingerprint: '2027-03-10|-290|0|transit fare'},
      {importFingerprint: '2027-03-10|-290|1|transit fare'},
    ]);
  });

  test('importing the file again adds none', async () => {
    const {importLines, listEntries} = await createLedger();
    await importLines(FARE_ROW, FARE_ROW);

    await importLines(FARE_ROW, FARE_ROW);

    expect(await listEntries()).toHaveLength(2);
  });

  test('a later file with three adds one', async () => {
    const {importLines, listEntries} = await createLedger();
    await importLines(FARE_ROW, FARE_ROW);

    await importLines(FARE_ROW, FARE_ROW, FARE_ROW);

    expect(await listEntries()).toHaveLength(3);
  });

  test('an entry stays imported after the user edits it', async () => {
    const {context, importLines, planLines, listEntries} = await createLedger();
    await importLines(FARE_ROW);
    const [entry] = await listEntries();
    await updateEntry(context, entry.id, {
      date: '2027-01-05',
      description: 'Bus',
    });

    const plan = await planLines(FARE_ROW);

    expect(plan.alreadyImportedRows).toHaveLength(1);
  });

  test('this week’s fare does not match an imported one', async () => {
    const {importLines} = await createLedger();
    await importLines(FARE_ROW);

    const result = await importLines('2027-03-15,TRANSIT FARE,-2.90');

    expect(result).toMatchObject({addedCount: 1, matchedCount: 0});
  });
});

describe('matches', () => {
  test('the entry is cleared and takes the fingerprint, and keeps its own date and text', async () => {
    const {importLines, listEntries} = await createLedger(
      buildFare('2027-03-08'),
    );

    await importLines(FARE_ROW);

    expect(await listEntries()).toMatchObject([
      {
        date: '2027-03-08',
        description: 'Fare',
        cleared: true,
        importFingerprint: '2027-03-10|-290|0|transit fare',
      },
    ]);
  });

  test.each(['2027-03-05', '2027-03-15'])(
    'an entry of %s is within 5 days',
    async date => {
      const {listMatchedDates} = await createLedger(buildFare(date));

      expect(await listMatchedDates(FARE_ROW)).toEqual([date]);
    },
  );

  test.each([
    ['6 days earlier', buildFare('2027-03-04')],
    ['6 days later', buildFare('2027-03-16')],
    ['with the opposite sign', buildFare('2027-03-10', {type: 'deposit'})],
    ['with another amount', buildFare('2027-03-10', {amountMinor: 291})],
  ])('an entry %s does not match', async (_, entry) => {
    const {listMatchedDates} = await createLedger(entry);

    expect(await listMatchedDates(FARE_ROW)).toEqual([undefined]);
  });

  test('the nearest row takes the entry, and no other row does', async () => {
    const {listMatchedDates} = await createLedger(buildFare('2027-03-11'));

    const dates = await listMatchedDates(
      '2027-03-08,TRANSIT FARE,-2.90',
      FARE_ROW,
    );

    expect(dates).toEqual([undefined, '2027-03-11']);
  });

  test.each(['2027-03-10,DRAFT,-2.90,001042', '2027-03-10,CHECK # 1042,-2.90'])(
    'the check number in "%s" wins over a nearer date',
    async line => {
      const {listMatchedDates} = await createLedger(
        buildFare('2027-01-04', {reference: '1042'}),
        buildFare('2027-03-10'),
      );

      expect(await listMatchedDates(line)).toEqual(['2027-01-04']);
    },
  );

  test('an entry that matched by check number does not match by date too', async () => {
    const {listMatchedDates} = await createLedger(
      buildFare('2027-03-10', {reference: '7'}),
    );

    expect(
      await listMatchedDates(FARE_ROW, '2027-03-14,DRAFT,-2.90,7'),
    ).toEqual([undefined, '2027-03-10']);
  });
});

describe('new rows', () => {
  test('are added as cleared, after the entries of their day', async () => {
    const {importLines, listEntries} = await createLedger(
      buildEntry({date: '2027-03-10'}),
    );

    await importLines(FARE_ROW);

    expect((await listEntries())[1]).toMatchObject({
      description: 'TRANSIT FARE',
      cleared: true,
      seq: 2,
    });
  });

  test('take the category last used for the payee', async () => {
    const {planLines} = await createLedger(
      buildEntry({
        date: '2027-02-01',
        description: 'Transit fare',
        category: 'Travel',
      }),
      buildEntry({
        date: '2027-01-01',
        description: 'TRANSIT FARE',
        category: 'Other',
      }),
    );

    const {plannedRows} = await planLines(FARE_ROW);

    expect(plannedRows[0].fields.category).toBe('Travel');
  });

  test('take the category of an entry that the same bank text matched before', async () => {
    const {importLines, planLines} = await createLedger(
      buildFare('2027-03-10', {category: 'Travel'}),
    );
    await importLines(FARE_ROW);

    const {plannedRows} = await planLines('2027-03-17,TRANSIT FARE,-3.10');

    expect(plannedRows[0].fields.category).toBe('Travel');
  });

  test('are set apart when they precede the opening date', async () => {
    const {planLines} = await createLedger();

    const {earlyRows} = await planLines(
      '2026-12-31,TRANSIT FARE,-2.90',
      '2027-01-01,TRANSIT FARE,-2.90',
    );

    expect(earlyRows).toMatchObject([{lineNumber: 2}]);
  });
});
