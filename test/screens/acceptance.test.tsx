import {screen, within} from '@testing-library/react-native';
import {seedFile} from '../../dev/samples/seedFile';
import {
  addEntry,
  getHeaderBalance,
  getRow,
  listBalances,
  listDescriptions,
} from '../support/ledgerScreen';
import {
  fillField,
  pressButton,
  pressByRole,
  pressElement,
  renderApp,
  renderLedger,
} from '../support/renderApp';
import {
  buildEntry,
  createSeededContext,
  createTestDevice,
} from '../support/testDevice';
import {TABLET_LANDSCAPE} from '../support/windowSize';

const COLUMN_HEADINGS = [
  '#',
  'Date',
  'Check/Ref no.',
  'Description',
  'Category',
  'Payment (−)',
  'Deposit (+)',
  'Cleared ✓',
  'Balance',
];

async function enterDepositAndPayment() {
  await renderLedger([{openingBalanceMinor: 10_000}]);
  await addEntry({type: 'Deposit', amount: '50.00', description: 'Invoice'});
  await addEntry({type: 'Payment', amount: '30.25', description: 'Paint'});
}

describe('acceptance check 1: Empty start', () => {
  test('a fresh install shows the empty state', async () => {
    await renderApp(await createTestDevice());

    expect(screen.getByText('No ledger files yet')).toBeOnTheScreen();
  });

  test('creating "Home" opens it with a Ledger 1 tab and an empty grid', async () => {
    await renderApp(await createTestDevice());

    await pressButton('New file');
    await fillField('Name', 'Home');
    await pressButton('Create');

    expect(screen.getByRole('heading', {name: 'Home'})).toBeOnTheScreen();
    expect(screen.getByRole('tab', {name: 'Ledger 1'})).toBeSelected();
    expect(
      screen.getByText('No entries — add your first deposit or payment'),
    ).toBeOnTheScreen();
  });
});

test('acceptance check 2: Running balance', async () => {
  await enterDepositAndPayment();

  expect(within(getRow(1)).getByText('$150.00')).toBeOnTheScreen();
  expect(within(getRow(2)).getByText('$119.75')).toBeOnTheScreen();
  expect(getHeaderBalance()).toBe('$119.75');
});

test('acceptance check 3: Edit ripples forward', async () => {
  await enterDepositAndPayment();

  await pressElement(getRow(1));
  await fillField('Amount', '40.00');
  await pressButton('Save');

  expect(listBalances()).toEqual(['$140.00', '$109.75']);
});

test('acceptance check 4: Back-dated entry', async () => {
  await renderLedger([
    {
      entries: [
        buildEntry({
          date: '2027-03-03',
          type: 'deposit',
          amountMinor: 10_000,
          description: 'Invoice',
        }),
        buildEntry({
          date: '2027-03-05',
          amountMinor: 2000,
          description: 'Paint',
        }),
      ],
    },
  ]);

  await addEntry({
    type: 'Withdrawal',
    amount: '15',
    description: 'ATM',
    dayName: 'March 4, 2027',
  });

  expect(listDescriptions()).toEqual(['Invoice', 'ATM', 'Paint']);
  expect(listBalances()).toEqual(['$100.00', '$85.00', '$65.00']);
});

describe('acceptance check 5: Ledger limit', () => {
  const FIVE_LEDGERS = [{}, {}, {}, {}, {}];

  test('the "+" tab is hidden at five ledgers', async () => {
    await renderLedger(FIVE_LEDGERS);

    expect(screen.getAllByRole('tab')).toHaveLength(5);
    expect(screen.queryByRole('button', {name: 'Add ledger'})).toBeNull();
  });

  test('after deleting Ledger 3, the "+" tab fills slot 3', async () => {
    await renderLedger(FIVE_LEDGERS);
    await pressByRole('tab', 'Ledger 3');
    await pressButton('Ledger settings');
    await pressButton('Delete ledger');
    await pressButton('Delete');

    await pressButton('Add ledger');

    const thirdTab = screen.getAllByRole('tab')[2];
    expect(thirdTab).toHaveTextContent('Ledger 3');
    expect(thirdTab).toBeSelected();
  });
});

describe('acceptance check 10: Currency display', () => {
  test('1234.5 in INR displays as ₹1,234.50', async () => {
    await renderLedger([{currency: 'INR'}]);

    await addEntry({type: 'Deposit', amount: '1234.5', description: 'Fees'});

    expect(within(getRow(1)).getByText('₹1,234.50')).toBeOnTheScreen();
  });

  test('a third decimal digit is refused', async () => {
    await renderLedger([{currency: 'INR'}]);
    await pressButton('Add entry');
    await fillField('Amount', '1234.56');

    await fillField('Amount', '1234.567');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1234.56');
    expect(screen.getByText('INR has only 2 decimals')).toBeOnTheScreen();
  });
});

describe('acceptance check 11: Delete file', () => {
  async function deleteOneOfTwoFiles() {
    const {context} = await createSeededContext([{entries: [buildEntry()]}]);
    await seedFile(context, 'Home', [{}]);
    await renderApp(context);
    await pressButton('Options for Studio');
    await pressButton('Delete');
    await pressButton('Delete');
    return context;
  }

  test('the file is gone from the list', async () => {
    await deleteOneOfTwoFiles();

    expect(screen.queryByText('Studio')).toBeNull();
    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  test('its data is gone after reopening the app', async () => {
    const {sqlite} = await deleteOneOfTwoFiles();
    screen.unmount();

    const reopenedDevice = await createTestDevice({
      databaseBytes: sqlite.export(),
    });
    await renderApp(reopenedDevice);

    expect(screen.getAllByRole('button', {name: /Modified/})).toHaveLength(1);
    expect(
      await reopenedDevice.driver.execute('SELECT id FROM entries'),
    ).toEqual([]);
  });
});

describe('acceptance check 12: Tablet layout', () => {
  const ONE_ENTRY = [{entries: [buildEntry({description: 'Paint'})]}];

  test('a tablet in landscape shows all nine columns', async () => {
    await renderLedger(ONE_ENTRY, {windowSize: TABLET_LANDSCAPE});

    expect(
      COLUMN_HEADINGS.filter(heading => screen.queryByText(heading)),
    ).toEqual(COLUMN_HEADINGS);
  });

  test('a phone in portrait shows rows as cards', async () => {
    await renderLedger(ONE_ENTRY);

    expect(screen.queryByText('Check/Ref no.')).toBeNull();
    expect(getRow(1)).toHaveTextContent('Mar 18Paint−$10.00−$10.00');
  });
});
