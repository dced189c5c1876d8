import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDate, formatMonth} from '../../domain/dateFormatting';
import type {IsoMonth} from '../../domain/dates';
import {RADIUS} from '../../theme/metrics';
import {createStyles} from '../../theme/theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Stepper} from './Stepper';

interface MonthPickerProps {
  value: IsoMonth;
  isMonthEnabled?(month: IsoMonth): boolean;
  onChange(month: IsoMonth): void;
}

export function MonthPicker({
  value,
  isMonthEnabled = () => true,
  onChange,
}: MonthPickerProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [year, setYear] = useState(Number(value.slice(0, 4)));
  const months = Array.from(
    {length: 12},
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`,
  );

  return (
    <View>
      <Stepper
        previousLabel={t('common.calendar.previousYear')}
        nextLabel={t('common.calendar.nextYear')}
        onStep={offset => setYear(year + offset)}>
        <Text isTabular weight="semibold">
          {year}
        </Text>
      </Stepper>
      <View style={styles.grid}>
        {months.map(month => (
          <Touchable
            key={month}
            aria-label={formatMonth(month)}
            disabled={!isMonthEnabled(month)}
            onPress={() => onChange(month)}
            style={[styles.month, month === value && styles.selectedMonth]}>
            <Text
              weight="medium"
              color={month === value ? 'onPrimary' : 'text'}>
              {formatDate(`${month}-01`, 'MMM')}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, padding: 12},
  month: {
    width: '33.3%',
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedMonth: {backgroundColor: colors.primary},
}));
