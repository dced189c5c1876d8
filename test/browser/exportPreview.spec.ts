import {expect, test} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {openFile, openPreview, pressButton} from '../../dev/screenshots/scene';
import {chooseOption} from '../../dev/screenshots/scenes/exportScenes';

test.beforeEach(async ({page, context}) => {
  await openPreview(page, {sample: 'studio'});
  await openFile(page);
  await context.setOffline(true);
  await pressButton(page, 'Export');
});

test('the mail panel shows the subject, body and attachment', async ({
  page,
}) => {
  await chooseOption('This month')(page);
  await pressButton(page, 'E-mail');

  await expect(page.getByRole('definition')).toHaveText([
    'Studio 2027 – Checking ledger',
    /Mar 1, 2027 – Mar 31, 2027, 13 entries\sClosing balance: \$2,739\.92/,
    /^Studio 2027 - Checking 2027-03-01 to 2027-03-31\.pdf/,
  ]);
});

test('the outcome picked in the mail panel reaches the app', async ({page}) => {
  await pressButton(page, 'E-mail');
  await pressButton(page, 'Save draft');

  await expect(page.getByText('E-mail saved as a draft')).toBeVisible();
});

test('Escape closes the mail panel and leaves the sheet open', async ({
  page,
}) => {
  await pressButton(page, 'E-mail');
  await page.getByRole('dialog', {name: 'New message'}).waitFor();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', {name: 'E-mail'})).toBeEnabled();
});

test('a slowly released Escape also leaves the sheet open', async ({page}) => {
  await pressButton(page, 'E-mail');
  await page.getByRole('dialog', {name: 'New message'}).waitFor();

  await page.keyboard.press('Escape', {delay: 500});

  await expect(page.getByRole('button', {name: 'E-mail'})).toBeEnabled();
});

test('sharing a CSV downloads it', async ({page}) => {
  await chooseOption('CSV')(page);
  const pendingDownload = page.waitForEvent('download');

  await pressButton(page, 'Share / Save to Files');

  const download = await pendingDownload;
  expect(download.suggestedFilename()).toBe('Studio 2027 - Checking (USD).csv');
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '2027-03-31,1045,Studio insurance,Insurance,payment,168.00,,false,2739.92\r\n',
  );
});

test('sharing a PDF shows its printable pages', async ({page}) => {
  await pressButton(page, 'Share / Save to Files');

  await expect(
    page.frameLocator('iframe').getByRole('heading', {level: 1}),
  ).toHaveText('Studio 2027');
});
