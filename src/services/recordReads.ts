/** Reads that services share. They take a repository, so they run inside the caller's read or transaction. */
import {sumTotals, type EntryTotals} from '../domain/balances';
import {
  getMonth,
  getMonthRange,
  type DateRange,
  type IsoDate,
} from '../domain/dates';
import {getKeyAfterDate} from '../domain/entryFields';
import type {Entry, Ledger, LedgerFile} from '../domain/model';
import type {LedgerRepository} from '../ports/ledgerRepository';

const ENTRY_PAGE_SIZE = 500;

function assertFound<StoredRecord>(
  record: StoredRecord | undefined,
  parameterName: string,
  id: string,
): StoredRecord {
  if (record === undefined) {
    throw new Error(
      `${parameterName} must identify a stored record, received "${id}"`,
    );
  }
  return record;
}

export async function getFile(
  repository: LedgerRepository,
  fileId: string,
): Promise<LedgerFile> {
  return assertFound(await repository.findFile(fileId), 'fileId', fileId);
}

export async function getLedger(
  repository: LedgerRepository,
  ledgerId: string,
): Promise<Ledger> {
  return assertFound(
    await repository.findLedger(ledgerId),
    'ledgerId',
    ledgerId,
  );
}

export async function getEntry(
  repository: LedgerRepository,
  entryId: string,
): Promise<Entry> {
  return assertFound(await repository.findEntry(entryId), 'entryId', entryId);
}

export async function getLedgerTotals(
  repository: LedgerRepository,
  ledgerId: string,
): Promise<EntryTotals> {
  return sumTotals(await repository.listMonthSummaries(ledgerId));
}

/** Sums the entries dated up to and including `endDate`, scanning at most one month. */
export async function getTotalsThrough(
  repository: LedgerRepository,
  ledgerId: string,
  endDate: IsoDate,
): Promise<EntryTotals> {
  const endMonth = getMonth(endDate);
  const summaries = await repository.listMonthSummaries(ledgerId);
  const monthRange = getMonthRange(endMonth);
  const [laterEntry] = await repository.listEntries(ledgerId, {
    range: monthRange,
    after: getKeyAfterDate(endDate),
    limit: 1,
  });
  if (!laterEntry) {
    return sumTotals(summaries.filter(({month}) => month <= endMonth));
  }
  const endMonthTotals = await repository.sumEntries(ledgerId, {
    ...monthRange,
    endDate,
  });
  return sumTotals([
    ...summaries.filter(({month}) => month < endMonth),
    endMonthTotals,
  ]);
}

/** Passes the entries of `range` to `handlePage` in ledger order, a non-empty page at a time. */
export async function forEachEntryPage(
  repository: LedgerRepository,
  {ledgerId, range}: {ledgerId: string; range?: DateRange},
  handlePage: (entries: Entry[]) => Promise<void>,
): Promise<void> {
  const options = {range, limit: ENTRY_PAGE_SIZE};
  let entries = await repository.listEntries(ledgerId, options);
  while (entries.length > 0) {
    await handlePage(entries);
    entries = await repository.listEntries(ledgerId, {
      ...options,
      after: entries.at(-1),
    });
  }
}
