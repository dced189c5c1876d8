/** Finds the table of transactions, and its header, among the records of a file. */
import {isAmountLike} from './amountCells';
import {isBalanceLabel} from './cellWords';
import {countWhere, findMaximum} from './collections';
import {isDateLike} from './dateCells';
import {isHeadingOf, type HeadingKind} from './headerWords';
import {
  getCell,
  type Cells,
  type ColumnMapping,
  type CsvRecord,
} from './importModel';
import {normalizeWords} from './words';

const SAMPLE_RECORD_COUNT = 500;
const MAX_COLUMN_COUNT = 100;
const MIN_HEADER_COVERAGE = 0.75;
const OWN_FORMAT_HEADINGS = [
  'date',
  'description',
  'type',
  'payment',
  'deposit',
];

export interface CsvTable {
  header: Cells | undefined;
  /** The records above the header. */
  titleRecords: CsvRecord[];
  /** The records below the header, footers included. */
  records: CsvRecord[];
  /** True when a record holds both a date and an amount. */
  hasTransactions: boolean;
  /** The first transactions, from which the columns are detected. */
  sampleRows: Cells[];
  columnCount: number;
  /** The median cell count of the sample rows, empty cells included. */
  usualCellCount: number;
  /** True when the header is that of the app's own export, in any case and order. */
  isOwnFormat: boolean;
}

export function isTransactionLike(cells: Cells): boolean {
  const dateIndex = cells.findIndex(isDateLike);
  return (
    dateIndex >= 0 &&
    cells.some((cell, index) => index !== dateIndex && isAmountLike(cell))
  );
}

export function hasOnlyLabels(cells: Cells): boolean {
  return (
    countWhere(cells, cell => normalizeWords(cell) !== '') >= 2 &&
    !cells.some(cell => isDateLike(cell) || isAmountLike(cell))
  );
}

/** True for a header that names a date and an amount in known words. */
export function isNamedHeader(cells: Cells): boolean {
  const hasHeading = (kind: HeadingKind) =>
    cells.some(cell => isHeadingOf(kind, cell));
  return (
    hasOnlyLabels(cells) &&
    hasHeading('date') &&
    (hasHeading('amount') || hasHeading('debit') || hasHeading('credit'))
  );
}

/** True for a header in any language: it has a label above nearly every filled cell of `row`. */
function isHeaderOfRow(cells: Cells, row: Cells): boolean {
  const headings = row.flatMap((cell, index) =>
    cell === '' ? [] : [getCell(cells, index)],
  );
  return (
    hasOnlyLabels(cells) &&
    countWhere(headings, Boolean) >= headings.length * MIN_HEADER_COVERAGE
  );
}

/** Of several candidates, such as a summary's header and the table's, returns the one above the most transactions. */
function findHeaderIndex(
  rows: readonly Cells[],
  isCandidate: (cells: Cells, index: number) => boolean,
): number | undefined {
  const indexes = rows.flatMap((cells, index) =>
    isCandidate(cells, index) ? [index] : [],
  );
  const bestIndex = findMaximum(
    indexes,
    index => {
      const nextIndex = indexes.find(otherIndex => otherIndex > index);
      return countWhere(rows.slice(index, nextIndex), isTransactionLike);
    },
    index => index,
  );
  // The table starts at the first occurrence of a header that each page repeats.
  return indexes.find(
    index => rows[index]?.join() === rows[bestIndex ?? 0]?.join(),
  );
}

/** Compares with the middle transaction, because a title line or footer may hold a date and an amount too. */
function findUnnamedHeaderIndex(rows: readonly Cells[]): number | undefined {
  const transactionRows = rows.filter(isTransactionLike);
  const middleRow = transactionRows[Math.floor(transactionRows.length / 2)];
  if (!middleRow) {
    return undefined;
  }
  const middleIndex = rows.indexOf(middleRow);
  return findHeaderIndex(
    rows,
    (cells, index) => index < middleIndex && isHeaderOfRow(cells, middleRow),
  );
}

export function findTable(allRecords: readonly CsvRecord[]): CsvTable {
  const firstRows = allRecords
    .slice(0, SAMPLE_RECORD_COUNT)
    .map(({cells}) => cells);
  const headerIndex =
    findHeaderIndex(firstRows, isNamedHeader) ??
    findUnnamedHeaderIndex(firstRows) ??
    -1;
  const header = firstRows[headerIndex];
  const bodyRows = firstRows.slice(headerIndex + 1);
  const transactionRows = bodyRows.filter(
    cells => isTransactionLike(cells) && !cells.some(isBalanceLabel),
  );
  const hasTransactions = transactionRows.length > 0;
  const sampleRows = hasTransactions ? transactionRows : bodyRows;
  const headingWords = header?.map(normalizeWords) ?? [];
  const rowLengths = sampleRows
    .map(cells => cells.length)
    .sort((first, second) => first - second);
  return {
    header,
    titleRecords: allRecords.slice(0, Math.max(headerIndex, 0)),
    records: allRecords.slice(headerIndex + 1),
    hasTransactions,
    sampleRows,
    columnCount: Math.min(
      Math.max(headingWords.length, ...rowLengths),
      MAX_COLUMN_COUNT,
    ),
    usualCellCount: rowLengths[Math.floor((rowLengths.length - 1) / 2)] ?? 0,
    isOwnFormat: OWN_FORMAT_HEADINGS.every(word => headingWords.includes(word)),
  };
}

/** Returns the number of leading columns that the header, the mapping or every sampled row accounts for. */
export function countUsedColumns(
  {header, sampleRows, columnCount}: CsvTable,
  columns: ColumnMapping,
): number {
  if (!header) {
    return columnCount;
  }
  const filledLengths = sampleRows.map(
    cells => cells.map(Boolean).lastIndexOf(true) + 1,
  );
  return Math.max(
    header.length,
    sampleRows.length > 1 ? Math.min(...filledLengths) : 0,
    ...Object.values(columns).map((index = 0) => index + 1),
  );
}
