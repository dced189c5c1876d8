import {AppState} from 'react-native';
import {
  deleteExpiredDirectories,
  runInTemporaryDirectory,
} from '../../src/services/temporaryFiles';
import {renderApp, runAndSettle} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';

const DAY_MS = 86_400_000;

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

function writeTemporaryFile(getOutcome) {
  return runInTemporaryDirectory(device, async directory => {
    await device.fileSystem.writeText(`${directory}/ledger.csv`, 'text');
    return getOutcome();
  });
}

function advanceClock(durationMs) {
  device.clock.time = new Date(device.clock.time.getTime() + durationMs);
}

function listDirectories() {
  return device.fileSystem.listDirectory('/cache/exports');
}

describe('runInTemporaryDirectory', () => {
  test('deletes the directory after the operation', async () => {
    await writeTemporaryFile(() => 'shared');

    expect(await listDirectories()).toEqual([]);
  });

  test('deletes the directory after a failure', async () => {
    await expect(
      writeTemporaryFile(() => Promise.reject(new Error('Share failed'))),
    ).rejects.toThrow('Share failed');

    expect(await listDirectories()).toEqual([]);
  });

  test('keeps a separate directory for each "opened" outcome', async () => {
    await writeTemporaryFile(() => 'opened');
    await writeTemporaryFile(() => 'opened');

    expect(device.fileSystem.listCachedFiles()).toHaveLength(2);
  });

  test('resolves to the outcome when the deletion fails', async () => {
    jest
      .spyOn(device.fileSystem, 'deletePath')
      .mockRejectedValue(new Error('EBUSY'));

    expect(await writeTemporaryFile(() => 'sent')).toBe('sent');
  });
});

describe('deleteExpiredDirectories', () => {
  test.each([
    [DAY_MS, 1],
    [DAY_MS + 1, 0],
  ])(
    'at an age of %d ms leaves %d directories',
    async (ageMs, expectedCount) => {
      await writeTemporaryFile(() => 'opened');
      advanceClock(ageMs);

      await deleteExpiredDirectories(device);

      expect(await listDirectories()).toHaveLength(expectedCount);
    },
  );

  test('leaves the rest of the cache alone', async () => {
    await device.fileSystem.writeText('/cache/1-other.txt', 'text');

    await deleteExpiredDirectories(device);

    expect(device.fileSystem.listCachedFiles()).toEqual(['/cache/1-other.txt']);
  });

  test('runs at launch', async () => {
    await writeTemporaryFile(() => 'opened');
    advanceClock(2 * DAY_MS);

    await renderApp(device);

    expect(await listDirectories()).toEqual([]);
  });

  test('runs on return to the foreground', async () => {
    await writeTemporaryFile(() => 'opened');
    AppState.addEventListener.mockClear();
    await renderApp(device);
    advanceClock(2 * DAY_MS);

    await runAndSettle(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
      ),
    );

    expect(await listDirectories()).toEqual([]);
  });
});
