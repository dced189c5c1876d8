/** Combines a row's amount, debit, credit, marker and fee cells into one signed amount. */
import {validateAmount} from '../validation';
import {isBlankAmount, parseAmountCell, type CellAmount} from './amountCells';
import type {CellFormat} from './cellFormat';
import {findMarkerSign} from './cellWords';
import {getCell, type CellError, type Cells, type Sign} from './importModel';

function parseOptionalAmount(
  cell: string,
  format: CellFormat,
): CellAmount | CellError {
  return isBlankAmount(cell)
    ? {magnitudeMinor: 0, sign: undefined}
    : parseAmountCell(cell, format);
}

/** An amount that is not written with the usual sign of its marker is a reversal. */
function getMarkedSign(
  marker: string,
  writtenSign: Sign,
  {debitMarker, usualDebitSign, usualCreditSign}: CellFormat,
): Sign | undefined {
  if (debitMarker !== undefined) {
    return marker === debitMarker ? -1 : 1;
  }
  switch (findMarkerSign(marker)) {
    case -1:
      return writtenSign === usualDebitSign ? -1 : 1;
    case 1:
      return writtenSign === usualCreditSign ? 1 : -1;
    default:
      return undefined;
  }
}

function readSingleAmount(
  cells: Cells,
  format: CellFormat,
): number | CellError {
  const cell = getCell(cells, format.columns.amount);
  const amount = parseAmountCell(cell, format);
  if ('code' in amount) {
    return amount;
  }
  const marker = getCell(cells, format.columns.marker);
  const sign =
    marker === ''
      ? (amount.sign ?? format.defaultSign)
      : getMarkedSign(marker, amount.sign ?? 1, format);
  return sign
    ? sign * amount.magnitudeMinor
    : {code: 'unknownMarker', value: marker || cell};
}

/** Returns the value of a debit or credit cell, which is negative for a reversal. */
function readSideAmount(
  cell: string,
  usualSign: Sign,
  format: CellFormat,
): number | CellError {
  const amount = parseOptionalAmount(cell, format);
  if ('code' in amount) {
    return amount;
  }
  const amountMinor = amount.magnitudeMinor * (amount.sign ?? 1) * usualSign;
  return amountMinor < 0 && format.isOwnFormat
    ? {code: 'negativeAmount', value: cell}
    : amountMinor;
}

function readDebitAndCredit(
  cells: Cells,
  format: CellFormat,
): number | CellError {
  const debitCell = getCell(cells, format.columns.debit);
  const creditCell = getCell(cells, format.columns.credit);
  const debit = readSideAmount(debitCell, format.usualDebitSign, format);
  const credit = readSideAmount(creditCell, format.usualCreditSign, format);
  if (typeof debit !== 'number') {
    return debit;
  }
  if (typeof credit !== 'number') {
    return credit;
  }
  return debit !== 0 && credit !== 0
    ? {code: 'twoAmounts', value: `${debitCell} / ${creditCell}`}
    : credit - debit;
}

/** Returns a valid, nonzero amount in minor units, which is negative for money out. */
export function readSignedAmount(
  cells: Cells,
  format: CellFormat,
): number | CellError {
  const {columns, currency, isSignFlipped} = format;
  const value = [columns.amount, columns.debit, columns.credit]
    .map(index => getCell(cells, index))
    .find(cell => !isBlankAmount(cell));
  if (value === undefined) {
    return {code: 'missingAmount', value: ''};
  }
  const amount =
    columns.amount === undefined
      ? readDebitAndCredit(cells, format)
      : readSingleAmount(cells, format);
  if (typeof amount !== 'number') {
    return amount;
  }
  const fee = parseOptionalAmount(getCell(cells, columns.fee), format);
  if ('code' in fee) {
    return fee;
  }
  const netMinor = (isSignFlipped ? -amount : amount) - fee.magnitudeMinor;
  if (validateAmount('amountMinor', Math.abs(netMinor), currency.code)) {
    return {code: netMinor === 0 ? 'zeroAmount' : 'amountTooLarge', value};
  }
  return netMinor;
}
