import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatters} from '../../context/FormatProvider';
import type {DateRange, IsoDate} from '../../domain/dates';
import {Button} from '../Button';
import {Dialog} from '../overlay/Dialog';
import {Text} from '../Text';
import {DayPicker} from './DayPicker';

interface DateRangeDialogProps {
  value: DateRange | undefined;
  onChange(range: DateRange): void;
  /** Also called before `onChange`. */
  onClose(): void;
}

export function DateRangeDialog({
  value,
  onChange,
  onClose,
}: DateRangeDialogProps) {
  const {t} = useTranslation();
  const {formatDate, formatDateRange} = useFormatters();
  const [range, setRange] = useState(value);
  const [isAwaitingEnd, setIsAwaitingEnd] = useState(false);

  function handlePressDay(date: IsoDate) {
    const firstDate = isAwaitingEnd && range ? range.startDate : date;
    setRange(
      firstDate <= date
        ? {startDate: firstDate, endDate: date}
        : {startDate: date, endDate: firstDate},
    );
    setIsAwaitingEnd(!isAwaitingEnd);
  }

  function handleApply() {
    onClose();
    if (range) {
      onChange(range);
    }
  }

  function getStatusText() {
    if (!range) {
      return t('common.calendar.pickStart');
    }
    return isAwaitingEnd
      ? t('common.calendar.pickEnd', {date: formatDate(range.startDate)})
      : formatDateRange(range);
  }

  return (
    <Dialog
      isFullWidth
      title={t('common.calendar.rangeTitle')}
      onRequestClose={onClose}
      actions={
        <>
          <Button variant="text" label={t('common.cancel')} onPress={onClose} />
          <Button
            label={t('common.calendar.apply')}
            disabled={!range}
            onPress={handleApply}
          />
        </>
      }>
      <Text
        accessibilityLiveRegion="polite"
        size="small"
        color="secondaryText"
        style={styles.status}>
        {getStatusText()}
      </Text>
      <DayPicker selection={range} onPressDay={handlePressDay} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  status: {paddingHorizontal: 20},
});
