import {fireEvent, screen} from '@testing-library/react-native';
import {failNextCommit} from '../support/failNextCommit';
import {
  addEntry,
  chooseEntryDate,
  getRow,
  listBalances,
  listDescriptions,
} from '../support/ledgerScreen';
import {
  fillField,
  pressButton,
  pressByRole,
  pressElement,
  renderLedger,
  runAndSettle,
} from '../support/renderApp';
import {buildEntry, listStoredEntries} from '../support/testDevice';

async function openNewEntry(ledgerSeed = {}) {
  const seeded = await renderLedger([ledgerSeed]);
  await pressButton('Add entry');
  return seeded;
}

async function fillRequiredFields() {
  await fillField('Amount', '12.50');
  await fillField('Payee or description', 'Paint');
}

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

test('a double tap on Save saves once', async () => {
  await openNewEntry();
  await fillRequiredFields();
  const saveButton = screen.getByRole('button', {name: 'Save'});

  await runAndSettle(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(listDescriptions()).toEqual(['Paint']);
});

describe('Save & new', () => {
  test('keeps the date and type, and clears the rest', async () => {
    await openNewEntry();
    await pressByRole('radio', 'Deposit');
    await fillRequiredFields();
    await chooseEntryDate('March 2, 2027');

    await pressButton('Save & new');

    expect(screen.getByRole('radio', {name: 'Deposit'})).toBeChecked();
    expect(
      screen.getByRole('button', {name: 'Date, Mar 2, 2027'}),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Payee or description')).toHaveDisplayValue(
      '',
    );
  });

  test('after an edit, adds the next entry instead of overwriting the edited one', async () => {
    await renderLedger([{entries: [buildEntry({description: 'Rent'})]}]);
    await pressElement(getRow(1));
    await pressButton('Save & new');

    await fillRequiredFields();
    await pressButton('Save');

    expect(listDescriptions()).toEqual(['Rent', 'Paint']);
  });

  test('shows no error while the next amount is being typed', async () => {
    await openNewEntry();
    await fillRequiredFields();
    await pressButton('Save & new');

    await fillField('Amount', '0.');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('leaves nothing to discard', async () => {
    await openNewEntry();
    await fillRequiredFields();
    await pressButton('Save & new');

    await pressButton('Close');

    expect(listDescriptions()).toEqual(['Paint']);
  });
});

describe('dismissing an edited sheet', () => {
  test('Keep editing keeps what was typed', async () => {
    await openNewEntry();
    await fillRequiredFields();
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.50');
  });

  test('Discard saves nothing', async () => {
    await openNewEntry();
    await fillRequiredFields();
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.getByText(/^No entries/)).toBeOnTheScreen();
  });
});

describe('on a full disk', () => {
  async function failOneSave() {
    const {context} = await openNewEntry();
    await fillRequiredFields();
    failNextCommit(context);
    await pressButton('Save');
  }

  test('the editor reports the failure and keeps what was typed', async () => {
    await failOneSave();

    expect(
      screen.getByText("Couldn't save — free some space"),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Payee or description')).toHaveDisplayValue(
      'Paint',
    );
  });

  test('saving again stores the entry once', async () => {
    await failOneSave();

    await pressButton('Save');

    expect(listBalances()).toEqual(['−$12.50']);
  });
});

test('Delete entry removes the edited entry and closes the editor', async () => {
  await renderLedger([
    {
      entries: [
        buildEntry({description: 'Rent'}),
        buildEntry({description: 'Paint'}),
      ],
    },
  ]);
  await pressElement(getRow(1));

  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(listDescriptions()).toEqual(['Paint']);
});
