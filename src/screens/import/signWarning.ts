import type {CsvPreview} from '../../services/import/csvPreview';

/** Returns why the signs may be the wrong way round, unless the user has already flipped them. */
export function findSignWarning({format, balances, rows, totals}: CsvPreview) {
  if (format.isSignFlipped || format.isOwnFormat) {
    return undefined;
  }
  const hasSignedAmounts =
    format.columns.amount !== undefined && format.columns.marker === undefined;
  if (hasSignedAmounts && totals.depositCount * 2 > rows.length) {
    return 'mostlyDeposits';
  }
  return balances.balanceSign === -1 ? 'balancesOwed' : undefined;
}
