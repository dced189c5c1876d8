import {
  adaptAmountInput,
  findAmountInputError,
  getEnteredBalance,
  parseAmount,
} from '../../src/domain/amountInput';
import {getCurrency, listCurrencies} from '../../src/domain/currencies';
import {formatMoney} from '../../src/domain/money';
import {SEPARATORS} from './separators';

/** Returns the text that a field holds after each character of `keystrokes` is typed. */
function typeAmount(keystrokes, code, region) {
  return [...keystrokes].reduce((text, character) => {
    const errorCode = findAmountInputError(
      text,
      text + character,
      getCurrency(code),
      SEPARATORS[region],
    );
    return errorCode ? text : text + character;
  }, '');
}

describe.each(['US', 'DE'])('parseAmount on a %s device', region => {
  test.each([
    ['2.55', 'USD', 255],
    ['2,55', 'USD', 255],
    ['1234.5', 'INR', 123_450],
    ['.5', 'USD', 50],
    ['5,', 'USD', 500],
    ['0000000007', 'USD', 700],
    ['1,234.50', 'USD', 123_450],
    ['1.234,50', 'USD', 123_450],
    ['1,234,567', 'USD', 123_456_700],
    ['12,34,567.50', 'INR', 123_456_750],
    ['1\u202f234,50 €', 'EUR', 123_450],
    ['CHF 1’234.50', 'CHF', 123_450],
    ['$5.00 USD', 'USD', 500],
    ['１２３', 'JPY', 123],
    ['١٢٫٥', 'KWD', 12_500],
    ['0.125', 'KWD', 125],
    ['999999999.99', 'USD', 99_999_999_999],
  ])('reads "%s" in %s as %i', (input, code, amountMinor) => {
    expect(parseAmount(input, getCurrency(code), SEPARATORS[region])).toEqual({
      isValid: true,
      amountMinor,
    });
  });

  test.each([
    [' ', 'USD', 'empty'],
    ['-5', 'USD', 'negative'],
    ['−$5.00', 'USD', 'negative'],
    ['.', 'USD', 'malformed'],
    ['1e3', 'USD', 'malformed'],
    ['1.2.3', 'USD', 'malformed'],
    ['1,23.50', 'USD', 'malformed'],
    ['12 50', 'USD', 'malformed'],
    ['€5', 'USD', 'malformed'],
    ['12€50', 'EUR', 'malformed'],
    ['1234.567', 'INR', 'tooManyDecimals'],
    ['1,5', 'JPY', 'tooManyDecimals'],
    ['1000000000', 'USD', 'tooLarge'],
  ])('rejects "%s" in %s as %s', (input, code, errorCode) => {
    expect(parseAmount(input, getCurrency(code), SEPARATORS[region])).toEqual({
      isValid: false,
      errorCode,
    });
  });

  test('reads the displayed form of every currency', () => {
    const misreadCurrencies = listCurrencies('USD').filter(currency => {
      const text = formatMoney(123_456_789, currency, SEPARATORS[region]);
      return (
        parseAmount(text, currency, SEPARATORS[region]).amountMinor !==
        123_456_789
      );
    });

    expect(misreadCurrencies).toEqual([]);
  });
});

test.each([
  ['1,234', 'USD', 'US', {errorCode: 'ambiguous'}],
  ['1.234', 'USD', 'US', {errorCode: 'tooManyDecimals'}],
  ['1.234', 'EUR', 'DE', {errorCode: 'ambiguous'}],
  ['1,234', 'EUR', 'DE', {errorCode: 'tooManyDecimals'}],
  ['1,234', 'KWD', 'US', {errorCode: 'ambiguous'}],
  ['1,234', 'KWD', 'DE', {amountMinor: 1234}],
  ['1,234', 'JPY', 'US', {amountMinor: 1234}],
  ['1.234', 'JPY', 'DE', {amountMinor: 1234}],
])(
  'parseAmount of "%s" in %s on a %s device gives %j',
  (input, code, region, expectedResult) => {
    expect(
      parseAmount(input, getCurrency(code), SEPARATORS[region]),
    ).toMatchObject(expectedResult);
  },
);

describe('findAmountInputError', () => {
  test.each([
    ['1,234,567.50', 'USD', 'US'],
    ['1.234.567,50', 'EUR', 'DE'],
    ['12,34,567.50', 'INR', 'US'],
    ['1,234', 'JPY', 'US'],
    ['12.345.678', 'JPY', 'DE'],
  ])(
    'accepts each keystroke of "%s" in %s on a %s device',
    (keystrokes, code, region) => {
      expect(typeAmount(keystrokes, code, region)).toBe(keystrokes);
    },
  );

  test.each([
    ['a third decimal', '1.234', 'INR', 'US', '1.23'],
    ['a third decimal after a comma', '1,234', 'EUR', 'DE', '1,23'],
    ['a fourth decimal in KWD', '1.2345', 'KWD', 'US', '1.234'],
    ['a decimal in JPY', '1.5', 'JPY', 'US', '1.'],
    ['a tenth integer digit', '1234567890', 'USD', 'US', '123456789'],
    ['a minus sign', '-5', 'USD', 'US', '5'],
    ['a letter', '5x', 'USD', 'US', '5'],
  ])('refuses %s', (_, keystrokes, code, region, expectedText) => {
    expect(typeAmount(keystrokes, code, region)).toBe(expectedText);
  });

  test('accepts a deletion that leaves too many digits', () => {
    expect(
      findAmountInputError(
        '123456789.12',
        '12345678912',
        getCurrency('USD'),
        SEPARATORS.US,
      ),
    ).toBeUndefined();
  });
});

test.each([
  ['12.50', false, 1250],
  ['12.50', true, -1250],
  ['0', true, 0],
])(
  'getEnteredBalance of "%s" with isOverdrawn %s is %i',
  (input, isOverdrawn, expectedBalanceMinor) => {
    expect(getEnteredBalance(input, isOverdrawn, 'USD', SEPARATORS.US)).toBe(
      expectedBalanceMinor,
    );
  },
);

test.each([
  ['100.00', 'USD', 'JPY', '100'],
  ['100', 'JPY', 'USD', '100.00'],
  ['100.50', 'USD', 'KWD', '100.500'],
  ['100.50', 'USD', 'JPY', '100.5'],
  ['1,234', 'USD', 'EUR', '1,234'],
])(
  'adaptAmountInput keeps the face value of "%s" from %s to %s',
  (input, fromCode, toCode, expectedText) => {
    expect(
      adaptAmountInput(
        input,
        getCurrency(fromCode),
        getCurrency(toCode),
        SEPARATORS.US,
      ),
    ).toBe(expectedText);
  },
);
