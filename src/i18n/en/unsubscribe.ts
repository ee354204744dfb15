export const unsubscribe = {
  offer: {
    title: 'Couldn’t unsubscribe from {{sender}}',
    web: 'You can finish on their page at {{host}}. Their mail is cleared either way.',
    mailto:
      'Sweepcade can email the request to {{recipient}} instead. Their mail is cleared either way.',
    openPage: 'Open their page',
    sendMail: 'Send the email',
    decline: 'Not now',
  },
  page: {
    title: 'Unsubscribe',
    hint: 'Finish on this page, then tap Done.',
    done: 'Done',
  },
} as const;
