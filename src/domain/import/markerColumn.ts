/** Finds the column, such as Dr/Cr, that gives an amount column its signs. */
import {splitAmount} from './amountCells';
import {findMarkerSign} from './cellWords';
import {countWhere, findMaximum} from './collections';
import {excludeByHeading, type ColumnProfile} from './columnProfiles';
import {isHeadingOf} from './headerWords';

const MIN_KNOWN_MARKER_RATIO = 0.6;
const MAX_MARKER_LENGTH = 16;

function holdsKnownMarkers({
  filledCells,
  distinctCells,
}: ColumnProfile): boolean {
  const isKnown = (cell: string) => findMarkerSign(cell) !== undefined;
  // Of a pair such as W and D, one known letter says nothing about its meaning.
  return distinctCells.length <= 2
    ? distinctCells.length > 0 && distinctCells.every(isKnown)
    : countWhere(filledCells, isKnown) >=
        filledCells.length * MIN_KNOWN_MARKER_RATIO;
}

function holdsTwoWords({
  cells,
  filledCells,
  distinctCells,
}: ColumnProfile): boolean {
  return (
    distinctCells.length === 2 &&
    cells.length > 2 &&
    filledCells.length === cells.length &&
    distinctCells.every(
      cell => cell.length <= MAX_MARKER_LENGTH && !/\d/.test(cell),
    )
  );
}

/** Returns the possible marker columns of `amount`, most likely first. Undefined stands for no marker. */
export function listMarkerCandidates(
  amount: ColumnProfile,
  profiles: ColumnProfile[],
): (ColumnProfile | undefined)[] {
  const candidates = excludeByHeading(
    profiles,
    'payee',
    'description',
    'category',
    'status',
    'currency',
  );
  const marker = findMaximum(
    candidates.filter(holdsKnownMarkers),
    ({distinctCells}) => Number(distinctCells.every(findMarkerSign)),
    ({heading}) =>
      Number(isHeadingOf('debit', heading) && isHeadingOf('credit', heading)),
    // A balance may have a marker column of its own.
    ({index}) => -Math.abs(index - amount.index),
    ({index}) => index,
  );
  if (amount.negativeCount > 0) {
    // A card statement signs its amounts opposite to their markers.
    const isInverted = marker?.cells.every(
      (cell, index) =>
        findMarkerSign(cell) ===
        -(splitAmount(amount.cells[index] ?? '')?.sign ?? 1),
    );
    return [isInverted ? marker : undefined];
  }
  if (marker) {
    return [marker];
  }
  const hasOtherText =
    countWhere(profiles, ({content}) => content === 'text') > 1;
  return [...(hasOtherText ? candidates.filter(holdsTwoWords) : []), undefined];
}
