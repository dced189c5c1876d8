import fc from 'fast-check';
import {ENTRY_TYPES} from '../../src/domain/model';
import {findRowIndex} from '../../src/services/ledgerRows';
import {
  applyOperation,
  createScenario,
  formatRow,
  readAllRows,
  SCENARIO_ARBITRARIES,
} from './ledgerOperations';
import {assertProperty, dateArbitrary, selectItem} from './propertySupport';

const RUN_COUNT = 80;

/** Each condition is usually absent, so that most filters match some rows. */
function createConditionArbitrary(arbitrary) {
  return fc.oneof({weight: 3, arbitrary: fc.constant(undefined)}, arbitrary);
}

const filterArbitrary = fc.record({
  text: fc.constantFrom(undefined, 'E', 'MÜLLER', ' rent ', '%', 'a_b', '2.55'),
  range: createConditionArbitrary(
    fc.tuple(dateArbitrary, dateArbitrary).map(dates => {
      const [startDate, endDate] = [...dates].sort();
      return {startDate, endDate};
    }),
  ),
  types: createConditionArbitrary(
    fc.subarray([...ENTRY_TYPES], {minLength: 1}),
  ),
  cleared: createConditionArbitrary(fc.boolean()),
  category: createConditionArbitrary(fc.constantFrom('', 'meals')),
});

function matchesText(row, text) {
  const query = text.trim().toLowerCase();
  return (
    [row.description, row.reference, row.category, row.memo].some(field =>
      field.toLowerCase().includes(query),
    ) || (row.amountMinor / 100).toFixed(2) === query
  );
}

function matchesFilter(row, {text = '', range, types, cleared, category}) {
  return (
    matchesText(row, text) &&
    (!range || (row.date >= range.startDate && row.date <= range.endDate)) &&
    (!types || types.includes(row.type)) &&
    (cleared === undefined || row.cleared === cleared) &&
    (category === undefined || row.category.toLowerCase() === category)
  );
}

function assertUnderEveryFilter(assertState) {
  return assertProperty(
    fc.record({
      ...SCENARIO_ARBITRARIES,
      filter: filterArbitrary,
      selector: fc.nat(),
    }),
    async input => {
      const scenario = await createScenario(input);
      // The operations then have cached matches to bring up to date.
      await readAllRows(scenario, input.filter);
      for (const operation of input.operations) {
        await applyOperation(scenario, operation);
      }
      const expectedRows = scenario.model
        .listRows()
        .filter(row => matchesFilter(row, input.filter));
      await assertState(scenario, {...input, expectedRows});
    },
    RUN_COUNT,
  );
}

describe('under every filter', () => {
  test('the rows are the expected matches, with their unfiltered numbers and balances', () =>
    assertUnderEveryFilter(async (scenario, {filter, expectedRows}) => {
      const rows = await readAllRows(scenario, filter);

      expect(rows.map(formatRow)).toEqual(expectedRows.map(formatRow));
    }));

  test('findRowIndex returns the index of a row among the matches', () =>
    assertUnderEveryFilter(
      async ({context}, {filter, expectedRows, selector}) => {
        fc.pre(expectedRows.length > 0);
        const row = selectItem(expectedRows, selector);

        expect(await findRowIndex(context, row.id, filter)).toBe(
          expectedRows.indexOf(row),
        );
      },
    ));
});
