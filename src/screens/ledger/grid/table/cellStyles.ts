import type {StyleProp, ViewStyle} from 'react-native';
import type {Column} from '../../../../domain/columns';
import {createStyles} from '../../../../theme/theme';
import type {TableLayout} from '../gridLayout';

const ALIGNMENTS = {
  rowNumber: 'end',
  date: 'start',
  reference: 'start',
  description: 'start',
  category: 'start',
  payment: 'end',
  deposit: 'end',
  cleared: 'center',
  balance: 'end',
} as const;

/** Returns a function that gives a column's width, alignment and border, for headings, rows and totals alike. */
export function useCellStyle({
  columnWidths,
  cellPadding,
}: TableLayout): (column: Column) => StyleProp<ViewStyle> {
  const styles = useStyles();
  return column => [
    styles.cell,
    styles[ALIGNMENTS[column]],
    column !== 'rowNumber' && styles.bordered,
    {width: columnWidths[column], paddingHorizontal: cellPadding},
  ];
}

const useStyles = createStyles(colors => ({
  cell: {flexDirection: 'row', alignItems: 'center', gap: 4},
  bordered: {borderLeftWidth: 1, borderColor: colors.divider},
  start: {justifyContent: 'flex-start'},
  center: {justifyContent: 'center'},
  end: {justifyContent: 'flex-end'},
}));
