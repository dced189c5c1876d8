import initSqlJs from 'sql.js';
import {createFakeDevice, openServiceContext} from '../../dev/fakes/fakeDevice';
import {createSqlJsDriver} from '../../dev/fakes/sqlJsDriver';
import {seedFile} from '../../dev/samples/seedFile';
import {readLedgerView} from '../../src/services/ledgerView';

export const TODAY = '2027-03-18';

/**
 * Returns fake dependencies on a new SQLite database, or on `databaseBytes`.
 * Assign `clock.time` to move the clock, and spy on `driver.execute` to inject faults.
 */
export async function createTestDevice({
  databaseBytes = undefined,
  ...overrides
} = {}) {
  const sqlJs = await initSqlJs();
  const sqlite = new sqlJs.Database(databaseBytes);
  const driver = createSqlJsDriver(sqlite);
  const clock = {time: new Date(`${TODAY}T12:00`)};
  return {
    ...createFakeDevice(driver),
    getCurrentTime: () => clock.time,
    sqlite,
    driver,
    clock,
    ...overrides,
  };
}

/** Returns a test device that is also a `ServiceContext`. */
export async function createTestContext(options = {}) {
  const device = await createTestDevice(options);
  return {...device, ...(await openServiceContext(device))};
}

export function buildEntry(overrides = {}) {
  return {
    date: TODAY,
    type: 'payment',
    amountMinor: 1000,
    reference: '',
    description: 'Supplies',
    category: '',
    memo: '',
    cleared: false,
    ...overrides,
  };
}

/** Returns a context with the file "Studio", which has one ledger for each seed. */
export async function createSeededContext(ledgerSeeds = [{}], options = {}) {
  const context = await createTestContext(options);
  const {file, ledgers} = await seedFile(context, 'Studio', ledgerSeeds);
  return {context, file, ledgers, ledger: ledgers[0]};
}

export function listStoredEntries(context, ledgerId) {
  return context.storage.runRead(({repository}) =>
    repository.listEntries(ledgerId),
  );
}

export function readView(context, ledgerId, request = {}) {
  return readLedgerView(context, {ledgerId, today: TODAY, ...request});
}
