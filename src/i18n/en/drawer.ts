export const drawer = {
  selectMode: 'Select mode',
  modeDescription: {
    bulk: 'Clear a whole sender in one swipe',
    solo: 'One-off emails, one card at a time',
    soloWithAll: 'Every email, one card at a time',
  },
  bulkCounts: '{{senders}} · {{emails}}',
  showAllInSolo: 'Show every email in SOLO',
  filter: 'Inbox filter',
  privacy: 'Your mail goes from Gmail to this phone and nowhere else.',
} as const;
