export const favorites = {
  title: 'Favorites',
  add: 'Add favorite',
  newTitle: 'New favorite',
  editTitle: 'Edit favorite',
  edit: 'Edit {{payee}}',
  hint: 'Tap a favorite to start an entry dated today.',
  noAmount: 'Varies',
  amountHint: 'Leave the amount empty if it changes each time.',
  empty: {
    title: 'No favorites yet',
    message:
      'Save the rent, a paycheck or any entry that repeats, and fill it in with one tap.',
  },
  delete: {
    action: 'Delete favorite',
    title: 'Delete this favorite?',
    message: 'Entries that you made from “{{payee}}” stay in your register.',
  },
} as const;
