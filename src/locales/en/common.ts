export const common = {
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
