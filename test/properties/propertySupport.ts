import fc from 'fast-check';
import {ENTRY_TYPES} from '../../src/domain/model';

/** Month and year boundaries, a leap day, today (18 March) and future dates. */
export const DATES = [
  '2026-12-31',
  '2027-01-01',
  '2027-01-31',
  '2027-02-01',
  '2027-02-28',
  '2027-03-01',
  '2027-03-18',
  '2027-03-19',
  '2027-03-31',
  '2028-02-29',
];

export const dateArbitrary = fc.constantFrom(...DATES);

export const FIELD_ARBITRARIES = {
  date: dateArbitrary,
  type: fc.constantFrom(...ENTRY_TYPES),
  amountMinor: fc.oneof(
    fc.constantFrom(1, 255, 99_999_999_999),
    fc.integer({min: 1, max: 1_000_000}),
  ),
  reference: fc.constantFrom('', '1001', 'a_b'),
  description: fc.constantFrom('Café Müller', '100% cotton', 'Rent', 'axb'),
  category: fc.constantFrom('', 'Meals', 'MEALS', 'Rent'),
  memo: fc.constantFrom('', 'Ask müller'),
  cleared: fc.boolean(),
};

export const fieldsArbitrary = fc.record(FIELD_ARBITRARIES);

export function createOperationArbitrary(kind, arbitraries = {}) {
  return fc.record({kind: fc.constant(kind), ...arbitraries});
}

/** Maps any natural number to an item. Returns undefined when `items` is empty. */
export function selectItem(items, selector) {
  return items[selector % items.length];
}

/** Runs a property with a fixed seed, so that a failure repeats. */
export function assertProperty(arbitrary, predicate, numRuns) {
  return fc.assert(fc.asyncProperty(arbitrary, predicate), {
    seed: 20270318,
    numRuns,
  });
}
