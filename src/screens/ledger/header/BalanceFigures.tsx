import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Figure} from '../../../components/Figure';
import {MoneyText} from '../../../components/MoneyText';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useAmountSize} from '../../../components/useAmountSize';
import {useFormatters} from '../../../context/FormatProvider';
import type {LedgerView} from '../../../services/ledgerView';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import type {ToolbarProps} from './toolbarCommands';

export interface HeaderProps extends ToolbarProps {
  view: LedgerView;
}

export function CurrentBalance({
  view,
  isCompact = false,
  maxAmountWidth,
}: {
  view: LedgerView;
  isCompact?: boolean;
  /** Defaults to the content width of a full-width card. */
  maxAmountWidth?: number;
}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {name, currency} = view.ledger;
  const balance = formatMoney(view.currentBalanceMinor, currency);
  const findAmountSize = useAmountSize(currency, maxAmountWidth);
  const size = findAmountSize(
    [view.currentBalanceMinor],
    isCompact ? 'title' : 'display',
  );

  return (
    <View
      accessible
      role="group"
      aria-label={t('ledger.header.balanceLabel', {name, currency, balance})}
      style={styles.currentBalance}>
      <View style={styles.title}>
        <Text
          size="small"
          color="secondaryText"
          numberOfLines={1}
          style={[styles.name, isCompact && styles.compactName]}>
          {name}
        </Text>
        <Text size="small" color="secondaryText" style={styles.suffix}>
          {t(
            isCompact
              ? 'ledger.header.currencySuffix'
              : 'ledger.header.balanceSuffix',
            {currency},
          )}
        </Text>
      </View>
      <MoneyText
        amountMinor={view.currentBalanceMinor}
        currency={currency}
        size={size}
        weight="bold"
      />
    </View>
  );
}

export function TodayBalance({view}: {view: LedgerView}) {
  const {t} = useTranslation();
  if (view.todayBalanceMinor === undefined) {
    return null;
  }
  return (
    <Figure
      label={t('ledger.header.today')}
      amountMinor={view.todayBalanceMinor}
      currency={view.ledger.currency}
    />
  );
}

export function OpeningAndClearedBalances({view, onCommand}: HeaderProps) {
  const {t} = useTranslation();
  const {currency, openingBalanceMinor} = view.ledger;
  return (
    <>
      <Touchable
        accessibilityHint={t('ledger.header.openingHint')}
        onPress={() => onCommand('settings')}
        style={styles.openingButton}>
        <Text size="small" color="secondaryText">
          {t('ledger.header.opening')}
        </Text>
        <MoneyText amountMinor={openingBalanceMinor} currency={currency} />
      </Touchable>
      <Figure
        label={t('ledger.header.cleared')}
        amountMinor={view.clearedBalanceMinor}
        currency={currency}
      />
    </>
  );
}

const styles = StyleSheet.create({
  currentBalance: {flexShrink: 1, maxWidth: '100%'},
  title: {flexDirection: 'row', gap: 4},
  name: {flexShrink: 1},
  suffix: {flexShrink: 0},
  compactName: {maxWidth: 140},
  openingButton: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
