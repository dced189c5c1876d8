export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

export interface DeviceLocale extends NumberSeparators {
  /** ISO 3166-1 alpha-2. */
  regionCode: string;
  /** ISO 4217; may be missing from the bundled currency table. */
  currencyCode: string;
}

/** From Unicode CLDR's week data. */
const SUNDAY_FIRST_REGIONS = (
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ ' +
  'NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'
).split(' ');

/** Returns 0 for Sunday or 1 for Monday. */
export function getFirstWeekday(regionCode: string): number {
  return SUNDAY_FIRST_REGIONS.includes(regionCode) ? 0 : 1;
}
