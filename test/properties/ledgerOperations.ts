/** Random operations that run on the services and on the naive model side by side. */
import fc from 'fast-check';
import {generateEntries} from '../../dev/samples/generateEntries';
import {
  createEntry,
  deleteEntry,
  toggleEntryCleared,
  updateEntry,
} from '../../src/services/entries';
import {moveEntry} from '../../src/services/entryOrder';
import {ROW_WINDOW_SIZE} from '../../src/services/ledgerRows';
import {undoRevisions} from '../../src/services/undo';
import {
  createSeededContext,
  listStoredEntries,
  readView,
  TODAY,
} from '../support/testDevice';
import {createLedgerModel} from './ledgerModel';
import {
  createOperationArbitrary,
  dateArbitrary,
  DATES,
  FIELD_ARBITRARIES,
  fieldsArbitrary,
  selectItem,
} from './propertySupport';

const selector = fc.nat();

const operationArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: createOperationArbitrary('insert', {fields: fieldsArbitrary}),
  },
  createOperationArbitrary('update', {
    selector,
    changes: fc.record(FIELD_ARBITRARIES, {requiredKeys: []}),
  }),
  createOperationArbitrary('update', {
    selector,
    changes: fc.record({date: dateArbitrary}),
  }),
  createOperationArbitrary('delete', {selector}),
  createOperationArbitrary('toggle', {selector}),
  createOperationArbitrary('move', {
    selector,
    direction: fc.constantFrom('up', 'down'),
  }),
  {weight: 2, arbitrary: createOperationArbitrary('undo')},
);

export const SCENARIO_ARBITRARIES = {
  openingBalanceMinor: fc.constantFrom(0, 10_000, -99_999_999_999),
  entryCount: fc.constantFrom(0, 4, ROW_WINDOW_SIZE, 2 * ROW_WINDOW_SIZE + 20),
  dayCount: fc.constantFrom(1, 75),
  operations: fc.array(operationArbitrary, {maxLength: 25, size: 'max'}),
};

export async function createScenario({
  openingBalanceMinor,
  entryCount,
  dayCount,
}) {
  const {context, ledger} = await createSeededContext([
    {
      openingBalanceMinor,
      openingDate: DATES[0],
      entries: generateEntries({entryCount, dayCount, endDate: TODAY, seed: 1}),
    },
  ]);
  const entries = await listStoredEntries(context, ledger.id);
  const model = createLedgerModel(openingBalanceMinor, entries);
  return {context, ledger, model, undoStack: []};
}

const OPERATION_HANDLERS = {
  async insert({context, ledger, model}, {fields}) {
    const {id} = await createEntry(context, ledger.id, fields);
    model.insertEntry(id, fields);
  },

  async update({context, model, undoStack}, {changes}, {id}) {
    undoStack.push({
      revisions: await updateEntry(context, id, changes),
      undoInModel: model.updateEntry(id, changes),
    });
  },

  async delete({context, model, undoStack}, _, {id}) {
    undoStack.push({
      revisions: await deleteEntry(context, id),
      undoInModel: model.deleteEntry(id),
    });
  },

  async toggle({context, model}, _, {id, cleared}) {
    await toggleEntryCleared(context, id);
    model.updateEntry(id, {cleared: !cleared});
  },

  async move({context, model}, {direction}, {id}) {
    await moveEntry(context, id, direction);
    model.moveEntry(id, direction);
  },

  async undo({context, undoStack}) {
    const write = undoStack.pop();
    if (write) {
      await undoRevisions(context, write.revisions);
      write.undoInModel();
    }
  },
};

/** Skips an operation that selects an entry when the ledger is empty. */
export async function applyOperation(scenario, operation) {
  const entry = selectItem(scenario.model.listEntries(), operation.selector);
  if (entry || operation.selector === undefined) {
    await OPERATION_HANDLERS[operation.kind](scenario, operation, entry);
  }
}

export function formatRow({rowNumber, id, date, runningBalanceMinor}) {
  return `#${rowNumber} ${date} ${id} ${runningBalanceMinor}`;
}

/** Reads every row that matches `filter`, a window at a time. */
export async function readAllRows({context, ledger}, filter = undefined) {
  const rows = [];
  for (
    let centerIndex = ROW_WINDOW_SIZE / 2;
    ;
    centerIndex += ROW_WINDOW_SIZE
  ) {
    const {rowWindow} = await readView(context, ledger.id, {
      filter,
      centerIndex,
    });
    rows.push(...rowWindow.rows.slice(rows.length - rowWindow.startIndex));
    if (centerIndex + ROW_WINDOW_SIZE / 2 >= rowWindow.matchTotals.entryCount) {
      return rows;
    }
  }
}
