import {fireEvent, screen, within} from '@testing-library/react-native';
import {listDescriptions} from '../support/ledgerScreen';
import {
  fillField,
  pressButton,
  pressByRole,
  renderLedger,
  runAndSettle,
} from '../support/renderApp';
import {buildEntry, listStoredEntries} from '../support/testDevice';
import {TABLET_LANDSCAPE} from '../support/windowSize';

/** The cleared balance is 700.00. */
const ENTRIES = [
  {date: '2027-03-01', description: 'Rent', amountMinor: 30_000, cleared: true},
  {date: '2027-03-10', description: 'Power', amountMinor: 4000},
  {date: '2027-03-15', description: 'Sale', type: 'deposit', amountMinor: 2500},
  {date: '2027-03-25', description: 'Insurance', amountMinor: 9000},
];

async function openReconcile({entries = ENTRIES, ...options} = {}) {
  const {context, ledger} = await renderLedger(
    [{openingBalanceMinor: 100_000, entries: entries.map(buildEntry)}],
    options,
  );
  await pressButton('Reconcile');
  context.clock.time = new Date('2027-03-18T12:01');
  return {context, listEntries: () => listStoredEntries(context, ledger.id)};
}

const enterBalance = text => fillField('Statement balance', text);
const toggleRow = description =>
  pressByRole('checkbox', `Cleared, ${description}`);
const getDifference = () =>
  within(screen.getByLabelText('Difference')).getByText(/\d|—/).props.children;

describe('ticking', () => {
  test('lists the uncleared rows up to the statement date', async () => {
    await openReconcile();

    expect(listDescriptions()).toEqual(['Power', 'Sale']);
  });

  test('an earlier statement date removes later rows', async () => {
    await openReconcile();

    await pressButton(/^Statement date/);
    await pressButton('Friday, March 12, 2027');

    expect(listDescriptions()).toEqual(['Power']);
  });

  test('a tick changes the difference', async () => {
    await openReconcile();
    await enterBalance('685');

    await toggleRow('Power');

    expect(getDifference()).toBe('+$25.00');
  });

  test('a tick is saved at once', async () => {
    const {listEntries} = await openReconcile();

    await toggleRow('Power');

    expect((await listEntries())[1].cleared).toBe(true);
  });

  test('a ticked row stays listed, and can be unticked', async () => {
    await openReconcile();
    await enterBalance('685');

    await toggleRow('Power');
    await toggleRow('Power');

    expect(getDifference()).toBe('−$15.00');
  });

  test('a difference of zero shows the finished state', async () => {
    await openReconcile();
    await enterBalance('685');

    await toggleRow('Power');
    await toggleRow('Sale');

    expect(
      screen.getByText('Your ledger agrees with the bank on Mar 18, 2027.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Done'})).toBeOnTheScreen();
  });

  test('leaving with a difference adds no adjustment entry', async () => {
    await openReconcile();
    await enterBalance('1');

    await pressButton('Finish later');

    expect(listDescriptions()).toEqual(['Rent', 'Power', 'Sale', 'Insurance']);
  });

  test('a ledger without uncleared rows says so', async () => {
    await openReconcile({entries: ENTRIES.slice(0, 1)});

    expect(screen.getByText('Nothing left to tick')).toBeOnTheScreen();
  });
});

describe('opening Reconcile again', () => {
  test('continues with the statement after Finish later', async () => {
    await openReconcile();
    await pressButton(/^Statement date/);
    await pressButton('Friday, March 12, 2027');
    await enterBalance('660');
    await pressButton('Finish later');

    await pressButton('Reconcile');

    expect(getDifference()).toBe('−$40.00');
    expect(listDescriptions()).toEqual(['Power']);
  });

  test('starts empty after a finished reconciliation', async () => {
    await openReconcile();
    await enterBalance('700');
    await pressButton('Done');

    await pressButton('Reconcile');

    expect(getDifference()).toBe('—');
  });
});

describe('the statement balance', () => {
  test('is not read as zero while it is empty', async () => {
    await openReconcile();

    expect(getDifference()).toBe('—');
  });

  test('is negative with the overdrawn switch', async () => {
    await openReconcile();
    await enterBalance('50');

    await runAndSettle(() =>
      fireEvent(
        screen.getByLabelText('Overdrawn or owed'),
        'valueChange',
        true,
      ),
    );

    expect(getDifference()).toBe('−$750.00');
  });

  test('gives no difference while it is ambiguous', async () => {
    await openReconcile();

    await enterBalance('1,234');

    expect(getDifference()).toBe('—');
  });
});

describe('hints', () => {
  test.each([
    ['660', 'Power on Mar 10 matches the difference.', 'Mark cleared'],
    ['675', 'Sale on Mar 15 may be money out, not money in.', 'Make payment'],
    ['1300', 'Rent on Mar 1 may be money in, not money out.', 'Make deposit'],
  ])(
    'for a balance of %s, "%s" is fixed by %s',
    async (balance, message, action) => {
      await openReconcile();
      await enterBalance(balance);
      expect(screen.getByText(message)).toBeOnTheScreen();

      await pressButton(action);

      expect(getDifference()).toBe('$0.00');
    },
  );

  test('a row ticked by mistake is fixed by Untick', async () => {
    await openReconcile();
    await enterBalance('700');
    await toggleRow('Power');

    await pressButton('Untick');

    expect(getDifference()).toBe('$0.00');
  });

  test('Undo reverses a corrected sign', async () => {
    const {listEntries} = await openReconcile();
    await enterBalance('1300');
    await pressButton('Make deposit');

    await pressButton('Undo');

    expect((await listEntries())[0].type).toBe('payment');
  });

  test('a transfer with the wrong sign opens in the editor', async () => {
    await openReconcile({
      entries: [
        {type: 'withdrawal', description: 'To Savings', transferId: 'pair'},
      ],
    });
    await enterBalance('1010');

    await pressButton('Open transfer');

    expect(screen.getByDisplayValue('To Savings')).toBeOnTheScreen();
  });
});

describe('a missing entry', () => {
  test('Add fee starts from the difference, so that saving it finishes', async () => {
    await openReconcile();
    await enterBalance('688');

    await pressButton('Add fee');
    await fillField('Payee or description', 'Bank fee');
    await pressButton('Save');

    expect(screen.getByText('Reconciled')).toBeOnTheScreen();
  });

  test('is cleared and dated on the statement date', async () => {
    const {listEntries} = await openReconcile({entries: []});
    await pressButton(/^Statement date/);
    await pressButton('Friday, March 12, 2027');

    await pressButton('Add a missing entry');
    await fillField('Amount', '3');
    await fillField('Payee or description', 'Bank fee');
    await pressButton('Save');

    expect(await listEntries()).toMatchObject([
      {date: '2027-03-12', cleared: true, amountMinor: 300},
    ]);
  });
});

describe('layouts', () => {
  test('a small phone takes the statement in a sheet', async () => {
    await openReconcile({windowSize: {width: 320, height: 568}});

    await enterBalance('685');
    await pressButton('Continue');

    expect(
      screen.getByRole('button', {name: 'Statement · Mar 18 · $685.00, edit'}),
    ).toBeOnTheScreen();
  });

  test('the sheet stays open until the balance is valid', async () => {
    await openReconcile({windowSize: {width: 320, height: 568}});

    await pressButton('Continue');

    expect(screen.getByText('Enter an amount')).toBeOnTheScreen();
  });

  test('a tablet shows the rows in the full grid', async () => {
    await openReconcile({windowSize: TABLET_LANDSCAPE});

    expect(screen.getByText('Check/Ref no.')).toBeOnTheScreen();
  });
});
