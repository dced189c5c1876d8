import {expect, test} from '@playwright/test';
import {buildGeneratedLedger} from '../../dev/samples/largeSample';
import {MAX_LENGTH} from '../../src/domain/model';
import {QUARTER_LEDGER} from '../export/exportSupport';
import {
  COLUMN_HEADER,
  listOverflowingTexts,
  loadMarkup,
  printPages,
} from '../export/printedPdf';
import {buildEntry, TODAY} from '../support/testDevice';

const PAPERS = [
  {name: 'A4', regionCode: 'DE', width: 595, height: 842},
  {name: 'Letter', regionCode: 'US', width: 612, height: 792},
];

const TEXT_SAMPLES = {
  'wide letters': 'W',
  'wide words': 'WWWWW MMMMMM ',
  'hyphenated words': 'Warehousemen-',
  CJK: '株式会社東京商事、請求書。',
  Cyrillic: 'ЖЩШ Мышь Южно ',
  Tamil: 'ஔவையார் கணக்கு ',
  emoji: '🎨',
  'a line break after every letter': 'a\n',
  'a dozen lines': 'Paid in full by bank transfer, thank you\n',
};

function repeatToLength(text, length) {
  return Array.from(text.repeat(length)).slice(0, length).join('').trim();
}

/** Every text field has its maximum length. Descriptions and memos start with the row number. */
function buildLongestEntries(entryCount, text) {
  return Array.from({length: entryCount}, (_, index) => {
    const prefix = `${index + 1} `;
    return buildEntry({
      reference: repeatToLength(text, MAX_LENGTH.reference),
      category: repeatToLength(text, MAX_LENGTH.category),
      description:
        prefix + repeatToLength(text, MAX_LENGTH.description - prefix.length),
      memo: prefix + repeatToLength(text, MAX_LENGTH.memo - prefix.length),
    });
  });
}

function removeSpaces(text) {
  return text.replace(/\s/g, '');
}

/** An overflowing or blank page adds a sheet that has no header, and that the page count does not include. */
function expectCompletePages(pages) {
  pages.forEach(({text}, index) => {
    expect(text).toContain(COLUMN_HEADER);
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  });
}

for (const {name: paperName, regionCode, width, height} of PAPERS) {
  test.describe(paperName, () => {
    const LONGEST_ENTRIES = buildLongestEntries(
      300,
      'Worldwide Manufacturing & Warehousing ',
    );

    test(`region ${regionCode} prints on ${width} by ${height} points`, async ({
      page,
    }) => {
      await loadMarkup(page, [QUARTER_LEDGER], {regionCode});

      const [firstPage] = await printPages(page);

      expect(Math.abs(firstPage.width - width)).toBeLessThan(1.5);
      expect(Math.abs(firstPage.height - height)).toBeLessThan(1.5);
    });

    test('each of 300 longest rows is printed once and whole', async ({
      page,
    }) => {
      await loadMarkup(page, [{entries: LONGEST_ENTRIES}], {regionCode});

      const pageTexts = (await printPages(page)).map(({text}) =>
        removeSpaces(text),
      );

      const occurrenceCounts = LONGEST_ENTRIES.map((entry, index) => {
        const balance = (10 * (index + 1)).toLocaleString('en-US');
        const rowText = removeSpaces(
          `${index + 1} Mar 18, 2027 ${entry.reference} ${entry.description} ${entry.category} $10.00 −$${balance}.00 Memo: ${entry.memo}`,
        );
        return pageTexts.join('\n').split(rowText).length - 1;
      });
      expect(occurrenceCounts).toEqual(Array(300).fill(1));
    });

    test('every page of 300 longest rows has the column header and its page number', async ({
      page,
    }) => {
      await loadMarkup(page, [{entries: LONGEST_ENTRIES}], {regionCode});

      expectCompletePages(await printPages(page));
    });

    for (const [sampleName, text] of Object.entries(TEXT_SAMPLES)) {
      test(`the longest texts of ${sampleName} stay within their pages`, async ({
        page,
      }) => {
        const ledger = {
          name: repeatToLength(text, MAX_LENGTH.ledgerName),
          entries: buildLongestEntries(16, text),
        };
        await loadMarkup(page, [ledger], {
          regionCode,
          fileName: repeatToLength(text, MAX_LENGTH.fileName),
        });

        expectCompletePages(await printPages(page));
        expect(await listOverflowingTexts(page)).toEqual([]);
      });
    }

    test('an ordinary ledger fills at least 85% of each page but the last', async ({
      page,
    }) => {
      await loadMarkup(page, [buildGeneratedLedger(300, TODAY)], {regionCode});

      const fillRatios = await page
        .locator('table')
        .evaluateAll(tables =>
          tables.map(
            table =>
              (table.offsetTop + table.offsetHeight) /
              table.parentElement.querySelector('footer').offsetTop,
          ),
        );

      expect(Math.min(...fillRatios.slice(0, -1))).toBeGreaterThan(0.85);
    });

    test('an ordinary ledger stays within its pages in a much wider font', async ({
      page,
    }) => {
      await loadMarkup(page, [buildGeneratedLedger(300, TODAY)], {
        regionCode,
        fontFamily: '"DejaVu Sans", Verdana',
      });

      expectCompletePages(await printPages(page));
      expect(await listOverflowingTexts(page)).toEqual([]);
    });
  });
}

for (const {currency, amountMinor, entryCount, expectedBalance} of [
  {
    currency: 'KWD',
    amountMinor: 999_999_999_999,
    entryCount: 1,
    expectedBalance: '−KWD 999,999,999.999',
  },
  {
    currency: 'KWD',
    amountMinor: 999_999_999_999,
    entryCount: 101,
    expectedBalance: '−KWD 100,999,999,999.899',
  },
  {
    currency: 'INR',
    amountMinor: 99_999_999_999,
    entryCount: 1,
    expectedBalance: '−₹99,99,99,999.99',
  },
  {
    currency: 'INR',
    amountMinor: 99_999_999_999,
    entryCount: 101,
    expectedBalance: '−₹1,00,99,99,99,998.99',
  },
]) {
  test(`${entryCount} of the largest ${currency} payments fit their columns on A4`, async ({
    page,
  }) => {
    const entries = buildLongestEntries(entryCount, 'Wholesale Warehouse ').map(
      entry => ({...entry, amountMinor}),
    );
    await loadMarkup(page, [{currency, entries}], {regionCode: 'IN'});

    const pages = await printPages(page);

    expectCompletePages(pages);
    expect(pages.at(-1).text).toContain(`Closing balance ${expectedBalance}`);
    expect(await listOverflowingTexts(page)).toEqual([]);
  });
}

test('the widest text fits beside the largest KWD totals in all three amount columns', async ({
  page,
}) => {
  const entries = buildLongestEntries(204, 'W').map((entry, index) => ({
    ...(index % 50 === 0 ? entry : buildEntry()),
    type: index < 102 ? 'payment' : 'deposit',
    amountMinor: 999_999_999_999,
  }));
  await loadMarkup(page, [{currency: 'KWD', entries}], {
    regionCode: 'KW',
    fileName: 'W'.repeat(60),
  });

  expectCompletePages(await printPages(page));
  expect(await listOverflowingTexts(page)).toEqual([]);
});
