import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {DateRangeChips} from '../../../components/calendar/DateRangeChips';
import {ChoiceChip} from '../../../components/Chip';
import {Field} from '../../../components/form/Field';
import {WrapRow} from '../../../components/layout/WrapRow';
import {Sheet} from '../../../components/overlay/Sheet';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {toggleFilterType} from '../../../domain/entryFilter';
import {ENTRY_TYPES} from '../../../domain/model';
import type {FilterProps} from './FilterChips';

const STATUSES = ['all', 'cleared', 'uncleared'] as const;
const CLEARED_BY_STATUS = {all: undefined, cleared: true, uncleared: false};

/** Each choice applies at once. */
export function FilterSheet({
  view,
  filter,
  onChange,
  onClose,
}: FilterProps & {onClose(): void}) {
  const {t} = useTranslation();
  const matchCount = view.rowWindow.matchTotals.entryCount;

  return (
    <Sheet
      title={t('ledger.search.filters')}
      onClose={onClose}
      footer={
        <Button
          label={t('ledger.search.showMatches', {count: matchCount})}
          onPress={onClose}
        />
      }>
      <Field label={t('ledger.search.dates')}>
        <DateRangeChips
          label={t('ledger.search.dates')}
          value={filter.range}
          onChange={range => onChange({...filter, range})}
        />
      </Field>
      <Field label={t('ledger.search.type')}>
        <WrapRow>
          {ENTRY_TYPES.map(type => (
            <ChoiceChip
              key={type}
              role="checkbox"
              label={t(`ledger.search.types.${type}`)}
              isSelected={filter.types?.includes(type) ?? false}
              onPress={() => onChange(toggleFilterType(filter, type))}
            />
          ))}
        </WrapRow>
      </Field>
      <Field label={t('ledger.search.status')}>
        <SegmentedControl
          label={t('ledger.search.status')}
          options={STATUSES.map(value => ({
            value,
            label: t(`ledger.search.statuses.${value}`),
          }))}
          value={STATUSES.find(
            status => CLEARED_BY_STATUS[status] === filter.cleared,
          )}
          onChange={status =>
            onChange({...filter, cleared: CLEARED_BY_STATUS[status]})
          }
        />
      </Field>
    </Sheet>
  );
}
