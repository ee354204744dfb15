export const swipe = {
  openMenu: 'Open menu',
  closeMenu: 'Close menu',
  clearFilter: 'Clear filter: {{filter}}',
  rescan: 'Rescan',
  card: {
    bulkLabel_one: '{{sender}}, 1 email',
    bulkLabel_other: '{{sender}}, {{count, number}} emails',
    soloLabel: '{{sender}}: {{subject}}',
    hint: 'Opens the email',
    inInbox: 'emails in your inbox',
    inFilter: 'emails in this filter',
    dateRange: '{{oldest}} – {{newest}}',
    canUnsubscribe: 'Can unsubscribe',
    starredStay_one: '1 starred stays put',
    starredStay_other: '{{count, number}} starred stay put',
    keptStay_one: '1 kept stays put',
    keptStay_other: '{{count, number}} kept stay put',
    starredOrKeptStay: '{{count, number}} starred or kept stay put',
    worth: 'Worth {{points}} points',
    attachment: 'Attachment',
    starred: 'Starred',
    threadSiblings_one: '1 more in this conversation',
    threadSiblings_other: '{{count, number}} more in this conversation',
    more: 'More',
    moreLabel: 'More choices for this sender',
    read: 'Read',
  },
  status: {
    left: {
      bulk_one: '1 sender left',
      bulk_other: '{{count, number}} senders left',
      solo_one: '1 email left',
      solo_other: '{{count, number}} emails left',
    },
    leftShort: '{{count, number}} left',
    progressLabel: 'Progress: {{status}}. {{mode}}, {{cardsLeft}}',
    paused: 'Paused',
    starting: 'Scanning…',
    scanning: 'Scanning {{done, number}} of {{total, number}}',
    waitingForQuota: 'Waiting for Gmail',
    moving: 'Moving {{done, number}} of {{total, number}}',
    checking: '{{count, number}} out · checking',
    inboxTotal: '{{count, number}} in inbox',
  },
  hint: {
    bulk: 'Hold the card for more choices',
    unsubscribe: 'Hold the card to unsubscribe',
    solo: 'Tap the card to read it',
    keepOpen: 'About {{duration}} left · keep the app open',
  },
  undo: {
    archive: 'Archived',
    delete: 'Deleted',
    keep: 'Kept',
    unsubscribe: 'Cleared',
    bulkResult: '{{result}} {{count, number}}',
    announcement_one: '{{result}}, {{sender}}. 1 point. Undo is available.',
    announcement_other:
      '{{result}}, {{sender}}. {{count, number}} points. Undo is available.',
  },
  banner: {
    offline: {
      title: 'You’re offline',
      message: 'Swiping resumes when you’re back online.',
    },
    serverUnreachable: {
      title: 'Can’t reach the server',
      message: 'Swiping is paused.',
    },
    reauthNeeded: {
      title: 'Signed out',
      message: 'Swiping is paused.',
    },
    scanFailed: 'The scan stopped',
  },
  empty: {
    offline: {
      title: 'No signal',
      message:
        'Your mail is never stored on this phone, so cards need a connection. History, Stats and Badges still work.',
    },
    serverUnreachable: {
      title: 'Game paused',
      message:
        'We can’t renew your sign-in right now. We’ll keep trying, and your mail is safe.',
    },
    reauthNeeded: {
      title: 'Continue?',
      message:
        'Google needs you to sign in again. Reconnect to pick up where you left off.',
    },
    waitingForQuota: {
      title: 'Short break',
      message:
        'Gmail limits how fast apps may read. The scan goes on by itself within a minute.',
    },
    restoring: {
      title: 'Rewinding',
      message: 'Your mail is on its way back to the inbox.',
    },
    scanFailed: { title: 'Scan failed' },
    moving: {
      title: 'All sorted',
      message_one: '1 email is still on its way out.',
      message_other: '{{count, number}} emails are still on their way out.',
      message_zero: 'Gmail is finishing up.',
      checking:
        'The mail is out of your inbox. Sweepcade is still checking who sent it.',
    },
    filterEmpty: {
      title: 'Stage clear',
      message: 'No cards left in “{{filter}}”.',
      action: 'Show everything',
    },
  },
  scanning: {
    label: 'Scanning your inbox',
    offer: {
      bulk: 'Still looking for big senders.',
      solo: 'Still looking for one-off emails.',
    },
    switchMode: 'Play {{mode}} instead',
  },
  inboxZero: {
    title: 'Inbox\nzero!',
    announcement: 'Inbox zero!',
    message: 'Nothing left to sort.',
    count_ordinal_one: 'Nothing left to sort. That’s the {{count}}st time.',
    count_ordinal_two: 'Nothing left to sort. That’s the {{count}}nd time.',
    count_ordinal_few: 'Nothing left to sort. That’s the {{count}}rd time.',
    count_ordinal_other: 'Nothing left to sort. That’s the {{count}}th time.',
  },
  sheet: {
    archive: 'They stay in All Mail',
    delete: 'In Trash for 30 days',
    keep: 'Hidden here for 30 days',
    review: 'Review one by one',
    reviewDetail: 'Decide on each email in SOLO',
    more: 'More',
    less: 'Less',
    keepNewest: 'Keep the newest, archive the rest',
    keepNewestDetail_one: 'Archives 1 older email',
    keepNewestDetail_other: 'Archives {{count, number}} older emails',
    unsubscribe: {
      archive: 'Aggressive Unsubscribe',
      trash: 'Unsubscribe and delete',
      explanation:
        'Unsubscribes, keeps future mail out of your inbox and archives {{emails}}. The unsubscribe can’t be undone.',
    },
    block: {
      archive: 'Block and archive',
      trash: 'Block and delete',
      explanation:
        'This sender offers no unsubscribe. Keeps future mail out of your inbox and archives {{emails}}.',
    },
    trashDetail: 'Moves {{emails}} to Trash',
    method: {
      'one-click': 'One-click request to {{target}}',
      web: 'Opens a page on {{target}}',
      mailto: 'Sends an email to {{target}}',
    },
    beyondFilter:
      'Covers all {{count, number}} emails from this sender, not only this filter.',
    counting: 'Counting this sender’s mail…',
    countFailed: 'Couldn’t count this sender’s mail',
  },
} as const;
