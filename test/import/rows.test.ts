import {
  buildBankCsv,
  describeRows,
  listAmounts,
  previewCsv,
} from './importSupport';

describe('records', () => {
  test.each(['\n', '\r\n', '\r'])(
    'line numbers hold across chunks with the line end %j',
    async lineEnd => {
      const lines = Array(3000).fill('2025-03-04,"Rent\nMarch",-450.00');
      const text = buildBankCsv(...lines, '', '2025-03-05,Tea,four').replaceAll(
        '\n',
        lineEnd,
      );

      const {errors} = await previewCsv(text);

      expect(errors).toEqual([
        {lineNumber: 6003, code: 'invalidAmount', value: 'four'},
      ]);
    },
  );

  test.each(['"Best" Bakery', '"Best Bakery'])(
    'the stray quote in %s absorbs no later row',
    async cell => {
      const preview = await previewCsv(
        buildBankCsv(
          `2025-03-03,${cell},-4.70`,
          '2025-03-04,Fare,-2.90',
          '2025-03-05,"Tea",-3.00',
        ),
      );

      expect(listAmounts(preview)).toEqual([-470, -290, -300]);
    },
  );

  test('a line feed inside a cell counts as a line in a file with CR line ends', async () => {
    const {errors} = await previewCsv(
      'Date,Description,Amount\r2025-03-03,"Rent\nMarch",-4.70\r2025-03-04,Tea,four',
    );

    expect(errors).toMatchObject([{lineNumber: 4}]);
  });

  test('an unquoted thousands separator is an error, not a smaller amount', async () => {
    const {errors} = await previewCsv(
      'Date,Description,Amount\n2025-03-03,Tea,-4.70\n2025-03-04,Rent,-1,450.00',
    );

    expect(errors).toEqual([
      {lineNumber: 3, code: 'extraCells', value: '450.00'},
    ]);
  });

  test('lines that a spreadsheet saved as single cells are split', async () => {
    const {rows} = await previewCsv(
      [
        '"Date,""Description"",""Amount"""',
        '"2025-03-03,""Tea, green"",""-4,70"""',
        '2025-03-04,Fare,-3',
      ].join('\r\n'),
    );

    expect(describeRows(rows)).toEqual([
      '2025-03-03 -470 Tea, green',
      '2025-03-04 -300 Fare',
    ]);
  });

  test('a row with another delimiter is an error', async () => {
    const {errors} = await previewCsv(
      buildBankCsv('2025-03-03,Tea,-4.70', '2025-03-04;Fare;-2.90'),
    );

    expect(errors).toMatchObject([{lineNumber: 3}]);
  });

  test('a transaction above the header is an error', async () => {
    const {errors} = await previewCsv(
      `2025-03-03,Tea,-4.70\n${buildBankCsv('2025-03-04,Fare,-2.90')}`,
    );

    expect(errors).toEqual([
      {lineNumber: 1, code: 'aboveHeader', value: 'Tea'},
    ]);
  });

  test.each(['TOTAL', 'NEW BALANCE', 'Balance transfer'])(
    'the payee "%s" is not taken for a footer',
    async payee => {
      const preview = await previewCsv(
        buildBankCsv('2025-03-03,Tea,-4.70', `2025-03-04,${payee},-60.00`),
      );

      expect(listAmounts(preview)).toEqual([-470, -6000]);
    },
  );

  test('dated totals of each side are not entries', async () => {
    const preview = await previewCsv(
      buildBankCsv(
        '2025-03-03,Pay,500.00',
        '2025-03-04,Tea,-4.70',
        '2025-03-05,Fare,-2.90',
        '2025-03-31,Total debits,-7.60',
        '2025-03-31,Total credits,500.00',
      ),
    );

    expect(listAmounts(preview)).toEqual([50_000, -470, -290]);
  });

  test('the payee "TOTAL" is kept when it equals the payments before it', async () => {
    const preview = await previewCsv(
      buildBankCsv(
        '2025-03-03,Pay,500.00',
        '2025-03-04,TOTAL,-60.00',
        '2025-03-05,TOTAL,-60.00',
      ),
    );

    expect(listAmounts(preview)).toEqual([50_000, -6000, -6000]);
  });

  test('title and footer lines are listed as ignored', async () => {
    const {ignoredRecords} = await previewCsv(
      `My account\n${buildBankCsv('2025-03-04,Fare,-2.90', 'Total,,-2.90')}`,
    );

    expect(ignoredRecords.map(record => record.lineNumber)).toEqual([1, 4]);
  });
});

describe('text', () => {
  test('the rest of an over-long description moves to the memo', async () => {
    const {rows} = await previewCsv(
      buildBankCsv(`2025-03-04,${'a'.repeat(119)}😀rest,-2.90`),
    );

    expect(rows[0].fields).toMatchObject({
      description: `${'a'.repeat(119)}😀`,
      memo: 'rest',
    });
  });

  test('an over-long reference moves to the memo', async () => {
    const {rows} = await previewCsv(
      buildBankCsv('2025-03-04,Fare,-2.90,REF-0123456789-0123456789'),
    );

    expect(rows[0].fields).toMatchObject({
      reference: '',
      memo: 'REF-0123456789-0123456789',
    });
  });

  test('text that overflows the memo too is counted', async () => {
    const {totals} = await previewCsv(
      buildBankCsv(`2025-03-04,${'a'.repeat(621)},-2.90`),
    );

    expect(totals.truncatedCount).toBe(1);
  });

  test('a bank row without text is kept', async () => {
    const {rows} = await previewCsv(buildBankCsv('2025-03-04,,-2.90'));

    expect(describeRows(rows)).toEqual(['2025-03-04 -290 No description']);
  });
});

describe('balance column', () => {
  const previewLines = (lines, choices = {}) =>
    previewCsv(
      ['Date,Description,Amount,Balance', ...lines].join('\n'),
      choices,
    );

  test('a missing row gives one mismatch, on the next line', async () => {
    const {balances} = await previewLines([
      '2025-03-03,Tea,-4.00,96.00',
      '2025-03-05,Fare,-3.00,73.00',
      '2025-03-06,Fare,-3.00,70.00',
    ]);

    expect(balances.mismatches).toMatchObject([{lineNumber: 3}]);
  });

  test('does not turn a first transaction without an amount into an opening row', async () => {
    const {errors} = await previewLines([
      '2025-03-03,Tea,,96.00',
      '2025-03-04,Fare,-3.00,93.00',
    ]);

    expect(errors).toEqual([{lineNumber: 2, code: 'missingAmount', value: ''}]);
  });

  test('shows that a file of one date is newest first', async () => {
    const preview = await previewLines([
      '2025-03-03,Fare,-3.00,93.00',
      '2025-03-03,Tea,-4.00,96.00',
    ]);

    expect(listAmounts(preview)).toEqual([-400, -300]);
  });

  test('may run oldest first within the days of a newest-first file', async () => {
    const {balances} = await previewLines([
      '2025-03-04,Books,-20.00,73.00',
      '2025-03-03,Tea,-4.00,96.00',
      '2025-03-03,Fare,-3.00,93.00',
    ]);

    expect(balances).toMatchObject({
      openingBalanceMinor: 10_000,
      mismatches: [],
    });
  });

  test('may use another decimal mark than the amounts', async () => {
    const preview = await previewLines([
      '2025-03-03,Tea,-4,96.00',
      '2025-03-04,Fare,"-2,90",93.10',
    ]);

    expect(listAmounts(preview)).toEqual([-400, -290]);
    expect(preview.balances).toMatchObject({
      openingBalanceMinor: 10_000,
      comparedCount: 1,
      mismatches: [],
    });
  });

  test('is negative where it is marked OD', async () => {
    const {balances} = await previewLines(['2025-03-03,Rent,-125.00,25.00 OD']);

    expect(balances.openingBalanceMinor).toBe(10_000);
  });

  test('is money owed once the signs are flipped', async () => {
    const {balances} = await previewLines(
      ['2025-03-03,Tea,4.00,104.00', '2025-03-04,Fare,3.00,107.00'],
      {isSignFlipped: true},
    );

    expect(balances).toMatchObject({
      openingBalanceMinor: -10_000,
      mismatches: [],
    });
  });
});

test('a status phrase that names a failure is a row error', async () => {
  const {errors} = await previewCsv(
    'Date,Description,Amount,Status\n2025-03-04,Fare,-2.90,Completed\n2025-03-05,Shop,-20.00,Transaction declined\n',
  );

  expect(errors).toMatchObject([{lineNumber: 3, code: 'notCompleted'}]);
});

describe('dates', () => {
  test('the first of two dates joined by "as of" is read', async () => {
    const {rows} = await previewCsv(
      buildBankCsv('03/17/2025 as of 03/15/2025,Interest,0.12'),
    );

    expect(describeRows(rows)).toEqual(['2025-03-17 12 Interest']);
  });

  test.each(['15/03/2568', '1403/12/25'])(
    '%s, of another calendar, is an error',
    async date => {
      const {errors} = await previewCsv(buildBankCsv(`${date},Fare,-2.90`));

      expect(errors).toEqual([
        {lineNumber: 2, code: 'invalidDate', value: date},
      ]);
    },
  );
});
