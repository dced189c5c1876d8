import {describeRows, listAmounts, previewCsv} from './importSupport';

const previewLines = (...lines) => previewCsv(lines.join('\n'));

describe('marker column', () => {
  const previewAmounts = (...amountsAndMarkers) =>
    previewLines(
      'Date,Description,Amount,Type',
      ...amountsAndMarkers.map(cells => `2025-03-04,Quillon,${cells}`),
    );

  test('a negative debit among unsigned ones is a reversal', async () => {
    const preview = await previewAmounts(
      '50.00,CR',
      '10.00,DR',
      '2.00,DR',
      '-2.00,DR',
    );

    expect(listAmounts(preview)).toEqual([5000, -1000, -200, 200]);
  });

  test('a card statement’s negative credit is money in', async () => {
    const preview = await previewAmounts('10.00,Debit', '-50.00,Credit');

    expect(listAmounts(preview)).toEqual([-1000, 5000]);
  });

  test('a seller’s charges and refunds keep their written signs', async () => {
    const preview = await previewAmounts('100.00,charge', '-20.00,refund');

    expect(listAmounts(preview)).toEqual([10_000, -2000]);
  });

  test('a card’s positive payments keep their sign when they outnumber its sales', async () => {
    const preview = await previewAmounts(
      '10.00,Payment',
      '20.00,Payment',
      '5.00,Credit',
      '-3.00,Sale',
    );

    expect(listAmounts(preview)).toEqual([1000, 2000, 500, -300]);
  });

  test('descriptions that end in a marker word are not markers', async () => {
    const {rows} = await previewLines(
      'Date,Type,Details,Amount',
      '2025-03-03,CR,Cash deposit,10.00',
      '2025-03-04,DR,Rent deposit,20.00',
    );

    expect(describeRows(rows)).toEqual([
      '2025-03-03 1000 Cash deposit',
      '2025-03-04 -2000 Rent deposit',
    ]);
  });

  test('an unsigned "Payment" needs confirmation beside "Purchase"', async () => {
    const {question} = await previewAmounts('10.00,Purchase', '50.00,Payment');

    expect(question).toEqual({kind: 'columns'});
  });

  test('an unsigned "Payment" needs no confirmation beside "Deposit"', async () => {
    const {question} = await previewAmounts('10.00,Deposit', '50.00,Payment');

    expect(question).toBeUndefined();
  });

  test('a rising balance shows that "Payment" is money in', async () => {
    const preview = await previewLines(
      'Date,Description,Amount,Type,Balance',
      '2025-03-03,Invoice 1,10.00,Payment,110.00',
      '2025-03-04,Invoice 2,20.00,Payment,130.00',
      '2025-03-05,Invoice 3,5.00,Payment,135.00',
    );

    expect(listAmounts(preview)).toEqual([1000, 2000, 500]);
  });

  test('unsigned rows of unknown types are errors, not deposits', async () => {
    const preview = await previewAmounts(
      '50.00,Deposit',
      '10.00,Bill Pay',
      '20.00,Transfer',
      '4.50,Card',
      '40.00,Withdrawal',
    );

    expect(listAmounts(preview)).toEqual([5000, -4000]);
    expect(preview.errors.map(error => error.code)).toEqual(
      Array(3).fill('unknownMarker'),
    );
  });

  test('the last word of a transaction type gives its sign', async () => {
    const preview = await previewAmounts(
      '50.00,Direct Deposit',
      '10.00,ACH Debit',
      '20.00,ATM Withdrawal',
    );

    expect(listAmounts(preview)).toEqual([5000, -1000, -2000]);
  });
});

describe('a second table', () => {
  const previewSecondTable = (...lines) =>
    previewLines(
      'Date,Debit,Credit,Description',
      '2025-03-03,4.00,,Tea',
      '2025-03-04,3.00,,Fare',
      ...lines,
    );

  test('is read by its own headings', async () => {
    const preview = await previewSecondTable(
      'Date,Credit,Debit,Description',
      '2025-03-05,9.00,,Refund',
    );

    expect(listAmounts(preview)).toEqual([-400, -300, 900]);
  });

  test('of daily balances gives no entries', async () => {
    const preview = await previewSecondTable(
      'Date,Balance',
      '2025-03-04,93.00',
    );

    expect(listAmounts(preview)).toEqual([-400, -300]);
  });

  test('with another amount heading gives errors', async () => {
    const {errors} = await previewSecondTable('Date,Amount', '2025-03-05,9.00');

    expect(errors).toEqual([{lineNumber: 5, code: 'missingAmount', value: ''}]);
  });
});

test('an amount with another currency’s code is an error', async () => {
  const {errors} = await previewLines(
    'Date,Description,Amount',
    '2025-03-03,Tea,-4.70 USD',
    '2025-03-04,Hotel,-5000 JPY',
  );

  expect(errors).toEqual([
    {lineNumber: 3, code: 'otherCurrency', value: 'JPY'},
  ]);
});

test('an unquoted thousands separator is an error when the last column is empty', async () => {
  const {errors} = await previewLines(
    'Date,Description,Amount,Memo',
    '2025-03-03,Tea,-4.70,',
    '2025-03-04,Rent,-1,450.00,',
  );

  expect(errors).toEqual([
    {lineNumber: 3, code: 'extraCells', value: '450.00'},
  ]);
});

test('a delimiter at the end of every row does not split whole amounts', async () => {
  const preview = await previewLines(
    'Date,Description,Amount,Balance',
    '2025-03-03,Tea,-4,996,',
    '2025-03-04,Rent,-450,546,',
  );

  expect(listAmounts(preview)).toEqual([-400, -45_000]);
});

test('"Paid in GBP" is a credit column in a file without payments', async () => {
  const preview = await previewLines(
    'Date,Description,Paid out GBP,Paid in GBP',
    '2025-03-31,Interest,,1.10',
  );

  expect(listAmounts(preview)).toEqual([110]);
});

test('a row named "Final balance" is an entry when it moves the balance', async () => {
  const preview = await previewLines(
    'Date,Description,Amount,Balance',
    '2025-03-03,Booking,200.00,1200.00',
    '2025-03-04,Final balance,800.00,2000.00',
  );

  expect(listAmounts(preview)).toEqual([20_000, 80_000]);
});

test('a floating-point error is rounded off', async () => {
  const preview = await previewLines(
    'Date,Description,Amount',
    '2025-03-03,Power,-125.30000000000001',
    '2025-03-04,Tea,-4.6999999999999993',
  );

  expect(listAmounts(preview)).toEqual([-12_530, -470]);
});
