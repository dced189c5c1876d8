export const settings = {
  title: 'Settings',
  privacy: {
    title: 'Data stays on this device',
    message:
      'No account, no tracking. Counterfoil sends nothing by itself, though an iPhone’s or iPad’s own backup may include your files. Removing the app erases them, so back them up.',
  },
  preferences: 'Preferences',
  defaultCurrency: 'Default currency',
  dateFormat: 'Date format',
  dateOrder: {
    'MMM D, YYYY': 'Month name, day, year',
    'D MMM YYYY': 'Day, month name, year',
    'MM/DD/YYYY': 'Month, day, year',
    'DD/MM/YYYY': 'Day, month, year',
    'YYYY-MM-DD': 'Year, month, day',
  },
  theme: {title: 'Theme', system: 'System', light: 'Light', dark: 'Dark'},
  version: 'Counterfoil {{version}}',
};
