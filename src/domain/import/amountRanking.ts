/** Chooses among several columns whose headings name the same kind of amount. */
import {isCurrencyCode, type Currency} from '../currencies';
import {findMaximum} from './collections';
import type {ColumnProfile} from './columnProfiles';
import {isHeadingOf} from './headerWords';
import {normalizeWords} from './words';

/** True for "Tax amount" when another of `columns` is headed "Amount". */
function isQualified(
  {heading}: ColumnProfile,
  columns: ColumnProfile[],
): boolean {
  const words = normalizeWords(heading);
  return columns.some(other =>
    words.endsWith(` ${normalizeWords(other.heading)}`),
  );
}

/** Returns the indexes of the `columns` whose adjacent currency column names a currency other than `currency`. */
function listForeignIndexes(
  columns: ColumnProfile[],
  profiles: ColumnProfile[],
  currency: Currency,
): number[] {
  const currencyColumns = profiles.filter(
    ({filledCells}) =>
      filledCells.length > 0 && filledCells.every(isCurrencyCode),
  );
  // A file puts every currency column on the same side of its amount.
  const isCurrencyFirst = currencyColumns.some(({index}) =>
    columns.every(column => index < column.index),
  );
  return currencyColumns
    .filter(({filledCells}) => filledCells.some(cell => cell !== currency.code))
    .map(({index}) => index + (isCurrencyFirst ? 1 : -1));
}

/** Returns the one of `columns` that holds what the account was charged. `profiles` are the table's columns. */
export function findBestAmountColumn(
  columns: ColumnProfile[],
  profiles: ColumnProfile[],
  currency: Currency,
): ColumnProfile | undefined {
  const foreignIndexes = listForeignIndexes(columns, profiles, currency);
  return findMaximum(
    columns,
    ({content}) => Number(content === 'number'),
    ({heading}) =>
      Number(
        !isHeadingOf('foreignAmount', heading) && !isHeadingOf('fee', heading),
      ),
    ({heading}) => Number(isHeadingOf('netAmount', heading)),
    ({nonzeroRatio}) => nonzeroRatio,
    ({heading}) => Number(heading.includes(currency.code)),
    column => Number(!isQualified(column, columns)),
    ({index}) => Number(!foreignIndexes.includes(index)),
  );
}
