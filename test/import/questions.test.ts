import * as samples from '../../dev/samples/csvSamples';
import {
  buildBankCsv,
  describeRows,
  listAmounts,
  previewCsv,
} from './importSupport';

describe('date order', () => {
  test('is asked when every date is valid both ways', async () => {
    const {question} = await previewCsv(samples.AMBIGUOUS_DATES);

    expect(question).toEqual({
      kind: 'dateOrder',
      example: '02/03/2027',
      orders: ['DMY', 'MDY'],
    });
  });

  test('is not asked when both orders give the same dates', async () => {
    const {question} = await previewCsv(buildBankCsv('05/05/2025,Fare,-2.90'));

    expect(question).toBeUndefined();
  });

  test('follows from one late row for the whole file', async () => {
    const lines = Array(3000).fill('01/02/2025,Fare,-2.90');

    const {rows} = await previewCsv(
      buildBankCsv(...lines, '01/13/2025,Fare,-2.90'),
    );

    expect(rows[0].fields.date).toBe('2025-01-02');
  });

  test('does not become year-first because of one impossible date', async () => {
    const {errors} = await previewCsv(
      buildBankCsv(
        '14/02/25,Fare,-2.90',
        '20/02/25,Fare,-2.90',
        '30/02/25,Fare,-2.90',
      ),
    );

    expect(errors).toEqual([
      {code: 'invalidDate', value: '30/02/25', lineNumber: 4},
    ]);
  });
});

describe('decimal mark', () => {
  test('-3.000 is three thousand beside -4,70', async () => {
    const preview = await previewCsv(
      '2025-03-03;Tax;-3.000\n2025-03-04;Bread;-4,70',
    );

    expect(listAmounts(preview)).toEqual([-300_000, -470]);
  });

  test('-3.000 is three thousand beside -45', async () => {
    const preview = await previewCsv(
      '2025-03-03;Tax;-3.000\n2025-03-04;Books;-45',
    );

    expect(listAmounts(preview)).toEqual([-300_000, -4500]);
  });

  test.each(['USD', 'KWD'])(
    'is asked in %s when every amount reads both ways',
    async currency => {
      const {question} = await previewCsv(samples.AMBIGUOUS_AMOUNTS, {
        currency,
      });

      expect(question).toEqual({kind: 'decimalMark', example: '3.000'});
    },
  );
});

describe('encoding', () => {
  test('is asked with the first garbled cell', async () => {
    const {question} = await previewCsv(
      Buffer.from(buildBankCsv('2025-03-04,Café,-4.70'), 'latin1'),
    );

    expect(question).toEqual({
      kind: 'encoding',
      lineNumber: 2,
      example: 'Caf\ufffd',
    });
  });

  test('is asked when garbled symbols hide every amount', async () => {
    const {question} = await previewCsv(
      Buffer.from('2025-03-04,Tea,-£4.70', 'latin1'),
    );

    expect(question.kind).toBe('encoding');
  });

  test('can be Shift JIS', async () => {
    const bytes = Buffer.from('2025/03/04,\x83\x70\x83\x93,-300', 'latin1');

    const {rows} = await previewCsv(bytes, {
      currency: 'JPY',
      encoding: 'shift_jis',
    });

    expect(describeRows(rows)).toEqual(['2025-03-04 -300 パン']);
  });
});

describe('signs', () => {
  test('two unnamed amount columns need confirmation without a balance', async () => {
    const {question} = await previewCsv(samples.UNNAMED_COLUMNS);

    expect(question).toEqual({kind: 'columns'});
  });

  test('two unknown markers are asked about', async () => {
    const {question} = await previewCsv(samples.UNKNOWN_MARKERS);

    expect(question).toEqual({
      kind: 'debitMarker',
      markers: ['Välja', 'Sisse'],
    });
  });

  test('the chosen marker means money out', async () => {
    const preview = await previewCsv(samples.UNKNOWN_MARKERS, {
      debitMarker: 'Välja',
    });

    expect(listAmounts(preview)).toEqual([-470, 85_000, -2390]);
  });

  test('a falling balance shows that unsigned amounts are payments', async () => {
    const preview = await previewCsv(
      '2025-03-03,Tea,4.00,,96.00\n2025-03-04,Books,20.00,,76.00\n2025-03-05,Fare,3.00,,73.00',
    );

    expect(listAmounts(preview)).toEqual([-400, -2000, -300]);
  });

  test('unsigned amounts need confirmation when the balance moves both ways', async () => {
    const {question} = await previewCsv(
      '2025-03-03,Tea,2.00,98.00\n2025-03-04,Pay,10.00,108.00\n2025-03-05,Fare,3.00,105.00\n2025-03-06,Tea,4.00,101.00',
    );

    expect(question).toEqual({kind: 'columns'});
  });

  test('a negative debit among positive ones is a reversal', async () => {
    const preview = await previewCsv(
      'Date,Description,Debit,Credit\n2025-03-03,Tea,4.00,\n2025-03-04,Fee,2.00,\n2025-03-05,Fee reversed,-2.00,',
    );

    expect(listAmounts(preview)).toEqual([-400, -200, 200]);
  });
});

test('a table without an amount column asks for one', async () => {
  const {question} = await previewCsv(
    'Date,Description,Amount\n2025-03-04,Tea,four',
  );

  expect(question).toEqual({kind: 'missingColumn', role: 'amount'});
});

test.each([
  ['empty', '\ufeff\r\n,,\r\n'],
  ['binary', 'PK\x03\x04\x14\0\0\0\x08\0'],
  ['binary', '%PDF-1.7'],
  ['unrelated', 'Name,E-mail\nOdalys,odalys@example.com'],
  ['noRows', buildBankCsv()],
  ['lineTooLong', '{"amount":1},'.repeat(10_000)],
])('a file is refused as %s', async (code, text) => {
  await expect(previewCsv(text)).rejects.toMatchObject({code});
});

test('a file of 200,001 rows is refused', async () => {
  const text = buildBankCsv('2025-03-04,Fare,-2.90\n'.repeat(200_001));

  await expect(previewCsv(text)).rejects.toMatchObject({code: 'tooManyRows'});
});
