import {useEffect, useState} from 'react';
import {useServiceContext} from '../../../context/ServiceProvider';
import {EMPTY_FILTER, type EntryFilter} from '../../../domain/entryFilter';
import {findRowIndex} from '../../../services/ledgerRows';

const HIGHLIGHT_DURATION_MS = 1800;

/** The row that the list scrolls to and highlights. */
export interface SavedRow {
  entryId: string;
  rowIndex: number;
}

export function useSavedRow(filter: EntryFilter = EMPTY_FILTER) {
  const context = useServiceContext();
  const [savedRow, setSavedRow] = useState<SavedRow>();

  useEffect(() => {
    const timer =
      savedRow &&
      setTimeout(() => setSavedRow(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [savedRow]);

  /** Never rejects: the entry is already saved, and the list reports its own read failures. */
  async function revealEntry(
    entryId: string,
  ): Promise<{isHiddenByFilter: boolean}> {
    try {
      const rowIndex = await findRowIndex(context, entryId, filter);
      setSavedRow(rowIndex === undefined ? undefined : {entryId, rowIndex});
      return {isHiddenByFilter: rowIndex === undefined};
    } catch {
      return {isHiddenByFilter: false};
    }
  }

  return {savedRow, revealEntry};
}
