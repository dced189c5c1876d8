/** Field rules, declared once for forms, services, import and restore. */
import type {EntryTotals} from './balances';
import {getCurrency, isCurrencyCode} from './currencies';
import {isIsoDate, type IsoDate} from './dates';
import {MAX_LENGTH, type EntryFields, type Ledger} from './model';
import {getMaxAmountMinor} from './money';
import type {FieldName, RuleViolation} from './ruleViolation';
import {exceedsLength} from './text';

/** Keeps the sum of five ledgers below 2^53, where integers are exact. */
const MAX_LEDGER_TOTAL_MINOR = 10 ** 15;

type ValidationResult = RuleViolation | undefined;

function collectViolations(results: ValidationResult[]): RuleViolation[] {
  return results.filter(result => result !== undefined);
}

function validateLength(
  field: FieldName,
  text: string,
  maxLength: number,
): ValidationResult {
  return exceedsLength(text, maxLength)
    ? {code: 'tooLong', field, maxLength}
    : undefined;
}

function validateRequiredText(
  field: FieldName,
  text: string,
  maxLength: number,
): ValidationResult {
  return text.trim() === ''
    ? {code: 'required', field}
    : validateLength(field, text, maxLength);
}

function validateMagnitude(
  field: FieldName,
  amountMinor: number,
  currencyCode: string,
): ValidationResult {
  if (!Number.isInteger(amountMinor)) {
    throw new RangeError(
      `${field} must be an integer, received ${amountMinor}`,
    );
  }
  const maxAmountMinor = getMaxAmountMinor(getCurrency(currencyCode));
  return Math.abs(amountMinor) > maxAmountMinor
    ? {code: 'amountTooLarge', field}
    : undefined;
}

export function validateAmount(
  field: FieldName,
  amountMinor: number,
  currencyCode: string,
): ValidationResult {
  return amountMinor <= 0
    ? {code: 'zeroAmount', field}
    : validateMagnitude(field, amountMinor, currencyCode);
}

export function validateEntryDate(
  date: IsoDate,
  ledger: Ledger,
): ValidationResult {
  if (!isIsoDate(date)) {
    return {code: 'invalidDate', field: 'date'};
  }
  return date < ledger.openingDate
    ? {code: 'beforeOpeningDate', field: 'date', ledger}
    : undefined;
}

export type EntryTextFieldName =
  'description' | 'reference' | 'category' | 'memo';

export function validateEntryText(
  field: EntryTextFieldName,
  text: string,
): ValidationResult {
  const validateText =
    field === 'description' ? validateRequiredText : validateLength;
  return validateText(field, text, MAX_LENGTH[field]);
}

export function validateEntry(
  fields: EntryFields,
  ledger: Ledger,
): RuleViolation[] {
  return collectViolations([
    validateAmount('amountMinor', fields.amountMinor, ledger.currency),
    validateEntryText('description', fields.description),
    validateEntryDate(fields.date, ledger),
    validateEntryText('reference', fields.reference),
    validateEntryText('category', fields.category),
    validateEntryText('memo', fields.memo),
  ]);
}

export function validateCurrency(code: string): ValidationResult {
  return isCurrencyCode(code)
    ? undefined
    : {code: 'unknownCurrency', field: 'currency'};
}

export function validateFileName(name: string): ValidationResult {
  return validateRequiredText('name', name, MAX_LENGTH.fileName);
}

export function validateLedgerName(name: string): ValidationResult {
  return validateRequiredText('name', name, MAX_LENGTH.ledgerName);
}

export function validateLedger(ledger: Ledger): RuleViolation[] {
  return collectViolations([
    validateLedgerName(ledger.name),
    validateCurrency(ledger.currency) ??
      validateMagnitude(
        'openingBalanceMinor',
        ledger.openingBalanceMinor,
        ledger.currency,
      ),
    isIsoDate(ledger.openingDate)
      ? undefined
      : {code: 'invalidDate', field: 'openingDate'},
  ]);
}

export function validateLedgerTotal(
  ledger: Ledger,
  totals: EntryTotals,
): ValidationResult {
  const totalMinor =
    Math.abs(ledger.openingBalanceMinor) +
    totals.depositsMinor +
    totals.paymentsMinor;
  return totalMinor > MAX_LEDGER_TOTAL_MINOR
    ? {code: 'ledgerTotalLimit'}
    : undefined;
}

/** For a ledger that has entries: their stored minor units must keep their face value. */
export function validateCurrencyChange(
  fromCode: string,
  toCode: string,
): ValidationResult {
  const hasSameDigits =
    getCurrency(fromCode).minorDigits === getCurrency(toCode).minorDigits;
  return hasSameDigits
    ? undefined
    : {code: 'currencyNeedsEmptyLedger', field: 'currency'};
}
