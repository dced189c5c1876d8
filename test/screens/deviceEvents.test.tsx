import {screen, waitFor} from '@testing-library/react-native';
import {AppState, BackHandler, DeviceEventEmitter} from 'react-native';
import {
  fillField,
  openFile,
  pressButton,
  renderApp,
  renderLedger,
  runAndSettle,
} from '../support/renderApp';
import {buildEntry, createSeededContext} from '../support/testDevice';

const TOMORROW_LEDGER = {entries: [buildEntry({date: '2027-03-19'})]};
const KEYBOARD_EVENT = {
  endCoordinates: {screenX: 0, screenY: 508, width: 390, height: 336},
};

function returnToForeground() {
  return runAndSettle(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );
}

beforeEach(() => AppState.addEventListener.mockClear());

test('returning to the foreground on the next day removes the "future" tag', async () => {
  const {context} = await renderLedger([TOMORROW_LEDGER]);
  context.clock.time = new Date('2027-03-19T08:00');

  await returnToForeground();

  expect(screen.queryByText('future')).toBeNull();
});

test('midnight removes the "future" tag while the app is open', async () => {
  const {context} = await renderLedger([TOMORROW_LEDGER]);
  context.clock.time = new Date('2027-03-18T23:59:59.800');
  await returnToForeground();
  expect(screen.getByText('future')).toBeOnTheScreen();

  context.clock.time = new Date('2027-03-19T00:00');

  await waitFor(() =>
    expect(screen.queryByText('future')).not.toBeOnTheScreen(),
  );
});

test("Android's back button asks before closing an edited sheet", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLedger();
  await pressButton('Add entry');
  await fillField('Amount', '5');

  const [, handleBackPress] = addBackListener.mock.lastCall;
  await runAndSettle(handleBackPress);

  expect(
    screen.getByRole('heading', {name: 'Discard changes?'}),
  ).toBeOnTheScreen();
});

test('on a phone, the keyboard of the search field takes the space of the header and toolbar', async () => {
  await renderLedger([TOMORROW_LEDGER]);
  await pressButton('Search');

  await runAndSettle(() =>
    DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT),
  );

  expect(screen.queryByLabelText(/current balance/)).toBeNull();
  expect(screen.queryByRole('button', {name: 'Add entry'})).toBeNull();
});

test('a failed read offers to try again', async () => {
  const {context} = await createSeededContext();
  await renderApp(context);
  jest
    .spyOn(context.driver, 'execute')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await openFile('Studio');

  await pressButton('Try again');

  expect(screen.getByRole('tab', {name: 'Ledger 1'})).toBeOnTheScreen();
});
