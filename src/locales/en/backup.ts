export const backup = {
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
