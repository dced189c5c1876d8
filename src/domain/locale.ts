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
