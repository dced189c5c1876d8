import {fireEvent, screen} from '@testing-library/react-native';
import {failNextCommit} from '../support/failNextCommit';
import {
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
import {buildEntry} from '../support/testDevice';
import {fillRequiredFields, openNewEntry} from '../support/entryEditor';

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
