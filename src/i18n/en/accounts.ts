export const accounts = {
  title: 'Accounts',
  chipLabel: 'Switch account',
  add: 'Add account',
  connecting: 'Connecting…',
  remove: 'Remove account',
  manage: 'Manage accounts',
  active: 'Active',
  useLabel: 'Switch to {{email}}',
  reconnectLabel: 'Reconnect {{email}}',
  addedOn: 'Added {{date}}',
  removeButton: 'Remove',
  removeLabel: 'Remove {{email}}',
  sharedProgress: 'Your level, streak and badges count across all accounts.',
  removal: {
    title: 'Remove {{email}}?',
    message:
      'Its history leaves this phone, so its actions can’t be undone and pending ones stop. Google then disconnects Sweepcade from this account on every device. Your points and badges stay.',
  },
} as const;
