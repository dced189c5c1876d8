import {getCurrency} from '../../src/domain/currencies';
import {formatRoundedMoney} from '../../src/domain/reports/roundedMoney';
import {reports} from '../../src/i18n/en/reports';

function formatAmount(
  amountMinor,
  currencyCode,
  precision,
  separators = {decimalSeparator: '.', groupingSeparator: ','},
) {
  return formatRoundedMoney(amountMinor, getCurrency(currencyCode), {
    precision,
    separators,
    suffixes: reports.scaleSuffixes,
  });
}

test.each([
  [145_025, 'USD', 'exact', '$1,450.25'],
  [145_050, 'USD', 'whole', '$1,451'],
  [-145_050, 'USD', 'whole', '−$1,451'],
  [-40, 'USD', 'whole', '−$0.40'],
  [0, 'USD', 'compact', '$0'],
  [500, 'USD', 'compact', '$5'],
  [99_949, 'USD', 'compact', '$999'],
  [99_950, 'USD', 'compact', '$1k'],
  [145_000, 'USD', 'compact', '$1.5k'],
  [1_249_900, 'USD', 'compact', '$12k'],
  [99_949_900, 'USD', 'compact', '$999k'],
  [99_950_000, 'USD', 'compact', '$1M'],
  [99_999_999_999, 'USD', 'compact', '$1B'],
  [1500, 'JPY', 'compact', '¥1.5k'],
  [9_960_000, 'INR', 'compact', '₹1L'],
  [21_600_000, 'INR', 'compact', '₹2.2L'],
  [3_000_000_000, 'INR', 'compact', '₹3Cr'],
])(
  '%d minor units of %s at %s precision read %s',
  (amountMinor, currencyCode, precision, expectedText) => {
    expect(formatAmount(amountMinor, currencyCode, precision)).toBe(
      expectedText,
    );
  },
);

test("a compact amount has the device's decimal mark", () => {
  expect(
    formatAmount(150_000, 'EUR', 'compact', {
      decimalSeparator: ',',
      groupingSeparator: '.',
    }),
  ).toBe('€1,5k');
});
