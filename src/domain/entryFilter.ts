import type {DateRange} from './dates';
import type {EntryType} from './model';

/** Conditions that an entry must all meet. An absent condition matches every entry. */
export interface EntryFilter {
  /** Matches part of the description, reference, category or memo, or the exact amount. */
  text?: string;
  range?: DateRange;
  types?: readonly EntryType[];
  cleared?: boolean;
  /** Matches the whole category, ignoring case; '' matches uncategorized entries. */
  category?: string;
  isTransfer?: boolean;
}

export const EMPTY_FILTER: EntryFilter = {};

export function isFilterActive({
  text = '',
  ...conditions
}: EntryFilter): boolean {
  return (
    text.trim() !== '' ||
    Object.values(conditions).some(value => value !== undefined)
  );
}
