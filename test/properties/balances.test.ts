import fc from 'fast-check';
import {ROW_WINDOW_SIZE} from '../../src/services/ledgerRows';
import {readView, TODAY} from '../support/testDevice';
import {
  applyOperation,
  createScenario,
  formatRow,
  readAllRows,
  SCENARIO_ARBITRARIES,
} from './ledgerOperations';
import {assertProperty} from './propertySupport';

const RUN_COUNT = 40;

function formatHeader({totals, ...view}) {
  return {
    entryCount: totals.entryCount,
    deposits: String(totals.depositsMinor),
    payments: String(totals.paymentsMinor),
    largestAmount: String(totals.largestAmountMinor),
    currentBalance: String(view.currentBalanceMinor),
    clearedBalance: String(view.clearedBalanceMinor),
    todayBalance: view.todayBalanceMinor?.toString(),
  };
}

function assertAfterEachOperation(assertState) {
  return assertProperty(
    fc.record({...SCENARIO_ARBITRARIES, centerIndex: fc.nat(400)}),
    async input => {
      const scenario = await createScenario(input);
      for (const operation of input.operations) {
        await applyOperation(scenario, operation);
        await assertState(scenario, input);
      }
    },
    RUN_COUNT,
  );
}

describe('after any inserts, edits, deletes, date changes, moves, toggles and undos', () => {
  test('every row has the number and balance of the BigInt model', () =>
    assertAfterEachOperation(async scenario => {
      const rows = await readAllRows(scenario);

      expect(rows.map(formatRow)).toEqual(
        scenario.model.listRows().map(formatRow),
      );
    }));

  test('a window around any index is the same slice of the BigInt model', () =>
    assertAfterEachOperation(
      async ({context, ledger, model}, {centerIndex}) => {
        const view = await readView(context, ledger.id, {centerIndex});

        const {startIndex, rows} = view.rowWindow;
        const expectedRows = model
          .listRows()
          .slice(startIndex, startIndex + ROW_WINDOW_SIZE);
        expect(rows.map(formatRow)).toEqual(expectedRows.map(formatRow));
      },
    ));

  test('the header equals that of the BigInt model', () =>
    assertAfterEachOperation(async ({context, ledger, model}) => {
      const view = await readView(context, ledger.id);

      expect(formatHeader(view)).toEqual(model.calculateHeader(TODAY));
    }));
});
