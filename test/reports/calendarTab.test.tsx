import {screen} from '@testing-library/react-native';
import {listDescriptions, listRows} from '../support/ledgerScreen';
import {pressButton} from '../support/renderApp';
import {getButton, openCalendar, savePayment} from './reportsScreen';

jest.mock('../../src/screens/reports/charts/loadChartRenderer', () =>
  require('./chartRendererLoader'),
);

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
