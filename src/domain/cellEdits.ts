/** Converts between an entry and the text of its editable grid cells. */
import {parseAmount, type AmountErrorCode} from './amountInput';
import type {Currency} from './currencies';
import type {NumberSeparators} from './locale';
import type {EntryFields, EntryType} from './model';
import {formatDecimal} from './money';
import type {RuleViolation} from './ruleViolation';
import {normalizeText} from './text';
import {validateAmount, validateEntryText} from './validation';

type AmountColumn = 'payment' | 'deposit';
export type EditableColumn =
  'reference' | 'description' | 'category' | AmountColumn;

export type CellParseResult =
  | {status: 'unchanged'}
  | {status: 'changed'; changes: Partial<EntryFields>}
  | {status: 'invalidAmount'; errorCode: AmountErrorCode}
  | {status: 'violation'; violation: RuleViolation};

export function isAmountColumn(column: EditableColumn): column is AmountColumn {
  return column === 'payment' || column === 'deposit';
}

/** Withdrawals share the payment column. */
export function getAmountColumn(type: EntryType): AmountColumn {
  return type === 'deposit' ? 'deposit' : 'payment';
}

/** Returns the cell that the Next key moves to, or undefined after the amount. */
export function getNextColumn(
  entry: EntryFields,
  column: EditableColumn,
): EditableColumn | undefined {
  if (isAmountColumn(column)) {
    return undefined;
  }
  return (
    {
      reference: 'description',
      description: 'category',
      category: getAmountColumn(entry.type),
    } as const
  )[column];
}

export function formatCellInput(
  entry: EntryFields,
  column: EditableColumn,
  currency: Currency,
  {decimalSeparator}: NumberSeparators,
): string {
  if (!isAmountColumn(column)) {
    return entry[column];
  }
  return column === getAmountColumn(entry.type)
    ? formatDecimal(entry.amountMinor, currency, decimalSeparator)
    : '';
}

function toParseResult(
  changes: Partial<EntryFields>,
  violation: RuleViolation | undefined,
): CellParseResult {
  return violation
    ? {status: 'violation', violation}
    : {status: 'changed', changes};
}

/** An amount typed in the other amount column moves the amount there and changes the type. */
export function parseCellInput(
  entry: EntryFields,
  column: EditableColumn,
  input: string,
  currency: Currency,
  separators: NumberSeparators,
): CellParseResult {
  const text = normalizeText(input);
  if (text === formatCellInput(entry, column, currency, separators)) {
    return {status: 'unchanged'};
  }
  if (!isAmountColumn(column)) {
    return toParseResult({[column]: text}, validateEntryText(column, text));
  }
  const amount = parseAmount(text, currency, separators);
  if (!amount.isValid) {
    return {status: 'invalidAmount', errorCode: amount.errorCode};
  }
  const {amountMinor} = amount;
  const type = column === getAmountColumn(entry.type) ? entry.type : column;
  if (type === entry.type && amountMinor === entry.amountMinor) {
    return {status: 'unchanged'};
  }
  return toParseResult(
    {type, amountMinor},
    validateAmount('amountMinor', amountMinor, currency.code),
  );
}
