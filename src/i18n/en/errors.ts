export const errors = {
  saveFailed: "Couldn't save — free some space",
  amount: {
    empty: 'Enter an amount',
    malformed: 'Enter a number, such as {{example}}',
    negative: 'Enter the amount without a minus sign',
    ambiguous: 'That could be read two ways. Enter it like {{example}}',
    tooManyDecimals_zero: '{{code}} has no decimals',
    tooManyDecimals_other: '{{code}} has only {{count}} decimals',
    tooLarge: 'The most you can enter is {{maximum}}',
  },
  required: {
    description: 'Enter a payee or description',
    name: 'Enter a name',
    amount: 'Enter an amount',
  },
  rule: {
    invalidDate: 'Choose a valid date',
    zeroAmount: 'Enter an amount above zero',
    amountTooLarge: 'That amount is too large',
    tooLong: 'Use {{maxLength}} characters or fewer',
    duplicateFileName: 'A file with this name already exists',
    beforeOpeningDate:
      '{{ledgerName}} opens on {{date}}. An entry can’t be earlier.',
    afterFirstEntry:
      'The first entry is on {{date}}. The opening date can’t be later.',
    unknownCurrency: 'Choose a currency from the list',
    currencyNeedsEmptyLedger: 'Clear entries first',
    transferTypeFixed: 'A transfer can’t change direction',
    ledgerLimit: 'A file holds up to 5 ledgers',
    lastLedger: 'A file needs at least one ledger',
    ledgerTotalLimit:
      'This ledger’s amounts add up to more than it can hold. Start a new ledger.',
    undoUnavailable: 'That can no longer be undone',
  },
};
