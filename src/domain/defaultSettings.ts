import {isCurrencyCode} from './currencies';
import type {DateFormat} from './dates';
import type {DeviceLocale} from './locale';
import type {Settings} from './model';

const MONTH_FIRST_REGIONS = 'AS CA FM GU MH MP PH PR PW UM US VI'.split(' ');
const YEAR_FIRST_REGIONS = 'CN HU JP KP KR LT MN SE TW'.split(' ');

function getRegionDateFormat(regionCode: string): DateFormat {
  if (MONTH_FIRST_REGIONS.includes(regionCode)) {
    return 'MMM D, YYYY';
  }
  return YEAR_FIRST_REGIONS.includes(regionCode) ? 'YYYY-MM-DD' : 'D MMM YYYY';
}

export function getDefaultSettings({
  currencyCode,
  regionCode,
}: DeviceLocale): Settings {
  return {
    defaultCurrency: isCurrencyCode(currencyCode) ? currencyCode : 'USD',
    dateFormat: getRegionDateFormat(regionCode),
    theme: 'system',
    sortFilesBy: 'modified',
    exportFormat: 'pdf',
  };
}
