export const register = {
  title: 'Register',
  balance: 'Balance',
  cleared: 'Cleared',
  uncleared: 'Uncleared',
  search: 'Search',
  searchPlaceholder: 'Payee, memo, number or amount',
  clearSearch: 'Clear search',
  allCategories: 'All',
  showCalendar: 'Calendar view',
  showList: 'List view',
  add: 'Add entry',
  favorites: 'Favorites',
  menu: {
    reconcile: 'Reconcile',
    importFile: 'Import a bank file',
    exportCsv: 'Export CSV',
    editAccount: 'Edit account',
  },
  empty: {
    title: 'No entries yet',
    message:
      'Record a deposit, write a check, or bring in your history from a bank file.',
  },
  noMatch: {
    title: 'Nothing found',
    message: 'No entry matches this search or category.',
    action: 'Show all entries',
  },
  dates: {today: 'Today', yesterday: 'Yesterday'},
  row: {
    splitCount_other: '{{count}} categories',
    splitCount_one: '{{count}} category',
    cleared: 'Cleared: {{payee}}',
    reconciled: 'Reconciled: {{payee}}',
  },
  badges: {
    printed: 'Printed',
    void: 'Void',
    waiting: 'To print',
    duplicate: 'Duplicate no.',
  },
} as const;
