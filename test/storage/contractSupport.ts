import {buildEntry, createTestContext} from '../support/testDevice';
import {createInMemoryStorage} from './inMemoryStorage';

const TIMESTAMP = '2027-03-18T12:00:00.000Z';

const STORAGE_FACTORIES = {
  'in-memory': async () => createInMemoryStorage(),
  SQLite: async () => (await createTestContext()).storage,
};

export const IMPLEMENTATIONS = Object.keys(STORAGE_FACTORIES);

export const FILE = {
  id: 'file',
  name: 'Studio',
  defaultCurrency: 'USD',
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
};

export const LEDGER = {
  id: 'ledger',
  fileId: FILE.id,
  slot: 2,
  name: 'Checking',
  currency: 'USD',
  openingBalanceMinor: -500,
  openingDate: '2027-01-01',
  updatedAt: TIMESTAMP,
};

export const OTHER_LEDGER = {...LEDGER, id: 'otherLedger', slot: 1};

export function buildStoredEntry(id, overrides = {}) {
  return buildEntry({
    id,
    ledgerId: LEDGER.id,
    seq: 1,
    importFingerprint: null,
    transferId: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  });
}

export function listIds(records) {
  return records.map(({id}) => id);
}

/**
 * Returns a storage that holds FILE, LEDGER, OTHER_LEDGER and `entries`, and a
 * repository that runs each call in a transaction of its own.
 */
export async function createContractStorage(implementation, entries = []) {
  const storage = await STORAGE_FACTORIES[implementation]();
  const methodNames = await storage.runRead(async session =>
    Object.keys(session.repository),
  );
  const repository = Object.fromEntries(
    methodNames.map(name => [
      name,
      (...values) =>
        storage.runInTransaction(session =>
          session.repository[name](...values),
        ),
    ]),
  );
  await repository.insertFile(FILE);
  await repository.insertLedger(LEDGER);
  await repository.insertLedger(OTHER_LEDGER);
  await repository.insertEntries(entries);
  return {storage, repository};
}
