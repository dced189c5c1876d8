import {countWhere, findMaximum} from './collections';
import {parseRecordChunk, TEXT_START, type CsvDialect} from './csvRecords';
import {isNamedHeader, isTransactionLike} from './csvTable';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 4096;
const MAX_NUL_COUNT = 2;

export function isBinaryText(text: string): boolean {
  const nulCount = text.slice(0, SAMPLE_LENGTH).split('\0').length - 1;
  return text.startsWith('%PDF') || nulCount > MAX_NUL_COUNT;
}

/**
 * Takes the delimiter of a `sep=` line, or else the one that yields the most
 * transactions. Counting cells instead fails on title lines and decimal commas.
 */
export function detectDialect(text: string): CsvDialect {
  const newline = /\r\n?|\n/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  const countTableRecords = (delimiter: string) =>
    countWhere(
      parseRecordChunk(text, {delimiter, newline}, TEXT_START).records,
      ({cells}) => isTransactionLike(cells) || isNamedHeader(cells),
    );
  const delimiter =
    /^"?sep=([^\w"\r\n])"?[\r\n]/i.exec(text)?.[1] ??
    findMaximum(DELIMITERS, countTableRecords) ??
    ',';
  return {delimiter, newline};
}
