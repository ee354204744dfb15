import type { FailureKind } from '../../types/failure';
import type { ResponseClassifier } from '../httpClient';
import { gmailErrorSchema } from '../schemas/gmailError.schema';

/** Gmail gives these failures one `reason`; only `message` separates them. */
const classifyFailedPrecondition = (message: string): FailureKind => {
  if (message.includes('Filter already exists')) {
    return 'duplicate_filter';
  }
  return message.includes('Mail service not enabled')
    ? 'no_mailbox'
    : 'server_error';
};

export const classifyGmailResponse: ResponseClassifier = ({ status, data }) => {
  if (status === 401) {
    return 'unauthorized';
  }
  const error = gmailErrorSchema.safeParse(data).data?.error;
  switch (error?.errors[0]?.reason) {
    case 'rateLimitExceeded':
    case 'userRateLimitExceeded':
    case 'quotaExceeded':
      return 'rate_limited';
    case 'insufficientPermissions':
      return 'scope_denied';
    case 'failedPrecondition':
      return classifyFailedPrecondition(error.message);
    default:
      return undefined;
  }
};
