export const queue = {
  title: 'Cleanup progress',
  inInbox: 'in your inbox',
  cleared:
    '{{clearedCount, number}} cleared since you started with {{initialCount, number}}',
  pending: 'Still moving',
  timeLeft: 'About {{duration}} left',
  keepOpen: 'About {{duration}} left. Keep Sweepcade open to finish.',
  explanation:
    'Sweepcade checks who sent each email, at the pace Gmail allows. Keep the app open to finish soonest.',
  paused: {
    offline: 'Paused until you’re back online.',
    reauthNeeded: 'Paused until you reconnect this account.',
    serverUnreachable: 'Paused until the sign-in server is back.',
  },
  more: 'And {{count, number}} more in History',
  idle: 'Nothing is waiting. Gmail is up to date with your swipes.',
  earlyArchive: {
    title: 'That’s a lot of mail',
    message:
      'Sweepcade can take it out of your inbox right now, check the senders afterwards, and put back anything that came from someone else.',
    confirm: 'Clear my inbox now',
    decline: 'Check each email first',
    remembered: 'You can change this later in Settings.',
  },
} as const;
