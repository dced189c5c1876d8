import {screen} from '@testing-library/react-native';
import {getRow, listDescriptions, listRows} from '../support/ledgerScreen';
import {
  fillField,
  pressButton,
  pressByRole,
  pressElement,
  renderLedger,
} from '../support/renderApp';
import {buildEntry} from '../support/testDevice';
import {loadChartRenderer} from './chartRendererLoader';

jest.mock('../../src/screens/reports/charts/loadChartRenderer', () =>
  require('./chartRendererLoader'),
);

const ENTRIES = [
  {
    date: '2027-02-01',
    description: 'Old rent',
    category: 'Rent',
    amountMinor: 5000,
  },
  {
    date: '2027-03-02',
    description: 'Invoice',
    category: 'Clients',
    type: 'deposit',
    amountMinor: 90_000,
  },
  {
    date: '2027-03-05',
    description: 'Studio',
    category: 'Rent',
    amountMinor: 30_000,
  },
  {date: '2027-03-05', description: 'Parking', amountMinor: 10_000},
  {
    date: '2027-03-09',
    description: 'To Savings',
    type: 'withdrawal',
    amountMinor: 20_000,
    transferId: 'pair',
  },
];

async function openReports(entries = ENTRIES) {
  const seeded = await renderLedger([
    {openingBalanceMinor: 10_000, entries: entries.map(buildEntry)},
  ]);
  await pressButton('Reports');
  return seeded;
}

async function openCalendar(entries = ENTRIES) {
  await openReports(entries);
  await pressByRole('tab', 'Calendar');
}

async function savePayment() {
  await fillField('Amount', '12');
  await fillField('Payee or description', 'Stamps');
  await pressButton('Save');
}

const getButton = name => screen.getByRole('button', {name});

describe('Overview', () => {
  test.each([
    ['money in', '+$900.00'],
    ['money out', '−$400.00'],
    ['the net', '+$500.00'],
    ['transfers', '−$200.00'],
  ])('shows %s of this month', async (_figure, expectedText) => {
    await openReports();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Year covers every month of the year', async () => {
    await openReports();

    await pressByRole('radio', 'Year');

    expect(getButton('Rent, $350.00, 78%')).toBeOnTheScreen();
  });

  test('the month picker jumps to another month', async () => {
    await openReports();

    await pressButton('March 2027, choose another month');
    await pressButton('February 2027');

    expect(getButton('Rent, $50.00, 100%')).toBeOnTheScreen();
  });

  test('opens on the latest month that has entries', async () => {
    await openReports([{date: '2027-01-10'}, {date: '2027-06-01'}]);

    expect(getButton('January 2027, choose another month')).toBeOnTheScreen();
  });

  test('an empty period offers one that has entries', async () => {
    await openReports();
    await pressButton('Next month');

    await pressButton('Show March 2027');

    expect(screen.getByText('+$900.00')).toBeOnTheScreen();
  });

  test('an empty ledger offers its first entry', async () => {
    await openReports([]);

    await pressButton('Add first entry');
    await savePayment();

    expect(getButton('No category, $12.00, 100%')).toBeOnTheScreen();
  });

  test('a failed read can be tried again', async () => {
    const {context} = await openReports();
    jest
      .spyOn(context.driver, 'execute')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await pressButton('Previous month');

    await pressButton('Try again');

    expect(getButton('Rent, $50.00, 100%')).toBeOnTheScreen();
  });
});

describe('categories', () => {
  test('In lists the categories of money in', async () => {
    await openReports();

    await pressByRole('radio', 'In');

    expect(getButton('Clients, $900.00, 100%')).toBeOnTheScreen();
  });

  test.each([
    [/^Rent,/, ['Studio']],
    [/^No category,/, ['Parking']],
    [/^Transfers/, ['To Savings']],
  ])(
    'tapping %s lists its entries of the period',
    async (name, expectedDescriptions) => {
      await openReports();

      await pressButton(name);

      expect(listDescriptions()).toEqual(expectedDescriptions);
    },
  );

  test('categorizing a listed entry updates the report', async () => {
    await openReports();
    await pressButton(/^No category,/);

    await pressElement(getRow(4));
    await fillField('Category', 'Rent');
    await pressButton('Save');
    await pressButton('Back to reports');

    expect(getButton('Rent, $400.00, 100%')).toBeOnTheScreen();
  });

  test('the remainder expands to its categories', async () => {
    await openReports([...'ABCDEFGH'].map(category => ({category})));

    await pressButton('4 more, $40.00, 50%');

    expect(getButton('H, $10.00, 13%')).toBeOnTheScreen();
  });
});

describe('charts', () => {
  test.each([
    'Money out, $400.00 in all: Rent 75%, No category 25%',
    /^In and out by month\..* February 2027: in \$0.00, out \$50.00\. March 2027: in \$900.00, out \$400.00$/,
    'Balance over time, from $50.00 to $350.00. Lowest $50.00 on Mar 1, highest $950.00 on Mar 2.',
  ])('a screen reader hears %s', async name => {
    await openReports();

    expect(screen.getByRole('img', {name})).toBeOnTheScreen();
  });

  test('the bars can be shown as a table of exact amounts', async () => {
    await openReports();

    await pressButton('Show as a table');

    expect(screen.getByText('−$50.00')).toBeOnTheScreen();
  });

  test('a category that looks like markup stays out of the SVG', async () => {
    await openReports([{category: '</svg><R&D "{a|b}">'}]);

    const drawings = screen.root.findAll(({props}) => props.xml);

    expect(drawings.map(({props}) => props.xml.includes('R&'))).toEqual([
      false,
      false,
      false,
    ]);
  });

  test('a chart whose library fails to load says so', async () => {
    loadChartRenderer.mockRejectedValueOnce(new Error('out of memory'));

    await openReports();

    expect(screen.getByText("Couldn't draw this chart.")).toBeOnTheScreen();
  });
});

describe('Calendar', () => {
  test('a day shows its rounded net, and reads the exact one', async () => {
    await openCalendar([
      {amountMinor: 145_025},
      {type: 'deposit', amountMinor: 100},
    ]);

    expect(
      getButton('Thursday, March 18, 2 entries, net −$1,449.25'),
    ).toHaveTextContent('18−1,449');
  });

  test('the selected day lists its rows with their balances', async () => {
    await openCalendar();

    await pressButton(/^Friday, March 5,/);

    expect(listRows()).toMatchObject([
      {description: 'Studio', balance: '$650.00'},
      {description: 'Parking', balance: '$550.00'},
    ]);
  });

  test('a day names the part of its net that is transfers', async () => {
    await openCalendar();

    await pressButton(/^Tuesday, March 9,/);

    expect(
      screen.getByText('Includes transfers of −$200.00'),
    ).toBeOnTheScreen();
  });

  test('Add entry saves on the selected day', async () => {
    await openCalendar();
    await pressButton('Sunday, March 7, no entries');

    await pressButton('Add entry');
    await savePayment();

    expect(
      getButton('Sunday, March 7, 1 entry, net −$12.00'),
    ).toBeOnTheScreen();
  });

  test('another month selects its first day', async () => {
    await openCalendar();

    await pressButton('Previous month');

    expect(listDescriptions()).toEqual(['Old rent']);
  });

  test('a long day opens in a full list', async () => {
    await openCalendar(Array(13).fill({}));

    await pressButton('Show all 13 entries');

    expect(screen.getByText('Mar 18, 2027 · 13 entries')).toBeOnTheScreen();
  });
});
