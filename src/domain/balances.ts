/** Balances and totals are derived on read and never stored. */
import {getMonth, type IsoMonth} from './dates';
import type {Entry, EntryFields} from './model';

/** An entry with its position in the unfiltered ledger. */
export interface LedgerRow extends Entry {
  /** 1-based. */
  rowNumber: number;
  runningBalanceMinor: number;
}

/** The state of a ledger after a row. Row 0 carries the opening balance. */
export type LedgerPosition = Pick<
  LedgerRow,
  'rowNumber' | 'runningBalanceMinor'
>;

export interface EntryTotals {
  entryCount: number;
  depositsMinor: number;
  /** Payments and withdrawals, as a positive number. */
  paymentsMinor: number;
  /** Signed sum of the cleared entries. */
  clearedNetMinor: number;
  largestAmountMinor: number;
}

export interface MonthSummary extends EntryTotals {
  month: IsoMonth;
}

export function getSignedAmount({
  type,
  amountMinor,
}: Pick<EntryFields, 'type' | 'amountMinor'>): number {
  return type === 'deposit' ? amountMinor : -amountMinor;
}

export function getNetAmount({
  depositsMinor,
  paymentsMinor,
}: EntryTotals): number {
  return depositsMinor - paymentsMinor;
}

export function sumTotals(parts: readonly EntryTotals[]): EntryTotals {
  const totals = {
    entryCount: 0,
    depositsMinor: 0,
    paymentsMinor: 0,
    clearedNetMinor: 0,
    largestAmountMinor: 0,
  };
  for (const part of parts) {
    totals.entryCount += part.entryCount;
    totals.depositsMinor += part.depositsMinor;
    totals.paymentsMinor += part.paymentsMinor;
    totals.clearedNetMinor += part.clearedNetMinor;
    totals.largestAmountMinor = Math.max(
      totals.largestAmountMinor,
      part.largestAmountMinor,
    );
  }
  return totals;
}

/** Returns totals whose addition subtracts `totals`. A maximum cannot be subtracted, so the sum keeps its `largestAmountMinor`. */
export function negateTotals(totals: EntryTotals): EntryTotals {
  return {
    entryCount: -totals.entryCount,
    depositsMinor: -totals.depositsMinor,
    paymentsMinor: -totals.paymentsMinor,
    clearedNetMinor: -totals.clearedNetMinor,
    largestAmountMinor: 0,
  };
}

export function summarizeEntry(entry: EntryFields): MonthSummary {
  const {amountMinor} = entry;
  const isDeposit = entry.type === 'deposit';
  return {
    month: getMonth(entry.date),
    entryCount: 1,
    depositsMinor: isDeposit ? amountMinor : 0,
    paymentsMinor: isDeposit ? 0 : amountMinor,
    clearedNetMinor: entry.cleared ? getSignedAmount(entry) : 0,
    largestAmountMinor: amountMinor,
  };
}

export function compareMonths(
  first: MonthSummary,
  second: MonthSummary,
): number {
  return first.month < second.month ? -1 : 1;
}

/** Adds `change` to the summary of its month. The result is oldest first, and has no empty month. */
export function addToSummaries(
  summaries: readonly MonthSummary[],
  change: MonthSummary,
): MonthSummary[] {
  const {month} = change;
  const totals = sumTotals([
    ...summaries.filter(summary => summary.month === month),
    change,
  ]);
  const otherSummaries = summaries.filter(summary => summary.month !== month);
  return totals.entryCount === 0
    ? otherSummaries
    : [...otherSummaries, {month, ...totals}].sort(compareMonths);
}

/** Precondition: `entries` are consecutive, and the first directly follows `previousPosition`. */
export function calculateRunningBalances(
  previousPosition: LedgerPosition,
  entries: readonly Entry[],
): LedgerRow[] {
  let {rowNumber, runningBalanceMinor} = previousPosition;
  return entries.map(entry => {
    rowNumber += 1;
    runningBalanceMinor += getSignedAmount(entry);
    return {...entry, rowNumber, runningBalanceMinor};
  });
}

/** Returns an upper bound of the magnitude of every running balance, without reading a row. */
export function calculateBalanceBound(
  openingBalanceMinor: number,
  summaries: readonly MonthSummary[],
): number {
  let balanceMinor = openingBalanceMinor;
  let boundMinor = Math.abs(balanceMinor);
  for (const summary of summaries) {
    boundMinor = Math.max(
      boundMinor,
      balanceMinor + summary.depositsMinor,
      summary.paymentsMinor - balanceMinor,
    );
    balanceMinor += getNetAmount(summary);
  }
  return boundMinor;
}
