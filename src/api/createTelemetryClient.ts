import type { AxiosAdapter } from 'axios';
import { SERVER_PATHS } from '../config/endpoints';
import { createHttpClient } from './httpClient';
import type { TelemetryApi } from './TelemetryApi';

export const createTelemetryClient = (
  serverUrl: string,
  adapter?: AxiosAdapter,
): TelemetryApi => {
  const client = createHttpClient({ baseURL: serverUrl, adapter });
  return {
    sendUsage: async request => {
      await client.post(SERVER_PATHS.usage, request);
    },

    sendCrashReport: async report => {
      await client.post(SERVER_PATHS.crash, report);
    },
  };
};
