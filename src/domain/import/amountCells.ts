/** Reads the amount in one cell: its digits, and the sign and currency around them. */
import {isCurrencyCode, type Currency} from '../currencies';
import {toMinorUnits} from '../money';
import type {CellError, DecimalMark, Sign} from './importModel';
import {unwrapNumberText} from './words';

const MAX_AMOUNT_LENGTH = 40;

const PLAIN_AMOUNT = /^-?\d[\d.,]*$/;
const AFFIXED_AMOUNT = /^(\D*?)([.,]?\d(?:[\d.,' ]*\d)?)(\D*)$/;
const MINUS_SIGNS = /[−‐‒–—▲△]/g;
const DIRECTION_CONTROLS = /[\u200b\u200e\u200f\u202a-\u202e]/g;
/** As in "120,-" and "120.–", which are whole amounts and not negative. */
const ZERO_FRACTION_DASH = /(\d)[.,]-{1,2}(?!\d)/;
/** The digits after the minor units in 125.30000000000001 and 4.6999999999999993. */
const FLOATING_POINT_ERROR = /^(?:0{7}|9{7})/;
const CURRENCY_CODE = /[A-Z]{3}/;
const CURRENCY_SYMBOLS =
  /(?:\b[A-Z]{1,2})?\$|[¢£¥฿\u20a0-\u20c0円元원\\]|\bR(?= ?-?\d)|S\/\.?|\b(?:[Kk]r|Rs|Rp|RM|S?Fr|Ft|TL|lei)(?![a-z])\.?|zł|Kč|(?:руб|грн|лв)\.?/g;
const DEBIT_AFFIX = /^(?:-|\(-?\)|-?(?:dr|db|d|od|s|af|debit)\.?|\(dr\))$/i;
const CREDIT_AFFIX = /^(?:\+|\+?(?:cr|c|h|bij|credit)\.?|\(cr\))$/i;

/** Ungrouped digits, or Western or Indian groups; then an optional fraction. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{2,3})*[.' ]\d{3})(?:,(\d*))?$/,
};

export interface AmountParts {
  /** The digits with their grouping and decimal mark. */
  numberText: string;
  /** Undefined when the cell states no sign. */
  sign: Sign | undefined;
}

export interface NumberFormat {
  decimalMark: DecimalMark;
  currency: Currency;
}

/** Also true for the dash or "n/a" that fills an unused debit or credit cell. */
export function isBlankAmount(cell: string): boolean {
  return cell === '' || /^(?:[-–—\s$£€]+|n\/a|null)$/i.test(cell);
}

export function fitsDecimalMark(
  numberText: string,
  mark: DecimalMark,
): boolean {
  return NUMBER_PATTERNS[mark].test(numberText);
}

export function findCurrencyCode(cell: string): string | undefined {
  const code = CURRENCY_CODE.exec(cell)?.[0];
  return code && isCurrencyCode(code) ? code : undefined;
}

export function splitAmount(cell: string): AmountParts | undefined {
  if (PLAIN_AMOUNT.test(cell)) {
    return cell.startsWith('-')
      ? {numberText: cell.slice(1), sign: -1}
      : {numberText: cell, sign: undefined};
  }
  if (cell.length > MAX_AMOUNT_LENGTH || cell === '') {
    return undefined;
  }
  const text = unwrapNumberText(cell.normalize('NFKC'))
    .replace(DIRECTION_CONTROLS, '')
    .replace(MINUS_SIGNS, '-')
    .replaceAll('’', "'")
    .replace(ZERO_FRACTION_DASH, '$1')
    .replace(CURRENCY_CODE, code => (isCurrencyCode(code) ? '' : code))
    .replace(CURRENCY_SYMBOLS, '');
  const [, prefix = '', numberText, suffix = ''] =
    AFFIXED_AMOUNT.exec(text) ?? [];
  if (numberText === undefined) {
    return undefined;
  }
  const affix = (prefix + suffix).replace(/\s/g, '');
  if (affix === '') {
    return {numberText, sign: undefined};
  }
  if (DEBIT_AFFIX.test(affix)) {
    return {numberText, sign: -1};
  }
  return CREDIT_AFFIX.test(affix) ? {numberText, sign: 1} : undefined;
}

export function isAmountLike(cell: string): boolean {
  const numberText = splitAmount(cell)?.numberText;
  return (
    numberText !== undefined &&
    (fitsDecimalMark(numberText, '.') || fitsDecimalMark(numberText, ','))
  );
}

export function isNonzeroAmount(cell: string): boolean {
  return /[1-9]/.test(cell);
}

export interface CellAmount {
  magnitudeMinor: number;
  sign: Sign | undefined;
}

export function parseAmountCell(
  cell: string,
  {decimalMark, currency}: NumberFormat,
): CellAmount | CellError {
  const parts = splitAmount(cell);
  const match = parts && NUMBER_PATTERNS[decimalMark].exec(parts.numberText);
  if (!parts || !match) {
    return {code: 'invalidAmount', value: cell};
  }
  const [, integerText = '', fractionDigits = ''] = match;
  const excessDigits = fractionDigits.slice(currency.minorDigits);
  if (
    isNonzeroAmount(excessDigits) &&
    !FLOATING_POINT_ERROR.test(excessDigits)
  ) {
    return {code: 'tooManyDecimals', value: cell};
  }
  const magnitudeMinor =
    toMinorUnits(
      integerText.replace(/\D/g, ''),
      fractionDigits.slice(0, currency.minorDigits),
      currency,
    ) + Number(excessDigits.startsWith('9'));
  return Number.isSafeInteger(magnitudeMinor)
    ? {magnitudeMinor, sign: parts.sign}
    : {code: 'amountTooLarge', value: cell};
}

/** A balance may use the other decimal mark. It is only a cross-check, so an unreadable one counts as absent. */
export function parseBalanceCell(
  cell: string,
  format: NumberFormat,
): number | undefined {
  if (cell === '') {
    return undefined;
  }
  let amount = parseAmountCell(cell, format);
  if ('code' in amount && amount.code === 'invalidAmount') {
    const decimalMark = format.decimalMark === '.' ? ',' : '.';
    amount = parseAmountCell(cell, {decimalMark, currency: format.currency});
  }
  return 'code' in amount
    ? undefined
    : amount.magnitudeMinor * (amount.sign ?? 1);
}
