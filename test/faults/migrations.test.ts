import {MIGRATIONS} from '../../src/database/migrations';
import {StorageFullError} from '../../src/ports/storageErrors';
import {listRowValues} from '../services/serviceSupport';
import {readStoredState} from '../storage/storedState';
import {createTestContext} from '../support/testDevice';
import {
  createObservedDevice,
  readDatabaseFixture,
  readExpectedRecords,
} from './databaseFixtures';

const CHECKING = {id: 'checking'};

async function readSchema({driver}) {
  return [
    await driver.execute('PRAGMA user_version'),
    await driver.execute('SELECT name, sql FROM sqlite_schema ORDER BY name'),
  ];
}

describe.each([1, MIGRATIONS.length])('the version %i database', version => {
  let context;

  beforeEach(async () => {
    context = await createTestContext({
      databaseBytes: readDatabaseFixture(version),
    });
  });

  test('opens with every record', async () => {
    const {monthSummaries, ...records} = await readStoredState(context);

    expect(records).toEqual(readExpectedRecords(version));
  });

  test('shows its running balances', async () => {
    expect(
      await listRowValues(context, CHECKING, 'runningBalanceMinor'),
    ).toEqual([15_000, 11_975, 11_720, -8280]);
  });

  test('can be searched', async () => {
    expect(
      await listRowValues(context, CHECKING, 'description', {
        filter: {text: 'MÜLLER'},
      }),
    ).toEqual(['Café Müller']);
  });

  test('ends with the schema of a new database', async () => {
    expect(await readSchema(context)).toEqual(
      await readSchema(await createTestContext()),
    );
  });
});

describe('a migration on a full disk', () => {
  let device;

  beforeEach(async () => {
    device = await createObservedDevice(readDatabaseFixture(1));
    device.sqlite.run('PRAGMA max_page_count = 1');
    await expect(device.database.openStorage()).rejects.toThrow(
      StorageFullError,
    );
  });

  test('leaves the file byte for byte', () => {
    expect(device.isFileUnchanged()).toBe(true);
  });

  test('succeeds after space is freed', async () => {
    device.sqlite.run('PRAGMA max_page_count = 100000');

    const storage = await device.database.openStorage();

    expect(await readStoredState({storage})).toMatchObject(
      readExpectedRecords(1),
    );
  });
});
