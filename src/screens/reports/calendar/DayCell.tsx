import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useLayout} from '../../../components/layout/useLayout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../context/FormatProvider';
import {useToday} from '../../../context/TodayProvider';
import {formatDate} from '../../../domain/dateFormatting';
import type {IsoDate} from '../../../domain/dates';
import {RADIUS} from '../../../theme/metrics';
import {createStyles} from '../../../theme/theme';

interface DayCellProps {
  date: IsoDate;
  entryCount: number;
  netMinor: number;
  /** `netMinor`, rounded to fit the cell. */
  netText: string;
  currency: string;
  minHeight: number;
  isSelected: boolean;
  onSelect(date: IsoDate): void;
}

export const DayCell = memo(function DayCell({
  date,
  entryCount,
  netMinor,
  netText,
  currency,
  minHeight,
  isSelected,
  onSelect,
}: DayCellProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatMoney} = useFormatters();
  const {isLargeText} = useLayout();
  const isToday = date === useToday();
  const dateText = formatDate(date, 'dddd, MMMM D');
  const label =
    entryCount === 0
      ? t('reports.calendar.emptyDay', {date: dateText})
      : t('reports.calendar.day', {
          date: dateText,
          entries: t('common.entryCount', {count: entryCount}),
          net: formatMoney(netMinor, currency, 'always'),
        });

  return (
    <Touchable
      aria-label={label}
      accessibilityState={{selected: isSelected}}
      onPress={() => onSelect(date)}
      style={[styles.cell, isSelected && styles.selected, {minHeight}]}>
      <Text
        isTabular
        size={isLargeText ? 'small' : 'body'}
        weight={isSelected || isToday ? 'bold' : 'regular'}
        color={isToday ? 'accent' : 'text'}>
        {Number(date.slice(8))}
      </Text>
      <Text
        isTabular
        size="caption"
        weight={isSelected ? 'semibold' : 'regular'}
        color={netMinor > 0 ? 'success' : 'secondaryText'}
        numberOfLines={1}>
        {/* A blank line keeps the day numbers of a week aligned. */}
        {entryCount === 0 ? '\u00a0' : netText}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyles(colors => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  selected: {backgroundColor: colors.primaryContainer},
}));
