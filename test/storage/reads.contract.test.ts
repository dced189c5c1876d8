import {
  buildStoredEntry,
  createContractStorage,
  FILE,
  IMPLEMENTATIONS,
  LEDGER,
  listIds,
  OTHER_LEDGER,
} from './contractSupport';

/** The ids of LEDGER's entries are in alphabetical ledger order; the insertion order differs. */
const ENTRIES = {
  e: buildStoredEntry('e', {date: '2027-05-01', amountMinor: 16}),
  c: buildStoredEntry('c', {
    seq: 10,
    amountMinor: 4,
    type: 'withdrawal',
    transferId: 'transfer',
  }),
  a: buildStoredEntry('a', {
    date: '2027-03-01',
    seq: 30,
    amountMinor: 1,
    cleared: true,
  }),
  d: buildStoredEntry('d', {
    seq: 10,
    amountMinor: 8,
    createdAt: '2027-03-18T13:00:00.000Z',
  }),
  b: buildStoredEntry('b', {
    seq: 2,
    amountMinor: 200,
    type: 'deposit',
    cleared: true,
  }),
  other: buildStoredEntry('other', {
    ledgerId: OTHER_LEDGER.id,
    type: 'deposit',
    transferId: 'transfer',
  }),
};

describe.each(IMPLEMENTATIONS)('%s repository', implementation => {
  let repository;

  beforeEach(async () => {
    ({repository} = await createContractStorage(
      implementation,
      Object.values(ENTRIES),
    ));
  });

  test('listFiles is in insertion order', async () => {
    await repository.insertFile({...FILE, id: 'a', name: 'A'});

    expect(listIds(await repository.listFiles())).toEqual(['file', 'a']);
  });

  test('listLedgers is in slot order', async () => {
    expect(await repository.listLedgers(FILE.id)).toEqual([
      OTHER_LEDGER,
      LEDGER,
    ]);
  });

  test.each([
    ['orders by date, seq and createdAt', {}, ['a', 'b', 'c', 'd', 'e']],
    [
      'includes both ends of a range',
      {range: {startDate: '2027-03-18', endDate: '2027-05-01'}},
      ['b', 'c', 'd', 'e'],
    ],
    [
      'excludes the dates after a range',
      {range: {startDate: '2027-03-01', endDate: '2027-03-17'}},
      ['a'],
    ],
    ['starts after a key', {after: ENTRIES.c}, ['d', 'e']],
    ['stops at a limit', {limit: 2}, ['a', 'b']],
  ])('listEntries %s', async (_, options, expectedIds) => {
    expect(listIds(await repository.listEntries(LEDGER.id, options))).toEqual(
      expectedIds,
    );
  });

  test.each([
    ['b', {up: undefined, down: ENTRIES.c}],
    ['c', {up: ENTRIES.b, down: ENTRIES.d}],
    ['d', {up: ENTRIES.c, down: undefined}],
  ])(
    'findDayNeighbors of entry %s stays within its date',
    async (id, expectedNeighbors) => {
      expect(await repository.findDayNeighbors(ENTRIES[id])).toEqual(
        expectedNeighbors,
      );
    },
  );

  test('findCounterpart returns the other side of a transfer', async () => {
    expect(await repository.findCounterpart(ENTRIES.c)).toEqual(ENTRIES.other);
  });

  test('findCounterpart returns undefined for an ordinary entry', async () => {
    expect(await repository.findCounterpart(ENTRIES.a)).toBeUndefined();
  });

  test('listCounterparts returns only the sides in other ledgers', async () => {
    expect(await repository.listCounterparts(LEDGER.id)).toEqual([
      ENTRIES.other,
    ]);
  });

  test.each([
    ['2027-03-18', 10],
    ['2027-03-19', 0],
  ])('getLastSeq of %s is %i', async (date, expectedSeq) => {
    expect(await repository.getLastSeq(LEDGER.id, date)).toBe(expectedSeq);
  });

  test('listMonthSummaries has one summary for each month with entries', async () => {
    expect(await repository.listMonthSummaries(LEDGER.id)).toEqual([
      {
        month: '2027-03',
        entryCount: 4,
        depositsMinor: 200,
        paymentsMinor: 13,
        clearedNetMinor: 199,
        largestAmountMinor: 200,
      },
      {
        month: '2027-05',
        entryCount: 1,
        depositsMinor: 0,
        paymentsMinor: 16,
        clearedNetMinor: 0,
        largestAmountMinor: 16,
      },
    ]);
  });

  test.each([
    ['deleteEntry', 'e', ['2027-03']],
    ['updateEntry', {...ENTRIES.e, date: '2027-02-01'}, ['2027-02', '2027-03']],
    [
      'insertEntries',
      [
        buildStoredEntry('f', {date: '2027-06-01'}),
        buildStoredEntry('g', {date: '2027-04-01'}),
      ],
      ['2027-03', '2027-04', '2027-05', '2027-06'],
    ],
    ['deleteLedgerEntries', LEDGER.id, []],
    ['deleteLedger', LEDGER.id, []],
    ['deleteFile', FILE.id, []],
  ])(
    'a second listMonthSummaries follows %s',
    async (method, argument, expectedMonths) => {
      await repository.listMonthSummaries(LEDGER.id);

      await repository[method](argument);

      const summaries = await repository.listMonthSummaries(LEDGER.id);
      expect(summaries.map(({month}) => month)).toEqual(expectedMonths);
    },
  );

  test('sumEntries sums a range across months', async () => {
    const range = {startDate: '2027-03-02', endDate: '2027-05-01'};

    expect(await repository.sumEntries(LEDGER.id, range)).toEqual({
      entryCount: 4,
      depositsMinor: 200,
      paymentsMinor: 28,
      clearedNetMinor: 200,
      largestAmountMinor: 200,
    });
  });
});
