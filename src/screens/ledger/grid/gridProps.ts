import {shallowEqual} from 'react-redux';
import type {LedgerRow} from '../../../domain/balances';
import type {LedgerView} from '../../../services/ledgerView';
import type {EntryCommands} from '../actions/entryCommands';
import type {SavedRow} from '../actions/useSavedRow';

/** The results of `useLedgerView` and `useEntryCommands`. Precondition: at least one row matches. */
export interface GridProps {
  view: LedgerView;
  commands: EntryCommands;
  savedRow: SavedRow | undefined;
  onCenterIndexChange(centerIndex: number): void;
}

export interface RowProps {
  row: LedgerRow;
  currency: string;
  commands: EntryCommands;
  isHighlighted: boolean;
}

/** Compares `row` by value, because every read returns new row objects. */
export function areRowPropsEqual<Props extends RowProps>(
  {row: previousRow, ...previousProps}: Props,
  {row: nextRow, ...nextProps}: Props,
): boolean {
  return (
    shallowEqual(previousRow, nextRow) && shallowEqual(previousProps, nextProps)
  );
}
