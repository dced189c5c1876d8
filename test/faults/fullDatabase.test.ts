/** `PRAGMA max_page_count` makes SQLite itself fail as it does on a full disk, with its own choice of what to roll back. */
import {StorageFullError} from '../../src/ports/storageErrors';
import {readStoredState} from '../storage/storedState';
import {createWriteScenario, WRITES} from './writes';

const MAX_ATTEMPT_COUNT = 200;
const TABLES = ['files', 'ledgers', 'entries', 'settings'];

const REPEATABLE_WRITES = [
  'createFile',
  'createEntry',
  'createTransfer',
  'duplicateFile',
  'importIntoNewFile',
  'restoreBackup',
];

/**
 * On a device every change needs space, for the journal. The page limit does not
 * count the journal, so these triggers make each changed row need new pages.
 */
function allocatePagesOnEveryChange(sqlite) {
  sqlite.run('CREATE TABLE padding (bytes BLOB)');
  for (const table of TABLES) {
    for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
      sqlite.run(
        `CREATE TRIGGER pad_${table}_${event} AFTER ${event} ON ${table}
        BEGIN INSERT INTO padding VALUES (zeroblob(8192)); END`,
      );
    }
  }
}

/** Limits the database to its present size, and runs the write until it fails. */
async function writeUntilFull(name) {
  const scenario = await createWriteScenario();
  const {context} = scenario;
  if (!REPEATABLE_WRITES.includes(name)) {
    allocatePagesOnEveryChange(context.sqlite);
  }
  // SQLite raises a lower limit to the present page count.
  context.sqlite.run('PRAGMA max_page_count = 1');
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const stateBefore = await readStoredState(context);
    try {
      await WRITES[name](scenario);
    } catch (error) {
      return {scenario, context, stateBefore, error};
    }
  }
  throw new Error(`${name} must fail within ${MAX_ATTEMPT_COUNT} attempts`);
}

describe.each(Object.keys(WRITES))('%s on a full database', name => {
  test('rejects with StorageFullError', async () => {
    const {error} = await writeUntilFull(name);

    expect(error).toBeInstanceOf(StorageFullError);
  });

  test('leaves the records and the cached balances unchanged', async () => {
    const {context, stateBefore} = await writeUntilFull(name);

    expect(await readStoredState(context)).toEqual(stateBefore);
  });

  test('succeeds after space is freed', async () => {
    const {scenario, context, stateBefore} = await writeUntilFull(name);
    context.sqlite.run('PRAGMA max_page_count = 100000');

    await WRITES[name](scenario);

    expect(await readStoredState(context)).not.toEqual(stateBefore);
  });
});
