import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';
import {App} from '../../App';
import {createSeededContext} from './testDevice';
import {PHONE_PORTRAIT, setWindowSize} from './windowSize';

setUpTests();
configure({asyncUtilTimeout: 15_000});

// The app runs on real timers, so a debounce or toast may update it between two steps of a test.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Runs `action`, then lets the reads and writes that it started finish and render. */
export async function runAndSettle(action) {
  await act(async () => {
    action();
  });
}

/** Launches the app on a test device. */
export async function renderApp(device, windowSize = PHONE_PORTRAIT) {
  setWindowSize(windowSize);
  render(<App dependencies={device} />);
  await runAndSettle(() => undefined);
}

export async function pressElement(element) {
  await runAndSettle(() => fireEvent.press(element));
}

export async function pressByRole(role, name) {
  await pressElement(await screen.findByRole(role, {name}));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

/** Replaces the text of an input in one edit, as pasting does. */
export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(input, text));
}

export function openFile(name) {
  return pressButton(new RegExp(`^${name}, \\d ledger`));
}

/** Seeds the file "Studio", launches the app and opens that file. */
export async function renderLedger(
  ledgerSeeds = [{}],
  {windowSize = PHONE_PORTRAIT, ...deviceOptions} = {},
) {
  const seeded = await createSeededContext(ledgerSeeds, deviceOptions);
  await renderApp(seeded.context, windowSize);
  await openFile('Studio');
  return seeded;
}
