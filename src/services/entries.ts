import type {Entry, EntryFields} from '../domain/model';
import {RuleViolationError} from '../domain/ruleViolation';
import {resolveCounterpartAmount} from '../domain/transfers';
import type {LedgerRepository} from '../ports/ledgerRepository';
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

/** Returns the date and amount that the other side of a transfer takes when `entry` changes. */
async function getCounterpartChanges(
  repository: LedgerRepository,
  entry: Entry,
  counterpart: Entry,
  changes: EntryChanges,
) {
  const {date, type, amountMinor} = {...entry, ...changes};
  if (type !== entry.type) {
    throw new RuleViolationError({code: 'transferTypeFixed', field: 'type'});
  }
  const unchangedAmountMinor =
    amountMinor === entry.amountMinor ? counterpart.amountMinor : undefined;
  return {
    date,
    amountMinor: resolveCounterpartAmount({
      ledger: await getLedger(repository, entry.ledgerId),
      amountMinor,
      counterpartLedger: await getLedger(repository, counterpart.ledgerId),
      counterpartAmountMinor:
        changes.counterpartAmountMinor ?? unchangedAmountMinor,
    }),
  };
}

export function wouldChangeClearedCounterpart(
  context: ServiceContext,
  entryId: string,
  changes: EntryChanges,
): Promise<boolean> {
  return context.storage.runRead(async ({repository}) => {
    const entry = await getEntry(repository, entryId);
    const counterpart = await repository.findCounterpart(entry);
    if (!counterpart?.cleared) {
      return false;
    }
    const {date, amountMinor} = await getCounterpartChanges(
      repository,
      entry,
      counterpart,
      changes,
    );
    return date !== counterpart.date || amountMinor !== counterpart.amountMinor;
  });
}

/** Changes an entry. The other side of a transfer follows its date and amount. */
export function updateEntry(
  context: ServiceContext,
  entryId: string,
  changes: EntryChanges,
): Promise<EntryRevision[]> {
  return context.storage.runInTransaction(async ({repository}) => {
    const entry = await getEntry(repository, entryId);
    const counterpart = await repository.findCounterpart(entry);
    const revisions = [
      await applyEntryChanges(context, repository, entry, changes),
    ];
    if (counterpart) {
      const counterpartChanges = await getCounterpartChanges(
        repository,
        entry,
        counterpart,
        changes,
      );
      revisions.push(
        await applyEntryChanges(
          context,
          repository,
          counterpart,
          counterpartChanges,
        ),
      );
    }
    return revisions;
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
