import type { QuotaPriority } from '../../api/quota/QuotaLimiter';
import type { Action } from '../../types/action';
import type { Clock } from '../../types/services';

const REQUEST_INTERVAL_MS = 240;
/** Keeps a priority's turns from piling up in the limiter while it has no quota. */
const MAX_REQUESTS_IN_FLIGHT = 3;
/** One turn in this many goes to the oldest action, the rest to the smallest. */
const TURNS_PER_CYCLE = 4;
/** An action of this size can finish while its undo card is on screen. */
const MAX_PROMOTED_MESSAGE_COUNT = 15;

export const getVerificationPriority = (action: Action): QuotaPriority =>
  action.messageCount <= MAX_PROMOTED_MESSAGE_COUNT
    ? 'promoted'
    : 'verification';

/** The requests of one attempt at an action that wait for a turn. */
interface TurnQueue {
  action: Action;
  signal: AbortSignal;
  resolvers: (() => void)[];
}

/** Paces the verification requests of an account's pending actions. */
export class VerificationScheduler {
  private readonly queueBySignal = new Map<AbortSignal, TurnQueue>();
  private readonly inFlightCountByPriority = new Map<QuotaPriority, number>();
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
      const queue = this.queueBySignal.get(signal) ?? {
        action,
        signal,
        resolvers: [],
      };
      queue.resolvers.push(resolve);
      this.queueBySignal.set(signal, queue);
      signal.addEventListener('abort', this.grantTurns);
      this.grantTurns();
    });
    try {
      return await request();
    } finally {
      this.adjustInFlightCount(action, -1);
      this.grantTurns();
    }
  }

  private readonly grantTurns = (): void => {
    for (const queue of this.queueBySignal.values()) {
      while (queue.signal.aborted && queue.resolvers.length > 0) {
        this.releaseRequest(queue);
      }
    }
    const queue = this.isIntervalRunning ? undefined : this.findNextQueue();
    if (queue) {
      this.releaseRequest(queue);
      this.turnCount += 1;
      this.isIntervalRunning = true;
      this.clock.setTimer(() => {
        this.isIntervalRunning = false;
        this.grantTurns();
      }, REQUEST_INTERVAL_MS);
    }
  };

  private findNextQueue(): TurnQueue | undefined {
    const sortKey =
      this.turnCount % TURNS_PER_CYCLE === 0 ? 'sequence' : 'messageCount';
    return [...this.queueBySignal.values()]
      .filter(
        ({ action }) => this.getInFlightCount(action) < MAX_REQUESTS_IN_FLIGHT,
      )
      .sort(
        (first, second) => first.action[sortKey] - second.action[sortKey],
      )[0];
  }

  private releaseRequest({ action, signal, resolvers }: TurnQueue): void {
    this.adjustInFlightCount(action, 1);
    resolvers.shift()?.();
    if (resolvers.length === 0) {
      this.queueBySignal.delete(signal);
    }
  }

  private getInFlightCount(action: Action): number {
    return (
      this.inFlightCountByPriority.get(getVerificationPriority(action)) ?? 0
    );
  }

  private adjustInFlightCount(action: Action, delta: number): void {
    this.inFlightCountByPriority.set(
      getVerificationPriority(action),
      this.getInFlightCount(action) + delta,
    );
  }
}
