import {
  getCountry,
  getCurrencies,
  getNumberFormatSettings,
} from 'react-native-localize';
import type {DeviceLocale} from '../domain/locale';

export function getDeviceLocale(): DeviceLocale {
  const [currencyCode = 'USD'] = getCurrencies();
  return {regionCode: getCountry(), currencyCode, ...getNumberFormatSettings()};
}
