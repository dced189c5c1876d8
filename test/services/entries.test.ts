import {
  createEntry,
  deleteEntry,
  toggleEntryCleared,
  updateEntry,
} from '../../src/services/entries';
import {moveEntry, readDayNeighbors} from '../../src/services/entryOrder';
import {
  addLedger,
  deleteLedger,
  updateLedger,
} from '../../src/services/ledgers';
import {undoRevisions} from '../../src/services/undo';
import {buildEntry, listStoredEntries} from '../support/testDevice';
import {
  createLedgerContext,
  expectViolation,
  listRowValues,
} from './serviceSupport';

const MARCH_3 = '2027-03-03';
const MARCH_4 = '2027-03-04';
const MARCH_5 = '2027-03-05';

let context;
let ledger;
/** By description. A, B and C are dated 3 March, and D 5 March. */
let entries;

beforeEach(async () => {
  const seeded = await createLedgerContext({
    entries: [...'ABCD'].map(description =>
      buildEntry({description, date: description === 'D' ? MARCH_5 : MARCH_3}),
    ),
  });
  ({context, ledger} = seeded);
  entries = Object.fromEntries(
    seeded.entries.map(entry => [entry.description, entry]),
  );
});

async function readOrder() {
  return (await listRowValues(context, ledger, 'description')).join('');
}

function createEntryN(date) {
  return createEntry(context, ledger.id, buildEntry({description: 'N', date}));
}

describe('createEntry', () => {
  test('stores trimmed text', async () => {
    await createEntry(
      context,
      ledger.id,
      buildEntry({
        description: ' Rent ',
        reference: ' 7 ',
        category: ' Home ',
        memo: ' \n',
      }),
    );

    expect((await listStoredEntries(context, ledger.id)).at(-1)).toMatchObject({
      description: 'Rent',
      reference: '7',
      category: 'Home',
      memo: '',
    });
  });

  test('puts a back-dated entry last in its day', async () => {
    await createEntryN(MARCH_3);

    expect(await readOrder()).toBe('ABCND');
  });

  test('puts an entry last in its day after the clock was set back', async () => {
    context.clock.time = new Date('2020-01-01T00:00Z');

    await createEntryN(MARCH_3);

    expect(await readOrder()).toBe('ABCND');
  });
});

describe('updateEntry', () => {
  test('changes every later balance', async () => {
    await updateEntry(context, entries.B.id, {
      type: 'deposit',
      amountMinor: 4000,
    });

    expect(await listRowValues(context, ledger, 'runningBalanceMinor')).toEqual(
      [-1000, 3000, 2000, 1000],
    );
  });

  test('keeps the position when the date stays', async () => {
    await updateEntry(context, entries.A.id, {date: MARCH_3, amountMinor: 5});

    expect(await readOrder()).toBe('ABCD');
  });

  test('puts a re-dated entry last in its new day', async () => {
    await updateEntry(context, entries.A.id, {date: MARCH_5});

    expect(await readOrder()).toBe('BCDA');
  });

  test('rejects a date before the opening date', async () => {
    await expectViolation(
      updateEntry(context, entries.A.id, {date: '2026-12-31'}),
      {code: 'beforeOpeningDate'},
    );
  });
});

test.each([
  ['B', 'up', 'BACD'],
  ['B', 'down', 'ACBD'],
  ['A', 'up', 'ABCD'],
  ['C', 'down', 'ABCD'],
  ['D', 'up', 'ABCD'],
])(
  'moveEntry of %s %s within its day gives %s',
  async (description, direction, expectedOrder) => {
    await moveEntry(context, entries[description].id, direction);

    expect(await readOrder()).toBe(expectedOrder);
  },
);

describe('readDayNeighbors', () => {
  test('uses the position of an entry after a move', async () => {
    await moveEntry(context, entries.A.id, 'down');

    expect(await readDayNeighbors(context, entries.A)).toMatchObject({
      up: {description: 'B'},
      down: {description: 'C'},
    });
  });

  test('finds none for a deleted entry', async () => {
    await deleteEntry(context, entries.B.id);

    expect(await readDayNeighbors(context, entries.B)).toEqual({
      up: undefined,
      down: undefined,
    });
  });
});

describe('undoRevisions', () => {
  test('restores a deleted entry with every field', async () => {
    await undoRevisions(context, await deleteEntry(context, entries.B.id));

    expect(await listStoredEntries(context, ledger.id)).toEqual(
      Object.values(entries),
    );
  });

  test('restores a deleted entry before a newer one that took its seq', async () => {
    const revisions = await deleteEntry(context, entries.C.id);
    await createEntryN(MARCH_3);

    await undoRevisions(context, revisions);

    expect(await readOrder()).toBe('ABCND');
  });

  test('returns a re-dated entry to its position', async () => {
    await undoRevisions(
      context,
      await updateEntry(context, entries.B.id, {date: MARCH_5}),
    );

    expect(await readOrder()).toBe('ABCD');
  });

  test('returns a re-dated entry to its position after moves in its new day', async () => {
    const revisions = await updateEntry(context, entries.A.id, {date: MARCH_4});
    for (const {id} of [
      await createEntryN(MARCH_4),
      await createEntryN(MARCH_4),
    ]) {
      await moveEntry(context, id, 'up');
    }

    await undoRevisions(context, revisions);

    expect(await readOrder()).toBe('ABCNND');
  });

  test('keeps a later change to another field', async () => {
    const revisions = await updateEntry(context, entries.A.id, {
      amountMinor: 5,
    });
    await toggleEntryCleared(context, entries.A.id);

    await undoRevisions(context, revisions);

    const [entry] = await listStoredEntries(context, ledger.id);
    expect(entry).toMatchObject({amountMinor: 1000, cleared: true});
  });

  test('rejects an edit of an entry that was since deleted', async () => {
    const revisions = await updateEntry(context, entries.A.id, {
      amountMinor: 5,
    });
    await deleteEntry(context, entries.A.id);

    await expectViolation(undoRevisions(context, revisions), {
      code: 'undoUnavailable',
    });
  });

  test.each([
    [
      'it was already undone',
      (_, revisions) => undoRevisions(context, revisions),
    ],
    ['its ledger was deleted', ({id}) => deleteLedger(context, id)],
    [
      'the currency changed',
      cash => updateLedger(context, cash.id, {...cash, currency: 'JPY'}),
    ],
    [
      'the opening date passed it',
      cash => updateLedger(context, cash.id, {...cash, openingDate: MARCH_4}),
    ],
  ])('rejects a deletion after %s', async (_, applyLaterChange) => {
    const cash = await addLedger(context, ledger.fileId);
    const entry = await createEntry(
      context,
      cash.id,
      buildEntry({date: MARCH_3}),
    );
    const revisions = await deleteEntry(context, entry.id);
    await applyLaterChange(cash, revisions);

    await expectViolation(undoRevisions(context, revisions), {
      code: 'undoUnavailable',
    });
  });
});
