export const importing = {
  title: 'Import CSV',
  start: {
    title: 'Bring in a CSV file',
    message:
      'Choose a download from your bank or card, or a Counterfoil export. You’ll see a preview before anything is saved.',
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
  },
  reading: 'Reading the file',
  saving: 'Importing',
  refusalTitle: 'Couldn’t import this file',
  refusal: {
    empty: 'The file is empty.',
    binary:
      'This isn’t a CSV text file. If it’s a spreadsheet or a PDF, save or download it as CSV first.',
    unrelated:
      'No transactions were found. Each row needs a date with its year, and an amount.',
    noRows: 'The file has column headings but no transactions.',
    tooLarge:
      'The file is larger than {{megabytes}} MB. Split it, or download a shorter period.',
    tooManyRows:
      'The file has more than {{rowCount, integer}} rows. Split it, or download a shorter period.',
    lineTooLong:
      'The file has a line that is far too long to be a transaction. Check that it was saved as CSV.',
    unreadable:
      'The file couldn’t be opened. Check that it’s on this device, and try again.',
  },
  readyCount_one: '{{count, integer}} row ready',
  readyCount_other: '{{count, integer}} rows ready',
  errorCount_one: '{{count, integer}} with an error',
  errorCount_other: '{{count, integer}} with errors',
  needsAnswer: 'Needs your answer',
  noDescription: 'No description',
  question: {
    encoding: {
      title: 'Some letters look wrong',
      message:
        'Line {{lineNumber}} reads “{{example}}”. Western fixes most files. For other languages, choose an encoding below.',
    },
    missingColumn: {
      title: 'Which column holds the {{role}}?',
      message: 'Tap that column under “How the file was read”.',
      date: 'date',
      amount: 'amount',
    },
    columns: {
      title: 'Are payments and deposits right?',
      message:
        'The file doesn’t say which column is which. Check the first rows, and correct the columns if they’re wrong.',
      confirm: 'They look right',
      swap: 'Swap them',
    },
    dateOrder: {
      title: 'Which date is {{example}}?',
      message: 'The day and month in this file can be read either way.',
    },
    decimalMark: {
      title: 'How much is {{example}}?',
      message:
        'The mark in this file’s amounts could separate thousands or decimals.',
    },
    debitMarker: {
      title: 'Which one means money out?',
      message:
        'The amounts have no sign, and each row says “{{first}}” or “{{second}}”.',
      answer: '“{{debitMarker}}”',
      neither: 'Neither',
    },
  },
  destination: {
    file: 'File',
    newFile: 'New file',
    fileName: 'New file name',
    ledger: 'Import into',
    newLedger: 'New ledger',
    fullHint: 'Choose another file, or one of this file’s ledgers.',
    ledgerName: 'Ledger name',
    currency: 'Currency',
    openingBalance: 'Opening balance',
    existingHint: '{{currency}} · matches rows with your entries',
  },
  totals: {
    deposits: 'Deposits',
    payments: 'Payments',
    closing: 'Closing',
    newBalance: 'New balance',
  },
  confirmSigns: {
    title: 'Are the signs right?',
    confirm: 'Import as shown',
    cancel: 'Go back',
  },
  notice: {
    balancesAgree: 'The amounts agree with the file’s balances.',
    balancesDiffer_one:
      'The amounts don’t agree with the file’s balance column on line {{lineNumber}}. A row may be missing, skipped or misread.',
    balancesDiffer_other:
      'The amounts don’t agree with the file’s balance column on {{count, integer}} rows, starting at line {{lineNumber}}. Rows may be missing, skipped or misread.',
    balancesOwed:
      'The file’s balance rises with each payment, so it was read as money owed. If this isn’t a card or a loan, flip the signs.',
    mostlyDeposits:
      'Most rows were read as deposits. If this is a card statement, flip the signs.',
    otherCurrency:
      'The file’s amounts are in {{fileCurrency}}, but the ledger is in {{currency}}. Nothing is converted.',
    truncated_one:
      '{{count, integer}} row has more text than a description and memo can hold. Its end is left out.',
    truncated_other:
      '{{count, integer}} rows have more text than a description and memo can hold. Their ends are left out.',
  },
  group: {
    heading: '{{title}} · {{count, integer}}',
    showAll: 'Show all {{count, integer}}',
    errors: 'Rows with errors',
    firstRows: 'Entries',
    matched: 'Matched',
    matchedHint:
      'Your entries will be marked cleared. Untick a wrong match to add the row as new.',
    new: 'New',
    alreadyImported: 'Already imported',
    early: 'Before the opening date',
    earlyHint:
      '{{ledgerName}} opens on {{date}}, so these rows are skipped. To include them, move the opening date in Ledger settings first.',
    ignored: 'Lines that aren’t transactions',
  },
  line: 'Line {{lineNumber}}',
  matchedEntry: 'Matches {{entry}}',
  overruledEntry: 'Added as new, not matched to {{entry}}',
  error: {
    missingDate: 'The date is missing',
    invalidDate: '“{{value}}” isn’t a date',
    missingAmount: 'The amount is missing',
    invalidAmount: '“{{value}}” isn’t an amount',
    zeroAmount: 'The amount “{{value}}” is zero',
    negativeAmount: '“{{value}}” has the wrong sign for its column',
    tooManyDecimals_zero: '“{{value}}” has decimals, and {{currency}} has none',
    tooManyDecimals_other: '“{{value}}” has more than {{count}} decimals',
    amountTooLarge: '“{{value}}” is too large',
    twoAmounts: '“{{value}}” is both a payment and a deposit',
    unknownMarker: '“{{value}}” doesn’t say whether money went in or out',
    typeConflict: 'The type “{{value}}” doesn’t fit the amount’s column',
    missingDescription: 'The description is missing',
    invalidCleared: '“{{value}}” isn’t a yes or no for Cleared',
    notCompleted: 'The bank marked this row “{{value}}”',
    otherCurrency: 'The amount is in {{value}}, not {{currency}}',
    extraCells: '“{{value}}” is past the last column',
    aboveHeader: '“{{value}}” is above the column headings',
  },
  format: {
    title: 'How the file was read',
    ownFormat: 'Counterfoil’s own format',
    ownFormatHint: 'Show columns and formats',
    column: 'Column {{columnNumber}}',
    emptyColumn: 'Empty',
    unusedColumns_one: 'Show {{count}} unused column',
    unusedColumns_other: 'Show {{count}} unused columns',
    flipSigns: 'Flip signs',
    flipSignsHint: 'For card statements that list charges as positive',
    dateOrder: 'Date order',
    decimalMark: 'Decimal mark',
    encoding: 'Encoding',
    unanswered: 'Choose…',
  },
  role: {
    date: 'Date',
    description: 'Description',
    payer: 'Description of deposits',
    amount: 'Amount',
    debit: 'Payment (−)',
    credit: 'Deposit (+)',
    marker: 'In or out',
    fee: 'Extra fee',
    balance: 'Balance',
    reference: 'Check/Ref no.',
    category: 'Category',
    memo: 'Memo',
    status: 'Cleared',
    currency: 'Currency',
    unused: 'Not used',
  },
  dateOrder: {
    DMY: 'Day, month, year',
    MDY: 'Month, day, year',
    YMD: 'Year, month, day',
  },
  decimalMark: {dot: 'Point (12.50)', comma: 'Comma (12,50)'},
  encoding: {
    'utf-8': 'Unicode (UTF-8)',
    'windows-1252': 'Western (Windows)',
    'windows-1250': 'Central European (Windows)',
    'windows-1251': 'Cyrillic (Windows)',
    'windows-1254': 'Turkish (Windows)',
    shift_jis: 'Japanese (Shift JIS)',
    gbk: 'Chinese (GBK)',
    'euc-kr': 'Korean (EUC-KR)',
  },
  submit: {
    unavailable: 'Import',
    nothing: 'Nothing to import',
    all_one: 'Import {{count, integer}} row',
    all_other: 'Import {{count, integer}} rows',
    skipping: 'Skip {{skippedCount, integer}}, import {{rowCount, integer}}',
    matching: 'Add {{addedCount, integer}}, match {{matchedCount, integer}}',
  },
  done: {
    added_one: 'Imported {{count, integer}} entry',
    added_other: 'Imported {{count, integer}} entries',
    matched:
      'Added {{addedCount, integer}} and matched {{matchedCount, integer}}',
  },
};
