/** Prints what the import preview reads from a CSV file. See docs/import.md. */
import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {isCurrencyCode} from '../src/domain/currencies';
import {
  CSV_ENCODINGS,
  CsvRefusalError,
  DATE_ORDERS,
  DECIMAL_MARKS,
} from '../src/domain/import/importModel';
import {createI18n} from '../src/i18n/createI18n';
import {describeQuestion, describeRefusal} from '../src/i18n/importMessages';
import {previewCsvBytes, summarizePreview} from './csvSummary';

const USAGE =
  'Usage: npm run -s inspect:csv -- FILE --currency CODE [--date-order DMY|MDY|YMD] [--encoding NAME] [--decimal-mark .|,] [--debit-marker TEXT] [--flip-signs]';

const {t} = createI18n({decimalSeparator: '.', groupingSeparator: ','});

function parseChoice<Choice extends string>(
  optionName: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice | undefined {
  const choice = choices.find(
    candidate => candidate.toLowerCase() === value?.toLowerCase(),
  );
  if (value !== undefined && choice === undefined) {
    throw new RangeError(
      `--${optionName} must be one of ${choices.join(' ')}, received "${value}"`,
    );
  }
  return choice;
}

async function inspectCsv() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      currency: {type: 'string'},
      'date-order': {type: 'string'},
      encoding: {type: 'string'},
      'decimal-mark': {type: 'string'},
      'debit-marker': {type: 'string'},
      'flip-signs': {type: 'boolean'},
    },
  });
  const [filePath] = positionals;
  const currencyCode = values.currency?.toUpperCase();
  if (filePath === undefined || positionals.length > 1 || !currencyCode) {
    throw new Error(USAGE);
  }
  if (!isCurrencyCode(currencyCode)) {
    throw new RangeError(
      `--currency must be an ISO 4217 code, received "${currencyCode}"`,
    );
  }
  // npm runs scripts in the project root, and passes the caller's directory in INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', filePath));
  const preview = await previewCsvBytes(bytes, currencyCode, {
    dateOrder: parseChoice('date-order', values['date-order'], DATE_ORDERS),
    encoding: parseChoice('encoding', values.encoding, CSV_ENCODINGS),
    decimalMark: parseChoice(
      'decimal-mark',
      values['decimal-mark'],
      DECIMAL_MARKS,
    ),
    debitMarker: values['debit-marker'],
    isSignFlipped: values['flip-signs'],
  });
  if (preview.question) {
    const {title, message} = describeQuestion(t, preview.question);
    throw new Error(`${title}\n${message}`);
  }
  console.log(JSON.stringify(summarizePreview(preview), null, 2));
}

inspectCsv().catch((error: Error) => {
  console.error(
    error instanceof CsvRefusalError
      ? describeRefusal(t, error.code)
      : error.message,
  );
  process.exitCode = 1;
});
