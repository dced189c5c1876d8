export const recovery = {
  unexpected: {
    title: 'Something went wrong',
    message:
      'Everything you saved is still on this device. Try again, or restart the app.',
  },
  storageFull: {
    title: 'This device is out of space',
    message:
      'Counterfoil needs a little room to open your files. Free some space, then try again. Don’t remove this app: that would erase them.',
  },
  corrupt: {
    title: 'Your data can’t be opened',
    message:
      'The data file that holds your ledgers is damaged. Counterfoil has left it as it is. Keep a copy, as it may be possible to repair it.',
    advice:
      'To start over, keep a copy first. Then reinstall Counterfoil, which erases the data file, and restore your latest backup.',
  },
  newerVersion: {
    title: 'Update Counterfoil to continue',
    message:
      'Your ledgers were saved by a newer version of the app. They are untouched, and will open once you update.',
    advice: 'Don’t remove the app to update it: that would erase your ledgers.',
  },
  share: 'Share the data file',
  save: 'Save to Files',
  subject: 'Counterfoil data file',
  saved: 'Copy saved',
  copyFailed: 'Couldn’t make a copy — try again',
};
