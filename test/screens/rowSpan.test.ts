import fc from 'fast-check';
import {
  createSpanAround,
  isWithinSpan,
  listSpanIndexes,
  slideSpan,
} from '../../src/screens/ledger/grid/rowSpan';

const positions = fc.integer({min: 1, max: 6000}).chain(rowCount =>
  fc.record({
    rowCount: fc.constant(rowCount),
    fromIndex: fc.nat(rowCount - 1),
    toIndex: fc.nat(rowCount - 1),
  }),
);

test('a short ledger is one span', () => {
  expect(listSpanIndexes(createSpanAround(2, 3), 3)).toEqual([0, 1, 2]);
});

test('the span at the end of a ledger takes a new row without sliding', () => {
  expect(
    isWithinSpan(100_000, createSpanAround(99_999, 100_000), 100_001),
  ).toBe(true);
});

test('a slid span shows its row, and has another length than the previous one', () => {
  fc.assert(
    fc.property(positions, ({rowCount, fromIndex, toIndex}) => {
      const span = createSpanAround(fromIndex, rowCount);
      fc.pre(!isWithinSpan(toIndex, span, rowCount));

      const nextSpan = slideSpan(span, toIndex, rowCount);

      expect(isWithinSpan(toIndex, nextSpan, rowCount)).toBe(true);
      expect(listSpanIndexes(nextSpan, rowCount).length).not.toBe(
        listSpanIndexes(span, rowCount).length,
      );
    }),
    {seed: 7},
  );
});
