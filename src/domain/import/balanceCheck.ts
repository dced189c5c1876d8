/** Compares a file's amounts with its own balance column. */
import type {ImportRow, Sign} from './importModel';

type BalanceStep = Pick<ImportRow, 'signedAmountMinor' | 'balanceMinor'>;

export interface BalanceComparison<Step = ImportRow> {
  /** -1 when the column counts what is owed, as on a card statement. */
  balanceSign: Sign;
  /** The first balance that is present, less the amounts up to and including its row. */
  openingBalanceMinor: number | undefined;
  comparedCount: number;
  /** The steps whose balance is not the previous balance plus the amounts between the two. */
  mismatches: Step[];
}

/** Precondition: `steps` are in the order in which they were booked. */
export function compareBalances<Step extends BalanceStep>(
  steps: readonly Step[],
  balanceSign: Sign,
): BalanceComparison<Step> {
  const mismatches: Step[] = [];
  let openingBalanceMinor: number | undefined;
  let comparedCount = 0;
  let expectedMinor = 0;
  for (const step of steps) {
    expectedMinor += step.signedAmountMinor;
    if (step.balanceMinor === undefined) {
      continue;
    }
    const balanceMinor = step.balanceMinor * balanceSign;
    if (openingBalanceMinor === undefined) {
      openingBalanceMinor = balanceMinor - expectedMinor;
    } else {
      comparedCount += 1;
      if (balanceMinor !== expectedMinor) {
        mismatches.push(step);
      }
    }
    expectedMinor = balanceMinor;
  }
  return {balanceSign, openingBalanceMinor, comparedCount, mismatches};
}
