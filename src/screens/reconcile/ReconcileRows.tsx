import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ReadFallback} from '../../components/ReadFallback';
import {Section} from '../../components/Section';
import type {EntryFilter} from '../../domain/entryFilter';
import {EntryCardList} from '../ledger/grid/cards/EntryCardList';
import type {GridProps} from '../ledger/grid/gridProps';
import {LedgerGrid} from '../ledger/grid/LedgerGrid';
import {useLedgerView} from '../ledger/useLedgerView';

interface ReconcileRowsProps extends Pick<GridProps, 'commands' | 'savedRow'> {
  ledgerId: string;
  filter: EntryFilter;
  hasHeading: boolean;
  /** Set when the rows share the window's width with the summary. */
  maxWidth: number | undefined;
}

export function ReconcileRows({
  ledgerId,
  filter,
  hasHeading,
  maxWidth,
  ...commandProps
}: ReconcileRowsProps) {
  const {t} = useTranslation();
  const {viewState, setCenterIndex} = useLedgerView(ledgerId, filter);
  const view = viewState.data;

  if (!view) {
    return <ReadFallback state={viewState} />;
  }
  if (view.rowWindow.matchTotals.entryCount === 0) {
    return (
      <EmptyState
        icon="check-all"
        title={t('reconcile.empty.title')}
        message={t('reconcile.empty.message')}
      />
    );
  }

  const gridProps = {
    ...commandProps,
    view,
    onCenterIndexChange: setCenterIndex,
  };
  return (
    <>
      {hasHeading && <Section title={t('reconcile.listTitle')} />}
      {maxWidth === undefined ? (
        <LedgerGrid {...gridProps} />
      ) : (
        <EntryCardList {...gridProps} maxWidth={maxWidth} />
      )}
    </>
  );
}
