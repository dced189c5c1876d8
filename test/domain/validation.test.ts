import {validateEntry, validateLedger} from '../../src/domain/validation';
import {buildEntry} from '../support/testDevice';

const LEDGER = {
  name: 'Checking',
  currency: 'USD',
  openingBalanceMinor: 0,
  openingDate: '2027-01-01',
};

describe('validateEntry', () => {
  describe.each([
    ['reference', 20],
    ['description', 120],
    ['category', 40],
    ['memo', 500],
  ])('%s', (field, maxLength) => {
    test(`accepts ${maxLength} code points`, () => {
      expect(
        validateEntry(buildEntry({[field]: '🎨'.repeat(maxLength)}), LEDGER),
      ).toEqual([]);
    });

    test(`rejects ${maxLength + 1} code points`, () => {
      expect(
        validateEntry(buildEntry({[field]: 'x'.repeat(maxLength + 1)}), LEDGER),
      ).toEqual([{code: 'tooLong', field, maxLength}]);
    });
  });

  describe.each([
    ['JPY', 999_999_999],
    ['USD', 99_999_999_999],
    ['KWD', 999_999_999_999],
  ])('in %s', (currency, maxAmountMinor) => {
    const ledger = {...LEDGER, currency};

    test(`accepts ${maxAmountMinor} minor units`, () => {
      expect(
        validateEntry(buildEntry({amountMinor: maxAmountMinor}), ledger),
      ).toEqual([]);
    });

    test('rejects one minor unit more', () => {
      expect(
        validateEntry(buildEntry({amountMinor: maxAmountMinor + 1}), ledger),
      ).toEqual([{code: 'amountTooLarge', field: 'amountMinor'}]);
    });
  });

  test.each([
    ['the opening date', '2027-01-01'],
    ['a future date', '2099-01-01'],
  ])('accepts %s', (_, date) => {
    expect(validateEntry(buildEntry({date}), LEDGER)).toEqual([]);
  });

  test.each([
    ['amountMinor', 0, 'zeroAmount'],
    ['amountMinor', -5, 'zeroAmount'],
    ['description', '  ', 'required'],
    ['date', '2027-02-30', 'invalidDate'],
    ['date', '2026-12-31', 'beforeOpeningDate'],
  ])('rejects the %s %j with %s', (field, value, code) => {
    expect(validateEntry(buildEntry({[field]: value}), LEDGER)).toMatchObject([
      {code, field},
    ]);
  });

  test('throws on a fraction of a minor unit', () => {
    expect(() => validateEntry(buildEntry({amountMinor: 2.5}), LEDGER)).toThrow(
      'amountMinor must be an integer, received 2.5',
    );
  });
});

describe('validateLedger', () => {
  test.each([
    ['name', 'x'.repeat(30)],
    ['openingBalanceMinor', -99_999_999_999],
  ])('accepts the %s %j', (field, value) => {
    expect(validateLedger({...LEDGER, [field]: value})).toEqual([]);
  });

  test.each([
    ['name', '', 'required'],
    ['name', 'x'.repeat(31), 'tooLong'],
    ['currency', 'XXX', 'unknownCurrency'],
    ['openingBalanceMinor', -100_000_000_000, 'amountTooLarge'],
    ['openingDate', '2027-00-10', 'invalidDate'],
  ])('rejects the %s %j with %s', (field, value, code) => {
    expect(validateLedger({...LEDGER, [field]: value})).toMatchObject([
      {code, field},
    ]);
  });
});
