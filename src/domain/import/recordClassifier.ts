/** Sorts the records of a table into entries, errors and lines that are not transactions. */
import {isBlankAmount, parseBalanceCell} from './amountCells';
import {hasSummaryWord, isBalanceLabel, isTotalLabel} from './cellWords';
import {countWhere} from './collections';
import {
  hasOnlyLabels,
  isNamedHeader,
  isTransactionLike,
  type CsvTable,
} from './csvTable';
import {parseDateCell, splitDate} from './dateCells';
import {isHeadingOf} from './headerWords';
import {
  getCell,
  type CellError,
  type Cells,
  type CsvRecord,
  type ImportRow,
  type RowError,
} from './importModel';
import {readSignedAmount} from './rowAmount';
import {readRow, type RowFormat} from './rowReader';
import {countLetters, normalizeWords} from './words';

/** A whole row in one cell, as when its delimiter differs from the file's. */
const UNSPLIT_ROW = /^\d+[-/.]\w+[-/.]\d+"?[,;\t|].*\d/;

/** A total for each side, a net total and a closing balance. */
const MAX_DATED_FOOTER_COUNT = 4;

interface ClassifiedRecords {
  /** In file order. */
  rows: ImportRow[];
  errors: RowError[];
  /** Titles, balance rows, totals and notes. */
  ignoredRecords: CsvRecord[];
}

/** Returns the indexes of the first and last dated record, and which of the two is older. */
function findDatedRange(records: readonly CsvRecord[], format: RowFormat) {
  const getDate = (record?: CsvRecord) =>
    parseDateCell(
      getCell(record?.cells ?? [], format.columns.date),
      format.dateOrder,
    ) ?? '';
  const firstIndex = records.findIndex(getDate);
  let lastIndex = records.length - 1;
  while (lastIndex > firstIndex && !getDate(records[lastIndex])) {
    lastIndex -= 1;
  }
  const isNewestFirst =
    getDate(records[firstIndex]) > getDate(records[lastIndex]);
  return {
    firstIndex,
    lastIndex,
    oldestIndex: isNewestFirst ? lastIndex : firstIndex,
  };
}

/** Pass each of `table.records` to `classifyRecord` in order, then read `result`. */
export function createRecordClassifier(table: CsvTable, format: RowFormat) {
  const {columns, isOwnFormat} = format;
  const {firstIndex, lastIndex, oldestIndex} = findDatedRange(
    table.records,
    format,
  );
  const result: ClassifiedRecords = {rows: [], errors: [], ignoredRecords: []};
  let depositsMinor = 0;
  /** Negative. */
  let paymentsMinor = 0;
  /** The header of a later table, such as a list of daily balances. */
  let laterHeader: Cells | undefined;

  /** Moves each cell of a later table to the column of `table` with the same heading, and drops the others. */
  function alignCells(cells: Cells): Cells {
    const {header = []} = table;
    const dateHeading = getCell(header, columns.date);
    if (
      result.rows.length > 0 &&
      dateHeading !== '' &&
      cells.includes(dateHeading) &&
      hasOnlyLabels(cells)
    ) {
      laterHeader = cells.join() === header.join() ? undefined : cells;
      return cells;
    }
    return laterHeader
      ? header.map(heading => getCell(cells, laterHeader?.indexOf(heading)))
      : cells;
  }

  /** True when the amounts are those of a totals line: both sides at once, or the sum so far. */
  function holdsTotals(cells: Cells): boolean {
    const amount = readSignedAmount(cells, format);
    return typeof amount === 'number'
      ? result.rows.length > 1 && amount === depositsMinor + paymentsMinor
      : amount.code === 'twoAmounts';
  }

  /** True for a line such as "Total debits" that holds the sum of one side. "Total" alone may be a payee. */
  function isSideTotal(row: ImportRow | CellError, index: number): boolean {
    return (
      index > lastIndex - MAX_DATED_FOOTER_COUNT &&
      'fields' in row &&
      (row.signedAmountMinor === depositsMinor ||
        row.signedAmountMinor === paymentsMinor) &&
      normalizeWords(row.sourceText) !== 'total' &&
      isTotalLabel(row.sourceText) &&
      !changesBalance(row, index)
    );
  }

  /** In an unknown language, any description may be the words for an opening balance. */
  function mayNameBalance(description: string): boolean {
    return (
      description === '' ||
      isHeadingOf('balance', description) ||
      !isNamedHeader(table.header ?? [])
    );
  }

  function getBalanceCell(index: number): string {
    return getCell(table.records[index]?.cells ?? [], columns.balance);
  }

  /** True when the balance column shows that `row` is a transaction, whatever its description. */
  function changesBalance(row: ImportRow | CellError, index: number): boolean {
    if ('code' in row || row.balanceMinor === undefined) {
      return false;
    }
    const previousMinor = row.balanceMinor - row.signedAmountMinor;
    // A balance row may repeat its balance in the amount column.
    return (
      previousMinor !== 0 &&
      [index - 1, index + 1].some(
        otherIndex =>
          parseBalanceCell(getBalanceCell(otherIndex), format) ===
          previousMinor,
      )
    );
  }

  /** True for an opening balance, and for a balance that an adjacent row repeats. */
  function holdsOnlyBalance(description: string, index: number): boolean {
    const [previous, balance = '', next] = [index - 1, index, index + 1].map(
      getBalanceCell,
    );
    const isOpening = index === oldestIndex && mayNameBalance(description);
    return (
      !isBlankAmount(balance) &&
      (isOpening || balance === previous || balance === next)
    );
  }

  function isIgnoredDatedRecord(
    cells: Cells,
    index: number,
    row: ImportRow | CellError,
  ): boolean {
    const description =
      'code' in row ? getCell(cells, columns.description) : row.sourceText;
    if ('code' in row && row.code === 'missingAmount') {
      return (
        cells.some(isBalanceLabel) ||
        (!isOwnFormat &&
          (holdsOnlyBalance(description, index) ||
            (countWhere(cells, Boolean) === 1 &&
              !isNamedHeader(laterHeader ?? []))))
      );
    }
    // In the app's own export, "Opening balance" is an entry that the user typed.
    return (
      !isOwnFormat &&
      ((isBalanceLabel(description) && !changesBalance(row, index)) ||
        isSideTotal(row, index) ||
        (index === lastIndex &&
          isTotalLabel(description) &&
          holdsTotals(cells)))
    );
  }

  function isIgnoredUndatedRecord(cells: Cells, index: number): boolean {
    const dateCell = getCell(cells, columns.date);
    const label = cells.find(Boolean) ?? '';
    if (
      cells.join() === table.header?.join() ||
      hasSummaryWord(dateCell) ||
      isBalanceLabel(label) ||
      isTotalLabel(label)
    ) {
      return true;
    }
    const isOutsideTable = index < firstIndex || index > lastIndex;
    const hasNumber = [columns.amount, columns.debit, columns.credit].some(
      columnIndex => /\d/.test(getCell(cells, columnIndex)),
    );
    if (!hasNumber) {
      return (
        !UNSPLIT_ROW.test(label) &&
        (isOutsideTable || !isTransactionLike(cells))
      );
    }
    const hasDescription =
      countLetters(getCell(cells, columns.description)) > 0;
    return (
      isOutsideTable &&
      !/\d/.test(dateCell) &&
      (!hasDescription || holdsTotals(cells))
    );
  }

  function classifyRecord(record: CsvRecord, index: number): void {
    const {lineNumber} = record;
    const cells = alignCells(record.cells);
    const row = readRow({lineNumber, cells}, format);
    const isDated =
      'fields' in row || splitDate(getCell(cells, columns.date)) !== undefined;
    if (
      isDated
        ? isIgnoredDatedRecord(cells, index, row)
        : isIgnoredUndatedRecord(cells, index)
    ) {
      result.ignoredRecords.push(record);
    } else if ('code' in row) {
      result.errors.push({...row, lineNumber});
    } else {
      result.rows.push(row);
      depositsMinor += Math.max(row.signedAmountMinor, 0);
      paymentsMinor += Math.min(row.signedAmountMinor, 0);
    }
  }

  for (const record of table.titleRecords) {
    const description = getCell(record.cells, columns.description);
    const isTransaction =
      !('code' in readRow(record, format)) &&
      countLetters(description) > 0 &&
      !hasSummaryWord(description);
    if (isTransaction) {
      result.errors.push({
        code: 'aboveHeader',
        value: description,
        lineNumber: record.lineNumber,
      });
    } else {
      result.ignoredRecords.push(record);
    }
  }
  return {classifyRecord, result};
}
