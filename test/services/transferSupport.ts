import {createTransfer} from '../../src/services/transfers';
import {readStoredState} from '../storage/storedState';
import {buildEntry} from '../support/testDevice';

/** Transfers 10.00, and returns the side in `ledger`. */
export function transferMoney(
  context,
  ledger,
  otherLedger,
  {counterpartAmountMinor, ...fields} = {},
) {
  return createTransfer(context, ledger.id, buildEntry(fields), {
    ledgerId: otherLedger.id,
    description: `From ${ledger.name}`,
    amountMinor: counterpartAmountMinor,
  });
}

/** Lists the entries of every ledger, in slot order. */
export async function listSides(context) {
  return (await readStoredState(context)).entries;
}

export async function listSideValues(context, property) {
  return (await listSides(context)).map(side => side[property]);
}
