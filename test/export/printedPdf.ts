/** Prints an export's markup with Chromium, and reads the PDF back. */
import {test} from '@playwright/test';
import {US_LOCALE} from '../../dev/fakes/fakeDevice';
import {seedFile} from '../../dev/samples/seedFile';
import {updateSettings} from '../../src/services/settings';
import {createTestContext} from '../support/testDevice';
import {exportToText} from './exportSupport';

export const COLUMN_HEADER =
  '# Date Ref Description Category Payment (−) Deposit (+) Cleared Balance';

/** Loads the PDF markup of all `ledgerSeeds` into `page`. `fontFamily` replaces the system font. */
export async function loadMarkup(
  page,
  ledgerSeeds,
  {
    regionCode = 'US',
    range = undefined,
    fontFamily = undefined,
    fileName = 'Studio',
  } = {},
) {
  const context = await createTestContext({locale: {...US_LOCALE, regionCode}});
  await updateSettings(context, {dateFormat: 'MMM D, YYYY'});
  const {ledgers} = await seedFile(context, fileName, ledgerSeeds);
  await page.setContent(
    await exportToText(
      {context, ledger: ledgers[0]},
      {format: 'pdf', scope: 'file', range},
    ),
  );
  if (fontFamily) {
    await page.addStyleTag({content: `body { font-family: ${fontFamily}; }`});
  }
}

/** Resolves to the size in points and the text of each printed page. The PDF stays in the test's output directory. */
export async function printPages(page) {
  const {getDocument} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const bytes = await page.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath('export.pdf'),
  });
  const pdf = await getDocument({data: new Uint8Array(bytes), verbosity: 0})
    .promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const pdfPage = await pdf.getPage(pageNumber);
    const {items} = await pdfPage.getTextContent();
    const [, , width, height] = pdfPage.view;
    const text = items
      .map(item => item.str + (item.hasEOL ? ' ' : ''))
      .join('');
    pages.push({width, height, text: text.replace(/\s+/g, ' ')});
  }
  await pdf.destroy();
  return pages;
}

/** Lists the text of every cell, figure and heading whose glyphs reach outside its box. */
export function listOverflowingTexts(page) {
  return page.locator('th, td, dd, h1, h2, p').evaluateAll(elements =>
    elements
      .filter(element => {
        const range = element.ownerDocument.createRange();
        range.selectNodeContents(element);
        const textBox = range.getBoundingClientRect();
        const box = element.getBoundingClientRect();
        return (
          textBox.width > 0 &&
          (textBox.left < box.left - 0.5 || textBox.right > box.right + 0.5)
        );
      })
      .map(element => element.textContent),
  );
}
