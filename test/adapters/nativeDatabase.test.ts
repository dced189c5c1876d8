import {open} from 'react-native-nitro-sqlite';
import {createNativeDatabase} from '../../src/adapters/nativeDatabase';
import {openSqliteStorage} from '../../src/database/openSqliteStorage';
import {setPlatform} from './support/platforms';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeNativeFs'),
);
jest.mock('react-native-nitro-sqlite', () =>
  require('./support/fakeNitroSqlite'),
);

function openDriver() {
  return createNativeDatabase(async driver => driver).openStorage();
}

function failNextOpen() {
  open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
}

async function listFiles(database) {
  const storage = await database.openStorage();
  return storage.runRead(({repository}) => repository.listFiles());
}

test.each([
  ['ios', '/container/Library/Application Support/counterfoil.sqlite'],
  ['android', '/data/app.counterfoil/files/counterfoil.sqlite'],
])('filePath on %s is %s', (platform, expectedPath) => {
  setPlatform(platform);

  expect(createNativeDatabase(openSqliteStorage).filePath).toBe(expectedPath);
});

test('the driver binds parameters and returns rows', async () => {
  const driver = await openDriver();

  expect(
    await driver.execute('SELECT ? AS payee, ? AS amount, ? AS memo', [
      "O'Neil",
      255,
      null,
    ]),
  ).toEqual([{payee: "O'Neil", amount: 255, memo: null}]);
});

test("the driver rejects with SQLite's message", async () => {
  const driver = await openDriver();
  await driver.execute('PRAGMA max_page_count = 1');

  await expect(driver.execute('CREATE TABLE items (id)')).rejects.toThrow(
    'database or disk is full',
  );
});

test('openStorage rejects when the file cannot be opened', async () => {
  failNextOpen();
  const database = createNativeDatabase(openSqliteStorage);

  await expect(database.openStorage()).rejects.toThrow(
    'unable to open database file',
  );
});

test('openStorage can be retried after the file failed to open', async () => {
  failNextOpen();
  const database = createNativeDatabase(openSqliteStorage);
  await Promise.allSettled([database.openStorage()]);

  expect(await listFiles(database)).toEqual([]);
});

test('openStorage can be retried after the migration failed', async () => {
  const database = createNativeDatabase(
    jest
      .fn(openSqliteStorage)
      .mockRejectedValueOnce(new Error('database or disk is full')),
  );
  await Promise.allSettled([database.openStorage()]);

  expect(await listFiles(database)).toEqual([]);
});

test('overlapping calls to openStorage return one storage', async () => {
  const database = createNativeDatabase(openSqliteStorage);

  const [firstStorage, secondStorage] = await Promise.all([
    database.openStorage(),
    database.openStorage(),
  ]);

  expect(secondStorage).toBe(firstStorage);
});

test('openStorage replaces a connection from before a JavaScript reload', async () => {
  open({name: 'counterfoil.sqlite'});

  expect(await listFiles(createNativeDatabase(openSqliteStorage))).toEqual([]);
});
