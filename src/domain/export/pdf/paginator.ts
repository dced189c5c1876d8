/**
 * Fills the pages of one ledger. Each page gets a table of its own, because
 * iOS does not repeat the header of a table that spans pages.
 */
import type {LedgerRow} from '../../balances';
import type {PaperSize} from '../../paper';
import type {ExportDocument} from '../exportDocument';
import type {LedgerStatement} from '../statement';
import {renderAmount} from './html';
import {
  renderClosingBalance,
  renderContinuationHeader,
  renderFirstHeader,
} from './pageMarkup';
import {getContentSize} from './pageStyles';
import {calculateTableLayout, type RowExtents} from './tableLayout';
import {
  getRowHeight,
  getTableHeaderHeight,
  renderEntry,
  renderNoteRow,
  renderTable,
  renderTotalsRow,
} from './tableMarkup';

/** In CSS pixels. Left empty on every page, for a font that exceeds the estimates. */
const SPARE_HEIGHT = 28;

interface Paginator {
  /** Precondition: `rows` directly follow the rows of the previous call. */
  addRows(rows: readonly LedgerRow[]): void;
  /** Adds the totals, and returns the content of each page without its footer. */
  finishPages(): string[];
}

/** Precondition: `extents` cover every row of `statement`. */
export function createPaginator(
  exportDocument: ExportDocument,
  statement: LedgerStatement,
  extents: RowExtents,
  paperSize: PaperSize,
): Paginator {
  const {labels} = exportDocument.wording;
  const {width, height} = getContentSize(paperSize);
  const layout = calculateTableLayout(
    exportDocument,
    statement,
    extents,
    width,
  );
  const continuationHeader = renderContinuationHeader(
    exportDocument,
    statement,
    width,
  );
  const closingBalance = renderClosingBalance(exportDocument, statement);
  const totalsHeight = getRowHeight(layout) + closingBalance.height;
  const availableHeight = height - SPARE_HEIGHT - getTableHeaderHeight(layout);
  const lastRowNumber =
    statement.startPosition.rowNumber + statement.entryCount;

  const pages: string[] = [];
  let header = renderFirstHeader(exportDocument, statement, width);
  let rowMarkups =
    statement.entryCount === 0 ? [renderNoteRow(labels.noEntries)] : [];
  let usedHeight = header.height;
  let previousRow: LedgerRow | undefined;

  const renderContent = () =>
    header.html + renderTable(exportDocument, layout, rowMarkups.join(''));

  function startNextPage(balanceMinor: number) {
    pages.push(renderContent());
    const balanceHtml = renderAmount(
      balanceMinor,
      layout.currency,
      exportDocument.locale,
    );
    header = continuationHeader;
    rowMarkups = [renderNoteRow(labels.broughtForward, balanceHtml)];
    usedHeight = header.height + getRowHeight(layout);
  }

  function addRow(row: LedgerRow) {
    const entry = renderEntry(exportDocument, layout, row);
    // The totals stay on the page of the last entry.
    const requiredHeight =
      entry.height + (row.rowNumber === lastRowNumber ? totalsHeight : 0);
    if (previousRow && usedHeight + requiredHeight > availableHeight) {
      startNextPage(previousRow.runningBalanceMinor);
    }
    rowMarkups.push(entry.html);
    usedHeight += entry.height;
    previousRow = row;
  }

  return {
    addRows: rows => rows.forEach(addRow),
    finishPages() {
      rowMarkups.push(renderTotalsRow(exportDocument, layout, statement));
      return [...pages, renderContent() + closingBalance.html];
    },
  };
}
