import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  getRow,
  listBalances,
  listDescriptions,
  runRowAction,
} from '../support/ledgerScreen';
import {
  pressButton,
  pressByRole,
  renderLedger,
  runAndSettle,
} from '../support/renderApp';
import {buildEntry} from '../support/testDevice';
import {LIGHT_COLORS} from '../../src/theme/colors';

const LEDGER = {
  openingBalanceMinor: 10_000,
  entries: [
    buildEntry({
      date: '2027-03-01',
      description: 'Rent',
      amountMinor: 12_000,
      reference: '101',
      category: 'Studio',
      cleared: true,
    }),
    buildEntry({
      date: '2027-03-01',
      description: 'Invoice',
      type: 'deposit',
      amountMinor: 5000,
    }),
    buildEntry({
      date: '2027-03-31',
      description: 'Insurance',
      amountMinor: 1000,
    }),
  ],
};

beforeEach(() => renderLedger([LEDGER]));

test('a row reads as one sentence', () => {
  expect(getRow(1)).toHaveAccessibleName(
    'Row 1, Mar 1, 2027, Rent, Payment $120.00, balance −$20.00, reference 101, Studio',
  );
});

test('a negative balance is red, and a payment is not', () => {
  expect(within(getRow(1)).getByText('−$20.00')).toHaveStyle({
    color: LIGHT_COLORS.error,
  });
  expect(within(getRow(1)).getByText('−$120.00')).toHaveStyle({
    color: LIGHT_COLORS.text,
  });
});

test('only a row after today has the "future" tag', () => {
  expect(screen.getAllByText('future')).toEqual([
    within(getRow(3)).getByText('future'),
  ]);
});

test('with future rows, the header also shows the balance of today', () => {
  expect(screen.getByLabelText('Today, $30.00')).toBeOnTheScreen();
});

test('the checkmark adds the row to the cleared balance', async () => {
  await pressByRole('checkbox', 'Cleared, Invoice');

  expect(
    screen.getByRole('checkbox', {name: 'Cleared, Invoice'}),
  ).toBeChecked();
  expect(screen.getByLabelText('Cleared, $30.00')).toBeOnTheScreen();
});

describe('Delete', () => {
  test('updates the later balances after confirmation', async () => {
    await runRowAction(1, 'delete');

    await pressButton('Delete');

    expect(listBalances()).toEqual(['$150.00', '$140.00']);
  });

  test('keeps the row when cancelled', async () => {
    await runRowAction(1, 'delete');

    await pressButton('Cancel');

    expect(listDescriptions()).toEqual(['Rent', 'Invoice', 'Insurance']);
  });

  test('is reversed by Undo, in the same position', async () => {
    await runRowAction(1, 'delete');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(listDescriptions()).toEqual(['Rent', 'Invoice', 'Insurance']);
  });
});

test('Duplicate opens the editor with today, no reference and not cleared', async () => {
  await runRowAction(1, 'duplicate');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('120.00');
  expect(screen.getByRole('button', {name: 'Date, Today'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Check/Ref no.')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Cleared')).not.toBeChecked();
});

describe('row menu', () => {
  test('opens on a long press', async () => {
    await runAndSettle(() => fireEvent(getRow(2), 'longPress'));

    expect(screen.getByRole('heading', {name: 'Invoice'})).toBeOnTheScreen();
  });

  test('Move up changes the balances within the day', async () => {
    await runRowAction(2, 'menu');

    await pressButton(/^Move up/);

    expect(listBalances()).toEqual(['$150.00', '$30.00', '$20.00']);
  });

  test('the last row of a day cannot move down', async () => {
    await runRowAction(2, 'menu');

    expect(screen.getByRole('button', {name: /^Move down/})).toBeDisabled();
  });
});
