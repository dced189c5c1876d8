/** Decides the order of day, month and year once for a whole file. */
import {toEpochDay} from '../dates';
import {buildDate, type DateParts} from './dateCells';
import {DATE_ORDERS, type DateOrder} from './importModel';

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

/**
 * Nearly every dd/mm/yy date is also a valid yy/mm/dd date. Year-first stays a
 * candidate only when it brings the dates closer together, and is the only one
 * when no other order sorts them.
 */
function resolveYearPosition(sequences: DateSequence[]): DateSequence[] {
  const yearFirst = sequences.find(({order}) => order === 'YMD');
  const others = sequences.filter(sequence => sequence !== yearFirst);
  if (
    !yearFirst ||
    others.some(other => getSpan(other) <= getSpan(yearFirst))
  ) {
    return others;
  }
  return isMonotonic(yearFirst) && !others.some(isMonotonic)
    ? [yearFirst]
    : sequences;
}

/** Returns the orders in which the most of `dates` exist. More than one means that the file is ambiguous. */
export function listPossibleDateOrders(
  dates: readonly DateParts[],
): DateOrder[] {
  const sequences = DATE_ORDERS.map(order => ({
    order,
    epochDays: dates
      .flatMap(parts => buildDate(parts, order) ?? [])
      .map(toEpochDay),
  }));
  const maxCount = Math.max(
    ...sequences.map(({epochDays}) => epochDays.length),
  );
  const candidates = resolveYearPosition(
    sequences.filter(({epochDays}) => epochDays.length === maxCount),
  );
  // Orders that give the same dates, as for 05/05/2025, count as one.
  const keys = candidates.map(({epochDays}) => epochDays.join());
  return candidates
    .filter(({epochDays}, index) => keys.indexOf(epochDays.join()) === index)
    .map(({order}) => order);
}
