import fc from 'fast-check';
import Papa from 'papaparse';
import {getCurrency} from '../../src/domain/currencies';
import {
  escapeFormulaText,
  serializeCsvRow,
  unescapeFormulaText,
} from '../../src/domain/export/csvFormat';
import {buildEntry} from '../support/testDevice';

function serializeRow(fields, currencyCode = 'USD') {
  return serializeCsvRow(
    buildEntry({runningBalanceMinor: 0, ...fields}),
    getCurrency(currencyCode),
  );
}

describe('serializeCsvRow', () => {
  test('writes the nine cells and a CRLF', () => {
    expect(
      serializeRow({
        reference: '1042',
        category: 'Rent',
        cleared: true,
        runningBalanceMinor: 123_456,
      }),
    ).toBe('2027-03-18,1042,Supplies,Rent,payment,10.00,,true,1234.56\r\n');
  });

  test.each([
    ['deposit', ',deposit,,10.00,'],
    ['withdrawal', ',withdrawal,10.00,,'],
    ['payment', ',payment,10.00,,'],
  ])('puts the amount of a %s in its column', (type, expectedCells) => {
    expect(serializeRow({type})).toContain(expectedCells);
  });

  test.each([
    ['JPY', ',1234567,'],
    ['INR', ',12345.67,'],
    ['KWD', ',1234.567,'],
  ])(
    'writes %s with its own decimals, and no grouping or symbol',
    (currencyCode, expectedCell) => {
      expect(serializeRow({amountMinor: 1_234_567}, currencyCode)).toContain(
        expectedCell,
      );
    },
  );

  test('writes a negative balance as a number, without an apostrophe', () => {
    expect(serializeRow({runningBalanceMinor: -1})).toContain(
      ',false,-0.01\r\n',
    );
  });

  test.each([
    ['a,b', '"a,b"'],
    ['12" pipe', '"12"" pipe"'],
    ['a\nb', '"a\nb"'],
    ['a\rb', '"a\rb"'],
  ])('quotes %j', (description, expectedCell) => {
    expect(serializeRow({description})).toContain(`,${expectedCell},`);
  });

  test.each(['reference', 'description', 'category'])(
    'keeps =HYPERLINK("x") in the %s as text',
    field => {
      expect(serializeRow({[field]: '=HYPERLINK("x")'})).toContain(
        `,"'=HYPERLINK(""x"")",`,
      );
    },
  );

  test('any description is read back unchanged by a CSV parser', () => {
    const descriptions = fc.string({
      unit: fc.constantFrom(...'=+-@\t\r\n\'",; a₹🎨'),
    });
    fc.assert(
      fc.property(descriptions, description => {
        const {data} = Papa.parse(serializeRow({description}), {
          delimiter: ',',
          newline: '\r\n',
        });
        expect(unescapeFormulaText(data[0][2])).toBe(description);
      }),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('escapeFormulaText', () => {
  test.each(['=1', '+1', '-1', '@a', '\ta', '\ra', "'a"])(
    'prefixes an apostrophe to %j',
    text => {
      expect(escapeFormulaText(text)).toBe(`'${text}`);
    },
  );

  test('leaves an operator inside the text alone', () => {
    expect(escapeFormulaText('a=b')).toBe('a=b');
  });
});

describe('unescapeFormulaText', () => {
  test('removes only one apostrophe', () => {
    expect(unescapeFormulaText("''=1")).toBe("'=1");
  });

  test('keeps an apostrophe before a letter', () => {
    expect(unescapeFormulaText("'Tis")).toBe("'Tis");
  });
});
