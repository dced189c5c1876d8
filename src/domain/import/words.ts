/** Compares cells with word lists, ignoring case, accents, digits and punctuation. */

const NON_ASCII = /[^ -~]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NON_LETTERS = /[^a-z\u00df-\u1fff\u3041-\ud7a3]+/g;

/** Returns the lower-case, unaccented words of `text`, separated by single spaces. */
export function normalizeWords(text: string): string {
  const unaccentedText = NON_ASCII.test(text)
    ? text.normalize('NFKD').replace(COMBINING_ACCENTS, '').normalize('NFC')
    : text;
  return unaccentedText.toLowerCase().replace(NON_LETTERS, ' ').trim();
}

/** Returns the normalized terms of a comma-separated list. */
export function splitTerms(termList: string): string[] {
  return termList.split(',').map(normalizeWords);
}

/**
 * Returns a pattern that finds any term of a comma-separated list in normalized
 * words. A term matches whole words, except at an end that has a `*`.
 */
export function compileTerms(termList: string): RegExp {
  const alternatives = termList.split(',').map(term => {
    const start = term.trim().startsWith('*') ? '' : '(?:^| )';
    const end = term.trim().endsWith('*') ? '' : '(?: |$)';
    return start + normalizeWords(term) + end;
  });
  return new RegExp(alternatives.join('|'));
}

/** Removes the `="…"` or leading apostrophe with which a file makes a spreadsheet treat a number as text. */
export function unwrapNumberText(text: string): string {
  return text.replace(/^="(.*)"$|^'/, '$1');
}

/** Counts the letters of `text`, leaving out codes that mix letters and digits. */
export function countLetters(text: string): number {
  const proseText = text.replace(/\w+/g, word => (/\d/.test(word) ? '' : word));
  return normalizeWords(proseText).replaceAll(' ', '').length;
}
