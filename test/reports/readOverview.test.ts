import fc from 'fast-check';
import {getNetAmount} from '../../src/domain/balances';
import {addDays, addMonths} from '../../src/domain/dates';
import {buildCategoryFilter} from '../../src/domain/reports/categories';
import {getReportRange} from '../../src/domain/reports/period';
import {readOverview} from '../../src/services/reports/overview';
import {buildEntry, createSeededContext, readView} from '../support/testDevice';

const MARCH = {unit: 'month', month: '2027-03'};
const OPENING_DATE = '2026-10-15';
const OPENING_BALANCE_MINOR = -5000;

async function seedOverview(entries, period = MARCH) {
  const {context, ledger} = await createSeededContext([
    {
      openingDate: OPENING_DATE,
      openingBalanceMinor: OPENING_BALANCE_MINOR,
      entries: entries.map(buildEntry),
    },
    {entries: [buildEntry({category: 'Another ledger'})]},
  ]);
  const overview = await readOverview(context, {ledgerId: ledger.id, period});
  return {context, ledger, overview};
}

describe('readOverview', () => {
  test('counts transfers apart from money in and out', async () => {
    const {overview} = await seedOverview([
      {type: 'deposit', amountMinor: 900},
      {type: 'payment', amountMinor: 200},
      {type: 'withdrawal', amountMinor: 30},
      {type: 'withdrawal', amountMinor: 500, transferId: 'outgoing'},
      {type: 'deposit', amountMinor: 100, transferId: 'incoming'},
    ]);

    expect(overview.cashFlow).toEqual({
      entryCount: 5,
      inMinor: 900,
      outMinor: 230,
      transferCount: 2,
      transferNetMinor: -400,
    });
  });

  test('merges categories that differ only in case under the most used spelling', async () => {
    const {overview} = await seedOverview(
      ['CAFÉ', 'Café', 'Café', 'café'].map(category => ({category})),
    );

    expect(overview.categoryTotals).toEqual([
      {direction: 'out', category: 'Café', amountMinor: 4000},
    ]);
  });

  test('does not offset a category with its refunds', async () => {
    const {overview} = await seedOverview([
      {category: 'Travel'},
      {category: 'Travel', type: 'deposit', amountMinor: 400},
    ]);

    expect(overview.categoryTotals).toEqual([
      {direction: 'out', category: 'Travel', amountMinor: 1000},
      {direction: 'in', category: 'Travel', amountMinor: 400},
    ]);
  });

  test("a month's trend has the five months before it, empty ones included", async () => {
    const {overview} = await seedOverview([
      {date: '2026-12-31'},
      {date: '2027-04-01'},
    ]);

    expect(
      overview.trend.map(({month, outMinor}) => `${month} ${outMinor}`),
    ).toEqual([
      '2026-10 0',
      '2026-11 0',
      '2026-12 1000',
      '2027-01 0',
      '2027-02 0',
      '2027-03 0',
    ]);
  });

  test('balances start on the opening date', async () => {
    const {overview} = await seedOverview([], {unit: 'year', month: '2026-03'});

    expect(overview.balances[0]).toEqual({
      date: '2026-10-15',
      balanceMinor: -5000,
    });
  });
});

describe('for any ledger and period', () => {
  const entryArbitrary = fc.record({
    date: fc.nat(200).map(dayCount => addDays(OPENING_DATE, dayCount)),
    type: fc.constantFrom('deposit', 'withdrawal', 'payment'),
    amountMinor: fc.integer({min: 1, max: 99_999_999_999}),
    category: fc.constantFrom(
      '',
      'Rent',
      'RENT',
      'Straße',
      'STRASSE',
      "50%_o'ff",
    ),
    transferId: fc.oneof(fc.constant(null), fc.constant(null), fc.uuid()),
  });
  const periodArbitrary = fc.record({
    unit: fc.constantFrom('month', 'year'),
    month: fc.nat(9).map(monthCount => addMonths('2026-09', monthCount)),
  });

  function assertProperty(assertOverview) {
    return fc.assert(
      fc.asyncProperty(
        fc.array(entryArbitrary, {maxLength: 80, size: 'max'}),
        periodArbitrary,
        async (entries, period) =>
          assertOverview({
            ...(await seedOverview(entries, period)),
            entries,
            range: getReportRange(period),
          }),
      ),
      {seed: 7, numRuns: 50},
    );
  }

  const calculateBalance = (entries, endDate) =>
    entries
      .filter(({date}) => date <= endDate)
      .reduce(
        (sum, {type, amountMinor}) =>
          sum + (type === 'deposit' ? amountMinor : -amountMinor),
        OPENING_BALANCE_MINOR,
      );

  test('opening + in − out + net transfers = closing', () =>
    assertProperty(({overview, entries, range}) => {
      const {inMinor, outMinor, transferNetMinor} = overview.cashFlow;
      const expectedMinor = calculateBalance(entries, range.endDate);

      expect(
        overview.openingBalanceMinor + inMinor - outMinor + transferNetMinor,
      ).toBe(expectedMinor);
      expect(overview.closingBalanceMinor).toBe(expectedMinor);
    }));

  test.each(['in', 'out'])('the category lines add up to money %s', direction =>
    assertProperty(({overview}) => {
      const sumMinor = overview.categoryTotals
        .filter(total => total.direction === direction)
        .reduce((sum, {amountMinor}) => sum + amountMinor, 0);

      expect(sumMinor).toBe(overview.cashFlow[`${direction}Minor`]);
    }),
  );

  test('the entries listed for a category add up to its line', () =>
    assertProperty(async ({context, ledger, overview, range}) => {
      for (const total of overview.categoryTotals) {
        const {rowWindow} = await readView(context, ledger.id, {
          filter: buildCategoryFilter(total, range),
        });

        expect(Math.abs(getNetAmount(rowWindow.matchTotals))).toBe(
          total.amountMinor,
        );
      }
    }));

  test("each day's balance is the sum of the entries up to that day", () =>
    assertProperty(({overview: {balances}, entries}) => {
      expect(balances.map(({balanceMinor}) => balanceMinor)).toEqual(
        balances.map(({date}) => calculateBalance(entries, date)),
      );
    }));
});
