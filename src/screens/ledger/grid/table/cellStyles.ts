import {useMemo} from 'react';
import {StyleSheet, type ViewStyle} from 'react-native';
import {COLUMNS, type Column} from '../../../../domain/columns';
import {useColors} from '../../../../theme/theme';
import type {TableLayout} from '../gridLayout';

const ALIGNMENTS = {
  rowNumber: 'flex-end',
  date: 'flex-start',
  reference: 'flex-start',
  description: 'flex-start',
  category: 'flex-start',
  payment: 'flex-end',
  deposit: 'flex-end',
  cleared: 'center',
  balance: 'flex-end',
} as const;

export type CellStyles = Record<Column, ViewStyle>;

/** Returns each column's width, alignment and border. The headings, rows and totals share one result. */
export function useCellStyles({
  columnWidths,
  cellPadding,
}: TableLayout): CellStyles {
  const {divider} = useColors();
  return useMemo(() => {
    const buildStyle = (column: Column): ViewStyle => ({
      width: columnWidths[column],
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: ALIGNMENTS[column],
      gap: 4,
      paddingHorizontal: cellPadding,
      borderLeftWidth: column === 'rowNumber' ? 0 : 1,
      borderColor: divider,
    });
    return StyleSheet.create(
      Object.fromEntries(
        COLUMNS.map(column => [column, buildStyle(column)]),
      ) as CellStyles,
    );
  }, [cellPadding, columnWidths, divider]);
}
