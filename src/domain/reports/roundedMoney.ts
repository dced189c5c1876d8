/** Rounded amounts for chart axes and calendar cells. Every other figure is exact. */
import type {Currency} from '../currencies';
import type {NumberSeparators} from '../locale';
import {formatMoney, type SignDisplay} from '../money';

/** From longest to shortest: "1,450.25", "1,450", "1.5k". */
export const PRECISIONS = ['exact', 'whole', 'compact'] as const;
export type Precision = (typeof PRECISIONS)[number];

const SCALES = [
  {name: 'trillion', exponent: 12},
  {name: 'billion', exponent: 9},
  {name: 'million', exponent: 6},
  {name: 'thousand', exponent: 3},
] as const;

const INDIAN_SCALES = [
  {name: 'crore', exponent: 7},
  {name: 'lakh', exponent: 5},
  {name: 'thousand', exponent: 3},
] as const;

type Scale = (typeof SCALES | typeof INDIAN_SCALES)[number];

/** Smaller amounts keep their fraction, so that no nonzero amount reads as 0. */
const MIN_ROUNDED_UNIT_COUNT = 10;

interface RoundingOptions {
  precision: Precision;
  separators: NumberSeparators;
  suffixes: Record<Scale['name'], string>;
  signDisplay?: SignDisplay;
}

/** Rounds half away from zero. */
function divideAndRound(value: number, exponent: number): number {
  return Math.sign(value) * Math.round(Math.abs(value) / 10 ** exponent);
}

/** Compares after rounding to the next smaller scale, so that 999,600 is 1M rather than 1,000k. */
function findScale(unitCount: number, {code}: Currency): Scale | undefined {
  const scales: readonly Scale[] = code === 'INR' ? INDIAN_SCALES : SCALES;
  return scales.find(({exponent}, index) => {
    const smallerExponent = scales[index + 1]?.exponent ?? 0;
    return (
      Math.abs(divideAndRound(unitCount, smallerExponent)) >=
      10 ** (exponent - smallerExponent)
    );
  });
}

export function formatRoundedMoney(
  amountMinor: number,
  currency: Currency,
  {precision, separators, suffixes, signDisplay}: RoundingOptions,
): string {
  const formatDigits = (value: number, minorDigits: number) =>
    formatMoney(value, {...currency, minorDigits}, separators, signDisplay);
  const {minorDigits} = currency;
  const unitCount = divideAndRound(amountMinor, minorDigits);
  const isSmallFraction =
    Math.abs(unitCount) < MIN_ROUNDED_UNIT_COUNT &&
    amountMinor % 10 ** minorDigits !== 0;
  if (precision === 'exact' || isSmallFraction) {
    return formatDigits(amountMinor, minorDigits);
  }

  const scale = findScale(unitCount, currency);
  if (precision === 'whole' || !scale) {
    return formatDigits(unitCount, 0);
  }

  const exponent = minorDigits + scale.exponent;
  const tenthCount = divideAndRound(amountMinor, exponent - 1);
  const hasDecimal = Math.abs(tenthCount) < 100 && tenthCount % 10 !== 0;
  const digits = hasDecimal
    ? formatDigits(tenthCount, 1)
    : formatDigits(divideAndRound(amountMinor, exponent), 0);
  return digits + suffixes[scale.name];
}
