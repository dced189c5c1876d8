import {fireEvent, screen} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressByRole,
  renderLedger,
  runAndSettle,
} from '../support/renderApp';
import {buildEntry, listStoredEntries} from '../support/testDevice';

const RENT = buildEntry({
  date: '2027-03-01',
  description: 'Northside Properties',
  category: 'Rent',
  amountMinor: 145_000,
  reference: '1045',
});
const INVOICE = buildEntry({
  date: '2027-03-02',
  type: 'deposit',
  description: 'Maple & Co',
  category: 'Client work',
  amountMinor: 90_000,
});

async function openEditorWithHistory() {
  const seeded = await renderLedger([
    {entries: [RENT, INVOICE]},
    {entries: [buildEntry({category: 'Interest'})]},
  ]);
  await pressButton('Add entry');
  return seeded;
}

test('a repeat payment takes three taps', async () => {
  const {context, ledger} = await openEditorWithHistory();

  await pressButton('Northside Properties');
  await pressButton('Save');

  expect((await listStoredEntries(context, ledger.id)).at(-1)).toMatchObject({
    date: '2027-03-18',
    type: 'payment',
    description: 'Northside Properties',
    category: 'Rent',
    amountMinor: 145_000,
  });
});

test('typing narrows the payees', async () => {
  await openEditorWithHistory();

  await fillField('Payee or description', 'map');

  expect(screen.getByRole('button', {name: 'Maple & Co'})).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: 'Northside Properties'}),
  ).toBeNull();
});

test('picking a payee fills its type', async () => {
  await openEditorWithHistory();

  await pressButton('Maple & Co');

  expect(screen.getByRole('radio', {name: 'Deposit'})).toBeChecked();
});

test('picking a payee keeps the type, amount and category that the user entered', async () => {
  await openEditorWithHistory();
  await pressByRole('radio', 'Payment');
  await fillField('Amount', '7');
  await fillField('Category', 'Refund');

  await pressButton('Maple & Co');

  expect(screen.getByRole('radio', {name: 'Payment'})).toBeChecked();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');
  expect(screen.getByLabelText('Category')).toHaveDisplayValue('Refund');
});

test('a second pick replaces what the first filled in', async () => {
  await openEditorWithHistory();
  await pressButton('Northside Properties');
  await fillField('Payee or description', '');

  await pressButton('Maple & Co');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('900.00');
});

test('the next check number is one tap', async () => {
  await openEditorWithHistory();

  await pressButton('Use 1046');

  expect(screen.getByLabelText('Check/Ref no.')).toHaveDisplayValue('1046');
});

test('categories come from every ledger of the file', async () => {
  await openEditorWithHistory();
  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('Category'), 'focus', {
      nativeEvent: {target: 1},
    }),
  );

  await pressButton('Interest');

  expect(screen.getByLabelText('Category')).toHaveDisplayValue('Interest');
});
