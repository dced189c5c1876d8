/** What the name of a CSV file suggests for the preview. */
import {isCurrencyCode} from '../currencies';
import {MAX_LENGTH} from '../model';
import {truncateText} from '../text';

/** Codes that are also words or names count only in parentheses, where the export writes them. */
const WORD_CODES = /^(?:ALL|BAM|BOB|CUP|GEL|MAD|MOP|PEN|RON|SOS|TOP|TRY)$/;

export function findCurrencyInFileName(fileName: string): string | undefined {
  const enclosedCodes = Array.from(
    fileName.matchAll(/\(([A-Z]{3})\)/g),
    ([, code = '']) => code,
  );
  const bareCodes = fileName
    .split(/[^A-Za-z]+/)
    .filter(word => !WORD_CODES.test(word));
  return [...bareCodes, ...enclosedCodes].filter(isCurrencyCode).at(-1);
}

export function suggestLedgerFileName(fileName: string): string {
  return truncateText(fileName.replace(/\.\w{3}$/, ''), MAX_LENGTH.fileName);
}
