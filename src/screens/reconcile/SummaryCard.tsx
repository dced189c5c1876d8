import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {useLayout} from '../../components/layout/useLayout';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatters} from '../../context/FormatProvider';
import type {Statement} from '../../services/reconcile';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {createStyles} from '../../theme/theme';
import {
  DifferenceFigures,
  type DifferenceFiguresProps,
} from './DifferenceFigures';

const HORIZONTAL_PADDING = 16;
const CARD_BORDER_WIDTH = 1;
const MIN_TWO_COLUMN_WIDTH = 700;

/** The statement (`children`) with the cleared balance and the difference. */
export function SummaryCard({
  width,
  children,
  ...figureProps
}: PropsWithChildren<DifferenceFiguresProps>) {
  const styles = useStyles();
  const {fontScale} = useLayout();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH * fontScale;
  const columnWidth = hasTwoColumns ? width / 2 : width;

  return (
    <Card isPadded={false} style={hasTwoColumns && styles.horizontalCard}>
      <View style={[styles.statement, hasTwoColumns && styles.firstColumn]}>
        {children}
      </View>
      <View
        style={[
          styles.figures,
          hasTwoColumns ? styles.secondColumn : styles.secondRow,
        ]}>
        <DifferenceFigures
          {...figureProps}
          width={columnWidth - 2 * (HORIZONTAL_PADDING + CARD_BORDER_WIDTH)}
        />
      </View>
    </Card>
  );
}

/** Stands in for the statement's fields, and opens them. */
export function StatementButton({
  statement: {date, balanceMinor},
  currency,
  onPress,
}: {
  statement: Statement;
  currency: string;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const {formatMoney, formatShortDate} = useFormatters();
  const parts = [t('reconcile.statement'), formatShortDate(date)];
  if (balanceMinor !== undefined) {
    parts.push(formatMoney(balanceMinor, currency));
  }
  const label = parts.join(' · ');

  return (
    <Touchable
      aria-label={t('reconcile.editStatement', {label})}
      onPress={onPress}
      style={styles.button}>
      <Text
        isTabular
        size="small"
        weight="semibold"
        color="accent"
        style={styles.firstColumn}>
        {isLargeText ? t('reconcile.statement') : label}
      </Text>
      <Icon name="pencil-outline" size={18} color="accent" />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  horizontalCard: {flexDirection: 'row'},
  statement: {paddingHorizontal: HORIZONTAL_PADDING},
  figures: {
    justifyContent: 'center',
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: 8,
    borderColor: colors.divider,
  },
  firstColumn: {flex: 1},
  secondColumn: {borderLeftWidth: 1},
  secondRow: {borderTopWidth: 1},
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
}));
