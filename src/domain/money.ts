/**
 * Money is an integer count of minor units. Conversion to and from text works
 * on digit strings, so no amount passes through a binary fraction.
 */
import type {Currency} from './currencies';
import type {NumberSeparators} from './locale';

/** An entry amount or opening balance has at most this many digits before the decimal mark. */
export const MAX_INTEGER_DIGITS = 9;

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const INDIAN_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;

/** 'auto' signs negative amounts only; 'always' signs every nonzero amount. */
export type SignDisplay = 'auto' | 'always';

export function getMaxAmountMinor({minorDigits}: Currency): number {
  return 10 ** (MAX_INTEGER_DIGITS + minorDigits) - 1;
}

/** Precondition: both arguments hold only digits, and `fractionDigits` fits `currency.minorDigits`. */
export function toMinorUnits(
  integerDigits: string,
  fractionDigits: string,
  currency: Currency,
): number {
  return Number(
    integerDigits + fractionDigits.padEnd(currency.minorDigits, '0'),
  );
}

/** Negates without producing negative zero. */
export function negateAmount(amountMinor: number): number {
  return 0 - amountMinor;
}

function splitDigits(amountMinor: number, {minorDigits}: Currency) {
  const digits = String(Math.abs(amountMinor)).padStart(minorDigits + 1, '0');
  const markIndex = digits.length - minorDigits;
  return {
    integerDigits: digits.slice(0, markIndex),
    fractionDigits: digits.slice(markIndex),
  };
}

/** Formats without symbol or grouping, for CSV cells and text inputs: "-1234.50". */
export function formatDecimal(
  amountMinor: number,
  currency: Currency,
  decimalSeparator = '.',
): string {
  const {integerDigits, fractionDigits} = splitDigits(amountMinor, currency);
  const sign = amountMinor < 0 ? '-' : '';
  return (
    sign + integerDigits + (fractionDigits && decimalSeparator + fractionDigits)
  );
}

function getSignPrefix(amountMinor: number, signDisplay: SignDisplay): string {
  if (amountMinor < 0) {
    return MINUS_SIGN;
  }
  return amountMinor > 0 && signDisplay === 'always' ? '+' : '';
}

/** Formats for display: "−$1,234.50", "₹12,34,567.50", "KWD 1.250". */
export function formatMoney(
  amountMinor: number,
  currency: Currency,
  {decimalSeparator, groupingSeparator}: NumberSeparators,
  signDisplay: SignDisplay = 'auto',
): string {
  const {integerDigits, fractionDigits} = splitDigits(amountMinor, currency);
  const groupBoundary =
    currency.code === 'INR' ? INDIAN_BOUNDARY : THOUSANDS_BOUNDARY;
  const symbolGap = /[A-Za-zčł]$/.test(currency.symbol) ? NO_BREAK_SPACE : '';
  return (
    getSignPrefix(amountMinor, signDisplay) +
    currency.symbol +
    symbolGap +
    integerDigits.replace(groupBoundary, groupingSeparator) +
    (fractionDigits && decimalSeparator + fractionDigits)
  );
}

/** Formats a count with thousands separators. */
export function formatInteger(
  value: number,
  {groupingSeparator}: NumberSeparators,
): string {
  return String(value).replace(THOUSANDS_BOUNDARY, groupingSeparator);
}
