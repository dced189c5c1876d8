/** By the name of the field in the backup format. */
const invalidField: Record<string, string> = {
  amountMinor: 'An amount isn’t valid.',
  category: 'A category isn’t valid.',
  cleared: 'A cleared mark isn’t valid.',
  currency: 'A currency isn’t recognized.',
  date: 'A date isn’t valid.',
  defaultCurrency: 'A default currency isn’t recognized.',
  description: 'A description isn’t valid.',
  memo: 'A memo isn’t valid.',
  name: 'A name isn’t valid.',
  openingBalanceMinor: 'An opening balance isn’t valid.',
  openingDate: 'An opening date isn’t valid.',
  reference: 'A check or reference number isn’t valid.',
  slot: 'A ledger isn’t numbered from 1 to 5.',
  type: 'An entry isn’t a deposit, withdrawal or payment.',
};

export const backup = {
  title: 'Backup',
  fileCount_one: '{{count, integer}} file',
  fileCount_other: '{{count, integer}} files',
  backUp: 'Back up all files',
  noFiles: 'No files to back up yet',
  save: 'Save a backup to Files',
  saveHint: 'Choose a folder or drive',
  subject: 'Counterfoil backup',
  backingUp: 'Backing up…',
  outcome: {shared: 'Backup shared', saved: 'Backup saved'},
  failed: 'Couldn’t back up — try again',
  tooLarge:
    'A backup holds up to {{megabytes}} MB. Export and delete some older files first.',
  restore: {
    title: 'Restore',
    open: 'Restore from a backup',
    openHint: 'Adds files; never overwrites',
    introTitle: 'Bring your files back',
    introMessage:
      'Choose a zip made with “Back up all files”. You’ll see what’s in it first, and no file on this device is replaced.',
    choose: 'Choose a backup',
    chooseAnother: 'Choose another file',
    checking: 'Checking the backup…',
    restoring: 'Restoring…',
    madeOn: 'Backup of {{date, nonBreaking}}',
    filesToAdd: 'Files to add',
    addedAsCopy: 'Will be added as “{{name}}”',
    copiesTitle_one: '1 file is already here',
    copiesTitle_other: '{{count, integer}} files are already here',
    copiesMessage:
      'Nothing is replaced: you get both versions, and can delete the one you don’t need.',
    settingsRestored: 'Your settings will be restored too.',
    settingsKept: 'Your current settings will stay as they are.',
    confirm_zero: 'Restore',
    confirm_one: 'Restore 1 file',
    confirm_other: 'Restore {{count, integer}} files',
    restored_zero: 'Backup restored',
    restored_one: '1 file restored',
    restored_other: '{{count, integer}} files restored',
    openFailed: 'Couldn’t open that file — try again',
    failed: 'Couldn’t restore — nothing was changed',
    unchanged: 'Nothing on this device was changed.',
  },
  problem: {
    empty: {
      title: 'This file is empty',
      message:
        'It may not have finished downloading. Get the backup again, then choose it here.',
    },
    unreadable: {
      title: 'This file can’t be opened',
      message:
        'It’s incomplete, or it isn’t a zip file. Download or copy the backup again.',
    },
    foreign: {
      title: 'This isn’t a Counterfoil backup',
      message:
        'Choose a zip made with “Back up all files”. Its name starts with “counterfoil-backup”.',
    },
    newerVersion: {
      title: 'This backup needs a newer app',
      message:
        'It was made by a later version of Counterfoil. Update the app, then restore it.',
    },
    tooLarge: {
      title: 'This file is too large',
      message: 'A backup holds up to {{megabytes}} MB when unpacked.',
    },
  },
  damagedTitle: 'This backup is damaged',
  row: 'Row\u00a0{{rowNumber, integer}}',
  invalidField,
  defect: {
    invalidField: 'A value is missing or isn’t valid.',
    malformedJson: 'Part of it can’t be read.',
    oversizedMember: 'Part of it is too large to read.',
    countMismatch: 'It doesn’t hold the number of entries that it lists.',
    duplicateId: 'It holds the same item twice.',
    idInUse: 'It holds items that belong to another file on this device.',
    duplicateFileName: 'Two files have the same name.',
    duplicateSlot: 'Two ledgers of a file have the same number.',
    noLedger: 'A file has no ledger.',
    wrongParent: 'An item is in the wrong file or ledger.',
    wrongOrder: 'An entry is out of order.',
    beforeOpeningDate: 'An entry is dated before its ledger’s opening date.',
    ledgerTotalLimit: 'A ledger’s amounts add up to more than it can hold.',
    transferMismatch: 'The two sides of a transfer don’t match.',
  },
};
