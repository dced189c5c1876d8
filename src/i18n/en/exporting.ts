export const exporting = {
  title: 'Export',
  format: {label: 'Format', pdf: 'PDF', csv: 'CSV'},
  scope: {label: 'Include', ledger: 'This ledger', file: 'All ledgers'},
  dates: 'Dates',
  memoNote: 'A CSV leaves out your memos. A PDF includes them.',
  summary: {
    name: '{{name}},',
    allDates: 'all dates',
    ledgerDetail: '{{entries}} · closing balance',
    fileDetail: {
      pdf: '{{entries}} · in one PDF',
      csv: '{{entries}} · one CSV for each ledger',
    },
    empty: {
      pdf: 'No entries for these dates. The PDF will show only the balance.',
      csv: 'No entries for these dates. The CSV will have only its column headings.',
    },
  },
  rowLimit: {
    title: 'A PDF holds up to {{limit, integer}} entries',
    message: 'Choose a shorter date range, or export as CSV.',
    useCsv: 'Use CSV',
  },
  action: {
    mail: 'E-mail',
    share: 'Share',
    save: 'Save to Files',
    shareOrSave: 'Share / Save to Files',
  },
  progress: {
    title: 'Preparing your export',
    rendering: 'Creating the PDF. A long one can take a few minutes.',
  },
  result: {
    sent: 'E-mail sent',
    draftSaved: 'E-mail saved as a draft',
    shared: 'Export shared',
    saved: 'Export saved',
  },
  notice: {
    mailOpened: {
      title: 'Opened in your mail app',
      message: 'Finish sending it there, if you haven’t already.',
    },
    mailUnavailable: {
      title: "Mail isn't set up on this device",
      message: 'You can share the export with another app instead.',
    },
    mailFailed: {
      title: "Couldn't send the e-mail",
      message: 'You can share the export with another app instead.',
    },
    storageFull: {
      title: "Couldn't export — free some space",
      message: 'There is no room on this device for the exported file.',
    },
    exportFailed: {
      title: "Couldn't export",
      message:
        'Your ledger has not been changed. Try again, or go back and choose a shorter date range.',
    },
  },
  done: 'Done',
  mail: {
    ledgerSubject: '{{fileName}} – {{ledgerName}} ledger',
    fileSubject: '{{fileName}} – all ledgers',
    introduction_one: 'Attached is this ledger from {{fileName}}:',
    introduction_other: 'Attached are these ledgers from {{fileName}}:',
    paragraph:
      '{{name}} ({{currency}})\n{{dates}}, {{entries}}\nClosing balance: {{balance}}',
  },
  pdf: {
    ledgerHeading: '{{name}} · {{currencyName}} ({{currency}})',
    exportNote: 'Exported from Counterfoil on {{date}}',
    pageNumber: 'Page {{pageNumber, integer}} of {{pageCount, integer}}',
    columnHeadings: {
      rowNumber: '#',
      date: 'Date',
      reference: 'Ref',
      description: 'Description',
      category: 'Category',
      payment: 'Payment (−)',
      deposit: 'Deposit (+)',
      cleared: 'Cleared',
      balance: 'Balance',
    },
    labels: {
      openingBalance: 'Opening balance',
      deposits: 'Deposits',
      payments: 'Payments',
      closingBalance: 'Closing balance',
      broughtForward: 'Brought forward',
      totals: 'Totals',
      noEntries: 'No entries for these dates',
      memoPrefix: 'Memo:',
    },
  },
};
