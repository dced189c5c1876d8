/** Text lengths count code points, as SQLite's length() does, so that truncation never splits a surrogate pair. */

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCodePoints(text) > maxLength;
}

export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : Array.from(text).slice(0, maxLength).join('');
}

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

/**
 * Returns a key that is equal for texts that differ only in case or Unicode
 * normalization. ß and ẞ become ss, and the Turkish İ and ı become i. Final
 * sigma becomes σ so that the key of a prefix is a prefix of the key.
 */
export function foldCase(text: string): string {
  // Runs twice for each stored entry, so ASCII text skips the Unicode passes.
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKC')
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('i\u0307', 'i')
    .replaceAll('ς', 'σ');
}

/** Returns `text` as it is stored: trimmed, and without NUL, at which SQLite ends a string. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').trim();
}
