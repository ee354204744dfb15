// Both tables are keyed by badge metric; `count` is the badge's threshold.

/** Short enough for a tile of the grid. */
export const badgeCriteria = {
  cleanedCount_one: 'Clean 1 email',
  cleanedCount_other: 'Clean {{count, number}}',
  doneActionCount: '{{count, number}} cards',
  longestStreak: '{{count}}-day streak',
  consumedShieldCount: 'Use a shield',
  shieldCount: 'Hold {{count}} shields',
  activeDayCount: 'Play {{count}} days',
  oneMinuteActionCount: '{{count}} cards, 1 min',
  fiveMinuteActionCount: '{{count}} cards, 5 min',
  fiveMinuteCleanedCount: '{{count, number}} in 5 min',
  donePoints: '{{count, number}} points',
  archivedCount: 'Archive {{count, number}}',
  deletedCount: 'Delete {{count, number}}',
  trashMegabytes: 'Delete {{count}} MB',
  keepActionCount: 'Keep {{count}} cards',
  soloActionCount: '{{count}} SOLO cards',
  bulkActionCount_one: 'Clear 1 sender',
  bulkActionCount_other: 'Clear {{count}} senders',
  bulkActionSize: '{{count}} in one go',
  bulkCleanedCount: '{{count, number}} in BULK',
  unsubscribeActionCount_one: 'Drop 1 sender',
  unsubscribeActionCount_other: 'Drop {{count}} senders',
  oneClickUnsubscribeCount: '{{count}} one-tap exits',
  unsubscribeCleanedCount: 'Silence {{count, number}}',
  connectedAccountCount: '{{count}} accounts',
  cleanedAccountCount: 'Clean {{count}} inboxes',
  dailyAccountCount: '{{count}} inboxes, 1 day',
  hundredCleanedAccountCount_one: '100 in 1 inbox',
  hundredCleanedAccountCount_other: '100 × {{count}} inboxes',
  thousandCleanedAccountCount_one: '1,000 in 1 inbox',
  thousandCleanedAccountCount_other: '1,000 × {{count}} inboxes',
  inboxZeroCount_one: '1 inbox zero',
  inboxZeroCount_other: '{{count}} inbox zeros',
  inboxZeroStreak: '{{count}} days in a row',
  inboxZeroAccountCount: 'Empty {{count}} inboxes',
} as const;

export const badgeDescriptions = {
  cleanedCount_one: 'Archive or delete your first email.',
  cleanedCount_other: 'Archive or delete {{count, number}} emails.',
  doneActionCount: 'Sort {{count, number}} cards. Every direction counts.',
  longestStreak: 'Reach a {{count}}-day streak. One card a day keeps it going.',
  consumedShieldCount: 'Miss a day and let a shield save your streak.',
  shieldCount:
    'Hold {{count}} shields at once. Every 7th day of a streak earns one.',
  activeDayCount: 'Play on {{count}} different days. They needn’t be in a row.',
  oneMinuteActionCount:
    'Sort {{count}} cards in the first minute of a session.',
  fiveMinuteActionCount:
    'Sort {{count}} cards in the first 5 minutes of a session.',
  fiveMinuteCleanedCount:
    'Swipe away {{count, number}} emails in the first 5 minutes of a session.',
  donePoints: 'Score {{count, number}} points.',
  archivedCount: 'Archive {{count, number}} emails.',
  deletedCount: 'Delete {{count, number}} emails.',
  trashMegabytes: 'Move {{count}} MB of mail to Trash.',
  keepActionCount: 'Find {{count}} cards worth keeping.',
  soloActionCount: 'Sort {{count}} emails one at a time in SOLO.',
  bulkActionCount_one: 'Clear a whole sender with one BULK card.',
  bulkActionCount_other: 'Clear {{count}} whole senders in BULK.',
  bulkActionSize: 'Clear {{count}} emails with a single BULK card.',
  bulkCleanedCount: 'Clear {{count, number}} emails in BULK.',
  unsubscribeActionCount_one:
    'Hold a BULK card and choose Aggressive Unsubscribe.',
  unsubscribeActionCount_other: 'Unsubscribe from or block {{count}} senders.',
  oneClickUnsubscribeCount:
    'Leave {{count}} mailing lists that offer one-click unsubscribe.',
  unsubscribeCleanedCount:
    'Clear {{count, number}} emails by unsubscribing or blocking.',
  connectedAccountCount: 'Connect {{count}} Gmail accounts.',
  cleanedAccountCount: 'Archive or delete mail in {{count}} accounts.',
  dailyAccountCount: 'Sort mail in {{count}} accounts on the same day.',
  hundredCleanedAccountCount_one: 'Clean 100 emails in one account.',
  hundredCleanedAccountCount_other:
    'Clean 100 emails in each of {{count}} accounts.',
  thousandCleanedAccountCount_one: 'Clean 1,000 emails in one account.',
  thousandCleanedAccountCount_other:
    'Clean 1,000 emails in each of {{count}} accounts.',
  inboxZeroCount_one: 'Sort every card and reach inbox zero.',
  inboxZeroCount_other: 'Reach inbox zero {{count}} times.',
  inboxZeroStreak: 'Reach inbox zero on {{count}} days in a row.',
  inboxZeroAccountCount: 'Reach inbox zero in {{count}} different accounts.',
} as const;
