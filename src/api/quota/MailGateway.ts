import { getFailureKind, isRefusal, isUnanswered } from '../../types/failure';
import type { Clock } from '../../types/services';
import { sleep } from '../../utils/sleep';
import type { MailApi } from '../MailApi';
import { QuotaLimiter, type QuotaRequest } from './QuotaLimiter';
import { QUOTA_WINDOW_MS } from './QuotaWindow';

export const BACKOFF_DELAYS_MS = [1000, 2000, 4000, 8000];

/** A `write` is idempotent; a repeated `create` could take effect twice. */
type CallKind = 'read' | 'write' | 'create';

interface GatewayOptions {
  mailApi: MailApi;
  clock: Clock;
  /** Google refused the grant, or the grant lacks a Gmail scope. */
  onAccessRefused(): void;
}

interface ClientOptions extends Omit<QuotaRequest, 'units'> {
  /** After the last backoff, pause for the quota window instead of rejecting. */
  canWaitForQuota?: boolean;
}

/** The one path to an account's mailbox: adds quota, retries and cancellation. */
export class MailGateway {
  private readonly limiter: QuotaLimiter;

  constructor(private readonly options: GatewayOptions) {
    this.limiter = new QuotaLimiter(options.clock);
  }

  /**
   * After `client.signal` aborts, a call that is queued, backing off or new
   * rejects with kind `cancelled`; one in flight settles normally.
   */
  createClient(client: ClientOptions): MailApi {
    const { mailApi } = this.options;
    const wrapMethod =
      <Arguments extends unknown[], Result>(
        method: (...args: Arguments) => Promise<Result>,
        kind: CallKind,
        units: number,
      ) =>
      (...args: Arguments): Promise<Result> =>
        this.sendWithRetries({ ...client, units }, kind, () =>
          method.apply(mailApi, args),
        );

    // The units are Gmail's prices for projects created since May 2026.
    return {
      listMessages: wrapMethod(mailApi.listMessages, 'read', 5),
      getMessageSummary: wrapMethod(mailApi.getMessageSummary, 'read', 20),
      getFullMessage: wrapMethod(mailApi.getFullMessage, 'read', 60),
      getAttachmentData: wrapMethod(mailApi.getAttachmentData, 'read', 20),
      getInboxTotal: wrapMethod(mailApi.getInboxTotal, 'read', 1),
      modifyMessage: wrapMethod(mailApi.modifyMessage, 'write', 5),
      modifyMessages: wrapMethod(mailApi.modifyMessages, 'write', 50),
      trashMessage: wrapMethod(mailApi.trashMessage, 'write', 20),
      untrashMessage: wrapMethod(mailApi.untrashMessage, 'write', 5),
      listFilters: wrapMethod(mailApi.listFilters, 'read', 1),
      createFilter: wrapMethod(mailApi.createFilter, 'create', 5),
      deleteFilter: wrapMethod(mailApi.deleteFilter, 'write', 5),
      sendMessage: wrapMethod(mailApi.sendMessage, 'create', 100),
    };
  }

  private async sendWithRetries<Result>(
    request: ClientOptions & QuotaRequest,
    kind: CallKind,
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    const { clock, onAccessRefused } = this.options;
    let backoffCount = 0;
    let serverError: unknown;
    let canRetryConnection = kind === 'read';
    for (;;) {
      try {
        return await this.limiter.runRequest(request, sendRequest);
      } catch (error) {
        const failure = getFailureKind(error);
        serverError = failure === 'server_error' ? error : serverError;
        const isRateLimited = failure === 'rate_limited';
        const canBackOff =
          isRateLimited || (failure === 'server_error' && kind !== 'create');
        const backoffDelayMs = BACKOFF_DELAYS_MS[backoffCount];

        if (canBackOff && backoffDelayMs !== undefined) {
          backoffCount += 1;
          await sleep(clock, backoffDelayMs, request.signal);
        } else if (isRateLimited && request.canWaitForQuota) {
          request.onQuotaWait?.(true);
          await sleep(clock, QUOTA_WINDOW_MS, request.signal);
          request.onQuotaWait?.(false);
        } else if (isUnanswered(failure) && canRetryConnection) {
          canRetryConnection = false;
        } else {
          if (failure === 'unauthorized' || failure === 'scope_denied') {
            onAccessRefused();
          }
          // An attempt that met a 5xx may have been applied all the same.
          throw isRefusal(error) && serverError ? serverError : error;
        }
      }
    }
  }
}
