import {StorageFullError} from '../../src/ports/storageErrors';
import {createEntry} from '../../src/services/entries';
import {readSettings} from '../../src/services/settings';
import {TaskCancelledError} from '../../src/services/tasks';
import {failNextCommit} from '../support/failNextCommit';
import {
  buildEntry,
  createSeededContext,
  listStoredEntries,
} from '../support/testDevice';
import {
  buildEntries,
  decodeFile,
  listCsvRecords,
  runExport,
} from './exportSupport';

const THREE_CHUNKS = {entries: buildEntries(1250)};

describe('storage lock', () => {
  test('a write during the export is in neither its rows nor its figures', async () => {
    const seeded = await createSeededContext([THREE_CHUNKS, {}]);
    const {context, ledgers} = seeded;
    let pendingWrite;

    await runExport(
      seeded,
      {scope: 'file'},
      {
        onProgress: () =>
          (pendingWrite ??= createEntry(context, ledgers[1].id, buildEntry())),
      },
    );
    await pendingWrite;

    const [{files, body}] = context.mailComposer.deliveries;
    expect(listCsvRecords(decodeFile(files[1]))).toEqual([]);
    expect(body).toMatch(/0 entries\nClosing balance: \$0\.00$/);
  });

  test.each([
    ['pdfRenderer', 'renderPdf'],
    ['mailComposer', 'composeMail'],
  ])('is free during %s.%s', async (portName, methodName) => {
    const seeded = await createSeededContext();
    const {context, ledger} = seeded;
    const callOriginal = context[portName][methodName].bind(context[portName]);
    context[portName][methodName] = async request => {
      await createEntry(context, ledger.id, buildEntry());
      return callOriginal(request);
    };

    await runExport(seeded, {format: 'pdf'});

    expect(await listStoredEntries(context, ledger.id)).toHaveLength(1);
  });
});

describe('last format', () => {
  test('is saved', async () => {
    const seeded = await createSeededContext();

    await runExport(seeded, {format: 'csv'});

    expect((await readSettings(seeded.context)).exportFormat).toBe('csv');
  });

  test('does not block the export when it cannot be saved', async () => {
    const seeded = await createSeededContext();
    failNextCommit(seeded.context);

    expect(await runExport(seeded, {format: 'csv'})).toEqual({
      destination: 'mail',
      outcome: 'sent',
    });
  });
});

describe('progress', () => {
  test.each([
    ['csv', [0.4, 0.8, 1]],
    ['pdf', [0.2, 0.4, 0.5, 0.7, 0.9, 1]],
  ])(
    'of a %s is reported after each chunk',
    async (format, expectedFractions) => {
      const fractions = new Set();

      await runExport(
        await createSeededContext([THREE_CHUNKS]),
        {format},
        {onProgress: fraction => fractions.add(fraction)},
      );

      expect([...fractions]).toEqual(expectedFractions);
    },
  );

  test.each(['csv', 'pdf'])(
    'of a %s lets timers run between chunks',
    async format => {
      const events = [];
      function onProgress() {
        events.push('chunk');
        setTimeout(() => events.push('timer'), 0);
      }

      await runExport(
        await createSeededContext([THREE_CHUNKS]),
        {format},
        {onProgress},
      );

      expect(events.join(' ')).toMatch(/^(chunk timer ?){3,}$/);
    },
  );
});

describe('cancellation', () => {
  test.each([
    ['csv', 'onProgress'],
    ['pdf', 'onProgress'],
    ['pdf', 'onRenderStart'],
  ])(
    'of a %s at %s leaves neither a message nor a file',
    async (format, callbackName) => {
      const seeded = await createSeededContext([THREE_CHUNKS]);
      const controller = new AbortController();
      const options = {
        signal: controller.signal,
        [callbackName]: () => controller.abort(),
      };

      await expect(runExport(seeded, {format}, options)).rejects.toThrow(
        TaskCancelledError,
      );

      expect(seeded.context.mailComposer.deliveries).toEqual([]);
      expect(seeded.context.fileSystem.listCachedFiles()).toEqual([]);
    },
  );
});

describe('row limit', () => {
  let seeded;

  beforeAll(async () => {
    seeded = await createSeededContext([
      {entries: buildEntries(20_000)},
      {entries: buildEntries(1)},
    ]);
  });

  test('a PDF takes 20,000 rows', async () => {
    expect(await runExport(seeded, {format: 'pdf'})).toMatchObject({
      outcome: 'sent',
    });
  });

  test('a PDF of 20,001 rows across its ledgers is refused before a row is read', async () => {
    const onProgress = jest.fn();

    await expect(
      runExport(seeded, {format: 'pdf', scope: 'file'}, {onProgress}),
    ).rejects.toThrow('rowCount must be at most 20000, received 20001');

    expect(onProgress).not.toHaveBeenCalled();
  });

  test('a CSV has none', async () => {
    expect(await runExport(seeded, {scope: 'file'})).toMatchObject({
      outcome: 'sent',
    });
  });
});

describe('attachments', () => {
  test.each([
    ['mail', 'sent'],
    ['mail', 'saved'],
    ['mail', 'cancelled'],
    ['mail', 'failed'],
    ['share', 'shared'],
    ['share', 'cancelled'],
  ])('are deleted when %s reports "%s"', async (destination, outcome) => {
    const seeded = await createSeededContext();
    const {mailComposer, fileSharer, fileSystem} = seeded.context;
    mailComposer.outcome = fileSharer.outcome = outcome;

    await runExport(seeded, {destination});

    expect(fileSystem.listCachedFiles()).toEqual([]);
  });

  test.each([
    ['mail', 'opened'],
    ['share', 'opened'],
    ['mail', 'unavailable'],
  ])(
    'stay readable on Android after %s returns "%s"',
    async (destination, outcome) => {
      const seeded = await createSeededContext();
      const {mailComposer, fileSharer, fileSystem} = seeded.context;
      mailComposer.outcome = outcome;
      fileSharer.outcome = 'opened';

      await runExport(seeded, {destination});

      const [{files}] = [...mailComposer.deliveries, ...fileSharer.deliveries];
      expect(await fileSystem.readBytes(files[0].path)).toEqual(files[0].bytes);
    },
  );

  test('are deleted after a failed write', async () => {
    const seeded = await createSeededContext([THREE_CHUNKS]);
    const {fileSystem} = seeded.context;
    jest
      .spyOn(fileSystem, 'appendText')
      .mockRejectedValue(new StorageFullError());

    await expect(runExport(seeded)).rejects.toThrow(StorageFullError);

    expect(fileSystem.listCachedFiles()).toEqual([]);
  });
});
