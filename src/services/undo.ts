import type {Entry} from '../domain/model';
import {RuleViolationError} from '../domain/ruleViolation';
import type {LedgerRepository} from '../ports/ledgerRepository';
import {listDayEntries} from './entryOrder';
import type {EntryRevision} from './entryWrites';
import {finishLedgerChange} from './recordWrites';
import {getTimestamp, type ServiceContext} from './serviceContext';

/** Returns the values of `before` for the properties that the write changed. */
function getReplacedValues(before: Entry, after: Entry): Partial<Entry> {
  const keys = Object.keys(before) as (keyof Entry)[];
  return Object.fromEntries(
    keys
      .filter(key => before[key] !== after[key])
      .map(key => [key, before[key]]),
  );
}

/** Returns the entry with only this revision reversed, or undefined when a later change prevents that. */
async function findRevertedEntry(
  repository: LedgerRepository,
  {before, after, currency}: EntryRevision,
): Promise<Entry | undefined> {
  const ledger = await repository.findLedger(before.ledgerId);
  if (ledger?.currency !== currency || before.date < ledger.openingDate) {
    return undefined;
  }
  const storedEntry = await repository.findEntry(before.id);
  if (!after) {
    return storedEntry ? undefined : before;
  }
  return storedEntry?.transferId === after.transferId
    ? {...storedEntry, ...getReplacedValues(before, after)}
    : undefined;
}

/** When another entry has taken `entry.seq`, increments the seq of that entry and of the later ones. */
async function releaseSeq(
  repository: LedgerRepository,
  entry: Entry,
): Promise<void> {
  const dayEntries = await listDayEntries(repository, entry);
  const laterEntries = dayEntries.filter(
    ({id, seq}) => id !== entry.id && seq >= entry.seq,
  );
  if (laterEntries[0]?.seq === entry.seq) {
    for (const laterEntry of laterEntries) {
      await repository.updateEntry({...laterEntry, seq: laterEntry.seq + 1});
    }
  }
}

/** Reverses all the revisions of one write, or none of them. Each entry returns to its former position. */
export function undoRevisions(
  context: ServiceContext,
  revisions: readonly EntryRevision[],
): Promise<void> {
  return context.storage.runInTransaction(async ({repository}) => {
    for (const revision of revisions) {
      const entry = await findRevertedEntry(repository, revision);
      if (!entry) {
        throw new RuleViolationError({code: 'undoUnavailable'});
      }
      await releaseSeq(repository, entry);
      if (revision.after) {
        await repository.updateEntry({
          ...entry,
          updatedAt: getTimestamp(context),
        });
      } else {
        await repository.insertEntries([entry]);
      }
      await finishLedgerChange(context, repository, entry.ledgerId);
    }
  });
}
