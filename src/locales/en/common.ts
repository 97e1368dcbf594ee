export const common = {
  appName: 'Checkwright',
  tabs: {
    accounts: 'Accounts',
    print: 'Print',
    reports: 'Reports',
    settings: 'Settings',
  },
  save: 'Save',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  undo: 'Undo',
  print: 'Print',
  more: 'More',
  today: 'Today',
  calendar: 'Calendar',
  account: 'Account',
  allAccounts: 'All accounts',
  uncategorized: 'Uncategorized',
  loading: 'Loading',
  tryAgain: 'Try again',
  loadFailed: 'Couldn’t load this',
  crashMessage:
    'Checkwright ran into a problem. Everything you saved is still here.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  errors: {
    invalidInput: 'Some details need fixing.',
    recordNotFound:
      'This item no longer exists. It may have been deleted on another device.',
    databaseTooNew:
      'Your checkbook was saved by a newer version of Checkwright. Update the app to open it.',
    storageFull:
      'This device is out of storage. Free some space and try again.',
    unexpected: 'That didn’t work. Please try again.',
  },
} as const;
