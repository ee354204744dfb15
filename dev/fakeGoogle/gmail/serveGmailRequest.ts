import { z } from 'zod';
import { createErrorResponse, type GoogleErrorKind } from '../errors';
import { applyWithFault } from '../FaultInjector';
import type { GoogleState } from '../GoogleState';
import type { HttpRequest, HttpResponse, Outcome } from '../http';
import { UnsupportedQueryError } from '../mailbox/compileQuery';
import type { Mailbox } from '../mailbox/Mailbox';
import { MODIFY_SCOPE, SETTINGS_SCOPE } from '../oauth/scopes';
import { getQuotaUnits, type GmailMethod } from './QuotaMeter';
import type { GmailRoute } from './routes';

const RATE_LIMIT_KINDS: string[] = [
  'quotaExceeded',
  'tooManyRequests',
] satisfies GoogleErrorKind[];

const getRequiredScope = (method: GmailMethod): string =>
  method === 'filters.create' || method === 'filters.delete'
    ? SETTINGS_SCOPE
    : MODIFY_SCOPE;

const runHandler = (
  { handleCall, pathParameters }: GmailRoute,
  request: HttpRequest,
  mailbox: Mailbox,
): HttpResponse => {
  try {
    const body: unknown = JSON.parse(request.body || '{}');
    const query = request.url.searchParams;
    return handleCall({ mailbox, pathParameters, query, body });
  } catch (error) {
    if (error instanceof z.ZodError) {
      return createErrorResponse('invalidArgument', z.prettifyError(error));
    }
    if (error instanceof SyntaxError) {
      return createErrorResponse('invalidArgument', 'Invalid JSON payload.');
    }
    if (error instanceof UnsupportedQueryError) {
      // The app discards the text of Gmail's errors, so log it as well.
      console.error(error.message);
      return createErrorResponse('invalidArgument', error.message);
    }
    throw error;
  }
};

/** Applies, in order: faults, authentication, rate limits and the handler. */
export const serveGmailRequest = (
  state: GoogleState,
  route: GmailRoute,
  request: HttpRequest,
): Outcome => {
  const { method } = route;
  const { quota } = state;
  const grant = state.findBearerGrant(request);
  const fault = state.faults.takeFault(method, grant?.email);
  const delayMs = state.latencyMs + (fault?.delayMs ?? 0);
  const initialSpentUnits = quota.spentUnits;

  const response = applyWithFault(fault, () => {
    if (!grant) {
      return createErrorResponse('unauthorized');
    }
    if (!grant.scopes.includes(getRequiredScope(method))) {
      return createErrorResponse('scopeDenied');
    }
    const { mailbox, quotaMeter } = state.getAccount(grant.email);
    const units = getQuotaUnits(method, request.url.searchParams);
    const exceededLimit =
      quota.isEnforced && quotaMeter.findExceededLimit(units);
    if (exceededLimit) {
      quota.rateLimitResponseCount += 1;
      return createErrorResponse(exceededLimit);
    }
    quotaMeter.chargeRequest(units, delayMs);
    quota.spentUnits += units;
    return runHandler(route, request, mailbox);
  });

  if (fault && RATE_LIMIT_KINDS.includes(fault.kind)) {
    quota.rateLimitResponseCount += 1;
  }
  const loggedRequest = {
    timeMs: state.clock.now(),
    method,
    email: grant?.email,
    url: request.url.href,
    body: request.body,
    status: response?.status ?? null,
    quotaUnits: quota.spentUnits - initialSpentUnits,
  };
  state.requests.push(loggedRequest);
  state.onRequest?.(loggedRequest);
  return { delayMs, response };
};
