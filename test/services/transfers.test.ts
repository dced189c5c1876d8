import {duplicateFile} from '../../src/services/duplicateFile';
import {
  deleteEntry,
  toggleEntryCleared,
  updateEntry,
  wouldChangeClearedCounterpart,
} from '../../src/services/entries';
import {createFile} from '../../src/services/files';
import {
  clearLedgerEntries,
  deleteLedger,
  updateLedger,
} from '../../src/services/ledgers';
import {createTransfer} from '../../src/services/transfers';
import {undoRevisions} from '../../src/services/undo';
import {readStoredState} from '../storage/storedState';
import {buildEntry, createSeededContext, TODAY} from '../support/testDevice';
import {expectViolation} from './serviceSupport';

const MISSING_AMOUNT = {code: 'required', field: 'counterpartAmountMinor'};

let context;
let checking;
let savings;
let euros;

beforeEach(async () => {
  const seeded = await createSeededContext([
    {name: 'Checking'},
    {name: 'Savings', openingDate: '2027-02-01'},
    {name: 'Euros', currency: 'EUR'},
  ]);
  context = seeded.context;
  [checking, savings, euros] = seeded.ledgers;
});

/** Transfers $10.00 from Checking, and returns the side in Checking. */
function transferTo(ledger, {counterpartAmountMinor, ...fields} = {}) {
  return createTransfer(context, checking.id, buildEntry(fields), {
    ledgerId: ledger.id,
    description: 'From Checking',
    amountMinor: counterpartAmountMinor,
  });
}

/** Lists every entry in slot order, so the side in Checking is first. */
async function listSides() {
  return (await readStoredState(context)).entries;
}

async function listSideValues(property) {
  return (await listSides()).map(side => side[property]);
}

describe('createTransfer', () => {
  test('stores a withdrawal and a deposit that share a transferId', async () => {
    const {transferId} = await transferTo(savings);

    const sharedFields = {
      transferId: expect.stringContaining(transferId),
      date: TODAY,
      amountMinor: 1000,
    };
    expect(await listSides()).toMatchObject([
      {...sharedFields, ledgerId: checking.id, type: 'withdrawal'},
      {...sharedFields, ledgerId: savings.id, type: 'deposit'},
    ]);
  });

  test('withdraws from the other ledger for a deposit', async () => {
    await transferTo(savings, {type: 'deposit'});

    expect(await listSideValues('type')).toEqual(['deposit', 'withdrawal']);
  });

  test('leaves the other side uncleared', async () => {
    await transferTo(savings, {cleared: true});

    expect(await listSideValues('cleared')).toEqual([true, false]);
  });

  test('stores both typed amounts across currencies', async () => {
    await transferTo(euros, {counterpartAmountMinor: 920});

    expect(await listSideValues('amountMinor')).toEqual([1000, 920]);
  });

  test('requires the other amount across currencies', async () => {
    await expectViolation(transferTo(euros), MISSING_AMOUNT);
  });

  test('stores neither side before the opening date of the other ledger', async () => {
    await expectViolation(transferTo(savings, {date: '2027-01-31'}), {
      code: 'beforeOpeningDate',
      ledger: {name: 'Savings'},
    });

    expect(await listSides()).toEqual([]);
  });

  test('rejects the same ledger', async () => {
    await expect(transferTo(checking)).rejects.toThrow(RangeError);
  });

  test('rejects a ledger of another file', async () => {
    const {ledger} = await createFile(context, {
      name: 'Home',
      defaultCurrency: 'USD',
    });

    await expect(transferTo(ledger)).rejects.toThrow(RangeError);
  });
});

describe('a transfer in one currency', () => {
  let entry;

  beforeEach(async () => {
    entry = await transferTo(savings);
  });

  test.each([
    ['date', '2027-02-02'],
    ['amountMinor', 2500],
  ])('changes its %s on both sides', async (property, value) => {
    await updateEntry(context, entry.id, {[property]: value});

    expect(await listSideValues(property)).toEqual([value, value]);
  });

  test('changes its description on one side', async () => {
    await updateEntry(context, entry.id, {description: 'Rainy day'});

    expect(await listSideValues('description')).toEqual([
      'Rainy day',
      'From Checking',
    ]);
  });

  test('is cleared on one side', async () => {
    await toggleEntryCleared(context, entry.id);

    expect(await listSideValues('cleared')).toEqual([true, false]);
  });

  test.each([
    ['another type', {type: 'payment'}, 'transferTypeFixed'],
    [
      'a date before the other ledger opens',
      {date: '2027-01-31'},
      'beforeOpeningDate',
    ],
  ])('rejects %s', async (_, changes, code) => {
    await expectViolation(updateEntry(context, entry.id, changes), {code});
  });

  test('is deleted on both sides', async () => {
    await deleteEntry(context, entry.id);

    expect(await listSides()).toEqual([]);
  });

  test('is restored on both sides by the undo of a deletion', async () => {
    const expectedSides = await listSides();

    await undoRevisions(context, await deleteEntry(context, entry.id));

    expect(await listSides()).toEqual(expectedSides);
  });

  test('is restored on both sides by the undo of an edit', async () => {
    await undoRevisions(
      context,
      await updateEntry(context, entry.id, {amountMinor: 2500}),
    );

    expect(await listSideValues('amountMinor')).toEqual([1000, 1000]);
  });

  test.each([
    ['deleted', deleteLedger],
    ['cleared', clearLedgerEntries],
  ])(
    'leaves an ordinary entry when the other ledger is %s',
    async (_, removeEntries) => {
      await removeEntries(context, savings.id);

      expect(await listSides()).toEqual([{...entry, transferId: null}]);
    },
  );

  test('is linked within the duplicate of its file', async () => {
    await duplicateFile(context, {fileId: checking.fileId});
    const [, , copiedEntry] = await listSides();

    await updateEntry(context, copiedEntry.id, {amountMinor: 2500});

    expect(await listSideValues('amountMinor')).toEqual([
      1000, 1000, 2500, 2500,
    ]);
  });

  test.each([
    [{amountMinor: 2500}, true, true],
    [{date: '2027-02-02'}, true, true],
    [{memo: 'Note', amountMinor: 1000}, true, false],
    [{amountMinor: 2500}, false, false],
  ])(
    'wouldChangeClearedCounterpart of %j with cleared %s is %s',
    async (changes, cleared, expectedResult) => {
      const [, counterpart] = await listSides();
      await updateEntry(context, counterpart.id, {cleared});

      expect(
        await wouldChangeClearedCounterpart(context, entry.id, changes),
      ).toBe(expectedResult);
    },
  );
});

describe('a transfer across currencies', () => {
  let entry;

  beforeEach(async () => {
    entry = await transferTo(euros, {counterpartAmountMinor: 920});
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

      expect(await listSideValues('amountMinor')).toEqual(expectedAmounts);
    },
  );

  test('becomes two ordinary entries when the currencies become equal and the amounts differ', async () => {
    await updateLedger(context, euros.id, {...euros, currency: 'USD'});

    expect(await listSides()).toMatchObject([
      {amountMinor: 1000, transferId: null},
      {amountMinor: 920, transferId: null},
    ]);
  });

  test('stays linked when a ledger changes to a third currency', async () => {
    await updateLedger(context, euros.id, {...euros, currency: 'GBP'});

    expect(await listSideValues('transferId')).toEqual([
      entry.transferId,
      entry.transferId,
    ]);
  });
});
