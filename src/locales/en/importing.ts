export const importing = {
  title: 'Import',
  chooseFile: 'Choose a file',
  chooseAnother: 'Choose another file',
  refusedTitle: 'Couldn’t import this file',
  unassignedCategory: 'Unassigned',
  transactionCount_one: '1 transaction',
  transactionCount_other: '{{countText}} transactions',
  addedCount_one: '1 entry added',
  addedCount_other: '{{countText}} entries added',
  matchedCount_one: '1 entry matched',
  matchedCount_other: '{{countText}} entries matched',
  start: {
    title: 'Import into {{account}}',
    message:
      'You’ll review everything first. Entries you already have are matched, not doubled.',
    bankTitle: 'From your bank',
    bankHint: 'Download your activity as Quicken (QFX), OFX or CSV.',
    programTitle: 'From another program',
    programHint:
      'Export from Quicken as QIF, or from Mint, a spreadsheet or Checkwright as CSV.',
  },
  lastImport: {
    title: 'Last import',
    loadFailed: 'Your last import couldn’t be loaded.',
  },
  progress: {
    preparingTitle: 'Getting your review ready',
    preparingMessage: 'Nothing is added until you say so.',
    savingTitle: 'Importing',
    savingMessage: 'Keep Checkwright open until this finishes.',
    tasks: {
      reading: 'Reading the file',
      matching: 'Matching to your register',
      saving: 'Saving entries',
    },
  },
  noRows: {
    title: 'No transactions in this file',
    message: 'Check the date range at your bank, and download it again.',
  },
  accounts: {
    title: 'Which account?',
    message:
      'This file has {{accountCount}} accounts. Choose the one that goes into {{account}}.',
    chosen: 'Account in file',
    unnamed: 'Unnamed account',
  },
  columns: {
    title: 'Columns',
    change: 'Change columns',
    apply: 'Use these columns',
    hint: 'Say what each column holds. This account will remember it for files like this one.',
    incomplete: 'Choose at least the date and the amount.',
    none: 'None',
    unnamed: 'Column {{number}}',
    basics: 'When and who',
    oneAmount: 'One amount column',
    twoAmounts: 'Or two amount columns',
    optional: 'Optional',
    invert: 'Swap money in and out',
    invertHint: 'For files that show payments as positive',
    roles: {
      date: 'Date',
      payee: 'Payee',
      amount: 'Amount',
      direction: 'Debit or credit',
      debit: 'Money out',
      credit: 'Money in',
      checkNo: 'Check number',
      memo: 'Memo',
      category: 'Category',
      account: 'Account',
      status: 'Status',
      currency: 'Currency',
      bankId: 'Bank’s ID',
    },
  },
  groups: {
    attention: {
      label: 'Needs a look',
      hint: 'Check these before you import.',
    },
    new: {
      label: 'New',
      hint: 'These will be added. Tap one to leave it out.',
    },
    matched: {
      label: 'Matched',
      hint: 'You already have these. Any that the file shows as cleared will be marked cleared.',
    },
    duplicate: {
      label: 'Already imported',
      hint: 'These came in with an earlier file, so nothing changes.',
    },
    leftOut: {
      label: 'Left out',
      hint: 'These won’t be imported. Add any that you need by hand.',
    },
  },
  review: {
    balanceNow: 'Balance now',
    balanceAfter: 'After import',
    confirm_one: 'Import 1 entry',
    confirm_other: 'Import {{countText}} entries',
    unreadCount_one: '1 row couldn’t be read. See why under Left out.',
    unreadCount_other:
      '{{countText}} rows couldn’t be read. See why under Left out.',
    upToDate: 'You’re up to date. These transactions were all imported before.',
    noPayee: 'No payee',
    matches: 'Matches {{entry}}',
    keepMatch: 'It’s the same entry',
    addInstead: 'It’s a different one',
    addInsteadHint: 'Add it as a new entry',
    addedInstead: 'Will be added as a new entry',
    possibleDuplicate:
      'An earlier import had the same date and amount. Leave this out if it’s the same one.',
  },
  alerts: {
    amountDiffers: {
      title: 'Check {{checkNo}} cleared for a different amount',
      message:
        'You wrote {{writtenAmount}} to {{payee}}, but the bank paid {{paidAmount}} on {{date}}. It may have been altered, so call your bank. Your register keeps the amount you wrote.',
      note: 'You wrote {{writtenAmount}}. The bank paid {{paidAmount}}.',
    },
    voidCheckPaid: {
      title: 'Check {{checkNo}} was paid, but you voided it',
      message:
        'The bank paid {{paidAmount}} on {{date}}, which goes in as its own entry. If you didn’t expect this, call your bank.',
      note: 'You voided check {{checkNo}}.',
    },
    paidTwice: {
      title: 'Check {{checkNo}} was paid twice',
      message:
        'The bank paid this number again on {{date}}, for {{paidAmount}}, which goes in as its own entry. If you wrote it only once, call your bank.',
      note: 'Check {{checkNo}} has already been paid.',
    },
    others_one: '1 more check doesn’t agree with your register',
    others_other: '{{countText}} more checks don’t agree with your register',
  },
  finished: {
    title: 'Import complete',
    sameBalance: 'Your balance didn’t change.',
    newBalance: 'Your balance changed by {{amount}}.',
  },
  undo: {
    action: 'Undo import',
    title: 'Undo this import?',
    message:
      'The entries it added are deleted, even if you’ve edited them since. The ones it matched go back to how they were.',
    confirm: 'Undo import',
    finished: 'Import undone',
    finishedWithKept_one:
      'Import undone. 1 entry stays, because you printed, reconciled or moved it.',
    finishedWithKept_other:
      'Import undone. {{countText}} entries stay, because you printed, reconciled or moved them.',
  },
  errors: {
    fileTooLarge:
      'This file is larger than {{megabytes}} MB. Download a shorter date range and import it in parts.',
    tooManyRows:
      'This file has more than {{limit}} rows. Download a shorter date range and import it in parts.',
    emptyFile: 'This file is empty. Download it from your bank again.',
    spreadsheet:
      'This is an Excel, Numbers or ZIP file. Open it, save it as CSV, and import that file.',
    pdf: 'A PDF statement can’t be imported. Download the transactions as Quicken (QFX), OFX or CSV instead.',
    backupFile:
      'This looks like a backup, not a bank file. Open backups from Settings, under Backup & Sync.',
    webPage:
      'This is a web page, not a list of transactions. Sign in to your bank and download the file again.',
    unknownFormat:
      'This isn’t an OFX, QFX, QIF or CSV file with dates and amounts.',
    truncated:
      'This file is cut off before its end. Download it from your bank again.',
    unclosedQuote:
      'Row {{position}} has a quotation mark that never closes, so the rows after it can’t be told apart. Fix that row, or download the file again.',
    noDateColumn: 'No column of dates was found in this file.',
    noAmountColumn: 'No column of amounts was found in this file.',
    noReadableRows: 'None of the rows in this file could be read.',
    reviewOutdated:
      'Your register changed while you were reviewing, so nothing was imported. Check the updated review and try again.',
    nothingToUndo: 'This import has already been undone.',
  },
  position: {
    csv: 'Row {{position}}',
    qif: 'Line {{position}}',
    ofx: 'Entry {{position}}',
  },
  unreadReasons: {
    noDate: 'It has no date.',
    invalidDate: '“{{dateText}}” isn’t a date that fits this file.',
    noAmount: 'It has no amount.',
    invalidAmount: '“{{amountText}}” isn’t an amount in dollars and cents.',
    ambiguousAmount:
      '“{{amountText}}” could mean two different amounts. Write it like the file’s other amounts, with cents.',
    amountTooLarge: '“{{amountText}}” is more than $999,999,999.99.',
    debitAndCredit: 'It has both a payment and a deposit: {{amountText}}.',
    unknownDirection:
      'Its type doesn’t say whether {{amountText}} is money in or out.',
    extraCells:
      'It has more cells than the other rows, probably from a comma in a name or an amount.',
    outsideTable: 'It’s in a separate table with different columns.',
    balanceRow: 'It’s a balance or a total, not a transaction.',
    mergedRecords: 'Two transactions run together with no ^ between them.',
    incomplete: 'The file ends in the middle of it.',
    investment: 'It’s an investment trade, which a checkbook can’t hold.',
  },
  skipReasons: {
    zeroAmount: 'Its amount is $0.00, so there’s nothing to record.',
    pending: 'It’s still pending. Import it once it has posted.',
    void: 'It’s void or cancelled, so no money moved.',
  },
  warnings: {
    splitSum:
      'Its splits don’t add up to the total. It’s added uncategorized, with the splits in the memo.',
    splitsUnsupported:
      'Its splits mix money in and out, or are too many. It’s added uncategorized, with the splits in the memo.',
    textShortened: 'Its payee or memo is very long and was shortened.',
  },
  dates: {
    title: 'How are the dates written?',
    monthFirst: 'Month first',
    monthFirstHint: '03/04 is March 4',
    dayFirst: 'Day first',
    dayFirstHint: '03/04 is April 3',
    example: '“{{text}}” is read as {{date}}.',
    invalidExample: '“{{text}}” isn’t a date in this order.',
  },
  notices: {
    currency:
      'This file is in {{currency}}. Its amounts would be recorded as US dollars, with no conversion.',
    guessedColumns:
      'The columns in this file aren’t labeled as usual, so they were worked out from their contents. Check them before you import.',
    allDeposits:
      'Every row reads as money in. If some are payments, change the columns.',
    otherAccount:
      'This file is for account {{fileAccount}}, but {{account}} ends in {{suffix}}. Make sure it’s the right file.',
    openingBalance:
      'This file has its own opening balance, and {{account}} already starts at {{openingBalance}}. Leave that row out, or set the account’s opening balance to zero.',
  },
} as const;
