/** Decides the order of day, month and year once for a whole file. */
import {toEpochDay} from '../dates';
import {buildDate, type DateParts} from './dateCells';
import type {DateOrder} from './importModel';

interface DateSequence {
  order: DateOrder;
  /** The dates that exist in this order, as they follow each other in the file. */
  epochDays: number[];
}

function getSpan({epochDays}: DateSequence): number {
  return (
    epochDays.reduce((max, day) => Math.max(max, day), -Infinity) -
    epochDays.reduce((min, day) => Math.min(min, day), Infinity)
  );
}

function isMonotonic({epochDays}: DateSequence): boolean {
  const steps = epochDays.map(
    (day, index) => day - (epochDays[index - 1] ?? day),
  );
  return steps.every(step => step >= 0) || steps.every(step => step <= 0);
}

function buildSequence(
  dates: readonly DateParts[],
  order: DateOrder,
): DateSequence {
  const isoDates = dates.flatMap(parts => buildDate(parts, order) ?? []);
  return {order, epochDays: isoDates.map(toEpochDay)};
}

/**
 * Nearly every dd/mm/yy date is also a valid yy/mm/dd date. Year-first is a
 * candidate only when it brings the dates closer together, and the only one
 * when no other order sorts them.
 */
function listBestSequences(dates: readonly DateParts[]): DateSequence[] {
  const yearFirst = buildSequence(dates, 'YMD');
  const sequences = [buildSequence(dates, 'DMY'), buildSequence(dates, 'MDY')];
  const maxCount = Math.max(
    ...sequences.map(({epochDays}) => epochDays.length),
  );
  const yearLast = sequences.filter(
    ({epochDays}) => epochDays.length === maxCount,
  );
  if (
    yearFirst.epochDays.length < maxCount ||
    yearLast.some(sequence => getSpan(sequence) <= getSpan(yearFirst))
  ) {
    return yearLast;
  }
  return isMonotonic(yearFirst) && !yearLast.some(isMonotonic)
    ? [yearFirst]
    : [...yearLast, yearFirst];
}

/** Returns the orders in which the most of `dates` exist. More than one means that the file is ambiguous. */
export function listPossibleDateOrders(
  dates: readonly DateParts[],
): DateOrder[] {
  const candidates = listBestSequences(dates);
  // Orders that give the same dates, as for 05/05/2025, count as one.
  const keys = candidates.map(({epochDays}) => epochDays.join());
  return candidates
    .filter(({epochDays}, index) => keys.indexOf(epochDays.join()) === index)
    .map(({order}) => order);
}
