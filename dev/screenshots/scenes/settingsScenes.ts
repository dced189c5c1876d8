import type {Page} from '@playwright/test';
import {
  createSampleBackup,
  rewriteManifest,
  SAMPLE_BACKUP_DATE,
} from '../../samples/sampleBackup';
import {defineScene, pressButton, waitForText} from '../scene';

/** Opens Restore from the Files screen, and picks a backup of `sampleName` after `transformZip`. */
function chooseBackup(
  sampleName: string,
  transformZip = (zipBytes: Uint8Array) => zipBytes,
) {
  return async (page: Page) => {
    const zipBytes = transformZip(await createSampleBackup(sampleName));
    await pressButton(page, 'Settings');
    await pressButton(page, /^Restore from a backup, /);
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose a backup');
    await (
      await fileChooser
    ).setFiles({
      name: `counterfoil-backup-${SAMPLE_BACKUP_DATE}.zip`,
      mimeType: 'application/zip',
      buffer: Buffer.from(zipBytes),
    });
  };
}

function overrideManifest(fields: object) {
  return (zipBytes: Uint8Array) =>
    rewriteManifest(zipBytes, manifest => Object.assign(manifest, fields));
}

function postponeOpeningDates(zipBytes: Uint8Array): Uint8Array {
  return rewriteManifest(zipBytes, ({files}) => {
    for (const ledger of files.flatMap(file => file.ledgers)) {
      ledger.openingDate = SAMPLE_BACKUP_DATE;
    }
  });
}

/** Adds Android's save dialog to the preview. */
function reloadWithSaveDialog(page: Page) {
  return page.goto(`${page.url()}&saveDialog`);
}

const waitForPreview = waitForText('Files to add');
const waitForRefusal = waitForText('Choose another file');

export const SETTINGS_SCENES = [
  defineScene('settings', 'studio', 'Settings', waitForText('3 files')),
  defineScene(
    'settings-empty',
    undefined,
    'Settings',
    waitForText('No files to back up yet'),
  ),
  defineScene(
    'settings-save-dialog',
    'studio',
    reloadWithSaveDialog,
    'Settings',
    waitForText('3 files'),
  ),
  defineScene('settings-currency', 'studio', 'Settings', /^Default currency/),
  defineScene('settings-date-format', 'studio', 'Settings', /^Date format/),
  defineScene(
    'restore-start',
    undefined,
    'Restore from a backup',
    waitForText('Choose a backup'),
  ),
  defineScene('restore', undefined, chooseBackup('studio'), waitForPreview),
  defineScene(
    'restore-copies',
    'studio',
    chooseBackup('studio'),
    waitForPreview,
  ),
  defineScene(
    'restore-extreme',
    'extreme',
    chooseBackup('extreme'),
    waitForPreview,
  ),
  defineScene(
    'restore-truncated',
    undefined,
    chooseBackup('studio', zipBytes => zipBytes.subarray(0, 1000)),
    waitForRefusal,
  ),
  defineScene(
    'restore-foreign',
    undefined,
    chooseBackup('studio', overrideManifest({format: 'another-app'})),
    waitForRefusal,
  ),
  defineScene(
    'restore-newer',
    undefined,
    chooseBackup('studio', overrideManifest({version: 999})),
    waitForRefusal,
  ),
  defineScene(
    'restore-damaged',
    undefined,
    chooseBackup('extreme', postponeOpeningDates),
    waitForRefusal,
  ),
  defineScene(
    'recovery-corrupt',
    'corrupt',
    waitForText('Share the data file'),
  ),
  defineScene('recovery-full', 'full', waitForText('Try again')),
  defineScene(
    'recovery-newer',
    'newer',
    reloadWithSaveDialog,
    waitForText('Share the data file'),
  ),
];
