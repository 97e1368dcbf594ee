export const unlock = {
  title: 'Unlock',
  locked: {
    title: 'Print real checks',
    message:
      'Everything is free to try. Until you unlock, checks and deposit slips print marked VOID.',
  },
  unlocked: {
    title: 'Checkwright is unlocked',
    message:
      'Thank you. Any check that you printed with VOID can now be printed again.',
  },
  benefits: {
    noVoid: {title: 'No VOID mark', detail: 'On checks and deposit slips'},
    oneTime: {title: 'One payment', detail: 'No subscription or fee per check'},
    devices: {title: 'Phone and tablet', detail: 'With the same store account'},
  },
  purchase: 'Unlock for {{price}}',
  loadingPrice: 'Getting the price',
  restore: 'Restore purchase',
  statuses: {
    pending: {
      title: 'Waiting for approval',
      message:
        'Once the payment goes through, Checkwright unlocks the next time you open it.',
    },
    cancelled: {title: 'Cancelled', message: 'You haven’t been charged.'},
    notOwned: {
      title: 'No purchase found',
      message: 'Check that this device uses the store account you bought with.',
    },
    unavailable: {
      title: 'Try later',
      message: 'The store can’t be reached right now. Check your connection.',
    },
    failed: {
      title: 'That didn’t go through',
      message:
        'Check your store account and payment method. If you were charged, tap Restore purchase.',
    },
  },
} as const;
