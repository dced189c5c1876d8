import {duplicateFile} from '../../src/services/duplicateFile';
import {
  deleteEntry,
  toggleEntryCleared,
  updateEntry,
  wouldChangeClearedCounterpart,
} from '../../src/services/entries';
import {createFile} from '../../src/services/files';
import {clearLedgerEntries, deleteLedger} from '../../src/services/ledgers';
import {undoRevisions} from '../../src/services/undo';
import {createSeededContext, TODAY} from '../support/testDevice';
import {expectViolation} from './serviceSupport';
import {listSides, listSideValues, transferMoney} from './transferSupport';

let context;
let checking;
let savings;

beforeEach(async () => {
  const seeded = await createSeededContext([
    {name: 'Checking'},
    {name: 'Savings', openingDate: '2027-02-01'},
  ]);
  context = seeded.context;
  [checking, savings] = seeded.ledgers;
});

describe('createTransfer', () => {
  test('stores a withdrawal and a deposit that share a transferId', async () => {
    const {transferId} = await transferMoney(context, checking, savings);

    const sharedFields = {
      transferId: expect.stringContaining(transferId),
      date: TODAY,
      amountMinor: 1000,
    };
    expect(await listSides(context)).toMatchObject([
      {...sharedFields, ledgerId: checking.id, type: 'withdrawal'},
      {...sharedFields, ledgerId: savings.id, type: 'deposit'},
    ]);
  });

  test('withdraws from the other ledger for a deposit', async () => {
    await transferMoney(context, checking, savings, {type: 'deposit'});

    expect(await listSideValues(context, 'type')).toEqual([
      'deposit',
      'withdrawal',
    ]);
  });

  test('leaves the other side uncleared', async () => {
    await transferMoney(context, checking, savings, {cleared: true});

    expect(await listSideValues(context, 'cleared')).toEqual([true, false]);
  });

  test('stores neither side before the opening date of the other ledger', async () => {
    await expectViolation(
      transferMoney(context, checking, savings, {date: '2027-01-31'}),
      {
        code: 'beforeOpeningDate',
        ledger: {name: 'Savings'},
      },
    );

    expect(await listSides(context)).toEqual([]);
  });

  test('rejects the same ledger', async () => {
    await expect(transferMoney(context, checking, checking)).rejects.toThrow(
      RangeError,
    );
  });

  test('rejects a ledger of another file', async () => {
    const {ledger} = await createFile(context, {
      name: 'Home',
      defaultCurrency: 'USD',
    });

    await expect(transferMoney(context, checking, ledger)).rejects.toThrow(
      RangeError,
    );
  });
});

describe('a transfer in one currency', () => {
  let entry;

  beforeEach(async () => {
    entry = await transferMoney(context, checking, savings);
  });

  test.each([
    ['date', '2027-02-02'],
    ['amountMinor', 2500],
  ])('changes its %s on both sides', async (property, value) => {
    await updateEntry(context, entry.id, {[property]: value});

    expect(await listSideValues(context, property)).toEqual([value, value]);
  });

  test('changes its description on one side', async () => {
    await updateEntry(context, entry.id, {description: 'Rainy day'});

    expect(await listSideValues(context, 'description')).toEqual([
      'Rainy day',
      'From Checking',
    ]);
  });

  test('is cleared on one side', async () => {
    await toggleEntryCleared(context, entry.id);

    expect(await listSideValues(context, 'cleared')).toEqual([true, false]);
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

    expect(await listSides(context)).toEqual([]);
  });

  test('is restored on both sides by the undo of a deletion', async () => {
    const expectedSides = await listSides(context);

    await undoRevisions(context, await deleteEntry(context, entry.id));

    expect(await listSides(context)).toEqual(expectedSides);
  });

  test('is restored on both sides by the undo of an edit', async () => {
    await undoRevisions(
      context,
      await updateEntry(context, entry.id, {amountMinor: 2500}),
    );

    expect(await listSideValues(context, 'amountMinor')).toEqual([1000, 1000]);
  });

  test.each([
    ['deleted', deleteLedger],
    ['cleared', clearLedgerEntries],
  ])(
    'leaves an ordinary entry when the other ledger is %s',
    async (_, removeEntries) => {
      await removeEntries(context, savings.id);

      expect(await listSides(context)).toEqual([{...entry, transferId: null}]);
    },
  );

  test('is linked within the duplicate of its file', async () => {
    await duplicateFile(context, {fileId: checking.fileId});
    const [, , copiedEntry] = await listSides(context);

    await updateEntry(context, copiedEntry.id, {amountMinor: 2500});

    expect(await listSideValues(context, 'amountMinor')).toEqual([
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
      const [, counterpart] = await listSides(context);
      await updateEntry(context, counterpart.id, {cleared});

      expect(
        await wouldChangeClearedCounterpart(context, entry.id, changes),
      ).toBe(expectedResult);
    },
  );
});
