import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {WrapRow} from '../../../components/layout/WrapRow';
import {MoneyText} from '../../../components/MoneyText';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../context/FormatProvider';
import {formatDate, formatMonth} from '../../../domain/dateFormatting';
import {negateAmount} from '../../../domain/money';
import type {MonthCashFlow} from '../../../domain/reports/cashFlow';
import {useChartColors} from '../../../theme/chartColors';
import {createStyles} from '../../../theme/theme';
import {Chart} from '../charts/Chart';
import {buildBarOption} from '../charts/chartOptions';
import {useAxisStyle} from '../charts/useAxisStyle';
import {useAmountSize} from '../../../components/useAmountSize';
import {ColorSwatch} from './ColorSwatch';
import {OverviewCard, type OverviewCardProps} from './OverviewCard';

const CHART_HEIGHT = 184;
const SERIES_DIRECTIONS = ['in', 'out'] as const;

/** Money in and out by month, as bars or as a table of exact amounts. */
export function TrendCard({
  overview: {trend},
  currency,
  width,
}: OverviewCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatMoney} = useFormatters();
  const chartColors = useChartColors();
  const axisStyle = useAxisStyle(currency, width);
  const findAmountSize = useAmountSize(currency, width);
  const [isTable, setIsTable] = useState(false);
  const title = t('reports.trend.title');

  const option = useMemo(
    () =>
      buildBarOption(
        trend.map(({month}) => formatDate(`${month}-01`, 'MMM')),
        SERIES_DIRECTIONS.map(direction => ({
          amountsMinor: trend.map(cashFlow => cashFlow[`${direction}Minor`]),
          color: chartColors[direction],
        })),
        axisStyle,
      ),
    [axisStyle, chartColors, trend],
  );

  const describeMonth = ({month, inMinor, outMinor}: MonthCashFlow) =>
    t('reports.trend.month', {
      month: formatMonth(month),
      moneyIn: formatMoney(inMinor, currency),
      moneyOut: formatMoney(outMinor, currency),
    });

  function renderTableRow(cashFlow: MonthCashFlow) {
    const amountsMinor = [cashFlow.inMinor, negateAmount(cashFlow.outMinor)];
    return (
      <WrapRow
        key={cashFlow.month}
        accessible
        role="group"
        aria-label={describeMonth(cashFlow)}
        style={styles.tableRow}>
        <Text size="small" style={styles.monthCell}>
          {formatDate(`${cashFlow.month}-01`, 'MMM YYYY')}
        </Text>
        {amountsMinor.map((amountMinor, index) => (
          <MoneyText
            key={index}
            kind="change"
            amountMinor={amountMinor}
            currency={currency}
            size={findAmountSize(amountsMinor, 'small')}
            weight="medium"
            style={styles.amountCell}
          />
        ))}
      </WrapRow>
    );
  }

  return (
    <OverviewCard
      title={title}
      controls={
        <View style={styles.viewToggle}>
          <IconButton
            icon={isTable ? 'chart-bar' : 'table'}
            color="accent"
            label={t(`reports.trend.${isTable ? 'showChart' : 'showTable'}`)}
            onPress={() => setIsTable(!isTable)}
          />
        </View>
      }>
      {isTable ? (
        <View>{trend.map(renderTableRow)}</View>
      ) : (
        <>
          <Chart
            option={option}
            width={width}
            height={CHART_HEIGHT}
            label={[title, ...trend.map(describeMonth)].join('. ')}
          />
          <WrapRow aria-hidden style={styles.legend}>
            {SERIES_DIRECTIONS.map(direction => (
              <WrapRow key={direction}>
                <ColorSwatch color={chartColors[direction]} />
                <Text size="small" color="secondaryText">
                  {t(`reports.money.${direction}`)}
                </Text>
              </WrapRow>
            ))}
          </WrapRow>
        </>
      )}
    </OverviewCard>
  );
}

const useStyles = createStyles(colors => ({
  viewToggle: {marginRight: -12},
  legend: {justifyContent: 'center', columnGap: 20, marginTop: 4},
  tableRow: {
    justifyContent: 'flex-end',
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  monthCell: {flexGrow: 1},
  amountCell: {minWidth: '32%', textAlign: 'right'},
}));
