/** Finds the column, such as Dr/Cr, that gives an amount column its signs. */
import {splitAmount} from './amountCells';
import {
  areMarkersAmbiguous,
  findMarkerSign,
  isAccountDependent,
  isMarkerWord,
} from './cellWords';
import {countWhere, findMaximum} from './collections';
import {excludeByHeading, type ColumnProfile} from './columnProfiles';
import {isHeadingOf} from './headerWords';
import type {Sign} from './importModel';

const MIN_KNOWN_MARKER_RATIO = 0.6;
const MAX_MARKER_LENGTH = 16;

function holdsKnownMarkers({
  heading,
  filledCells,
  distinctCells,
}: ColumnProfile): boolean {
  const isTypeColumn = isHeadingOf('transactionType', heading);
  const isKnown = isTypeColumn
    ? (cell: string) => findMarkerSign(cell) !== undefined
    : isMarkerWord;
  // "Deposit" beside "Withdrawal" shows that the amounts are unsigned, however many other types there are.
  const signs = distinctCells
    .filter(cell => isMarkerWord(cell) && !isAccountDependent(cell))
    .map(findMarkerSign);
  if (isTypeColumn && signs.includes(1) && signs.includes(-1)) {
    return true;
  }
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

/** True when `marker` gives the direction although some cells of `amount` are negative. */
function overridesWrittenSigns(
  marker: ColumnProfile,
  amount: ColumnProfile,
): boolean {
  const countRows = (markerSign: Sign, writtenSign: Sign) =>
    marker.cells.filter(
      (cell, index) =>
        findMarkerSign(cell) === markerSign &&
        (splitAmount(amount.cells[index] ?? '')?.sign ?? 1) === writtenSign,
    ).length;
  // A card statement signs its amounts opposite to their markers.
  const isInverted =
    countRows(-1, 1) + countRows(1, -1) === marker.cells.length;
  const signsOnlyReversals =
    countRows(-1, 1) > amount.negativeCount &&
    countRows(1, 1) > 0 &&
    !marker.distinctCells.some(isAccountDependent);
  return (
    (isInverted || signsOnlyReversals) &&
    !areMarkersAmbiguous(marker.distinctCells)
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
    return [
      marker && overridesWrittenSigns(marker, amount) ? marker : undefined,
    ];
  }
  if (marker) {
    return areMarkersAmbiguous(marker.distinctCells)
      ? [marker, undefined]
      : [marker];
  }
  const hasOtherText =
    countWhere(profiles, ({content}) => content === 'text') > 1;
  return [...(hasOtherText ? candidates.filter(holdsTwoWords) : []), undefined];
}
