/** The parts of the table that each page holds. */
import type {LedgerRow} from '../../balances';
import {formatDate} from '../../dateFormatting';
import type {ExportDocument} from '../exportDocument';
import {COLUMNS, type Column} from '../../columns';
import type {LedgerStatement} from '../statement';
import {escapeHtml, renderAmount, type Block} from './html';
import {CELL, SUMMARY} from './pageStyles';
import type {TableLayout} from './tableLayout';
import {estimateLineCount} from './textMetrics';

/** A memo with more lines is joined into one paragraph, because 500 characters of short lines are taller than a page. */
const MAX_MEMO_LINE_COUNT = 15;
const MEMO_LINE_SEPARATOR = ' · ';
const LINE_BREAKS = /\s*[\n\v\f\r\u2028\u2029]\s*/;

export function getRowHeight({lineHeight}: TableLayout, lineCount = 1): number {
  return lineCount * lineHeight + 2 * CELL.paddingY + CELL.borderWidth;
}

/** The height of a table without rows: its top margin and column header. */
export function getTableHeaderHeight(layout: TableLayout): number {
  return SUMMARY.margin + getRowHeight(layout);
}

function renderCell(column: Column, html: string): string {
  return `<td class="${column}">${html}</td>`;
}

function splitMemoLines(memo: string, prefix: string): string[] {
  const lines = memo === '' ? [] : `${prefix} ${memo}`.split(LINE_BREAKS);
  return lines.length > MAX_MEMO_LINE_COUNT
    ? [lines.join(MEMO_LINE_SEPARATOR)]
    : lines;
}

function estimateEntryHeight(
  layout: TableLayout,
  row: LedgerRow,
  memoLines: readonly string[],
): number {
  const {columnWidths, memoWidth} = layout;
  let lineCount = Math.max(
    estimateLineCount(row.reference, columnWidths.reference),
    estimateLineCount(row.description, columnWidths.description),
    estimateLineCount(row.category, columnWidths.category),
  );
  for (const line of memoLines) {
    lineCount += estimateLineCount(line, memoWidth);
  }
  return getRowHeight(layout, lineCount);
}

/** Each entry is a row group of its own: the nine cells, and the memo below them. */
export function renderEntry(
  {wording, locale, dateFormat}: ExportDocument,
  layout: TableLayout,
  row: LedgerRow,
): Block {
  const amountHtml = renderAmount(row.amountMinor, layout.currency, locale);
  const isDeposit = row.type === 'deposit';
  const cells =
    renderCell('rowNumber', String(row.rowNumber)) +
    renderCell('date', formatDate(row.date, dateFormat)) +
    renderCell('reference', escapeHtml(row.reference)) +
    renderCell('description', escapeHtml(row.description)) +
    renderCell('category', escapeHtml(row.category)) +
    renderCell('payment', isDeposit ? '' : amountHtml) +
    renderCell('deposit', isDeposit ? amountHtml : '') +
    renderCell('cleared', row.cleared ? '✓' : '') +
    renderCell(
      'balance',
      renderAmount(row.runningBalanceMinor, layout.currency, locale),
    );
  const memoLines = splitMemoLines(row.memo, wording.labels.memoPrefix);
  const rowsHtml =
    memoLines.length === 0
      ? `<tr>${cells}</tr>`
      : `<tr class="aboveMemo">${cells}</tr>` +
        `<tr class="memo"><td colspan="3"></td><td colspan="6">${escapeHtml(memoLines.join('\n'))}</td></tr>`;
  return {
    html: `<tbody>${rowsHtml}</tbody>`,
    height: estimateEntryHeight(layout, row, memoLines),
  };
}

/** A one-line row with a remark in place of an entry. */
export function renderNoteRow(note: string, balanceHtml = ''): string {
  return (
    `<tbody><tr class="note"><td colspan="3"></td><td colspan="5">${escapeHtml(note)}</td>` +
    `${renderCell('balance', balanceHtml)}</tr></tbody>`
  );
}

export function renderTotalsRow(
  {wording, locale}: ExportDocument,
  {currency}: TableLayout,
  statement: LedgerStatement,
): string {
  const cells =
    renderCell(
      'payment',
      renderAmount(statement.paymentsMinor, currency, locale),
    ) +
    renderCell(
      'deposit',
      renderAmount(statement.depositsMinor, currency, locale),
    ) +
    renderCell('cleared', '') +
    renderCell(
      'balance',
      renderAmount(statement.closingBalanceMinor, currency, locale),
    );
  return `<tfoot><tr class="totals"><td colspan="5">${escapeHtml(wording.labels.totals)}</td>${cells}</tr></tfoot>`;
}

export function renderTable(
  {wording}: ExportDocument,
  {fontSize, lineHeight, columnWidths}: TableLayout,
  rowsHtml: string,
): string {
  const headings = COLUMNS.map(column => {
    // The description column has no width of its own, and so takes the remainder.
    const style =
      column === 'description'
        ? ''
        : ` style="width: ${Math.ceil(columnWidths[column] * fontSize)}px"`;
    return `<th class="${column}"${style}>${escapeHtml(wording.columnHeadings[column])}</th>`;
  });
  return (
    `<table style="font-size: ${fontSize.toFixed(2)}px; line-height: ${lineHeight}px">` +
    `<thead><tr>${headings.join('')}</tr></thead>${rowsHtml}</table>`
  );
}
