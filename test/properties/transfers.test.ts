import fc from 'fast-check';
import {RuleViolationError} from '../../src/domain/ruleViolation';
import {duplicateFile} from '../../src/services/duplicateFile';
import {
  deleteEntry,
  toggleEntryCleared,
  updateEntry,
} from '../../src/services/entries';
import {moveEntry} from '../../src/services/entryOrder';
import {
  clearLedgerEntries,
  deleteLedger,
  updateLedger,
} from '../../src/services/ledgers';
import {createTransfer} from '../../src/services/transfers';
import {undoRevisions} from '../../src/services/undo';
import {readStoredState} from '../storage/storedState';
import {buildEntry, createSeededContext} from '../support/testDevice';
import {
  assertProperty,
  createOperationArbitrary,
  DATES,
  FIELD_ARBITRARIES,
  selectItem,
} from './propertySupport';

const RUN_COUNT = 150;

const {date, type} = FIELD_ARBITRARIES;
/** Few values, so that the two sides of a transfer across currencies are often equal by chance. */
const amountMinor = fc.constantFrom(100, 200);
const TRANSFER_ARBITRARIES = {
  date,
  type,
  amountMinor,
  counterpartAmountMinor: amountMinor,
};

function createWeightedOperation(weight, kind, arbitraries = {}) {
  return {
    weight,
    arbitrary: createOperationArbitrary(kind, {
      selector: fc.nat(),
      ...arbitraries,
    }),
  };
}

const operationArbitrary = fc.oneof(
  createWeightedOperation(6, 'create', {
    fields: fc.record(TRANSFER_ARBITRARIES),
  }),
  createWeightedOperation(8, 'update', {
    changes: fc.record(TRANSFER_ARBITRARIES, {requiredKeys: []}),
  }),
  createWeightedOperation(3, 'delete'),
  createWeightedOperation(8, 'undo'),
  createWeightedOperation(6, 'updateLedger', {
    changes: fc.record({
      currency: fc.constantFrom('USD', 'EUR'),
      openingDate: fc.constantFrom(DATES[0], DATES[1]),
    }),
  }),
  ...['toggle', 'move', 'clearLedger', 'deleteLedger', 'duplicateFile'].map(
    kind => createWeightedOperation(1, kind),
  ),
);

/** Resolves to the revisions of an undoable write. Does nothing when its target does not exist. */
function runOperation(
  context,
  {ledgers, entries},
  history,
  {kind, selector, fields, changes},
) {
  const ledger = selectItem(ledgers, selector);
  const otherLedger = selectItem(
    ledgers.filter(other => other !== ledger && other.fileId === ledger.fileId),
    selector,
  );
  const entry = selectItem(entries, selector);
  const revisions = selectItem(history, selector);
  const handlers = {
    create: () =>
      otherLedger &&
      createTransfer(context, ledger.id, buildEntry(fields), {
        ledgerId: otherLedger.id,
        description: 'Transfer',
        amountMinor: fields.counterpartAmountMinor,
      }),
    update: () => entry && updateEntry(context, entry.id, changes),
    delete: () => entry && deleteEntry(context, entry.id),
    toggle: () => entry && toggleEntryCleared(context, entry.id),
    move: () => entry && moveEntry(context, entry.id, 'up'),
    undo: () => revisions && undoRevisions(context, revisions),
    updateLedger: () =>
      updateLedger(context, ledger.id, {...ledger, ...changes}),
    clearLedger: () => clearLedgerEntries(context, ledger.id),
    deleteLedger: () => deleteLedger(context, ledger.id),
    duplicateFile: () => duplicateFile(context, {fileId: ledger.fileId}),
  };
  return handlers[kind]();
}

function assertSidesAgree({ledgers, entries}) {
  const findLedger = entry => ledgers.find(({id}) => id === entry.ledgerId);
  for (const entry of entries.filter(({transferId}) => transferId !== null)) {
    const sides = entries.filter(
      ({transferId}) => transferId === entry.transferId,
    );
    expect(sides.map(side => side.type).sort()).toEqual([
      'deposit',
      'withdrawal',
    ]);

    const [first, second] = sides;
    const [firstLedger, secondLedger] = sides.map(findLedger);
    expect(first.date).toBe(second.date);
    expect(firstLedger.id).not.toBe(secondLedger.id);
    expect(firstLedger.fileId).toBe(secondLedger.fileId);
    if (firstLedger.currency === secondLedger.currency) {
      expect(first.amountMinor).toBe(second.amountMinor);
    }
  }
}

test('no sequence of operations leaves the two sides of a transfer in disagreement', () =>
  assertProperty(
    fc.array(operationArbitrary, {maxLength: 50, size: 'max'}),
    async operations => {
      const {context} = await createSeededContext(
        ['USD', 'USD', 'EUR'].map(currency => ({
          currency,
          openingDate: DATES[0],
        })),
      );
      const history = [];
      let state = await readStoredState(context);
      for (const operation of operations) {
        try {
          const result = await runOperation(context, state, history, operation);
          if (Array.isArray(result)) {
            history.push(result);
          }
        } catch (error) {
          expect(error).toBeInstanceOf(RuleViolationError);
        }
        state = await readStoredState(context);
        assertSidesAgree(state);
      }
    },
    RUN_COUNT,
  ));
