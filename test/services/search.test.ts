import {updateEntry} from '../../src/services/entries';
import {findRowIndex} from '../../src/services/ledgerRows';
import {buildEntry, readView} from '../support/testDevice';
import {createLedgerContext, listRowValues} from './serviceSupport';

const LEDGER_SEED = {
  openingBalanceMinor: 200_000,
  entries: [
    {
      date: '2027-01-31',
      description: 'Café Müller',
      amountMinor: 255,
      category: 'Meals',
    },
    {
      date: '2027-02-01',
      description: '100% cotton',
      amountMinor: 1255,
      cleared: true,
    },
    {
      date: '2027-02-28',
      description: 'Rent',
      amountMinor: 145_000,
      reference: 'inv_7',
    },
    {
      date: '2027-03-01',
      description: 'Invx7',
      type: 'deposit',
      memo: "Müller's refund",
    },
    {
      date: '2027-03-02',
      description: 'ATM',
      type: 'withdrawal',
      category: 'Meals out',
    },
  ].map(buildEntry),
};

let context;
let ledger;
let entries;

beforeEach(async () => {
  ({context, ledger, entries} = await createLedgerContext(LEDGER_SEED));
});

function listMatchNumbers(filter) {
  return listRowValues(context, ledger, 'rowNumber', {filter});
}

test.each([
  ['MÜLLER', 'ignores case beyond ASCII, in descriptions and memos', [1, 4]],
  ['Cafe\u0301', 'ignores the normalization form', [1]],
  ['%', 'is an ordinary character', [2]],
  ['inv_7', 'matches a reference, with _ as an ordinary character', [3]],
  ["'s", 'is not SQL', [4]],
  ['meals', 'matches a category', [1, 5]],
  ['rentinv', 'does not span two fields', []],
  ['2.55', 'matches an exact amount', [1]],
  ['2,55', 'matches an amount with either decimal mark', [1]],
  ['−$1,450.00', 'matches an amount as displayed', [3]],
  ['1,450', 'matches a grouped amount', [3]],
  ['  ', 'is no filter', [1, 2, 3, 4, 5]],
])('the text "%s" %s', async (text, _, expectedNumbers) => {
  expect(await listMatchNumbers({text})).toEqual(expectedNumbers);
});

test.each([
  [{range: {startDate: '2027-02-01', endDate: '2027-03-01'}}, [2, 3, 4]],
  [{types: ['deposit', 'withdrawal']}, [4, 5]],
  [{cleared: true}, [2]],
  [{cleared: false}, [1, 3, 4, 5]],
  [{category: 'MEALS'}, [1]],
  [{category: ''}, [2, 3, 4]],
  [{text: 'müller', types: ['payment']}, [1]],
])('the filter %j matches rows %j', async (filter, expectedNumbers) => {
  expect(await listMatchNumbers(filter)).toEqual(expectedNumbers);
});

test('a match keeps its balance in the full ledger', async () => {
  expect(
    await listRowValues(context, ledger, 'runningBalanceMinor', {
      filter: {text: 'müller'},
    }),
  ).toEqual([199_745, 54_490]);
});

test('the match totals cover only the matches', async () => {
  const {rowWindow} = await readView(context, ledger.id, {
    filter: {text: 'müller'},
  });

  expect(rowWindow.matchTotals).toMatchObject({
    entryCount: 2,
    depositsMinor: 1000,
    paymentsMinor: 255,
  });
});

test('an edit while filtered updates the matches', async () => {
  await listMatchNumbers({text: 'müller'});

  await updateEntry(context, entries[0].id, {description: 'Bakery'});

  expect(await listMatchNumbers({text: 'müller'})).toEqual([4]);
});

test('findRowIndex counts only the matches', async () => {
  expect(await findRowIndex(context, entries[3].id, {text: 'müller'})).toBe(1);
});

test('findRowIndex is undefined for a row that the filter hides', async () => {
  expect(
    await findRowIndex(context, entries[4].id, {text: 'müller'}),
  ).toBeUndefined();
});

test.each([
  [2, ['Rent', 'Invx7']],
  [4, ['ATM']],
  [5, []],
])(
  'listMatches of two rows from index %i gives %j',
  async (startIndex, expectedDescriptions) => {
    const matches = await context.storage.runRead(({searchQueries}) =>
      searchQueries.listMatches({ledgerId: ledger.id}, {startIndex, limit: 2}),
    );

    expect(matches.map(({description}) => description)).toEqual(
      expectedDescriptions,
    );
  },
);
