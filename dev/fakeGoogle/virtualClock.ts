import { createClock } from '@sinonjs/fake-timers';
import type { Clock } from '../../src/types/services';

const DEFAULT_START_TIME_MS = Date.UTC(2027, 0, 12, 12);

export interface VirtualClock extends Clock {
  /** Fires the timers that fall due, letting promises settle between them. */
  advanceBy(durationMs: number): Promise<void>;
  /**
   * Fires one timer after another until `isDone` returns true. Rejects if that
   * takes more than `timeoutMs` of virtual time.
   */
  advanceUntil(isDone: () => boolean, timeoutMs: number): Promise<void>;
}

/** A clock that moves only when it is advanced. It replaces no global. */
export const createVirtualClock = (
  startTimeMs: number = DEFAULT_START_TIME_MS,
): VirtualClock => {
  const clock = createClock(startTimeMs);

  const setTimer: Clock['setTimer'] = (callback, delayMs) => {
    const timer = clock.setTimeout(callback, delayMs);
    return () => clock.clearTimeout(timer);
  };

  const advanceBy = async (durationMs: number): Promise<void> => {
    await clock.tickAsync(durationMs);
  };

  const advanceUntil: VirtualClock['advanceUntil'] = async (
    isDone,
    timeoutMs,
  ) => {
    const deadlineMs = clock.now + timeoutMs;
    // Makes the clock stop at the deadline when no earlier timer is left.
    const cancelDeadline = setTimer(() => {}, timeoutMs);
    await advanceBy(0);
    while (!isDone()) {
      if (clock.now >= deadlineMs) {
        throw new Error(`Condition not met within timeoutMs=${timeoutMs}`);
      }
      await clock.nextAsync();
    }
    cancelDeadline();
  };

  return { now: () => clock.now, setTimer, advanceBy, advanceUntil };
};
