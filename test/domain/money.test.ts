import {getCurrency, listCurrencies} from '../../src/domain/currencies';
import {
  formatDecimal,
  formatInteger,
  formatMoney,
} from '../../src/domain/money';
import {SEPARATORS} from './separators';

describe('formatMoney', () => {
  test.each([
    [11_975, 'USD', 'US', '$119.75'],
    [1005, 'USD', 'US', '$10.05'],
    [-1, 'USD', 'US', '−$0.01'],
    [-0, 'USD', 'US', '$0.00'],
    [100_000, 'GBP', 'US', '£1,000.00'],
    [4_999_999_999_999_999, 'USD', 'US', '$49,999,999,999,999.99'],
    [123_456_750, 'EUR', 'DE', '€1.234.567,50'],
    [123_450, 'INR', 'US', '₹1,234.50'],
    [123_456_750, 'INR', 'US', '₹12,34,567.50'],
    [1234, 'JPY', 'US', '¥1,234'],
    [-1250, 'KWD', 'US', '−KWD\u00a01.250'],
  ])(
    'formats %d %s on a %s device as %s',
    (amountMinor, code, region, expectedText) => {
      expect(
        formatMoney(amountMinor, getCurrency(code), SEPARATORS[region]),
      ).toBe(expectedText);
    },
  );

  test.each([
    [5, '+$0.05'],
    [0, '$0.00'],
    [-5, '−$0.05'],
  ])(
    'with signDisplay "always" formats %i as %s',
    (amountMinor, expectedText) => {
      expect(
        formatMoney(amountMinor, getCurrency('USD'), SEPARATORS.US, 'always'),
      ).toBe(expectedText);
    },
  );
});

test.each([
  [-123_450, 'USD', '-1234.50'],
  [-0, 'USD', '0.00'],
  [1234, 'JPY', '1234'],
  [5, 'KWD', '0.005'],
])('formatDecimal formats %d %s as %s', (amountMinor, code, expectedText) => {
  expect(formatDecimal(amountMinor, getCurrency(code))).toBe(expectedText);
});

test('formatInteger uses the grouping separator of the device', () => {
  expect(formatInteger(100_000, SEPARATORS.DE)).toBe('100.000');
});

test.each([
  ['JPY', ['JPY', 'USD', 'EUR', 'GBP', 'INR', 'AED']],
  ['INR', ['INR', 'USD', 'EUR', 'GBP', 'AED', 'AFN']],
  ['XXX', ['USD', 'EUR', 'GBP', 'INR', 'AED', 'AFN']],
])(
  'listCurrencies for the device currency %s starts with %j',
  (deviceCode, expectedCodes) => {
    const codes = listCurrencies(deviceCode).map(({code}) => code);

    expect(codes.slice(0, 6)).toEqual(expectedCodes);
  },
);

test('getCurrency rejects a code outside the table', () => {
  expect(() => getCurrency('constructor')).toThrow(RangeError);
});
