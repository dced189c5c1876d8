import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {WrapRow} from '../../../components/layout/WrapRow';
import {Text} from '../../../components/Text';
import type {Overview} from '../../../services/reports/overview';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';

export interface OverviewCardProps {
  overview: Overview;
  currency: string;
  /** Of the card's content. */
  width: number;
}

/** A card with a heading, and `controls` beside it. */
export function OverviewCard({
  title,
  controls,
  children,
}: PropsWithChildren<{title: string; controls?: ReactNode}>) {
  return (
    <Card style={styles.card}>
      <WrapRow style={styles.header}>
        <Text role="heading" weight="semibold" style={styles.title}>
          {title}
        </Text>
        {controls}
      </WrapRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 4, paddingTop: 4, paddingBottom: 12},
  title: {flex: 1, minWidth: '40%'},
  header: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    justifyContent: 'space-between',
  },
});
