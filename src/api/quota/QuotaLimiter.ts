import { AppError } from '../../types/failure';
import type { CancelTimer, Clock } from '../../types/services';
import { QuotaWindow } from './QuotaWindow';

/**
 * A request is sent if the window stays within `limitUnits` even while higher
 * priorities go on spending `reservedUnitsPerSecond`. A higher limit is served
 * first. The details of a card every 2 s cost 20 units per second.
 */
const BUDGETS = {
  /** Card details, Email Detail, label changes and undo. */
  interactive: { limitUnits: 6000, reservedUnitsPerSecond: 0 },
  /** Scanning and verification that the player is waiting for. */
  promoted: { limitUnits: 5800, reservedUnitsPerSecond: 20 },
  verification: { limitUnits: 5400, reservedUnitsPerSecond: 20 },
  background: { limitUnits: 4000, reservedUnitsPerSecond: 0 },
};

const MAX_IN_FLIGHT_COUNT = 5;

/** How often blocked requests are checked for free quota and a new priority. */
const POLL_INTERVAL_MS = 100;

export type QuotaPriority = keyof typeof BUDGETS;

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
  rejectRequest(error: AppError): void;
}

const getLimitUnits = (entry: QueueEntry): number =>
  BUDGETS[entry.request.getPriority()].limitUnits;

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
      this.queue.add({
        request,
        isWaitingForQuota: false,
        startRequest: resolve,
        rejectRequest: reject,
      });
      // A signal holds this listener only once, however many requests share it.
      request.signal?.addEventListener('abort', this.drainQueue);
      this.drainQueue();
    });
  }

  private readonly drainQueue = (): void => {
    for (const entry of this.queue) {
      if (entry.request.signal?.aborted) {
        this.removeEntry(entry);
        entry.rejectRequest(
          new AppError('cancelled', 'signal aborted before the send'),
        );
      }
    }
    while (this.queue.size > 0 && this.inFlightCount < MAX_IN_FLIGHT_COUNT) {
      const entry = [...this.queue].reduce((first, other) =>
        getLimitUnits(other) > getLimitUnits(first) ? other : first,
      );
      if (!this.hasQuota(entry.request)) {
        this.waitForQuota();
        return;
      }
      this.window.addCharge(entry.request.units);
      this.inFlightCount += 1;
      this.removeEntry(entry);
      entry.startRequest();
    }
  };

  private hasQuota({ units, getPriority }: QuotaRequest): boolean {
    const { limitUnits, reservedUnitsPerSecond } = BUDGETS[getPriority()];
    return (
      this.window.getPeakUnits(reservedUnitsPerSecond) + units <= limitUnits
    );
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
    if (entry.isWaitingForQuota) {
      entry.request.onQuotaWait?.(false);
    }
  }
}
