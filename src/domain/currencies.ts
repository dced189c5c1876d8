import {CURRENCY_TABLE} from './currencyTable';

export interface Currency {
  code: string;
  symbol: string;
  minorDigits: number;
}

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP', 'INR'];

const currenciesByCode = new Map<string, Currency>(
  Object.entries(CURRENCY_TABLE).map(([code, fields]) => [
    code,
    {code, ...fields},
  ]),
);

export function isCurrencyCode(code: string): boolean {
  return currenciesByCode.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = currenciesByCode.get(code);
  if (!currency) {
    throw new RangeError(
      `code must be in the bundled currency table, received "${code}"`,
    );
  }
  return currency;
}

/** Lists the device's currency, then the common ones, then the rest by code. */
export function listCurrencies(deviceCurrencyCode: string): Currency[] {
  const codes = new Set([
    deviceCurrencyCode,
    ...COMMON_CURRENCY_CODES,
    ...currenciesByCode.keys(),
  ]);
  return [...codes].filter(isCurrencyCode).map(getCurrency);
}
