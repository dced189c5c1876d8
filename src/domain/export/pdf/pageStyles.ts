/** The style sheet of the PDF, and the dimensions that pagination shares with it. Lengths are in CSS pixels. */
import type {PaperSize} from '../../paper';
import type {PdfColors} from '../presentation';

const PIXELS_PER_POINT = 96 / 72;
const PAGE_MARGIN = 48;
/** The bottom margin, which holds the footer. */
const FOOTER_HEIGHT = 64;
/** A page box as tall as the paper can round up and add a blank page. */
const ROUNDING_ALLOWANCE = 8;

/** Android's web view enlarges any smaller text to this size. */
export const MIN_FONT_SIZE = 8;

export const TITLE = {fontSize: 24, lineHeight: 30};
export const HEADING = {fontSize: 14, lineHeight: 20, gap: 16};
export const SUMMARY = {fontSize: 14, height: 60, padding: 16, margin: 14};
export const CELL = {paddingX: 4, paddingY: 6, borderWidth: 1};
export const CLOSING_LINE_HEIGHT = 40;

/** Returns the size of the area inside the margins. */
export function getContentSize({widthPoints, heightPoints}: PaperSize) {
  return {
    width: Math.floor(widthPoints * PIXELS_PER_POINT) - 2 * PAGE_MARGIN,
    height:
      Math.floor(heightPoints * PIXELS_PER_POINT) -
      PAGE_MARGIN -
      FOOTER_HEIGHT -
      ROUNDING_ALLOWANCE,
  };
}

/**
 * Every line height is fixed, so that a fallback font cannot make a row
 * taller. Nothing is clipped: a page that outgrew its estimate would continue
 * on an extra sheet.
 */
export function buildStyleSheet(
  paperSize: PaperSize,
  colors: PdfColors,
): string {
  const {width, height} = getContentSize(paperSize);
  return `
@page { size: ${paperSize.widthPoints}pt ${paperSize.heightPoints}pt; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body, h1, h2, p, dl, dd { margin: 0; }
body { font-family: "Helvetica Neue", Roboto, Arial, sans-serif; color: ${colors.text}; }
h1, h2, td { overflow-wrap: break-word; }

.page { position: relative; width: ${width}px; min-height: ${height}px; padding: ${PAGE_MARGIN}px ${PAGE_MARGIN}px ${FOOTER_HEIGHT}px; background: ${colors.card}; }
.page + .page { page-break-before: always; }
footer { position: absolute; left: ${PAGE_MARGIN}px; right: ${PAGE_MARGIN}px; bottom: 30px; display: flex; justify-content: space-between; font-size: 10px; line-height: 14px; }

h1 { font-size: ${TITLE.fontSize}px; line-height: ${TITLE.lineHeight}px; }
.heading { display: flex; justify-content: space-between; line-height: ${HEADING.lineHeight}px; }
h2 { min-width: 0; font-size: ${HEADING.fontSize}px; color: ${colors.accent}; }
.range { margin-left: ${HEADING.gap}px; font-size: 12px; white-space: nowrap; }

dl { display: flex; align-items: center; height: ${SUMMARY.height}px; margin-top: ${SUMMARY.margin}px; padding-left: ${SUMMARY.padding}px; border-radius: 6px; background: ${colors.background}; }
dl div { width: 25%; white-space: nowrap; }
dt { font-size: 11px; line-height: 16px; }
dd { font-weight: bold; line-height: 20px; }

table { width: 100%; margin-top: ${SUMMARY.margin}px; table-layout: fixed; border-spacing: 0; }
tbody { page-break-inside: avoid; }
tbody:nth-of-type(even) { background: ${colors.alternateRow}; }
th, td { padding: ${CELL.paddingY}px ${CELL.paddingX}px; border-bottom: ${CELL.borderWidth}px solid ${colors.divider}; text-align: left; vertical-align: top; }
th, .totals td { border-bottom-color: ${colors.text}; }
th, .rowNumber, .date, .payment, .deposit, .balance { white-space: nowrap; }
.rowNumber, .payment, .deposit, .balance { text-align: right; font-variant-numeric: tabular-nums; }
.cleared { text-align: center; }
.description, .category { unicode-bidi: plaintext; }
.balance, .totals { font-weight: bold; }
.aboveMemo td { padding-bottom: 0; border-bottom: 0; }
.memo td { padding-top: 0; white-space: pre-line; }
.closing { padding-right: ${CELL.paddingX}px; font-size: 14px; line-height: ${CLOSING_LINE_HEIGHT}px; font-weight: bold; text-align: right; }
.closing b { margin-left: 16px; }

th, dt, footer, .range, .rowNumber, .reference, .category, .memo, .note { color: ${colors.secondaryText}; }
td.deposit, dd.deposits { color: ${colors.success}; }
.negative { color: ${colors.error}; }
`;
}
