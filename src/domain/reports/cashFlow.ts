/** For any period, opening balance + in − out + net transfers = closing balance. */
import {
  addDays,
  toEpochDay,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from '../dates';

/** `inMinor` and `outMinor` are not negative, and exclude transfers. */
export interface CashFlow {
  /** Includes transfers. */
  entryCount: number;
  inMinor: number;
  outMinor: number;
  transferCount: number;
  transferNetMinor: number;
}

export interface DayCashFlow extends CashFlow {
  date: IsoDate;
}

export interface MonthCashFlow extends CashFlow {
  month: IsoMonth;
}

/** The balance at the end of a day. */
export interface DayBalance {
  date: IsoDate;
  balanceMinor: number;
}

export const EMPTY_CASH_FLOW: CashFlow = {
  entryCount: 0,
  inMinor: 0,
  outMinor: 0,
  transferCount: 0,
  transferNetMinor: 0,
};

export function sumCashFlows(cashFlows: readonly CashFlow[]): CashFlow {
  return cashFlows.reduce(
    (sum, cashFlow) => ({
      entryCount: sum.entryCount + cashFlow.entryCount,
      inMinor: sum.inMinor + cashFlow.inMinor,
      outMinor: sum.outMinor + cashFlow.outMinor,
      transferCount: sum.transferCount + cashFlow.transferCount,
      transferNetMinor: sum.transferNetMinor + cashFlow.transferNetMinor,
    }),
    EMPTY_CASH_FLOW,
  );
}

export function getBalanceChange({
  inMinor,
  outMinor,
  transferNetMinor,
}: CashFlow): number {
  return inMinor - outMinor + transferNetMinor;
}

/** Returns a balance for every day of `range`. Precondition: `days` are within `range`. */
export function calculateDayBalances(
  openingBalanceMinor: number,
  days: readonly DayCashFlow[],
  {startDate, endDate}: DateRange,
): DayBalance[] {
  const changesByDate = new Map(
    days.map(day => [day.date, getBalanceChange(day)]),
  );
  const length = Math.max(0, toEpochDay(endDate) - toEpochDay(startDate) + 1);
  let balanceMinor = openingBalanceMinor;
  return Array.from({length}, (_, index) => {
    const date = addDays(startDate, index);
    balanceMinor += changesByDate.get(date) ?? 0;
    return {date, balanceMinor};
  });
}

/** Returns the first day with each extreme. Precondition: `balances` is not empty. */
export function findBalanceExtremes(balances: readonly DayBalance[]) {
  return {
    lowest: balances.reduce((lowest, day) =>
      day.balanceMinor < lowest.balanceMinor ? day : lowest,
    ),
    highest: balances.reduce((highest, day) =>
      day.balanceMinor > highest.balanceMinor ? day : highest,
    ),
  };
}
