import {StyleSheet} from 'react-native';

export const TEXT_METRICS = {
  caption: {fontSize: 11, lineHeight: 16},
  small: {fontSize: 13, lineHeight: 18},
  body: {fontSize: 15, lineHeight: 20},
  title: {fontSize: 18, lineHeight: 24},
  display: {fontSize: 30, lineHeight: 36},
} as const;

/** Each weight is a separate family, named as its font file, which resolves on both platforms. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type TextSize = keyof typeof TEXT_METRICS;
export type TextWeight = keyof typeof FONT_FAMILIES;

export const textStyles = StyleSheet.create({
  ...TEXT_METRICS,
  regular: {fontFamily: FONT_FAMILIES.regular},
  medium: {fontFamily: FONT_FAMILIES.medium},
  semibold: {fontFamily: FONT_FAMILIES.semibold},
  bold: {fontFamily: FONT_FAMILIES.bold},
  tabular: {fontVariant: ['tabular-nums']},
});

/** Upper bounds of Inter's advance widths with tabular figures, in em. */
const PUNCTUATION_WIDTH_EM = 0.29;
const DIGIT_WIDTH_EM = 0.66;
const LETTER_WIDTH_EM = 0.95;

function getCharacterWidthEm(character: string): number {
  if (/[.,'’\s]/.test(character)) {
    return PUNCTUATION_WIDTH_EM;
  }
  return /[\d$+−/a-z-]/.test(character) ? DIGIT_WIDTH_EM : LETTER_WIDTH_EM;
}

/** Returns a width in points that holds an amount or a date, without a layout pass. */
export function estimateTextWidth(
  text: string,
  size: TextSize,
  fontScale: number,
): number {
  const widthEm = Array.from(text, getCharacterWidthEm).reduce(
    (sum, width) => sum + width,
    0,
  );
  return Math.ceil(widthEm * TEXT_METRICS[size].fontSize * fontScale);
}

/** Returns the first of `sizes` at which an amount fits `maxWidth`, or else the smallest size. */
export function findFittingSize(
  text: string,
  sizes: readonly TextSize[],
  maxWidth: number,
  fontScale: number,
): TextSize {
  return (
    sizes.find(size => estimateTextWidth(text, size, fontScale) <= maxWidth) ??
    'caption'
  );
}
