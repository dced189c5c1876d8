import type {Page} from '@playwright/test';
import * as samples from '../../samples/csvSamples';
import {generateEntries} from '../../samples/generateEntries';
import {defineScene, openFile, pressButton, waitForText} from '../scene';

async function openImport(page: Page) {
  await pressButton(page, 'File options');
  await pressButton(page, 'Import CSV');
}

function chooseCsv(name: string, content: string | Buffer) {
  return async (page: Page) => {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose a file');
    await (
      await fileChooser
    ).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(content)});
    await page.getByRole('button', {name: 'Choose another file'}).waitFor();
  };
}

function chooseLongStatement(page: Page) {
  const entries = generateEntries({
    entryCount: 5000,
    dayCount: 180,
    endDate: '2027-03-18',
    seed: 1,
  });
  return chooseCsv(
    'half-year.csv',
    samples.serializeBankStatement(entries),
  )(page);
}

function scrollToHeading(name: string | RegExp) {
  return (page: Page) =>
    page
      .getByRole('heading', {name})
      .evaluate(heading => heading.scrollIntoView());
}

/** Starts from the Import screen of the sample's first file. */
const defineImportScene: typeof defineScene = (name, sample, ...steps) =>
  defineScene(name, sample, openFile, openImport, ...steps);

const chooseStatement = chooseCsv(
  'checking-march.csv',
  samples.CHECKING_STATEMENT,
);
const chooseExport = chooseCsv('savings-2026.csv', samples.EXPORT_WITH_ERRORS);
const chooseExtremeStatement = chooseCsv(
  `${'worldwide-manufacturing-'.repeat(4)}2027.csv`,
  samples.EXTREME_STATEMENT,
);

export const IMPORT_SCENES = [
  defineImportScene('import', 'studio', chooseStatement),
  defineImportScene(
    'import-start',
    'studio',
    waitForText('Bring in a CSV file'),
  ),
  defineImportScene(
    'import-refused',
    'studio',
    chooseCsv('statement.pdf', '%PDF-1.7'),
  ),
  defineImportScene('import-own-format', 'studio', chooseExport),
  defineImportScene(
    'import-errors',
    'studio',
    chooseExport,
    scrollToHeading(/^Rows with errors/),
  ),
  defineScene(
    'import-new-file',
    undefined,
    'More options',
    'Import CSV',
    chooseStatement,
  ),
  defineImportScene(
    'import-destination',
    'studio',
    chooseStatement,
    /^Import into/,
  ),
  defineImportScene(
    'import-overruled',
    'studio',
    chooseStatement,
    page => page.getByRole('checkbox', {name: /BRISTLE/}).click(),
    scrollToHeading(/^Matched/),
  ),
  defineImportScene(
    'import-repeated',
    'studio',
    chooseStatement,
    /^Add 3/,
    openImport,
    chooseStatement,
  ),
  defineImportScene(
    'import-early-rows',
    'studio',
    chooseCsv('checking.csv', samples.EARLY_STATEMENT),
  ),
  defineImportScene(
    'import-columns',
    'studio',
    chooseStatement,
    scrollToHeading('How the file was read'),
  ),
  defineImportScene(
    'import-column-role',
    'studio',
    chooseStatement,
    /^Check Number/,
  ),
  defineImportScene(
    'import-card',
    'studio',
    chooseCsv('card.csv', samples.CARD_STATEMENT),
  ),
  defineImportScene(
    'import-confirm-signs',
    'studio',
    chooseCsv('card.csv', samples.CARD_STATEMENT),
    'Import 4 rows',
  ),
  defineImportScene(
    'import-all-rows',
    'studio',
    chooseLongStatement,
    /^Show all \d,\d{3}/,
  ),
  defineImportScene(
    'import-ask-encoding',
    'studio',
    chooseCsv(
      'konto.csv',
      Buffer.from('Datum;Text;Betrag\n15.03.2027;Café Müller;-4,70', 'latin1'),
    ),
  ),
  defineImportScene(
    'import-ask-date',
    'studio',
    chooseCsv('current-account.csv', samples.AMBIGUOUS_DATES),
  ),
  defineImportScene(
    'import-ask-decimal',
    'studio',
    chooseCsv('workshop.csv', samples.AMBIGUOUS_AMOUNTS),
  ),
  defineImportScene(
    'import-ask-marker',
    'studio',
    chooseCsv('konto.csv', samples.UNKNOWN_MARKERS),
  ),
  defineImportScene(
    'import-ask-columns',
    'studio',
    chooseCsv('download.csv', samples.UNNAMED_COLUMNS),
  ),
  defineImportScene('import-full-file', 'extreme', chooseExport),
  defineImportScene('import-extreme', 'extreme', chooseExtremeStatement),
  defineImportScene(
    'import-extreme-rows',
    'extreme',
    chooseExtremeStatement,
    scrollToHeading(/^Matched/),
  ),
];
