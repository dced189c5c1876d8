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

/**
 * Returns a key that is equal for texts that differ only in case or Unicode
 * normalization. The upper-case pass maps ß to ss; final sigma becomes σ so
 * that the key of a prefix is a prefix of the key.
 */
export function foldCase(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ');
}

/** Returns `text` as it is stored: trimmed, and without NUL, at which SQLite ends a string. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').trim();
}
