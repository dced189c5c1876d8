import type {Entry} from '../domain/model';
import {RuleViolationError} from '../domain/ruleViolation';
import type {LedgerRepository} from '../ports/ledgerRepository';
import type {EntryRevision} from './entryWrites';
import {finishLedgerChange} from './recordWrites';
import {getTimestamp, type ServiceContext} from './serviceContext';

/** Returns the values of `before` for the properties that the write changed. */
function getReplacedValues(before: Entry, after: Entry): Partial<Entry> {
  const keys = Object.keys(before) as (keyof Entry)[];
  const values = Object.fromEntries(
    keys
      .filter(key => before[key] !== after[key])
      .map(key => [key, before[key]]),
  );
  // A seq is relative to its date, so the two are restored together.
  return before.date === after.date ? values : {...values, seq: before.seq};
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
  {id, ledgerId, date, seq}: Entry,
): Promise<void> {
  const [nextEntry] = await repository.listEntries(ledgerId, {
    range: {startDate: date, endDate: date},
    after: {date, seq, createdAt: ''},
    limit: 1,
  });
  if (nextEntry?.seq === seq && nextEntry.id !== id) {
    await repository.incrementSeqs(ledgerId, date, seq);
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
