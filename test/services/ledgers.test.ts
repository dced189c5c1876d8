import {createEntry} from '../../src/services/entries';
import {readFileOutline} from '../../src/services/files';
import {
  addLedger,
  clearLedgerEntries,
  deleteLedger,
  updateLedger,
} from '../../src/services/ledgers';
import {buildEntry, createSeededContext, readView} from '../support/testDevice';
import {
  createLedgerContext,
  expectViolation,
  listRowValues,
} from './serviceSupport';

const FIVE_LEDGERS = [{}, {}, {}, {}, {}];
const USED_LEDGER = {
  openingBalanceMinor: 10_000,
  entries: [buildEntry({date: '2027-03-03', amountMinor: 3025})],
};

describe('slots', () => {
  test('addLedger fills the lowest free slot', async () => {
    const {context, file, ledgers} = await createSeededContext(FIVE_LEDGERS);
    await deleteLedger(context, ledgers[3].id);
    await deleteLedger(context, ledgers[2].id);

    await addLedger(context, file.id);

    const outline = await readFileOutline(context, file.id);
    expect(outline.ledgers.map(({name}) => name)).toEqual([
      'Ledger 1',
      'Ledger 2',
      'Ledger 3',
      'Ledger 5',
    ]);
  });

  test('addLedger rejects a sixth ledger', async () => {
    const {context, file} = await createSeededContext(FIVE_LEDGERS);

    await expectViolation(addLedger(context, file.id), {code: 'ledgerLimit'});
  });

  test('deleteLedger rejects the last ledger', async () => {
    const {context, ledger} = await createLedgerContext();

    await expectViolation(deleteLedger(context, ledger.id), {
      code: 'lastLedger',
    });
  });
});

describe('currency change', () => {
  test('with entries, converts no amount', async () => {
    const {context, ledger} = await createLedgerContext(USED_LEDGER);

    await updateLedger(context, ledger.id, {...ledger, currency: 'EUR'});

    expect(await readView(context, ledger.id)).toMatchObject({
      ledger: {currency: 'EUR'},
      currentBalanceMinor: 6975,
    });
  });

  test.each(['JPY', 'KWD'])(
    'with entries, rejects USD to %s',
    async currency => {
      const {context, ledger} = await createLedgerContext(USED_LEDGER);

      await expectViolation(
        updateLedger(context, ledger.id, {...ledger, currency}),
        {code: 'currencyNeedsEmptyLedger'},
      );
    },
  );

  test('after the entries are cleared, accepts other minor digits', async () => {
    const {context, ledger} = await createLedgerContext(USED_LEDGER);
    await clearLedgerEntries(context, ledger.id);

    await updateLedger(context, ledger.id, {
      ...ledger,
      currency: 'JPY',
      openingBalanceMinor: 100,
    });

    expect(await readView(context, ledger.id)).toMatchObject({
      ledger: {currency: 'JPY'},
      currentBalanceMinor: 100,
    });
  });

  test('rejects an unknown currency', async () => {
    const {context, ledger} = await createLedgerContext(USED_LEDGER);

    await expectViolation(
      updateLedger(context, ledger.id, {...ledger, currency: 'XXX'}),
      {code: 'unknownCurrency'},
    );
  });
});

describe('opening date', () => {
  test('may equal the date of the first entry', async () => {
    const {context, ledger} = await createLedgerContext(USED_LEDGER);

    await updateLedger(context, ledger.id, {
      ...ledger,
      openingDate: '2027-03-03',
    });

    expect((await readView(context, ledger.id)).ledger.openingDate).toBe(
      '2027-03-03',
    );
  });

  test('cannot follow the first entry', async () => {
    const {context, ledger} = await createLedgerContext(USED_LEDGER);

    await expectViolation(
      updateLedger(context, ledger.id, {...ledger, openingDate: '2027-03-04'}),
      {
        code: 'afterFirstEntry',
        firstEntryDate: '2027-03-03',
      },
    );
  });

  test('is named in the rejection of an earlier entry', async () => {
    const {context, ledger} = await createLedgerContext();

    await expectViolation(
      createEntry(context, ledger.id, buildEntry({date: '2026-12-31'})),
      {
        code: 'beforeOpeningDate',
        ledger: {openingDate: '2027-01-01'},
      },
    );
  });
});

test('a new opening balance changes the running balances', async () => {
  const {context, ledger} = await createLedgerContext(USED_LEDGER);

  await updateLedger(context, ledger.id, {
    ...ledger,
    openingBalanceMinor: -1000,
  });

  expect(await listRowValues(context, ledger, 'runningBalanceMinor')).toEqual([
    -4025,
  ]);
});

test('clearLedgerEntries returns the ledger to its opening balance', async () => {
  const {context, ledger} = await createLedgerContext(USED_LEDGER);

  await clearLedgerEntries(context, ledger.id);

  expect(await readView(context, ledger.id)).toMatchObject({
    currentBalanceMinor: 10_000,
    rowWindow: {rows: []},
  });
});
