import {previewCsvBytes} from '../../dev/csvSummary';
import {CSV_HEADER} from '../../src/domain/export/csvFormat';

export function previewCsv(text, {currency = 'USD', ...choices} = {}) {
  return previewCsvBytes(new Uint8Array(Buffer.from(text)), currency, choices);
}

/** Returns "date signedAmountMinor description" for each row. */
export function describeRows(rows) {
  return rows.map(
    ({fields, signedAmountMinor}) =>
      `${fields.date} ${signedAmountMinor} ${fields.description}`,
  );
}

export function buildBankCsv(...lines) {
  return ['Date,Description,Amount,Check Number', ...lines].join('\n');
}

export function buildOwnCsv(...lines) {
  return [CSV_HEADER, ...lines].join('\r\n');
}

export function listAmounts({rows}) {
  return rows.map(row => row.signedAmountMinor);
}
