export const transactions = {
  title: 'Entry',
  kind: 'Kind of entry',
  kinds: {check: 'Check', withdrawal: 'Withdrawal', deposit: 'Deposit'},
  newTitles: {
    check: 'New check',
    withdrawal: 'New withdrawal',
    deposit: 'New deposit',
  },
  checkTitle: 'Check {{checkNo}}',
  amount: 'Amount',
  amountInDollars: 'Amount in dollars',
  date: 'Date',
  payees: {check: 'Pay to', withdrawal: 'Paid to', deposit: 'Received from'},
  payeeAddress: 'Payee address',
  payeeAddressPlaceholder: 'For a window envelope',
  pickContact: 'Choose from contacts',
  contactsDenied:
    'Checkwright isn’t allowed to see your contacts. Type the name, or allow access in your device’s settings.',
  memo: 'Memo',
  checkNo: 'Check number',
  duplicateCheckNo: 'Another check in this account is also number {{checkNo}}.',
  writtenByHand: 'Written by hand',
  writtenByHandHint: 'Keeps it out of the Print tab',
  category: 'Category',
  categoryKinds: {expense: 'Expense', income: 'Income'},
  splits: {
    add: 'Split across categories',
    addLine: 'Add a category',
    choose: 'Choose',
    category: 'Category {{position}}',
    amount: 'Amount {{position}}',
    remove: 'Remove split {{position}}',
    remaining: '{{amount}} left to assign',
    excess: '{{amount}} too much',
    complete: 'All assigned',
  },
  saveAsFavorite: 'Save as favorite',
  favoriteSaved: 'Saved to favorites',
  printAgain: 'Print again',
  printedNotice:
    'This check was printed on {{date}}, so it can’t be changed. To correct it, void it and write a new one.',
  voidNotice:
    'This entry is void. It stays in the register and doesn’t count in the balance.',
  reconciledNotice: 'This entry has been reconciled with a bank statement.',
  deleted: 'Entry deleted',
  void: {
    action: 'Void',
    title: 'Void this entry?',
    message:
      'It will stay in the register but no longer count in the balance. This can’t be undone, and it doesn’t stop payment at your bank.',
  },
  changeReconciled: {
    title: 'Change a reconciled entry?',
    message:
      'This entry matched a bank statement. Changing it can put your next reconciliation out of balance.',
    confirm: 'Change it',
  },
  errors: {
    favoriteNeedsPayee:
      'Enter a name first, so that you can find this favorite again.',
    notEditable:
      'This entry has been printed or voided, so it can’t be changed.',
    notDeletable: 'A printed check can’t be deleted. Void it instead.',
    voidNotClearable: 'A void entry can’t be cleared.',
  },
} as const;
