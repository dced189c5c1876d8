import {screen} from '@testing-library/react-native';
import {EXPORT_WITH_ERRORS} from '../../dev/samples/csvSamples';
import {failNextCommit} from '../support/failNextCommit';
import {getHeaderBalance, listDescriptions} from '../support/ledgerScreen';
import {
  fillField,
  pressButton,
  pressByRole,
  renderApp,
  renderLedger,
} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';
import {
  chooseCsv,
  openImportFromFile,
  renderPreview,
  selectOption,
} from './importScreen';
import {buildOwnCsv} from './importSupport';

const EXPORT = buildOwnCsv('2026-03-04,,Café,,payment,4.00,,true,96.00');

describe('rows with errors', () => {
  test('are listed with their line, value and reason', async () => {
    await renderPreview(EXPORT_WITH_ERRORS);

    expect(screen.getByText('Line 8')).toBeOnTheScreen();
    expect(screen.getByText('“2026-02-30” isn’t a date')).toBeOnTheScreen();
    expect(
      screen.getByText('“12.505” has more than 2 decimals'),
    ).toBeOnTheScreen();
  });

  test('can be skipped', async () => {
    await renderPreview(EXPORT_WITH_ERRORS);

    await pressButton('Skip 2, import 6');

    expect(getHeaderBalance()).toBe('$880.75');
  });

  test('can be a reason to cancel, which adds no ledger', async () => {
    await renderPreview(EXPORT_WITH_ERRORS);

    await pressButton('Cancel');

    expect(screen.getAllByRole('tab', {name: /^Ledger/})).toHaveLength(1);
  });
});

test('the closing balance follows an edited opening balance', async () => {
  await renderPreview(EXPORT);

  await fillField('Opening balance', '10');

  expect(screen.getByLabelText('Closing, $6.00')).toBeOnTheScreen();
});

test('a negative opening balance is prefilled', async () => {
  await renderPreview(
    buildOwnCsv('2026-03-04,,Tea,,payment,4.00,,true,-54.00'),
  );

  await pressButton('Import 1 row');

  expect(getHeaderBalance()).toBe('−$54.00');
});

test('the currency comes from the file name', async () => {
  await renderPreview(EXPORT, [{}], 'Studio - Trip (EUR).csv');

  await pressButton('Import 1 row');

  expect(getHeaderBalance()).toBe('€96.00');
});

test('choosing another currency keeps the face value of the amounts', async () => {
  await renderPreview(EXPORT);
  await pressButton('Currency, USD');
  await fillField('Search currencies', 'JPY');

  await pressByRole('radio', /^JPY/);

  expect(screen.getByLabelText('Closing, ¥96')).toBeOnTheScreen();
});

test('a typed ledger name survives a change of destination', async () => {
  await renderPreview(EXPORT);
  await fillField('Ledger name', 'Cash');

  await selectOption('File, Studio', 'New file');
  await pressButton('Import 1 row');

  expect(screen.getByRole('tab', {name: 'Cash'})).toBeSelected();
});

test('a taken file name is shown beside its field', async () => {
  await renderPreview(EXPORT, [{}], 'studio.csv');
  await selectOption('File, Studio', 'New file');

  await pressButton('Import 1 row');

  expect(
    screen.getByText('A file with this name already exists'),
  ).toBeOnTheScreen();
});

test('a full file blocks the import', async () => {
  await renderPreview(EXPORT, [{}, {}, {}, {}, {}]);

  expect(screen.getByText('A file holds up to 5 ledgers')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import'})).toBeDisabled();
});

test('from an empty Files screen, the import creates a file and opens it', async () => {
  const device = await createTestDevice();
  await renderApp(device);
  await pressButton('More options');
  await pressButton('Import CSV');
  await chooseCsv(device, EXPORT, 'Savings.csv');

  await pressButton('Import 1 row');

  expect(screen.getByRole('heading', {name: 'Savings'})).toBeOnTheScreen();
  expect(getHeaderBalance()).toBe('$96.00');
});

test('a file that is not UTF-8 reads as Western in one tap', async () => {
  await renderPreview(Buffer.from(EXPORT, 'latin1'));

  await pressButton('Western (Windows)');
  await pressButton('Import 1 row');

  expect(listDescriptions()).toEqual(['Café']);
});

test('a failed save is shown, and keeps the preview', async () => {
  const {context} = await renderPreview(EXPORT);
  failNextCommit(context);

  await pressButton('Import 1 row');

  expect(screen.getByText("Couldn't save — free some space")).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import 1 row'})).toBeEnabled();
});

test.each([
  [/is empty/, ''],
  [/isn’t a CSV text file/, '%PDF-1.7'],
  [/No transactions were found/, 'Dear Odalys,\nthank you.'],
])('a refused file gets the message %s', async (message, content) => {
  await renderPreview(content);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('an oversized file is refused with the limit', async () => {
  await renderPreview(Buffer.alloc(50 * 1024 * 1024 + 1));

  expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
});

test('cancelling the picker leaves the start state', async () => {
  await renderLedger();
  await openImportFromFile();

  await pressButton('Choose a file');

  expect(screen.getByRole('button', {name: 'Choose a file'})).toBeEnabled();
});

test('going back from an edited preview asks first', async () => {
  await renderPreview(EXPORT);
  await fillField('Ledger name', 'Savings');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Ledger name')).toHaveDisplayValue('Savings');
});
