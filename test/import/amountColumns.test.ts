import {listAmounts, previewCsv} from './importSupport';

const previewLines = (...lines) => previewCsv(lines.join('\n'));

describe('of two amount columns', () => {
  test.each([
    [
      'Sale amount,Sale currency,Posted amount,Posted currency',
      '-20.00,EUR,-21.70,USD',
      '-4.50,USD,-4.50,USD',
    ],
    [
      'Sale currency,Sale amount,Posted currency,Posted amount',
      'EUR,-20.00,USD,-21.70',
      'USD,-4.50,USD,-4.50',
    ],
    [
      'Posted currency,Posted amount,Sale currency,Sale amount',
      'USD,-21.70,EUR,-20.00',
      'USD,-4.50,USD,-4.50',
    ],
    ['Amount,Currency,Account amount', '-20.00,EUR,-21.70', '-4.50,USD,-4.50'],
  ])(
    'the one in the ledger’s currency is read under %s',
    async (headings, foreignCells, domesticCells) => {
      const preview = await previewLines(
        `Date,Description,${headings}`,
        `2025-03-03,Bistro,${foreignCells}`,
        `2025-03-04,Tea,${domesticCells}`,
      );

      expect(listAmounts(preview)).toEqual([-2170, -450]);
    },
  );

  test('"Amount" wins over an earlier "Tax amount"', async () => {
    const preview = await previewLines(
      'Date,Description,Tax amount,Amount',
      '2025-03-03,Books,-2.00,-30.00',
    );

    expect(listAmounts(preview)).toEqual([-3000]);
  });
});

test('a "Fee currency" column is not read as a fee', async () => {
  const preview = await previewLines(
    'Date,Description,Amount,Fee currency,Exchange rate',
    '2025-03-05,Tea,-4.50,USD,1.00',
    '2025-03-04,Bistro,-20.00,USD,0.855',
    '2025-03-03,Pay,500.00,,1.00',
  );

  expect(listAmounts(preview)).toEqual([50_000, -2000, -450]);
});

describe('a "Payments" column', () => {
  test.each([
    'Purchases,Payments',
    'Charges,Payments',
    'Charges/Debits,Payments/Credits',
  ])('is money in under %s', async headings => {
    const preview = await previewLines(
      `Date,Description,${headings}`,
      '2025-03-03,Books,30.00,',
      '2025-03-04,Thank you,,500.00',
      '2025-03-05,Thank you,,20.00',
    );

    expect(listAmounts(preview)).toEqual([-3000, 50_000, 2000]);
  });

  test('needs confirmation beside an empty "Charges" column', async () => {
    const {question} = await previewLines(
      'Date,Description,Charges,Payments',
      '2025-03-04,Thank you,,500.00',
    );

    expect(question).toEqual({kind: 'columns'});
  });

  test('is money out beside "Receipts" and "Charges"', async () => {
    const preview = await previewLines(
      'Date,Description,Payments,Receipts,Charges',
      '2025-03-03,Books,30.00,,',
      '2025-03-04,Pay,,500.00,',
    );

    expect(listAmounts(preview)).toEqual([-3000, 50_000]);
  });
});
