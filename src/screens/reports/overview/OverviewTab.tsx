import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {ReadFallback} from '../../../components/ReadFallback';
import {useRead} from '../../../context/useRead';
import type {EntryFilter} from '../../../domain/entryFilter';
import {buildCategoryFilter} from '../../../domain/reports/categories';
import {getReportRange} from '../../../domain/reports/period';
import {readOverview, type Overview} from '../../../services/reports/overview';
import {useEntryCommands} from '../../ledger/actions/useEntryCommands';
import {formatPeriod, PeriodBar} from '../PeriodBar';
import {
  CARD_INSET,
  MAX_REPORT_WIDTH,
  ReportColumns,
  useReportLayout,
} from '../ReportColumns';
import type {ReportTabProps} from '../reportTabProps';
import {BalanceCard} from './BalanceCard';
import {CashFlowCard} from './CashFlowCard';
import {CategoryCard} from './CategoryCard';
import {EmptyOverview} from './EmptyOverview';
import {TrendCard} from './TrendCard';

export function OverviewTab({
  ledger,
  period,
  onPeriodChange,
  onSelectEntries,
}: ReportTabProps) {
  const {id: ledgerId, currency} = ledger;
  const {t} = useTranslation();
  const {contentWidth, columnWidth} = useReportLayout();
  const overviewState = useRead(
    readOverview,
    useMemo(() => ({ledgerId, period}), [ledgerId, period]),
  );
  const {commands, overlays} = useEntryCommands(ledgerId, undefined);

  function renderCards(overview: Overview) {
    if (overview.cashFlow.entryCount === 0) {
      return (
        <Card>
          <EmptyOverview
            period={overview.period}
            months={ledger.months}
            onPeriodChange={onPeriodChange}
            onAddEntry={() => commands.openEditor({mode: 'new'})}
          />
        </Card>
      );
    }

    const range = getReportRange(overview.period);
    const cardProps = {overview, currency, width: columnWidth - CARD_INSET};
    const selectEntries = (title: string, filter: EntryFilter) =>
      onSelectEntries({
        title,
        filter,
        periodName: formatPeriod(overview.period),
      });

    return (
      <>
        <CashFlowCard
          {...cardProps}
          width={contentWidth - CARD_INSET}
          onSelectTransfers={() =>
            selectEntries(t('reports.transfers'), {range, isTransfer: true})
          }
        />
        <ReportColumns
          first={
            <CategoryCard
              {...cardProps}
              onSelectCategory={(name, total) =>
                selectEntries(name, buildCategoryFilter(total, range))
              }
            />
          }
          second={
            <>
              <TrendCard {...cardProps} />
              <BalanceCard {...cardProps} />
            </>
          }
        />
      </>
    );
  }

  return (
    <ScrollContent maxWidth={MAX_REPORT_WIDTH}>
      <PeriodBar period={period} onPeriodChange={onPeriodChange} />
      {overviewState.data ? (
        renderCards(overviewState.data)
      ) : (
        <ReadFallback state={overviewState} />
      )}
      {overlays}
    </ScrollContent>
  );
}
