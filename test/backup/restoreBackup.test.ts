import {createBackupBytes} from '../../dev/samples/sampleBackup';
import {StorageFullError} from '../../src/ports/storageErrors';
import {TaskCancelledError} from '../../src/services/tasks';
import {createSeededContext, createTestContext} from '../support/testDevice';
import {
  editFixture,
  previewZip,
  readFixture,
  restoreZip,
} from './support/backupArchive';
import {buildEntries, readAllRecords} from './support/storedRecords';

const NO_RECORDS = {settings: undefined, files: [], ledgers: [], entries: []};

async function createLargeBackup() {
  const {context} = await createSeededContext([{entries: buildEntries(1000)}]);
  return createBackupBytes(context);
}

describe('previewRestore', () => {
  test('lists each file with its entry counts', async () => {
    const preview = await previewZip(await createTestContext(), readFixture());

    expect(preview.plannedFiles).toMatchObject([
      {file: {name: 'Studio', ledgers: [{entryCount: 3}, {entryCount: 1}]}},
      {file: {name: 'Tōkyō 🗼', ledgers: [{entryCount: 1}, {entryCount: 0}]}},
    ]);
  });

  test('writes nothing to the database', async () => {
    const context = await createTestContext();

    await previewZip(context, readFixture());

    expect(await readAllRecords(context)).toEqual(NO_RECORDS);
  });
});

describe('restoreBackup', () => {
  test('reports progress after each chunk and at the end', async () => {
    const onProgress = jest.fn();

    await restoreZip(await createTestContext(), readFixture(), {onProgress});

    expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.6, 0.8, 1, 1]);
  });

  test('leaves no temporary file', async () => {
    const context = await createTestContext();

    await restoreZip(context, readFixture());

    expect(context.fileSystem.listCachedFiles()).toEqual([]);
  });

  test('adds nothing after cancellation', async () => {
    const context = await createTestContext();
    const controller = new AbortController();

    await expect(
      restoreZip(context, readFixture(), {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    ).rejects.toThrow(TaskCancelledError);
    expect(await readAllRecords(context)).toEqual(NO_RECORDS);
  });

  test('adds nothing when the database fills up', async () => {
    const context = await createTestContext();
    context.sqlite.run('PRAGMA max_page_count = 70');

    await expect(
      restoreZip(context, await createLargeBackup()),
    ).rejects.toThrow(StorageFullError);
    expect(await readAllRecords(context)).toEqual(NO_RECORDS);
  });

  test('does not report a full disk as an unreadable zip', async () => {
    const context = await createTestContext();
    jest
      .spyOn(context.archiver, 'extractZip')
      .mockRejectedValue(new StorageFullError());

    await expect(restoreZip(context, readFixture())).rejects.toThrow(
      StorageFullError,
    );
  });

  test('accepts different amounts in a transfer across currencies', async () => {
    const context = await createTestContext();

    await restoreZip(
      context,
      editFixture(({savings, transferIn}) => {
        savings.currency = 'EUR';
        transferIn.amountMinor = 1840;
      }),
    );

    const {entries} = await readAllRecords(context);
    expect(entries.filter(entry => entry.transferId)).toMatchObject([
      {amountMinor: 2000},
      {amountMinor: 1840},
    ]);
  });
});
