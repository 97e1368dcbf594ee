export const printing = {
  face: {
    void: 'VOID',
    copy: 'COPY',
    notNegotiable: 'NOT NEGOTIABLE',
    date: 'DATE',
    payToThe: 'PAY TO THE',
    orderOf: 'ORDER OF',
    dollars: 'DOLLARS',
    memo: 'MEMO',
    signature: 'SIGNATURE',
    paidTo: 'PAID TO',
    amount: 'AMOUNT',
    uncategorized: 'Uncategorized',
    moreSplits: '{{splitCount}} more',
  },
  jobName_one: 'Check {{first}}',
  jobName_other: 'Checks {{first}}–{{last}}',
  title: 'Print preview',
  summary: {
    checkCount: '{{checkCount}} checks',
    source: '{{job}} · {{account}}',
  },
  viewer: {
    position: '{{position}} of {{total}}',
    sheetPosition: 'Sheet {{position}} of {{total}}',
    previous: 'Previous',
    next: 'Next',
    pinchHint: 'Pinch to zoom',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    showSheet: 'Show the whole sheet',
    showItem: 'Show one at a time',
    copy: 'Copy for your records',
    failed: 'The picture couldn’t be drawn. Go back and try again.',
  },
  paper: {
    load_one: 'Load 1 sheet',
    load_other: 'Load {{count}} sheets',
    blank: 'Blank check paper',
    preprinted: 'Your pre-printed checks',
    personal: 'personal size',
    business: 'business size',
    description: '{{stock}}, {{size}}, {{perPage}} per page',
    slotHint: 'Tap the first unused spot on the sheet.',
    slots: 'Where to start on the sheet',
    top: 'Top',
    middle: 'Middle',
    bottom: 'Bottom',
    used: 'Used',
    tornOff: 'Torn off',
    torn: 'Used ones are torn off',
    tornHint: 'Feed the torn edge first.',
    copies_one: 'Put 1 plain sheet behind',
    copies_other: 'Put {{count}} plain sheets behind',
    copiesHint: 'Your record prints there, marked COPY.',
    scaleHint:
      'In the print dialog, choose Letter paper, one-sided, at full size.',
    startNumber: 'Number on the first check',
    startNumberHint:
      'Your register will show the numbers that are on the paper.',
  },
  locked: {
    message: 'Everything prints marked VOID until you unlock Checkwright.',
    action: 'Unlock printing',
  },
  alignment: {
    message:
      'First time on this paper? A test page on plain paper lines up your printer.',
    action: 'Align the printer',
  },
  progress: 'Getting the pages ready…',
  submitted: 'Sent to the printer',
  failed:
    'The printer didn’t take the job, and nothing was changed. Check the printer and try again.',
  confirmPrinted: {
    title: 'Did it print?',
    message:
      'This device didn’t say whether the job reached the printer. Look at the printer before you answer.',
    confirm: 'Yes, it printed',
    cancel: 'No',
  },
  notRecorded: {
    title: 'Printed, but not saved',
    message:
      'The job went to the printer, but Checkwright couldn’t record that. Don’t print it again. {{reason}}',
    confirm: 'Save again',
  },
  refusal: {
    title: 'Can’t print yet',
    editCheck: 'Edit the check',
    editAccount: 'Edit the account',
    goBack: 'Go back',
  },
  warnings: {
    overdraftTitle: 'This overdraws the account',
    overdraft:
      'With everything in the register, the account is {{shortfall}} short.',
    interruptedJob_one:
      'Checkwright was closed while printing check {{checkNos}}. If it came out, mark it as written by hand instead of printing it again.',
    interruptedJob_other:
      'Checkwright was closed while printing checks {{checkNos}}. If they came out, mark them as written by hand instead of printing them again.',
    duplicateNumber_one:
      'Another check in this account also has the number {{checkNos}}.',
    duplicateNumber_other:
      'Other checks in this account also have the numbers {{checkNos}}.',
    amountAboveMicrField_one:
      'Check {{checkNos}} is for more than {{limit}}, which banks can’t process as usual. Ask your bank first.',
    amountAboveMicrField_other:
      'Checks {{checkNos}} are for more than {{limit}}, which banks can’t process as usual. Ask your bank first.',
  },
  reprint: {
    title_one: 'Check {{checkNos}} was already printed',
    title_other: 'Checks {{checkNos}} were already printed',
    blank:
      'Printing again makes a second copy with the same number. If the first might still be cashed, use a new number instead.',
    preprinted:
      'If the paper with this number is spoiled, void it and write it again under the next number.',
    trialTitle: 'Printed before, marked VOID',
    trial: 'That one can’t be cashed, so it’s safe to print again.',
    confirmTitle: 'Print a second copy?',
    confirmMessage:
      'Each copy can be cashed. Destroy the earlier one before you use the new one.',
    confirm: 'Print again',
  },
  rewrite: {
    action: 'Void and rewrite',
    title_one: 'Void check {{checkNos}}?',
    title_other: 'Void checks {{checkNos}}?',
    message_one:
      'It stays in your register as void and is written again under the next number. Your balance doesn’t change. Voiding here doesn’t stop payment at your bank.',
    message_other:
      'They stay in your register as void and are written again under the next numbers. Your balance doesn’t change. Voiding here doesn’t stop payment at your bank.',
  },
  micrOrder: {
    title: 'One question first',
    question: 'Which matches the bottom of a check from your bank?',
    serialFirst: 'Check number first',
    serialLast: 'Check number last',
    tooLong: 'Your account number is too long for this order.',
    explanation:
      'Banks order the numbers on personal checks in two ways. You can change this later by editing the account.',
    required: 'Choose the one that matches your checks.',
    continue: 'Continue',
  },

  errors: {
    busy: 'Another print is still in progress. Finish or cancel it first.',
    imageUnreadable:
      'A logo or signature of this account is damaged. Edit the account and choose the image again.',
    noChecks: 'There are no checks to print.',
    tooManyChecks: 'Print at most {{limit}} checks at a time.',
    severalAccounts: 'Print the checks of one account at a time.',
    notACheck: 'Only checks can be printed.',
    numberMissing:
      'The check to {{payee}} has no number. Edit it and give it one.',
    payeeMissing: 'Check {{checkNo}} has no payee. Edit it and add one.',
    checkVoid: 'Check {{checkNo}} is void, so it can’t be printed.',
    checkCleared:
      'Check {{checkNo}} is marked as cleared by your bank. Mark it as not cleared if you need to print it.',
    notPrinted:
      'Check {{checkNo}} hasn’t been printed, so there’s no need to void it.',
    invalidStartNumber:
      'Enter the number that is printed on the first unused check.',
    printedNumberFixed:
      'Check {{checkNo}} was already printed under that number. Void and rewrite it to use another.',
    changedSincePreview:
      'These checks changed since the preview, so nothing was printed. Look them over and print again.',
    textTooLong:
      '“{{text}}” is too long to print in its space. Shorten it and try again.',
    missingCharacter:
      'The character “{{character}}” in “{{text}}” can’t be printed. Remove or replace it and try again.',
    micrOrderMissing:
      'Choose the order of the numbers along the bottom of this account’s checks first. It’s under Check paper when you edit the account.',
    micrTooLongForOrder:
      'The account number and check number {{checkNo}} don’t fit along the bottom of a personal check with the check number first. Edit the account to put the check number last, or use business-size checks.',
    micrTooLongForSize:
      'The account number and check number {{checkNo}} don’t fit along the bottom of a personal check. Use a shorter check number, or business-size checks.',
  },
} as const;
