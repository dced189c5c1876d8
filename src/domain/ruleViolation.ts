import type {IsoDate} from './dates';
import type {EntryFields, Ledger} from './model';

export type FieldName =
  | keyof EntryFields
  | 'name'
  | 'currency'
  | 'openingBalanceMinor'
  | 'openingDate'
  | 'counterpartAmountMinor';

/** A business rule that a write would break. `field` names the input to correct, where there is one. */
export type RuleViolation =
  | {
      code: 'required' | 'invalidDate' | 'zeroAmount' | 'amountTooLarge';
      field: FieldName;
    }
  | {code: 'tooLong'; field: FieldName; maxLength: number}
  | {code: 'duplicateFileName'; field: 'name'}
  | {code: 'beforeOpeningDate'; field: 'date'; ledger: Ledger}
  | {code: 'afterFirstEntry'; field: 'openingDate'; firstEntryDate: IsoDate}
  | {code: 'unknownCurrency' | 'currencyNeedsEmptyLedger'; field: 'currency'}
  | {code: 'transferTypeFixed'; field: 'type'}
  | {
      code:
        'ledgerLimit' | 'lastLedger' | 'ledgerTotalLimit' | 'undoUnavailable';
      field?: undefined;
    };

export class RuleViolationError extends Error {
  readonly violation: RuleViolation;

  constructor(violation: RuleViolation) {
    super(
      `Rule violated: code ${violation.code}, field ${violation.field ?? 'none'}`,
    );
    this.name = 'RuleViolationError';
    this.violation = violation;
  }
}

/** Throws the first violation, if there is one. */
export function assertNoViolation(
  ...violations: (RuleViolation | undefined)[]
): void {
  const violation = violations.find(candidate => candidate !== undefined);
  if (violation) {
    throw new RuleViolationError(violation);
  }
}
