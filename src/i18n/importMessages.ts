/** The import's messages, which the preview and `npm run inspect:csv` share. */
import type {TFunction} from 'i18next';
import type {Currency} from '../domain/currencies';
import type {ImportQuestion} from '../domain/import/cellFormat';
import {
  MAX_CSV_MEGABYTES,
  MAX_CSV_ROW_COUNT,
  type CellError,
  type DecimalMark,
  type RefusalCode,
} from '../domain/import/importModel';
import {exceedsLength, truncateText} from '../domain/text';

const MAX_QUOTED_LENGTH = 60;

/** Returns a cell as one line that is short enough to quote in a message. */
export function abbreviateCell(cell: string): string {
  const text = cell.replace(/\s+/g, ' ');
  return exceedsLength(text, MAX_QUOTED_LENGTH)
    ? `${truncateText(text, MAX_QUOTED_LENGTH)}…`
    : text;
}

export function describeRefusal(
  t: TFunction,
  code: RefusalCode | 'unreadable',
): string {
  return t(`importing.refusal.${code}`, {
    megabytes: MAX_CSV_MEGABYTES,
    rowCount: MAX_CSV_ROW_COUNT,
  });
}

export function describeCellError(
  t: TFunction,
  {code, value}: CellError,
  currency: Currency,
): string {
  return t(`importing.error.${code}`, {
    value: abbreviateCell(value),
    currency: currency.code,
    count: currency.minorDigits,
  });
}

export function describeQuestion(
  t: TFunction,
  question: ImportQuestion,
): {title: string; message: string} {
  const [first, second] =
    'markers' in question ? question.markers.map(abbreviateCell) : [];
  const values = {
    first,
    second,
    example: 'example' in question && abbreviateCell(question.example),
    lineNumber: 'lineNumber' in question && question.lineNumber,
    role:
      'role' in question &&
      t(`importing.question.missingColumn.${question.role}`),
  };
  return {
    title: t(`importing.question.${question.kind}.title`, values),
    message: t(`importing.question.${question.kind}.message`, values),
  };
}

export function describeDecimalMark(t: TFunction, mark: DecimalMark): string {
  return t(`importing.decimalMark.${mark === '.' ? 'dot' : 'comma'}`);
}
