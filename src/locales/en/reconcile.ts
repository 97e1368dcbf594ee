export const reconcile = {
  errors: {
    notBalanced:
      'Your checked entries are {{difference}} away from the statement. The difference must be zero to finish.',
  },
} as const;
