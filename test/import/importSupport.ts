import {previewCsvBytes} from '../../dev/csvSummary';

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
