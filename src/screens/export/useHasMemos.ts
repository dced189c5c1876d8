import {useEffect, useState} from 'react';
import {useServiceContext} from '../../context/ServiceProvider';
import type {LedgerStatement} from '../../domain/export/statement';
import {checkForMemos} from '../../services/export/memoSearch';

/** Searches in the background, and keeps the previous answer meanwhile. Without `statements`, returns false. */
export function useHasMemos(
  statements: readonly LedgerStatement[] | undefined,
): boolean {
  const context = useServiceContext();
  const [hasMemos, setHasMemos] = useState(false);

  useEffect(() => {
    if (!statements) {
      return undefined;
    }
    const controller = new AbortController();
    checkForMemos(context, statements, controller.signal)
      // When the search fails, a needless note does less harm than a missing one.
      .catch(() => true)
      .then(isMemoFound => {
        if (!controller.signal.aborted) {
          setHasMemos(isMemoFound);
        }
      });
    return () => controller.abort();
  }, [context, statements]);

  return statements !== undefined && hasMemos;
}
