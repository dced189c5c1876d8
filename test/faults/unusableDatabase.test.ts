import {openServiceContext} from '../../dev/fakes/fakeDevice';
import {MIGRATIONS} from '../../src/database/migrations';
import {deleteFile, listFileSummaries} from '../../src/services/files';
import {updateSettings} from '../../src/services/settings';
import {createObservedDevice, readDatabaseFixture} from './databaseFixtures';

/** From SQLite's file format. */
const USER_VERSION_OFFSET = 60;
const HEADER_SIZE = 100;
const PAGE_SIZE = 4096;

function readValidBytes() {
  return readDatabaseFixture(MIGRATIONS.length);
}

function setUserVersion(bytes, version) {
  bytes.writeInt32BE(version, USER_VERSION_OFFSET);
  return bytes;
}

test('isFileUnchanged detects a write to a valid database', async () => {
  const device = await createObservedDevice(readValidBytes());

  await updateSettings(await openServiceContext(device), {theme: 'light'});

  expect(device.isFileUnchanged()).toBe(false);
});

describe.each([
  [
    'a newer version',
    'newerVersion',
    setUserVersion(readValidBytes(), MIGRATIONS.length + 1),
  ],
  ['a negative version', 'corrupt', setUserVersion(readValidBytes(), -1)],
  ['a damaged header', 'corrupt', readValidBytes().fill(0xff, 0, HEADER_SIZE)],
  [
    'a damaged schema page',
    'corrupt',
    readValidBytes().fill(0xff, HEADER_SIZE, PAGE_SIZE),
  ],
  ['a truncated end', 'corrupt', readValidBytes().subarray(0, 2 * PAGE_SIZE)],
  [
    'version 1 and damaged tables',
    'corrupt',
    readDatabaseFixture(1).fill(0xff, PAGE_SIZE),
  ],
])('opening a database with %s', (_, problem, bytes) => {
  let device;

  beforeEach(async () => {
    device = await createObservedDevice(bytes);
  });

  test(`rejects with the problem "${problem}"`, async () => {
    await expect(device.database.openStorage()).rejects.toMatchObject({
      name: 'UnusableDatabaseError',
      problem,
    });
  });

  test('leaves the file byte for byte', async () => {
    await Promise.allSettled([device.database.openStorage()]);

    expect(device.isFileUnchanged()).toBe(true);
  });
});

describe('a database whose damage shows only after it has opened', () => {
  let device;
  let context;

  beforeEach(async () => {
    const {driver} = await createObservedDevice(readValidBytes());
    const [{rootpage}] = await driver.execute(
      "SELECT rootpage FROM sqlite_schema WHERE name = 'entries_in_ledger_order'",
    );
    const bytes = readValidBytes().fill(
      0xff,
      (rootpage - 1) * PAGE_SIZE,
      rootpage * PAGE_SIZE,
    );
    device = await createObservedDevice(bytes);
    context = await openServiceContext(device);
  });

  test('rejects the read that finds the damage', async () => {
    await expect(listFileSummaries(context)).rejects.toMatchObject({
      problem: 'corrupt',
    });
  });

  test('then refuses a write to an undamaged table', async () => {
    await Promise.allSettled([listFileSummaries(context)]);

    await expect(
      updateSettings(context, {theme: 'light'}),
    ).rejects.toMatchObject({problem: 'corrupt'});
  });

  test('is left byte for byte by the write that finds the damage, and by later ones', async () => {
    await Promise.allSettled([
      deleteFile(context, 'studio'),
      updateSettings(context, {theme: 'light'}),
    ]);

    expect(device.isFileUnchanged()).toBe(true);
  });
});
