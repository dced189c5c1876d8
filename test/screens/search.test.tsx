import {screen} from '@testing-library/react-native';
import {
  addEntry,
  getRow,
  listBalances,
  listDescriptions,
  listRows,
} from '../support/ledgerScreen';
import {
  fillField,
  pressButton,
  pressByRole,
  pressElement,
  renderLedger,
} from '../support/renderApp';
import {buildEntry} from '../support/testDevice';

const LEDGER = {
  openingBalanceMinor: 10_000,
  entries: [
    buildEntry({
      date: '2027-02-10',
      description: 'Rent',
      amountMinor: 4000,
      cleared: true,
    }),
    buildEntry({
      date: '2027-03-02',
      description: 'Café Müller',
      amountMinor: 550,
    }),
    buildEntry({
      date: '2027-03-05',
      description: 'Invoice',
      type: 'deposit',
      amountMinor: 9000,
    }),
  ],
};

beforeEach(async () => {
  await renderLedger([LEDGER]);
  await pressButton('Search');
});

async function searchText(text) {
  await fillField('Search entries', text);
  await screen.findByText(/^[012] of 3/);
}

async function applyFilter(role, name) {
  await pressButton('Filters');
  await pressByRole(role, name);
  await pressButton(/^Show \d/);
}

test('a match keeps its number and balance in the full ledger', async () => {
  await searchText('MÜLLER');

  expect(listRows()).toMatchObject([{rowNumber: 2, balance: '$54.50'}]);
});

test('the count and total of the matches show', async () => {
  await applyFilter('checkbox', 'Payments');

  expect(screen.getByText('2 of 3 · −$45.50')).toBeOnTheScreen();
});

test.each([
  ['checkbox', 'Deposits', ['Invoice']],
  ['radio', 'Not cleared', ['Café Müller', 'Invoice']],
  ['radio', 'Last month', ['Rent']],
])('the %s "%s" filters the rows', async (role, name, expectedDescriptions) => {
  await applyFilter(role, name);

  expect(listDescriptions()).toEqual(expectedDescriptions);
});

test('a calendar range includes both ends, in whichever order they are tapped', async () => {
  await pressButton('Filters');
  await pressByRole('radio', 'Choose…');
  await pressButton('Friday, March 5, 2027');
  await pressButton('Tuesday, March 2, 2027');

  await pressButton('Apply');

  expect(
    screen.getByRole('button', {name: 'Show 2 entries'}),
  ).toBeOnTheScreen();
});

test('the "Filtered" chip ends the search', async () => {
  await searchText('rent');

  await pressButton('Filtered, remove');

  expect(listRows()).toHaveLength(3);
});

test('a search without matches says so', async () => {
  await searchText('yacht');

  expect(screen.getByText('No matching entries')).toBeOnTheScreen();
});

test('a row can be edited while filtered', async () => {
  await searchText('invoice');
  await pressElement(getRow(3));

  await fillField('Amount', '100');
  await pressButton('Save');

  expect(listBalances()).toEqual(['$154.50']);
});

test('a saved row that the filter hides says so', async () => {
  await searchText('invoice');

  await addEntry({amount: '3', description: 'Stamps'});

  expect(screen.getByText('Saved, but hidden by the filter')).toBeOnTheScreen();
});
