/** The types and limits that the steps of a CSV import share. */
import type {EntryFields} from '../model';

export const MAX_CSV_MEGABYTES = 50;
export const MAX_CSV_ROW_COUNT = 200_000;

export const CSV_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1254',
  'shift_jis',
  'gbk',
  'euc-kr',
] as const;
export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** 1 is money in, and -1 is money out. */
export type Sign = 1 | -1;

export const COLUMN_ROLES = [
  'date',
  'description',
  'payer',
  'amount',
  'debit',
  'credit',
  'marker',
  'fee',
  'balance',
  'reference',
  'category',
  'memo',
  'status',
  'currency',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The 0-based column index of each role that the file has. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

export type Cells = readonly string[];

export interface CsvRecord {
  /** The 1-based physical line on which the record starts. */
  lineNumber: number;
  /** Trimmed. At least one is not empty. */
  cells: Cells;
}

/** Returns '' for an unmapped column and for one past the end of a short record. */
export function getCell(cells: Cells, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** The user's answers and corrections. Whatever is absent is detected. */
export interface FormatChoices {
  columns?: ColumnMapping;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** The text in the marker column that means money out. */
  debitMarker?: string;
  isSignFlipped?: boolean;
}

export interface ImportRow {
  lineNumber: number;
  fields: EntryFields;
  signedAmountMinor: number;
  /** True for a row of the app's own export. */
  isOwnFormat: boolean;
  /** The description as the file has it, at full length. */
  sourceText: string;
  /** True when text was cut off because the memo is full too. */
  isTruncated: boolean;
  /** The file's own balance after this row. */
  balanceMinor: number | undefined;
}

export interface CellError {
  code:
    | 'missingDate'
    | 'invalidDate'
    | 'missingAmount'
    | 'invalidAmount'
    | 'zeroAmount'
    | 'negativeAmount'
    | 'tooManyDecimals'
    | 'amountTooLarge'
    | 'twoAmounts'
    | 'unknownMarker'
    | 'typeConflict'
    | 'missingDescription'
    | 'invalidCleared'
    | 'notCompleted'
    | 'otherCurrency'
    | 'extraCells'
    | 'aboveHeader';
  value: string;
}

export interface RowError extends CellError {
  lineNumber: number;
}

export type RefusalCode =
  | 'empty'
  | 'binary'
  | 'unrelated'
  | 'noRows'
  | 'tooLarge'
  | 'tooManyRows'
  | 'lineTooLong';

/** The file as a whole cannot be imported. */
export class CsvRefusalError extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode) {
    super(`CSV file refused: code ${code}`);
    this.name = 'CsvRefusalError';
    this.code = code;
  }
}
