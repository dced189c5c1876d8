import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, renderLedger, runAndSettle} from '../support/renderApp';
import {QUARTER_LEDGER} from './exportSupport';

/** An export yields to timers, which a loaded machine delays past the default timeout. */
export const WAIT_OPTIONS = {timeout: 30_000};

export async function openExportSheet(
  ledgerSeeds = [QUARTER_LEDGER],
  deviceOptions = {},
) {
  const seeded = await renderLedger(ledgerSeeds, deviceOptions);
  await pressButton('Export');
  return seeded;
}

export async function waitForExport() {
  await waitFor(
    () =>
      expect(screen.queryByText('Preparing your export')).not.toBeOnTheScreen(),
    WAIT_OPTIONS,
  );
  await runAndSettle(() => undefined);
}

/** Presses a button that starts an export, and waits until the files are delivered or the export has failed. */
export async function pressExportButton(name) {
  await pressButton(name);
  await waitForExport();
}

export function queryButton(name) {
  return screen.queryByRole('button', {name});
}
