import type { AxiosAdapter } from 'axios';
import type { Apis } from '../services/AppDependencies';
import { createAuthClient } from './createAuthClient';
import { createProfileClient } from './createProfileClient';
import { createTelemetryClient } from './createTelemetryClient';
import { createUnsubscribeClient } from './createUnsubscribeClient';
import { createGmailClient } from './gmail/createGmailClient';

interface ApiSettings {
  serverUrl: string;
  /** An origin, without a path. */
  gmailUrl: string;
  userInfoUrl: string;
  /** Replaces the platform's HTTP transport. */
  adapter?: AxiosAdapter;
  /** The transport of one-click requests; defaults to `adapter`. */
  unsubscribeAdapter?: AxiosAdapter;
}

/** Each service has its own client, so that a token reaches only its host. */
export const createApis = ({
  serverUrl,
  gmailUrl,
  userInfoUrl,
  adapter,
  unsubscribeAdapter = adapter,
}: ApiSettings): Apis => ({
  authApi: createAuthClient(serverUrl, adapter),
  profileApi: createProfileClient(userInfoUrl, adapter),
  telemetryApi: createTelemetryClient(serverUrl, adapter),
  unsubscribeApi: createUnsubscribeClient(unsubscribeAdapter),
  createMailApi: tokenSource =>
    createGmailClient(gmailUrl, tokenSource, adapter),
});
