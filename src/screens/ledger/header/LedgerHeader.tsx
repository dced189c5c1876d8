import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {useLayout} from '../../../components/layout/useLayout';
import {
  CurrentBalance,
  OpeningAndClearedBalances,
  TodayBalance,
  type HeaderProps,
} from './BalanceFigures';
import {InlineToolbar, ReconcileChip} from './InlineToolbar';
import {OneLineHeader} from './OneLineHeader';

/** Window sizes, divided by the font scale, below which a header leaves too few rows or would wrap. */
const MIN_HEIGHT_FOR_CARD = 540;
const MIN_HEIGHT_FOR_CARD_AND_SEARCH = 720;
const MIN_WIDTH_FOR_FULL_CARD = 360;

function TabletHeader({view, onCommand}: HeaderProps) {
  return (
    <Card style={[styles.card, styles.wrappingRow]}>
      <View style={[styles.wrappingRow, styles.tabletFigures]}>
        <CurrentBalance view={view} />
        <View style={[styles.wrappingRow, styles.secondaryFigures]}>
          <TodayBalance view={view} />
          <OpeningAndClearedBalances view={view} onCommand={onCommand} />
        </View>
      </View>
      <View style={styles.tabletToolbar}>
        <InlineToolbar onCommand={onCommand} />
      </View>
    </Card>
  );
}

function PhoneHeader({view, onCommand}: HeaderProps) {
  return (
    <Card style={styles.card}>
      <View style={[styles.phoneRow, styles.bottomAligned]}>
        <CurrentBalance view={view} />
        <TodayBalance view={view} />
      </View>
      <View style={styles.phoneRow}>
        <OpeningAndClearedBalances view={view} onCommand={onCommand} />
        <ReconcileChip onCommand={onCommand} />
      </View>
    </Card>
  );
}

function NarrowPhoneHeader({view, onCommand}: HeaderProps) {
  return (
    <Card style={styles.narrowCard}>
      <View style={styles.phoneRow}>
        <CurrentBalance view={view} isCompact />
        <ReconcileChip onCommand={onCommand} />
      </View>
      <View style={styles.phoneRow}>
        <OpeningAndClearedBalances view={view} onCommand={onCommand} />
        <TodayBalance view={view} />
      </View>
    </Card>
  );
}

export function LedgerHeader({
  isSearching,
  ...headerProps
}: HeaderProps & {isSearching: boolean}) {
  const {width, height, fontScale, isWide} = useLayout();
  if (
    height / fontScale <
    (isSearching ? MIN_HEIGHT_FOR_CARD_AND_SEARCH : MIN_HEIGHT_FOR_CARD)
  ) {
    return <OneLineHeader {...headerProps} />;
  }
  if (isWide) {
    return <TabletHeader {...headerProps} />;
  }
  return width / fontScale < MIN_WIDTH_FOR_FULL_CARD ? (
    <NarrowPhoneHeader {...headerProps} />
  ) : (
    <PhoneHeader {...headerProps} />
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 12, gap: 8},
  narrowCard: {paddingHorizontal: 12, paddingVertical: 8, gap: 0},
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 24,
    rowGap: 8,
  },
  // On one line the figures take the spare width; a wrapped toolbar takes its whole line.
  tabletFigures: {flexGrow: 100, maxWidth: '100%'},
  tabletToolbar: {flexGrow: 1, maxWidth: '100%'},
  secondaryFigures: {maxWidth: '100%'},
  phoneRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  bottomAligned: {alignItems: 'flex-end'},
});
