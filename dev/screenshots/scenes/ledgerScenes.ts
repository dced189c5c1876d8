import type {Page} from '@playwright/test';
import {defineScene, fillField, openFile, waitForText} from '../scene';
import {swipeRowLeft} from '../swipeRow';

const getLastRow = (page: Page) => page.getByRole('button', {name: /^Row 67,/});
const openRowMenu = (page: Page) => getLastRow(page).click({delay: 700});
const pressDialogButton = (title: string, name: string) => (page: Page) =>
  page
    .getByRole('dialog', {name: title})
    .getByRole('button', {name, exact: true})
    .click();
const REQUEST_DELETION = [
  openFile,
  openRowMenu,
  pressDialogButton('Studio insurance', 'Delete'),
  waitForText('Delete this entry?'),
];

export const LEDGER_SCENES = [
  defineScene('ledger', 'studio', openFile),
  defineScene('ledger-extreme', 'extreme', openFile),
  defineScene(
    'ledger-empty',
    undefined,
    'New file',
    fillField('Name', 'Home'),
    'Create',
    waitForText('No entries'),
  ),
  defineScene('ledger-swipe', 'studio', openFile, page =>
    swipeRowLeft(page, getLastRow(page)),
  ),
  defineScene(
    'ledger-row-menu',
    'studio',
    openFile,
    openRowMenu,
    waitForText('Move up'),
  ),
  defineScene(
    'ledger-edit',
    'studio',
    openFile,
    openRowMenu,
    pressDialogButton('Studio insurance', 'Edit'),
    waitForText('Edit entry'),
  ),
  defineScene('ledger-delete', 'studio', ...REQUEST_DELETION),
  defineScene(
    'ledger-undo',
    'studio',
    ...REQUEST_DELETION,
    pressDialogButton('Delete this entry?', 'Delete'),
    waitForText('Undo'),
  ),
  defineScene(
    'ledger-date-range',
    'studio',
    openFile,
    'Search',
    'Filters',
    page => page.getByText('Choose…').click(),
    /March 3, 2027/,
    /March 17, 2027/,
  ),
  defineScene('ledger-month', 'studio', openFile, /Go to month/),
  defineScene(
    'ledger-search',
    'studio',
    openFile,
    'Search',
    fillField('Search entries', 'invoice'),
    waitForText('8 of 67'),
  ),
  defineScene(
    'ledger-no-match',
    'studio',
    openFile,
    'Search',
    fillField('Search entries', 'yacht'),
    waitForText('No matching'),
  ),
  defineScene('ledger-filters', 'studio', openFile, 'Search', 'Filters', page =>
    page.getByRole('checkbox', {name: 'Deposits'}).click(),
  ),
  defineScene('ledger-settings', 'studio', openFile, 'Ledger settings'),
  defineScene('ledger-file-menu', 'studio', openFile, 'File options'),
];
