import fc from 'fast-check';
import {addDays, DATE_FORMATS} from '../../../src/domain/dates';
import {
  ENTRY_TYPES,
  EXPORT_FORMATS,
  FILE_SORT_ORDERS,
  MAX_LENGTH,
  THEME_PREFERENCES,
} from '../../../src/domain/model';
import {foldCase, normalizeText} from '../../../src/domain/text';
import {createEntry} from '../../../src/services/entries';
import {moveEntry} from '../../../src/services/entryOrder';
import {createFile} from '../../../src/services/files';
import {
  addLedger,
  deleteLedger,
  updateLedger,
} from '../../../src/services/ledgers';
import {updateSettings} from '../../../src/services/settings';
import {createTransfer} from '../../../src/services/transfers';

const FIRST_ENTRY_DATE = '2028-02-27';

const characterArbitrary = fc.oneof(
  fc.constantFrom(...'a ,"\'\\/=-\n\r\t\u2028\ufeffßİ𝔘🍜'),
  fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
);

function buildTextArbitrary(maxLength) {
  return fc
    .string({unit: characterArbitrary, maxLength, size: 'max'})
    .map(normalizeText);
}

function buildRequiredTextArbitrary(maxLength) {
  return buildTextArbitrary(maxLength).filter(text => text !== '');
}

const currencyArbitrary = fc.constantFrom('USD', 'INR', 'JPY', 'KWD');
const amountArbitrary = fc.integer({min: 1, max: 999_999_999});

const ledgerArbitrary = fc.record({
  name: buildRequiredTextArbitrary(MAX_LENGTH.ledgerName),
  currency: currencyArbitrary,
  openingBalanceMinor: fc.integer({min: -999_999_999, max: 999_999_999}),
  openingDate: fc
    .nat(400)
    .map(dayCount => addDays(FIRST_ENTRY_DATE, -dayCount)),
});

const entryArbitrary = fc.record({
  ledgerIndex: fc.nat(4),
  fields: fc.record({
    date: fc.nat(3).map(dayCount => addDays(FIRST_ENTRY_DATE, dayCount)),
    type: fc.constantFrom(...ENTRY_TYPES),
    amountMinor: amountArbitrary,
    reference: buildTextArbitrary(MAX_LENGTH.reference),
    description: buildRequiredTextArbitrary(MAX_LENGTH.description),
    category: buildTextArbitrary(MAX_LENGTH.category),
    memo: buildTextArbitrary(MAX_LENGTH.memo),
    cleared: fc.boolean(),
  }),
  counterpartAmountMinor: fc.option(amountArbitrary, {freq: 2}),
  importFingerprint: fc.option(buildTextArbitrary(40), {freq: 2}),
  isMovedUp: fc.boolean(),
});

const fileArbitrary = fc.record({
  name: buildRequiredTextArbitrary(MAX_LENGTH.fileName),
  defaultCurrency: currencyArbitrary,
  ledgers: fc.array(ledgerArbitrary, {minLength: 1, maxLength: 5}),
  entries: fc.array(entryArbitrary, {maxLength: 12}),
  isFirstLedgerDeleted: fc.boolean(),
});

export const databaseArbitrary = fc.record({
  settings: fc.record({
    defaultCurrency: currencyArbitrary,
    dateFormat: fc.constantFrom(...DATE_FORMATS),
    theme: fc.constantFrom(...THEME_PREFERENCES),
    sortFilesBy: fc.constantFrom(...FILE_SORT_ORDERS),
    exportFormat: fc.constantFrom(...EXPORT_FORMATS),
  }),
  files: fc.uniqueArray(fileArbitrary, {
    maxLength: 3,
    selector: file => foldCase(file.name),
  }),
});

async function storeEntry(context, ledgerIds, entrySeed) {
  const {ledgerIndex, fields, counterpartAmountMinor, importFingerprint} =
    entrySeed;
  const ledgerId = ledgerIds[ledgerIndex % ledgerIds.length];
  const entry =
    counterpartAmountMinor && ledgerIds.length > 1
      ? await createTransfer(context, ledgerId, fields, {
          ledgerId: ledgerIds[(ledgerIndex + 1) % ledgerIds.length],
          description: 'Transfer',
          amountMinor: counterpartAmountMinor,
        })
      : await createEntry(context, ledgerId, fields);
  await context.storage.runInTransaction(({repository}) =>
    repository.updateEntry({...entry, importFingerprint}),
  );
  if (entrySeed.isMovedUp) {
    await moveEntry(context, entry.id, 'up');
  }
}

async function storeFile(context, fileSeed) {
  const [firstLedgerFields, ...otherLedgerFields] = fileSeed.ledgers;
  const {file, ledger} = await createFile(context, fileSeed);
  await updateLedger(context, ledger.id, firstLedgerFields);
  const ledgerIds = [ledger.id];
  for (const fields of otherLedgerFields) {
    ledgerIds.push((await addLedger(context, file.id, fields)).id);
  }
  for (const entrySeed of fileSeed.entries) {
    await storeEntry(context, ledgerIds, entrySeed);
  }
  if (fileSeed.isFirstLedgerDeleted && ledgerIds.length > 1) {
    await deleteLedger(context, ledger.id);
  }
}

/** Stores a value of `databaseArbitrary` through the services, with a distinct timestamp for each write. */
export async function storeDatabase(context, {settings, files}) {
  let timeMs = context.getCurrentTime().getTime();
  const advancingContext = {
    ...context,
    getCurrentTime: () => new Date((timeMs += 1001)),
  };
  await updateSettings(context, settings);
  for (const fileSeed of files) {
    await storeFile(advancingContext, fileSeed);
  }
}
