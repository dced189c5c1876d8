import {defineScene, fillField, openFile, waitForText} from '../scene';

const OPEN_EDITOR = [openFile, 'Add entry'];
const CHOOSE_EARLY_DATE = [
  'Date, Today',
  /choose another month/,
  'Previous year',
  'May 2026',
  /May 4, 2026/,
];

export const ENTRY_SCENES = [
  defineScene(
    'entry',
    'studio',
    ...OPEN_EDITOR,
    fillField('Amount', '112.80'),
    fillField('Payee or description', 'Ci'),
  ),
  defineScene(
    'entry-errors',
    'studio',
    ...OPEN_EDITOR,
    'Save',
    waitForText('Enter an amount'),
  ),
  defineScene('entry-extreme', 'extreme', ...OPEN_EDITOR, /^Worldwide/),
  defineScene('entry-date', 'studio', ...OPEN_EDITOR, 'Date, Today'),
  defineScene(
    'entry-before-opening',
    'studio',
    ...OPEN_EDITOR,
    ...CHOOSE_EARLY_DATE,
  ),
  defineScene(
    'entry-opening-balance',
    'studio',
    ...OPEN_EDITOR,
    ...CHOOSE_EARLY_DATE,
    'Move opening date',
  ),
  defineScene(
    'entry-discard',
    'studio',
    ...OPEN_EDITOR,
    fillField('Amount', '5'),
    'Close',
  ),
  defineScene(
    'entry-transfer',
    'studio',
    ...OPEN_EDITOR,
    page => page.getByLabel('Transfer', {exact: true}).click(),
    page => page.getByRole('radio', {name: 'Euros'}).click(),
    fillField('Amount', '250.00'),
  ),
];
