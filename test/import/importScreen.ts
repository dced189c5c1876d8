import {screen} from '@testing-library/react-native';
import {pressButton, pressByRole, renderLedger} from '../support/renderApp';

/** Precondition: the Import screen shows its start state. */
export async function chooseCsv(device, content, name = 'bank.csv') {
  device.filesToPick.push({name, bytes: new Uint8Array(Buffer.from(content))});
  await pressButton('Choose a file');
}

export async function openImportFromFile() {
  await pressButton('File options');
  await pressButton('Import CSV');
}

/** Opens the preview of `content` from the first ledger of the file "Studio". */
export async function renderPreview(
  content,
  ledgerSeeds = [{}],
  name = undefined,
) {
  const seeded = await renderLedger(ledgerSeeds);
  await openImportFromFile();
  await chooseCsv(seeded.context, content, name);
  return seeded;
}

export async function selectOption(buttonName, optionName) {
  await pressButton(buttonName);
  await pressByRole('radio', optionName);
}

/** Presses the import button, and waits for the grid, which renders from its newest row up to its first. */
export async function confirmImport(buttonName) {
  await pressButton(buttonName);
  await screen.findByLabelText(/^Row 1,/, {}, {timeout: 30_000});
}
