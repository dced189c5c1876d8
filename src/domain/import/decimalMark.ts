/** Decides the decimal mark once for a whole file. */
import type {Currency} from '../currencies';
import {fitsDecimalMark, isNonzeroAmount} from './amountCells';
import type {DecimalMark} from './importModel';

export interface DecimalMarkCounts {
  /** Numbers that are valid with only one mark, such as 4.70 and 4,70. */
  dotCount: number;
  commaCount: number;
  /** Nonzero numbers without a mark. */
  integerCount: number;
  /** The first number that has a different value with each mark, such as 3.000. */
  ambiguousText?: string;
}

export function createMarkCounts(): DecimalMarkCounts {
  return {dotCount: 0, commaCount: 0, integerCount: 0};
}

export function countDecimalMark(
  counts: DecimalMarkCounts,
  numberText: string,
): void {
  const fitsDot = fitsDecimalMark(numberText, '.');
  const fitsComma = fitsDecimalMark(numberText, ',');
  if (!fitsDot || !fitsComma) {
    counts.dotCount += Number(fitsDot);
    counts.commaCount += Number(fitsComma);
  } else if (/[.,]/.test(numberText)) {
    counts.ambiguousText ??= numberText;
  } else if (isNonzeroAmount(numberText)) {
    counts.integerCount += 1;
  }
}

/** The balances count only when the amounts show no mark, because a file may write the two differently. */
export function combineMarkCounts(
  amounts: DecimalMarkCounts,
  balances: DecimalMarkCounts,
): DecimalMarkCounts {
  if (amounts.dotCount !== amounts.commaCount) {
    return amounts;
  }
  return {
    ...balances,
    integerCount: amounts.integerCount + balances.integerCount,
    ambiguousText: amounts.ambiguousText ?? balances.ambiguousText,
  };
}

/** Returns undefined when the amounts can be read both ways. */
export function detectDecimalMark(
  {dotCount, commaCount, integerCount, ambiguousText}: DecimalMarkCounts,
  {minorDigits}: Currency,
  isOwnFormat: boolean,
): DecimalMark | undefined {
  if (dotCount !== commaCount || ambiguousText === undefined) {
    return commaCount > dotCount ? ',' : '.';
  }
  const hasDot = ambiguousText.includes('.');
  if (minorDigits === 3) {
    return isOwnFormat && hasDot ? '.' : undefined;
  }
  // A file with three decimals would not write 45 beside 1.200, so the mark groups thousands.
  if (minorDigits === 0 || integerCount > 0) {
    return hasDot ? ',' : '.';
  }
  return undefined;
}
