/** Describes each column by what its sampled cells hold. */
import {
  isAmountLike,
  isBlankAmount,
  isNonzeroAmount,
  splitAmount,
} from './amountCells';
import {countWhere} from './collections';
import type {CsvTable} from './csvTable';
import {isDateLike} from './dateCells';
import {isHeadingOf, type HeadingKind} from './headerWords';
import {getCell} from './importModel';

export interface ColumnProfile {
  index: number;
  /** '' when the column has none. */
  heading: string;
  /** One for each sample row. */
  cells: string[];
  filledCells: string[];
  distinctCells: string[];
  /** The fraction of `cells` with a digit other than 0. */
  nonzeroRatio: number;
  negativeCount: number;
  /** What at least half of the filled cells hold. */
  content: 'empty' | 'date' | 'number' | 'text';
}

function classifyContent(cells: string[]): ColumnProfile['content'] {
  const values = cells.filter(cell => !isBlankAmount(cell));
  if (values.length === 0) {
    return 'empty';
  }
  if (countWhere(values, isDateLike) * 2 >= values.length) {
    return 'date';
  }
  return countWhere(values, isAmountLike) * 2 >= values.length
    ? 'number'
    : 'text';
}

export function profileColumns(table: CsvTable): ColumnProfile[] {
  return Array.from({length: table.columnCount}, (_, index) => {
    const cells = table.sampleRows.map(row => getCell(row, index));
    const filledCells = cells.filter(cell => cell !== '');
    return {
      index,
      heading: getCell(table.header ?? [], index),
      cells,
      filledCells,
      distinctCells: [...new Set(filledCells)],
      nonzeroRatio: countWhere(cells, isNonzeroAmount) / cells.length,
      negativeCount: countWhere(cells, cell => splitAmount(cell)?.sign === -1),
      content: classifyContent(filledCells),
    };
  });
}

export function filterByHeading(
  profiles: readonly ColumnProfile[],
  kind: HeadingKind,
): ColumnProfile[] {
  return profiles.filter(({heading}) => isHeadingOf(kind, heading));
}

export function excludeByHeading(
  profiles: readonly ColumnProfile[],
  ...kinds: HeadingKind[]
): ColumnProfile[] {
  return profiles.filter(
    ({heading}) => !kinds.some(kind => isHeadingOf(kind, heading)),
  );
}
