import {screen} from '@testing-library/react-native';
import {failNextCommit} from '../support/failNextCommit';
import {
  getCellInput,
  listBalances,
  listDescriptions,
  runRowAction,
  sendCellEvent,
  typeInCell,
} from '../support/ledgerScreen';
import {
  pressButton,
  pressByRole,
  renderLedger,
  runAndSettle,
} from '../support/renderApp';
import {buildEntry, listStoredEntries} from '../support/testDevice';
import {TABLET_LANDSCAPE} from '../support/windowSize';

const LEDGER = {
  openingBalanceMinor: 10_000,
  openingDate: '2027-03-02',
  entries: [
    buildEntry({
      date: '2027-03-03',
      description: 'ATM',
      type: 'withdrawal',
      amountMinor: 2000,
      category: 'Cash',
    }),
    buildEntry({
      date: '2027-03-05',
      description: 'Invoice',
      type: 'deposit',
      amountMinor: 5000,
    }),
  ],
};

let seeded;

beforeEach(async () => {
  seeded = await renderLedger([LEDGER, {}], {windowSize: TABLET_LANDSCAPE});
});

const listEntries = () => listStoredEntries(seeded.context, seeded.ledger.id);

test.each(['submitEditing', 'blur'])('%s commits the cell', async eventName => {
  await typeInCell('Payment (−), $20.00', '25');

  await sendCellEvent(eventName);

  expect(listBalances()).toEqual(['$75.00', '$125.00']);
});

test('Escape cancels the edit', async () => {
  await typeInCell('Description, ATM', 'Bank');

  await sendCellEvent('keyPress', {nativeEvent: {key: 'Escape'}});

  expect(
    screen.getByRole('button', {name: 'Description, ATM'}),
  ).toBeOnTheScreen();
});

test('the Next key opens the next cell', async () => {
  await typeInCell('Description, ATM', 'Bank');

  await sendCellEvent('submitEditing');

  expect(getCellInput()).toHaveDisplayValue('Cash');
});

test('tapping another cell commits the open one', async () => {
  await typeInCell('Description, ATM', 'Bank');

  await pressButton('Description, Invoice');

  expect(listDescriptions()).toEqual(['Bank', 'Invoice']);
});

test('switching tabs commits the open cell', async () => {
  await typeInCell('Description, ATM', 'Bank');

  await pressByRole('tab', 'Ledger 2');

  expect((await listEntries())[0].description).toBe('Bank');
});

test('the editor starts from a cell that was committed as the row menu opened', async () => {
  await typeInCell('Description, ATM', 'Bank');
  const {onBlur} = getCellInput().props;
  await runRowAction(1, 'menu');
  await runAndSettle(onBlur);

  await pressButton('Edit');

  expect(screen.getByLabelText('Payee or description')).toHaveDisplayValue(
    'Bank',
  );
});

test('an invalid value keeps the cell open with its message', async () => {
  await typeInCell('Payment (−), $20.00', '0');

  await pressButton('Description, Invoice');

  expect(getCellInput()).toHaveDisplayValue('0');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter an amount above zero',
  );
});

test('an edited withdrawal stays a withdrawal', async () => {
  await typeInCell('Payment (−), $20.00', '25');

  await sendCellEvent('submitEditing');

  expect((await listEntries())[0].type).toBe('withdrawal');
});

test('typing in the other amount column moves the amount and changes the type', async () => {
  await typeInCell('Payment (−)', '30');

  await sendCellEvent('submitEditing');

  expect((await listEntries())[1]).toMatchObject({
    type: 'payment',
    amountMinor: 3000,
  });
});

test('leaving the other amount column empty changes nothing', async () => {
  await pressButton('Payment (−)');

  await sendCellEvent('blur');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(listBalances()).toEqual(['$80.00', '$130.00']);
});

test('Undo reverses an inline edit', async () => {
  await typeInCell('Payment (−), $20.00', '25');
  await sendCellEvent('submitEditing');

  await pressButton('Undo');

  expect(listBalances()).toEqual(['$80.00', '$130.00']);
});

test('a failed write reopens the cell with what was typed', async () => {
  await typeInCell('Payment (−), $20.00', '25');
  failNextCommit(seeded.context);

  await sendCellEvent('submitEditing');

  expect(screen.getByText("Couldn't save — free some space")).toBeOnTheScreen();
  expect(getCellInput()).toHaveDisplayValue('25');
});

test('a re-dated row goes last in its new day', async () => {
  await pressButton('Date, Mar 3, 2027');

  await pressButton('Friday, March 5, 2027');

  expect(listDescriptions()).toEqual(['Invoice', 'ATM']);
});

test('a date before the opening date continues in the editor, which offers to move it', async () => {
  await pressButton('Date, Mar 3, 2027');

  await pressButton('Monday, March 1, 2027');

  expect(
    screen.getByRole('button', {name: 'Move opening date'}),
  ).toBeOnTheScreen();
});

test('the totals row sums both amount columns', () => {
  expect(screen.getByRole('summary')).toHaveTextContent(
    'Totals$20.00$50.00$130.00',
  );
});
