import {fillField, pressButton, renderLedger} from './renderApp';

export async function openNewEntry(ledgerSeed = {}) {
  const seeded = await renderLedger([ledgerSeed]);
  await pressButton('Add entry');
  return seeded;
}

export async function fillRequiredFields() {
  await fillField('Amount', '12.50');
  await fillField('Payee or description', 'Paint');
}
