import { createJsonResponse, type HttpResponse } from './http';

const GOOGLE_ERRORS = {
  invalidArgument: {
    code: 400,
    status: 'INVALID_ARGUMENT',
    domain: 'global',
    reason: 'invalidArgument',
    message: 'Invalid argument.',
  },
  preconditionFailed: {
    code: 400,
    status: 'FAILED_PRECONDITION',
    domain: 'global',
    reason: 'failedPrecondition',
    message: 'Precondition check failed.',
  },
  noMailbox: {
    code: 400,
    status: 'FAILED_PRECONDITION',
    domain: 'global',
    reason: 'failedPrecondition',
    message: 'Mail service not enabled',
  },
  unauthorized: {
    code: 401,
    status: 'UNAUTHENTICATED',
    domain: 'global',
    reason: 'authError',
    message: 'Invalid Credentials',
  },
  quotaExceeded: {
    code: 403,
    status: 'PERMISSION_DENIED',
    domain: 'usageLimits',
    reason: 'rateLimitExceeded',
    message:
      "Quota exceeded for quota metric 'Queries' and limit 'Queries per minute per user' of service 'gmail.googleapis.com'.",
  },
  scopeDenied: {
    code: 403,
    status: 'PERMISSION_DENIED',
    domain: 'global',
    reason: 'insufficientPermissions',
    message: 'Request had insufficient authentication scopes.',
  },
  forbidden: {
    code: 403,
    status: 'PERMISSION_DENIED',
    domain: 'global',
    reason: 'domainPolicy',
    message: 'The domain administrators have disabled Gmail apps.',
  },
  notFound: {
    code: 404,
    status: 'NOT_FOUND',
    domain: 'global',
    reason: 'notFound',
    message: 'Requested entity was not found.',
  },
  tooManyRequests: {
    code: 429,
    status: 'RESOURCE_EXHAUSTED',
    domain: 'global',
    reason: 'rateLimitExceeded',
    message: 'Too many concurrent requests for user.',
  },
  serverError: {
    code: 500,
    status: 'INTERNAL',
    domain: 'global',
    reason: 'backendError',
    message: 'Internal error encountered.',
  },
};

export type GoogleErrorKind = keyof typeof GOOGLE_ERRORS;

export const GOOGLE_ERROR_KINDS = Object.keys(
  GOOGLE_ERRORS,
) as GoogleErrorKind[];

export const createErrorResponse = (
  kind: GoogleErrorKind,
  message: string = GOOGLE_ERRORS[kind].message,
): HttpResponse => {
  const { code, status, domain, reason } = GOOGLE_ERRORS[kind];
  return createJsonResponse(code, {
    error: { code, message, errors: [{ message, domain, reason }], status },
  });
};
