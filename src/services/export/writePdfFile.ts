import {
  EMPTY_EXTENTS,
  extendExtents,
} from '../../domain/export/pdf/tableLayout';
import {
  countEntries,
  exceedsRowLimit,
  MAX_PDF_ROW_COUNT,
} from '../../domain/export/statement';
import {getPaperSize} from '../../domain/paper';
import {type ServiceContext} from '../serviceContext';
import {createProgressCounter, type TaskOptions} from '../tasks';
import {buildPdfMarkup, type PdfSection} from './pdfMarkup';
import {
  createAttachment,
  forEachRowChunk,
  getDocument,
  type ExportRequest,
  type WriteOptions,
  type WrittenExport,
} from './exportFiles';

export class PdfRowLimitError extends Error {
  name = 'PdfRowLimitError';
}

function readPdfSections(
  context: ServiceContext,
  request: ExportRequest,
  options: TaskOptions,
) {
  return context.storage.runRead(async session => {
    const {summary, exportDocument} = await getDocument(
      context,
      session,
      request,
    );
    const rowCount = countEntries(summary.statements);
    if (exceedsRowLimit('pdf', summary.statements)) {
      throw new PdfRowLimitError(
        `rowCount must be at most ${MAX_PDF_ROW_COUNT}, received ${rowCount}`,
      );
    }
    // Each row counts twice: when it is read, and when it is laid out.
    const reportRows = createProgressCounter(options, 2 * rowCount);
    const sections = [];
    for (const statement of summary.statements) {
      const section: PdfSection = {
        statement,
        rowChunks: [],
        extents: EMPTY_EXTENTS,
      };
      await forEachRowChunk(session.repository, statement, rows => {
        section.rowChunks.push(rows);
        section.extents = extendExtents(section.extents, rows);
        return reportRows(rows.length);
      });
      sections.push(section);
    }
    return {summary, exportDocument, sections, reportRows};
  });
}

/** Writes one PDF with a section for each ledger. Lays out and renders after the storage lock is released. */
export async function writePdfFile(
  context: ServiceContext,
  request: ExportRequest,
  outputDirectory: string,
  options: WriteOptions,
): Promise<WrittenExport> {
  const {summary, exportDocument, sections, reportRows} = await readPdfSections(
    context,
    request,
    options,
  );
  const paperSize = getPaperSize(context.locale.regionCode);
  const html = await buildPdfMarkup(
    exportDocument,
    sections,
    paperSize,
    reportRows,
  );
  const attachment = createAttachment(
    summary,
    summary.selectedLedger,
    'pdf',
    outputDirectory,
  );
  // A conversion cannot be stopped, so a cancelled export must not start one.
  await reportRows(0);
  options.onRenderStart?.();
  await context.pdfRenderer.renderPdf({
    html,
    paperSize,
    outputPath: attachment.path,
  });
  return {exportDocument, attachments: [attachment]};
}
