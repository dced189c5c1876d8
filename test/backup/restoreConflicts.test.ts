import {seedFile} from '../../dev/samples/seedFile';
import {renameFile} from '../../src/services/files';
import {readSettings} from '../../src/services/settings';
import {createSeededContext, createTestContext} from '../support/testDevice';
import {editFixture, readFixture, restoreZip} from './support/backupArchive';
import {
  buildEntries,
  listFileNames,
  readAllRecords,
} from './support/storedRecords';

const STUDIO_ID = '00000000-0000-4000-8000-000000000001';

async function createContextWithFiles(...fileNames) {
  const context = await createTestContext();
  for (const name of fileNames) {
    await seedFile(context, name, [{entries: buildEntries(1)}]);
  }
  return context;
}

async function createRestoredContext() {
  const context = await createTestContext();
  await restoreZip(context, readFixture());
  return context;
}

describe('restoring beside existing files', () => {
  test('adds a file whose name exists in another case as a copy', async () => {
    const context = await createContextWithFiles('STUDIO');

    await restoreZip(context, readFixture());

    expect(await listFileNames(context)).toEqual([
      'STUDIO',
      'Studio copy',
      'Tōkyō 🗼',
    ]);
  });

  test('adds a file whose id exists under another name as a copy', async () => {
    const context = await createRestoredContext();
    await renameFile(context, STUDIO_ID, 'Atelier');

    await restoreZip(context, readFixture());

    expect(await listFileNames(context)).toContain('Studio copy');
  });

  test('numbers a copy whose name exists too', async () => {
    const context = await createContextWithFiles('Studio', 'Studio copy');

    await restoreZip(context, readFixture());

    expect(await listFileNames(context)).toContain('Studio copy 2');
  });

  test('gives no copy the name of a later file in the backup', async () => {
    const context = await createContextWithFiles('Studio');

    await restoreZip(
      context,
      editFixture(({tokyo}) => (tokyo.name = 'Studio copy')),
    );

    expect(await listFileNames(context)).toEqual([
      'Studio',
      'Studio copy 2',
      'Studio copy',
    ]);
  });

  test('keeps copies distinct when their names are shortened', async () => {
    const names = [`${'x'.repeat(59)}1`, `${'x'.repeat(59)}2`];
    const context = await createContextWithFiles(...names);

    await restoreZip(
      context,
      editFixture(({studio, tokyo}) => ([studio.name, tokyo.name] = names)),
    );

    expect((await listFileNames(context)).slice(2)).toEqual([
      `${'x'.repeat(55)} copy`,
      `${'x'.repeat(53)} copy 2`,
    ]);
  });

  test('leaves the existing records as they are', async () => {
    const context = await createRestoredContext();
    const {files, ledgers, entries} = await readAllRecords(context);

    await restoreZip(
      context,
      editFixture(({invoice}) => (invoice.amountMinor = 1)),
    );

    expect(await readAllRecords(context)).toMatchObject({
      files: expect.arrayContaining(files),
      ledgers: expect.arrayContaining(ledgers),
      entries: expect.arrayContaining(entries),
    });
  });

  test('changes only the ids of copied entries', async () => {
    const context = await createRestoredContext();

    await restoreZip(context, readFixture());

    const {entries} = await readAllRecords(context);
    const contents = entries.map(({id, ledgerId, transferId, ...rest}) => rest);
    expect(contents.slice(5)).toEqual(contents.slice(0, 5));
  });

  test('links a copied transfer within the copy', async () => {
    const context = await createRestoredContext();

    await restoreZip(context, readFixture());

    const {entries} = await readAllRecords(context);
    const transferIds = entries.flatMap(entry => entry.transferId ?? []);
    expect(transferIds.map(id => transferIds.indexOf(id))).toEqual([
      0, 0, 2, 2,
    ]);
  });

  test('keeps the current settings', async () => {
    const context = await createContextWithFiles('Home');

    await restoreZip(context, readFixture());

    expect(await readSettings(context)).toMatchObject({
      defaultCurrency: 'USD',
      theme: 'system',
    });
  });

  test('refuses a new file that reuses a stored ledger id', async () => {
    const {context, ledger} = await createSeededContext();
    const zipBytes = editFixture(
      ({tokyo}) => (tokyo.ledgers[1].id = ledger.id),
    );

    await expect(restoreZip(context, zipBytes)).rejects.toMatchObject({
      defect: {code: 'idInUse'},
    });
  });

  test('refuses a new file that reuses a stored transfer id', async () => {
    const context = await createTestContext();
    const [entry] = buildEntries(1);
    await seedFile(context, 'Home', [
      {entries: [{...entry, type: 'withdrawal', transferId: 'stored'}]},
      {entries: [{...entry, type: 'deposit', transferId: 'stored'}]},
    ]);
    const zipBytes = editFixture(({transferOut, transferIn}) => {
      transferOut.transferId = transferIn.transferId = 'stored';
    });

    await expect(restoreZip(context, zipBytes)).rejects.toMatchObject({
      defect: {code: 'idInUse'},
    });
  });
});
