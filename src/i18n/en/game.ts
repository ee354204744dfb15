export const game = {
  levels: {
    rookie: 'Rookie',
    sweeper: 'Sweeper',
    sorter: 'Sorter',
    filer: 'Filer',
    inboxMaster: 'Inbox Master',
    inboxGod: 'Inbox God',
  },
  levelNumber: 'Level {{number}}',
  scoreBar: {
    levels: {
      rookie: 'LV1 Rookie',
      sweeper: 'LV2 Sweeper',
      sorter: 'LV3 Sorter',
      filer: 'LV4 Filer',
      inboxMaster: 'LV5 Master',
      inboxGod: 'Inbox God',
    },
    shortLevel: 'LV{{number}}',
    label:
      'Level {{number}}, {{name}}. Points: {{points, number}}. Day streak: {{streak}}. Shields: {{shields}}.',
    hint: 'Opens your stats',
  },
  levelUp: {
    title: 'Level up!',
    announcement: 'Level up! You are now level {{number}}, {{name}}.',
    nextLevel: 'Next up: {{name}}, at {{points, number}} points',
    topLevel: 'That’s the top. No inbox can stop you now.',
    continue: 'Keep going',
  },
  badgeNotice: {
    title_one: 'Badge earned',
    title_other: '{{count}} badges earned',
    message_one: '{{title}}',
    message_other: '{{title}} and {{otherCount}} more',
  },
  shieldNotice: {
    earned: { title: 'Shield earned', message: 'It covers one missed day' },
    consumed: { title: 'Shield used', message: 'Your streak lives on' },
  },
  uncountedMail_one: '1 pending email isn’t counted yet.',
  uncountedMail_other: '{{count, number}} pending emails aren’t counted yet.',
  session: {
    cleaned: 'cleaned',
    points: 'points',
    minutes: 'minutes',
  },
} as const;
