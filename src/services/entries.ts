import type {Entry, EntryFields} from '../domain/model';
import {RuleViolationError} from '../domain/ruleViolation';
import {resolveCounterpartAmount} from '../domain/transfers';
import {
  applyEntryChanges,
  deleteStoredEntry,
  insertNewEntry,
  type EntryRevision,
} from './entryWrites';
import {getEntry, getLedger} from './recordReads';
import type {ServiceContext} from './serviceContext';

export interface EntryChanges extends Partial<EntryFields> {
  /** Required when the amount of a transfer across currencies changes. */
  counterpartAmountMinor?: number;
}

export function createEntry(
  context: ServiceContext,
  ledgerId: string,
  fields: EntryFields,
): Promise<Entry> {
  return context.storage.runInTransaction(async ({repository}) =>
    insertNewEntry(context, repository, {
      ledger: await getLedger(repository, ledgerId),
      fields,
    }),
  );
}

/** Changes an entry. The other side of a transfer follows its date and amount. */
export function updateEntry(
  context: ServiceContext,
  entryId: string,
  {counterpartAmountMinor, ...changes}: EntryChanges,
): Promise<EntryRevision[]> {
  return context.storage.runInTransaction(async ({repository}) => {
    const entry = await getEntry(repository, entryId);
    const counterpart = await repository.findCounterpart(entry);
    const revision = await applyEntryChanges(
      context,
      repository,
      entry,
      changes,
    );
    if (!counterpart) {
      return [revision];
    }

    const {date, type, amountMinor} = {...entry, ...changes};
    if (type !== entry.type) {
      throw new RuleViolationError({code: 'transferTypeFixed', field: 'type'});
    }
    const unchangedAmountMinor =
      amountMinor === entry.amountMinor ? counterpart.amountMinor : undefined;
    const counterpartRevision = await applyEntryChanges(
      context,
      repository,
      counterpart,
      {
        date,
        amountMinor: resolveCounterpartAmount({
          ledger: await getLedger(repository, entry.ledgerId),
          amountMinor,
          counterpartLedger: await getLedger(repository, counterpart.ledgerId),
          counterpartAmountMinor:
            counterpartAmountMinor ?? unchangedAmountMinor,
        }),
      },
    );
    return [revision, counterpartRevision];
  });
}

/** Inverts the stored flag, so that two quick taps cancel each other. */
export function toggleEntryCleared(
  context: ServiceContext,
  entryId: string,
): Promise<void> {
  return context.storage.runInTransaction(async ({repository}) => {
    const entry = await getEntry(repository, entryId);
    await applyEntryChanges(context, repository, entry, {
      cleared: !entry.cleared,
    });
  });
}

/** Deletes an entry, and the other side when it is a transfer. */
export function deleteEntry(
  context: ServiceContext,
  entryId: string,
): Promise<EntryRevision[]> {
  return context.storage.runInTransaction(async ({repository}) => {
    const entry = await getEntry(repository, entryId);
    const counterpart = await repository.findCounterpart(entry);
    const revisions = [await deleteStoredEntry(context, repository, entry)];
    if (counterpart) {
      revisions.push(await deleteStoredEntry(context, repository, counterpart));
    }
    return revisions;
  });
}
