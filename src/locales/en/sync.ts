export const sync = {
  errors: {
    malformedCode: 'A pairing code has {{length}} letters and digits',
    replacementUnconfirmed:
      'The server didn’t answer, so the code may have changed. Sync when you’re back online, then save the code shown here.',
    notPaired: 'This device isn’t paired. Turn on sync first.',
    appTooOld:
      'Another device uses a newer version of Checkwright. Update this app to keep syncing.',
    superseded:
      'Another device is changing the same entries. Sync will try again shortly.',
  },
} as const;
