import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../context/FormatProvider';
import {useToday} from '../../context/TodayProvider';
import {getPeriodRange, type DateRange} from '../../domain/dates';
import {ChoiceChip} from '../Chip';
import {WrapRow} from '../layout/WrapRow';
import {DateRangeDialog} from './DateRangeDialog';

const PRESETS = [
  {name: 'thisMonth', unit: 'month', offset: 0},
  {name: 'lastMonth', unit: 'month', offset: -1},
  {name: 'thisQuarter', unit: 'quarter', offset: 0},
  {name: 'lastQuarter', unit: 'quarter', offset: -1},
  {name: 'thisYear', unit: 'year', offset: 0},
  {name: 'lastYear', unit: 'year', offset: -1},
] as const;

interface DateRangeChipsProps {
  /** Names the group for screen readers. */
  label: string;
  /** Undefined means all dates. */
  value: DateRange | undefined;
  onChange(range: DateRange | undefined): void;
}

/** Selects all dates, a preset period, or a range from a calendar. */
export function DateRangeChips({label, value, onChange}: DateRangeChipsProps) {
  const {t} = useTranslation();
  const today = useToday();
  const {formatDateRange} = useFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const presets = PRESETS.map(({name, unit, offset}) => ({
    name,
    range: getPeriodRange(today, unit, offset),
  }));
  const selectedPreset = presets.find(
    ({range}) =>
      range.startDate === value?.startDate && range.endDate === value.endDate,
  );
  const customRange = selectedPreset ? undefined : value;

  return (
    <WrapRow role="radiogroup" collapsable={false} aria-label={label}>
      <ChoiceChip
        label={t('common.datePresets.all')}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {presets.map(preset => (
        <ChoiceChip
          key={preset.name}
          label={t(`common.datePresets.${preset.name}`)}
          isSelected={preset === selectedPreset}
          onPress={() => onChange(preset.range)}
        />
      ))}
      <ChoiceChip
        icon="calendar-range"
        label={
          customRange
            ? formatDateRange(customRange)
            : t('common.datePresets.custom')
        }
        isSelected={customRange !== undefined}
        onPress={() => setIsCalendarOpen(true)}
      />
      {isCalendarOpen && (
        <DateRangeDialog
          value={value}
          onChange={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </WrapRow>
  );
}
