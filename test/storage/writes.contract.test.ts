import {ConstraintError} from '../../src/ports/storageErrors';
import {
  buildStoredEntry,
  createContractStorage,
  FILE,
  IMPLEMENTATIONS,
  LEDGER,
  listIds,
  OTHER_LEDGER,
} from './contractSupport';
import {readStoredState} from './storedState';

const ENTRY = buildStoredEntry('entry');
const OTHER_ENTRY = buildStoredEntry('otherEntry', {ledgerId: OTHER_LEDGER.id});
const SETTINGS = {
  defaultCurrency: 'INR',
  dateFormat: 'DD/MM/YYYY',
  theme: 'dark',
  sortFilesBy: 'name',
  exportFormat: 'csv',
};

describe.each(IMPLEMENTATIONS)('%s repository', implementation => {
  let storage;
  let repository;

  beforeEach(async () => {
    ({storage, repository} = await createContractStorage(implementation, [
      ENTRY,
      OTHER_ENTRY,
    ]));
  });

  test('updateFile stores every field', async () => {
    const file = {
      ...FILE,
      name: 'Home',
      defaultCurrency: 'EUR',
      updatedAt: '2027-04-01T00:00:00.000Z',
    };

    await repository.updateFile(file);

    expect(await repository.findFile(FILE.id)).toEqual(file);
  });

  test('updateLedger stores every field', async () => {
    const ledger = {
      ...LEDGER,
      name: 'Cash',
      currency: 'KWD',
      openingBalanceMinor: -999_999_999_999,
      openingDate: '2020-02-29',
    };

    await repository.updateLedger(ledger);

    expect(await repository.findLedger(LEDGER.id)).toEqual(ledger);
  });

  test('updateEntry stores every field', async () => {
    const entry = buildStoredEntry(ENTRY.id, {
      date: '2027-04-01',
      seq: 7,
      type: 'deposit',
      amountMinor: 999_999_999_999,
      reference: '007',
      description: `O'Brien's "café"; -- ? 🎨`,
      category: 'Meals',
      memo: 'Line 1\r\nLine 2',
      cleared: true,
      importFingerprint: 'fingerprint',
      transferId: 'transfer',
    });

    await repository.updateEntry(entry);

    expect(await repository.findEntry(ENTRY.id)).toEqual(entry);
  });

  test('insertEntries stores more entries than one statement holds', async () => {
    const entries = Array.from({length: 1001}, (_, index) =>
      buildStoredEntry(`new${index}`, {seq: index + 2}),
    );

    await repository.insertEntries(entries);

    expect(await repository.listEntries(LEDGER.id)).toEqual([
      ENTRY,
      ...entries,
    ]);
  });

  test('incrementSeqs changes only the later entries of that date and ledger', async () => {
    await repository.insertEntries([
      buildStoredEntry('later', {seq: 2}),
      buildStoredEntry('nextDay', {seq: 2, date: '2027-03-19'}),
      buildStoredEntry('otherLater', {seq: 2, ledgerId: OTHER_LEDGER.id}),
    ]);

    await repository.incrementSeqs(LEDGER.id, ENTRY.date, 2);

    const {entries} = await readStoredState({storage});
    expect(Object.fromEntries(entries.map(({id, seq}) => [id, seq]))).toEqual({
      entry: 1,
      later: 3,
      nextDay: 2,
      otherEntry: 1,
      otherLater: 2,
    });
  });

  test.each([
    ['deleteEntry', ENTRY.id],
    ['deleteLedgerEntries', LEDGER.id],
    ['deleteLedger', LEDGER.id],
  ])(
    '%s deletes the entry and leaves that of the other ledger',
    async (method, id) => {
      await repository[method](id);

      expect(await repository.findEntry(ENTRY.id)).toBeUndefined();
      expect(await repository.findEntry(OTHER_ENTRY.id)).toEqual(OTHER_ENTRY);
    },
  );

  test('deleteLedger frees its slot', async () => {
    await repository.deleteLedger(LEDGER.id);
    await repository.insertLedger({...LEDGER, id: 'new'});

    expect(listIds(await repository.listLedgers(FILE.id))).toEqual([
      'otherLedger',
      'new',
    ]);
  });

  test('deleteFile deletes its ledgers and entries', async () => {
    await repository.deleteFile(FILE.id);

    expect(await repository.findFile(FILE.id)).toBeUndefined();
    expect(await repository.findLedger(LEDGER.id)).toBeUndefined();
    expect(await repository.findEntry(ENTRY.id)).toBeUndefined();
  });

  test('findSettings returns undefined before the first save', async () => {
    expect(await repository.findSettings()).toBeUndefined();
  });

  test('saveSettings replaces the saved settings', async () => {
    await repository.saveSettings({...SETTINGS, theme: 'light'});
    await repository.saveSettings(SETTINGS);

    expect(await repository.findSettings()).toEqual(SETTINGS);
  });

  test.each([
    ['updateEntry', buildStoredEntry('missing')],
    ['deleteEntry', 'missing'],
  ])('%s changes nothing for an unknown id', async (method, argument) => {
    const expectedState = await readStoredState({storage});

    await repository[method](argument);

    expect(await readStoredState({storage})).toEqual(expectedState);
  });

  test.each([
    ['insertFile', 'a duplicate id', {...FILE, name: 'Home'}],
    [
      'insertFile',
      'a name that differs only in case',
      {...FILE, id: 'new', name: 'STUDIO'},
    ],
    ['insertLedger', 'a duplicate id', {...LEDGER, slot: 3}],
    ['insertLedger', 'a used slot', {...LEDGER, id: 'new'}],
    ['insertLedger', 'slot 0', {...LEDGER, id: 'new', slot: 0}],
    ['insertLedger', 'slot 6', {...LEDGER, id: 'new', slot: 6}],
    [
      'insertLedger',
      'a missing file',
      {...LEDGER, id: 'new', fileId: 'missing'},
    ],
    ['updateLedger', 'a used slot', {...LEDGER, slot: OTHER_LEDGER.slot}],
    ['insertEntries', 'a duplicate id', [ENTRY]],
    [
      'insertEntries',
      'a zero amount',
      [buildStoredEntry('new', {amountMinor: 0})],
    ],
    [
      'insertEntries',
      'a missing ledger',
      [buildStoredEntry('new', {ledgerId: 'missing'})],
    ],
    ['updateEntry', 'a negative amount', {...ENTRY, amountMinor: -1}],
  ])('%s rejects %s', async (method, _, argument) => {
    await expect(repository[method](argument)).rejects.toThrow(ConstraintError);
  });

  test('updateFile rejects the name of another file, beyond ASCII case', async () => {
    await repository.insertFile({...FILE, id: 'new', name: 'Müller'});

    await expect(
      repository.updateFile({...FILE, name: 'MÜLLER'}),
    ).rejects.toThrow(ConstraintError);
  });
});
