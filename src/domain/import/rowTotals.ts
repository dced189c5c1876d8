import type {ImportRow} from './importModel';

export interface RowTotals {
  depositCount: number;
  depositsMinor: number;
  /** Payments and withdrawals, as a positive number. */
  paymentsMinor: number;
  truncatedCount: number;
}

export function sumRows(rows: readonly ImportRow[]): RowTotals {
  const totals = {
    depositCount: 0,
    depositsMinor: 0,
    paymentsMinor: 0,
    truncatedCount: 0,
  };
  for (const {signedAmountMinor, isTruncated} of rows) {
    if (signedAmountMinor > 0) {
      totals.depositCount += 1;
      totals.depositsMinor += signedAmountMinor;
    } else {
      totals.paymentsMinor -= signedAmountMinor;
    }
    totals.truncatedCount += Number(isTruncated);
  }
  return totals;
}
