/** Validated writes of one entry. They run inside the caller's transaction. */
import {normalizeEntryFields} from '../domain/entryFields';
import type {Entry, EntryFields, Ledger} from '../domain/model';
import {assertNoViolation} from '../domain/ruleViolation';
import {validateEntry} from '../domain/validation';
import type {LedgerRepository} from '../ports/ledgerRepository';
import {getLedger} from './recordReads';
import {finishLedgerChange} from './recordWrites';
import {getTimestamp, type ServiceContext} from './serviceContext';

/** One entry before and after a write; `undoRevisions` reverses it. */
export interface EntryRevision {
  before: Entry;
  /** Undefined when the write deleted the entry. */
  after: Entry | undefined;
  /** The ledger's currency at the time of the write. */
  currency: string;
}

/** Inserts an entry as the last of its date. */
export async function insertNewEntry(
  context: ServiceContext,
  repository: LedgerRepository,
  {
    ledger,
    fields,
    transferId = null,
  }: {ledger: Ledger; fields: EntryFields; transferId?: string | null},
): Promise<Entry> {
  const normalizedFields = normalizeEntryFields(fields);
  assertNoViolation(...validateEntry(normalizedFields, ledger));
  const timestamp = getTimestamp(context);
  const entry = {
    ...normalizedFields,
    id: context.generateId(),
    ledgerId: ledger.id,
    seq: (await repository.getLastSeq(ledger.id, fields.date)) + 1,
    importFingerprint: null,
    transferId,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  await repository.insertEntries([entry]);
  await finishLedgerChange(context, repository, ledger.id);
  return entry;
}

/** A re-dated entry becomes the last of its new date; any other change keeps its position. */
export async function applyEntryChanges(
  context: ServiceContext,
  repository: LedgerRepository,
  before: Entry,
  changes: Partial<EntryFields>,
): Promise<EntryRevision> {
  const ledger = await getLedger(repository, before.ledgerId);
  const fields = normalizeEntryFields({...before, ...changes});
  assertNoViolation(...validateEntry(fields, ledger));
  const seq =
    fields.date === before.date
      ? before.seq
      : (await repository.getLastSeq(ledger.id, fields.date)) + 1;
  const after = {...before, ...fields, seq, updatedAt: getTimestamp(context)};
  await repository.updateEntry(after);
  await finishLedgerChange(context, repository, ledger.id);
  return {before, after, currency: ledger.currency};
}

export async function deleteStoredEntry(
  context: ServiceContext,
  repository: LedgerRepository,
  before: Entry,
): Promise<EntryRevision> {
  const {currency} = await getLedger(repository, before.ledgerId);
  await repository.deleteEntry(before.id);
  await finishLedgerChange(context, repository, before.ledgerId);
  return {before, after: undefined, currency};
}
