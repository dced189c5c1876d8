/** Reads a row's text cells into the fields of an entry. What does not fit a field moves to the memo. */
import {unescapeFormulaText} from '../export/csvFormat';
import {MAX_LENGTH} from '../model';
import {exceedsLength, normalizeText, truncateText} from '../text';
import {isAmountLike} from './amountCells';
import type {CellFormat} from './cellFormat';
import {findMaximum} from './collections';
import {findColumnRole} from './columnMapping';
import {isDateLike} from './dateCells';
import {getCell, type Cells, type ColumnRole} from './importModel';
import {countLetters, unwrapNumberText} from './words';

const MIN_FALLBACK_LETTER_COUNT = 3;

function readTextCell(
  cells: Cells,
  role: ColumnRole,
  format: CellFormat,
): string {
  const cell = getCell(cells, format.columns[role]);
  return (
    cell && normalizeText(format.isOwnFormat ? unescapeFormulaText(cell) : cell)
  );
}

/** Banks leave the payee empty for fees and interest, and name them in a column such as the transaction type. */
function findUnusedText(cells: Cells, {columns}: CellFormat): string {
  const texts = cells.filter(
    (cell, index) =>
      findColumnRole(columns, index) === undefined &&
      countLetters(cell) >= MIN_FALLBACK_LETTER_COUNT &&
      !isDateLike(cell) &&
      !isAmountLike(cell),
  );
  return normalizeText(findMaximum(texts, countLetters) ?? '');
}

function readReference(cells: Cells, format: CellFormat): string {
  const reference = readTextCell(cells, 'reference', format);
  // Banks fill an unused check number with zeros or a dash.
  return format.isOwnFormat
    ? reference
    : unwrapNumberText(reference)
        .replace(/^[0-]+$/, '')
        .trim();
}

export function readRowText(
  cells: Cells,
  isDeposit: boolean,
  format: CellFormat,
) {
  const memoText = readTextCell(cells, 'memo', format);
  // Where payer and payee have separate columns, the payee of a deposit is the user.
  const payer = isDeposit ? readTextCell(cells, 'payer', format) : '';
  let sourceText = payer || readTextCell(cells, 'description', format);
  if (sourceText === '' && !format.isOwnFormat) {
    sourceText = memoText || findUnusedText(cells, format);
  }
  const description = truncateText(sourceText, MAX_LENGTH.description);
  const reference = readReference(cells, format);
  const category = readTextCell(cells, 'category', format);
  const isReferenceLong = exceedsLength(reference, MAX_LENGTH.reference);
  const memo = [
    sourceText.slice(description.length).trim(),
    memoText !== sourceText && memoText,
    isReferenceLong && reference,
    exceedsLength(category, MAX_LENGTH.category) && category,
  ]
    .filter(Boolean)
    .join('\n');

  return {
    sourceText,
    description: description.trim(),
    reference: isReferenceLong ? '' : reference,
    category: truncateText(category, MAX_LENGTH.category).trim(),
    memo: truncateText(memo, MAX_LENGTH.memo).trim(),
    isTruncated: exceedsLength(memo, MAX_LENGTH.memo),
  };
}
