import {createBackupBytes} from '../../dev/samples/sampleBackup';
import {CURRENT_VERSION} from '../../src/domain/backup/format';
import {listFileSummaries} from '../../src/services/files';
import {readSettings} from '../../src/services/settings';
import {createTestContext} from '../support/testDevice';
import {readFixture, restoreZip, unpackMembers} from './support/backupArchive';
import {readAllRecords} from './support/storedRecords';

async function restoreFixture(version) {
  const context = await createTestContext({appVersion: '1.0.0'});
  await restoreZip(context, readFixture(version));
  return context;
}

/** The fixture splits a ledger that the app writes as one chunk. */
function mergeCheckingChunks({'entries-1-1-2.json': secondChunk, ...members}) {
  return {
    ...members,
    'entries-1-1-1.json': [...members['entries-1-1-1.json'], ...secondChunk],
  };
}

describe.each([1, 2])('the version %i fixture', version => {
  test('opens with every field of every record', async () => {
    const {'manifest.json': manifest, ...chunks} = unpackMembers(
      readFixture(version),
    );

    const records = await readAllRecords(await restoreFixture(version));

    expect(records).toMatchObject({
      settings: manifest.settings,
      files: manifest.files.map(({ledgers, ...file}) => file),
      ledgers: manifest.files
        .flatMap(file => file.ledgers)
        .map(({entryCount, ...ledger}) => ledger),
      entries: Object.values(chunks).flat(),
    });
  });

  test('opens with its balances', async () => {
    const summaries = await listFileSummaries(await restoreFixture(version));

    expect(summaries.flatMap(summary => summary.balances)).toEqual([
      {currency: 'USD', balanceMinor: 9475},
      {currency: 'JPY', balanceMinor: 49_020},
      {currency: 'KWD', balanceMinor: 1250},
    ]);
  });
});

test('version 1 entries have no fingerprint and no transfer', async () => {
  const {entries} = await readAllRecords(await restoreFixture(1));

  expect(entries).toMatchObject(
    Array(5).fill({importFingerprint: null, transferId: null}),
  );
});

test('a setting that version 1 lacks keeps its value', async () => {
  const settings = await readSettings(await restoreFixture(1));

  expect(settings.exportFormat).toBe('pdf');
});

test('the app writes the members of the current fixture', async () => {
  const context = await restoreFixture(CURRENT_VERSION);
  context.clock.time = new Date('2027-03-12T12:00:00.000Z');

  expect(unpackMembers(await createBackupBytes(context))).toEqual(
    mergeCheckingChunks(unpackMembers(readFixture(CURRENT_VERSION))),
  );
});
