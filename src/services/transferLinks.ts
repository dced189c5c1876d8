/** Turns the sides of transfers into ordinary entries when a ledger changes. Balances stay as they are. */
import type {Entry, Ledger} from '../domain/model';
import type {LedgerRepository} from '../ports/ledgerRepository';
import {getLedger} from './recordReads';
import {getTimestamp, type ServiceContext} from './serviceContext';

function unlinkEntry(
  context: ServiceContext,
  repository: LedgerRepository,
  entry: Entry,
): Promise<void> {
  return repository.updateEntry({
    ...entry,
    transferId: null,
    updatedAt: getTimestamp(context),
  });
}

/** Call before the entries of `ledgerId` are deleted. */
export async function unlinkAllTransfers(
  context: ServiceContext,
  repository: LedgerRepository,
  ledgerId: string,
): Promise<void> {
  for (const counterpart of await repository.listCounterparts(ledgerId)) {
    await unlinkEntry(context, repository, counterpart);
  }
}

/** Call after the currency of `ledger` changed: two different amounts in one currency are not a transfer. */
export async function unlinkUnequalTransfers(
  context: ServiceContext,
  repository: LedgerRepository,
  ledger: Ledger,
): Promise<void> {
  for (const counterpart of await repository.listCounterparts(ledger.id)) {
    const {currency} = await getLedger(repository, counterpart.ledgerId);
    const entry = await repository.findCounterpart(counterpart);
    if (
      entry &&
      currency === ledger.currency &&
      entry.amountMinor !== counterpart.amountMinor
    ) {
      await unlinkEntry(context, repository, entry);
      await unlinkEntry(context, repository, counterpart);
    }
  }
}
