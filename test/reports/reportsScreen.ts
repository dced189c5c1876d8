import {screen} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressByRole,
  renderLedger,
} from '../support/renderApp';
import {buildEntry} from '../support/testDevice';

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

export async function openReports(entries = ENTRIES) {
  const seeded = await renderLedger([
    {openingBalanceMinor: 10_000, entries: entries.map(buildEntry)},
  ]);
  await pressButton('Reports');
  return seeded;
}

export async function openCalendar(entries = ENTRIES) {
  await openReports(entries);
  await pressByRole('tab', 'Calendar');
}

export async function savePayment() {
  await fillField('Amount', '12');
  await fillField('Payee or description', 'Stamps');
  await pressButton('Save');
}

export const getButton = name => screen.getByRole('button', {name});
