/** The number separators of a device, by region. */
export const SEPARATORS = {
  US: {decimalSeparator: '.', groupingSeparator: ','},
  DE: {decimalSeparator: ',', groupingSeparator: '.'},
};
