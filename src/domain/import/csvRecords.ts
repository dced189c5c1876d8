/** Splits CSV text into records, one bounded chunk at a time. */
import Papa from 'papaparse';
import {CsvRefusalError, type CsvRecord} from './importModel';

const CHUNK_LENGTH = 65_536;
const LINE_BREAKS = /\r{0,2}\n|\r/g;

export interface TextPosition {
  offset: number;
  lineNumber: number;
}

export const TEXT_START: TextPosition = {offset: 0, lineNumber: 1};

export interface CsvDialect {
  delimiter: string;
  /** '\n' also covers CRLF and mixed line ends, because cells are trimmed. */
  newline: '\n' | '\r';
}

/** Splits a line whose quotes are unbalanced, so that it cannot absorb the lines after it. */
function splitMalformedLine(line: string, delimiter: string): string[] {
  return line
    .split(delimiter)
    .map(cell => cell.trim().replace(/^"([^"]*)"?$/, '$1'));
}

/** A spreadsheet that expects another delimiter keeps each line in one cell, and quotes it if it holds quotes. */
function unwrapLine(cells: string[], dialect: CsvDialect): string[] {
  const [line = ''] = cells;
  const isWrapped =
    cells.length === 1 &&
    (line.includes(`${dialect.delimiter}"`) ||
      line.includes(`"${dialect.delimiter}`));
  if (!isWrapped) {
    return cells;
  }
  const {data, errors} = Papa.parse<string[]>(line, dialect);
  return data.length === 1 && errors.length === 0 ? data.flat() : cells;
}

/**
 * Parses the complete records within CHUNK_LENGTH of `start`, and always advances
 * by at least one line. Throws `CsvRefusalError` for a line longer than that.
 */
export function parseRecordChunk(
  text: string,
  dialect: CsvDialect,
  start: TextPosition,
): {records: CsvRecord[]; end: TextPosition} {
  const chunk = text.slice(start.offset, start.offset + CHUNK_LENGTH);
  const isLastChunk = start.offset + chunk.length === text.length;
  const records: CsvRecord[] = [];
  let {offset, lineNumber} = start;

  function addRecord(rawCells: string[], source: string) {
    const cells = rawCells.map(cell => cell.trim());
    if (cells.some(cell => cell !== '')) {
      records.push({lineNumber, cells});
    }
    offset += source.length;
    lineNumber += source.match(LINE_BREAKS)?.length ?? 0;
  }

  Papa.parse<string[]>(chunk, {
    ...dialect,
    fastMode: false,
    step({data, errors, meta}, parser) {
      const source = text.slice(offset, start.offset + meta.cursor);
      const isIncomplete = !isLastChunk && meta.cursor >= chunk.length;
      const hasUnclosedQuote = errors.some(
        ({code}) =>
          code === 'MissingQuotes' || source.trim().includes(dialect.newline),
      );
      if (isIncomplete || hasUnclosedQuote) {
        parser.abort();
      } else {
        addRecord(unwrapLine(data, dialect), source);
      }
    },
  });

  if (offset === start.offset) {
    const lineEnd = text.indexOf(dialect.newline, offset);
    const line = text.slice(offset, lineEnd < 0 ? undefined : lineEnd + 1);
    if (line.length > CHUNK_LENGTH) {
      throw new CsvRefusalError('lineTooLong');
    }
    addRecord(splitMalformedLine(line, dialect.delimiter), line);
  }
  return {records, end: {offset, lineNumber}};
}
