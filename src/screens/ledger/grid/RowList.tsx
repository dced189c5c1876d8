import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useLayout} from '../../../components/layout/useLayout';
import type {LedgerRow} from '../../../domain/balances';
import {ROW_WINDOW_SIZE, type RowWindow} from '../../../services/ledgerRows';
import {PlaceholderRow} from './PlaceholderRow';
import {
  createSpanAround,
  isWithinSpan,
  listSpanIndexes,
  slideSpan,
} from './rowSpan';

/** The window is read again when the viewport comes within this many rows of its edge. */
const WINDOW_MARGIN = ROW_WINDOW_SIZE / 4;

const DRAW_DISTANCE = 200;

/** Without a limit, each slide of the span leaves more unused rows mounted. */
const RECYCLE_POOL_SIZE = 4;

/** All rows have one height, so the first viewport needs one measure pass, not FlashList's default of one for every two rows. */
const OVERRIDE_PROPS = {initialDrawBatchSize: 40};

/** A new object asks the list to bring that row into view. */
export interface ScrollTarget {
  rowIndex: number;
  isAlignedToTop?: boolean;
}

interface RowListProps {
  rowWindow: RowWindow;
  rowHeight: number;
  scrollTarget: ScrollTarget | undefined;
  /** A row to keep in view when the keyboard shrinks the list. */
  pinnedEntryId?: string;
  renderRow(row: LedgerRow, rowIndex: number): ReactElement;
  onTopIndexChange(topIndex: number): void;
  onCenterIndexChange(centerIndex: number): void;
}

/** A virtualized list of equal rows that opens at the newest. Rows outside `rowWindow` are placeholders. */
export function RowList({
  rowWindow,
  rowHeight,
  scrollTarget,
  pinnedEntryId,
  renderRow,
  onTopIndexChange,
  onCenterIndexChange,
}: RowListProps) {
  const {rows, startIndex} = rowWindow;
  const rowCount = rowWindow.matchTotals.entryCount;
  const {height: windowHeight} = useLayout();
  const listRef = useRef<FlashListRef<number>>(null);
  const [span, setSpan] = useState(() =>
    createSpanAround(rowCount - 1, rowCount),
  );
  // A jump out of the span remounts the list at `rowIndex`.
  const [mount, setMount] = useState({key: 0, rowIndex: rowCount - 1});
  const [previousTarget, setPreviousTarget] = useState(scrollTarget);
  const rowIndexes = useMemo(
    () => listSpanIndexes(span, rowCount),
    [span, rowCount],
  );

  const [listHeight, setListHeight] = useState(rowHeight);
  useLayoutEffect(() => {
    if (listRef.current) {
      setListHeight(listRef.current.getWindowSize().height);
    }
  }, [mount.key]);
  // FlashList's first frame has only the rows from `initialScrollIndex` down, so that index leaves a viewport of
  // rows below it. `viewOffset` then scrolls on to `mount.rowIndex`, or as far as the scroll view allows.
  const maxTopIndex = rowCount - Math.ceil(listHeight / rowHeight);
  const initialIndex = Math.max(0, Math.min(mount.rowIndex, maxTopIndex));

  function remountAt(rowIndex: number) {
    setSpan(createSpanAround(rowIndex, rowCount));
    setMount({key: mount.key + 1, rowIndex});
  }

  if (scrollTarget !== previousTarget) {
    setPreviousTarget(scrollTarget);
    if (scrollTarget && !isWithinSpan(scrollTarget.rowIndex, span, rowCount)) {
      remountAt(scrollTarget.rowIndex);
    }
  } else if (span.start > 0 && span.start >= rowCount) {
    remountAt(rowCount - 1);
  }

  function scrollIntoView({rowIndex, isAlignedToTop = false}: ScrollTarget) {
    const list = listRef.current;
    const index = rowIndex - span.start;
    const rowLayout = list?.getLayout(index);
    if (!list || !rowLayout) {
      return;
    }
    const rowOffset = rowLayout.y - list.getAbsoluteLastScrollOffset();
    const isVisible =
      rowOffset >= 0 && rowOffset + rowHeight <= list.getWindowSize().height;
    if (isAlignedToTop || !isVisible) {
      list.scrollToIndex({index, viewPosition: isAlignedToTop ? 0 : 0.5});
    }
  }

  const scrollToTarget = useEffectEvent(scrollIntoView);
  useEffect(() => {
    if (scrollTarget) {
      scrollToTarget(scrollTarget);
    }
  }, [scrollTarget]);

  function handleViewportChange() {
    const list = listRef.current;
    const visibleRange = list?.computeVisibleIndices();
    if (!list || !visibleRange || visibleRange.startIndex < 0) {
      return;
    }
    // A list that cannot scroll gets no event to correct its initial offset.
    const canScroll = rowCount * rowHeight > list.getWindowSize().height;
    const topIndex = canScroll ? span.start + visibleRange.startIndex : 0;
    const bottomIndex = span.start + visibleRange.endIndex;
    onTopIndexChange(topIndex);
    if (
      Math.max(topIndex - WINDOW_MARGIN, 0) < startIndex ||
      Math.min(bottomIndex + WINDOW_MARGIN, rowCount) > startIndex + rows.length
    ) {
      // Rounded, so that the scroll events during a read repeat one request.
      onCenterIndexChange(
        Math.round((topIndex + bottomIndex) / 2 / WINDOW_MARGIN) *
          WINDOW_MARGIN,
      );
    }
    if (!isWithinSpan(topIndex, span, rowCount)) {
      setSpan(slideSpan(span, topIndex, rowCount));
    }
  }

  function handleLayout() {
    const pinnedOffset = rows.findIndex(row => row.id === pinnedEntryId);
    if (pinnedOffset >= 0) {
      // FlashList takes its new size after this event.
      requestAnimationFrame(() =>
        scrollIntoView({rowIndex: startIndex + pinnedOffset}),
      );
    }
  }

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.frame,
        {height: Math.min(rowCount * rowHeight, windowHeight)},
      ]}>
      <FlashList
        key={mount.key}
        ref={listRef}
        testID="row-list"
        style={styles.list}
        data={rowIndexes}
        keyExtractor={String}
        drawDistance={DRAW_DISTANCE}
        maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
        initialScrollIndex={initialIndex - span.start}
        initialScrollIndexParams={{
          viewOffset: (mount.rowIndex - initialIndex) * rowHeight,
        }}
        overrideProps={OVERRIDE_PROPS}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        onLoad={handleViewportChange}
        onScroll={handleViewportChange}
        renderItem={({item: rowIndex}) => {
          const row = rows[rowIndex - startIndex];
          return row ? (
            renderRow(row, rowIndex)
          ) : (
            <PlaceholderRow height={rowHeight} />
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexShrink: 1, overflow: 'hidden'},
  // Hides the first row's top border under the heading's bottom border.
  list: {marginTop: -1},
});
