import {StorageFullError} from '../../src/ports/storageErrors';
import {readStoredState} from '../storage/storedState';
import {readView} from '../support/testDevice';
import {createWriteScenario, WRITES} from './writes';

async function createWipedScenario() {
  const scenario = await createWriteScenario();
  await WRITES.deleteFile(scenario);
  return scenario;
}

const CASES = [
  ...Object.entries(WRITES).map(([name, runWrite]) => [
    name,
    runWrite,
    createWriteScenario,
  ]),
  [
    'restoreBackup on a device without files',
    WRITES.restoreBackup,
    createWipedScenario,
  ],
];

/** Also reads a filtered view, whose sums are cached apart from the unfiltered ones. */
async function readState({context, ledger}) {
  return {
    ...(await readStoredState(context)),
    filteredView: await readView(context, ledger.id, {
      filter: {cleared: false},
    }),
  };
}

/** Runs a write whose statement at `statementIndex` fails. Returns undefined when the write has fewer statements. */
async function runFailingWrite(scenario, runWrite, statementIndex) {
  const {driver} = scenario.context;
  const {execute} = driver;
  const stateBefore = await readState(scenario);
  let statementCount = 0;
  driver.execute = async (sql, parameters) => {
    statementCount += 1;
    if (statementCount === statementIndex + 1) {
      throw new Error('database or disk is full');
    }
    return execute(sql, parameters);
  };
  const [{reason: error}] = await Promise.allSettled([runWrite(scenario)]);
  driver.execute = execute;
  if (statementCount <= statementIndex) {
    return undefined;
  }

  const stateAfter = await readState(scenario);
  const [{reason: retryError}] = await Promise.allSettled([runWrite(scenario)]);
  return {
    error,
    stateBefore,
    stateAfter,
    retryError,
    stateAfterRetry: await readState(scenario),
  };
}

describe.each(CASES)(
  '%s, whichever of its statements fails',
  (_, runWrite, createScenario) => {
    /** One for each statement, from BEGIN to COMMIT. */
    const failures = [];

    beforeAll(async () => {
      let failure = await runFailingWrite(await createScenario(), runWrite, 0);
      while (failure) {
        failures.push(failure);
        failure = await runFailingWrite(
          await createScenario(),
          runWrite,
          failures.length,
        );
      }
    });

    beforeEach(() => expect.hasAssertions());

    test('rejects with StorageFullError', () => {
      for (const {error} of failures) {
        expect(error).toBeInstanceOf(StorageFullError);
      }
    });

    test('leaves the records and the cached balances unchanged', () => {
      for (const {stateBefore, stateAfter} of failures) {
        expect(stateAfter).toEqual(stateBefore);
      }
    });

    test('succeeds on the next attempt', () => {
      for (const {stateBefore, retryError, stateAfterRetry} of failures) {
        expect(retryError).toBeUndefined();
        expect(stateAfterRetry).not.toEqual(stateBefore);
      }
    });
  },
);
