import {duplicateFile} from '../../src/services/duplicateFile';
import {
  createFile,
  deleteFile,
  listFileSummaries,
  readFileOutline,
  renameFile,
} from '../../src/services/files';
import {TaskCancelledError} from '../../src/services/tasks';
import {
  buildEntry,
  createSeededContext,
  createTestContext,
  listStoredEntries,
} from '../support/testDevice';
import {createLedgerContext, expectViolation} from './serviceSupport';

async function listFileNames(context) {
  return (await listFileSummaries(context)).map(({file}) => file.name);
}

describe('createFile', () => {
  test('adds Ledger 1 in the default currency, opening at zero on 1 January', async () => {
    const context = await createTestContext();

    const {ledger} = await createFile(context, {
      name: 'Home',
      defaultCurrency: 'INR',
    });

    expect(ledger).toMatchObject({
      slot: 1,
      name: 'Ledger 1',
      currency: 'INR',
      openingBalanceMinor: 0,
      openingDate: '2027-01-01',
    });
  });

  test.each([
    ['trims the name', '  Home ', 'Home'],
    ['accepts 60 code points', '🎨'.repeat(60), '🎨'.repeat(60)],
  ])('%s', async (_, name, expectedName) => {
    const context = await createTestContext();

    await createFile(context, {name, defaultCurrency: 'USD'});

    expect(await listFileNames(context)).toEqual([expectedName]);
  });

  test.each([
    ['a blank name', ' ', 'required'],
    ['61 characters', 'x'.repeat(61), 'tooLong'],
    ['a used name with spaces around it', ' Café ', 'duplicateFileName'],
    ['a used name in another case', 'CAFÉ', 'duplicateFileName'],
    [
      'a used name in another normalization form',
      'Cafe\u0301',
      'duplicateFileName',
    ],
  ])('rejects %s', async (_, name, code) => {
    const context = await createTestContext();
    await createFile(context, {name: 'Café', defaultCurrency: 'USD'});

    await expectViolation(createFile(context, {name, defaultCurrency: 'USD'}), {
      code,
      field: 'name',
    });
  });
});

describe('renameFile', () => {
  test('accepts the same name in another case', async () => {
    const {context, file} = await createSeededContext();

    await renameFile(context, file.id, 'STUDIO');

    expect(await listFileNames(context)).toEqual(['STUDIO']);
  });

  test('rejects the name of another file', async () => {
    const {context, file} = await createSeededContext();
    await createFile(context, {name: 'Home', defaultCurrency: 'USD'});

    await expectViolation(renameFile(context, file.id, 'home'), {
      code: 'duplicateFileName',
    });
  });
});

test('deleteFile leaves the other files', async () => {
  const {context, file} = await createSeededContext();
  await createFile(context, {name: 'Home', defaultCurrency: 'USD'});

  await deleteFile(context, file.id);

  expect(await listFileNames(context)).toEqual(['Home']);
});

test('listFileSummaries totals each currency apart', async () => {
  const {context} = await createSeededContext([
    {
      currency: 'USD',
      openingBalanceMinor: 10_000,
      entries: [buildEntry({amountMinor: 3025})],
    },
    {currency: 'EUR', openingBalanceMinor: -500},
    {currency: 'USD', openingBalanceMinor: 25},
  ]);

  const [{balances}] = await listFileSummaries(context);

  expect(balances).toEqual([
    {currency: 'USD', balanceMinor: 7000},
    {currency: 'EUR', balanceMinor: -500},
  ]);
});

describe('duplicateFile', () => {
  const LARGE_LEDGER = {
    entries: Array.from({length: 1250}, (_, index) =>
      buildEntry({
        amountMinor: index + 1,
        memo: 'Memo',
        cleared: true,
        importFingerprint: `row ${index}`,
      }),
    ),
  };

  test.each([
    ['numbers the copies', 'Home', ['Home copy', 'Home copy 2']],
    [
      'shortens a long name to fit',
      'x'.repeat(60),
      [`${'x'.repeat(55)} copy`, `${'x'.repeat(53)} copy 2`],
    ],
    [
      'keeps markup and placeholders as text',
      '<R&D> $& {{count}} {{copyNumber}}',
      [
        '<R&D> $& {{count}} {{copyNumber}} copy',
        '<R&D> $& {{count}} {{copyNumber}} copy 2',
      ],
    ],
  ])('%s', async (_, name, expectedNames) => {
    const context = await createTestContext();
    const {file} = await createFile(context, {name, defaultCurrency: 'USD'});

    await duplicateFile(context, {fileId: file.id});
    await duplicateFile(context, {fileId: file.id});

    expect(await listFileNames(context)).toEqual([name, ...expectedNames]);
  });

  test('rejects a given name that is in use', async () => {
    const {context, file} = await createSeededContext();

    await expectViolation(
      duplicateFile(context, {fileId: file.id, name: 'studio'}),
      {code: 'duplicateFileName'},
    );
  });

  test('copies the fields of a ledger', async () => {
    const {context, file, ledger} = await createLedgerContext({
      name: 'Cash',
      currency: 'JPY',
      openingBalanceMinor: -5,
    });

    const copy = await duplicateFile(context, {fileId: file.id});

    const [, {ledgers}] = await listFileSummaries(context);
    expect(ledgers).toEqual([
      {...ledger, id: expect.any(String), fileId: copy.id},
    ]);
  });

  test('copies every field of every entry, in order', async () => {
    const {context, file, entries} = await createLedgerContext(LARGE_LEDGER);

    const copy = await duplicateFile(context, {fileId: file.id});

    const [{id: ledgerId}] = (await readFileOutline(context, copy.id)).ledgers;
    expect(await listStoredEntries(context, ledgerId)).toEqual(
      entries.map(entry => ({...entry, id: expect.any(String), ledgerId})),
    );
  });

  test('reports its progress', async () => {
    const {context, file} = await createLedgerContext(LARGE_LEDGER);
    const onProgress = jest.fn();

    await duplicateFile(context, {fileId: file.id}, {onProgress});

    expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
  });

  test('leaves no copy when it is cancelled', async () => {
    const {context, file} = await createLedgerContext(LARGE_LEDGER);
    const controller = new AbortController();
    const taskOptions = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };

    await expect(
      duplicateFile(context, {fileId: file.id}, taskOptions),
    ).rejects.toThrow(TaskCancelledError);

    expect(await listFileNames(context)).toEqual(['Studio']);
  });
});
