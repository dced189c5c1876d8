import {changeRecord, editFixture} from './support/backupArchive';
import {expectRefusal} from './support/expectRefusal';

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
