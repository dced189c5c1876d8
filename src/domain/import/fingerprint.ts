/**
 * A fingerprint identifies a bank row across downloads, as
 * `date|signedAmountMinor|occurrenceIndex|payeeKey`. Fingerprints are stored
 * and backed up, so a change of format would import old rows again.
 */
import {foldCase} from '../text';
import type {ImportRow} from './importModel';

/** Equal for texts that differ only in case or spacing. */
export function getPayeeKey(text: string): string {
  return foldCase(text).replace(/\s+/g, ' ');
}

/**
 * Returns a function to call once for each row of a file, oldest first. It
 * numbers identical rows from 0. A pending row and a row of the app's own export
 * get null, so that the bank's booked row can match their entry later.
 */
export function createFingerprinter(): (row: ImportRow) => string | null {
  const occurrenceCounts = new Map<string, number>();
  return ({fields, signedAmountMinor, sourceText, isOwnFormat}) => {
    if (isOwnFormat || !fields.cleared) {
      return null;
    }
    const prefix = `${fields.date}|${signedAmountMinor}|`;
    const payeeKey = getPayeeKey(sourceText);
    const rowKey = prefix + payeeKey;
    const occurrenceIndex = occurrenceCounts.get(rowKey) ?? 0;
    occurrenceCounts.set(rowKey, occurrenceIndex + 1);
    return `${prefix}${occurrenceIndex}|${payeeKey}`;
  };
}

export function getFingerprintPayeeKey(fingerprint: string): string {
  return fingerprint.split('|').slice(3).join('|');
}
