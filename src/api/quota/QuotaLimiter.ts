import { AppError } from '../../types/failure';
import type { CancelTimer, Clock } from '../../types/services';
import { QuotaWindow } from './QuotaWindow';

/**
 * The units to which each priority may fill the window; a higher limit is also
 * served first. `promoted` is a scan that the player is waiting for. It stops
 * short of Gmail's limit, so that it cannot block a label change or an undo.
 */
const WINDOW_LIMIT_UNITS = {
  interactive: 6000,
  promoted: 5800,
  verification: 5200,
  background: 4000,
};

const MAX_IN_FLIGHT_COUNT = 5;

/** How often blocked requests are checked for free quota and a new priority. */
const POLL_INTERVAL_MS = 100;

export type QuotaPriority = keyof typeof WINDOW_LIMIT_UNITS;

export interface QuotaRequest {
  units: number;
  /** Read repeatedly while the request waits. */
  getPriority(): QuotaPriority;
  signal?: AbortSignal;
  /** Receives true when the request starts to wait for quota, then false. */
  onQuotaWait?(isWaiting: boolean): void;
}

interface QueueEntry {
  request: QuotaRequest;
  isWaitingForQuota: boolean;
  startRequest(): void;
  cancelRequest(): void;
}

const getLimitUnits = (entry: QueueEntry): number =>
  WINDOW_LIMIT_UNITS[entry.request.getPriority()];

/** Keeps one account's requests within Gmail's quota and concurrency limits. */
export class QuotaLimiter {
  private readonly window: QuotaWindow;
  private readonly queue = new Set<QueueEntry>();
  private inFlightCount = 0;
  private cancelPoll?: CancelTimer;

  constructor(private readonly clock: Clock) {
    this.window = new QuotaWindow(clock);
  }

  /** Rejects with kind `cancelled` if `request.signal` aborts before the send. */
  async runRequest<Result>(
    request: QuotaRequest,
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    await this.acquireSlot(request);
    try {
      return await sendRequest();
    } finally {
      this.inFlightCount -= 1;
      this.drainQueue();
    }
  }

  private acquireSlot(request: QuotaRequest): Promise<void> {
    return new Promise((resolve, reject) => {
      const entry: QueueEntry = {
        request,
        isWaitingForQuota: false,
        startRequest: resolve,
        cancelRequest: () => {
          this.removeEntry(entry);
          reject(new AppError('cancelled', 'signal aborted before the send'));
        },
      };
      if (request.signal?.aborted) {
        entry.cancelRequest();
        return;
      }
      request.signal?.addEventListener('abort', entry.cancelRequest);
      this.queue.add(entry);
      this.drainQueue();
    });
  }

  private drainQueue(): void {
    while (this.queue.size > 0 && this.inFlightCount < MAX_IN_FLIGHT_COUNT) {
      const entry = [...this.queue].reduce((first, other) =>
        getLimitUnits(other) > getLimitUnits(first) ? other : first,
      );
      const { units } = entry.request;
      if (this.window.getUsedUnits() + units > getLimitUnits(entry)) {
        this.waitForQuota();
        return;
      }
      this.window.addCharge(units);
      this.inFlightCount += 1;
      this.removeEntry(entry);
      entry.startRequest();
    }
  }

  private waitForQuota(): void {
    this.cancelPoll?.();
    this.cancelPoll = this.clock.setTimer(
      () => this.drainQueue(),
      POLL_INTERVAL_MS,
    );
    for (const entry of this.queue) {
      if (!entry.isWaitingForQuota) {
        entry.isWaitingForQuota = true;
        entry.request.onQuotaWait?.(true);
      }
    }
  }

  private removeEntry(entry: QueueEntry): void {
    this.queue.delete(entry);
    entry.request.signal?.removeEventListener('abort', entry.cancelRequest);
    if (entry.isWaitingForQuota) {
      entry.request.onQuotaWait?.(false);
    }
  }
}
