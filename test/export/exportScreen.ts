import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, renderLedger, runAndSettle} from '../support/renderApp';
import {QUARTER_LEDGER} from './exportSupport';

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
    {timeout: 30_000},
  );
  await runAndSettle(() => undefined);
}

/** Presses a button that starts an export, and waits until the files are delivered or the export has failed. */
export async function pressExportButton(name) {
  await pressButton(name);
  await waitForExport();
}
