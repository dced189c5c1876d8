import {
  readBalanceBeforeDraft,
  readEntrySuggestions,
} from '../../src/services/editorReads';
import {buildEntry, createSeededContext} from '../support/testDevice';
import {createLedgerContext} from './serviceSupport';

/** Reads the suggestions of the first ledger. Each argument holds the entries of one ledger, oldest first. */
async function readSuggestions(...entryLists) {
  const {context, ledger} = await createSeededContext(
    entryLists.map(entries => ({entries: entries.map(buildEntry)})),
  );
  return readEntrySuggestions(context, ledger.id);
}

async function listPayeeNames(entries) {
  return (await readSuggestions(entries)).payees.map(
    ({description}) => description,
  );
}

describe('payees', () => {
  test('are listed latest first', async () => {
    expect(
      await listPayeeNames([
        {description: 'Rent'},
        {description: 'Power'},
        {description: 'Rent'},
      ]),
    ).toEqual(['Rent', 'Power']);
  });

  test('carry the values of their latest entry', async () => {
    const latestValues = {
      description: 'Rent',
      type: 'withdrawal',
      category: 'Home',
      amountMinor: 150_000,
    };

    const {payees} = await readSuggestions([
      latestValues,
      {description: 'Rent', date: '2027-02-01', amountMinor: 190_000},
    ]);

    expect(payees).toEqual([latestValues]);
  });

  test('that differ only in case are one payee', async () => {
    expect(
      await listPayeeNames([{description: 'MÜLLER'}, {description: 'Müller'}]),
    ).toEqual(['Müller']);
  });

  test('exclude transfers', async () => {
    expect(
      await listPayeeNames([
        {description: 'To Savings', transferId: 'transfer'},
      ]),
    ).toEqual([]);
  });

  test('come from the latest 2,000 entries', async () => {
    expect(
      await listPayeeNames([
        {description: 'Old'},
        ...Array(2000).fill({description: 'New'}),
      ]),
    ).toEqual(['New']);
  });
});

describe('categories', () => {
  test('are listed most used first', async () => {
    const {categories} = await readSuggestions([
      {category: 'Rent'},
      {category: 'Rent'},
      {category: 'Meals'},
      {category: ''},
    ]);

    expect(categories).toEqual(['Rent', 'Meals']);
  });

  test('of the other ledgers follow, without repeats', async () => {
    const {categories} = await readSuggestions(
      [{category: 'Café'}],
      [{category: 'CAFÉ'}, {category: 'Travel'}],
    );

    expect(categories).toEqual(['Café', 'Travel']);
  });
});

test('the next check number ignores deposits and references that are not check numbers', async () => {
  const {nextCheckNumber} = await readSuggestions([
    {reference: '1041'},
    {reference: '7000', type: 'deposit'},
    {reference: 'INV-9'},
    {reference: '20270318001'},
  ]);

  expect(nextCheckNumber).toBe('1042');
});

test.each([
  ['a new entry before the first', undefined, '2027-01-15', 1000],
  ['a new entry on a used date', undefined, '2027-03-03', 993],
  ['an entry that keeps its date', 1, '2027-03-03', 999],
  ['an entry that moves later', 0, '2027-03-03', 994],
  ['an entry that moves earlier', 3, '2027-02-01', 999],
])(
  'readBalanceBeforeDraft of %s',
  async (_, entryIndex, date, expectedBalanceMinor) => {
    const {context, ledger, entries} = await createLedgerContext({
      openingBalanceMinor: 1000,
      entries: [
        {date: '2027-02-01', amountMinor: 1},
        {date: '2027-03-03', amountMinor: 2},
        {date: '2027-03-03', amountMinor: 4},
        {date: '2027-03-05', amountMinor: 8},
      ].map(buildEntry),
    });
    const draft = {ledgerId: ledger.id, date, entryId: entries[entryIndex]?.id};

    expect(await readBalanceBeforeDraft(context, draft)).toBe(
      expectedBalanceMinor,
    );
  },
);
