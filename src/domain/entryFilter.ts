import type {DateRange} from './dates';
import type {EntryType, IsoDateTime} from './model';

/** Conditions that an entry must all meet. An absent condition matches every entry. */
export interface EntryFilter {
  /** Matches part of the description, reference, category or memo, or the exact amount. */
  text?: string;
  range?: DateRange;
  types?: EntryType[];
  cleared?: boolean;
  /** Matches uncleared entries, and cleared ones whose `updatedAt` is later than this instant. */
  unclearedOrUpdatedAfter?: IsoDateTime;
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

/** Adds or removes a type. Removing the last one removes the condition. */
export function toggleFilterType(
  filter: EntryFilter,
  type: EntryType,
): EntryFilter {
  const {types = []} = filter;
  const nextTypes = types.includes(type)
    ? types.filter(other => other !== type)
    : [...types, type];
  return {...filter, types: nextTypes.length > 0 ? nextTypes : undefined};
}
