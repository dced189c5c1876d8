import {updateEntry} from '../../src/services/entries';
import {updateLedger} from '../../src/services/ledgers';
import {createSeededContext} from '../support/testDevice';
import {expectViolation} from './serviceSupport';
import {listSides, listSideValues, transferMoney} from './transferSupport';

const MISSING_AMOUNT = {code: 'required', field: 'counterpartAmountMinor'};

let context;
let checking;
let euros;

beforeEach(async () => {
  const seeded = await createSeededContext([
    {name: 'Checking'},
    {name: 'Euros', currency: 'EUR'},
  ]);
  context = seeded.context;
  [checking, euros] = seeded.ledgers;
});

describe('createTransfer', () => {
  test('stores both typed amounts across currencies', async () => {
    await transferMoney(context, checking, euros, {
      counterpartAmountMinor: 920,
    });

    expect(await listSideValues(context, 'amountMinor')).toEqual([1000, 920]);
  });

  test('requires the other amount across currencies', async () => {
    await expectViolation(
      transferMoney(context, checking, euros),
      MISSING_AMOUNT,
    );
  });
});

describe('a transfer across currencies', () => {
  let entry;

  beforeEach(async () => {
    entry = await transferMoney(context, checking, euros, {
      counterpartAmountMinor: 920,
    });
  });

  test('requires the other amount when one amount changes', async () => {
    await expectViolation(
      updateEntry(context, entry.id, {amountMinor: 2000}),
      MISSING_AMOUNT,
    );
  });

  test.each([
    [{amountMinor: 2000, counterpartAmountMinor: 1850}, [2000, 1850]],
    [{counterpartAmountMinor: 930}, [1000, 930]],
    [{date: '2027-02-02'}, [1000, 920]],
  ])(
    'after the edit %j has the amounts %j',
    async (changes, expectedAmounts) => {
      await updateEntry(context, entry.id, changes);

      expect(await listSideValues(context, 'amountMinor')).toEqual(
        expectedAmounts,
      );
    },
  );

  test('becomes two ordinary entries when the currencies become equal and the amounts differ', async () => {
    await updateLedger(context, euros.id, {...euros, currency: 'USD'});

    expect(await listSides(context)).toMatchObject([
      {amountMinor: 1000, transferId: null},
      {amountMinor: 920, transferId: null},
    ]);
  });

  test('stays linked when a ledger changes to a third currency', async () => {
    await updateLedger(context, euros.id, {...euros, currency: 'GBP'});

    expect(await listSideValues(context, 'transferId')).toEqual([
      entry.transferId,
      entry.transferId,
    ]);
  });
});
