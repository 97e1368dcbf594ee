export const transactions = {
  errors: {
    notEditable:
      'This entry has been printed or voided, so it can’t be changed.',
    notDeletable: 'A printed check can’t be deleted. Void it instead.',
    voidNotClearable: 'A void entry can’t be cleared.',
  },
} as const;
