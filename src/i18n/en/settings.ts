export const settings = {
  title: 'Settings',
  section: { game: 'Game', privacy: 'Privacy' },
  connectedCount: '{{count, number}} connected',
  version: 'Sweepcade {{version}}',
  haptics: 'Haptics',
  earlyArchive: {
    title: 'Clear my inbox now',
    subtitle: 'Archive first, check senders after',
  },
  reminder: {
    title: 'Daily reminder',
    subtitleOn: 'Every day at {{time}}',
    subtitleOff: 'Keep your streak alive',
    time: 'Reminder time',
    timeSubtitle: 'Skipped once you’ve played',
    deniedTitle: 'Notifications are off',
    deniedMessage: 'Allow them for Sweepcade in your phone’s settings.',
    openSystemSettings: 'Open',
    notificationTitle: 'Your inbox is waiting',
    notificationBody: 'One swipe counts for today’s streak.',
  },
  reset: {
    title: 'Reset game data',
    confirmTitle: 'Reset game data?',
    message:
      'Your points, streak, badges and history go back to zero. Past actions can no longer be undone, and pending ones stop. Your accounts, settings and blocked senders stay.',
    confirm: 'Reset my game',
  },
  erase: {
    mailNotRestored:
      'Some mail left your inbox before its sender was checked, and Gmail can’t put it back right now. If you continue, it stays in All Mail.',
    force: 'Continue anyway',
    failed: 'That didn’t finish. {{reason}} Please try again.',
  },
  revoke: {
    rowTitle: 'How to revoke access',
    title: 'Revoke access',
    intro:
      'Sweepcade never sees your password, and you can end its access at any time.',
    inAppTitle: 'In Sweepcade',
    inAppSubtitle: 'This revokes its access too',
    inGoogleTitle: 'In your Google Account',
    steps: {
      open: 'Open your third-party connections',
      select: 'Select Sweepcade',
      confirm: 'Delete all connections, then confirm',
    },
    filtersStay:
      'Blocked senders stay blocked, because their filters live in Gmail.',
    openGoogle: 'Open Google Account',
  },
  blocked: {
    title: 'Blocked senders',
    screenTitle: 'Blocked',
    count: '{{count, number}} blocked',
    intro: 'New mail from these senders skips your inbox.',
    stillSending: 'Still sending',
    filterDeleted: 'Filter deleted in Gmail',
    unblock: 'Unblock',
    unblockLabel: 'Unblock {{sender}}',
    remove: 'Remove',
    removeLabel: 'Remove {{sender}}',
    unblockFailed: 'Couldn’t unblock. {{reason}}',
    checkFailed: 'Couldn’t check these filters in Gmail',
    loadFailed: 'Couldn’t load your blocked senders.',
    loadFailedTitle: 'Can’t load',
    emptyTitle: 'Nobody blocked',
    emptyMessage:
      'Hold a BULK card and choose Aggressive Unsubscribe to block its sender.',
  },
} as const;
