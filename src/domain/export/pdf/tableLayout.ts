/** Chooses one font size and one set of column widths for all pages of a ledger. */
import type {LedgerRow} from '../../balances';
import {getCurrency, type Currency} from '../../currencies';
import {formatDate} from '../../dateFormatting';
import {formatMoney} from '../../money';
import type {ExportDocument} from '../exportDocument';
import {COLUMNS, type Column} from '../../columns';
import type {LedgerStatement} from '../statement';
import {CELL, MIN_FONT_SIZE} from './pageStyles';
import {estimateBoldWidth, estimateTextWidth} from './textMetrics';

const MAX_FONT_SIZE = 10.5;
/** Amounts that would force a smaller font lose their currency symbol, which the page heading supplies. */
const MIN_FONT_SIZE_WITH_SYMBOL = 8.5;
const LINE_HEIGHT_RATIO = 1.3;

/** In em. The font shrinks to leave this much for the reference, description and category. */
const PREFERRED_TEXT_WIDTH = 26;
const MAX_REFERENCE_FRACTION = 0.25;
const MAX_CATEGORY_FRACTION = 0.28;
/** In em. In a column with no room to spare, a slightly wider font would wrap every check number. */
const SPARE_WIDTH = 0.4;

/** No date is wider than this one in any DateFormat. */
const WIDEST_DATE = '2000-05-20';

/** The largest values among the rows of a ledger. Widths are in em. */
export interface RowExtents {
  referenceWidth: number;
  categoryWidth: number;
  lowestBalanceMinor: number;
  highestBalanceMinor: number;
}

export const EMPTY_EXTENTS: RowExtents = {
  referenceWidth: 0,
  categoryWidth: 0,
  lowestBalanceMinor: 0,
  highestBalanceMinor: 0,
};

export interface TableLayout {
  /** In CSS pixels. */
  fontSize: number;
  lineHeight: number;
  /** In em, without cell padding. */
  columnWidths: Record<Column, number>;
  /** In em. A memo spans from the description column to the last. */
  memoWidth: number;
  /** The ledger's currency, with an empty symbol where the table omits it. */
  currency: Currency;
}

export function extendExtents(
  previousExtents: RowExtents,
  rows: readonly LedgerRow[],
): RowExtents {
  const balances = rows.map(row => row.runningBalanceMinor);
  return {
    referenceWidth: Math.max(
      previousExtents.referenceWidth,
      ...rows.map(row => estimateTextWidth(row.reference)),
    ),
    categoryWidth: Math.max(
      previousExtents.categoryWidth,
      ...rows.map(row => estimateTextWidth(row.category)),
    ),
    lowestBalanceMinor: Math.min(
      previousExtents.lowestBalanceMinor,
      ...balances,
    ),
    highestBalanceMinor: Math.max(
      previousExtents.highestBalanceMinor,
      ...balances,
    ),
  };
}

function fitColumns(
  {wording, locale, dateFormat}: ExportDocument,
  statement: LedgerStatement,
  extents: RowExtents,
  tableWidth: number,
  currency: Currency,
): TableLayout {
  const measureAmount = (amountMinor: number) =>
    estimateBoldWidth(formatMoney(amountMinor, currency, locale));
  const fitHeading = (column: Column, ...cellWidths: number[]) =>
    Math.max(estimateBoldWidth(wording.columnHeadings[column]), ...cellWidths);

  const lastRowNumber =
    statement.startPosition.rowNumber + statement.entryCount;
  const unwrappedWidths = {
    rowNumber: fitHeading(
      'rowNumber',
      estimateTextWidth(String(lastRowNumber)),
    ),
    date: fitHeading(
      'date',
      estimateTextWidth(formatDate(WIDEST_DATE, dateFormat)),
    ),
    payment: fitHeading('payment', measureAmount(statement.paymentsMinor)),
    deposit: fitHeading('deposit', measureAmount(statement.depositsMinor)),
    cleared: fitHeading('cleared'),
    balance: fitHeading(
      'balance',
      measureAmount(extents.lowestBalanceMinor),
      measureAmount(extents.highestBalanceMinor),
      measureAmount(statement.closingBalanceMinor),
    ),
  };
  const unwrappedWidth = Object.values(unwrappedWidths).reduce(
    (sum, width) => sum + width,
  );
  const innerWidth = tableWidth - COLUMNS.length * 2 * CELL.paddingX;
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.min(
      MAX_FONT_SIZE,
      innerWidth / (unwrappedWidth + PREFERRED_TEXT_WIDTH),
    ),
  );

  const textWidth = innerWidth / fontSize - unwrappedWidth;
  const reference = fitHeading(
    'reference',
    Math.min(
      extents.referenceWidth + SPARE_WIDTH,
      textWidth * MAX_REFERENCE_FRACTION,
    ),
  );
  const category = fitHeading(
    'category',
    Math.min(
      extents.categoryWidth + SPARE_WIDTH,
      textWidth * MAX_CATEGORY_FRACTION,
    ),
  );
  const description = textWidth - reference - category;
  const {payment, deposit, cleared, balance} = unwrappedWidths;
  return {
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
    columnWidths: {...unwrappedWidths, reference, description, category},
    memoWidth: description + category + payment + deposit + cleared + balance,
    currency,
  };
}

/** Amounts and dates never wrap; the three text columns share what is left of `tableWidth`. */
export function calculateTableLayout(
  exportDocument: ExportDocument,
  statement: LedgerStatement,
  extents: RowExtents,
  tableWidth: number,
): TableLayout {
  const currency = getCurrency(statement.ledger.currency);
  const layout = fitColumns(
    exportDocument,
    statement,
    extents,
    tableWidth,
    currency,
  );
  return layout.fontSize >= MIN_FONT_SIZE_WITH_SYMBOL
    ? layout
    : fitColumns(exportDocument, statement, extents, tableWidth, {
        ...currency,
        symbol: '',
      });
}
