import type {DateRange} from '../domain/dates';
import type {Entry} from '../domain/model';

interface CandidateCriteria {
  ledgerId: string;
  range: DateRange;
  /** Extends `range` at both ends. */
  marginDayCount: number;
  amountsMinor: readonly number[];
  includesFingerprinted: boolean;
}

export type PayeeCategory = Pick<
  Entry,
  'description' | 'importFingerprint' | 'category'
>;

export interface ImportQueries {
  /** Lists the stored fingerprints of the bank rows dated in `range`, whatever the dates of their entries. */
  listFingerprints(ledgerId: string, range: DateRange): Promise<string[]>;
  /**
   * Lists, in ledger order, the entries that have one of the amounts and
   * either a date in the range or a possible check number.
   */
  listMatchCandidates(criteria: CandidateCriteria): Promise<Entry[]>;
  /** Lists the latest categorized entry of each description and bank text, oldest first. */
  listPayeeCategories(ledgerId: string): Promise<PayeeCategory[]>;
}
