import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Figure} from '../../../components/Figure';
import {WrapRow} from '../../../components/layout/WrapRow';
import {useFormatters} from '../../../context/FormatProvider';
import {useToday} from '../../../context/TodayProvider';
import {formatDate} from '../../../domain/dateFormatting';
import {
  findBalanceExtremes,
  type DayBalance,
} from '../../../domain/reports/cashFlow';
import {useChartColors} from '../../../theme/chartColors';
import {Chart} from '../charts/Chart';
import {buildStepLineOption} from '../charts/chartOptions';
import {useAxisStyle} from '../charts/useAxisStyle';
import {useAmountSize} from '../../../components/useAmountSize';
import {OverviewCard, type OverviewCardProps} from './OverviewCard';

const CHART_HEIGHT = 148;
const DAYS_PER_WEEK = 7;
/** A longer axis is labeled by month. */
const MAX_WEEKLY_DAY_COUNT = 62;

/** Precondition: `overview.balances` is not empty. */
export function BalanceCard({overview, currency, width}: OverviewCardProps) {
  const {balances, openingBalanceMinor, closingBalanceMinor} = overview;
  const {t} = useTranslation();
  const today = useToday();
  const {formatMoney, formatShortDate} = useFormatters();
  const chartColors = useChartColors();
  const axisStyle = useAxisStyle(currency, width);
  const findAmountSize = useAmountSize(currency, width);

  const option = useMemo(() => {
    function formatAxisLabel({date}: DayBalance, index: number) {
      if (balances.length > MAX_WEEKLY_DAY_COUNT) {
        return date.endsWith('-01') ? formatDate(date, 'MMM') : '';
      }
      return index % DAYS_PER_WEEK === 0 ? formatShortDate(date) : '';
    }
    return buildStepLineOption(
      balances.map(formatAxisLabel),
      {
        amountsMinor: balances.map(({balanceMinor}) => balanceMinor),
        pastCount: balances.filter(({date}) => date <= today).length,
        color: chartColors.balance,
      },
      axisStyle,
    );
  }, [axisStyle, balances, chartColors, formatShortDate, today]);

  const {lowest, highest} = findBalanceExtremes(balances);
  const lowestDate = formatShortDate(lowest.date);
  const highestDate = formatShortDate(highest.date);
  const figures = [
    {label: t('reports.balance.opening'), amountMinor: openingBalanceMinor},
    {label: t('reports.balance.closing'), amountMinor: closingBalanceMinor},
    {
      label: t('reports.balance.lowest', {date: lowestDate}),
      amountMinor: lowest.balanceMinor,
    },
    {
      label: t('reports.balance.highest', {date: highestDate}),
      amountMinor: highest.balanceMinor,
    },
  ];
  const figureSize = findAmountSize(
    figures.map(({amountMinor}) => amountMinor),
    'body',
  );

  return (
    <OverviewCard title={t('reports.balance.title')}>
      <Chart
        option={option}
        width={width}
        height={CHART_HEIGHT}
        label={t('reports.balance.chart', {
          opening: formatMoney(openingBalanceMinor, currency),
          closing: formatMoney(closingBalanceMinor, currency),
          lowest: formatMoney(lowest.balanceMinor, currency),
          highest: formatMoney(highest.balanceMinor, currency),
          lowestDate,
          highestDate,
        })}
      />
      <WrapRow style={styles.figures}>
        {figures.map(figure => (
          <View key={figure.label} style={styles.figure}>
            <Figure {...figure} currency={currency} size={figureSize} />
          </View>
        ))}
      </WrapRow>
    </OverviewCard>
  );
}

const styles = StyleSheet.create({
  figures: {columnGap: 0, rowGap: 8, marginTop: 8},
  figure: {minWidth: '50%', paddingRight: 4},
});
