export const importing = {
  unassignedCategory: 'Unassigned',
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
    balanceRow: 'It’s a balance, not a transaction.',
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
    monthFirst: 'Month first',
    dayFirst: 'Day first',
    example: '“{{text}}” is read as {{date}}.',
    invalidExample: '“{{text}}” isn’t a date in this order.',
  },
  notices: {
    currency:
      'This file is in {{currency}}. Its amounts would be recorded as US dollars, with no conversion.',
    guessedColumns:
      'The columns in this file aren’t labeled as usual, so they were worked out from their contents. Check them before you import.',
    allDeposits:
      'Every row reads as money in. If some are payments, correct the columns.',
  },
} as const;
