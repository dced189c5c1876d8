import {splitCategoryTotals} from '../../src/domain/reports/categories';

function splitNames(names, namedCount) {
  const {listed, remainder} = splitCategoryTotals(
    names.map(category => ({category, direction: 'out', amountMinor: 1})),
    namedCount,
  );
  return [listed, remainder].map(totals =>
    totals.map(({category}) => category),
  );
}

test('the categories after namedCount form the remainder', () => {
  expect(splitNames(['A', 'B', 'C', 'D'], 2)).toEqual([
    ['A', 'B'],
    ['C', 'D'],
  ]);
});

test('a remainder of one category is listed instead', () => {
  expect(splitNames(['A', 'B', 'C'], 2)).toEqual([['A', 'B', 'C'], []]);
});

test('the uncategorized line is listed even when it is the smallest', () => {
  expect(splitNames(['A', 'B', 'C', ''], 1)).toEqual([
    ['A', ''],
    ['B', 'C'],
  ]);
});
