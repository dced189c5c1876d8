import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Figure} from '../../components/Figure';
import {useLayout} from '../../components/layout/useLayout';
import {WrapRow} from '../../components/layout/WrapRow';
import {MoneyText} from '../../components/MoneyText';
import {Text} from '../../components/Text';
import {useFormatters} from '../../context/FormatProvider';
import type {Reconciliation} from '../../services/reconcile';
import {
  estimateTextWidth,
  findFittingSize,
  TEXT_METRICS,
  type TextSize,
} from '../../theme/typography';

const COLUMN_GAP = 12;

export interface DifferenceFiguresProps {
  reconciliation: Reconciliation;
  currency: string;
  width: number;
  isProminent: boolean;
}

/** The cleared balance and the difference: side by side, or with the difference on top where they do not fit. */
export function DifferenceFigures({
  reconciliation: {clearedBalanceMinor, differenceMinor},
  currency,
  width,
  isProminent,
}: DifferenceFiguresProps) {
  const {t} = useTranslation();
  const {fontScale, isLargeText} = useLayout();
  const {formatMoney} = useFormatters();
  const columnStyle = {minWidth: Math.floor((width - COLUMN_GAP) / 2)};

  // One line height for every size, so that a shorter difference does not move the rows.
  const amountStyle = isProminent && styles.prominentAmount;

  function findSize(amountMinor: number, isEnlarged = false): TextSize {
    const text = formatMoney(amountMinor, currency, 'always');
    return isEnlarged &&
      estimateTextWidth(text, 'display', fontScale) <= columnStyle.minWidth
      ? 'display'
      : findFittingSize(text, ['title', 'body', 'small'], width, fontScale);
  }

  return (
    <View style={[styles.figures, {width}]}>
      {isLargeText && !isProminent ? (
        <WrapRow accessible style={{width}}>
          <Text size="small" color="secondaryText">
            {t('reconcile.cleared')}
          </Text>
          <MoneyText
            amountMinor={clearedBalanceMinor}
            currency={currency}
            size="small"
          />
        </WrapRow>
      ) : (
        <View style={columnStyle}>
          <Figure
            label={t('reconcile.cleared')}
            amountMinor={clearedBalanceMinor}
            currency={currency}
            size={findSize(clearedBalanceMinor)}
            style={amountStyle}
          />
        </View>
      )}
      <View
        role="status"
        aria-label={t('reconcile.difference')}
        aria-live="polite"
        collapsable={false}
        style={columnStyle}>
        {differenceMinor === undefined ? (
          <>
            <Text size="small" color="secondaryText">
              {t('reconcile.difference')}
            </Text>
            <Text size="title" color="secondaryText" style={amountStyle}>
              {t('reconcile.noAmount')}
            </Text>
          </>
        ) : (
          <Figure
            kind="change"
            label={t('reconcile.difference')}
            amountMinor={differenceMinor}
            currency={currency}
            size={findSize(differenceMinor, isProminent)}
            style={amountStyle}
            weight="bold"
            color={differenceMinor === 0 ? 'success' : 'warning'}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    columnGap: COLUMN_GAP,
    rowGap: 4,
  },
  prominentAmount: {lineHeight: TEXT_METRICS.display.lineHeight},
});
