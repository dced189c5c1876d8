import {seedFile} from '../../dev/samples/seedFile';
import {
  readExportSummary,
  readHasMemos,
} from '../../src/services/export/exportSummary';
import {
  buildEntry,
  createSeededContext,
  createTestContext,
} from '../support/testDevice';
import {
  buildEntries,
  exportToMail,
  exportToText,
  listCsvRecords,
  QUARTER_LEDGER,
  runExport,
  SECOND_QUARTER,
} from './exportSupport';

const MAY = {startDate: '2026-05-01', endDate: '2026-05-31'};

async function readStatements({context, ledger}, range = undefined) {
  const summary = await readExportSummary(context, {
    ledgerId: ledger.id,
    scope: 'ledger',
    range,
  });
  return summary.statements;
}

describe('statement', () => {
  test('a second quarter opens with the 31 March balance and adds up', async () => {
    const seeded = await createSeededContext([QUARTER_LEDGER]);

    expect(await readStatements(seeded, SECOND_QUARTER)).toMatchObject([
      {
        startPosition: {rowNumber: 1, runningBalanceMinor: 15_000},
        entryCount: 2,
        depositsMinor: 30_000,
        paymentsMinor: 20_025,
        closingBalanceMinor: 24_975,
      },
    ]);
  });

  test('an empty range closes with the balance brought forward', async () => {
    const seeded = await createSeededContext([QUARTER_LEDGER]);

    expect(await readStatements(seeded, MAY)).toMatchObject([
      {
        startPosition: {runningBalanceMinor: -5025},
        entryCount: 0,
        closingBalanceMinor: -5025,
      },
    ]);
  });

  test('all dates run from the opening date through today', async () => {
    const [{range}] = await readStatements(
      await createSeededContext([QUARTER_LEDGER]),
    );

    expect(range).toEqual({startDate: '2026-01-01', endDate: '2027-03-18'});
  });

  test('all dates run through the last future entry', async () => {
    const entries = [
      buildEntry({date: '2027-05-02'}),
      buildEntry({date: '2027-05-09'}),
    ];

    const [{range}] = await readStatements(
      await createSeededContext([{entries}]),
    );

    expect(range.endDate).toBe('2027-05-09');
  });
});

describe('CSV export', () => {
  test('includes both end dates, with the balances of the whole ledger', async () => {
    const seeded = await createSeededContext([QUARTER_LEDGER]);

    expect(
      listCsvRecords(await exportToText(seeded, {range: SECOND_QUARTER})),
    ).toEqual([
      '2026-04-01,,April rent,,payment,200.25,,false,-50.25',
      '2026-06-30,,June invoice,,deposit,,300.00,false,249.75',
    ]);
  });

  test('starts with the UTF-8 byte-order mark', async () => {
    const {files} = await exportToMail(await createSeededContext());

    expect([...files[0].bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test('has only the header for an empty range', async () => {
    const seeded = await createSeededContext([QUARTER_LEDGER]);

    expect(await exportToText(seeded, {range: MAY})).toBe(
      '\ufeffDate,Reference,Description,Category,Type,Payment,Deposit,Cleared,Balance\r\n',
    );
  });

  test('is written 500 rows at a time', async () => {
    const seeded = await createSeededContext([{entries: buildEntries(1001)}]);
    const appendText = jest.spyOn(seeded.context.fileSystem, 'appendText');

    await runExport(seeded);

    expect(
      appendText.mock.calls.map(([, text]) => text.match(/\n/g).length),
    ).toEqual([500, 500, 1]);
  });

  test('carries the balance from chunk to chunk', async () => {
    const seeded = await createSeededContext([{entries: buildEntries(1001)}]);

    expect(listCsvRecords(await exportToText(seeded)).at(-1)).toMatch(
      /,-10010\.00$/,
    );
  });

  test('of all ledgers is one file for each', async () => {
    const seeded = await createSeededContext([
      QUARTER_LEDGER,
      {name: 'Euros', currency: 'EUR'},
    ]);

    const {files} = await exportToMail(seeded, {scope: 'file'});

    expect(files).toMatchObject([
      {name: 'Studio - Checking (USD).csv', mimeType: 'text/csv'},
      {name: 'Studio - Euros (EUR).csv', mimeType: 'text/csv'},
    ]);
  });

  test('of a file named "../a/b: 100%" stays in its temporary directory', async () => {
    const context = await createTestContext();
    const {ledgers} = await seedFile(context, '../a/b: 100%', [
      {name: '../..'},
    ]);

    const {files} = await exportToMail({context, ledger: ledgers[0]});

    expect(files[0].path).toMatch(
      /^\/cache\/exports\/[\w-]+\/a b 100 - _ \(USD\)\.csv$/,
    );
  });
});

describe('mail message', () => {
  test('states the range and the closing balance', async () => {
    const seeded = await createSeededContext([QUARTER_LEDGER]);

    const {body} = await exportToMail(seeded, {range: SECOND_QUARTER});

    expect(body.split('\n')).toEqual([
      'Attached is this ledger from Studio:',
      '',
      'Checking (USD)',
      'Apr 1, 2026 – Jun 30, 2026, 2 entries',
      'Closing balance: $249.75',
    ]);
  });

  test('for all ledgers has its own subject', async () => {
    const {subject} = await exportToMail(await createSeededContext([{}, {}]), {
      scope: 'file',
    });

    expect(subject).toBe('Studio – all ledgers');
  });

  test('for all ledgers has a balance for each and no total', async () => {
    const seeded = await createSeededContext([
      QUARTER_LEDGER,
      {currency: 'EUR', openingBalanceMinor: 500},
    ]);

    const {body} = await exportToMail(seeded, {scope: 'file'});

    expect(body.match(/[$€][\d.]+/g)).toEqual(['$209.75', '€5.00']);
  });
});

describe('readHasMemos', () => {
  test.each([
    ['Receipt lost', true],
    ['', false],
  ])(
    'with the memo %j in row 1,001 resolves to %s',
    async (memo, expectedResult) => {
      const seeded = await createSeededContext([
        {entries: [...buildEntries(1000), buildEntry({memo})]},
      ]);

      expect(
        await readHasMemos(seeded.context, await readStatements(seeded)),
      ).toBe(expectedResult);
    },
  );
});
