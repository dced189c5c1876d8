import {expect, test} from '@playwright/test';
import {QUARTER_LEDGER, SECOND_QUARTER} from '../export/exportSupport';
import {COLUMN_HEADER, loadMarkup, printPages} from '../export/printedPdf';
import {buildEntry} from '../support/testDevice';

test('a second-quarter export prints a statement that adds up', async ({
  page,
}) => {
  await loadMarkup(page, [QUARTER_LEDGER], {range: SECOND_QUARTER});

  const pages = await printPages(page);

  expect(pages.map(({text}) => text)).toEqual([
    [
      'Studio',
      'Checking · US Dollar (USD) Apr 1, 2026 – Jun 30, 2026',
      'Opening balance $150.00 Deposits $300.00 Payments $200.25 Closing balance $249.75',
      COLUMN_HEADER,
      '2 Apr 1, 2026 April rent $200.25 −$50.25',
      '3 Jun 30, 2026 June invoice $300.00 $249.75',
      'Totals $200.25 $300.00 $249.75',
      'Closing balance $249.75',
      'Exported from Counterfoil on Mar 18, 2027 Page 1 of 1',
    ].join(' '),
  ]);
});

test('each ledger starts on a new page, and the page numbers run on', async ({
  page,
}) => {
  await loadMarkup(page, [QUARTER_LEDGER, {name: 'Euros', currency: 'EUR'}]);

  const pages = await printPages(page);

  expect(pages.map(({text}) => text)).toEqual([
    expect.stringMatching(/^Studio Checking · US Dollar .* Page 1 of 2$/),
    expect.stringMatching(/^Studio Euros · Euro .* Page 2 of 2$/),
  ]);
});

for (const description of [
  'A & B <Ltd>',
  '<script>document.body.remove()</script>',
  '&amp; "quoted"',
  '₹500 advance',
  'Müller, Москва',
  '東京商事',
]) {
  test(`${description} prints as typed`, async ({page}) => {
    await loadMarkup(page, [{entries: [buildEntry({description})]}]);

    const [firstPage] = await printPages(page);

    expect(firstPage.text).toContain(description);
  });
}

test('the Content-Security-Policy blocks a script in the markup', async ({
  page,
}) => {
  await loadMarkup(page, [QUARTER_LEDGER]);

  await page.locator('body').evaluate(body => {
    const script = body.ownerDocument.createElement('script');
    script.textContent = 'document.title = "Script ran"';
    body.append(script);
  });

  await expect(page).toHaveTitle('Studio – all ledgers');
});
