import {fireEvent, screen} from '@testing-library/react-native';
import {getHeaderBalance, listBalances} from '../support/ledgerScreen';
import {
  fillField,
  pressButton,
  pressByRole,
  renderLedger,
  runAndSettle,
} from '../support/renderApp';
import {buildEntry} from '../support/testDevice';

const TWO_ENTRIES = [buildEntry({date: '2027-01-05'}), buildEntry()];

async function openSettings(ledgerSeeds) {
  await renderLedger(ledgerSeeds);
  await pressButton('Ledger settings');
}

async function chooseCurrency(code) {
  await pressButton(/^Currency, /);
  await fillField('Search currencies', code);
  await pressByRole('radio', new RegExp(`^${code}, `));
}

test('the opening balance in the header opens the settings', async () => {
  await renderLedger();

  await pressButton(/^Opening/);

  expect(
    screen.getByRole('heading', {name: 'Ledger settings'}),
  ).toBeOnTheScreen();
});

test('a new name shows on the tab', async () => {
  await openSettings([{}]);

  await fillField('Name', 'Checking');
  await pressButton('Save');

  expect(screen.getByRole('tab', {name: 'Checking'})).toBeOnTheScreen();
});

test('the overdrawn switch makes the opening balance negative', async () => {
  await openSettings([{entries: TWO_ENTRIES}]);
  await fillField('Opening balance', '50');

  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('Overdrawn or owed'), 'valueChange', true),
  );
  await pressButton('Save');

  expect(listBalances()).toEqual(['−$60.00', '−$70.00']);
});

test('the opening date cannot follow the first entry', async () => {
  await openSettings([{entries: TWO_ENTRIES}]);
  await pressButton(/^Opening date/);
  await pressButton('Wednesday, January 6, 2027');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^The first entry is on Jan 5, 2027/,
  );
});

describe('currency', () => {
  test('with entries, other minor digits show "Clear entries first"', async () => {
    await openSettings([{entries: TWO_ENTRIES}]);
    await chooseCurrency('JPY');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Clear entries first');
  });

  test('with entries, the same minor digits change after a confirmation, unconverted', async () => {
    await openSettings([{entries: TWO_ENTRIES}]);
    await chooseCurrency('EUR');
    await pressButton('Save');

    await pressButton('Change currency');

    expect(getHeaderBalance()).toBe('−€20.00');
  });

  test('without entries, the opening balance keeps its face value', async () => {
    await openSettings([{openingBalanceMinor: 10_000}]);
    await chooseCurrency('JPY');

    await pressButton('Save');

    expect(getHeaderBalance()).toBe('¥100');
  });

  test('a fraction that does not fit the new currency is a field error', async () => {
    await openSettings([{openingBalanceMinor: 10_050}]);
    await chooseCurrency('JPY');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('JPY has no decimals');
  });
});

describe('Clear all entries', () => {
  test('states the entry count', async () => {
    await openSettings([{entries: TWO_ENTRIES}]);

    await pressButton('Clear all entries');

    expect(screen.getByText(/deletes 2 entries/)).toBeOnTheScreen();
  });

  test('leaves the opening balance', async () => {
    await openSettings([{openingBalanceMinor: 500, entries: TWO_ENTRIES}]);
    await pressButton('Clear all entries');

    await pressButton('Clear entries');

    expect(getHeaderBalance()).toBe('$5.00');
  });
});

test('the last ledger cannot be deleted', async () => {
  await openSettings([{}]);

  expect(
    screen.getByRole('button', {
      name: 'Delete ledger, A file needs at least one ledger',
    }),
  ).toBeDisabled();
});
