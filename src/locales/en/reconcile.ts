export const reconcile = {
  title: 'Reconcile',
  introduction:
    'Copy two things from your bank statement, then check off each entry that it lists.',
  statementDate: 'Statement date',
  endingBalance: 'Ending balance',
  overdrawn: 'Overdrawn',
  overdrawnHint: 'The ending balance is below zero',
  continue: 'Continue',
  statementTitle: 'Statement of {{date}}',
  editStatement: 'Edit statement',
  startingBalance: 'Starting balance',
  deposits: 'Cleared deposits',
  payments: 'Cleared payments',
  clearedBalance: 'Cleared balance',
  statementBalance: 'Statement balance',
  balanced: 'No difference',
  statementIsHigher: 'Statement is higher by',
  statementIsLower: 'Statement is lower by',
  listHint:
    'Entries dated after the statement are left out. Your check marks are saved as you go.',
  addEntry: 'Add a missing entry',
  empty: {
    title: 'Nothing to check off',
    message: 'No entry up to the statement date is waiting to be reconciled.',
  },
  finish: 'Finish',
  finished_zero: 'Your register matches the statement',
  finished_one: '{{count}} entry reconciled',
  finished_other: '{{count}} entries reconciled',
  errors: {
    notBalanced:
      'Your cleared entries are {{difference}} away from the statement. The difference must be zero to finish.',
  },
} as const;
