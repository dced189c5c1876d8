import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import type {IsoMonth} from '../../../domain/dates';
import {findMonthWithEntries} from '../../../domain/reports/period';
import {formatPeriod, type PeriodProps} from '../PeriodBar';

interface EmptyOverviewProps extends PeriodProps {
  /** The ledger's months that have entries. */
  months: readonly IsoMonth[];
  onAddEntry(): void;
}

/** For a period without entries: offers one that has some, or else the first entry. */
export function EmptyOverview({
  period,
  months,
  onPeriodChange,
  onAddEntry,
}: EmptyOverviewProps) {
  const {t} = useTranslation();
  const month = findMonthWithEntries(months, period.month);

  if (month === undefined) {
    return (
      <EmptyState
        icon="chart-donut"
        title={t('reports.empty.ledgerTitle')}
        message={t('reports.empty.ledgerMessage')}>
        <Button
          icon="plus"
          label={t('ledger.addFirstEntry')}
          onPress={onAddEntry}
        />
      </EmptyState>
    );
  }

  const otherPeriod = {...period, month};
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('reports.empty.periodTitle', {period: formatPeriod(period)})}
      message={t('reports.empty.periodMessage')}>
      <Button
        variant="tonal"
        label={t('reports.empty.goToPeriod', {
          period: formatPeriod(otherPeriod),
        })}
        onPress={() => onPeriodChange(otherPeriod)}
      />
    </EmptyState>
  );
}
