/** Reads the date in one cell. A time and its zone are dropped: the date stays as written. */
import {addDays, isIsoDate, type IsoDate} from '../dates';
import type {DateOrder} from './importModel';
import {findMonthNumber} from './monthNames';
import {normalizeWords, splitTerms, unwrapNumberText} from './words';

const MAX_DATE_LENGTH = 60;
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 70;
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME =
  /(?:T|[\s,:-]+|^)(?:\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?|\d\dh\d\d)(?: ?[ap]\.?m\.?)?(?: ?[a-z]{1,4}(?=$|[+-]| \d{4}$))?(?: ?[+-]\d\d?(?::?\d\d)?)?/i;
const WEEKDAY = /^[^\d\s]{2,10}\s(?=\d+[-/.]\d+[-/.]\d)|\s?\(\D{1,10}\)$/;
/** The value date in "03/17/2025 as of 03/15/2025". */
const SECOND_DATE = / as of .*/i;
const THREE_NUMBERS =
  /^(\d{4}|\d\d?)([-/. ]|[年년]) ?(\d\d?)(?:\2|['月월]) ?(\d{4}|\d\d?)[.日일]?$/;
const COMPACT_YEAR_FIRST = /^((?:19|20)\d\d)([01]\d)([0-3]\d)(?:T?\d{6})?$/;
const COMPACT_YEAR_LAST = /^([0-3]\d)([0-3]\d)((?:19|20)?\d\d)$/;
const SPREADSHEET_SERIAL = /^[345]\d{4}$/;
const FILLER_WORDS = new Set(
  splitTerms('st, nd, rd, th, er, of, at, de, del, r, г'),
);

export interface DateParts {
  numbers: readonly string[];
  /** Undefined when the spelling leaves the order open, as in 03/04/2025. */
  order: DateOrder | undefined;
}

function splitNamedMonthDate(text: string): DateParts | undefined {
  const [first, second, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (!first || !second || otherNumbers.length > 0) {
    return undefined;
  }
  const words = normalizeWords(text)
    .split(' ')
    .filter(word => !FILLER_WORDS.has(word));
  // A word before the month is a weekday.
  const month = words.length <= 2 && findMonthNumber(words.at(-1) ?? '');
  if (!month) {
    return undefined;
  }
  return {
    numbers: [first, String(month), second],
    order: first.length === 4 ? 'YMD' : 'DMY',
  };
}

function splitNumericDate(text: string): DateParts | undefined {
  const [, first, , second = '', third = ''] = THREE_NUMBERS.exec(text) ?? [];
  if (first) {
    const order = first.length === 4 ? 'YMD' : undefined;
    return {numbers: [first, second, third], order};
  }
  if (SPREADSHEET_SERIAL.test(text)) {
    const date = addDays(SPREADSHEET_EPOCH, Number(text));
    return {numbers: date.split('-'), order: 'YMD'};
  }
  const yearFirstMatch = COMPACT_YEAR_FIRST.exec(text);
  const numbers = (yearFirstMatch ?? COMPACT_YEAR_LAST.exec(text))?.slice(1);
  return numbers && {numbers, order: yearFirstMatch ? 'YMD' : undefined};
}

/** Returns the parts of a cell that is spelled as a date, whether or not that date exists. */
export function splitDate(cell: string): DateParts | undefined {
  if (cell.length > MAX_DATE_LENGTH || !/[\d０-９]/.test(cell)) {
    return undefined;
  }
  const plainParts = splitNumericDate(cell);
  if (plainParts) {
    return plainParts;
  }
  const text = unwrapNumberText(cell.normalize('NFKC'))
    .replace(SECOND_DATE, '')
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .trim();
  return splitNumericDate(text) ?? splitNamedMonthDate(text);
}

/** Excludes short plain numbers, which are dates only in a column that is known to hold dates. */
export function isDateLike(cell: string): boolean {
  return !/^\D*\d{5,6}\D*$/.test(cell) && splitDate(cell) !== undefined;
}

function expandYear(year: string): string {
  if (year.length !== 2) {
    return year;
  }
  return (Number(year) < FIRST_TWO_DIGIT_YEAR_OF_1900S ? '20' : '19') + year;
}

/** `fileOrder` applies where the spelling leaves the order open. Returns undefined for a date that does not exist. */
export function buildDate(
  parts: DateParts,
  fileOrder: DateOrder,
): IsoDate | undefined {
  const order = parts.order ?? fileOrder;
  const getPart = (letter: string) =>
    parts.numbers[order.indexOf(letter)] ?? '';
  const month = getPart('M').padStart(2, '0');
  const day = getPart('D').padStart(2, '0');
  const date = `${expandYear(getPart('Y'))}-${month}-${day}`;
  return isIsoDate(date) ? date : undefined;
}

export function parseDateCell(
  cell: string,
  fileOrder: DateOrder,
): IsoDate | undefined {
  const parts = splitDate(cell);
  return parts && buildDate(parts, fileOrder);
}
