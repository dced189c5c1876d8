/** Runs the import preview without a screen, for inspect:csv, the benchmark and tests. */
import {importing} from '../src/i18n/en/importing';
import {
  buildPreview,
  parseCsv,
  type CsvPreview,
  type PreviewChoices,
} from '../src/services/import/csvPreview';

export async function previewCsvBytes(
  bytes: Uint8Array,
  currencyCode: string,
  choices: PreviewChoices = {},
): Promise<CsvPreview> {
  return buildPreview(await parseCsv(bytes, choices.encoding), {
    ...choices,
    currencyCode,
    fallbackDescription: importing.noDescription,
  });
}

export function summarizePreview({rows, totals, balances, errors}: CsvPreview) {
  return {
    entryCount: rows.length,
    netMinor: totals.depositsMinor - totals.paymentsMinor,
    firstDate: rows[0]?.fields.date ?? null,
    lastDate: rows.at(-1)?.fields.date ?? null,
    openingBalanceMinor: balances.openingBalanceMinor ?? null,
    errorLineNumbers: errors.map(error => error.lineNumber),
    descriptions: rows.map(row => row.fields.description),
  };
}
