/** Writes the files of an export. Their figures and rows come from one read, and so from one state. */
import {calculateRunningBalances, type LedgerRow} from '../../domain/balances';
import {getCurrency} from '../../domain/currencies';
import {CSV_PREAMBLE, serializeCsvRow} from '../../domain/export/csvFormat';
import type {ExportDocument} from '../../domain/export/exportDocument';
import {buildExportFileName} from '../../domain/export/exportFileNames';
import {
  EMPTY_EXTENTS,
  extendExtents,
} from '../../domain/export/pdf/tableLayout';
import type {ExportPresentation} from '../../domain/export/presentation';
import {
  countEntries,
  exceedsRowLimit,
  MAX_PDF_ROW_COUNT,
  type ExportSelection,
  type LedgerStatement,
} from '../../domain/export/statement';
import type {ExportFormat, Ledger} from '../../domain/model';
import {getPaperSize} from '../../domain/paper';
import type {Attachment} from '../../ports/delivery';
import type {LedgerRepository} from '../../ports/ledgerRepository';
import type {StorageSession} from '../../ports/storage';
import {forEachEntryPage} from '../recordReads';
import {getToday, type ServiceContext} from '../serviceContext';
import {getSettings} from '../settings';
import {createProgressCounter, type TaskOptions} from '../tasks';
import {getExportSummary, type ExportSummary} from './exportSummary';
import {buildPdfMarkup, type PdfSection} from './pdfMarkup';

const MIME_TYPES = {pdf: 'application/pdf', csv: 'text/csv'};

export class PdfRowLimitError extends Error {
  name = 'PdfRowLimitError';
}

export interface ExportRequest extends ExportSelection {
  format: ExportFormat;
  presentation: ExportPresentation;
}

export interface WriteOptions extends TaskOptions {
  /** Called when the platform starts to convert the PDF, for which it reports no progress. */
  onRenderStart?(): void;
}

interface WrittenExport {
  exportDocument: ExportDocument;
  attachments: Attachment[];
}

async function getDocument(
  context: ServiceContext,
  session: StorageSession,
  request: ExportRequest,
): Promise<{summary: ExportSummary; exportDocument: ExportDocument}> {
  const summary = await getExportSummary(context, session, request);
  const {file, selectedLedger, statements} = summary;
  const {dateFormat} = await getSettings(context, session.repository);
  const exportDocument = {
    ...request.presentation,
    fileName: file.name,
    subject: request.presentation.wording.formatSubject(
      file.name,
      selectedLedger?.name,
    ),
    statements,
    locale: context.locale,
    dateFormat,
    exportDate: getToday(context),
  };
  return {summary, exportDocument};
}

function createAttachment(
  {file, fileLedgers, selectedRange: range}: ExportSummary,
  ledger: Ledger | undefined,
  format: ExportFormat,
  outputDirectory: string,
): Attachment {
  const name = buildExportFileName({
    fileName: file.name,
    fileLedgers,
    ledger,
    range,
    format,
  });
  return {
    name,
    path: `${outputDirectory}/${name}`,
    mimeType: MIME_TYPES[format],
  };
}

function forEachRowChunk(
  repository: LedgerRepository,
  {ledger, range, startPosition}: LedgerStatement,
  handleRows: (rows: LedgerRow[]) => Promise<void>,
): Promise<void> {
  let position = startPosition;
  return forEachEntryPage(repository, {ledgerId: ledger.id, range}, entries => {
    const rows = calculateRunningBalances(position, entries);
    position = rows.at(-1) ?? position;
    return handleRows(rows);
  });
}

/** Appends each chunk as it is read, so that memory use does not grow with the ledger. */
function writeCsvFiles(
  context: ServiceContext,
  request: ExportRequest,
  outputDirectory: string,
  options: WriteOptions,
): Promise<WrittenExport> {
  const {storage, fileSystem} = context;
  return storage.runRead(async session => {
    const {summary, exportDocument} = await getDocument(
      context,
      session,
      request,
    );
    const reportRows = createProgressCounter(
      options,
      countEntries(summary.statements),
    );
    const attachments = [];
    for (const statement of summary.statements) {
      const attachment = createAttachment(
        summary,
        statement.ledger,
        'csv',
        outputDirectory,
      );
      const currency = getCurrency(statement.ledger.currency);
      await fileSystem.writeText(attachment.path, CSV_PREAMBLE);
      await forEachRowChunk(session.repository, statement, async rows => {
        const records = rows.map(row => serializeCsvRow(row, currency));
        await fileSystem.appendText(attachment.path, records.join(''));
        await reportRows(rows.length);
      });
      attachments.push(attachment);
    }
    return {exportDocument, attachments};
  });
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

/** Lays out and renders after the storage lock is released. */
async function writePdfFile(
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

/** One PDF with a section for each ledger, or one CSV for each ledger. */
export const FILE_WRITERS = {pdf: writePdfFile, csv: writeCsvFiles};
