export const reconcile = {
  title: 'Reconcile {{name}}',
  statement: 'Statement',
  statementDate: 'Statement date',
  statementBalance: 'Statement balance',
  editStatement: '{{label}}, edit',
  showEntries: 'Continue',
  cleared: 'Cleared',
  difference: 'Difference',
  noAmount: '—',
  listTitle: 'Not cleared yet',
  addEntry: 'Add a missing entry',
  savedAfterStatement: 'Saved, but dated after this statement',
  finishLater: 'Finish later',
  done: 'Done',
  empty: {
    title: 'Nothing left to tick',
    message: 'No entry up to the statement date is waiting to clear.',
  },
  status: {
    noBalance:
      'Enter the closing balance from your statement, then tick each entry on it.',
    beforeOpeningDate:
      'This ledger opens on {{date, nonBreaking}}. Choose a statement from that day on.',
    finishedTitle: 'Reconciled',
    finished: 'Your ledger agrees with the bank on {{date, nonBreaking}}.',
    notCleared:
      '{{description}} on {{date, nonBreaking}} matches the difference.',
    clearedByMistake:
      '{{description}} on {{date, nonBreaking}} may be ticked by mistake.',
    shouldBeDeposit:
      '{{description}} on {{date, nonBreaking}} may be money in, not money out.',
    shouldBePayment:
      '{{description}} on {{date, nonBreaking}} may be money out, not money in.',
    reversedTransfer:
      '{{description}} on {{date, nonBreaking}} may go the wrong way. If so, delete it and enter it again.',
    missing: {
      payment: 'Still off after ticking? A fee or payment may be missing.',
      deposit: 'Still off after ticking? A deposit or interest may be missing.',
    },
  },
  action: {
    notCleared: 'Mark cleared',
    clearedByMistake: 'Untick',
    shouldBeDeposit: 'Make deposit',
    shouldBePayment: 'Make payment',
    reversedTransfer: 'Open transfer',
    missing: {payment: 'Add fee', deposit: 'Add deposit'},
  },
};
