/** Reads a CSV file into what the preview shows. Nothing here touches the database. */
import {getCurrency} from '../../domain/currencies';
import type {BalanceComparison} from '../../domain/import/balanceCheck';
import {
  collectEvidence,
  createEvidence,
  resolveCellFormat,
  type CellFormat,
  type ImportQuestion,
} from '../../domain/import/cellFormat';
import {detectColumns} from '../../domain/import/columnDetection';
import {findMissingRole} from '../../domain/import/columnMapping';
import {
  countUsedColumns,
  findTable,
  type CsvTable,
} from '../../domain/import/csvTable';
import {
  CsvRefusalError,
  MAX_CSV_ROW_COUNT,
  type CsvEncoding,
  type CsvRecord,
  type FormatChoices,
  type ImportRow,
  type RowError,
} from '../../domain/import/importModel';
import {createRecordClassifier} from '../../domain/import/recordClassifier';
import {orderRows} from '../../domain/import/rowOrder';
import {sumRows, type RowTotals} from '../../domain/import/rowTotals';
import {forEachItem, scaleProgress, type TaskOptions} from '../tasks';
import {parseCsvBytes, REPLACEMENT_CHARACTER} from './csvFile';

export interface PreviewChoices extends FormatChoices {
  encoding?: CsvEncoding;
}

export interface PreviewRequest extends PreviewChoices {
  /** The currency of the destination ledger. */
  currencyCode: string;
  fallbackDescription: string;
}

export interface ParsedCsv {
  table: CsvTable;
  /** Present when the file is not valid in the encoding that it was read with. */
  encodingQuestion: ImportQuestion | undefined;
}

export interface CsvPreview {
  table: CsvTable;
  format: CellFormat;
  /** While there is one, everything else is provisional and must not be imported. */
  question: ImportQuestion | undefined;
  /** Oldest first. */
  rows: ImportRow[];
  totals: RowTotals;
  errors: RowError[];
  ignoredRecords: CsvRecord[];
  balances: BalanceComparison;
}

function findEncodingQuestion(
  records: readonly CsvRecord[],
): ImportQuestion | undefined {
  for (const {lineNumber, cells} of records) {
    const example = cells.find(cell => cell.includes(REPLACEMENT_CHARACTER));
    if (example) {
      return {kind: 'encoding', lineNumber, example};
    }
  }
  return undefined;
}

/** The step that depends only on the encoding. Rejects with `CsvRefusalError` for a file that cannot be imported. */
export async function parseCsv(
  bytes: Uint8Array,
  encoding: CsvEncoding = 'utf-8',
  options: TaskOptions = {},
): Promise<ParsedCsv> {
  const {records, isGarbled} = await parseCsvBytes(bytes, encoding, options);
  const table = findTable(records);
  // Garbled currency symbols or month names may hide every transaction.
  if (!table.hasTransactions && !table.header && !isGarbled) {
    throw new CsvRefusalError(records.length === 0 ? 'empty' : 'unrelated');
  }
  return {
    table,
    encodingQuestion: isGarbled ? findEncodingQuestion(records) : undefined,
  };
}

async function detectFormat(
  table: CsvTable,
  request: PreviewRequest,
  options: TaskOptions,
) {
  const currency = getCurrency(request.currencyCode);
  const layout = detectColumns(table, currency);
  const columns = request.columns ?? layout.columns;
  const evidence = createEvidence();
  await forEachItem(table.records, options, ({cells}) =>
    collectEvidence(evidence, cells, columns),
  );
  const {format, questions} = resolveCellFormat(evidence, {
    ...request,
    columns,
    currency,
    isOwnFormat: table.isOwnFormat,
    debitMarker:
      request.debitMarker ??
      (columns.marker === layout.columns.marker
        ? layout.debitMarker
        : undefined),
  });
  const missingRole = findMissingRole(columns);
  if (missingRole) {
    questions.unshift({kind: 'missingColumn', role: missingRole});
  } else if (!layout.isCertain && !request.columns) {
    questions.push({kind: 'columns'});
  }
  return {format, formatQuestion: questions[0]};
}

/** Rejects with `CsvRefusalError` when the table has no rows, or too many. */
export async function buildPreview(
  {table, encodingQuestion}: ParsedCsv,
  request: PreviewRequest,
  options: TaskOptions = {},
): Promise<CsvPreview> {
  const {format, formatQuestion} = await detectFormat(
    table,
    request,
    scaleProgress(options, 0, 0.3),
  );
  const question =
    (request.encoding ? undefined : encodingQuestion) ?? formatQuestion;
  const {classifyRecord, result} = createRecordClassifier(table, {
    ...format,
    columnCount: countUsedColumns(table, format.columns),
    usualCellCount: table.usualCellCount,
    fallbackDescription: request.fallbackDescription,
  });
  await forEachItem(
    table.records,
    scaleProgress(options, 0.3, 1),
    classifyRecord,
  );

  const rowCount = result.rows.length + result.errors.length;
  if (rowCount > MAX_CSV_ROW_COUNT) {
    throw new CsvRefusalError('tooManyRows');
  }
  if (
    table.records.length === 0 ||
    (rowCount === 0 && !question && !request.columns)
  ) {
    throw new CsvRefusalError('noRows');
  }
  const {rows, balances} = orderRows(
    result.rows,
    format.isSignFlipped ? -1 : 1,
  );
  return {
    ...result,
    table,
    format,
    question,
    rows,
    balances,
    totals: sumRows(rows),
  };
}
