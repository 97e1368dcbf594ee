export const bulkPrint = {
  title: 'Bulk print',
  kind: 'What to print',
  kinds: {checks: 'Blank checks', depositSlips: 'Deposit slips'},
  count: 'How many',
  countHint: 'From 1 to {{limit}}',
  startNo: 'Starting number',
  startNoHint: {
    checks: 'This account’s next check is {{nextCheckNo}}.',
    depositSlips: 'Slips don’t use up check numbers.',
  },
  paper: 'Paper',
  slipSize: 'Slip size',
  hasForm: 'The paper already has the form',
  hasFormHint: 'Prints only the number and the bank code line.',
  formPaper: 'Your printed forms',
  micrNotice: {
    title: 'Never load paper that has a bank code line',
    message:
      'That’s the row of numbers along the bottom. A second line on top of it can’t be read, or can send money to the wrong account.',
  },
  preview: 'Preview',
  overlap: {
    title: 'These numbers may be taken',
    used_one: 'Check {{firstCheckNo}} is already in your register.',
    used_other:
      '{{count}} of these numbers, starting with {{firstCheckNo}}, are already in your register.',
    belowNext:
      'This account’s next check is {{nextCheckNo}}, so lower numbers may already be on paper.',
    confirmTitle: 'Print these numbers anyway?',
    confirm: 'Print anyway',
  },
  jobName: {
    checks: 'Blank checks {{range}}',
    depositSlips: 'Blank slips {{range}}',
  },
  validation: {
    invalidCount: 'Enter a number from 1 to {{limit}}',
    rangeTooHigh: 'The last number can be at most {{limit}}',
  },
  errors: {
    changedSincePreview:
      'Some of these numbers were used since the preview, so nothing was printed. Look them over and print again.',
  },
} as const;
