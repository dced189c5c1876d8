import {useState} from 'react';
import type {IsoMonth} from '../../../domain/dates';
import {
  countRowsBeforeMonth,
  findMonthOffset,
} from '../../../domain/monthIndex';
import type {GridProps} from './gridProps';
import type {ScrollTarget} from './RowList';

/** The scroll state that the card list and the table share: the month in view, jumps, and the one swiped row. */
export function useGridScroll({
  view,
  savedRow,
  onCenterIndexChange,
}: GridProps) {
  const {rowWindow} = view;
  const {matchMonths} = rowWindow;
  const [topMonth, setTopMonth] = useState<IsoMonth>();
  const [swipedEntryId, setSwipedEntryId] = useState<string>();
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget>();
  const [previousSavedRow, setPreviousSavedRow] = useState(savedRow);

  if (savedRow !== previousSavedRow) {
    setPreviousSavedRow(savedRow);
    setScrollTarget(savedRow);
  }

  return {
    swipedEntryId,
    setSwipedEntryId,
    /** Remounts the list, at the newest row, for each filter. */
    listKey: JSON.stringify(view.filter ?? {}),
    listProps: {
      rowWindow,
      scrollTarget,
      onCenterIndexChange,
      onTopIndexChange(topIndex: number) {
        setTopMonth(findMonthOffset(matchMonths, topIndex)?.month);
        setSwipedEntryId(undefined);
        setScrollTarget(undefined);
      },
    },
    monthButtonProps: {
      months: matchMonths,
      topMonth: topMonth ?? matchMonths.at(-1)?.month,
      onSelect: (month: IsoMonth) =>
        setScrollTarget({
          rowIndex: countRowsBeforeMonth(matchMonths, month),
          isAlignedToTop: true,
        }),
    },
  };
}
