export const detail = {
  title: 'Email',
  body: 'Email body',
  loading: 'Loading the email',
  headers: {
    toggleHint: 'Shows or hides the recipients and the full date',
    toMe: 'To me',
    toRecipient: 'To {{recipient}}',
    dateTime: '{{date}}, {{time}}',
    from: 'From',
    replyTo: 'Reply to',
    to: 'To',
    cc: 'Cc',
    date: 'Date',
    size: 'Size',
  },
  remoteContent: {
    message: 'Images are off to block trackers',
    show: 'Show',
    showLabel: 'Show images',
  },
  attachment: '{{name}} · {{size}}',
  unnamedAttachment: 'Unnamed file',
  pager: {
    previous: 'Previous email',
    next: 'Next email',
    position: '{{position, number}} of {{total, number}}',
    onlyThisEmail: 'Only this email',
  },
  bulkAction: {
    regular: '{{action}} {{total, number}}',
    narrow: '{{action}}\n{{total, number}}',
  },
  cue: {
    ready: 'Swipe this bar, or tap a move',
    offline: 'Swiping is paused while offline',
    reauthNeeded: 'Reconnect Gmail to keep swiping',
    serverUnreachable: 'Paused until the server is back',
  },
  link: {
    web: {
      title: 'Open this link?',
      message: 'It leads out of Sweepcade, to:',
      confirm: 'Open link',
    },
    email: {
      title: 'Write an email?',
      message: 'Your mail app will start an email to:',
      confirm: 'Write email',
    },
    phone: {
      title: 'Call this number?',
      message: 'Your phone app will open with:',
      confirm: 'Call',
    },
    failed: 'No app on this phone could open it.',
  },
  unavailable: {
    offline: {
      title: 'You’re offline',
      message: 'This email will open as soon as you’re back online.',
    },
    reauthNeeded: {
      title: 'Signed out',
      message: 'Reconnect this account to read the email.',
    },
    serverUnreachable: {
      title: 'No signal',
      message:
        'The sign-in server can’t be reached. This email will open when it’s back.',
    },
  },
  failedTitle: 'Can’t open it',
  missing: {
    title: 'Already gone',
    message: 'This email is no longer in Gmail. It was deleted somewhere else.',
    dismiss: 'Skip it',
  },
  empty: {
    title: 'Nothing inside',
    message: 'This email has no text.',
  },
  tooLarge: {
    title: 'Too big to show',
    message:
      'Sweepcade shows up to {{limit}} of text. Read this one in Gmail, or sort it here.',
  },
} as const;
