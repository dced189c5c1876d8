import {fireEvent, screen} from '@testing-library/react-native';
import {addEntry, chooseEntryDate} from '../support/ledgerScreen';
import {
  fillField,
  pressButton,
  pressByRole,
  renderLedger,
  runAndSettle,
} from '../support/renderApp';
import {buildEntry, listStoredEntries} from '../support/testDevice';
import {fillRequiredFields, openNewEntry} from '../support/entryEditor';

test('a new entry starts as a payment of today, with the amount focused', async () => {
  await openNewEntry();

  expect(screen.getByRole('radio', {name: 'Payment'})).toBeChecked();
  expect(screen.getByRole('button', {name: 'Date, Today'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
});

test('Save stores every field', async () => {
  const {context, ledger} = await openNewEntry();
  await pressByRole('radio', 'Withdrawal');
  await fillRequiredFields();
  await chooseEntryDate('March 2, 2027');
  await fillField('Check/Ref no.', 'A-7');
  await fillField('Category', ' Supplies ');
  await fillField('Memo', 'Two\nlines');
  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('Cleared'), 'valueChange', true),
  );

  await pressButton('Save');

  expect(await listStoredEntries(context, ledger.id)).toMatchObject([
    {
      date: '2027-03-02',
      type: 'withdrawal',
      amountMinor: 1250,
      reference: 'A-7',
      description: 'Paint',
      category: 'Supplies',
      memo: 'Two\nlines',
      cleared: true,
    },
  ]);
});

test.each(['2,55', '2.55'])('the amount %s stores 255', async amount => {
  const {context, ledger} = await renderLedger();

  await addEntry({amount, description: 'Paint'});

  expect(await listStoredEntries(context, ledger.id)).toMatchObject([
    {amountMinor: 255},
  ]);
});

test('an empty form shows both errors at once', async () => {
  await openNewEntry();

  await pressButton('Save');

  expect(screen.getByText('Enter an amount')).toBeOnTheScreen();
  expect(screen.getByText('Enter a payee or description')).toBeOnTheScreen();
});

test.each([
  ['Amount', 'Enter an amount above zero', '0'],
  ['Amount', 'That could be read two ways. Enter it like 1234.00', '1,234'],
  ['Payee or description', 'Use 120 characters or fewer', 'x'.repeat(121)],
  ['Check/Ref no.', 'Use 20 characters or fewer', 'x'.repeat(21)],
  ['Category', 'Use 40 characters or fewer', 'x'.repeat(41)],
  ['Memo', 'Use 500 characters or fewer', 'x'.repeat(501)],
])('%s reports "%s"', async (label, expectedMessage, text) => {
  await openNewEntry();
  await fillRequiredFields();
  await fillField(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a tenth integer digit is refused with a hint', async () => {
  await openNewEntry();
  await fillField('Amount', '999999999');

  await fillField('Amount', '9999999999');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('999999999');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'The most you can enter is $999,999,999.99',
  );
});

test('the balance after the entry counts only the rows up to its date', async () => {
  await openNewEntry({
    openingBalanceMinor: 10_000,
    entries: [buildEntry({date: '2027-03-10', amountMinor: 4000})],
  });
  await fillField('Amount', '25');

  await chooseEntryDate('March 2, 2027');

  expect(
    screen.getByText('Balance after this entry: $75.00'),
  ).toBeOnTheScreen();
});
