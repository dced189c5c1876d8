import {createI18n} from '../../src/i18n/createI18n';
import {createExportPresentation} from '../../src/screens/export/exportPresentation';
import {exportLedgers} from '../../src/services/export/exportLedgers';
import {buildEntry} from '../support/testDevice';

export const SECOND_QUARTER = {startDate: '2026-04-01', endDate: '2026-06-30'};

/** Has an entry on each side of both ends of SECOND_QUARTER. */
export const QUARTER_LEDGER = {
  name: 'Checking',
  openingBalanceMinor: 10_000,
  openingDate: '2026-01-01',
  entries: [
    buildEntry({
      date: '2026-03-31',
      description: 'March invoice',
      type: 'deposit',
      amountMinor: 5000,
    }),
    buildEntry({
      date: '2026-04-01',
      description: 'April rent',
      amountMinor: 20_025,
    }),
    buildEntry({
      date: '2026-06-30',
      description: 'June invoice',
      type: 'deposit',
      amountMinor: 30_000,
    }),
    buildEntry({
      date: '2026-07-01',
      description: 'July rent',
      amountMinor: 4000,
    }),
  ],
};

/** Exports the first ledger of a seeded context, by default as a CSV by mail. */
export function runExport(
  {context, ledger},
  {destination = 'mail', ...request} = {},
  options = {},
) {
  return exportLedgers(
    context,
    {
      ledgerId: ledger.id,
      scope: 'ledger',
      format: 'csv',
      presentation: createExportPresentation(createI18n(context.locale).t),
      ...request,
    },
    destination,
    options,
  );
}

/** Keeps the byte-order mark. */
export function decodeFile({bytes}) {
  return Buffer.from(bytes).toString('utf8');
}

/** Resolves to what the mail composer received. */
export async function exportToMail(seeded, request = {}) {
  await runExport(seeded, request);
  return seeded.context.mailComposer.deliveries.at(-1);
}

/** Resolves to the text of the first attachment: the CSV, or the markup of the PDF. */
export async function exportToText(seeded, request = {}) {
  const {files} = await exportToMail(seeded, request);
  return decodeFile(files[0]);
}

/** Precondition: no cell holds a CRLF. */
export function listCsvRecords(csvText) {
  return csvText.split('\r\n').slice(1, -1);
}

export function buildEntries(entryCount, overrides = {}) {
  return Array.from({length: entryCount}, () => buildEntry(overrides));
}
