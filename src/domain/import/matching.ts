/** Pairs bank rows with entries that the user typed, by hash lookups, so that the cost is the sum of both counts. */
import {getSignedAmount} from '../balances';
import {toEpochDay} from '../dates';
import type {Entry, EntryFields} from '../model';
import {findMaximum, groupByKey} from './collections';

export const MAX_MATCH_DISTANCE_DAYS = 5;

const CHECK_REFERENCE = /^#? ?0*([1-9]\d*)$/;
const CHECK_DESCRIPTION =
  /^(?:check|ch[eè]que|chq|chk)(?: paid| no| number)?[\s#.:]*0*([1-9]\d*)\b/i;

/** Reads "001042" as a reference and "CHECK # 1042" as a description alike. */
function getCheckKey(fields: EntryFields): string | undefined {
  const match =
    CHECK_REFERENCE.exec(fields.reference) ??
    CHECK_DESCRIPTION.exec(fields.description);
  return match ? `${getSignedAmount(fields)} ${match[1]}` : undefined;
}

function getDayKey(fields: EntryFields, dayOffset = 0): string {
  return `${getSignedAmount(fields)} ${toEpochDay(fields.date) + dayOffset}`;
}

/** Returns the entry that a row's fields match, and withholds that entry from every later call. */
export type MatchPass = (fields: EntryFields) => Entry | undefined;

/**
 * Returns the passes to run over the unmatched rows, strongest first: the same
 * check number, then the same date, then one day apart, and so on. At each
 * distance the earlier entry wins, because a bank books after the user pays.
 * The app's own export has the entries' dates, so it gets only the same-date pass.
 * Precondition: `entries` are in ledger order.
 */
export function createMatchPasses(
  entries: readonly Entry[],
  isOwnFormat: boolean,
): MatchPass[] {
  const entriesByCheck = groupByKey(entries, getCheckKey);
  // Reversed, so that `pop` yields the first entry of a day.
  const entriesByDay = groupByKey([...entries].reverse(), entry =>
    getDayKey(entry),
  );
  const checkMatches = new Set<Entry>();

  function takeByCheckNumber(fields: EntryFields) {
    const key = getCheckKey(fields);
    const candidates = (key && entriesByCheck.get(key)) || [];
    const entry = findMaximum(
      candidates.filter(candidate => !checkMatches.has(candidate)),
      ({date}) => -Math.abs(toEpochDay(date) - toEpochDay(fields.date)),
    );
    if (entry) {
      checkMatches.add(entry);
    }
    return entry;
  }

  function takeByDay(fields: EntryFields, dayOffset: number) {
    const candidates = entriesByDay.get(getDayKey(fields, dayOffset));
    let entry = candidates?.pop();
    while (entry && checkMatches.has(entry)) {
      entry = candidates?.pop();
    }
    return entry;
  }

  if (isOwnFormat) {
    return [fields => takeByDay(fields, 0)];
  }
  const datePasses = Array.from(
    {length: MAX_MATCH_DISTANCE_DAYS + 1},
    (_, distance): MatchPass =>
      fields =>
        takeByDay(fields, -distance) ?? takeByDay(fields, distance),
  );
  return [takeByCheckNumber, ...datePasses];
}
