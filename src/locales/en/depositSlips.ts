export const depositSlips = {
  title: 'Deposit slips',
  list: {
    add: 'New deposit slip',
    emptyTitle: 'No deposit slips yet',
    emptyMessage:
      'List your cash and checks, and Checkwright adds them up and prints the slip.',
    notRecorded: 'Not in register',
    print: 'Print the slip for {{total}} of {{date}}',
  },
  form: {
    title: 'Deposit slip',
    total: 'Deposit total',
    emptyHint: 'Enter cash or checks below',
    invalidHint: 'Fix the amount that isn’t dollars and cents',
    date: 'Date',
    checks: 'Checks',
    check: 'Check {{position}}',
    checkPlaceholder: 'Name or number',
    amount: 'Amount',
    checkAmount: 'Check {{position}} amount',
    addCheck: 'Add a check',
    removeCheck: 'Remove check {{position}}',
    preview: 'Save and print',
    saved: 'Deposit slip saved',
    savedAndRecorded: 'Saved and added to your register',
  },
  register: {
    record: 'Record in the register',
    recordHint: 'Not needed if you’ve already entered this deposit.',
    recorded: 'In your register',
    recordedHint: 'Changes to this slip update the deposit.',
    differs: 'The register has {{amount}} for this deposit.',
    missing: 'This deposit isn’t in your register yet.',
    added: 'Added to your register',
  },
  delete: {
    action: 'Delete deposit slip',
    title: 'Delete this deposit slip?',
    message: 'You won’t be able to print it again.',
    recordedMessage:
      'You won’t be able to print it again. Its deposit stays in your register.',
  },
  preview: {
    format: 'Slip paper',
    formats: {
      personal: 'Personal',
      business: 'Business',
      preprinted: 'Pre-printed',
    },
    continued:
      'This deposit takes {{slipCount}} slips, each with its own total. Your bank may list each one as a separate deposit.',
  },
  papers: {
    personal: 'Plain paper, personal-size deposit slips',
    business: 'Plain paper, business-size deposit slips',
    preprinted: 'Pre-printed deposit slips, QuickBooks layout',
  },
  errors: {
    depositCleared:
      'This deposit has cleared the bank, so its total, date and account can’t change. Mark it uncleared in the register first.',
    depositSplit:
      'This deposit is split across categories in the register. Change its amount and splits there first.',
  },
  face: {
    title: 'DEPOSIT SLIP',
    depositedBy: 'DEPOSITED BY',
    cash: 'CASH',
    checkCount: 'CHECKS',
    total: 'TOTAL $',
    number: 'No. {{slipNo}}',
    continuation:
      'Slip {{slipNo}} of {{slipCount}} · All slips together {{grandTotal}}',
    summary: 'Deposit summary',
    summaryDetails: '{{date}} · Account ending in {{suffix}}',
  },
  jobName: 'Deposit slip {{date}}',
  registerPayee: 'Deposit',
  cash: 'Cash',
  checkCount_one: '{{count}} check',
  checkCount_other: '{{count}} checks',
  cashAndChecks_one: 'Cash and {{count}} check',
  cashAndChecks_other: 'Cash and {{count}} checks',
} as const;
