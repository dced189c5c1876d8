/** The parts of a page above and below its table, and the document around the pages. */
import {getCurrency} from '../../currencies';
import {formatDate, formatDateRange} from '../../dateFormatting';
import {formatMoney} from '../../money';
import type {PaperSize} from '../../paper';
import type {ExportDocument} from '../exportDocument';
import type {LedgerStatement} from '../statement';
import {escapeHtml, renderAmount, type Block} from './html';
import {
  buildStyleSheet,
  CLOSING_LINE_HEIGHT,
  HEADING,
  SUMMARY,
  TITLE,
} from './pageStyles';
import {
  estimateBoldLineCount,
  estimateBoldWidth,
  estimateTextWidth,
} from './textMetrics';

/** The converter's web view runs scripts and can reach files and the network; the document may do none of that. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

function renderHeading(
  {dateFormat}: ExportDocument,
  {range}: LedgerStatement,
  headingText: string,
  contentWidth: number,
): Block {
  const rangeText = formatDateRange(range, dateFormat);
  const lineWidth =
    (contentWidth - HEADING.gap) / HEADING.fontSize -
    estimateTextWidth(rangeText);
  return {
    html: `<div class="heading"><h2>${escapeHtml(headingText)}</h2><p class="range">${rangeText}</p></div>`,
    height: estimateBoldLineCount(headingText, lineWidth) * HEADING.lineHeight,
  };
}

function renderSummary(
  {wording, locale}: ExportDocument,
  statement: LedgerStatement,
  contentWidth: number,
): Block {
  const currency = getCurrency(statement.ledger.currency);
  const figures = [
    {
      name: 'openingBalance',
      amountMinor: statement.startPosition.runningBalanceMinor,
    },
    {name: 'deposits', amountMinor: statement.depositsMinor},
    {name: 'payments', amountMinor: statement.paymentsMinor},
    {name: 'closingBalance', amountMinor: statement.closingBalanceMinor},
  ] as const;
  const figureWidth =
    (contentWidth - SUMMARY.padding) / figures.length - SUMMARY.padding;
  const fontSize = Math.min(
    SUMMARY.fontSize,
    ...figures.map(
      ({amountMinor}) =>
        figureWidth /
        estimateBoldWidth(formatMoney(amountMinor, currency, locale)),
    ),
  );
  const items = figures.map(
    ({name, amountMinor}) =>
      `<div><dt>${escapeHtml(wording.labels[name])}</dt>` +
      `<dd class="${name}">${renderAmount(amountMinor, currency, locale)}</dd></div>`,
  );
  return {
    html: `<dl style="font-size: ${fontSize.toFixed(2)}px">${items.join('')}</dl>`,
    height: SUMMARY.margin + SUMMARY.height,
  };
}

/** The top of a ledger's first page: title, ledger, range and the four figures. */
export function renderFirstHeader(
  exportDocument: ExportDocument,
  statement: LedgerStatement,
  contentWidth: number,
): Block {
  const {fileName, wording} = exportDocument;
  const titleHeight =
    estimateBoldLineCount(fileName, contentWidth / TITLE.fontSize) *
    TITLE.lineHeight;
  const headingText = wording.formatLedgerHeading(statement.ledger);
  const heading = renderHeading(
    exportDocument,
    statement,
    headingText,
    contentWidth,
  );
  const summary = renderSummary(exportDocument, statement, contentWidth);
  return {
    html: `<h1>${escapeHtml(fileName)}</h1>${heading.html}${summary.html}`,
    height: titleHeight + heading.height + summary.height,
  };
}

/** The top of a ledger's later pages, which identifies a loose sheet. */
export function renderContinuationHeader(
  exportDocument: ExportDocument,
  statement: LedgerStatement,
  contentWidth: number,
): Block {
  const headingText = `${exportDocument.fileName} · ${exportDocument.wording.formatLedgerHeading(statement.ledger)}`;
  return renderHeading(exportDocument, statement, headingText, contentWidth);
}

export function renderClosingBalance(
  {wording, locale}: ExportDocument,
  {ledger, closingBalanceMinor}: LedgerStatement,
): Block {
  const amountHtml = renderAmount(
    closingBalanceMinor,
    getCurrency(ledger.currency),
    locale,
  );
  return {
    html: `<p class="closing">${escapeHtml(wording.labels.closingBalance)} <b>${amountHtml}</b></p>`,
    height: CLOSING_LINE_HEIGHT,
  };
}

export function renderPage(
  {wording, exportDate, dateFormat}: ExportDocument,
  contentHtml: string,
  pageNumber: number,
  pageCount: number,
): string {
  const exportNote = wording.formatExportNote(
    formatDate(exportDate, dateFormat),
  );
  const pageLabel = wording.formatPageNumber(pageNumber, pageCount);
  return (
    `<section class="page">${contentHtml}` +
    `<footer><p>${escapeHtml(exportNote)}</p><p>${escapeHtml(pageLabel)}</p></footer></section>`
  );
}

export function renderDocument(
  {subject, colors}: ExportDocument,
  paperSize: PaperSize,
  pages: readonly string[],
): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(subject)}</title>
<style>${buildStyleSheet(paperSize, colors)}</style>
</head>
<body>
${pages.join('\n')}
</body>
</html>`;
}
