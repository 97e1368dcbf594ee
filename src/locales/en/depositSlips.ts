export const depositSlips = {
  errors: {
    depositCleared:
      'This deposit has cleared the bank, so its total, date and account can’t change. Mark it uncleared in the register first.',
    depositSplit:
      'This deposit is split across categories in the register. Change its amount and splits there first.',
  },
  registerPayee: 'Deposit',
  cash: 'Cash',
  checkCount_one: '{{count}} check',
  checkCount_other: '{{count}} checks',
  cashAndChecks_one: 'Cash and {{count}} check',
  cashAndChecks_other: 'Cash and {{count}} checks',
} as const;
