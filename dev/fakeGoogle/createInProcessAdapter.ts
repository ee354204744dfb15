import {
  Axios,
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { sleep } from '../../src/utils/sleep';
import type { GoogleState } from './GoogleState';
import type { HttpRequest, HttpResponse } from './http';
import { serveRequest, SITES_PATH } from './serveRequest';

const buildUrl = (config: InternalAxiosRequestConfig): URL => {
  const { baseURL, url: path, params, paramsSerializer } = config;
  const url = new URL(
    new Axios({}).getUri({ baseURL, url: path, params, paramsSerializer }),
  );
  return url.hostname.endsWith('.example')
    ? new URL(SITES_PATH + url.host + url.pathname + url.search, url)
    : url;
};

const buildRequest = (config: InternalAxiosRequestConfig): HttpRequest => ({
  method: (config.method ?? 'get').toUpperCase(),
  url: buildUrl(config),
  headers: Object.fromEntries(
    Object.entries(config.headers.toJSON(true)).map(([name, value]) => [
      name.toLowerCase(),
      String(value),
    ]),
  ),
  body: String(config.data ?? ''),
});

const createTimeoutError = (
  config: InternalAxiosRequestConfig,
  request: HttpRequest,
): AxiosError =>
  new AxiosError(
    `timeout of ${config.timeout}ms exceeded`,
    config.transitional?.clarifyTimeoutError
      ? AxiosError.ETIMEDOUT
      : AxiosError.ECONNABORTED,
    config,
    request,
  );

const settleResponse = (
  config: InternalAxiosRequestConfig,
  request: HttpRequest,
  { status, headers, body }: HttpResponse,
): AxiosResponse => {
  const response = {
    data: body,
    status,
    statusText: '',
    headers,
    config,
    request,
  };
  if (!config.validateStatus || config.validateStatus(status)) {
    return response;
  }
  throw new AxiosError(
    `Request failed with status code ${status}`,
    status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
    config,
    request,
    response,
  );
};

/**
 * An axios adapter that opens no socket. A host under `.example` is a sender's
 * site; every other host is Google. Latency and `timeout` run on the fake's
 * clock, and errors are those of the XHR adapter that phones use.
 */
export const createInProcessAdapter =
  (google: GoogleState): AxiosAdapter =>
  async config => {
    const request = buildRequest(config);
    const { delayMs, response } = serveRequest(google, request);
    const timeoutMs = config.timeout || Infinity;
    const signal = config.signal as AbortSignal | undefined;
    if (delayMs > 0) {
      await sleep(google.clock, Math.min(delayMs, timeoutMs), signal);
    }
    if (signal?.aborted) {
      throw new CanceledError();
    }
    if (delayMs >= timeoutMs) {
      throw createTimeoutError(config, request);
    }
    if (!response) {
      throw new AxiosError(
        'Network Error',
        AxiosError.ERR_NETWORK,
        config,
        request,
      );
    }
    return settleResponse(config, request, response);
  };
