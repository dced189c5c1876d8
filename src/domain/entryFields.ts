import type {IsoDate} from './dates';
import type {Entry, EntryFields} from './model';
import {normalizeText} from './text';

/** The columns that order the entries of a ledger. */
export type EntryKey = Pick<Entry, 'date' | 'seq' | 'createdAt'>;

/** Returns only the editable fields of `source`, with their text as it is stored. */
export function normalizeEntryFields(source: EntryFields): EntryFields {
  return {
    date: source.date,
    type: source.type,
    amountMinor: source.amountMinor,
    reference: normalizeText(source.reference),
    description: normalizeText(source.description),
    category: normalizeText(source.category),
    memo: normalizeText(source.memo),
    cleared: source.cleared,
  };
}

/** Returns a key that sorts before every entry of `date`, and after every earlier entry. */
export function getKeyBeforeDate(date: IsoDate): EntryKey {
  return {date, seq: 0, createdAt: ''};
}

/** Returns a key that sorts after every entry of `date`, and before every later entry. */
export function getKeyAfterDate(date: IsoDate): EntryKey {
  return {date, seq: Number.MAX_SAFE_INTEGER, createdAt: ''};
}
