export const csvExport = {
  title: 'Export CSV',
  include: 'What to include',
  rowCount_one: '{{formattedCount}} entry',
  rowCount_other: '{{formattedCount}} entries',
  description:
    'Each entry is one row, with its date, number, payee, memo, categories, amount, status and running balance. Open the file in any spreadsheet app.',
  empty: {
    title: 'No entries to export',
    message: 'Choose another account or other dates.',
  },
  export: 'Export',
  progress: 'Preparing your file',
} as const;
