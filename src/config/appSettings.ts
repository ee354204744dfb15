import { GOOGLE_ENDPOINTS } from './endpoints';

export interface AppSettings {
  serverUrl: string;
  /** Must be one of the server's app redirect URLs. */
  redirectUrl: string;
  gmailUrl: string;
  userInfoUrl: string;
}

export const createReleaseSettings = (
  serverHost: string | undefined,
): AppSettings => {
  if (!serverHost) {
    throw new Error('This bundle was built without SWEEPCADE_SERVER_HOST.');
  }
  const serverUrl = `https://${serverHost}`;
  return {
    ...GOOGLE_ENDPOINTS,
    serverUrl,
    // android/app/src/release/AndroidManifest.xml claims the same path.
    redirectUrl: `${serverUrl}/app/oauth`,
  };
};
