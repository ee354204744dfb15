import type { MailGateway } from '../../api/quota/MailGateway';
import type { InboxQuery, ScanStatus } from '../../types/deck';
import { isUnanswered, type FailureKind } from '../../types/failure';
import type { CancelTimer, Clock } from '../../types/services';
import { getResumeDelayMs } from '../getResumeDelayMs';
import type { InboxIndex } from './InboxIndex';
import { InboxTotal } from './InboxTotal';
import { ScanRun } from './ScanRun';

const isConnectionFailure = (failure: FailureKind): boolean =>
  isUnanswered(failure) || failure === 'auth_unavailable';

interface ScanControllerOptions {
  index: InboxIndex;
  gateway: MailGateway;
  clock: Clock;
  onChange(): void;
  onQuotaWaitChange(): void;
}

/** Starts and stops scan runs, and repeats one that failed with no connection. */
export class ScanController {
  readonly inboxTotal: InboxTotal;
  run: ScanRun | null = null;
  /** Stays set during an automatic retry, until Gmail answers. */
  private failure: FailureKind | null = null;
  private retryCount = 0;
  private cancelRetry?: CancelTimer;

  constructor(private readonly options: ScanControllerOptions) {
    this.inboxTotal = new InboxTotal(options.gateway, options.onChange);
  }

  startScan(query: InboxQuery): void {
    this.stopScan();
    this.startRun(query);
  }

  stopScan(): void {
    this.cancelRetry?.();
    this.inboxTotal.cancelRefresh();
    this.run?.stop();
    this.run = null;
    this.failure = null;
    this.retryCount = 0;
  }

  /** An unreadable message is reported once the rest of the scan is done. */
  getFailure(): FailureKind | null {
    return this.run?.isFinished
      ? this.run.readFailures[0] ?? null
      : this.failure;
  }

  /** `isCardLoading`: the deck is empty only because details are still missing. */
  getStatus(isCardLoading: boolean): ScanStatus {
    if (this.failure && !isConnectionFailure(this.failure)) {
      return 'failed';
    }
    if (this.failure || !this.run) {
      return 'paused';
    }
    if (this.run.isFinished && !isCardLoading) {
      return this.run.readFailures.length > 0 ? 'failed' : 'finished';
    }
    return this.run.isWaitingForQuota ? 'waitingForQuota' : 'scanning';
  }

  private startRun(query: InboxQuery): void {
    const { index, gateway, onChange, onQuotaWaitChange } = this.options;
    const run = new ScanRun({
      index,
      gateway,
      query,
      onQuotaWaitChange,
      onProgress: () => {
        this.failure = null;
        onChange();
      },
      onFailure: failure => {
        this.run = null;
        this.failure = failure;
        if (isConnectionFailure(failure)) {
          this.scheduleRetry(query);
        }
        onChange();
      },
    });
    this.run = run;
    // Deferred, so that several starts within one tick cost one list.
    void Promise.resolve().then(() => {
      if (this.run === run) {
        run.start();
        void this.inboxTotal.refreshCount();
      }
    });
  }

  private scheduleRetry(query: InboxQuery): void {
    this.cancelRetry = this.options.clock.setTimer(
      () => this.startRun(query),
      getResumeDelayMs(this.retryCount),
    );
    this.retryCount += 1;
  }
}
