/**
 * Reads amounts that the user types or pastes. Both "." and "," work as the
 * decimal mark, because some keypads offer only one of them.
 */
import {getCurrency, type Currency} from './currencies';
import type {NumberSeparators} from './locale';
import {
  formatDecimal,
  MAX_INTEGER_DIGITS,
  negateAmount,
  toMinorUnits,
} from './money';

export type AmountErrorCode =
  | 'empty'
  | 'malformed'
  | 'negative'
  | 'ambiguous'
  | 'tooManyDecimals'
  | 'tooLarge';

export type AmountParseResult =
  | {isValid: true; amountMinor: number}
  | {isValid: false; errorCode: AmountErrorCode};

interface AmountDigits {
  integerDigits: string;
  fractionDigits: string;
}

/** Code points of zero in the Arabic-Indic, Persian, Devanagari and Bengali digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];
const ARABIC_DECIMAL_MARK = '٫';

const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
/** Western or Indian grouping, then an optional fraction after a different mark. */
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
/** One mark that could be a decimal mark or a thousands separator. */
const SINGLE_GROUP_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** A SINGLE_GROUP_NUMBER before its last digits are typed. */
const PARTIAL_GROUP_NUMBER = /^[1-9]\d{0,2}[.,]\d{1,2}$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/** A label between digits stays, so that "12€50" is malformed instead of 1250. */
function trimLabel(text: string, label: string): string {
  const trimmedText = text.trim();
  if (trimmedText.startsWith(label)) {
    return trimmedText.slice(label.length);
  }
  return trimmedText.endsWith(label)
    ? trimmedText.slice(0, -label.length)
    : trimmedText;
}

/** Removes the currency and reduces digits, marks and spacing separators to ASCII. */
function normalizeAmountText(text: string, currency: Currency): string {
  return trimLabel(trimLabel(text, currency.code), currency.symbol)
    .normalize('NFKC')
    .replace(/\D/g, toAsciiDigit)
    .replace(ARABIC_DECIMAL_MARK, '.')
    .replace(/[\s'’٬]+/g, ' ')
    .trim();
}

function getDeviceMark({decimalSeparator}: NumberSeparators): string {
  return decimalSeparator === ',' ? ',' : '.';
}

function splitAmountDigits(
  text: string,
  deviceMark: string,
): AmountDigits | undefined {
  const isDeviceDecimal =
    SINGLE_GROUP_NUMBER.test(text) && text.includes(deviceMark);
  const groupedMatch = isDeviceDecimal ? null : GROUPED_NUMBER.exec(text);
  if (groupedMatch) {
    const [, integerText = '', , fractionDigits = ''] = groupedMatch;
    return {integerDigits: integerText.replace(/\D/g, ''), fractionDigits};
  }
  const [, integerDigits = '', fractionDigits = ''] =
    PLAIN_NUMBER.exec(text) ?? [];
  return integerDigits || fractionDigits
    ? {integerDigits, fractionDigits}
    : undefined;
}

/** Parses a non-negative amount. Zero is valid here; `validateEntry` rejects it for entries. */
export function parseAmount(
  input: string,
  currency: Currency,
  separators: NumberSeparators,
): AmountParseResult {
  const text = normalizeAmountText(input, currency);
  const deviceMark = getDeviceMark(separators);
  if (text === '') {
    return {isValid: false, errorCode: 'empty'};
  }
  if (/[-−]/.test(text)) {
    return {isValid: false, errorCode: 'negative'};
  }
  if (
    currency.minorDigits > 0 &&
    SINGLE_GROUP_NUMBER.test(text) &&
    !text.includes(deviceMark)
  ) {
    return {isValid: false, errorCode: 'ambiguous'};
  }
  const digits = splitAmountDigits(text, deviceMark);
  if (!digits) {
    return {isValid: false, errorCode: 'malformed'};
  }
  if (digits.fractionDigits.length > currency.minorDigits) {
    return {isValid: false, errorCode: 'tooManyDecimals'};
  }
  if (digits.integerDigits.replace(/^0+/, '').length > MAX_INTEGER_DIGITS) {
    return {isValid: false, errorCode: 'tooLarge'};
  }
  return {
    isValid: true,
    amountMinor: toMinorUnits(
      digits.integerDigits,
      digits.fractionDigits,
      currency,
    ),
  };
}

/**
 * Returns why an amount field must refuse the edit from `previousInput` to
 * `input`, or undefined when `input` is valid or can become valid with further
 * typing. Deleting one character is never refused.
 */
export function findAmountInputError(
  previousInput: string,
  input: string,
  currency: Currency,
  separators: NumberSeparators,
): AmountErrorCode | undefined {
  const result = parseAmount(input, currency, separators);
  if (
    result.isValid ||
    result.errorCode === 'empty' ||
    result.errorCode === 'ambiguous'
  ) {
    return undefined;
  }
  const isDeletion = previousInput
    .split('')
    .some(
      (_, index) =>
        previousInput.slice(0, index) + previousInput.slice(index + 1) ===
        input,
    );
  const text = normalizeAmountText(input, currency);
  const isIncomplete =
    result.errorCode === 'malformed'
      ? /^[\d., ]*$/.test(text)
      : PARTIAL_GROUP_NUMBER.test(text) &&
        !text.includes(getDeviceMark(separators));
  return isDeletion || isIncomplete ? undefined : result.errorCode;
}

/**
 * Returns the amount that a search text names, if any. The sign is ignored, and
 * an ambiguous mark is read as the thousands separator that the grid displays.
 */
export function parseSearchAmount(
  text: string,
  currency: Currency,
  separators: NumberSeparators,
): number | undefined {
  const input = text.replace(/^\s*[-−+]/, '');
  let result = parseAmount(input, currency, separators);
  if (!result.isValid && result.errorCode === 'ambiguous') {
    result = parseAmount(input.replace(/[.,]/, ''), currency, separators);
  }
  return result.isValid ? result.amountMinor : undefined;
}

/** Returns the amount in a field, or 0 while its text is empty or invalid. */
export function getEnteredAmount(
  input: string,
  currencyCode: string,
  separators: NumberSeparators,
): number {
  const result = parseAmount(input, getCurrency(currencyCode), separators);
  return result.isValid ? result.amountMinor : 0;
}

/** Returns the signed balance of an amount field and its overdrawn switch. */
export function getEnteredBalance(
  input: string,
  isOverdrawn: boolean,
  currencyCode: string,
  separators: NumberSeparators,
): number {
  const amountMinor = getEnteredAmount(input, currencyCode, separators);
  return isOverdrawn ? negateAmount(amountMinor) : amountMinor;
}

/**
 * Rewrites a field's text for another currency, keeping its face value: "100.00"
 * in USD becomes "100" in JPY. A fraction that does not fit stays, for
 * validation to report.
 */
export function adaptAmountInput(
  input: string,
  fromCurrency: Currency,
  toCurrency: Currency,
  separators: NumberSeparators,
): string {
  const result = parseAmount(input, fromCurrency, separators);
  if (!result.isValid) {
    return input;
  }
  const [integerDigits, fraction = ''] = formatDecimal(
    result.amountMinor,
    fromCurrency,
  ).split('.');
  const fractionDigits = fraction
    .replace(/0+$/, '')
    .padEnd(toCurrency.minorDigits, '0');
  return (
    integerDigits +
    (fractionDigits && separators.decimalSeparator + fractionDigits)
  );
}
