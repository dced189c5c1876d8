import {strToU8} from 'fflate';
import {createSeededContext, createTestContext} from '../support/testDevice';
import {
  editFixture,
  packMembers,
  previewZip,
  readFixture,
  restoreZip,
} from './support/backupArchive';
import {buildEntries, readAllRecords} from './support/storedRecords';

/** The preview and the restore must both reject with `expectedError`, and leave no change behind. */
async function expectRefusal(zipBytes, expectedError) {
  const {context} = await createSeededContext([{entries: buildEntries(1)}]);
  const expectedRecords = await readAllRecords(context);

  await expect(previewZip(context, zipBytes)).rejects.toMatchObject(
    expectedError,
  );
  await expect(restoreZip(context, zipBytes)).rejects.toMatchObject(
    expectedError,
  );

  expect(await readAllRecords(context)).toEqual(expectedRecords);
  expect(context.fileSystem.listCachedFiles()).toEqual([]);
}

function changeRecord(recordName, changes) {
  return editFixture(records => Object.assign(records[recordName], changes));
}

describe('an archive is refused', () => {
  test.each([
    ['is cut in half', 'unreadable', readFixture().subarray(0, 1000)],
    ['lacks its last 30 bytes', 'unreadable', readFixture().subarray(0, -30)],
    ['is a CSV file', 'unreadable', strToU8('Date,Amount\n2027-03-01,5.00\n')],
    ['has no member', 'foreign', packMembers({})],
    ['has no manifest', 'foreign', packMembers({'photos/cat.json': {}})],
    [
      'has another app’s manifest',
      'foreign',
      packMembers({'manifest.json': {name: 'Extension', version: 2}}),
    ],
    ['has a null manifest', 'foreign', packMembers({'manifest.json': null})],
    [
      'has a newer version and layout',
      'newerVersion',
      packMembers({
        'manifest.json': {format: 'counterfoil-backup', version: 3},
      }),
    ],
  ])('when it %s', async (_title, problem, zipBytes) => {
    await expectRefusal(zipBytes, {problem});
  });

  test('without extraction when its headers claim over 500 MB', async () => {
    const context = await createTestContext();
    jest
      .spyOn(context.archiver, 'getUnpackedSize')
      .mockResolvedValue(500_000_001);
    const extractZip = jest.spyOn(context.archiver, 'extractZip');

    await expect(previewZip(context, readFixture())).rejects.toMatchObject({
      problem: 'tooLarge',
    });
    expect(extractZip).not.toHaveBeenCalled();
  });

  test('when its extracted members exceed 500 MB', async () => {
    const context = await createTestContext();
    jest.spyOn(context.fileSystem, 'listDirectory').mockResolvedValue([
      {name: 'manifest.json', sizeBytes: 1},
      {name: 'entries-1-1-1.json', sizeBytes: 500_000_000},
    ]);

    await expect(previewZip(context, readFixture())).rejects.toMatchObject({
      problem: 'tooLarge',
    });
  });
});

describe('a member is refused', () => {
  test.each([
    ['is truncated JSON', 'malformedJson', strToU8('[{"id":')],
    ['is not UTF-8', 'malformedJson', new Uint8Array([0x22, 0xff, 0x22])],
    ['is not an array', 'malformedJson', {}],
    ['holds null as an entry', 'malformedJson', [null]],
    ['exceeds 16 MB', 'oversizedMember', new Uint8Array(16_000_001)],
  ])('when it %s', async (_title, code, content) => {
    await expectRefusal(
      changeRecord('members', {'entries-2-1-1.json': content}),
      {defect: {code}},
    );
  });

  test('when an entry has a field that would be lost', async () => {
    await expectRefusal(changeRecord('payment', {tags: ['tax']}), {
      defect: {code: 'malformedJson'},
    });
  });
});

describe('an invalid field is refused by name', () => {
  test.each([
    ['manifest', 'version', 0],
    ['manifest', 'files', null],
    ['studio', 'name', ''],
    ['studio', 'name', ' Studio'],
    ['studio', 'name', 'x'.repeat(61)],
    ['studio', 'updatedAt', 'yesterday'],
    ['checking', 'slot', 0],
    ['checking', 'slot', 6],
    ['checking', 'name', 'x'.repeat(31)],
    ['checking', 'currency', 'XYZ'],
    ['checking', 'openingBalanceMinor', 0.5],
    ['checking', 'openingBalanceMinor', -100_000_000_000],
    ['checking', 'openingDate', '2027-02-30'],
    ['payment', 'id', ''],
    ['payment', 'date', '03/03/2027'],
    ['payment', 'seq', 0],
    ['payment', 'type', 'refund'],
    ['payment', 'amountMinor', 0],
    ['payment', 'amountMinor', -5],
    ['payment', 'amountMinor', 30.25],
    ['payment', 'amountMinor', '3025'],
    ['payment', 'amountMinor', 100_000_000_000],
    ['payment', 'description', ' '],
    ['payment', 'description', 'x'.repeat(121)],
    ['payment', 'reference', 'x'.repeat(21)],
    ['payment', 'category', 'x'.repeat(41)],
    ['payment', 'memo', 'x'.repeat(501)],
    ['payment', 'memo', 'before\0after'],
    ['payment', 'cleared', 1],
    ['payment', 'importFingerprint', undefined],
    ['payment', 'transferId', ''],
  ])('%s.%s = %j', async (recordName, field, value) => {
    await expectRefusal(changeRecord(recordName, {[field]: value}), {
      defect: {code: 'invalidField', field},
    });
  });

  test.each([
    ['defaultCurrency', 'XYZ'],
    ['dateFormat', 'YY'],
    ['theme', 'sepia'],
  ])('settings.%s = %j', async (field, value) => {
    await expectRefusal(
      editFixture(({manifest}) => (manifest.settings[field] = value)),
      {defect: {code: 'invalidField', field}},
    );
  });

  test('a file’s unknown default currency', async () => {
    await expectRefusal(changeRecord('studio', {defaultCurrency: 'XYZ'}), {
      defect: {code: 'invalidField', field: 'currency'},
    });
  });
});

describe('a rule across records is enforced', () => {
  test.each([
    ['a file has no ledger', 'noLedger', ({tokyo}) => (tokyo.ledgers = [])],
    [
      'two ledgers share a slot',
      'duplicateSlot',
      ({savings}) => (savings.slot = 1),
    ],
    [
      'two file names differ only in case',
      'duplicateFileName',
      ({tokyo}) => (tokyo.name = 'STUDIO'),
    ],
    [
      'two files share an id',
      'duplicateId',
      ({studio, tokyo}) => (tokyo.id = studio.id),
    ],
    [
      'two ledgers share an id',
      'duplicateId',
      ({checking, savings}) => (savings.id = checking.id),
    ],
    [
      'entries of two files share an id',
      'duplicateId',
      ({invoice, cashEntry}) => (cashEntry.id = invoice.id),
    ],
    [
      'a ledger names another file',
      'wrongParent',
      ({savings, tokyo}) => (savings.fileId = tokyo.id),
    ],
    [
      'an entry names another ledger',
      'wrongParent',
      ({invoice, savings}) => (invoice.ledgerId = savings.id),
    ],
    [
      'an entry precedes the opening date',
      'beforeOpeningDate',
      ({checking}) => (checking.openingDate = '2027-03-04'),
    ],
    [
      'two entries of a date share a seq',
      'wrongOrder',
      ({payment}) => (payment.seq = 1),
    ],
    [
      'a seq repeats in the next chunk',
      'wrongOrder',
      ({payment}) => Object.assign(payment, {date: '2027-03-05', seq: 1}),
    ],
    [
      'the dates descend',
      'wrongOrder',
      ({payment}) => (payment.date = '2027-03-02'),
    ],
    [
      'a chunk is missing',
      'countMismatch',
      ({members}) => delete members['entries-2-1-1.json'],
    ],
    [
      'a ledger has more entries than it lists',
      'countMismatch',
      ({checking}) => (checking.entryCount = 2),
    ],
    [
      'a chunk belongs to no listed ledger',
      'countMismatch',
      ({manifest}) => manifest.files.pop(),
    ],
  ])('when %s', async (_title, code, editRecords) => {
    await expectRefusal(editFixture(editRecords), {defect: {code}});
  });

  test('when a ledger’s total exceeds 10^15 minor units', async () => {
    const zipBytes = editFixture(({members, tokyo, cashEntry}) => {
      const dinarLedger = tokyo.ledgers[1];
      dinarLedger.entryCount = 1001;
      members['entries-2-2-1.json'] = Array.from(
        {length: 1001},
        (_, index) => ({
          ...cashEntry,
          id: `entry-${index}`,
          ledgerId: dinarLedger.id,
          seq: index + 1,
          type: index % 2 ? 'deposit' : 'payment',
          amountMinor: 999_999_999_000,
        }),
      );
    });

    await expectRefusal(zipBytes, {defect: {code: 'ledgerTotalLimit'}});
  });
});

describe('a transfer is refused', () => {
  test.each([
    ['has one side', ({transferIn}) => (transferIn.transferId = null)],
    ['has two dates', ({transferIn}) => (transferIn.date = '2027-03-06')],
    [
      'has two amounts in one currency',
      ({transferIn}) => (transferIn.amountMinor = 2001),
    ],
    ['has two deposits', ({transferOut}) => (transferOut.type = 'deposit')],
    [
      'has a payment as a side',
      ({transferOut}) => (transferOut.type = 'payment'),
    ],
    [
      'has a third side',
      ({transferIn, cashEntry}) =>
        (cashEntry.transferId = transferIn.transferId),
    ],
    [
      'stays within one ledger',
      ({transferIn, transferOut, payment}) => {
        const {id, ledgerId, ...side} = transferIn;
        Object.assign(payment, side);
        transferOut.seq = 2;
        transferIn.transferId = null;
      },
    ],
    [
      'spans two files',
      ({transferIn, cashEntry}) => {
        const {id, ledgerId, ...side} = transferIn;
        Object.assign(cashEntry, side);
        transferIn.transferId = null;
      },
    ],
  ])('when it %s', async (_title, editRecords) => {
    await expectRefusal(editFixture(editRecords), {
      defect: {code: 'transferMismatch'},
    });
  });
});

test('a defect is located by file, ledger and row across chunks', async () => {
  await expectRefusal(changeRecord('transferOut', {amountMinor: 0}), {
    location: {fileName: 'Studio', ledgerName: 'Checking', rowNumber: 3},
  });
});
