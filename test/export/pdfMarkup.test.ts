import {US_LOCALE} from '../../dev/fakes/fakeDevice';
import {seedFile} from '../../dev/samples/seedFile';
import {
  buildEntry,
  createSeededContext,
  createTestContext,
} from '../support/testDevice';
import {buildEntries, exportToText, runExport} from './exportSupport';

describe('PDF export', () => {
  test.each([
    ['US', {widthPoints: 612, heightPoints: 792}],
    ['IN', {widthPoints: 595, heightPoints: 841}],
  ])('uses the paper of region %s', async (regionCode, expectedPaperSize) => {
    const seeded = await createSeededContext([{}], {
      locale: {...US_LOCALE, regionCode},
    });
    const renderPdf = jest.spyOn(seeded.context.pdfRenderer, 'renderPdf');

    await runExport(seeded, {format: 'pdf'});

    expect(renderPdf.mock.calls[0][0].paperSize).toEqual(expectedPaperSize);
  });

  test('uses the separators and date format of the device', async () => {
    const locale = {
      regionCode: 'DE',
      currencyCode: 'EUR',
      decimalSeparator: ',',
      groupingSeparator: '.',
    };
    const seeded = await createSeededContext(
      [{currency: 'EUR', entries: [buildEntry({amountMinor: 123_450})]}],
      {locale},
    );

    expect(await exportToText(seeded, {format: 'pdf'})).toMatch(
      />18 Mar 2027<.*>€1\.234,50</,
    );
  });

  test('escapes <script> in every text that the user typed', async () => {
    const text = '<script>';
    const entries = buildEntries(40, {
      reference: text,
      description: text,
      category: text,
      memo: text,
    });
    const context = await createTestContext();
    const {ledgers} = await seedFile(context, text, [{name: text, entries}]);

    const html = await exportToText(
      {context, ledger: ledgers[0]},
      {format: 'pdf'},
    );

    expect(html).toContain('&#60;script&#62;');
    expect(html).not.toContain('<script');
  });

  test('keeps the line breaks of a memo', async () => {
    const seeded = await createSeededContext([
      {entries: [buildEntry({memo: 'a\r\nb\n\nc'})]},
    ]);

    expect(await exportToText(seeded, {format: 'pdf'})).toContain(
      '>Memo: a\nb\nc<',
    );
  });

  test('joins a memo of more than 15 lines', async () => {
    const memo = Array(16).fill('a').join('\n');
    const seeded = await createSeededContext([{entries: [buildEntry({memo})]}]);

    expect(await exportToText(seeded, {format: 'pdf'})).toMatch(
      />Memo: a( · a){15}</,
    );
  });

  test('starts a later page with the last balance of the page before', async () => {
    const seeded = await createSeededContext([{entries: buildEntries(40)}]);

    const [, firstPage, secondPage] = (
      await exportToText(seeded, {format: 'pdf'})
    ).split('<section');

    expect(firstPage.match(/−\$[\d.]+/g).at(-1)).toBe('−$270.00');
    expect(secondPage.match(/Brought forward.*?(−\$[\d.]+)/)[1]).toBe(
      '−$270.00',
    );
  });

  test('moves the last entry to the next page when the totals do not fit below it', async () => {
    const seeded = await createSeededContext([{entries: buildEntries(27)}]);

    const [, , secondPage] = (
      await exportToText(seeded, {format: 'pdf'})
    ).split('<section');

    expect(secondPage.match(/Supplies|Totals/g)).toEqual([
      'Supplies',
      'Totals',
    ]);
  });
});
