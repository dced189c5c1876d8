/** Reads one record as an entry, or finds its first error. */
import type {EntryType} from '../model';
import {parseBalanceCell} from './amountCells';
import {readCurrencyCode, type CellFormat} from './cellFormat';
import {findMarkerSign, findStatus} from './cellWords';
import {parseDateCell} from './dateCells';
import {
  getCell,
  type CellError,
  type Cells,
  type CsvRecord,
  type ImportRow,
} from './importModel';
import {readSignedAmount} from './rowAmount';
import {readRowText} from './rowText';

/** An amount cell and the cell after it, joined with a comma, as in "-1,450.00" and "4,70". */
const SPLIT_AMOUNT = /^\D*\d+,\d{2,3}(?:\.\d+)?\D*$/;

/** Excludes the years of other calendars, such as the Buddhist 2568 and the Persian 1403. */
const GREGORIAN_YEAR = /^(?:19|20)/;

export interface RowFormat extends CellFormat {
  /** A filled cell at or past this index means that an unquoted delimiter shifted the row. */
  columnCount: number;
  usualCellCount: number;
  /** The description of a bank row that has no text at all. */
  fallbackDescription: string;
}

function readType(
  cells: Cells,
  signedAmountMinor: number,
  format: RowFormat,
): EntryType | CellError {
  const value = getCell(cells, format.columns.marker);
  if (
    format.isOwnFormat &&
    findMarkerSign(value) === -Math.sign(signedAmountMinor)
  ) {
    return {code: 'typeConflict', value};
  }
  if (signedAmountMinor > 0) {
    return 'deposit';
  }
  return value.toLowerCase() === 'withdrawal' ? 'withdrawal' : 'payment';
}

/** A bank's row is cleared unless the file says otherwise. */
function readCleared(cells: Cells, format: RowFormat): boolean | CellError {
  const value = getCell(cells, format.columns.status);
  if (value === '') {
    return !format.isOwnFormat;
  }
  const status = findStatus(value);
  if (value.split(' ').some(word => findStatus(word) === 'failed')) {
    return {code: 'notCompleted', value};
  }
  return status === undefined && format.isOwnFormat
    ? {code: 'invalidCleared', value}
    : status !== 'uncleared';
}

/** Returns the digits that an unquoted comma cut off an amount, in a record whose surplus cells are empty. */
function findAmountRemainder(
  cells: Cells,
  {columns, columnCount, usualCellCount}: RowFormat,
): string | undefined {
  if (cells.length <= Math.max(columnCount, usualCellCount)) {
    return undefined;
  }
  const amountIndexes = [columns.amount, columns.debit, columns.credit];
  return cells.find(
    (cell, index) =>
      amountIndexes.includes(index - 1) &&
      SPLIT_AMOUNT.test(`${cells[index - 1]},${cell}`),
  );
}

function findRecordError(
  cells: Cells,
  format: RowFormat,
): CellError | undefined {
  const extraCell =
    cells.slice(format.columnCount).find(Boolean) ??
    findAmountRemainder(cells, format);
  if (extraCell !== undefined) {
    return {code: 'extraCells', value: extraCell};
  }
  const currencyCode =
    readCurrencyCode(cells, format.columns) || format.currency.code;
  return format.currencyCodes.length > 1 &&
    currencyCode !== format.currency.code
    ? {code: 'otherCurrency', value: currencyCode}
    : undefined;
}

export function readRow(
  {lineNumber, cells}: CsvRecord,
  format: RowFormat,
): ImportRow | CellError {
  const dateCell = getCell(cells, format.columns.date);
  const date = parseDateCell(dateCell, format.dateOrder);
  if (
    date === undefined ||
    !(format.isOwnFormat || GREGORIAN_YEAR.test(date))
  ) {
    return {code: dateCell ? 'invalidDate' : 'missingDate', value: dateCell};
  }
  const amount =
    findRecordError(cells, format) ?? readSignedAmount(cells, format);
  if (typeof amount !== 'number') {
    return amount;
  }
  const type = readType(cells, amount, format);
  if (typeof type !== 'string') {
    return type;
  }
  const cleared = readCleared(cells, format);
  if (typeof cleared !== 'boolean') {
    return cleared;
  }
  const text = readRowText(cells, amount > 0, format);
  if (text.description === '' && format.isOwnFormat) {
    return {code: 'missingDescription', value: ''};
  }
  return {
    lineNumber,
    signedAmountMinor: amount,
    balanceMinor: parseBalanceCell(
      getCell(cells, format.columns.balance),
      format,
    ),
    isOwnFormat: format.isOwnFormat,
    sourceText: text.sourceText,
    isTruncated: text.isTruncated,
    fields: {
      date,
      type,
      amountMinor: Math.abs(amount),
      reference: text.reference,
      description: text.description || format.fallbackDescription,
      category: text.category,
      memo: text.memo,
      cleared,
    },
  };
}
