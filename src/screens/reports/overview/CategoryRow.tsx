import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {MoneyText} from '../../../components/MoneyText';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../context/FormatProvider';
import type {CategoryTotal} from '../../../domain/reports/categories';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import type {TextSize} from '../../../theme/typography';
import {ColorSwatch} from './ColorSwatch';

/** One slice of the donut, and its line in the list. */
export interface CategorySlice {
  /** Undefined for the remainder, which combines the smallest categories. */
  total?: CategoryTotal;
  name: string;
  color: string;
  amountMinor: number;
}

interface CategoryRowProps {
  slice: CategorySlice;
  shareText: string;
  currency: string;
  amountSize: TextSize;
  /** Puts the amount below the name. */
  isStacked: boolean;
  onPress(): void;
}

export function CategoryRow({
  slice,
  shareText,
  currency,
  amountSize,
  isStacked,
  onPress,
}: CategoryRowProps) {
  const {total, name, color, amountMinor} = slice;
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const amount = (
    <MoneyText
      amountMinor={amountMinor}
      currency={currency}
      size={amountSize}
      style={styles.amount}
    />
  );

  return (
    <Touchable
      aria-label={t('reports.categories.line', {
        name,
        amount: formatMoney(amountMinor, currency),
        share: shareText,
      })}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.line}>
        <ColorSwatch color={color} />
        <View style={styles.labels}>
          <Text
            size="small"
            weight="medium"
            color={total ? 'text' : 'accent'}
            numberOfLines={1}>
            {name}
          </Text>
          <Text isTabular size="caption" color="secondaryText">
            {shareText}
          </Text>
        </View>
        {!isStacked && amount}
        <Icon name={total ? 'chevron-right' : 'chevron-down'} size={20} />
      </View>
      {isStacked && amount}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginRight: -8,
    paddingVertical: 4,
  },
  line: {flexDirection: 'row', alignItems: 'center'},
  labels: {flex: 1, marginLeft: 8, marginRight: 4},
  amount: {flexShrink: 0, textAlign: 'right'},
});
