export type FailureKind =
  /** No response: the request may or may not have been applied. */
  | 'network'
  | 'timeout'
  /** 429, or 403 with a rate-limit reason. */
  | 'rate_limited'
  /** 5xx, or a transient `failedPrecondition`. */
  | 'server_error'
  /** The grant was refused: the account must sign in again. */
  | 'unauthorized'
  /** The grant lacks a Gmail scope. */
  | 'scope_denied'
  /** No access token could be obtained because of an outage. */
  | 'auth_unavailable'
  /** 403 that a retry cannot fix, such as a domain policy or a daily limit. */
  | 'forbidden'
  /** The Google account has no Gmail mailbox. */
  | 'no_mailbox'
  | 'not_found'
  | 'duplicate_filter'
  | 'invalid_request'
  | 'invalid_response'
  | 'storage'
  | 'cancelled'
  | 'unexpected';

/** Its message never contains mail content, an address or a token. */
export class AppError extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string) {
    super(message);
    this.name = 'AppError';
    this.kind = kind;
  }
}

export const getFailureKind = (error: unknown): FailureKind =>
  error instanceof AppError ? error.kind : 'unexpected';

/** Whether Gmail answered that it did not apply the request. */
export const isRefusal = (error: unknown): boolean =>
  ['rate_limited', 'forbidden', 'invalid_request'].includes(
    getFailureKind(error),
  );

export const isUnanswered = (kind: FailureKind): boolean =>
  kind === 'network' || kind === 'timeout';
