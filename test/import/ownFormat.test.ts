import {buildOwnCsv, listAmounts, previewCsv} from './importSupport';

const VALID_OWN_ROW = '2025-03-03,,Tea,,payment,4.70,,true,';

describe('own format', () => {
  test.each([
    'TRUE',
    'yes',
    '1',
    'x',
    'WAHR',
    'VRAI',
    'VERDADERO',
    'ИСТИНА',
    '✓',
  ])('Cleared "%s" is cleared', async word => {
    const {rows} = await previewCsv(
      buildOwnCsv(`2025-03-04,,Tea,,payment,4.70,,${word},`),
    );

    expect(rows[0].fields.cleared).toBe(true);
  });

  test.each(['FALSE', 'no', '0', '', 'FALSCH', 'FAUX'])(
    'Cleared "%s" is not cleared',
    async word => {
      const {rows} = await previewCsv(
        buildOwnCsv(`2025-03-04,,Tea,,payment,4.70,,${word},`),
      );

      expect(rows[0].fields.cleared).toBe(false);
    },
  );

  test('a German re-save with reordered columns reads the same', async () => {
    const original = await previewCsv(
      buildOwnCsv('2025-03-14,7,ATM,Cash,withdrawal,1200.50,,true,-100.00'),
    );

    const resaved = await previewCsv(
      'BALANCE;cleared;Deposit;Payment;Type;Category;Description;Reference;Date\n-100;WAHR;;1.200,5;withdrawal;Cash;ATM;7;14.03.2025',
    );

    expect(resaved.rows).toEqual(original.rows);
  });

  test.each([
    [',,Tea,,payment,4.70,,true,', 'missingDate', ''],
    ['soon,,Tea,,payment,4.70,,true,', 'invalidDate', 'soon'],
    ['2025-03-04,,Tea,,payment,,,true,', 'missingAmount', ''],
    ['2025-03-04,,Tea,,payment,0.00,,true,', 'zeroAmount', '0.00'],
    ['2025-03-04,,Tea,,payment,-4.70,,true,', 'negativeAmount', '-4.70'],
    [
      '2025-03-04,,Tea,,payment,1000000000.00,,true,',
      'amountTooLarge',
      '1000000000.00',
    ],
    ['2025-03-04,,Tea,,payment,4.70,1.00,true,', 'twoAmounts', '4.70 / 1.00'],
    ['2025-03-04,,Tea,,deposit,4.70,,true,', 'typeConflict', 'deposit'],
    ['2025-03-04,,,,payment,4.70,,true,', 'missingDescription', ''],
    ['2025-03-04,,Tea,,payment,4.70,,maybe,', 'invalidCleared', 'maybe'],
  ])('the row "%s" has the error %s', async (line, code, value) => {
    const {errors} = await previewCsv(buildOwnCsv(VALID_OWN_ROW, line));

    expect(errors).toEqual([{lineNumber: 3, code, value}]);
  });

  test('an entry named "Opening balance" stays an entry', async () => {
    const preview = await previewCsv(
      buildOwnCsv('2025-03-04,,Opening balance,,deposit,,50.00,true,50.00'),
    );

    expect(listAmounts(preview)).toEqual([5000]);
  });
});
