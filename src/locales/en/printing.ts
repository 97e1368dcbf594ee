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
    category: 'CATEGORY',
    total: 'TOTAL',
    uncategorized: 'Uncategorized',
    moreSplits: '{{splitCount}} more',
  },
  jobName_one: 'Check {{first}}',
  jobName_other: 'Checks {{first}}–{{last}}',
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
      'Enter the number on the first unused check, from 1 to {{limit}}.',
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
