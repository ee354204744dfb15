import axios, {
  AxiosError,
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type CreateAxiosDefaults,
} from 'axios';
import type { z } from 'zod';
import { AppError, type FailureKind } from '../types/failure';

const REQUEST_TIMEOUT_MS = 15_000;

/** Returns undefined for a response that its status alone classifies. */
export type ResponseClassifier = (
  response: AxiosResponse<unknown>,
) => FailureKind | undefined;

const FAILURE_KINDS_BY_STATUS: Record<number, FailureKind> = {
  403: 'forbidden',
  404: 'not_found',
  408: 'timeout',
  429: 'rate_limited',
};

const classifyStatus = (status: number): FailureKind =>
  FAILURE_KINDS_BY_STATUS[status] ??
  (status >= 500 ? 'server_error' : 'invalid_request');

/** Keeps no part of `error`, which holds the URL, the token and the bodies. */
const convertError = (
  error: unknown,
  classifyResponse?: ResponseClassifier,
): AppError => {
  if (isAxiosError(error) && error.response) {
    const { status } = error.response;
    return new AppError(
      classifyResponse?.(error.response) ?? classifyStatus(status),
      `Request failed with HTTP status ${status}`,
    );
  }
  if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) {
    return new AppError(
      'timeout',
      `Request timed out after ${REQUEST_TIMEOUT_MS} ms`,
    );
  }
  return new AppError('network', 'Request received no response');
};

/** Returns a client that sends no cookies and rejects only with AppError. */
export const createHttpClient = (
  defaults: CreateAxiosDefaults,
  classifyResponse?: ResponseClassifier,
): AxiosInstance => {
  const client = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // React Native's XMLHttpRequest sends cookies by default.
    withCredentials: false,
    ...defaults,
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw convertError(error, classifyResponse);
  });
  return client;
};

export const parseResponse = <Output>(
  schema: z.ZodType<Output>,
  body: unknown,
): Output => {
  const result = schema.safeParse(body);
  if (!result.success) {
    const path = ['body', ...(result.error.issues[0]?.path ?? [])].join('.');
    throw new AppError('invalid_response', `Response has an invalid ${path}`);
  }
  return result.data;
};

export const buildBearerHeaders = (
  accessToken: string,
): { Authorization: string } => ({ Authorization: `Bearer ${accessToken}` });
