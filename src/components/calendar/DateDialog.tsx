import {useTranslation} from 'react-i18next';
import {useToday} from '../../context/TodayProvider';
import type {IsoDate} from '../../domain/dates';
import {Button} from '../Button';
import {Dialog} from '../overlay/Dialog';
import {DayPicker} from './DayPicker';

interface DateDialogProps {
  title: string;
  value: IsoDate;
  onChange(date: IsoDate): void;
  /** Also called before `onChange`. */
  onClose(): void;
}

export function DateDialog({title, value, onChange, onClose}: DateDialogProps) {
  const {t} = useTranslation();
  const today = useToday();

  function handleSelect(date: IsoDate) {
    onClose();
    onChange(date);
  }

  return (
    <Dialog
      isFullWidth
      title={title}
      onRequestClose={onClose}
      actions={
        <>
          <Button variant="text" label={t('common.cancel')} onPress={onClose} />
          <Button
            variant="tonal"
            label={t('common.calendar.today')}
            onPress={() => handleSelect(today)}
          />
        </>
      }>
      <DayPicker
        selection={{startDate: value, endDate: value}}
        onPressDay={handleSelect}
      />
    </Dialog>
  );
}
