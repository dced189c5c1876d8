/** The app's own CSV format: RFC 4180 with CRLF line ends, in UTF-8 with a byte-order mark. */
import type {LedgerRow} from '../balances';
import type {Currency} from '../currencies';
import {formatDecimal} from '../money';

export const CSV_HEADER =
  'Date,Reference,Description,Category,Type,Payment,Deposit,Cleared,Balance';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/** Everything that precedes the first row. */
export const CSV_PREAMBLE = BYTE_ORDER_MARK + CSV_HEADER + LINE_END;

/** Includes the apostrophe itself, which makes the escape reversible. */
const FORMULA_START = /^[=+\-@\t\r']/;
const QUOTED_CHARACTER = /[",\r\n]/;

/** Prefixes an apostrophe to `text` that a spreadsheet would evaluate as a formula. */
export function escapeFormulaText(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Inverts `escapeFormulaText`. Keeps an apostrophe that it cannot have added, as in "'Tis". */
export function unescapeFormulaText(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text.slice(1))
    ? text.slice(1)
    : text;
}

function serializeTextCell(text: string): string {
  const escapedText = escapeFormulaText(text);
  return QUOTED_CHARACTER.test(escapedText)
    ? `"${escapedText.replaceAll('"', '""')}"`
    : escapedText;
}

/** Returns the record of `row` in the column order of CSV_HEADER, with its line end. */
export function serializeCsvRow(row: LedgerRow, currency: Currency): string {
  const amountText = formatDecimal(row.amountMinor, currency);
  const isDeposit = row.type === 'deposit';
  const cells = [
    row.date,
    serializeTextCell(row.reference),
    serializeTextCell(row.description),
    serializeTextCell(row.category),
    row.type,
    isDeposit ? '' : amountText,
    isDeposit ? amountText : '',
    String(row.cleared),
    formatDecimal(row.runningBalanceMinor, currency),
  ];
  return cells.join(',') + LINE_END;
}
