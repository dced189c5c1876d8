import {ConstraintError} from '../../src/ports/storageErrors';
import {
  buildStoredEntry,
  createContractStorage,
  FILE,
  IMPLEMENTATIONS,
  LEDGER,
  listIds,
  OTHER_LEDGER,
} from './contractSupport';
import {readStoredState} from './storedState';

const FORCED_ERROR = new Error('forced error');

async function writeAndThrow({repository}) {
  await repository.updateFile({...FILE, name: 'Renamed'});
  await repository.deleteLedger(OTHER_LEDGER.id);
  await repository.deleteLedgerEntries(LEDGER.id);
  await repository.insertEntries([buildStoredEntry('new', {amountMinor: 7})]);
  await repository.listMonthSummaries(LEDGER.id);
  throw FORCED_ERROR;
}

describe.each(IMPLEMENTATIONS)('%s storage', implementation => {
  let storage;
  let repository;

  beforeEach(async () => {
    ({storage, repository} = await createContractStorage(implementation, [
      buildStoredEntry('entry'),
    ]));
  });

  function runFailingTransaction() {
    return expect(storage.runInTransaction(writeAndThrow)).rejects.toBe(
      FORCED_ERROR,
    );
  }

  test('a transaction resolves to the result of its operation', async () => {
    expect(await storage.runInTransaction(async () => 42)).toBe(42);
  });

  test('a forced error rolls back every write of the transaction', async () => {
    const expectedState = await readStoredState({storage});

    await runFailingTransaction();

    expect(await readStoredState({storage})).toEqual(expectedState);
  });

  test('a constraint error in a batch stores none of its entries', async () => {
    const entries = Array.from({length: 501}, (_, index) =>
      buildStoredEntry(`new${index}`, {amountMinor: 500 - index}),
    );

    await expect(repository.insertEntries(entries)).rejects.toThrow(
      ConstraintError,
    );

    expect(listIds(await repository.listEntries(LEDGER.id))).toEqual(['entry']);
  });

  test('a write succeeds after a rollback', async () => {
    await runFailingTransaction();

    await repository.deleteEntry('entry');

    expect(await repository.listEntries(LEDGER.id)).toEqual([]);
  });

  test('a read that starts during a transaction sees none of its uncommitted writes', async () => {
    const transaction = runFailingTransaction();
    const {entries} = await readStoredState({storage});
    await transaction;

    expect(listIds(entries)).toEqual(['entry']);
  });

  test('operations run one at a time, in call order', async () => {
    const appendToName = suffix =>
      storage.runInTransaction(async session => {
        const file = await session.repository.findFile(FILE.id);
        await session.repository.updateFile({
          ...file,
          name: file.name + suffix,
        });
      });

    await Promise.all(['1', '2', '3'].map(appendToName));

    expect((await repository.findFile(FILE.id)).name).toBe('Studio123');
  });

  test('a commit calls the listener once', async () => {
    const listener = jest.fn();
    storage.subscribeToCommits(listener);

    await repository.deleteEntry('entry');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a read and a rollback call no listener', async () => {
    const listener = jest.fn();
    storage.subscribeToCommits(listener);

    await readStoredState({storage});
    await runFailingTransaction();

    expect(listener).not.toHaveBeenCalled();
  });

  test('an unsubscribed listener is not called', async () => {
    const listener = jest.fn();
    const unsubscribe = storage.subscribeToCommits(listener);

    unsubscribe();
    await repository.deleteEntry('entry');

    expect(listener).not.toHaveBeenCalled();
  });
});
