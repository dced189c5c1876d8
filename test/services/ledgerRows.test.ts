import {buildGeneratedLedger} from '../../dev/samples/largeSample';
import {createEntry} from '../../src/services/entries';
import {moveEntry} from '../../src/services/entryOrder';
import {createFile, deleteFile} from '../../src/services/files';
import {
  buildEntry,
  createSeededContext,
  readView,
  TODAY,
} from '../support/testDevice';
import {
  createLedgerContext,
  expectViolation,
  listRowValues,
} from './serviceSupport';

/** Counts the rows that SQLite returns to JavaScript while `operation` runs. */
async function countReturnedRows({driver}, operation) {
  const spy = jest.spyOn(driver, 'execute');
  await operation();
  const results = await Promise.all(spy.mock.results.map(({value}) => value));
  spy.mockRestore();
  return results.flat().length;
}

describe('the header', () => {
  const PAST_ENTRIES = [
    buildEntry({
      date: '2027-02-01',
      type: 'deposit',
      amountMinor: 5000,
      cleared: true,
    }),
    buildEntry({date: TODAY, type: 'withdrawal', amountMinor: 3025}),
  ];

  test.each([
    ['currentBalanceMinor', 'includes future rows', 11_875],
    [
      'clearedBalanceMinor',
      'adds the cleared rows to the opening balance',
      15_000,
    ],
    ['todayBalanceMinor', 'excludes future rows', 11_975],
  ])('%s %s', async (property, _, expectedBalanceMinor) => {
    const {context, ledger} = await createLedgerContext({
      openingBalanceMinor: 10_000,
      entries: [
        ...PAST_ENTRIES,
        buildEntry({date: '2027-03-19', amountMinor: 100}),
      ],
    });

    expect((await readView(context, ledger.id))[property]).toBe(
      expectedBalanceMinor,
    );
  });

  test('has no balance for today without future rows', async () => {
    const {context, ledger} = await createLedgerContext({
      entries: PAST_ENTRIES,
    });

    expect(
      (await readView(context, ledger.id)).todayBalanceMinor,
    ).toBeUndefined();
  });
});

test.each([
  [undefined, 381, 500],
  [0, 1, 120],
  [250, 191, 310],
  [250.5, 191, 310],
  [9999, 381, 500],
])(
  'the window of 500 rows around index %s holds rows %i to %i',
  async (centerIndex, ...expectedNumbers) => {
    const {context, ledger} = await createLedgerContext(
      buildGeneratedLedger(500, TODAY),
    );

    const rowNumbers = await listRowValues(context, ledger, 'rowNumber', {
      centerIndex,
    });

    expect([rowNumbers[0], rowNumbers.at(-1)]).toEqual(expectedNumbers);
  },
);

describe.each([
  ['over ten years', buildGeneratedLedger(10_000, TODAY)],
  ['on one day', {entries: Array(10_000).fill(buildEntry())}],
])('with 10,000 entries %s', (_, ledgerSeed) => {
  test.each([
    ['opening the ledger', (context, ledgerId) => readView(context, ledgerId)],
    [
      'a search',
      (context, ledgerId) => readView(context, ledgerId, {filter: {text: 's'}}),
    ],
    [
      'adding and moving an entry',
      async (context, ledgerId) => {
        const {id} = await createEntry(context, ledgerId, buildEntry());
        await moveEntry(context, id, 'up');
      },
    ],
  ])(
    '%s brings fewer than 600 rows into JavaScript',
    async (_, runOperation) => {
      const {context, ledger} = await createSeededContext([ledgerSeed]);

      const rowCount = await countReturnedRows(context, () =>
        runOperation(context, ledger.id),
      );

      expect(rowCount).toBeLessThan(600);
    },
  );
});

test.each([
  [
    'a rejected write',
    context =>
      expectViolation(createFile(context, {name: '', defaultCurrency: 'USD'}), {
        code: 'required',
      }),
  ],
  [
    'the deletion of another file',
    async context => {
      const {file} = await createFile(context, {
        name: 'Home',
        defaultCurrency: 'USD',
      });
      await deleteFile(context, file.id);
    },
  ],
])(
  'the month summaries of a ledger stay cached after %s',
  async (_, runWrite) => {
    const {context, ledger} = await createLedgerContext({
      entries: [buildEntry()],
    });
    await readView(context, ledger.id);
    await runWrite(context);

    const rowCount = await countReturnedRows(context, () =>
      context.storage.runRead(({repository}) =>
        repository.listMonthSummaries(ledger.id),
      ),
    );

    expect(rowCount).toBe(0);
  },
);
