import {screen} from '@testing-library/react-native';
import {
  chooseEntryDate,
  getRow,
  listBalances,
  listDescriptions,
  listRows,
  runRowAction,
  sendCellEvent,
  typeInCell,
} from '../support/ledgerScreen';
import {
  fillField,
  pressButton,
  pressByRole,
  pressElement,
  renderLedger,
} from '../support/renderApp';
import {buildEntry} from '../support/testDevice';
import {TABLET_LANDSCAPE} from '../support/windowSize';

const LEDGERS = [
  {name: 'Checking', openingBalanceMinor: 10_000},
  {name: 'Savings'},
  {name: 'Euros', currency: 'EUR'},
];

async function startTransfer(ledgerName, amount) {
  await pressButton('Add entry');
  await pressByRole('checkbox', 'Transfer');
  await pressByRole('radio', ledgerName);
  await fillField('Amount', amount);
}

async function listRowsOfTab(ledgerName) {
  await pressByRole('tab', ledgerName);
  return listRows();
}

/** Opens Checking, from which $40.00 went to the ledger "Other". */
function renderTransfer({
  currency = 'USD',
  amountMinor = 4000,
  cleared = false,
  ...renderOptions
} = {}) {
  return renderLedger(
    [
      {
        name: 'Checking',
        entries: [
          buildEntry({
            type: 'withdrawal',
            amountMinor: 4000,
            transferId: 'transfer-1',
          }),
        ],
      },
      {
        name: 'Other',
        currency,
        entries: [
          buildEntry({
            type: 'deposit',
            amountMinor,
            cleared,
            transferId: 'transfer-1',
          }),
        ],
      },
    ],
    renderOptions,
  );
}

describe('a new transfer', () => {
  test('is not offered in a file with one ledger', async () => {
    await renderLedger();

    await pressButton('Add entry');

    expect(screen.queryByRole('checkbox', {name: 'Transfer'})).toBeNull();
  });

  test('adds a described row to each ledger', async () => {
    await renderLedger(LEDGERS);
    await startTransfer('Savings', '40');

    await pressButton('Save');

    expect(listRows()).toMatchObject([
      {description: 'Transfer to Savings', balance: '$60.00'},
    ]);
    expect(await listRowsOfTab('Savings')).toMatchObject([
      {description: 'Transfer from Checking', balance: '$40.00'},
    ]);
  });

  test('with Receive takes the money from the other ledger', async () => {
    await renderLedger(LEDGERS);
    await startTransfer('Savings', '40');
    await pressByRole('radio', 'Receive');

    await pressButton('Save');

    expect(await listRowsOfTab('Savings')).toMatchObject([
      {balance: '−$40.00'},
    ]);
  });

  test('across currencies requires the second amount', async () => {
    await renderLedger(LEDGERS);
    await startTransfer('Euros', '40');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount');
  });

  test('across currencies stores the second amount as typed', async () => {
    await renderLedger(LEDGERS);
    await startTransfer('Euros', '40');
    await fillField('Amount in Euros (EUR)', '36.80');

    await pressButton('Save');

    expect(await listRowsOfTab('Euros')).toMatchObject([{balance: '€36.80'}]);
  });

  test('needs no second amount after switching to a ledger in the same currency', async () => {
    await renderLedger(LEDGERS);
    await startTransfer('Euros', '40');
    await pressByRole('radio', 'Savings');

    await pressButton('Save');

    expect(listBalances()).toEqual(['$60.00']);
  });
});

describe('a saved transfer', () => {
  test('has no type control', async () => {
    await renderTransfer();

    await pressElement(getRow(1));

    expect(screen.getByText('Transfer to Other')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('changes its date and amount on both sides', async () => {
    await renderTransfer();
    await pressElement(getRow(1));
    await fillField('Amount', '55');
    await chooseEntryDate('March 2, 2027');

    await pressButton('Save');

    expect(await listRowsOfTab('Other')).toMatchObject([
      {date: 'Mar 2, 2027', amount: '$55.00'},
    ]);
  });

  test('asks before changing a cleared other side', async () => {
    await renderTransfer({cleared: true});
    await pressElement(getRow(1));
    await fillField('Amount', '55');
    await pressButton('Save');

    await pressButton('Change both');

    expect(await listRowsOfTab('Other')).toMatchObject([{amount: '$55.00'}]);
  });

  test('does not ask when the cleared other side stays as it is', async () => {
    await renderTransfer({cleared: true});
    await pressElement(getRow(1));
    await fillField('Description', 'Tax reserve');

    await pressButton('Save');

    expect(listDescriptions()).toEqual(['Tax reserve']);
  });

  test('is deleted on both sides', async () => {
    await renderTransfer();
    await runRowAction(1, 'delete');

    await pressButton('Delete');

    expect(await listRowsOfTab('Other')).toEqual([]);
  });

  test('is duplicated as a new transfer', async () => {
    await renderTransfer();
    await runRowAction(1, 'duplicate');

    await pressButton('Save');

    expect(await listRowsOfTab('Other')).toMatchObject([
      {balance: '$40.00'},
      {balance: '$80.00'},
    ]);
  });
});

describe('an inline edit of a transfer', () => {
  test('changes both sides', async () => {
    await renderTransfer({windowSize: TABLET_LANDSCAPE});
    await typeInCell('Payment (−), $40.00', '55');

    await sendCellEvent('submitEditing');

    expect(await listRowsOfTab('Other')).toMatchObject([{amount: '$55.00'}]);
  });

  test('across currencies opens the editor with both amounts', async () => {
    await renderTransfer({
      windowSize: TABLET_LANDSCAPE,
      currency: 'EUR',
      amountMinor: 3680,
    });
    await typeInCell('Payment (−), $40.00', '55');

    await sendCellEvent('submitEditing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('55.00');
    expect(screen.getByLabelText('Amount in Other (EUR)')).toHaveDisplayValue(
      '36.80',
    );
  });

  test('cannot change the type', async () => {
    await renderTransfer({windowSize: TABLET_LANDSCAPE});
    await typeInCell('Deposit (+)', '55');

    await sendCellEvent('submitEditing');

    expect(
      screen.getByText('A transfer can’t change direction'),
    ).toBeOnTheScreen();
  });
});
