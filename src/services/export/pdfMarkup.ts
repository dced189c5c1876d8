import type {LedgerRow} from '../../domain/balances';
import type {ExportDocument} from '../../domain/export/exportDocument';
import {renderDocument, renderPage} from '../../domain/export/pdf/pageMarkup';
import {createPaginator} from '../../domain/export/pdf/paginator';
import type {RowExtents} from '../../domain/export/pdf/tableLayout';
import type {LedgerStatement} from '../../domain/export/statement';
import type {PaperSize} from '../../domain/paper';

const PAGES_PER_CHUNK = 50;

/** The rows of one ledger, in the chunks in which they were read. */
export interface PdfSection {
  statement: LedgerStatement;
  rowChunks: LedgerRow[][];
  extents: RowExtents;
}

/** Awaits `reportRows` after each chunk of work, with the number of rows that the chunk finished. */
export async function buildPdfMarkup(
  exportDocument: ExportDocument,
  sections: readonly PdfSection[],
  paperSize: PaperSize,
  reportRows: (rowCount: number) => Promise<void>,
): Promise<string> {
  const pageContents = [];
  for (const {statement, rowChunks, extents} of sections) {
    const paginator = createPaginator(
      exportDocument,
      statement,
      extents,
      paperSize,
    );
    for (const rows of rowChunks) {
      paginator.addRows(rows);
      await reportRows(rows.length);
    }
    pageContents.push(...paginator.finishPages());
  }

  // Footers come last, because they state the page count.
  const pages = [];
  for (const contentHtml of pageContents) {
    pages.push(
      renderPage(
        exportDocument,
        contentHtml,
        pages.length + 1,
        pageContents.length,
      ),
    );
    if (pages.length % PAGES_PER_CHUNK === 0) {
      await reportRows(0);
    }
  }
  return renderDocument(exportDocument, paperSize, pages);
}
