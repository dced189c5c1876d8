/** An import before it is saved: the picked file, the user's settings, and everything that follows from them. */
import {compareFiles} from '../../domain/fileSorting';
import {findCurrencyInFileName} from '../../domain/import/csvFileName';
import {listFileSummaries, type FileSummary} from '../files';
import type {ServiceContext} from '../serviceContext';
import {readSettings} from '../settings';
import {scaleProgress, type TaskOptions} from '../tasks';
import type {CsvFile} from './csvFile';
import {
  buildPreview,
  parseCsv,
  type CsvPreview,
  type ParsedCsv,
  type PreviewChoices,
} from './csvPreview';
import {readMatchPlan, type MatchPlan} from './matchPlan';

export interface ImportSettings extends PreviewChoices {
  /** Undefined for a new file. */
  fileId?: string;
  /** Undefined for a new ledger. */
  ledgerId?: string;
  /** The user's choice for a new ledger. */
  currencyCode?: string;
  /** The description of a bank row that has no text. */
  fallbackDescription: string;
}

interface DraftInputs {
  csvFile: CsvFile;
  parsedCsv: ParsedCsv;
  /** The possible destinations, last modified first. */
  files: FileSummary[];
  settings: ImportSettings;
}

export interface ImportDraft extends DraftInputs {
  /** Undefined for a new file. */
  destination: FileSummary | undefined;
  preview: CsvPreview;
  /** Undefined for a new ledger, and while the preview has a question. */
  plan: MatchPlan | undefined;
}

async function completeDraft(
  context: ServiceContext,
  inputs: DraftInputs,
  options: TaskOptions,
): Promise<ImportDraft> {
  const {csvFile, parsedCsv, files, settings} = inputs;
  const destination = files.find(({file}) => file.id === settings.fileId);
  const ledger = destination?.ledgers.find(({id}) => id === settings.ledgerId);
  const currencyCode =
    ledger?.currency ??
    settings.currencyCode ??
    findCurrencyInFileName(csvFile.name) ??
    destination?.file.defaultCurrency ??
    (await readSettings(context)).defaultCurrency;
  const preview = await buildPreview(
    parsedCsv,
    {...settings, currencyCode},
    scaleProgress(options, 0, ledger ? 0.7 : 1),
  );
  const plan =
    ledger && !preview.question
      ? await readMatchPlan(
          context,
          {ledgerId: ledger.id, rows: preview.rows},
          scaleProgress(options, 0.7, 1),
        )
      : undefined;
  return {...inputs, destination, preview, plan};
}

/**
 * `settings` name the file and ledger from which the import was opened, if any.
 * A bank's file defaults to that ledger, and the app's own export to a new one.
 */
export async function createImportDraft(
  context: ServiceContext,
  csvFile: CsvFile,
  settings: ImportSettings,
  options: TaskOptions,
): Promise<ImportDraft> {
  const parsedCsv = await parseCsv(
    csvFile.bytes,
    settings.encoding,
    scaleProgress(options, 0.02, 0.3),
  );
  const files = (await listFileSummaries(context)).sort((first, second) =>
    compareFiles(first.file, second.file, 'modified'),
  );
  const fileId = settings.fileId ?? files[0]?.file.id;
  const ledgerId = parsedCsv.table.isOwnFormat ? undefined : settings.ledgerId;
  return completeDraft(
    context,
    {csvFile, parsedCsv, files, settings: {...settings, fileId, ledgerId}},
    scaleProgress(options, 0.3, 1),
  );
}

export async function updateImportDraft(
  context: ServiceContext,
  draft: ImportDraft,
  changes: Partial<ImportSettings>,
  options: TaskOptions,
): Promise<ImportDraft> {
  const settings = {...draft.settings, ...changes};
  const parsedCsv =
    settings.encoding === draft.settings.encoding
      ? draft.parsedCsv
      : await parseCsv(
          draft.csvFile.bytes,
          settings.encoding,
          scaleProgress(options, 0, 0.3),
        );
  return completeDraft(
    context,
    {...draft, parsedCsv, settings},
    scaleProgress(options, 0.3, 1),
  );
}
