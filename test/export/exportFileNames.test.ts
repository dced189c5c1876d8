import {buildExportFileName} from '../../src/domain/export/exportFileNames';
import {SECOND_QUARTER} from './exportSupport';

function listFileNames({ledgerNames = ['Checking'], ...parts} = {}) {
  const fileLedgers = ledgerNames.map((name, index) => ({
    name,
    slot: index + 1,
    currency: 'USD',
  }));
  return fileLedgers.map(ledger =>
    buildExportFileName({
      fileName: 'Studio 2027',
      format: 'pdf',
      fileLedgers,
      ledger,
      ...parts,
    }),
  );
}

describe('buildExportFileName', () => {
  test('names a PDF after the file and the ledger', () => {
    expect(listFileNames()).toEqual(['Studio 2027 - Checking.pdf']);
  });

  test('names a PDF of all ledgers after the file', () => {
    expect(listFileNames({ledger: undefined})).toEqual(['Studio 2027.pdf']);
  });

  test('adds the currency to a CSV', () => {
    expect(listFileNames({format: 'csv'})).toEqual([
      'Studio 2027 - Checking (USD).csv',
    ]);
  });

  test('adds the selected range', () => {
    expect(listFileNames({range: SECOND_QUARTER})).toEqual([
      'Studio 2027 - Checking 2026-04-01 to 2026-06-30.pdf',
    ]);
  });

  test.each([
    ['../a/b: 100%', 'a b 100'],
    ['a\\b*c?"d"<e>|f#g', 'a b c d e f g'],
    ['.hidden', 'hidden'],
    ['a\n\u0007b', 'a b'],
    ['a\u202efdp.exe', 'a fdp.exe'],
    ['a\ud83cb', 'a b'],
    ['..', '_'],
    ['CON', '_CON'],
    ['nul.txt', '_nul.txt'],
    ['Consulting', 'Consulting'],
    ['Müller & 東京 🎨', 'Müller & 東京 🎨'],
  ])('turns the file name %j into %j', (fileName, expectedBaseName) => {
    expect(listFileNames({fileName, ledger: undefined})).toEqual([
      `${expectedBaseName}.pdf`,
    ]);
  });

  test('truncates by UTF-8 bytes, between characters', () => {
    expect(
      listFileNames({fileName: `a${'🎨'.repeat(59)}`, ledger: undefined}),
    ).toEqual([`a${'🎨'.repeat(29)}.pdf`]);
  });

  test('the longest name has 240 bytes', () => {
    const [name] = listFileNames({
      fileName: '🎨'.repeat(60),
      ledgerNames: Array(2).fill('🎨'.repeat(30)),
      format: 'csv',
      range: SECOND_QUARTER,
    });

    expect(Buffer.byteLength(name)).toBe(240);
  });

  test('numbers the ledgers when two names differ only in case', () => {
    expect(
      listFileNames({fileName: 'A', ledgerNames: ['Cash', 'cash', 'Cash 2']}),
    ).toEqual(['A - Cash 1.pdf', 'A - cash 2.pdf', 'A - Cash 2 3.pdf']);
  });

  test('numbers the ledgers when two names differ only in unsafe characters', () => {
    expect(listFileNames({fileName: 'A', ledgerNames: ['a/b', 'a:b']})).toEqual(
      ['A - a b 1.pdf', 'A - a b 2.pdf'],
    );
  });
});
