import fc from 'fast-check';
import {previewCsvBytes} from '../../dev/csvSummary';
import {normalizeEntryFields} from '../../src/domain/entryFields';
import {findCurrencyInFileName} from '../../src/domain/import/csvFileName';
import {MAX_LENGTH} from '../../src/domain/model';
import {normalizeText, truncateText} from '../../src/domain/text';
import {listFileSummaries} from '../../src/services/files';
import {importIntoNewLedger} from '../../src/services/import/importRows';
import {exportToMail} from '../export/exportSupport';
import {
  assertProperty,
  DATES,
  FIELD_ARBITRARIES,
} from '../properties/propertySupport';
import {createSeededContext, listStoredEntries} from '../support/testDevice';

const MAX_YEN = 999_999_999;
const FRAGMENTS = [
  ...',;|"\'=-+@\t\r\n 0é😀',
  '\r\n',
  'Total',
  'Opening balance',
  '2027-01-01',
  '1.250',
  '="1"',
];

function createTextArbitrary(maxLength) {
  const unit = fc.oneof(
    fc.constantFrom(...FRAGMENTS),
    fc.string({unit: 'grapheme', maxLength: 2}),
  );
  return fc
    .string({unit, maxLength: 6})
    .map(text => normalizeText(truncateText(text, maxLength)));
}

const ledgerArbitrary = fc.record({
  currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  openingDate: fc.constant(DATES[0]),
  openingBalanceMinor: fc.integer({min: -MAX_YEN, max: MAX_YEN}),
  entries: fc.array(
    fc.record({
      ...FIELD_ARBITRARIES,
      amountMinor: fc.oneof(
        fc.integer({min: 1, max: 99_999}),
        fc.integer({min: 1, max: MAX_YEN}),
      ),
      reference: createTextArbitrary(MAX_LENGTH.reference),
      description: createTextArbitrary(MAX_LENGTH.description).filter(
        text => text !== '',
      ),
      category: createTextArbitrary(MAX_LENGTH.category),
      memo: fc.constant(''),
    }),
    {minLength: 1, maxLength: 12},
  ),
});

async function readLedgerState(context, ledger) {
  const summaries = await listFileSummaries(context);
  return {
    entries: (await listStoredEntries(context, ledger.id)).map(
      normalizeEntryFields,
    ),
    balances: summaries.find(({file}) => file.id === ledger.fileId).balances,
  };
}

test('any ledger survives CSV export and import, with the same rows and closing balance', () =>
  assertProperty(
    ledgerArbitrary,
    async ledgerSeed => {
      const seeded = await createSeededContext([ledgerSeed]);
      const {context} = seeded;
      const [{name, bytes}] = (await exportToMail(seeded)).files;
      const currency = findCurrencyInFileName(name);

      const {question, rows, balances} = await previewCsvBytes(bytes, currency);
      const {ledger} = await importIntoNewLedger(context, {
        file: {name: 'Imported'},
        fields: {
          name: 'Copy',
          currency,
          openingBalanceMinor: balances.openingBalanceMinor,
        },
        rows,
      });

      expect(question).toBeUndefined();
      expect(await readLedgerState(context, ledger)).toEqual(
        await readLedgerState(context, seeded.ledger),
      );
      context.sqlite.close();
    },
    200,
  ));
