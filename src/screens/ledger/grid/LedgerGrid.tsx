import {EntryCardList} from './cards/EntryCardList';
import type {GridProps} from './gridProps';
import {EntryTable} from './table/EntryTable';
import {useGridLayout} from './useGridLayout';

/** Nine columns where they fit on a wide layout, and cards elsewhere. */
export function LedgerGrid(props: GridProps) {
  const {tableLayout} = useGridLayout(props.view);
  return tableLayout ? (
    <EntryTable {...props} layout={tableLayout} />
  ) : (
    <EntryCardList {...props} />
  );
}
