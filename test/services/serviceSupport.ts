import {
  createSeededContext,
  listStoredEntries,
  readView,
} from '../support/testDevice';

/** Returns a context with one ledger, and that ledger's stored entries. */
export async function createLedgerContext(ledgerSeed = {}, options = {}) {
  const {context, file, ledger} = await createSeededContext(
    [ledgerSeed],
    options,
  );
  return {
    context,
    file,
    ledger,
    entries: await listStoredEntries(context, ledger.id),
  };
}

/** Lists one property of each row that the grid shows. */
export async function listRowValues(context, ledger, property, request = {}) {
  const {rowWindow} = await readView(context, ledger.id, request);
  return rowWindow.rows.map(row => row[property]);
}

export function expectViolation(promise, violation) {
  return expect(promise).rejects.toMatchObject({violation});
}
