import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../../components/layout/useLayout';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../context/FormatProvider';
import {
  splitCategoryTotals,
  sumCategoryTotals,
  type CategoryTotal,
  type Direction,
} from '../../../domain/reports/categories';
import {getCategoryColor, useChartColors} from '../../../theme/chartColors';
import {useColors} from '../../../theme/theme';
import {estimateTextWidth, findFittingSize} from '../../../theme/typography';
import {Chart} from '../charts/Chart';
import {buildDonutOption, DONUT_HOLE_RATIO} from '../charts/chartOptions';
import {useReportLayout} from '../ReportColumns';
import {useAmountSize} from '../../../components/useAmountSize';
import {useRoundedMoney} from '../useRoundedMoney';
import {CategoryRow, type CategorySlice} from './CategoryRow';
import type {OverviewCardProps} from './OverviewCard';

const INITIAL_NAMED_COUNT = {oneColumn: 4, twoColumns: 7};
const EXPANSION_COUNT = 25;
const DONUT_SIZE = {min: 112, max: 180, largeTextMax: 232};
const DONUT_GAP = 16;
/** For a row's swatch, chevron and the start of its name, at the default text size. */
const MIN_NAME_WIDTH = 124;

export interface CategoryCardProps extends OverviewCardProps {
  onSelectCategory(name: string, total: CategoryTotal): void;
}

function useCategorySlices(
  totals: readonly CategoryTotal[],
  direction: Direction,
  namedCount: number,
) {
  const {t} = useTranslation();
  const chartColors = useChartColors();

  return useMemo(() => {
    const {listed, remainder} = splitCategoryTotals(
      totals.filter(total => total.direction === direction),
      namedCount,
    );
    const slices = listed.map((total, index): CategorySlice => ({
      total,
      name: total.category || t('reports.categories.uncategorized'),
      color: total.category
        ? getCategoryColor(chartColors, index)
        : chartColors.uncategorized,
      amountMinor: total.amountMinor,
    }));
    if (remainder.length > 0) {
      slices.push({
        name: t('reports.categories.remainder', {count: remainder.length}),
        color: chartColors.remainder,
        amountMinor: sumCategoryTotals(remainder),
      });
    }
    return slices;
  }, [chartColors, direction, namedCount, t, totals]);
}

/** The donut and its list. Precondition: money moved in `direction`. */
export function CategoryBreakdown({
  overview,
  direction,
  currency,
  width,
  onSelectCategory,
}: CategoryCardProps & {direction: Direction}) {
  const {t} = useTranslation();
  const colors = useColors();
  const {fontScale, isShort, isLargeText} = useLayout();
  const {hasTwoColumns} = useReportLayout();
  const {formatMoney} = useFormatters();
  const {formatCompactAmount} = useRoundedMoney(currency);
  const findAmountSize = useAmountSize(currency, width);
  const [extraCount, setExtraCount] = useState(0);
  const slices = useCategorySlices(
    overview.categoryTotals,
    direction,
    INITIAL_NAMED_COUNT[hasTwoColumns ? 'twoColumns' : 'oneColumn'] +
      extraCount,
  );
  const option = useMemo(
    () => buildDonutOption(slices, colors.card),
    [slices, colors],
  );

  const totalMinor = overview.cashFlow[`${direction}Minor`];
  const totalText = formatMoney(totalMinor, currency);
  const centerText = formatCompactAmount(totalMinor);
  const minRowWidth =
    MIN_NAME_WIDTH * fontScale +
    estimateTextWidth(totalText, 'small', fontScale);
  const spareWidth = width - minRowWidth - DONUT_GAP;
  // On a tablet the card is as tall as the two beside it, which leaves room above the list.
  const isSideBySide =
    (isShort || !hasTwoColumns) && spareWidth >= DONUT_SIZE.min * fontScale;
  const canListOverflow = isShort || extraCount > 0;
  const donutSize = Math.min(
    isSideBySide ? spareWidth : width,
    isLargeText ? DONUT_SIZE.largeTextMax : DONUT_SIZE.max,
  );

  function formatShare({amountMinor}: CategorySlice) {
    const percent = Math.round((100 * amountMinor) / totalMinor);
    return percent === 0
      ? t('reports.categories.belowOnePercent')
      : t('common.percent', {percent});
  }

  return (
    <View style={[styles.breakdown, isSideBySide && styles.sideBySide]}>
      <View
        style={
          isSideBySide && canListOverflow
            ? styles.topDonut
            : styles.centeredDonut
        }>
        <Chart
          option={option}
          width={donutSize}
          height={donutSize}
          label={t('reports.categories.chart', {
            title: t(`reports.money.${direction}`),
            total: totalText,
            shares: slices
              .map(slice => `${slice.name} ${formatShare(slice)}`)
              .join(', '),
          })}>
          <Text size="caption" color="secondaryText">
            {t(`reports.direction.${direction}`)}
          </Text>
          <Text
            isTabular
            weight="bold"
            size={findFittingSize(
              centerText,
              ['title', 'body', 'small'],
              donutSize * DONUT_HOLE_RATIO - 8,
              fontScale,
            )}>
            {centerText}
          </Text>
        </Chart>
      </View>
      <View style={isSideBySide && styles.sideList}>
        {slices.map((slice, index) => (
          <CategoryRow
            key={index}
            slice={slice}
            shareText={formatShare(slice)}
            currency={currency}
            amountSize={findAmountSize([totalMinor], 'small')}
            isStacked={minRowWidth > width}
            onPress={() =>
              slice.total
                ? onSelectCategory(slice.name, slice.total)
                : setExtraCount(extraCount + EXPANSION_COUNT)
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: {columnGap: DONUT_GAP, rowGap: 8},
  sideBySide: {flexDirection: 'row', alignItems: 'center'},
  centeredDonut: {alignSelf: 'center'},
  topDonut: {alignSelf: 'flex-start', marginTop: 8},
  sideList: {flex: 1},
});
