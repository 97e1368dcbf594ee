export const backup = {
  title: 'Backup & Sync',
  backUpNow: 'Back up now',
  created: 'Backup saved',
  dailyFailed: 'Today’s backup wasn’t saved',
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  entryCount_one: '1 entry',
  entryCount_other: '{{count, number}} entries',
  accountCount_one: '1 account',
  accountCount_other: '{{count}} accounts',
  moreAccounts_one: 'and 1 more account',
  moreAccounts_other: 'and {{count}} more accounts',
  noAccounts: 'This backup has no accounts',
  nothingChanged: 'Nothing was changed',
  safetyHint:
    'A safety copy of what you have now is saved first, so you can go back.',
  kinds: {manual: 'Manual', automatic: 'Daily', safety: 'Safety copy'},
  locations: {
    device: 'This device',
    server: 'Server',
    both: 'Device and server',
  },
  list: {
    title: 'Backups',
    empty: 'No backups yet',
    emptyHint: 'One is made each day that you change something.',
    showAll: 'Show all {{count}} backups',
    unpairedFooter:
      'Backups stay on this device. In case you lose it, save one to your cloud drive or turn on sync.',
    pairedFooter: 'Backups on the server can be restored on any paired device.',
    serverFailed: 'Couldn’t list the server’s backups',
  },
  menu: {
    restore: 'Restore',
    save: 'Save a copy',
    saveHint: 'To iCloud Drive, Google Drive or a folder',
    saved: 'Copy saved',
    share: 'Share',
    deleteTitle: 'Delete this backup?',
    deleteMessages: {
      device: 'The backup of {{time}} will be deleted from this device.',
      server: 'The backup of {{time}} will be deleted from the server.',
      both: 'The backup of {{time}} will be deleted from this device and the server.',
    },
  },
  files: {
    title: 'Files',
    restore: 'Restore from a file',
    restoreHint: 'Replaces your checkbook',
    import: 'Import from another edition',
    importHint: 'Adds to your checkbook',
    exportCsv: 'Export CSV',
    exportCsvHint: 'For a spreadsheet or bookkeeper',
  },
  steps: {
    reading: 'Checking the backup…',
    comparing: 'Comparing it with your checkbook…',
    writing: 'Saving your checkbook…',
  },
  restore: {
    title: 'Restore backup',
    confirm: 'Restore',
    done: 'Backup restored',
    unpaired: {
      title: 'This replaces your checkbook',
      removed_one: 'You will lose 1 entry that isn’t in the backup.',
      removed_other:
        'You will lose {{count, number}} entries that aren’t in the backup.',
    },
    paired: {
      title: 'This replaces your checkbook on all paired devices',
      removed_one: 'All devices will lose 1 entry that isn’t in the backup.',
      removed_other:
        'All devices will lose {{count, number}} entries that aren’t in the backup.',
    },
    reverted_one: '1 entry goes back to how it was.',
    reverted_other: '{{count, number}} entries go back to how they were.',
    keptPrinted_one: '1 check printed since then stays in the register.',
    keptPrinted_other:
      '{{count, number}} checks printed since then stay in the register.',
    unsynced:
      'This device couldn’t sync first, so recent changes on other devices aren’t counted.',
    noLoss: 'No entries will be lost.',
  },
  import: {
    title: 'Import from another edition',
    confirm: 'Import',
    done: 'File imported',
    adds: 'Adds {{accounts}} and {{entries}}',
    keeps: 'Everything already in your checkbook stays as it is.',
    nothingNew: 'Everything in this file has already been imported.',
  },
  collections: {
    accounts: 'Account',
    transactions: 'Entry',
    splits: 'Split',
    categories: 'Category',
    favorites: 'Favorite',
    depositSlips: 'Deposit slip',
    imageAssets: 'Image',
  },
  errors: {
    tooLarge: 'This file is over {{limit}} MB, the most a backup can be.',
    idCollision:
      'The entry “{{label}}” in this file has the same ID as one in another account, so nothing was imported.',
    emptyFile: 'This file is empty.',
    notBackup:
      'This isn’t a Checkwright backup. Choose a .json file saved by any edition of the app.',
    truncated:
      'This file is cut short or damaged. Download or copy it again, or choose another backup.',
    newerVersion:
      'This backup was made by a newer version of Checkwright (format {{schemaVersion}}). Update the app to open it.',
    invalidEnvelope:
      'This backup is damaged: its “{{field}}” is missing or not valid.',
    invalidRecord:
      '$t(backup.collections.{{collection}}) {{position}} in this backup (“{{label}}”) has a problem in “{{field}}”: $t({{cause}})',
    duplicateId:
      '$t(backup.collections.{{collection}}) {{position}} in this backup (“{{label}}”) has the same ID as an earlier one.',
    missingAccount:
      '$t(backup.collections.{{collection}}) {{position}} in this backup (“{{label}}”) belongs to an account that isn’t in the file.',
    missingTransaction:
      'Split {{position}} in this backup belongs to an entry that isn’t in the file.',
  },
} as const;
