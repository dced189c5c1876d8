import {screen, waitFor} from '@testing-library/react-native';
import {createFakeFileSaver} from '../../dev/fakes/fakeDelivery';
import {StorageFullError} from '../../src/ports/storageErrors';
import {pressButton, renderApp, runAndSettle} from '../support/renderApp';
import {createSeededContext, createTestContext} from '../support/testDevice';
import {unpackMembers} from './support/backupArchive';
import {suspendNextCall} from './support/suspendCall';

const BACK_UP = /^Back up all files/;
const SAVE = /^Save a backup to Files/;

async function openSettings({hasFileSaver = false} = {}) {
  const {context} = await createSeededContext([{}, {}]);
  if (hasFileSaver) {
    context.fileSaver = createFakeFileSaver(context.fileSystem);
  }
  await renderApp(context);
  await pressButton('Settings');
  return context;
}

function waitUntilProgressCloses() {
  return waitFor(() =>
    expect(screen.queryAllByText('Backing up…').length).toBe(0),
  );
}

test('the backup row counts the files and ledgers', async () => {
  await openSettings();

  expect(screen.getByText('1 file · 2 ledgers')).toBeOnTheScreen();
});

test('the backup row is disabled without files', async () => {
  await renderApp(await createTestContext());

  await pressButton('Settings');

  expect(screen.getByRole('button', {name: BACK_UP})).toBeDisabled();
});

test('Back up all files passes the zip to the share sheet', async () => {
  const {fileSharer} = await openSettings();

  await pressButton(BACK_UP);
  await screen.findByText('Backup shared');

  const members = unpackMembers(fileSharer.deliveries[0].files[0].bytes);
  expect(members['manifest.json'].files).toMatchObject([{name: 'Studio'}]);
});

test('a device with a save dialog can save the zip through it', async () => {
  const {fileSaver} = await openSettings({hasFileSaver: true});

  await pressButton(SAVE);
  await screen.findByText('Backup saved');

  expect(fileSaver.deliveries).toMatchObject([
    {files: [{name: 'counterfoil-backup-2027-03-18.zip'}]},
  ]);
});

test('a device without a save dialog has no save row', async () => {
  await openSettings();

  expect(screen.queryByRole('button', {name: SAVE})).not.toBeOnTheScreen();
});

test('Cancel stops the backup before the share sheet opens', async () => {
  const {archiver, fileSharer} = await openSettings();
  const resumeZip = suspendNextCall(archiver, 'createZip');
  await pressButton(BACK_UP);

  await pressButton('Cancel');
  await runAndSettle(resumeZip);
  await waitUntilProgressCloses();

  expect(fileSharer.deliveries).toEqual([]);
});

test('the progress dialog is closed while the share sheet is open', async () => {
  const {fileSharer} = await openSettings();
  suspendNextCall(fileSharer, 'shareFiles');

  await pressButton(BACK_UP);
  await waitFor(() => expect(fileSharer.shareFiles).toHaveBeenCalled());

  expect(screen.queryByText('Backing up…')).not.toBeOnTheScreen();
});

test.each([
  ["Couldn't save — free some space", new StorageFullError()],
  ['Couldn’t back up — try again', new Error('ERR_ZIP')],
])('a failed backup shows "%s"', async (expectedMessage, error) => {
  const {archiver} = await openSettings();
  jest.spyOn(archiver, 'createZip').mockRejectedValue(error);

  await pressButton(BACK_UP);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
