import type {PayeeSuggestion} from '../domain/suggestions';

/** Each query reads only the latest entries of a ledger, so that its cost is bounded. */
export interface SuggestionQueries {
  /** Distinct payees, ignoring ASCII case, latest first. Transfers are excluded. */
  listRecentPayees(ledgerId: string): Promise<PayeeSuggestion[]>;
  /** Distinct categories, most used first. */
  listRecentCategories(ledgerId: string): Promise<string[]>;
  /** References of payments that consist of one to six digits, latest first. */
  listRecentCheckNumbers(ledgerId: string): Promise<string[]>;
}
