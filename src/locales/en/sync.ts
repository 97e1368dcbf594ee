export const sync = {
  errors: {
    notPaired: 'This device isn’t paired. Turn on sync first.',
    appTooOld:
      'Another device uses a newer version of Checkwright. Update this app to keep syncing.',
    superseded:
      'Another device is changing the same entries. Sync will try again shortly.',
  },
} as const;
