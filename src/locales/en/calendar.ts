export const calendar = {
  daySummary: '{{date}}: {{income}} in, {{expense}} out',
  goToDate: 'Go to date',
  noEntries: 'No entries on this day. Tap + to add one.',
} as const;
