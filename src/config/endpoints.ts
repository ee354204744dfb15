export const GOOGLE_ENDPOINTS = {
  gmailUrl: 'https://gmail.googleapis.com',
  userInfoUrl: 'https://openidconnect.googleapis.com/v1/userinfo',
} as const;

/** Routes of the Sweepcade server, relative to its address. */
export const SERVER_PATHS = {
  authorize: '/auth/google/start',
  exchange: '/auth/google/exchange',
  refresh: '/auth/google/refresh',
  revoke: '/auth/revoke',
  usage: '/usage',
  crash: '/crash',
} as const;
