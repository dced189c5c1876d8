import type {Page} from '@playwright/test';
import {defineScene, fillField, openFile, waitForText} from '../scene';
import {swipeRowLeft} from '../swipeRow';

const getLastRow = (page: Page) => page.getByRole('button', {name: /^Row 67,/});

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
    page => getLastRow(page).click({delay: 700}),
    waitForText('Move up'),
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
