import type {Page} from '@playwright/test';
import {defineScene, openFile, waitForText} from '../scene';

export function chooseOption(name: string) {
  return (page: Page) => page.getByRole('radio', {name, exact: true}).click();
}

/** Reloads with one of the URL parameters of dev/preview/previewDelivery.ts. */
function reloadWithParameter(parameter: string) {
  return (page: Page) => page.goto(`${page.url()}&${parameter}`);
}

const OPEN_SHEET = [openFile, 'Export', waitForText(/closing balance/)];
const OPEN_COMPOSER = [
  ...OPEN_SHEET,
  chooseOption('This month'),
  'E-mail',
  waitForText('New message'),
];

export const EXPORT_SCENES = [
  defineScene('export', 'studio', ...OPEN_SHEET, chooseOption('This month')),
  defineScene(
    'export-csv',
    'studio',
    ...OPEN_SHEET,
    chooseOption('CSV'),
    chooseOption('All ledgers'),
    waitForText(/leaves out your memos/),
  ),
  defineScene(
    'export-empty',
    'studio',
    page => openFile(page, 'Home'),
    'Export',
    chooseOption('Last year'),
    waitForText(/No entries for these dates/),
  ),
  defineScene(
    'export-extreme',
    'extreme',
    ...OPEN_SHEET,
    chooseOption('This quarter'),
  ),
  defineScene(
    'export-save-dialog',
    'studio',
    reloadWithParameter('saveDialog'),
    ...OPEN_SHEET,
  ),
  defineScene(
    'export-row-limit',
    'large',
    page => openFile(page, '100,000'),
    'Export',
    waitForText(/A PDF holds up to/),
  ),
  defineScene(
    'export-progress',
    'studio',
    reloadWithParameter('pdfFault=stall'),
    ...OPEN_SHEET,
    'E-mail',
    waitForText(/Creating the PDF/),
  ),
  defineScene(
    'export-failed',
    'studio',
    reloadWithParameter('pdfFault=error'),
    ...OPEN_SHEET,
    'E-mail',
    waitForText("Couldn't export"),
  ),
  defineScene(
    'export-mail-opened',
    'studio',
    ...OPEN_COMPOSER,
    'Opened (Android)',
    waitForText('Opened in your mail app'),
  ),
  defineScene(
    'export-mail-unavailable',
    'studio',
    ...OPEN_COMPOSER,
    'No mail account',
    'Done',
    waitForText('Export shared'),
  ),
  defineScene(
    'export-mail-failed',
    'studio',
    ...OPEN_COMPOSER,
    'Fail to send',
    waitForText("Couldn't send"),
  ),
  defineScene('export-preview-mail', 'studio', ...OPEN_COMPOSER),
  defineScene(
    'export-preview-pages',
    'studio',
    ...OPEN_COMPOSER,
    /View$/,
    page => page.frameLocator('iframe').getByText('Page 1 of 1').waitFor(),
  ),
];
