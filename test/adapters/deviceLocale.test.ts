import {getDeviceLocale} from '../../src/adapters/deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'DE',
  getCurrencies: () => ['EUR', 'USD'],
  getNumberFormatSettings: () => ({
    decimalSeparator: ',',
    groupingSeparator: '.',
  }),
}));

test('getDeviceLocale returns the region, its first currency and its separators', () => {
  expect(getDeviceLocale()).toEqual({
    regionCode: 'DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
    groupingSeparator: '.',
  });
});
