export const onboarding = {
  next: 'Next',
  step: 'Step {{step}} of {{stepCount}}',
  connect: 'Connect Gmail',
  connecting: 'Connecting…',
  connectError: {
    denied: 'Mail access is needed to clean your inbox',
    failed: 'Couldn’t sign in. Check your connection and try again.',
  },
  privacy: {
    title: 'Your mail is yours',
    message: 'Clean your Gmail like an arcade game. Nobody else gets a look.',
    promises: {
      password: 'We never see your password',
      server: 'No mail ever reaches our server',
      reading: 'No automated or AI reading',
      ads: 'No ads',
      sale: 'No sale of your data',
    },
    optionalTitle: 'Help us improve',
    optionalDetail: 'Optional',
    usageTitle: 'Anonymous usage counts',
    usageSubtitle: 'Numbers only, never your mail',
    crashTitle: 'Crash reports',
    crashSubtitle: 'No senders, subjects or content',
  },
  moves: {
    title: 'Three moves',
    message:
      'One swipe clears an email, or everything from a sender. Changed your mind? Undo it from History.',
    cue: 'Swipe left to archive, up to delete, right to keep',
  },
  game: {
    title: 'Play to zero',
    message:
      'Every swipe scores. Climb from Rookie to Inbox God, one new hat at a time.',
    levels: '{{count}} levels',
    streaks: 'Daily streaks',
    badges: '{{count}} badges',
  },
} as const;
