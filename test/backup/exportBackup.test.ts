import {createBackupBytes} from '../../dev/samples/sampleBackup';
import {StorageFullError} from '../../src/ports/storageErrors';
import {exportBackup} from '../../src/services/backup/exportBackup';
import {clearLedgerEntries} from '../../src/services/ledgers';
import {TaskCancelledError} from '../../src/services/tasks';
import {createSeededContext} from '../support/testDevice';
import {unpackMembers} from './support/backupArchive';
import {buildEntries, listFileNames} from './support/storedRecords';

const createLargeContext = () =>
  createSeededContext([{entries: buildEntries(1000)}]);

describe('exportBackup', () => {
  test('delivers a zip named after the local date', async () => {
    const {context} = await createSeededContext();

    const zipFile = await exportBackup(context, async file => file);

    expect(zipFile).toMatchObject({
      name: 'counterfoil-backup-2027-03-18.zip',
      mimeType: 'application/zip',
    });
  });

  test('writes the entries in chunks of 500', async () => {
    const {context} = await createSeededContext([
      {entries: buildEntries(501)},
      {},
      {entries: buildEntries(2)},
    ]);

    const members = unpackMembers(await createBackupBytes(context));

    expect(
      Object.entries(members).map(([name, json]) => [name, json.length]),
    ).toEqual([
      ['manifest.json', undefined],
      ['entries-1-1-1.json', 500],
      ['entries-1-1-2.json', 1],
      ['entries-1-3-1.json', 2],
    ]);
  });

  test('holds the default settings when none were saved', async () => {
    const {context} = await createSeededContext();

    const members = unpackMembers(await createBackupBytes(context));

    expect(members['manifest.json'].settings).toEqual({
      defaultCurrency: 'USD',
      dateFormat: 'MMM D, YYYY',
      theme: 'system',
      sortFilesBy: 'modified',
      exportFormat: 'pdf',
    });
  });

  test('excludes a write that starts between two chunks', async () => {
    const {context, ledger} = await createLargeContext();
    let write;

    const zipBytes = await exportBackup(
      context,
      ({path}) => context.fileSystem.readBytes(path),
      {onProgress: () => (write ??= clearLedgerEntries(context, ledger.id))},
    );
    await write;

    expect(unpackMembers(zipBytes)['entries-1-1-2.json']).toHaveLength(500);
  });

  test('releases the storage lock before delivery', async () => {
    const {context} = await createSeededContext();

    const fileNames = await exportBackup(context, () => listFileNames(context));

    expect(fileNames).toEqual(['Studio']);
  });

  test('reports progress after each chunk and after compression', async () => {
    const {context} = await createLargeContext();
    const onProgress = jest.fn();

    await exportBackup(context, async () => 'shared', {onProgress});

    expect(onProgress.mock.calls.flat()).toEqual([0.45, 0.9, 1]);
  });

  test('delivers nothing after cancellation', async () => {
    const {context} = await createLargeContext();
    const controller = new AbortController();
    const deliverFile = jest.fn();

    await expect(
      exportBackup(context, deliverFile, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    ).rejects.toThrow(TaskCancelledError);
    expect(deliverFile).not.toHaveBeenCalled();
  });

  test('refuses a backup that is too large to restore', async () => {
    const {context} = await createSeededContext();
    jest
      .spyOn(context.fileSystem, 'listDirectory')
      .mockResolvedValue([{name: 'manifest.json', sizeBytes: 500_000_001}]);

    await expect(createBackupBytes(context)).rejects.toMatchObject({
      problem: 'tooLarge',
    });
  });

  test('leaves no temporary file after the receiver has finished', async () => {
    const {context} = await createSeededContext();

    await exportBackup(context, async () => 'shared');

    expect(context.fileSystem.listCachedFiles()).toEqual([]);
  });

  test('keeps only the zip for a receiver that may still read it', async () => {
    const {context} = await createSeededContext();

    await exportBackup(context, async () => 'opened');

    expect(context.fileSystem.listCachedFiles()).toEqual([
      expect.stringMatching(/\/counterfoil-backup-2027-03-18\.zip$/),
    ]);
  });

  test('leaves no temporary file after a failure', async () => {
    const {context} = await createSeededContext();
    jest
      .spyOn(context.archiver, 'createZip')
      .mockRejectedValue(new StorageFullError());

    await expect(createBackupBytes(context)).rejects.toThrow(StorageFullError);
    expect(context.fileSystem.listCachedFiles()).toEqual([]);
  });
});
