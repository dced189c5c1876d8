/**
 * FlashList keeps and recomputes a layout for every item, and scroll offsets
 * are 32-bit floats. So the list holds a span of at most SPAN_SIZE row indexes,
 * which slides along a longer ledger as the user scrolls.
 */
const SPAN_SIZE = 2000;

/** The span slides when the viewport is within this many rows of an end that has more rows beyond it. */
const SPAN_MARGIN = 200;

/** Returns the start of a span around `rowIndex`. A span at the end of the ledger has room for new rows. */
export function getSpanStart(rowIndex: number, rowCount: number): number {
  return Math.max(
    0,
    Math.min(rowIndex - SPAN_SIZE / 2, rowCount - SPAN_SIZE + SPAN_MARGIN),
  );
}

export function listSpanIndexes(spanStart: number, rowCount: number): number[] {
  const length = Math.max(0, Math.min(SPAN_SIZE, rowCount - spanStart));
  return Array.from({length}, (_, offset) => spanStart + offset);
}

/** Whether the span can show `rowIndex` without sliding. */
export function isWithinSpan(
  rowIndex: number,
  spanStart: number,
  rowCount: number,
): boolean {
  const spanEnd = spanStart + SPAN_SIZE;
  return (
    (spanStart === 0 || rowIndex >= spanStart + SPAN_MARGIN) &&
    (spanEnd >= rowCount || rowIndex < spanEnd - SPAN_MARGIN)
  );
}
