import {screen} from '@testing-library/react-native';
import {createFakeFileSaver} from '../../dev/fakes/fakeDelivery';
import {StorageFullError} from '../../src/ports/storageErrors';
import {
  openFile,
  pressButton,
  pressByRole,
  renderApp,
} from '../support/renderApp';
import {
  buildEntry,
  createSeededContext,
  createTestDevice,
} from '../support/testDevice';

const PAGE_SIZE_BYTES = 4096;
const CORRUPT_TITLE = 'Your data can’t be opened';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

async function createSeededDatabase() {
  const {context} = await createSeededContext([{entries: [buildEntry()]}]);
  return context.sqlite;
}

async function createNewerBytes() {
  const sqlite = await createSeededDatabase();
  return sqlite.run('PRAGMA user_version = 999').export();
}

/** Overwrites a table's root page. The app reads `settings` at launch, and `entries` when a ledger opens. */
async function createCorruptBytes(tableName) {
  const sqlite = await createSeededDatabase();
  const [
    {
      values: [[pageNumber]],
    },
  ] = sqlite.exec('SELECT rootpage FROM sqlite_schema WHERE name = ?', [
    tableName,
  ]);
  const endOffset = pageNumber * PAGE_SIZE_BYTES;
  return sqlite.export().fill(0xff, endOffset - PAGE_SIZE_BYTES, endOffset);
}

async function launchOnBytes(bytes, {hasFileSaver = false} = {}) {
  const device = await createTestDevice({databaseBytes: bytes.slice()});
  const {fileSystem, database} = device;
  await fileSystem.createDirectory('/data');
  await fileSystem.writeBytes(database.filePath, bytes.slice());
  if (hasFileSaver) {
    device.fileSaver = createFakeFileSaver(fileSystem);
  }
  await renderApp(device);
  return device;
}

describe.each([
  ['corrupt', () => createCorruptBytes('settings'), CORRUPT_TITLE],
  ['from a newer version', createNewerBytes, 'Update Counterfoil to continue'],
])('a database that is %s', (_title, createBytes, expectedTitle) => {
  test('is explained at launch', async () => {
    await launchOnBytes(await createBytes());

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('is not written to by the launch', async () => {
    const bytes = await createBytes();

    const {sqlite} = await launchOnBytes(bytes);

    expect(sqlite.export()).toEqual(bytes);
  });

  test('is shared as an identical copy in the cache directory', async () => {
    const bytes = await createBytes();
    const {fileSharer} = await launchOnBytes(bytes);

    await pressButton('Share the data file');

    expect(fileSharer.deliveries[0].files).toEqual([
      {
        name: 'counterfoil-data.sqlite',
        path: expect.stringMatching(/^\/cache\//),
        mimeType: 'application/octet-stream',
        bytes,
      },
    ]);
  });

  test('keeps its bytes after it is shared', async () => {
    const bytes = await createBytes();
    const {fileSystem, database} = await launchOnBytes(bytes);

    await pressButton('Share the data file');

    expect(await fileSystem.readBytes(database.filePath)).toEqual(bytes);
  });
});

test('a file that is not a database is explained at launch', async () => {
  await launchOnBytes(new Uint8Array(PAGE_SIZE_BYTES).fill(0xff));

  expect(screen.getByText(CORRUPT_TITLE)).toBeOnTheScreen();
});

describe('corruption found after launch', () => {
  test('is explained when a read finds it', async () => {
    await launchOnBytes(await createCorruptBytes('entries'));

    await openFile('Studio');

    expect(screen.getByText(CORRUPT_TITLE)).toBeOnTheScreen();
  });

  test('is explained when a write finds it', async () => {
    const device = await createTestDevice();
    await renderApp(device);
    await pressButton('Settings');
    jest
      .spyOn(device.driver, 'execute')
      .mockRejectedValueOnce(new Error('database disk image is malformed'));

    await pressByRole('radio', 'Dark');

    expect(screen.getByText(CORRUPT_TITLE)).toBeOnTheScreen();
  });

  test('leaves the bytes as they are', async () => {
    const bytes = await createCorruptBytes('entries');
    const {sqlite} = await launchOnBytes(bytes);

    await openFile('Studio');

    expect(sqlite.export()).toEqual(bytes);
  });
});

describe('the copy of the database file', () => {
  test('is deleted after sharing', async () => {
    const {fileSystem} = await launchOnBytes(await createNewerBytes());

    await pressButton('Share the data file');

    expect(fileSystem.listCachedFiles()).toEqual([]);
  });

  test('can be saved on a device with a save dialog', async () => {
    const bytes = await createNewerBytes();
    const {fileSaver} = await launchOnBytes(bytes, {hasFileSaver: true});

    await pressButton('Save to Files');

    expect(fileSaver.deliveries[0].files[0].bytes).toEqual(bytes);
  });

  test.each([
    ["Couldn't save — free some space", new StorageFullError()],
    ['Couldn’t make a copy — try again', new Error('EIO')],
  ])('shows "%s" when it fails', async (expectedMessage, error) => {
    const {fileSystem} = await launchOnBytes(await createNewerBytes());
    jest.spyOn(fileSystem, 'copyFile').mockRejectedValue(error);

    await pressButton('Share the data file');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a full disk at launch', () => {
  async function launchOnFullDisk() {
    const device = await createTestDevice();
    device.sqlite.run('PRAGMA max_page_count = 1');
    await renderApp(device);
    return device;
  }

  test('asks the user to free space', async () => {
    await launchOnFullDisk();

    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  });

  test('Try again opens the app once there is space', async () => {
    const {sqlite} = await launchOnFullDisk();
    sqlite.run('PRAGMA max_page_count = 1000');

    await pressButton('Try again');

    expect(screen.getByText('No ledger files yet')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  /** Formatting a balance in an unknown currency throws during the render of a file's card. */
  async function launchWithRenderError() {
    const {context} = await createSeededContext();
    context.sqlite.run("UPDATE ledgers SET currency = 'XYZ'");
    await renderApp(context);
    return context;
  }

  test('shows the recovery screen', async () => {
    await launchWithRenderError();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('Try again returns to the files once the cause is gone', async () => {
    const {sqlite} = await launchWithRenderError();
    sqlite.run("UPDATE ledgers SET currency = 'USD'");

    await pressButton('Try again');

    expect(screen.getByText('Studio')).toBeOnTheScreen();
  });

  test('Try again shows the recovery screen while the cause remains', async () => {
    await launchWithRenderError();

    await pressButton('Try again');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});
