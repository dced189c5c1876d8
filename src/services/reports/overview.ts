import {ALL_DATES, getMonth, intersectRanges} from '../../domain/dates';
import {
  calculateDayBalances,
  getBalanceChange,
  sumCashFlows,
  type CashFlow,
  type DayBalance,
  type MonthCashFlow,
} from '../../domain/reports/cashFlow';
import type {CategoryTotal} from '../../domain/reports/categories';
import {
  getReportRange,
  listTrendMonths,
  type ReportPeriod,
} from '../../domain/reports/period';
import {getLedger} from '../recordReads';
import type {ServiceContext} from '../serviceContext';

export interface Overview {
  period: ReportPeriod;
  cashFlow: CashFlow;
  /** The balance brought forward into the period. */
  openingBalanceMinor: number;
  closingBalanceMinor: number;
  /** Of both directions, largest first. */
  categoryTotals: CategoryTotal[];
  /** One item for each of `listTrendMonths(period)`. */
  trend: MonthCashFlow[];
  /** One item for each day of the period from the ledger's opening date on. */
  balances: DayBalance[];
}

export function readOverview(
  context: ServiceContext,
  {ledgerId, period}: {ledgerId: string; period: ReportPeriod},
): Promise<Overview> {
  const range = getReportRange(period);
  const trendMonths = listTrendMonths(period);

  return context.storage.runRead(async ({repository, reportQueries}) => {
    const ledger = await getLedger(repository, ledgerId);
    const openingBalanceMinor =
      ledger.openingBalanceMinor +
      (await reportQueries.sumEntriesBefore(ledgerId, range.startDate));
    const trendDays = await reportQueries.listDayCashFlows(ledgerId, {
      startDate: `${trendMonths[0]}-01`,
      endDate: range.endDate,
    });
    const periodDays = trendDays.filter(({date}) => date >= range.startDate);
    const cashFlow = sumCashFlows(periodDays);

    return {
      period,
      cashFlow,
      openingBalanceMinor,
      closingBalanceMinor: openingBalanceMinor + getBalanceChange(cashFlow),
      categoryTotals: await reportQueries.listCategoryTotals(ledgerId, range),
      trend: trendMonths.map(month => ({
        ...sumCashFlows(trendDays.filter(({date}) => getMonth(date) === month)),
        month,
      })),
      balances: calculateDayBalances(
        openingBalanceMinor,
        periodDays,
        intersectRanges(range, {...ALL_DATES, startDate: ledger.openingDate}),
      ),
    };
  });
}
