/** In PostScript points (1/72 inch), portrait. */
export interface PaperSize {
  widthPoints: number;
  heightPoints: number;
}

export const PAPER_SIZES = {
  a4: {widthPoints: 595, heightPoints: 841},
  letter: {widthPoints: 612, heightPoints: 792},
} satisfies Record<string, PaperSize>;

/** From Unicode CLDR's measurement data. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string): PaperSize {
  return LETTER_REGIONS.includes(regionCode)
    ? PAPER_SIZES.letter
    : PAPER_SIZES.a4;
}
