/** Decides how a file writes its dates, numbers and signs, from the evidence of all its rows. */
import type {Currency} from '../currencies';
import {
  findCurrencyCode,
  isNonzeroAmount,
  splitAmount,
  type NumberFormat,
} from './amountCells';
import {findMarkerSign, isUnknownMarkerPair} from './cellWords';
import {splitDate, type DateParts} from './dateCells';
import {listPossibleDateOrders} from './dateOrder';
import {
  combineMarkCounts,
  countDecimalMark,
  createMarkCounts,
  detectDecimalMark,
  type DecimalMarkCounts,
} from './decimalMark';
import {
  getCell,
  type Cells,
  type ColumnMapping,
  type DateOrder,
  type FormatChoices,
  type Sign,
} from './importModel';

const NUMBER_ROLES = ['amount', 'debit', 'credit', 'balance'] as const;

export type ImportQuestion =
  | {kind: 'encoding'; lineNumber: number; example: string}
  | {kind: 'missingColumn'; role: 'date' | 'amount'}
  | {kind: 'columns'}
  | {kind: 'dateOrder'; example: string; orders: DateOrder[]}
  | {kind: 'decimalMark'; example: string}
  | {kind: 'debitMarker'; markers: string[]};

export interface CellFormat extends NumberFormat {
  columns: ColumnMapping;
  isOwnFormat: boolean;
  dateOrder: DateOrder;
  debitMarker: string | undefined;
  isSignFlipped: boolean;
  /** The sign of an amount that has neither a sign nor a marker. Undefined when both markers occur in the file. */
  defaultSign: Sign | undefined;
  /** The sign with which most debits are written. A debit with the other sign is a reversal. */
  usualDebitSign: Sign;
  usualCreditSign: Sign;
  /** The distinct currencies that the rows state. */
  currencyCodes: string[];
}

const createSignCounts = () => ({plus: 0, minus: 0, unsigned: 0});

interface FormatEvidence {
  /** The distinct dates whose spelling leaves their order open. */
  openDates: Map<string, DateParts & {cell: string}>;
  /** The order of the other dates, such as 2025-03-04. */
  statedDateOrder?: DateOrder;
  decimalMarks: Record<'amount' | 'balance', DecimalMarkCounts>;
  signs: Record<
    (typeof NUMBER_ROLES)[number],
    ReturnType<typeof createSignCounts>
  >;
  markers: Set<string>;
  currencyCodes: Set<string>;
}

export function createEvidence(): FormatEvidence {
  return {
    openDates: new Map(),
    decimalMarks: {amount: createMarkCounts(), balance: createMarkCounts()},
    signs: {
      amount: createSignCounts(),
      debit: createSignCounts(),
      credit: createSignCounts(),
      balance: createSignCounts(),
    },
    markers: new Set(),
    currencyCodes: new Set(),
  };
}

/** Returns the currency that a record states in its currency column or beside its amount, or ''. */
export function readCurrencyCode(cells: Cells, columns: ColumnMapping): string {
  const amountText =
    getCell(cells, columns.amount ?? columns.debit) +
    getCell(cells, columns.credit);
  return (
    getCell(cells, columns.currency) || (findCurrencyCode(amountText) ?? '')
  );
}

/** An amount with a known marker counts as a debit or a credit. */
function getAmountRole(marker: string): 'amount' | 'debit' | 'credit' {
  const markerSign = marker === '' ? undefined : findMarkerSign(marker);
  if (markerSign === undefined) {
    return 'amount';
  }
  return markerSign === 1 ? 'credit' : 'debit';
}

/** Adds one record to `evidence`. Where there is a date column, a record without a date adds nothing. */
export function collectEvidence(
  evidence: FormatEvidence,
  cells: Cells,
  columns: ColumnMapping,
): void {
  const dateCell = getCell(cells, columns.date);
  const date = splitDate(dateCell);
  if (!date && columns.date !== undefined) {
    return;
  }
  evidence.statedDateOrder ??= date?.order;
  if (date && !date.order) {
    evidence.openDates.set(date.numbers.join(), {...date, cell: dateCell});
  }
  const marker = getCell(cells, columns.marker);
  for (const role of NUMBER_ROLES) {
    const amount = splitAmount(getCell(cells, columns[role]));
    if (amount) {
      countDecimalMark(
        evidence.decimalMarks[role === 'balance' ? role : 'amount'],
        amount.numberText,
      );
    }
    if (amount && isNonzeroAmount(amount.numberText)) {
      const statedSign = amount.sign === 1 ? 'plus' : 'minus';
      const signRole = role === 'amount' ? getAmountRole(marker) : role;
      evidence.signs[signRole][amount.sign ? statedSign : 'unsigned'] += 1;
    }
  }
  evidence.markers.add(marker);
  evidence.currencyCodes.add(readCurrencyCode(cells, columns));
}

/** A file that marks only its credits, with "CR" or "+", leaves its debits unmarked. */
function findDefaultSign({signs, markers}: FormatEvidence): Sign | undefined {
  const markerSigns = [...markers].map(findMarkerSign);
  if (markerSigns.includes(1)) {
    return markerSigns.includes(-1) ? undefined : -1;
  }
  return signs.amount.plus > 0 && signs.amount.minus === 0 ? -1 : 1;
}

interface FormatRequest extends FormatChoices {
  columns: ColumnMapping;
  currency: Currency;
  isOwnFormat: boolean;
}

/** `format` is provisional while there are `questions`. */
export function resolveCellFormat(
  evidence: FormatEvidence,
  request: FormatRequest,
): {format: CellFormat; questions: ImportQuestion[]} {
  const {columns, currency, isOwnFormat, debitMarker} = request;
  const questions: ImportQuestion[] = [];

  const openDates = [...evidence.openDates.values()];
  const knownOrder =
    openDates.length > 0 ? request.dateOrder : evidence.statedDateOrder;
  const orders = knownOrder ? [knownOrder] : listPossibleDateOrders(openDates);
  if (orders.length > 1) {
    const example =
      openDates.find(
        ({numbers}) => Number(numbers[0]) !== Number(numbers[1]),
      ) ?? openDates[0];
    questions.push({kind: 'dateOrder', example: example?.cell ?? '', orders});
  }

  const markCounts = combineMarkCounts(
    evidence.decimalMarks.amount,
    evidence.decimalMarks.balance,
  );
  const decimalMark =
    request.decimalMark ?? detectDecimalMark(markCounts, currency, isOwnFormat);
  if (!decimalMark) {
    questions.push({
      kind: 'decimalMark',
      example: markCounts.ambiguousText ?? '',
    });
  }

  const markers = [...evidence.markers].filter(Boolean);
  if (
    isUnknownMarkerPair(markers) &&
    columns.amount !== undefined &&
    !debitMarker
  ) {
    questions.push({kind: 'debitMarker', markers});
  }

  const getUsualSign = (role: 'debit' | 'credit') => {
    const {plus, minus, unsigned} = evidence.signs[role];
    return minus > plus + unsigned ? -1 : 1;
  };
  const format: CellFormat = {
    columns,
    currency,
    isOwnFormat,
    debitMarker,
    dateOrder: orders[0] ?? 'DMY',
    decimalMark: decimalMark ?? '.',
    isSignFlipped: request.isSignFlipped ?? false,
    defaultSign: findDefaultSign(evidence),
    usualDebitSign: getUsualSign('debit'),
    usualCreditSign: isOwnFormat ? 1 : getUsualSign('credit'),
    currencyCodes: [...evidence.currencyCodes].filter(Boolean),
  };
  return {format, questions};
}
