/**
 * FlashList keeps and recomputes a layout for every item, and scroll offsets
 * are 32-bit floats. So the list holds a span of at most SPAN_SIZE row indexes,
 * which slides along a longer ledger as the user scrolls.
 */
const SPAN_SIZE = 2000;

/** The span slides when the viewport is within this many rows of an end that has more rows beyond it. */
const SPAN_MARGIN = 200;

/** `end` is exclusive, and may lie past the last row to leave room for new ones. */
export interface RowSpan {
  start: number;
  end: number;
}

function countSpanRows({start, end}: RowSpan, rowCount: number): number {
  return Math.max(0, Math.min(end, rowCount) - start);
}

export function createSpanAround(rowIndex: number, rowCount: number): RowSpan {
  const start = Math.max(
    0,
    Math.min(rowIndex - SPAN_SIZE / 2, rowCount - SPAN_SIZE + SPAN_MARGIN),
  );
  return {start, end: start + SPAN_SIZE};
}

export function listSpanIndexes(span: RowSpan, rowCount: number): number[] {
  return Array.from(
    {length: countSpanRows(span, rowCount)},
    (_, offset) => span.start + offset,
  );
}

/** Whether the span can show `rowIndex` without sliding. */
export function isWithinSpan(
  rowIndex: number,
  {start, end}: RowSpan,
  rowCount: number,
): boolean {
  return (
    (start === 0 || rowIndex >= start + SPAN_MARGIN) &&
    (end >= rowCount || rowIndex < end - SPAN_MARGIN)
  );
}

/** The result has another row count than `span`, because only then does FlashList keep the visible rows in position. */
export function slideSpan(
  span: RowSpan,
  rowIndex: number,
  rowCount: number,
): RowSpan {
  const nextSpan = createSpanAround(rowIndex, rowCount);
  if (countSpanRows(nextSpan, rowCount) !== countSpanRows(span, rowCount)) {
    return nextSpan;
  }
  const {start, end} = nextSpan;
  return start === 0 ? {start, end: end - 1} : {start: start + 1, end};
}
