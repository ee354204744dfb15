export const stats = {
  points: '{{points, number}} pts',
  pointsToNextLevel_one: '<strong>1 point</strong> to {{name}}',
  pointsToNextLevel_other:
    '<strong>{{count, number}} points</strong> to {{name}}',
  topLevel: '<strong>Top level.</strong> Now chase the high score.',
  totals: {
    cleaned: 'Emails cleaned',
    sessions: 'Sessions',
    inboxZeros: 'Inbox zeros',
    currentStreak: 'Day streak',
    longestStreak: 'Longest streak',
    shields: 'Shields',
  },
  trash: {
    title: '{{size}} moved to Trash',
    subtitle_zero: 'Swipe a card up to delete it',
    subtitle_one: 'From 1 deleted email',
    subtitle_other: 'From {{count, number}} deleted emails',
  },
  chart: {
    title: 'Last {{dayCount}} days',
    empty: 'Clean an email to raise today’s bar',
    emptySummary: 'Chart: no emails cleaned in the last {{dayCount}} days.',
    summary:
      'Chart: {{total}} cleaned in the last {{dayCount}} days. Best day: {{bestDate}}, with {{bestTotal}}.',
  },
} as const;
