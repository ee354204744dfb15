export const notices = {
  modeSwitched: {
    bulk: 'No emails in SOLO — switched to BULK',
    solo: 'No emails in BULK — switched to SOLO',
  },
  actionFailed: {
    archive: 'Couldn’t archive mail from {{sender}}.',
    delete: 'Couldn’t delete mail from {{sender}}.',
    keep: 'Couldn’t keep mail from {{sender}}.',
    unsubscribe: 'Couldn’t clear mail from {{sender}}.',
    undo: 'Couldn’t bring back mail from {{sender}}.',
  },
  partlyMoved_one: '1 email was already moved.',
  partlyMoved_other: '{{count, number}} emails were already moved.',
  retryInHistory: 'You can retry from History.',
  actionNotStored: 'That move couldn’t be saved, so your mail wasn’t changed.',
  queueFull: 'Too many moves are waiting for Gmail. Give them a moment.',
  undoStarted: 'Bringing back mail from {{sender}}',
  undoIncomplete_one: '1 email couldn’t be restored.',
  undoIncomplete_other: '{{count, number}} emails couldn’t be restored.',
  unsubscribeFailed: 'Couldn’t unsubscribe from {{sender}}.',
  unsubscribeUnanswered:
    'The request to unsubscribe from {{sender}} got no answer.',
  filter: {
    already_exists: '{{sender}} was already blocked in Gmail.',
    limit_reached:
      'Couldn’t block {{sender}}: Gmail allows only 1,000 filters.',
    failed: 'Couldn’t block {{sender}}. New mail may still arrive.',
  },
  unsubscribeUndone:
    'Your mail is back. The unsubscribe itself can’t be undone.',
  differentAccountConnected:
    'You signed in as {{email}}, so that account is active now.',
  writeFailureTitle: 'Couldn’t save your progress',
  writeFailureMessage: 'Free up some space on this phone.',
} as const;
