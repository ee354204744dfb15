import { createErrorResponse } from './errors';
import { applyWithFault, type ApiMethod } from './FaultInjector';
import { findGmailRoute } from './gmail/routes';
import { serveGmailRequest } from './gmail/serveGmailRequest';
import type { GoogleState } from './GoogleState';
import type { HttpRequest, HttpResponse, Outcome } from './http';
import { getUserInfo, issueTokens, revokeGrant } from './oauth/tokenHandlers';
import { HANGING_SITE_HOST, respondAsSite } from './sites/respondAsSite';

export const SITES_PATH = '/sites/';
/** Longer than any timeout of the app. */
const HANG_DURATION_MS = 600_000;

const serveWithFaults = (
  state: GoogleState,
  method: ApiMethod,
  applyRequest: () => HttpResponse,
): Outcome => {
  const fault = state.faults.takeFault(method);
  return {
    delayMs: state.latencyMs + (fault?.delayMs ?? 0),
    response: applyWithFault(fault, applyRequest),
  };
};

const serveSiteRequest = (
  state: GoogleState,
  request: HttpRequest,
): Outcome => {
  const { pathname, search } = request.url;
  const url = new URL(`https://${pathname.slice(SITES_PATH.length)}${search}`);
  const outcome = serveWithFaults(state, 'unsubscribe', () => {
    state.unsubscribeRequests.push({ ...request, url: url.href });
    return respondAsSite({ ...request, url });
  });
  return url.host === HANGING_SITE_HOST
    ? { delayMs: HANG_DURATION_MS, response: null }
    : outcome;
};

/**
 * Applies one API request synchronously. The HTTP server and the in-process
 * adapter both call it, and differ only in how they deliver the outcome.
 */
export const serveRequest = (
  state: GoogleState,
  request: HttpRequest,
): Outcome => {
  const gmailRoute = findGmailRoute(request);
  if (gmailRoute) {
    return serveGmailRequest(state, gmailRoute, request);
  }
  if (request.url.pathname.startsWith(SITES_PATH)) {
    return serveSiteRequest(state, request);
  }
  const endpoint = `${request.method} ${request.url.pathname}`;
  switch (endpoint) {
    case 'POST /token':
      return serveWithFaults(state, 'token', () => issueTokens(state, request));
    case 'POST /revoke':
      return serveWithFaults(state, 'revoke', () =>
        revokeGrant(state, request),
      );
    case 'GET /v1/userinfo':
      return serveWithFaults(state, 'userinfo', () =>
        getUserInfo(state, request),
      );
    default:
      return {
        delayMs: 0,
        response: createErrorResponse(
          'notFound',
          `Fake Google does not implement ${endpoint}`,
        ),
      };
  }
};
