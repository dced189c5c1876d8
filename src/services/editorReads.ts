/** What the entry editor reads to assist typing. */
import {getNetAmount, getSignedAmount} from '../domain/balances';
import type {IsoDate} from '../domain/dates';
import type {Entry, Ledger} from '../domain/model';
import {
  findNextCheckNumber,
  removeCaseDuplicates,
  type PayeeSuggestion,
} from '../domain/suggestions';
import {getLedger, getTotalsThrough} from './recordReads';
import {attachRowPositions} from './rowPositions';
import type {ServiceContext} from './serviceContext';

export interface EditorRecords {
  ledger: Ledger;
  /** The other ledgers of the file, with which a transfer is possible. */
  otherLedgers: Ledger[];
  /** The edited or duplicated entry, as it is stored now. */
  entry: Entry | undefined;
  /** The other side, when that entry is a transfer. */
  counterpart: Entry | undefined;
}

export function readEditorRecords(
  context: ServiceContext,
  {ledgerId, entryId}: {ledgerId: string; entryId?: string},
): Promise<EditorRecords> {
  return context.storage.runRead(async ({repository}) => {
    const ledger = await getLedger(repository, ledgerId);
    const fileLedgers = await repository.listLedgers(ledger.fileId);
    const entry = entryId ? await repository.findEntry(entryId) : undefined;
    return {
      ledger,
      otherLedgers: fileLedgers.filter(({id}) => id !== ledgerId),
      entry,
      counterpart: entry && (await repository.findCounterpart(entry)),
    };
  });
}

export interface EntrySuggestions {
  payees: PayeeSuggestion[];
  /** From every ledger of the file, this ledger's first. */
  categories: string[];
  nextCheckNumber: string | undefined;
}

export function readEntrySuggestions(
  context: ServiceContext,
  ledgerId: string,
): Promise<EntrySuggestions> {
  return context.storage.runRead(async ({repository, suggestionQueries}) => {
    const {fileId} = await getLedger(repository, ledgerId);
    const fileLedgerIds = (await repository.listLedgers(fileId)).map(
      ({id}) => id,
    );
    const categories = [];
    for (const id of new Set([ledgerId, ...fileLedgerIds])) {
      categories.push(...(await suggestionQueries.listRecentCategories(id)));
    }
    return {
      payees: removeCaseDuplicates(
        await suggestionQueries.listRecentPayees(ledgerId),
        payee => payee.description,
      ),
      categories: removeCaseDuplicates(categories, category => category),
      nextCheckNumber: findNextCheckNumber(
        await suggestionQueries.listRecentCheckNumbers(ledgerId),
      ),
    };
  });
}

interface DraftPosition {
  ledgerId: string;
  date: IsoDate;
  /** The entry being edited; undefined for a new one. */
  entryId?: string;
}

/** Returns the balance of the row that would precede an entry saved with this date. */
export function readBalanceBeforeDraft(
  context: ServiceContext,
  {ledgerId, date, entryId}: DraftPosition,
): Promise<number> {
  return context.storage.runRead(async session => {
    const {repository} = session;
    const ledger = await getLedger(repository, ledgerId);
    const entry = entryId ? await repository.findEntry(entryId) : undefined;
    const [row] = await attachRowPositions(
      session,
      ledger,
      entry ? [entry] : [],
    );
    if (row?.date === date) {
      return row.runningBalanceMinor - getSignedAmount(row);
    }
    const totals = await getTotalsThrough(repository, ledgerId, date);
    const ownAmountMinor = row && row.date < date ? getSignedAmount(row) : 0;
    return ledger.openingBalanceMinor + getNetAmount(totals) - ownAmountMinor;
  });
}
