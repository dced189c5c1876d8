import type {Page} from '@playwright/test';
import {
  defineScene,
  fillField,
  openFile,
  pressButton,
  waitForText,
} from '../scene';

const waitForCharts = (page: Page) =>
  page
    .getByRole('img', {name: /^Balance over time/})
    .locator('svg')
    .waitFor();

/** Opens the reports of the first file's active ledger. */
export async function openReports(page: Page) {
  await openFile(page);
  await pressButton(page, 'Reports');
  await waitForCharts(page);
}

const chooseOption = (name: string) => (page: Page) =>
  page.getByRole('radio', {name, exact: true}).click();
const openTab = (name: string) => (page: Page) =>
  page.getByRole('tab', {name}).click();

export const REPORTS_SCENES = [
  defineScene('reports', 'studio', openReports),
  defineScene(
    'reports-year',
    'studio',
    openReports,
    chooseOption('Year'),
    waitForText('No category'),
  ),
  defineScene(
    'reports-balance',
    'studio',
    openReports,
    chooseOption('In'),
    'Show as a table',
    page =>
      page.getByText(/^High/).evaluate(element => element.scrollIntoView()),
  ),
  defineScene(
    'reports-category',
    'studio',
    openReports,
    /^Utilities,/,
    waitForText('March 2027 · 2 entries'),
  ),
  defineScene(
    'reports-no-spending',
    'studio',
    openFile,
    openTab('Savings'),
    'Reports',
    waitForText('No money went out'),
    waitForCharts,
  ),
  defineScene(
    'reports-empty-period',
    'studio',
    openReports,
    'Next month',
    waitForText('No entries in April 2027'),
  ),
  defineScene(
    'reports-empty',
    undefined,
    'New file',
    fillField('Name', 'Home'),
    'Create',
    'Reports',
    waitForText('Nothing to report yet'),
  ),
  defineScene('reports-extreme', 'extreme', openReports),
  defineScene(
    'reports-calendar',
    'studio',
    openReports,
    openTab('Calendar'),
    /^Wednesday, March 10,/,
    waitForText('Net +$3,425.00'),
  ),
  defineScene(
    'reports-calendar-empty-day',
    'studio',
    openReports,
    openTab('Calendar'),
    waitForText('No entries on this day'),
  ),
  defineScene(
    'reports-calendar-extreme',
    'extreme',
    openReports,
    openTab('Calendar'),
    waitForText('Thursday, Mar 18'),
  ),
];
