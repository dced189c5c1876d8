import {screen} from '@testing-library/react-native';
import {
  openFile,
  fillField,
  pressButton,
  pressByRole,
  renderApp,
} from '../support/renderApp';
import {
  buildEntry,
  createSeededContext,
  createTestDevice,
} from '../support/testDevice';

async function openSettings(deviceOptions = {}) {
  const {context} = await createSeededContext(
    [{entries: [buildEntry()]}],
    deviceOptions,
  );
  await renderApp(context);
  await pressButton('Settings');
  return context;
}

test('shows the privacy notice', async () => {
  await openSettings();

  expect(screen.getByText('Data stays on this device')).toBeOnTheScreen();
});

test('shows the app version', async () => {
  await openSettings({appVersion: '2.5.1'});

  expect(screen.getByText('Counterfoil 2.5.1')).toBeOnTheScreen();
});

test('the default currency prefills a new file', async () => {
  await openSettings();

  await pressButton('Default currency, USD');
  await fillField('Search currencies', 'yen');
  await pressByRole('radio', /^JPY/);
  await pressButton('Back');
  await pressButton('New file');

  expect(screen.getByLabelText(/^Default currency, JPY/)).toBeOnTheScreen();
});

test('each date format is listed with today as its example', async () => {
  await openSettings();

  await pressButton('Date format, Mar 18, 2027');

  expect(
    screen.getAllByRole('radio').map(row => row.props.accessibilityLabel),
  ).toEqual([
    'Mar 18, 2027, Month name, day, year',
    '18 Mar 2027, Day, month name, year',
    '03/18/2027, Month, day, year',
    '18/03/2027, Day, month, year',
    '2027-03-18, Year, month, day',
  ]);
});

test('the date format applies to the rows of a ledger', async () => {
  await openSettings();

  await pressButton(/^Date format/);
  await pressByRole('radio', /^18\/03\/2027/);
  await pressButton('Back');
  await openFile('Studio');

  expect(screen.getByLabelText(/^Row 1, 18\/03\/2027/)).toBeOnTheScreen();
});

test('the dark theme applies at once', async () => {
  await openSettings();

  await pressByRole('radio', 'Dark');

  expect(screen.getByText('Default currency')).toHaveStyle({color: '#eceef1'});
});

test('a setting survives a restart', async () => {
  const {sqlite} = await openSettings();
  await pressByRole('radio', 'Light');
  screen.unmount();

  await renderApp(await createTestDevice({databaseBytes: sqlite.export()}));
  await pressButton('Settings');

  expect(screen.getByRole('radio', {name: 'Light'})).toBeChecked();
});

test('a failed save keeps the previous value and says so', async () => {
  const {driver} = await openSettings();
  jest
    .spyOn(driver, 'execute')
    .mockRejectedValueOnce(new Error('database or disk is full'));

  await pressByRole('radio', 'Dark');

  expect(screen.getByRole('radio', {name: 'System'})).toBeChecked();
  expect(screen.getByText("Couldn't save — free some space")).toBeOnTheScreen();
});
