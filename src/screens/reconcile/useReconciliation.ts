import {useMemo, useState} from 'react';
import {useServiceContext} from '../../context/ServiceProvider';
import {useRead} from '../../context/useRead';
import {buildReconcileFilter} from '../../domain/reconcile';
import {readReconciliation, type Statement} from '../../services/reconcile';
import {getTimestamp} from '../../services/serviceContext';

/**
 * Reads the difference from `statement`, and returns the filter of the rows to
 * tick. A tick leaves `filter` unchanged, so the list keeps its scroll offset
 * and only the ticked row's month is summed again.
 */
export function useReconciliation(ledgerId: string, statement: Statement) {
  const context = useServiceContext();
  const [startedAt] = useState(() => getTimestamp(context));
  const request = useMemo(
    () => ({ledgerId, statement, startedAt}),
    [ledgerId, statement, startedAt],
  );
  const filter = useMemo(
    () => buildReconcileFilter(statement.date, startedAt),
    [statement.date, startedAt],
  );
  return {reconciliationState: useRead(readReconciliation, request), filter};
}
