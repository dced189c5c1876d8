import type {EntryTotals, MonthSummary} from '../domain/balances';
import type {DateRange, IsoDate} from '../domain/dates';
import type {EntryKey} from '../domain/entryFields';
import type {Entry, Ledger, LedgerFile, Settings} from '../domain/model';

export interface FileRecords {
  /** In insertion order. */
  listFiles(): Promise<LedgerFile[]>;
  findFile(fileId: string): Promise<LedgerFile | undefined>;
  insertFile(file: LedgerFile): Promise<void>;
  updateFile(file: LedgerFile): Promise<void>;
  /** Also deletes the file's ledgers and entries. */
  deleteFile(fileId: string): Promise<void>;
}

export interface LedgerRecords {
  /** In slot order. */
  listLedgers(fileId: string): Promise<Ledger[]>;
  findLedger(ledgerId: string): Promise<Ledger | undefined>;
  insertLedger(ledger: Ledger): Promise<void>;
  updateLedger(ledger: Ledger): Promise<void>;
  /** Also deletes the ledger's entries. */
  deleteLedger(ledgerId: string): Promise<void>;
}

interface EntryListOptions {
  range?: DateRange;
  /** Lists only the entries that sort after this key. Precondition: its date is within `range`. */
  after?: EntryKey;
  limit?: number;
}

/** The entries of the same date directly before (`up`) and after (`down`) an entry. */
export interface DayNeighbors {
  up: Entry | undefined;
  down: Entry | undefined;
}

export interface EntryRecords {
  /** In ledger order: date, seq, createdAt. */
  listEntries(ledgerId: string, options?: EntryListOptions): Promise<Entry[]>;
  findEntry(entryId: string): Promise<Entry | undefined>;
  findDayNeighbors(entry: Entry): Promise<DayNeighbors>;
  /** Returns the other entry with the same `transferId`. */
  findCounterpart(entry: Entry): Promise<Entry | undefined>;
  /** Lists the entries of other ledgers that share a `transferId` with an entry of this one. */
  listCounterparts(ledgerId: string): Promise<Entry[]>;
  /** Returns 0 when the date has no entry. */
  getLastSeq(ledgerId: string, date: IsoDate): Promise<number>;
  /** One summary for each month that has entries, oldest first. */
  listMonthSummaries(ledgerId: string): Promise<readonly MonthSummary[]>;
  /** Costs time in proportion to the entries in `range`. */
  sumEntries(ledgerId: string, range: DateRange): Promise<EntryTotals>;
  insertEntries(entries: readonly Entry[]): Promise<void>;
  updateEntry(entry: Entry): Promise<void>;
  /** Adds 1 to every seq of `date` that is at least `startSeq`. */
  incrementSeqs(
    ledgerId: string,
    date: IsoDate,
    startSeq: number,
  ): Promise<void>;
  deleteEntry(entryId: string): Promise<void>;
  deleteLedgerEntries(ledgerId: string): Promise<void>;
}

export interface SettingsRecord {
  /** Returns undefined until settings are first saved. */
  findSettings(): Promise<Settings | undefined>;
  saveSettings(settings: Settings): Promise<void>;
}

/**
 * Stores records as given. Services apply the business rules. The repository
 * also rejects duplicate ids, file names and slots, slots out of range, amounts
 * below 1 and missing parents with a `ConstraintError`.
 */
export type LedgerRepository = FileRecords &
  LedgerRecords &
  EntryRecords &
  SettingsRecord;
