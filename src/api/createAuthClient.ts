import type { AxiosAdapter } from 'axios';
import { SERVER_PATHS } from '../config/endpoints';
import {
  getFailureKind,
  isUnanswered,
  type FailureKind,
} from '../types/failure';
import type { AuthApi } from './AuthApi';
import { createHttpClient, parseResponse } from './httpClient';
import {
  exchangeResponseSchema,
  refreshResponseSchema,
} from './schemas/auth.schema';

const REFUSAL_KINDS_BY_STATUS: Record<number, FailureKind> = {
  401: 'unauthorized',
  403: 'scope_denied',
};

export const createAuthClient = (
  serverUrl: string,
  adapter?: AxiosAdapter,
): AuthApi => {
  const client = createHttpClient(
    { baseURL: serverUrl, adapter },
    ({ status }) => REFUSAL_KINDS_BY_STATUS[status],
  );

  const postWithRetry = async (
    path: string,
    body: object,
  ): Promise<unknown> => {
    try {
      return (await client.post(path, body)).data;
    } catch (error) {
      if (!isUnanswered(getFailureKind(error))) {
        throw error;
      }
      return (await client.post(path, body)).data;
    }
  };

  return {
    exchangeCode: async request =>
      parseResponse(
        exchangeResponseSchema,
        await postWithRetry(SERVER_PATHS.exchange, request),
      ),

    refreshAccessToken: async refreshHandle =>
      parseResponse(
        refreshResponseSchema,
        await postWithRetry(SERVER_PATHS.refresh, { refreshHandle }),
      ),

    revokeGrant: async refreshHandle => {
      await postWithRetry(SERVER_PATHS.revoke, { refreshHandle });
    },
  };
};
