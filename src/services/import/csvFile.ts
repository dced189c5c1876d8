import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {detectDialect, isBinaryText} from '../../domain/import/csvDialect';
import {parseRecordChunk, TEXT_START} from '../../domain/import/csvRecords';
import {
  CsvRefusalError,
  MAX_CSV_MEGABYTES,
  MAX_CSV_ROW_COUNT,
  type CsvEncoding,
  type CsvRecord,
} from '../../domain/import/importModel';
import type {ServiceContext} from '../serviceContext';
import {reportProgress, type TaskOptions} from '../tasks';

const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * 1024 * 1024;
/** Leaves room for titles and footers. The exact limit applies once the rows are known. */
const MAX_RECORD_COUNT = MAX_CSV_ROW_COUNT + 1000;

/** What the decoder yields for bytes that are invalid in the chosen encoding. */
export const REPLACEMENT_CHARACTER = '\ufffd';

export interface CsvFile {
  name: string;
  bytes: Uint8Array;
}

/** Resolves to undefined when the user cancels. Rejects with `CsvRefusalError` for an empty or oversized file. */
export async function pickCsvFile(
  context: ServiceContext,
  options: TaskOptions = {},
): Promise<CsvFile | undefined> {
  const result = await context.documentPicker.pickDocument(
    'csv',
    MAX_CSV_BYTES,
  );
  if (result.status === 'cancelled') {
    return undefined;
  }
  if (result.status !== 'picked') {
    throw new CsvRefusalError(result.status);
  }
  const {name, path, deleteCopy} = result.document;
  try {
    options.onProgress?.(0.01);
    return {name, bytes: await context.fileSystem.readBytes(path)};
  } finally {
    await deleteCopy();
  }
}

/** A byte-order mark in `bytes` overrides `encoding`. */
export async function parseCsvBytes(
  bytes: Uint8Array,
  encoding: CsvEncoding,
  options: TaskOptions,
): Promise<{records: CsvRecord[]; isGarbled: boolean}> {
  if (bytes.length > MAX_CSV_BYTES) {
    throw new CsvRefusalError('tooLarge');
  }
  const text = legacyHookDecode(bytes, encoding);
  if (isBinaryText(text)) {
    throw new CsvRefusalError('binary');
  }
  const dialect = detectDialect(text);
  const records: CsvRecord[] = [];
  let position = TEXT_START;
  while (position.offset < text.length) {
    if (position !== TEXT_START) {
      await reportProgress(options, position.offset / text.length);
    }
    const chunk = parseRecordChunk(text, dialect, position);
    chunk.records.forEach(record => records.push(record));
    position = chunk.end;
    if (records.length > MAX_RECORD_COUNT) {
      throw new CsvRefusalError('tooManyRows');
    }
  }
  return {records, isGarbled: text.includes(REPLACEMENT_CHARACTER)};
}
