import fc from 'fast-check';
import {buildGeneratedLedger} from '../../dev/samples/largeSample';
import {createBackupBytes} from '../../dev/samples/sampleBackup';
import {deleteFile} from '../../src/services/files';
import {updateSettings} from '../../src/services/settings';
import {
  createSeededContext,
  createTestContext,
  TODAY,
} from '../support/testDevice';
import {restoreZip} from './support/backupArchive';
import {databaseArbitrary, storeDatabase} from './support/databaseArbitrary';
import {readAllRecords} from './support/storedRecords';

async function expectRoundTrip(context) {
  const expectedRecords = await readAllRecords(context);
  const zipBytes = await createBackupBytes(context);
  for (const file of expectedRecords.files) {
    await deleteFile(context, file.id);
  }
  context.sqlite.run('DELETE FROM settings');

  await restoreZip(context, zipBytes);

  expect(await readAllRecords(context)).toEqual(expectedRecords);
}

test('any database survives backup, wipe and restore, field for field and in order', async () => {
  await fc.assert(
    fc.asyncProperty(databaseArbitrary, async database => {
      const context = await createTestContext();
      await storeDatabase(context, database);

      await expectRoundTrip(context);
      context.sqlite.close();
    }),
    {seed: 20_270_318, numRuns: 60},
  );
});

test('a ledger of several chunks survives backup, wipe and restore', async () => {
  const {context} = await createSeededContext([
    buildGeneratedLedger(1501, TODAY),
  ]);
  await updateSettings(context, {theme: 'dark'});

  await expectRoundTrip(context);
});
