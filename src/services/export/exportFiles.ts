/** What the CSV and PDF writers share. An export's figures and rows come from one read, and so from one state. */
import {calculateRunningBalances, type LedgerRow} from '../../domain/balances';
import type {ExportDocument} from '../../domain/export/exportDocument';
import {buildExportFileName} from '../../domain/export/exportFileNames';
import type {ExportPresentation} from '../../domain/export/presentation';
import {
  type ExportSelection,
  type LedgerStatement,
} from '../../domain/export/statement';
import type {ExportFormat, Ledger} from '../../domain/model';
import type {Attachment} from '../../ports/delivery';
import type {LedgerRepository} from '../../ports/ledgerRepository';
import type {StorageSession} from '../../ports/storage';
import {forEachEntryPage} from '../recordReads';
import {getToday, type ServiceContext} from '../serviceContext';
import {getSettings} from '../settings';
import {type TaskOptions} from '../tasks';
import {getExportSummary, type ExportSummary} from './exportSummary';

const MIME_TYPES = {pdf: 'application/pdf', csv: 'text/csv'};

export interface ExportRequest extends ExportSelection {
  format: ExportFormat;
  presentation: ExportPresentation;
}

export interface WriteOptions extends TaskOptions {
  /** Called when the platform starts to convert the PDF, for which it reports no progress. */
  onRenderStart?(): void;
}

export interface WrittenExport {
  exportDocument: ExportDocument;
  attachments: Attachment[];
}

export async function getDocument(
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

export function createAttachment(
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

export function forEachRowChunk(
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
