/**
 * Upper estimates of the space that text takes in a sans-serif system font.
 * Pages are filled before a web view lays them out, and each phone has its
 * own fonts, so every estimate errs on the wide side. Widths are in em.
 */

/** Emoji, and scripts with wide letters such as Tamil and Malayalam. */
const MAX_CHARACTER_WIDTH = 1.5;

/** The first class that matches a character applies. */
const CHARACTER_CLASSES: readonly [pattern: RegExp, width: number][] = [
  [/[ \u00a0\u202fijlI.,:;'’|]/, 0.32],
  [/[ftr!()[\]/\\-]/, 0.42],
  [/[mw@%—…æœжмфшщыюљњωψ]/i, 1.05],
  [/[\da-z$£¥€₹ß-öø-ÿά-ώа-џ]/, 0.64],
  // The rest of Latin, Greek and Cyrillic, and the en dash, quotes and minus sign.
  [/[!-ſΆ-ӿ–‘“”−]/, 0.8],
  // Hebrew, Arabic, Devanagari, Thai, Vietnamese, currency signs, and CJK.
  [/[א-ۿऄ-ॿก-๛Ḁ-ỿ₠-₿⺀-鿿가-힣！-￮]/, 1.05],
];

/** A bold face is at most this much wider than the regular one. */
const BOLD_WIDTH_RATIO = 1.1;

const WORD_SEPARATOR = /[ \t\r\n]+/;
/** Punctuation at which some browsers wrap inside a word. */
const BREAK_OPPORTUNITY = /[-–—/|?!…%+()[\]{}<\u00ad\u200b]/;

const widthsByCharacter = new Map<string, number>();

function getCharacterWidth(character: string): number {
  let width = widthsByCharacter.get(character);
  if (width === undefined) {
    width =
      CHARACTER_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ??
      MAX_CHARACTER_WIDTH;
    widthsByCharacter.set(character, width);
  }
  return width;
}

export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character);
  }
  return width;
}

export function estimateBoldWidth(text: string): number {
  return estimateTextWidth(text) * BOLD_WIDTH_RATIO;
}

/**
 * Counts the lines of a word that is wider than `lineWidth`. A line may end
 * one character short, and wrapping at punctuation at most doubles the count.
 */
function countBrokenWordLines(word: string, lineWidth: number): number {
  const fullLineCount = Math.ceil(
    estimateTextWidth(word) / (lineWidth - MAX_CHARACTER_WIDTH),
  );
  const opportunityCount = word.split(BREAK_OPPORTUNITY).length - 1;
  return fullLineCount + Math.min(opportunityCount, fullLineCount);
}

/**
 * Wraps `text` as `overflow-wrap: break-word` does, taking line breaks as spaces.
 * Precondition: `lineWidth` fits the text or at least two of the widest characters.
 */
export function estimateLineCount(text: string, lineWidth: number): number {
  const spaceWidth = getCharacterWidth(' ');
  let lineCount = 0;
  let remainingWidth = 0;
  for (const word of text.split(WORD_SEPARATOR)) {
    const wordWidth = estimateTextWidth(word);
    if (spaceWidth + wordWidth <= remainingWidth) {
      remainingWidth -= spaceWidth + wordWidth;
    } else if (wordWidth <= lineWidth) {
      lineCount += 1;
      remainingWidth = lineWidth - wordWidth;
    } else {
      lineCount += countBrokenWordLines(word, lineWidth);
      remainingWidth = 0;
    }
  }
  return lineCount;
}

export function estimateBoldLineCount(text: string, lineWidth: number): number {
  return estimateLineCount(text, lineWidth / BOLD_WIDTH_RATIO);
}
