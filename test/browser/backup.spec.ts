import {readFile} from 'node:fs/promises';
import {expect, test} from '@playwright/test';
import {unzipSync} from 'fflate';
import {openPreview, pressButton} from '../../dev/screenshots/scene';

function getFileCards(page) {
  return page.getByRole('button', {name: /Modified/});
}

async function downloadBackup(page) {
  await pressButton(page, 'Settings');
  const download = page.waitForEvent('download');
  await pressButton(page, /^Back up all files/);
  return download;
}

async function restoreDownload(page, download) {
  await pressButton(page, 'Restore from a backup');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a backup');
  await (await fileChooser).setFiles(await download.path());
  await pressButton(page, 'Restore 3 files');
  await page.getByText('3 files restored').waitFor();
}

test.beforeEach(async ({page}) => {
  await openPreview(page, {sample: 'studio'});
  await expect(getFileCards(page)).toHaveCount(3);
});

test('a backup is a zip with a manifest and the chunks of each ledger', async ({
  page,
}) => {
  const download = await downloadBackup(page);

  const members = unzipSync(await readFile(await download.path()));

  expect(Object.keys(members)).toEqual([
    'manifest.json',
    'entries-1-1-1.json',
    'entries-2-1-1.json',
    'entries-3-1-1.json',
    'entries-3-2-1.json',
    'entries-3-3-1.json',
  ]);
});

test('an empty app restores a backup and has the same files after a reload', async ({
  page,
}) => {
  const expectedCardTexts = await getFileCards(page).allTextContents();
  const download = await downloadBackup(page);
  await openPreview(page);

  await restoreDownload(page, download);
  await page.reload();

  await expect(getFileCards(page)).toHaveText(expectedCardTexts);
});
