import {
  formatDate,
  formatDateRange,
  formatMonth,
  formatShortDate,
} from '../../src/domain/dateFormatting';
import {
  addDays,
  addMonths,
  getMonthRange,
  getPeriodRange,
  intersectRanges,
  isIsoDate,
} from '../../src/domain/dates';

test.each(['2027-03-31', '2028-02-29', '2000-02-29', '9999-12-31'])(
  'isIsoDate accepts %s',
  text => {
    expect(isIsoDate(text)).toBe(true);
  },
);

test.each([
  '2027-02-29',
  '2100-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-3-1',
  '0027-03-01',
  '2027-03-18T00:00',
  '',
])('isIsoDate rejects "%s"', text => {
  expect(isIsoDate(text)).toBe(false);
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('addDays(%s, %i) is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('getMonthRange includes a leap day', () => {
  expect(getMonthRange('2028-02')).toEqual({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

test.each([
  ['month', -1, '2027-02-01', '2027-02-28'],
  ['quarter', -1, '2026-10-01', '2026-12-31'],
  ['year', 0, '2027-01-01', '2027-12-31'],
])(
  'getPeriodRange of 31 March by %s with offset %i is %s to %s',
  (unit, offset, startDate, endDate) => {
    expect(getPeriodRange('2027-03-31', unit, offset)).toEqual({
      startDate,
      endDate,
    });
  },
);

test('intersectRanges takes the later start and the earlier end', () => {
  expect(
    intersectRanges(getMonthRange('2027-03'), {
      startDate: '2027-03-10',
      endDate: '2027-05-01',
    }),
  ).toEqual({
    startDate: '2027-03-10',
    endDate: '2027-03-31',
  });
});

test.each([
  ['MMM D, YYYY', 'Mar 18, 2027'],
  ['D MMM YYYY', '18 Mar 2027'],
  ['MM/DD/YYYY', '03/18/2027'],
  ['DD/MM/YYYY', '18/03/2027'],
  ['YYYY-MM-DD', '2027-03-18'],
])('formatDate with %s gives %s', (dateFormat, expectedText) => {
  expect(formatDate('2027-03-18', dateFormat)).toBe(expectedText);
});

test.each([
  ['MM/DD/YYYY', 'Mar 8'],
  ['DD/MM/YYYY', '8 Mar'],
])('formatShortDate follows the order of %s', (dateFormat, expectedText) => {
  expect(formatShortDate('2027-03-08', dateFormat)).toBe(expectedText);
});

test('formatMonth spells out the month', () => {
  expect(formatMonth('2027-03')).toBe('March 2027');
});

test.each([
  ['2027-03-31', 'Mar 1, 2027 – Mar 31, 2027'],
  ['2027-03-01', 'Mar 1, 2027'],
])('formatDateRange from 1 March to %s gives %s', (endDate, expectedText) => {
  expect(
    formatDateRange({startDate: '2027-03-01', endDate}, 'MMM D, YYYY'),
  ).toBe(expectedText);
});
