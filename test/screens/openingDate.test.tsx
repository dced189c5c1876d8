import {screen} from '@testing-library/react-native';
import {addEntry, listBalances, listRows} from '../support/ledgerScreen';
import {fillField, pressButton, renderLedger} from '../support/renderApp';
import {listStoredEntries} from '../support/testDevice';

async function enterEntryBeforeOpeningDate(openingBalanceMinor) {
  const seeded = await renderLedger([
    {openingDate: '2027-03-10', openingBalanceMinor},
  ]);
  await addEntry({
    amount: '20',
    description: 'Paint',
    dayName: 'March 2, 2027',
  });
  return seeded;
}

test('an entry before the opening date is rejected with that date', async () => {
  const {context, ledger} = await enterEntryBeforeOpeningDate(0);

  expect(
    screen.getAllByText(/Ledger 1 opens on Mar 10, 2027/)[0],
  ).toBeOnTheScreen();
  expect(await listStoredEntries(context, ledger.id)).toEqual([]);
});

test('with a zero opening balance, one tap moves the opening date', async () => {
  await enterEntryBeforeOpeningDate(0);

  await pressButton('Move opening date');
  await pressButton('Save');

  expect(listRows()).toMatchObject([{date: 'Mar 2, 2027', balance: '−$20.00'}]);
});

test('with another opening balance, moving the date asks for the balance on the new date', async () => {
  await enterEntryBeforeOpeningDate(10_000);
  await pressButton('Move opening date');

  await fillField('Balance at the start of Mar 2, 2027', '120');
  await pressButton('Move opening date');
  await pressButton('Save');

  expect(listBalances()).toEqual(['$100.00']);
});
