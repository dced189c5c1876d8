/**
 * A transfer is a withdrawal and a deposit in two ledgers of one file that
 * share a `transferId` and a date. In one currency they also share the amount.
 */
import type {Ledger} from './model';
import {assertNoViolation, RuleViolationError} from './ruleViolation';
import {validateAmount} from './validation';

interface TransferAmounts {
  ledger: Ledger;
  amountMinor: number;
  counterpartLedger: Ledger;
  /** What the user typed for the other side. Ignored in one currency. */
  counterpartAmountMinor: number | undefined;
}

/** Returns the amount of the other side. Across currencies it must be given: nothing is converted or copied. */
export function resolveCounterpartAmount({
  ledger,
  amountMinor,
  counterpartLedger,
  counterpartAmountMinor,
}: TransferAmounts): number {
  if (ledger.currency === counterpartLedger.currency) {
    return amountMinor;
  }
  if (counterpartAmountMinor === undefined) {
    throw new RuleViolationError({
      code: 'required',
      field: 'counterpartAmountMinor',
    });
  }
  assertNoViolation(
    validateAmount(
      'counterpartAmountMinor',
      counterpartAmountMinor,
      counterpartLedger.currency,
    ),
  );
  return counterpartAmountMinor;
}
