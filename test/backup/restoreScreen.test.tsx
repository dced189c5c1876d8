import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {StorageFullError} from '../../src/ports/storageErrors';
import {listBalances} from '../support/ledgerScreen';
import {
  openFile,
  pressButton,
  renderApp,
  runAndSettle,
} from '../support/renderApp';
import {createSeededContext, createTestContext} from '../support/testDevice';
import {editFixture, packMembers, readFixture} from './support/backupArchive';
import {listFileNames} from './support/storedRecords';
import {suspendNextCall} from './support/suspendCall';

async function openRestore(context) {
  await renderApp(context);
  await pressButton('Settings');
  await pressButton(/^Restore from a backup, /);
}

async function chooseZip(context, bytes, buttonName = 'Choose a backup') {
  context.filesToPick.push({name: 'march.zip', bytes});
  await pressButton(buttonName);
}

async function openPreview(context, bytes = readFixture()) {
  await openRestore(context);
  await chooseZip(context, bytes);
  await screen.findByText('Files to add');
  return context;
}

describe('the preview', () => {
  test('shows the date and totals of the backup', async () => {
    await openPreview(await createTestContext());

    expect(screen.getByText(/^Backup of Mar 1[23], 2027$/)).toBeOnTheScreen();
    expect(screen.getByText('2 files · 5 entries')).toBeOnTheScreen();
  });

  test('shows the counts of each file', async () => {
    await openPreview(await createTestContext());

    expect(screen.getByText('2 ledgers · 4 entries')).toBeOnTheScreen();
    expect(screen.getByText('2 ledgers · 1 entry')).toBeOnTheScreen();
  });

  test('names the copy of a file that exists', async () => {
    await openPreview((await createSeededContext()).context);

    expect(
      screen.getByText('Will be added as “Studio copy”'),
    ).toBeOnTheScreen();
  });

  test('says that settings are restored on a device without files', async () => {
    await openPreview(await createTestContext());

    expect(screen.getByText(/settings will be restored/)).toBeOnTheScreen();
  });

  test('says that settings stay on a device with files', async () => {
    await openPreview((await createSeededContext()).context);

    expect(screen.getByText(/settings will stay/)).toBeOnTheScreen();
  });

  test('deletes the picked copy on going back', async () => {
    const context = await openPreview(await createTestContext());

    await pressButton('Back');

    expect(context.fileSystem.listCachedFiles()).toEqual([]);
  });
});

describe('restoring', () => {
  test('returns to Files, where a restored ledger opens with its balances', async () => {
    await openPreview((await createSeededContext()).context);

    await pressButton('Restore 2 files');
    await screen.findByText('2 files restored');
    await openFile('Studio copy');

    expect(listBalances()).toEqual(['$150.00', '$119.75', '$99.75']);
  });

  test('applies the restored settings at once', async () => {
    await openPreview(await createTestContext());

    await pressButton('Restore 2 files');

    expect(await screen.findByLabelText('Sort by, Name')).toBeOnTheScreen();
  });

  test('adds the files once after a double tap', async () => {
    const context = await openPreview(await createTestContext());
    const button = screen.getByRole('button', {name: 'Restore 2 files'});

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('2 files restored');

    expect(await listFileNames(context)).toEqual(['Studio', 'Tōkyō 🗼']);
  });

  test('adds nothing after Cancel', async () => {
    const context = await openPreview(await createTestContext());
    const resumeExtraction = suspendNextCall(context.archiver, 'extractZip');
    await pressButton('Restore 2 files');

    await pressButton('Cancel');
    await runAndSettle(resumeExtraction);
    await screen.findByText('Files to add');

    expect(await listFileNames(context)).toEqual([]);
  });

  test('can be repeated after a full disk', async () => {
    const context = await openPreview(await createTestContext());
    jest
      .spyOn(context.archiver, 'extractZip')
      .mockRejectedValueOnce(new StorageFullError());
    await pressButton('Restore 2 files');
    await screen.findByText("Couldn't save — free some space");

    await pressButton('Restore 2 files');

    expect(await screen.findByText('2 files restored')).toBeOnTheScreen();
  });
});

describe('choosing a file', () => {
  test('starts from the empty Files screen too', async () => {
    await renderApp(await createTestContext());

    await pressButton('Restore from a backup');

    expect(screen.getByText('Bring your files back')).toBeOnTheScreen();
  });

  test('can be repeated after the picker is cancelled', async () => {
    await openRestore(await createTestContext());

    await pressButton('Choose a backup');

    expect(screen.getByRole('button', {name: 'Choose a backup'})).toBeEnabled();
  });

  test.each([
    ['This file is empty', new Uint8Array()],
    ['This file can’t be opened', readFixture().subarray(0, 1000)],
    ['This isn’t a Counterfoil backup', packMembers({'notes.json': []})],
    [
      'This backup needs a newer app',
      editFixture(({manifest}) => (manifest.version = 3)),
    ],
    [
      'An amount isn’t valid.',
      editFixture(({payment}) => (payment.amountMinor = 0)),
    ],
    [
      'Studio › Checking › Row 2',
      editFixture(({payment}) => (payment.amountMinor = 0)),
    ],
    [
      'A value is missing or isn’t valid.',
      editFixture(({payment}) => delete payment.createdAt),
    ],
    [
      'The two sides of a transfer don’t match.',
      editFixture(({transferIn}) => (transferIn.amountMinor = 1)),
    ],
  ])('explains a refusal with "%s"', async (expectedText, bytes) => {
    const context = await createTestContext();
    await openRestore(context);

    await chooseZip(context, bytes);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('names the size limit', async () => {
    const context = await createTestContext();
    jest
      .spyOn(context.documentPicker, 'pickDocument')
      .mockResolvedValue({status: 'tooLarge'});
    await openRestore(context);

    await pressButton('Choose a backup');

    expect(
      screen.getByText('A backup holds up to 500 MB when unpacked.'),
    ).toBeOnTheScreen();
  });

  test('shows a failure of the picker', async () => {
    const context = await createTestContext();
    jest
      .spyOn(context.documentPicker, 'pickDocument')
      .mockRejectedValue(new Error('keepLocalCopy failed'));
    await openRestore(context);

    await pressButton('Choose a backup');

    expect(
      screen.getByText('Couldn’t open that file — try again'),
    ).toBeOnTheScreen();
  });

  test('deletes the copy of a refused file', async () => {
    const context = await createTestContext();
    await openRestore(context);

    await chooseZip(context, packMembers({'notes.json': []}));

    await waitFor(() =>
      expect(context.fileSystem.listCachedFiles()).toEqual([]),
    );
  });

  test('accepts another file after a refusal', async () => {
    const context = await createTestContext();
    await openRestore(context);
    await chooseZip(context, new Uint8Array());

    await chooseZip(context, readFixture(), 'Choose another file');

    expect(await screen.findByText('march.zip')).toBeOnTheScreen();
  });
});
