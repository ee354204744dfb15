import type { Action } from '../../types/action';
import type { Clock } from '../../types/services';

const REQUEST_INTERVAL_MS = 240;
/** Keeps turns from piling up in the limiter while the quota window is full. */
const MAX_REQUESTS_IN_FLIGHT = 3;
/** One turn in this many goes to the oldest action, the rest to the smallest. */
const TURNS_PER_CYCLE = 4;

interface Waiter {
  action: Action;
  signal: AbortSignal;
  grantTurn(): void;
}

/** Paces the verification requests of an account's pending actions. */
export class VerificationScheduler {
  private waiters: Waiter[] = [];
  private inFlightCount = 0;
  private turnCount = 0;
  private isIntervalRunning = false;

  constructor(private readonly clock: Clock) {}

  /** After `signal` aborts, `request` runs without a turn and must reject. */
  async runInTurn<Result>(
    action: Action,
    signal: AbortSignal,
    request: () => Promise<Result>,
  ): Promise<Result> {
    await new Promise<void>(resolve => {
      this.waiters.push({ action, signal, grantTurn: resolve });
      signal.addEventListener('abort', this.grantTurns);
      this.grantTurns();
    });
    try {
      return await request();
    } finally {
      this.inFlightCount -= 1;
      this.grantTurns();
    }
  }

  private readonly grantTurns = (): void => {
    this.waiters
      .filter(({ signal }) => signal.aborted)
      .forEach(waiter => this.releaseWaiter(waiter));
    if (
      this.isIntervalRunning ||
      this.inFlightCount >= MAX_REQUESTS_IN_FLIGHT
    ) {
      return;
    }
    const waiter = this.findNextWaiter();
    if (waiter) {
      this.releaseWaiter(waiter);
      this.turnCount += 1;
      this.isIntervalRunning = true;
      this.clock.setTimer(() => {
        this.isIntervalRunning = false;
        this.grantTurns();
      }, REQUEST_INTERVAL_MS);
    }
  };

  private findNextWaiter(): Waiter | undefined {
    const sortKey =
      this.turnCount % TURNS_PER_CYCLE === 0 ? 'sequence' : 'messageCount';
    return this.waiters.reduce<Waiter | undefined>(
      (best, waiter) =>
        best && best.action[sortKey] <= waiter.action[sortKey] ? best : waiter,
      undefined,
    );
  }

  private releaseWaiter(waiter: Waiter): void {
    this.waiters = this.waiters.filter(other => other !== waiter);
    this.inFlightCount += 1;
    waiter.grantTurn();
  }
}
