/** Names of exported files, valid on Android, iOS, macOS, Windows and Linux. */
import type {DateRange} from '../dates';
import type {ExportFormat, Ledger} from '../model';
import {foldCase} from '../text';

/** With the 40 bytes of the other parts, a name stays below the common limit of 255 UTF-8 bytes. */
const MAX_FILE_PART_BYTES = 120;
const MAX_LEDGER_PART_BYTES = 80;

/** Reserved in paths or URLs, control characters, unpaired surrogates and text direction overrides. */
const UNSAFE_CHARACTERS =
  /[\\/:*?"<>|%#\s\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]+/gu;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)/i;

const encoder = new TextEncoder();

function truncateToBytes(text: string, maxByteCount: number): string {
  let truncatedText = '';
  for (const character of text) {
    if (encoder.encode(truncatedText + character).length > maxByteCount) {
      break;
    }
    truncatedText += character;
  }
  return truncatedText;
}

function sanitizePart(text: string, maxByteCount: number): string {
  const safeText = text.replace(UNSAFE_CHARACTERS, ' ');
  return (
    truncateToBytes(safeText, maxByteCount)
      .replace(OUTER_DOTS_AND_SPACES, '')
      .replace(WINDOWS_DEVICE_NAME, '_$&') || '_'
  );
}

/** Appends the slot to every ledger's part when any two of `fileLedgers` would otherwise be equal. */
function getLedgerPart(ledger: Ledger, fileLedgers: readonly Ledger[]): string {
  const sanitizeName = ({name}: Ledger) =>
    sanitizePart(name, MAX_LEDGER_PART_BYTES);
  const distinctParts = new Set(fileLedgers.map(sanitizeName).map(foldCase));
  return distinctParts.size === fileLedgers.length
    ? sanitizeName(ledger)
    : `${sanitizeName(ledger)} ${ledger.slot}`;
}

interface FileNameParts {
  fileName: string;
  fileLedgers: readonly Ledger[];
  /** Undefined for a document that holds all ledgers. */
  ledger: Ledger | undefined;
  range: DateRange | undefined;
  format: ExportFormat;
}

/** Returns a name such as "Studio - Checking (USD) 2027-04-01 to 2027-06-30.csv". */
export function buildExportFileName({
  fileName,
  fileLedgers,
  ledger,
  range,
  format,
}: FileNameParts): string {
  const parts = [sanitizePart(fileName, MAX_FILE_PART_BYTES)];
  if (ledger) {
    parts.push('-', getLedgerPart(ledger, fileLedgers));
  }
  // A CSV has no currency column, so the importer reads the code from the name.
  if (ledger && format === 'csv') {
    parts.push(`(${ledger.currency})`);
  }
  if (range) {
    parts.push(`${range.startDate} to ${range.endDate}`);
  }
  return `${parts.join(' ')}.${format}`;
}
