import {defineScene, fillField, waitForText} from '../scene';

export const FILES_SCENES = [
  defineScene('files-empty', undefined, waitForText('No ledger files yet')),
  defineScene('files', 'studio', waitForText('Studio 2027')),
  defineScene('files-extreme', 'extreme', waitForText('5 ledgers')),
  defineScene(
    'files-new',
    'studio',
    'New file',
    fillField('Name', 'home'),
    'Create',
    waitForText('already exists'),
  ),
  defineScene('files-currency', 'studio', 'New file', /^Default currency/),
  defineScene('files-menu', 'extreme', /^Options for/),
  defineScene('files-sort', 'studio', /^Sort by/),
  defineScene('files-rename', 'studio', 'Options for Home', 'Rename'),
  defineScene('files-delete', 'studio', 'Options for Home', 'Delete'),
];
