import {useMemo, useState} from 'react';
import {useToday} from '../../context/TodayProvider';
import {useRead} from '../../context/useRead';
import type {EntryFilter} from '../../domain/entryFilter';
import {readLedgerView} from '../../services/ledgerView';

/**
 * Reads a ledger's header and a window of its rows. `setCenterIndex` moves the
 * window; a new `filter` (compared by identity) returns it to the newest rows.
 */
export function useLedgerView(
  ledgerId: string,
  filter: EntryFilter | undefined,
) {
  const today = useToday();
  const [centerIndex, setCenterIndex] = useState<number>();
  const [previousFilter, setPreviousFilter] = useState(filter);
  if (filter !== previousFilter) {
    setPreviousFilter(filter);
    setCenterIndex(undefined);
  }

  const request = useMemo(
    () => ({ledgerId, today, filter, centerIndex}),
    [ledgerId, today, filter, centerIndex],
  );
  return {viewState: useRead(readLedgerView, request), setCenterIndex};
}
