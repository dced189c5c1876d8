import fc from 'fast-check';
import {getCorrection} from '../../src/domain/reconcile';
import {updateEntry} from '../../src/services/entries';
import {readReconciliation} from '../../src/services/reconcile';
import {buildEntry, createSeededContext, TODAY} from '../support/testDevice';

const BEFORE_SEEDING = '2027-01-01T00:00:00.000Z';
const AFTER_SEEDING = '2027-04-01T00:00:00.000Z';

/** Seeds a ledger that opens at 100.00, and returns a function that reconciles it. */
async function createReconciler(entries) {
  const {context, ledger} = await createSeededContext([
    {openingBalanceMinor: 10_000, entries: entries.map(buildEntry)},
  ]);
  const reconcileLedger = (
    balanceMinor,
    {date = TODAY, startedAt = AFTER_SEEDING} = {},
  ) =>
    readReconciliation(context, {
      ledgerId: ledger.id,
      statement: {date, balanceMinor},
      startedAt,
    });
  return {context, reconcileLedger};
}

async function reconcileEntries(entries, balanceMinor, options = {}) {
  const {reconcileLedger} = await createReconciler(entries);
  return reconcileLedger(balanceMinor, options);
}

describe('the difference', () => {
  test('is the statement balance minus the opening balance and the cleared entries', async () => {
    const entries = [{amountMinor: 3000, cleared: true}, {amountMinor: 700}];

    expect(await reconcileEntries(entries, 6500)).toMatchObject({
      clearedBalanceMinor: 7000,
      differenceMinor: -500,
    });
  });

  test('counts a cleared entry on the statement date, and none after it', async () => {
    const entries = [
      {date: '2027-03-10', amountMinor: 100, cleared: true},
      {date: '2027-03-11', amountMinor: 2000, cleared: true},
    ];

    const result = await reconcileEntries(entries, 9900, {date: '2027-03-10'});

    expect(result.differenceMinor).toBe(0);
  });

  test('is undefined without a statement balance', async () => {
    expect(
      (await reconcileEntries([], undefined)).differenceMinor,
    ).toBeUndefined();
  });

  test('is undefined for a statement before the opening date', async () => {
    const result = await reconcileEntries([], 10_000, {date: '2026-12-31'});

    expect(result.differenceMinor).toBeUndefined();
  });
});

describe('the likely cause', () => {
  test.each([
    ['an uncleared payment', {}, 9000, 'notCleared'],
    ['an uncleared deposit', {type: 'deposit'}, 11_000, 'notCleared'],
    ['an uncleared payment that was a deposit', {}, 11_000, 'wrongSign'],
    [
      'a cleared payment that was a deposit',
      {cleared: true},
      11_000,
      'wrongSign',
    ],
    [
      'a cleared deposit that was a payment',
      {type: 'deposit', cleared: true},
      9000,
      'wrongSign',
    ],
  ])('can be %s', async (_title, entry, balanceMinor, expectedKind) => {
    const {cause} = await reconcileEntries([entry], balanceMinor);

    expect(cause.kind).toBe(expectedKind);
  });

  test('can be an entry that was cleared after startedAt', async () => {
    const {cause} = await reconcileEntries([{cleared: true}], 10_000, {
      startedAt: BEFORE_SEEDING,
    });

    expect(cause.kind).toBe('clearedByMistake');
  });

  test('is not the cleared flag of an entry from an earlier statement', async () => {
    const {cause} = await reconcileEntries([{cleared: true}], 10_000);

    expect(cause).toBeUndefined();
  });

  test('is not an entry dated after the statement', async () => {
    const {cause} = await reconcileEntries([{date: '2027-03-19'}], 9000);

    expect(cause).toBeUndefined();
  });

  test('is an exact match rather than a newer entry with the wrong sign', async () => {
    const {cause} = await reconcileEntries(
      [{date: '2027-03-01', description: 'Power'}, {type: 'deposit'}],
      9000,
    );

    expect(cause.entry.description).toBe('Power');
  });

  test('is the newest of several matches', async () => {
    const {cause} = await reconcileEntries(
      [{date: '2027-03-05'}, {date: '2027-02-05'}],
      9000,
    );

    expect(cause.entry.date).toBe('2027-03-05');
  });

  test('of any single misentered row has a correction that zeroes the difference', async () => {
    const entryArbitrary = fc.record({
      type: fc.constantFrom('deposit', 'withdrawal', 'payment'),
      amountMinor: fc.integer({min: 1, max: 12}),
      cleared: fc.boolean(),
    });
    const getSigned = entry =>
      entry.type === 'deposit' ? entry.amountMinor : -entry.amountMinor;

    await fc.assert(
      fc.asyncProperty(
        fc.array(entryArbitrary),
        entryArbitrary,
        // The bank has the misentered row as entered (1), inverted (-1) or not at all (0).
        fc.constantFrom(1, -1, 0),
        async (correctEntries, misenteredEntry, bankFactor) => {
          fc.pre(bankFactor !== Number(misenteredEntry.cleared));
          const {context, reconcileLedger} = await createReconciler([
            ...correctEntries,
            misenteredEntry,
          ]);
          const balanceMinor = correctEntries
            .filter(entry => entry.cleared)
            .reduce(
              (sum, entry) => sum + getSigned(entry),
              10_000 + bankFactor * getSigned(misenteredEntry),
            );

          const {cause} = await reconcileLedger(balanceMinor, {
            startedAt: BEFORE_SEEDING,
          });
          await updateEntry(context, cause.entry.id, getCorrection(cause));

          expect((await reconcileLedger(balanceMinor)).differenceMinor).toBe(0);
        },
      ),
      {seed: 6, numRuns: 100},
    );
  });
});
