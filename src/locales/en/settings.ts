export const settings = {
  checkbook: 'Checkbook',
  categories: 'Categories',
  exportCsv: 'Export CSV',
  printing: 'Printing',
  unlock: 'Unlock printing',
  unlocked: 'Unlocked',
  locked: 'Prints VOID',
  alignment: 'Printer alignment',
  store: 'Check supplies',
  device: 'This device',
  theme: 'Theme',
  themes: {system: 'Same as device', light: 'Light', dark: 'Dark'},
} as const;
