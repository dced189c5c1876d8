import type {MonthSummary} from '../domain/balances';
import type {EntryKey} from '../domain/entryFields';
import type {EntryFilter} from '../domain/entryFilter';
import type {Entry} from '../domain/model';

export interface SearchCriteria extends EntryFilter {
  ledgerId: string;
  /** `text` read as an amount, where it is one. */
  textAmountMinor?: number;
}

/** The entries that sort after `after`, up to and including `through`. */
export interface EntryInterval {
  after: EntryKey;
  through: EntryKey;
}

export interface IntervalSum {
  entryCount: number;
  netMinor: number;
}

export interface SearchQueries {
  /** Summarizes the matching entries by month, oldest first. */
  listMatchSummaries(
    criteria: SearchCriteria,
  ): Promise<readonly MonthSummary[]>;
  /** Lists at most `limit` matches in ledger order, from the 0-based `startIndex`. */
  listMatches(
    criteria: SearchCriteria,
    page: {startIndex: number; limit: number},
  ): Promise<Entry[]>;
  /** Returns the index of `entry` among the matches, or undefined when it does not match. */
  findMatchIndex(
    criteria: SearchCriteria,
    entry: Entry,
  ): Promise<number | undefined>;
  /** Whether any match has a memo. */
  hasMemos(criteria: SearchCriteria): Promise<boolean>;
  /** Returns one sum for each interval, in the same order. */
  sumIntervals(
    ledgerId: string,
    intervals: readonly EntryInterval[],
  ): Promise<IntervalSum[]>;
}
