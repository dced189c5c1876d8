import {fireEvent, screen} from '@testing-library/react-native';
import {fillField, pressButton, pressByRole, runAndSettle} from './renderApp';

const ROW_SENTENCE =
  /^Row (\d+), (\w+ \d+, \d+), (.+), (?:Deposit|Withdrawal|Payment) (\S+), balance (\S+?)(?:, |$)/s;

/** Returns the rows on screen in ledger order, read from the sentences that a screen reader speaks. */
export function listRows() {
  return screen
    .queryAllByLabelText(/^Row \d/)
    .map(element => {
      const [, rowNumber, date, description, amount, balance] =
        ROW_SENTENCE.exec(element.props.accessibilityLabel);
      return {rowNumber: Number(rowNumber), date, description, amount, balance};
    })
    .sort((first, second) => first.rowNumber - second.rowNumber);
}

export function listBalances() {
  return listRows().map(row => row.balance);
}

export function listDescriptions() {
  return listRows().map(row => row.description);
}

export function getRow(rowNumber) {
  return screen.getByLabelText(new RegExp(`^Row ${rowNumber},`));
}

export function getHeaderBalance() {
  return screen
    .getByLabelText(/current balance/)
    .props['aria-label'].split('current balance ')[1];
}

/** Picks a day, such as "March 4, 2027", in the month that the editor's calendar opens on. */
export async function chooseEntryDate(dayName) {
  await pressButton(/^Date, /);
  await pressButton(new RegExp(`day, ${dayName}$`));
}

export async function addEntry({
  type = 'Payment',
  amount,
  description,
  dayName = undefined,
}) {
  await pressButton('Add entry');
  await pressByRole('radio', type);
  await fillField('Amount', amount);
  await fillField('Payee or description', description);
  if (dayName) {
    await chooseEntryDate(dayName);
  }
  await pressButton('Save');
}

/** Runs 'delete', 'duplicate' or 'menu' as a screen reader does. */
export function runRowAction(rowNumber, actionName) {
  return runAndSettle(() =>
    fireEvent(getRow(rowNumber), 'accessibilityAction', {
      nativeEvent: {actionName},
    }),
  );
}

export function getCellInput() {
  return screen.getByDisplayValue(/^/);
}

export async function typeInCell(cellName, text) {
  await pressButton(cellName);
  await runAndSettle(() => fireEvent.changeText(getCellInput(), text));
}

export function sendCellEvent(eventName, event = undefined) {
  return runAndSettle(() => fireEvent(getCellInput(), eventName, event));
}
