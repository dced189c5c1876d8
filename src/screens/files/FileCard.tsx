import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {useLayout} from '../../components/layout/useLayout';
import {MoneyText} from '../../components/MoneyText';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useAmountSize} from '../../components/useAmountSize';
import {useFormatters} from '../../context/FormatProvider';
import {useToday} from '../../context/TodayProvider';
import {getCurrency} from '../../domain/currencies';
import {toLocalDate} from '../../domain/dates';
import type {FileSummary} from '../../services/files';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';

interface FileCardProps {
  summary: FileSummary;
  onOpen(): void;
  onOpenMenu(): void;
}

function CurrencyTotal({
  currency,
  balanceMinor,
}: FileSummary['balances'][number]) {
  const findAmountSize = useAmountSize(currency);
  return (
    <View style={styles.balance}>
      {getCurrency(currency).symbol !== currency && (
        <Text size="caption" weight="semibold" color="secondaryText">
          {currency}
        </Text>
      )}
      <MoneyText
        amountMinor={balanceMinor}
        currency={currency}
        size={findAmountSize([balanceMinor], 'body')}
      />
    </View>
  );
}

export function FileCard({
  summary: {file, ledgers, balances},
  onOpen,
  onOpenMenu,
}: FileCardProps) {
  const {t} = useTranslation();
  const today = useToday();
  const {isLargeText} = useLayout();
  const {formatDate, formatMoney} = useFormatters();

  const modifiedDate = toLocalDate(new Date(file.updatedAt));
  const details = [
    t('common.ledgerCount', {count: ledgers.length}),
    modifiedDate === today
      ? t('files.modifiedToday')
      : t('files.modifiedOn', {date: formatDate(modifiedDate)}),
  ];
  const balanceTexts = balances.map(
    ({currency, balanceMinor}) =>
      `${currency} ${formatMoney(balanceMinor, currency)}`,
  );

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        aria-label={[file.name, ...details, ...balanceTexts].join(', ')}
        onPress={onOpen}
        onLongPress={onOpenMenu}
        style={[styles.body, isLargeText && styles.narrowPadding]}>
        {!isLargeText && <IconTile icon="notebook-outline" />}
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={2} style={styles.name}>
            {file.name}
          </Text>
          <Text size="small" color="secondaryText">
            {details.join(' · ')}
          </Text>
          <View style={styles.balances}>
            {balances.map(({currency, balanceMinor}) => (
              <CurrencyTotal
                key={currency}
                currency={currency}
                balanceMinor={balanceMinor}
              />
            ))}
          </View>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="dots-vertical"
          label={t('files.fileMenu', {name: file.name})}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  body: {flexGrow: 1, flexDirection: 'row', gap: 12, padding: 16},
  narrowPadding: {paddingHorizontal: 12},
  texts: {flex: 1, gap: 2},
  name: {marginRight: MIN_TOUCH_SIZE - 16},
  balances: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    marginTop: 4,
  },
  balance: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 4,
  },
  menuButton: {position: 'absolute', top: 4, right: 0},
});
