export const printTab = {
  waiting: {
    title: 'Waiting to print',
    emptyTitle: 'No checks waiting',
    emptyMessage:
      'Checks you save without printing wait here, so you can print them together.',
    selection: '{{selectedCount}} of {{checkCount}} selected',
    selectAll: 'Select all checks of {{account}}',
    checkDetails: 'No. {{checkNo}} · {{date}}',
    checkLabel: 'Check {{checkNo}}, {{payee}}, {{amount}}',
    options: 'Options for check {{checkNo}}',
    showMore: 'Show more checks',
    print_one: 'Print 1 check',
    print_other: 'Print {{count}} checks',
    selectFirst: 'Select checks to print',
    edit: 'Edit check',
    handwritten: 'Mark as written by hand',
    handwrittenHint: 'It stays in your register and leaves this list.',
    handwrittenDone: 'Check {{checkNo}} marked as written by hand',
  },
  recent: {
    title: 'Recently printed',
    footer: 'Paper jam or smudge? Tap a job to print it again.',
    chooseCheck: 'Which check went wrong?',
    reprintOne: 'Reprint this one',
    reprintOnward: 'Reprint from this check onward',
  },
  tools: {
    title: 'More to print',
    depositSlipsHint: 'Add up cash and checks for the bank',
    blanksHint: 'Blank checks and deposit slips',
    setup: 'Printer and paper',
    alignmentHint: 'Line up your printer with a test page',
    supplies: 'Supplies',
    suppliesHint: 'Check paper, envelopes and ink',
  },
  noAccount: {
    title: 'Add an account first',
    message:
      'Checks and deposit slips print with your account’s name and numbers.',
    action: 'Add an account',
  },
} as const;
