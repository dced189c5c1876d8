import {getDefaultSettings} from '../../src/domain/defaultSettings';
import {getFirstWeekday} from '../../src/domain/locale';
import {getPaperSize, PAPER_SIZES} from '../../src/domain/paper';

test.each([
  ['INR', 'INR'],
  ['XXX', 'USD'],
])(
  'the device currency %s gives the default currency %s',
  (currencyCode, expectedCode) => {
    expect(
      getDefaultSettings({currencyCode, regionCode: 'IN'}).defaultCurrency,
    ).toBe(expectedCode);
  },
);

test.each([
  ['US', 'MMM D, YYYY'],
  ['DE', 'D MMM YYYY'],
  ['JP', 'YYYY-MM-DD'],
])('the default date format in %s is %s', (regionCode, expectedFormat) => {
  expect(getDefaultSettings({currencyCode: 'USD', regionCode}).dateFormat).toBe(
    expectedFormat,
  );
});

test.each([
  ['US', 0],
  ['DE', 1],
])('the first weekday in %s is %i', (regionCode, expectedWeekday) => {
  expect(getFirstWeekday(regionCode)).toBe(expectedWeekday);
});

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['MX', 'letter'],
  ['PH', 'letter'],
  ['GB', 'a4'],
  ['IN', 'a4'],
])('the paper size in %s is %s', (regionCode, expectedName) => {
  expect(getPaperSize(regionCode)).toBe(PAPER_SIZES[expectedName]);
});
