export const MODIFY_SCOPE = 'https://www.googleapis.com/auth/gmail.modify';
export const SETTINGS_SCOPE =
  'https://www.googleapis.com/auth/gmail.settings.basic';
export const IDENTITY_SCOPES = ['openid', 'email', 'profile'];
