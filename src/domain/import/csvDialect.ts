import {countWhere, findMaximum} from './collections';
import {parseRecordChunk, TEXT_START, type CsvDialect} from './csvRecords';
import {isNamedHeader, isTransactionLike} from './csvTable';

/** A quote opens a cell only directly after the delimiter, so a space before it belongs to the delimiter. */
const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const SAMPLE_LENGTH = 4096;
const MAX_NUL_COUNT = 2;
const TRIAL_RECORD_COUNT = 200;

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
  const statedDelimiter = /^"?sep=([^\w"\r\n])"?[\r\n]/i.exec(text)?.[1];
  if (statedDelimiter) {
    return {delimiter: statedDelimiter, newline};
  }
  const trials = DELIMITERS.map(delimiter => {
    const {records} = parseRecordChunk(text, {delimiter, newline}, TEXT_START);
    return {
      delimiter,
      rows: records.slice(0, TRIAL_RECORD_COUNT).map(({cells}) => cells),
    };
  });
  const bestTrial = findMaximum(
    trials,
    ({rows}) =>
      countWhere(
        rows,
        cells => isTransactionLike(cells) || isNamedHeader(cells),
      ),
    ({rows}) => -countWhere(rows.flat(), cell => /^"[^"]*$/.test(cell)),
  );
  return {delimiter: bestTrial?.delimiter ?? ',', newline};
}
