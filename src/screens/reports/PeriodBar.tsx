import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {MonthPicker} from '../../components/calendar/MonthPicker';
import {Stepper} from '../../components/calendar/Stepper';
import {Icon} from '../../components/Icon';
import {useLayout} from '../../components/layout/useLayout';
import {Dialog} from '../../components/overlay/Dialog';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatDate, formatMonth} from '../../domain/dateFormatting';
import type {IsoMonth} from '../../domain/dates';
import {
  addPeriods,
  REPORT_UNITS,
  type ReportPeriod,
} from '../../domain/reports/period';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';

/** At the default text size, the least window width that holds "September 2027" beside the other controls. */
const MIN_WIDTH_FOR_FULL_MONTH = 380;

export interface PeriodProps {
  period: ReportPeriod;
  onPeriodChange(period: ReportPeriod): void;
}

export function formatPeriod({unit, month}: ReportPeriod): string {
  return unit === 'year' ? month.slice(0, 4) : formatMonth(month);
}

function MonthTitle({
  month,
  onChange,
}: {
  month: IsoMonth;
  onChange(month: IsoMonth): void;
}) {
  const {t} = useTranslation();
  const {width, fontScale} = useLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);

  function handleChange(chosenMonth: IsoMonth) {
    closePicker();
    onChange(chosenMonth);
  }

  return (
    <>
      <Touchable
        aria-label={t('common.calendar.chooseMonth', {
          month: formatMonth(month),
        })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.monthTitle}>
        <Text weight="semibold" color="accent">
          {width >= MIN_WIDTH_FOR_FULL_MONTH * fontScale
            ? formatMonth(month)
            : formatDate(`${month}-01`, 'MMM YYYY')}
        </Text>
        <Icon name="menu-down" size={18} color="accent" />
      </Touchable>
      {isPickerOpen && (
        <Dialog
          isFullWidth
          title={t('ledger.goToMonth')}
          onRequestClose={closePicker}
          actions={
            <Button
              variant="text"
              label={t('common.cancel')}
              onPress={closePicker}
            />
          }>
          <MonthPicker value={month} onChange={handleChange} />
        </Dialog>
      )}
    </>
  );
}

export function PeriodStepper({period, onPeriodChange}: PeriodProps) {
  const {t} = useTranslation();
  const unitName = period.unit === 'year' ? 'Year' : 'Month';
  return (
    <Stepper
      previousLabel={t(`common.calendar.previous${unitName}`)}
      nextLabel={t(`common.calendar.next${unitName}`)}
      onStep={offset => onPeriodChange(addPeriods(period, offset))}>
      {period.unit === 'year' ? (
        <Text isTabular role="heading" weight="semibold">
          {formatPeriod(period)}
        </Text>
      ) : (
        <MonthTitle
          month={period.month}
          onChange={month => onPeriodChange({...period, month})}
        />
      )}
    </Stepper>
  );
}

/** The stepper, and the choice between a month and a year. */
export function PeriodBar({period, onPeriodChange}: PeriodProps) {
  const {t} = useTranslation();
  const {isWide, isLargeText, fontScale} = useLayout();
  return (
    <View style={!isLargeText && styles.bar}>
      <View style={!isLargeText && styles.stepper}>
        <PeriodStepper period={period} onPeriodChange={onPeriodChange} />
      </View>
      <View style={!isLargeText && {width: (isWide ? 200 : 120) * fontScale}}>
        <SegmentedControl
          label={t('reports.period')}
          options={REPORT_UNITS.map(value => ({
            value,
            label: t(`reports.unit.${value}`),
          }))}
          value={period.unit}
          onChange={unit => onPeriodChange({...period, unit})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stepper: {flex: 1, maxWidth: 300, marginLeft: -8},
  monthTitle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
