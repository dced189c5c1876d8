import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {createTestDevice} from '../support/testDevice';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/database');

export function readDatabaseFixture(version) {
  return readFileSync(join(FIXTURE_DIRECTORY, `version-${version}.sqlite`));
}

/** Returns the records that the fixture of `version` holds. */
export function readExpectedRecords(version) {
  return JSON.parse(
    readFileSync(join(FIXTURE_DIRECTORY, `version-${version}.json`), 'utf8'),
  );
}

/**
 * Returns a device on a copy of `bytes`. sql.js writes through to a Buffer, so
 * the copy is the file itself; `export()` would rebuild it, and fails on damage.
 */
export async function createObservedDevice(bytes) {
  const databaseBytes = Buffer.from(bytes);
  const device = await createTestDevice({databaseBytes});
  return {...device, isFileUnchanged: () => databaseBytes.equals(bytes)};
}
