/** Lists the ways in which a table's columns may hold the amount, most likely first. */
import type {Currency} from '../currencies';
import {isNonzeroAmount, splitAmount} from './amountCells';
import {findMarkerSign} from './cellWords';
import {
  excludeByHeading,
  filterByHeading,
  type ColumnProfile,
} from './columnProfiles';
import {isHeadingOf} from './headerWords';
import type {ColumnMapping} from './importModel';
import {countWhere, findMaximum} from './collections';

const MAX_CANDIDATE_COUNT = 8;
const MIN_KNOWN_MARKER_RATIO = 0.6;
const MAX_MARKER_LENGTH = 16;

export interface AmountLayout {
  columns: ColumnMapping;
  /** The text that means money out, in a marker column of unknown words. */
  debitMarker?: string;
  /** False when the user must confirm the columns. */
  isCertain: boolean;
}

function hasNegativeAmount({filledCells}: ColumnProfile): boolean {
  return filledCells.some(cell => splitAmount(cell)?.sign === -1);
}

/** A sign, mark or symbol tells money from counters, check numbers and account numbers. */
function isFormattedAsMoney({filledCells}: ColumnProfile): boolean {
  return filledCells.some(cell => /[^\d ="']/.test(cell));
}

function getNonzeroRatio({cells}: ColumnProfile): number {
  return countWhere(cells, isNonzeroAmount) / cells.length;
}

/** True when no row uses both columns, and nearly every row uses one. */
function areComplementary(
  first: ColumnProfile,
  second: ColumnProfile,
): boolean {
  const ratios = [getNonzeroRatio(first), getNonzeroRatio(second)] as const;
  return (
    !ratios.includes(0) &&
    ratios[0] + ratios[1] > 0.5 &&
    !first.cells.some(
      (cell, index) =>
        isNonzeroAmount(cell) && isNonzeroAmount(second.cells[index] ?? ''),
    )
  );
}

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

/** Adds the column that gives `amount` its sign, where it needs one. */
function listSingleColumnLayouts(
  amount: ColumnProfile,
  profiles: ColumnProfile[],
  isCertain: boolean,
): AmountLayout[] {
  const layout = {columns: {amount: amount.index}, isCertain};
  const addMarker = ({index}: ColumnProfile) => ({
    columns: {amount: amount.index, marker: index},
    isCertain,
  });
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
    ({distinctCells}) => new Set(distinctCells.map(findMarkerSign)).size,
    // A balance may have a marker column of its own.
    ({index}) => -Math.abs(index - amount.index),
  );
  if (hasNegativeAmount(amount)) {
    // A card statement signs its amounts opposite to their markers.
    const isInverted = marker?.cells.every(
      (cell, index) =>
        findMarkerSign(cell) ===
        -(splitAmount(amount.cells[index] ?? '')?.sign ?? 1),
    );
    return [marker && isInverted ? addMarker(marker) : layout];
  }
  if (marker) {
    return [addMarker(marker)];
  }
  const hasOtherText =
    countWhere(profiles, ({content}) => content === 'text') > 1;
  return [
    ...(hasOtherText ? candidates.filter(holdsTwoWords).map(addMarker) : []),
    layout,
  ];
}

function listNamedLayouts(profiles: ColumnProfile[]): AmountLayout[] {
  const candidates = excludeByHeading(
    profiles.filter(({content}) => content === 'number' || content === 'empty'),
    'balance',
    'identifier',
    'reference',
    'date',
  );
  const findFullest = (columns: ColumnProfile[]) =>
    findMaximum(
      columns,
      ({content}) => Number(content === 'number'),
      ({heading}) =>
        Number(
          !isHeadingOf('foreignAmount', heading) &&
            !isHeadingOf('fee', heading),
        ),
      ({heading}) => Number(isHeadingOf('netAmount', heading)),
      getNonzeroRatio,
    );
  const debits = filterByHeading(candidates, 'debit');
  const credits = filterByHeading(candidates, 'credit');
  const debit = findFullest(excludeByHeading(debits, 'credit'));
  const credit = findFullest(excludeByHeading(credits, 'debit'));
  const amount = findFullest([
    ...filterByHeading(
      excludeByHeading(candidates, 'debit', 'credit'),
      'amount',
    ),
    ...filterByHeading(candidates, 'netAmount'),
    ...filterByHeading(debits, 'credit'),
  ]);
  const hasFilledPair =
    debit && credit && getNonzeroRatio(debit) + getNonzeroRatio(credit) > 0.5;
  if (amount && !hasFilledPair) {
    return listSingleColumnLayouts(amount, profiles, true);
  }
  const namedColumn = debit ?? credit;
  if (!namedColumn) {
    return [];
  }
  const otherColumn = candidates.find(other =>
    areComplementary(namedColumn, other),
  );
  const columns = {
    debit: (debit ?? otherColumn)?.index,
    credit: (credit ?? otherColumn)?.index,
  };
  return [{columns, isCertain: true}];
}

function listUnnamedLayouts(
  profiles: ColumnProfile[],
  currency: Currency,
): AmountLayout[] {
  const numberColumns = excludeByHeading(
    profiles,
    'balance',
    'identifier',
    'checkNumber',
  ).filter(
    profile => profile.content === 'number' && getNonzeroRatio(profile) > 0,
  );
  const formattedColumns = numberColumns.filter(isFormattedAsMoney);
  const moneyColumns =
    formattedColumns.length === 0 && currency.minorDigits === 0
      ? numberColumns
      : formattedColumns;
  const candidates = [...new Set([...moneyColumns, ...numberColumns])].slice(
    0,
    MAX_CANDIDATE_COUNT,
  );

  const pairLayouts = candidates.flatMap(debit =>
    candidates
      .filter(credit => areComplementary(debit, credit))
      .map(credit => ({
        columns: {debit: debit.index, credit: credit.index},
        isCertain: hasNegativeAmount(debit) && !hasNegativeAmount(credit),
      })),
  );
  const singleLayouts = candidates.flatMap(amount =>
    listSingleColumnLayouts(
      amount,
      profiles,
      pairLayouts.length === 0 &&
        moneyColumns.length === 1 &&
        moneyColumns.includes(amount),
    ),
  );
  return [...pairLayouts, ...singleLayouts];
}

export function listAmountLayouts(
  profiles: ColumnProfile[],
  currency: Currency,
): AmountLayout[] {
  // Of two columns with the same meaning, the one that names the ledger's currency comes first.
  const namedLayouts = listNamedLayouts([
    ...new Set([
      ...profiles.filter(({heading}) => heading.includes(currency.code)),
      ...profiles,
    ]),
  ]);
  return namedLayouts.length > 0
    ? namedLayouts
    : listUnnamedLayouts(profiles, currency);
}
