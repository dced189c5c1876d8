/** Lists the ways in which a table's columns may hold the amount, most likely first. */
import type {Currency} from '../currencies';
import {isNonzeroAmount} from './amountCells';
import {findBestAmountColumn} from './amountRanking';
import {areMarkersAmbiguous} from './cellWords';
import {
  excludeByHeading,
  filterByHeading,
  type ColumnProfile,
} from './columnProfiles';
import {isHeadingOf} from './headerWords';
import type {ColumnMapping} from './importModel';
import {listMarkerCandidates} from './markerColumn';

const MAX_CANDIDATE_COUNT = 8;

export interface AmountLayout {
  columns: ColumnMapping;
  /** The text that means money out, in a marker column of unknown words. */
  debitMarker?: string;
  /** False when the user must confirm the columns. */
  isCertain: boolean;
}

/** A sign, mark or symbol tells money from counters, check numbers and account numbers. */
function isFormattedAsMoney({filledCells}: ColumnProfile): boolean {
  return filledCells.some(cell => /[^\d ="']/.test(cell));
}

/** True when no row uses both columns, and nearly every row uses one. */
function areComplementary(
  first: ColumnProfile,
  second: ColumnProfile,
): boolean {
  return (
    first.nonzeroRatio > 0 &&
    second.nonzeroRatio > 0 &&
    first.nonzeroRatio + second.nonzeroRatio > 0.5 &&
    !first.cells.some(
      (cell, index) =>
        isNonzeroAmount(cell) && isNonzeroAmount(second.cells[index] ?? ''),
    )
  );
}

function listSingleColumnLayouts(
  amount: ColumnProfile,
  profiles: ColumnProfile[],
  isCertain: boolean,
): AmountLayout[] {
  const markers = listMarkerCandidates(amount, profiles);
  const isAmbiguous = areMarkersAmbiguous(markers[0]?.distinctCells ?? []);
  return markers.map(marker => ({
    columns: {amount: amount.index, marker: marker?.index},
    isCertain: isCertain && !isAmbiguous,
  }));
}

/** Beside "Purchases" or "Charges", "Payments" are made to a card, and so are money in. */
function findCardLayout(candidates: ColumnProfile[]): AmountLayout | undefined {
  const [charges] = filterByHeading(
    excludeByHeading(candidates, 'cardPayments'),
    'cardCharges',
  );
  const [payments] = filterByHeading(candidates, 'cardPayments');
  if (!charges || !payments) {
    return undefined;
  }
  const otherColumns = candidates.filter(
    column => column !== charges && column !== payments,
  );
  // With a third column for money in, the charges are the bank's fees.
  const hasOtherAmounts = otherColumns.some(
    column =>
      isHeadingOf('credit', column.heading) ||
      isHeadingOf('amount', column.heading) ||
      areComplementary(payments, column),
  );
  return hasOtherAmounts
    ? undefined
    : {
        columns: {debit: charges.index, credit: payments.index},
        isCertain: charges.nonzeroRatio > 0,
      };
}

function listNamedLayouts(
  profiles: ColumnProfile[],
  currency: Currency,
): AmountLayout[] {
  const candidates = excludeByHeading(
    profiles.filter(({content}) => content === 'number' || content === 'empty'),
    'balance',
    'identifier',
    'reference',
    'date',
  );
  const cardLayout = findCardLayout(candidates);
  if (cardLayout) {
    return [cardLayout];
  }
  const findBestColumn = (columns: ColumnProfile[]) =>
    findBestAmountColumn(columns, profiles, currency);
  const debits = filterByHeading(candidates, 'debit');
  const credits = filterByHeading(candidates, 'credit');
  const debit = findBestColumn(excludeByHeading(debits, 'credit'));
  const credit = findBestColumn(excludeByHeading(credits, 'debit'));
  const amount = findBestColumn([
    ...filterByHeading(
      excludeByHeading(candidates, 'debit', 'credit'),
      'amount',
    ),
    ...filterByHeading(candidates, 'netAmount'),
    ...filterByHeading(debits, 'credit'),
  ]);
  const hasFilledPair =
    debit && credit && debit.nonzeroRatio + credit.nonzeroRatio > 0.5;
  const findComplement = (column: ColumnProfile) =>
    excludeByHeading(candidates, 'fee').find(other =>
      areComplementary(column, other),
    );
  if (amount && !hasFilledPair) {
    // Two complementary amount columns are a debit and a credit column, in unknown words.
    return findComplement(amount)
      ? []
      : listSingleColumnLayouts(amount, profiles, true);
  }
  const namedColumn = debit ?? credit;
  if (!namedColumn) {
    return [];
  }
  const otherColumn = (debit && credit) ?? findComplement(namedColumn);
  if (!otherColumn && namedColumn.negativeCount > 0) {
    return listSingleColumnLayouts(namedColumn, profiles, true);
  }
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
  ).filter(profile => profile.content === 'number' && profile.nonzeroRatio > 0);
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
        isCertain: debit.negativeCount > 0 && credit.negativeCount === 0,
      })),
  );
  const fullColumns = moneyColumns.filter(
    ({nonzeroRatio}) => nonzeroRatio > 0.5,
  );
  const singleLayouts = candidates.flatMap(amount =>
    listSingleColumnLayouts(
      amount,
      profiles,
      pairLayouts.length === 0 &&
        fullColumns.length === 1 &&
        fullColumns.includes(amount),
    ),
  );
  return [...pairLayouts, ...singleLayouts];
}

export function listAmountLayouts(
  profiles: ColumnProfile[],
  currency: Currency,
): AmountLayout[] {
  const namedLayouts = listNamedLayouts(profiles, currency);
  return namedLayouts.length > 0
    ? namedLayouts
    : listUnnamedLayouts(profiles, currency);
}
