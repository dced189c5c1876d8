export const ledgerSettings = {
  title: 'Ledger settings',
  name: 'Name',
  currency: 'Currency',
  openingBalance: 'Opening balance',
  openingDate: 'Opening date',
  changeCurrency: {
    title: 'Change to {{currency}}?',
    message: 'Amounts are not converted: {{before}} becomes {{after}}.',
    confirm: 'Change currency',
  },
  clear: {
    action: 'Clear all entries',
    title: 'Clear all entries?',
    message: 'This deletes {{entries}} from “{{name}}”. It can’t be undone.',
    confirm: 'Clear entries',
  },
  delete: {
    action: 'Delete ledger',
    title: 'Delete “{{name}}”?',
    message: 'This deletes the ledger and its {{entries}}. It can’t be undone.',
    confirm: 'Delete',
  },
};
