import {
  formatCellInput,
  getNextColumn,
  parseCellInput,
} from '../../src/domain/cellEdits';
import {getCurrency} from '../../src/domain/currencies';
import {buildEntry} from '../support/testDevice';
import {SEPARATORS} from './separators';

const USD = getCurrency('USD');
const WITHDRAWAL = buildEntry({type: 'withdrawal', amountMinor: 1000});

function parseInput(column, input, entry = WITHDRAWAL) {
  return parseCellInput(entry, column, input, USD, SEPARATORS.US);
}

describe('parseCellInput', () => {
  test.each([
    ['withdrawal', 'payment', 'withdrawal'],
    ['withdrawal', 'deposit', 'deposit'],
    ['deposit', 'payment', 'payment'],
  ])(
    'a %s with an amount typed in the %s column is a %s',
    (type, column, expectedType) => {
      expect(parseInput(column, '2,55', buildEntry({type}))).toEqual({
        status: 'changed',
        changes: {type: expectedType, amountMinor: 255},
      });
    },
  );

  test('trims a text cell', () => {
    expect(parseInput('category', ' Cash ')).toEqual({
      status: 'changed',
      changes: {category: 'Cash'},
    });
  });

  test.each([
    ['description', 'Supplies '],
    ['payment', '10.00'],
    ['payment', '10'],
    ['deposit', ''],
  ])('reports the %s "%s" as unchanged', (column, input) => {
    expect(parseInput(column, input)).toEqual({status: 'unchanged'});
  });

  test.each([
    ['description', ' ', {violation: {code: 'required'}}],
    ['reference', '1'.repeat(21), {violation: {code: 'tooLong'}}],
    ['payment', '0', {violation: {code: 'zeroAmount'}}],
    ['payment', '', {errorCode: 'empty'}],
  ])('rejects the %s "%s"', (column, input, expectedResult) => {
    expect(parseInput(column, input)).toMatchObject(expectedResult);
  });
});

test('formatCellInput uses the decimal mark of the device', () => {
  expect(formatCellInput(WITHDRAWAL, 'payment', USD, SEPARATORS.DE)).toBe(
    '10,00',
  );
});

test.each([
  ['reference', 'description'],
  ['description', 'category'],
  ['category', 'payment'],
  ['payment', undefined],
])(
  'getNextColumn after the %s of a withdrawal is %s',
  (column, expectedColumn) => {
    expect(getNextColumn(WITHDRAWAL, column)).toBe(expectedColumn);
  },
);
