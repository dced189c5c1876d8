import {buildMailBody} from '../../domain/export/exportDocument';
import type {ExportFormat} from '../../domain/model';
import type {
  MailMessage,
  MailOutcome,
  SaveOutcome,
  ShareOutcome,
} from '../../ports/delivery';
import type {ServiceContext} from '../serviceContext';
import {readSettings, updateSettings} from '../settings';
import {reportProgress} from '../tasks';
import {runInTemporaryDirectory} from '../temporaryFiles';
import type {ExportRequest, WriteOptions} from './exportFiles';
import {writeCsvFiles} from './writeCsvFiles';
import {writePdfFile} from './writePdfFile';

const FILE_WRITERS = {pdf: writePdfFile, csv: writeCsvFiles};

export type ExportDestination = 'mail' | 'share' | 'save';

export interface ExportResult {
  /** 'share' also when mail was requested and is unavailable. */
  destination: ExportDestination;
  outcome: Exclude<MailOutcome, 'unavailable'> | ShareOutcome | SaveOutcome;
}

interface ExportOptions extends WriteOptions {
  /** Called when the files are complete, before the composer, share sheet or save dialog opens. */
  onDeliveryStart?(): void;
  /** Called before the share sheet opens in place of the composer. */
  onMailUnavailable?(): void;
}

/** Never rejects, so that a failed settings write does not prevent the export. */
async function saveExportFormat(
  context: ServiceContext,
  exportFormat: ExportFormat,
): Promise<void> {
  try {
    if ((await readSettings(context)).exportFormat !== exportFormat) {
      await updateSettings(context, {exportFormat});
    }
  } catch {
    // The next export starts with the previous format.
  }
}

async function deliverMessage(
  context: ServiceContext,
  message: MailMessage,
  destination: ExportDestination,
  options: ExportOptions,
): Promise<ExportResult> {
  const {mailComposer, fileSharer, fileSaver} = context;
  const {attachments, subject} = message;
  switch (destination) {
    case 'mail': {
      const outcome = await mailComposer.composeMail(message);
      if (outcome !== 'unavailable') {
        return {destination, outcome};
      }
      options.onMailUnavailable?.();
      return deliverMessage(context, message, 'share', options);
    }
    case 'share':
      return {
        destination,
        outcome: await fileSharer.shareFiles(attachments, subject),
      };
    case 'save': {
      const [attachment] = attachments;
      if (!fileSaver || !attachment || attachments.length > 1) {
        throw new Error(
          `destination "save" requires context.fileSaver and 1 file, received ${attachments.length}`,
        );
      }
      return {destination, outcome: await fileSaver.saveFile(attachment)};
    }
  }
}

/**
 * Writes the export to a temporary directory and hands it to `destination`.
 * Rejects with `TaskCancelledError` when `options.signal` aborts before delivery.
 */
export async function exportLedgers(
  context: ServiceContext,
  request: ExportRequest,
  destination: ExportDestination,
  options: ExportOptions = {},
): Promise<ExportResult> {
  await saveExportFormat(context, request.format);
  let finalDestination = destination;
  const outcome = await runInTemporaryDirectory(context, async directory => {
    const writeFiles = FILE_WRITERS[request.format];
    const {exportDocument, attachments} = await writeFiles(
      context,
      request,
      directory,
      options,
    );
    await reportProgress(options, 1);
    options.onDeliveryStart?.();
    const message = {
      subject: exportDocument.subject,
      body: buildMailBody(exportDocument),
      attachments,
    };
    const result = await deliverMessage(context, message, destination, options);
    finalDestination = result.destination;
    return result.outcome;
  });
  return {destination: finalDestination, outcome};
}
