import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../components/layout/useLayout';
import {SCREEN_PADDING} from '../../theme/metrics';

export const MAX_REPORT_WIDTH = 1200;

const MIN_TWO_COLUMN_WIDTH = 680;
/** The padding and border on both sides of a `Card`. */
export const CARD_INSET = 34;

/** Widths come from the window rather than a layout pass, so that charts are drawn once. */
export function useReportLayout() {
  const {width, fontScale} = useLayout();
  const contentWidth = Math.min(width - 2 * SCREEN_PADDING, MAX_REPORT_WIDTH);
  const hasTwoColumns =
    contentWidth >= MIN_TWO_COLUMN_WIDTH * Math.max(1, fontScale);
  return {
    contentWidth,
    hasTwoColumns,
    columnWidth: Math.floor(
      hasTwoColumns ? (contentWidth - SCREEN_PADDING) / 2 : contentWidth,
    ),
  };
}

/** Two columns of cards where the window is wide enough, and otherwise one. */
export function ReportColumns({
  first,
  second,
}: {
  first: ReactNode;
  second: ReactNode;
}) {
  const {hasTwoColumns} = useReportLayout();
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <View style={[styles.stack, hasTwoColumns && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: SCREEN_PADDING},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
