import {getCurrency} from '../../src/domain/currencies';
import {
  parseAmountCell,
  parseBalanceCell,
} from '../../src/domain/import/amountCells';
import {findCurrencyInFileName} from '../../src/domain/import/csvFileName';
import {parseDateCell} from '../../src/domain/import/dateCells';

const currency = getCurrency('USD');

test.each([
  '2025-03-04',
  '2025/3/4',
  '2025.03.04',
  '20250304',
  '04032025',
  '4/3/25',
  '04-03-2025',
  '4. 3. 2025',
  '4 Mar 2025',
  '04-MAR-25',
  'Mar 4, 2025',
  'Tuesday, March 4th, 2025',
  'Tue 04/03/2025',
  'Tue Mar 04 09:15:02 GMT 2025',
  '4 de marzo de 2025',
  '4 mrt 2025',
  '4 марта 2025 г.',
  '2025年3月4日',
  '２０２５／０３／０４',
  '2025-03-04T23:59:59-08:00',
  '04/03/2025 9:15 PM',
  '45720',
])('parseDateCell reads "%s" as 4 March 2025', cell => {
  expect(parseDateCell(cell, 'DMY')).toBe('2025-03-04');
});

test.each([
  '2025-02-30',
  '13/13/2025',
  '03/04',
  '4 Mar',
  '4/3/202',
  '4 jui 2025',
  'Pending',
])('parseDateCell rejects "%s"', cell => {
  expect(parseDateCell(cell, 'DMY')).toBeUndefined();
});

test.each([
  ['1,234.50', '.', 123_450],
  ['12,34,567.5', '.', 123_456_750],
  ["1'234.50", '.', 123_450],
  ['1\u202f234,50 €', ',', 123_450],
  ['.5', '.', 50],
  ['12.5000', '.', 1250],
  ['($30.00)', '.', -3000],
  ['$ (30.00)', '.', -3000],
  ['-US$30.00', '.', -3000],
  ['USD -30.00', '.', -3000],
  ['−30,00', ',', -3000],
  ['30.00-', '.', -3000],
  ['30.00 DR', '.', -3000],
  ['30,-', ',', 3000],
  ['="30.00"', '.', 3000],
])(
  '"%s" with the decimal mark "%s" is %d minor units',
  (cell, decimalMark, expectedMinor) => {
    expect(parseBalanceCell(cell, {decimalMark, currency})).toBe(expectedMinor);
  },
);

test.each([
  ['12.5O', 'invalidAmount'],
  ['1.5K', 'invalidAmount'],
  ['1.2E+3', 'invalidAmount'],
  ['4,70', 'invalidAmount'],
  ['--5', 'invalidAmount'],
  ['5%', 'invalidAmount'],
  ['4.505', 'tooManyDecimals'],
  ['9'.repeat(30), 'amountTooLarge'],
])('parseAmountCell rejects "%s" as %s', (cell, code) => {
  expect(parseAmountCell(cell, {decimalMark: '.', currency})).toEqual({
    code,
    value: cell,
  });
});

test.each([
  ['Trip (USD) - EUR cash (JPY).csv', 'JPY'],
  ['statement_GBP_2025.csv', 'GBP'],
  ['ALL transactions.CSV', undefined],
])('the file name "%s" suggests the currency %s', (fileName, expectedCode) => {
  expect(findCurrencyInFileName(fileName)).toBe(expectedCode);
});
