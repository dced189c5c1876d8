/** Model-written files with invented payees, in the shapes of bank and card downloads. */
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {previewCsvBytes, summarizePreview} from '../../dev/csvSummary';
import expectedResults from '../fixtures/csv/expected.json';
import {NORTH_AMERICAN_FILES} from './bankFiles/northAmerica';
import {NORTHERN_AND_EASTERN_EUROPEAN_FILES} from './bankFiles/northernAndEasternEurope';
import {OTHER_REGION_FILES} from './bankFiles/otherRegions';
import {PAYMENT_APP_FILES} from './bankFiles/paymentApps';
import {WESTERN_EUROPEAN_FILES} from './bankFiles/westernEurope';
import {describeRows, previewCsv} from './importSupport';

test.each(Object.entries(expectedResults))(
  'reads the fixture %s',
  async (
    fileName,
    {currency, encoding, dateOrder, formatDescription, ...expectedSummary},
  ) => {
    const bytes = readFileSync(join(__dirname, '../fixtures/csv', fileName));

    const preview = await previewCsvBytes(new Uint8Array(bytes), currency, {
      encoding,
      dateOrder,
    });

    expect(preview.question).toBeUndefined();
    expect(summarizePreview(preview)).toEqual(expectedSummary);
  },
);

test.each([
  ...NORTH_AMERICAN_FILES,
  ...WESTERN_EUROPEAN_FILES,
  ...NORTHERN_AND_EASTERN_EUROPEAN_FILES,
  ...OTHER_REGION_FILES,
  ...PAYMENT_APP_FILES,
])(
  'reads $title',
  async ({
    text,
    currency,
    rows,
    openingBalanceMinor,
    errorLineNumbers = [],
  }) => {
    const preview = await previewCsv(text, {currency});

    expect({
      question: preview.question,
      rows: describeRows(preview.rows),
      openingBalanceMinor: preview.balances.openingBalanceMinor,
      mismatchCount: preview.balances.mismatches.length,
      errorLineNumbers: preview.errors.map(error => error.lineNumber),
    }).toEqual({
      question: undefined,
      rows,
      openingBalanceMinor,
      mismatchCount: 0,
      errorLineNumbers,
    });
  },
);
