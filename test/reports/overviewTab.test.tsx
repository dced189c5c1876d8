import {screen} from '@testing-library/react-native';
import {getRow, listDescriptions} from '../support/ledgerScreen';
import {
  fillField,
  pressButton,
  pressByRole,
  pressElement,
} from '../support/renderApp';
import {loadChartRenderer} from './chartRendererLoader';
import {getButton, openReports, savePayment} from './reportsScreen';

jest.mock('../../src/screens/reports/charts/loadChartRenderer', () =>
  require('./chartRendererLoader'),
);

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
