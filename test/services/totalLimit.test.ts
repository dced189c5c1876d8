import {
  createEntry,
  deleteEntry,
  updateEntry,
} from '../../src/services/entries';
import {updateLedger} from '../../src/services/ledgers';
import {undoRevisions} from '../../src/services/undo';
import {buildEntry, readView} from '../support/testDevice';
import {createLedgerContext, expectViolation} from './serviceSupport';

const LIMIT_VIOLATION = {code: 'ledgerTotalLimit'};

/** The absolute opening balance plus all amounts is 10^15 − 1. */
const NEARLY_FULL_LEDGER = {
  currency: 'KWD',
  openingBalanceMinor: -998,
  entries: [
    buildEntry({type: 'payment', amountMinor: 1}),
    ...Array(1000).fill(
      buildEntry({type: 'deposit', amountMinor: 999_999_999_999}),
    ),
  ],
};

let context;
let ledger;
let entries;

beforeEach(async () => {
  ({context, ledger, entries} = await createLedgerContext(NEARLY_FULL_LEDGER));
});

test('a total of exactly 10^15 has an exact balance', async () => {
  await createEntry(
    context,
    ledger.id,
    buildEntry({type: 'deposit', amountMinor: 1}),
  );

  expect((await readView(context, ledger.id)).currentBalanceMinor).toBe(
    999_999_999_998_002,
  );
});

test('a new entry cannot take the total past 10^15', async () => {
  await expectViolation(
    createEntry(context, ledger.id, buildEntry({amountMinor: 2})),
    LIMIT_VIOLATION,
  );
});

test('an edit cannot take the total past 10^15', async () => {
  await expectViolation(
    updateEntry(context, entries[0].id, {amountMinor: 3}),
    LIMIT_VIOLATION,
  );
});

test('a negative opening balance cannot take the total past 10^15', async () => {
  await expectViolation(
    updateLedger(context, ledger.id, {...ledger, openingBalanceMinor: -1000}),
    LIMIT_VIOLATION,
  );
});

test('an undo cannot take the total past 10^15', async () => {
  const revisions = await deleteEntry(context, entries[0].id);
  await createEntry(context, ledger.id, buildEntry({amountMinor: 2}));

  await expectViolation(undoRevisions(context, revisions), LIMIT_VIOLATION);
});

test('a refused entry leaves the view unchanged', async () => {
  const expectedView = await readView(context, ledger.id);

  await Promise.allSettled([
    createEntry(context, ledger.id, buildEntry({amountMinor: 2})),
  ]);

  expect(await readView(context, ledger.id)).toEqual(expectedView);
});
