import type { Clock } from '../types/services';

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export const sleep = (
  clock: Clock,
  durationMs: number,
  signal?: AbortSignal,
): Promise<void> =>
  new Promise(resolve => {
    if (signal?.aborted) {
      resolve();
      return;
    }
    const finishSleep = (): void => {
      cancelTimer();
      signal?.removeEventListener('abort', finishSleep);
      resolve();
    };
    const cancelTimer = clock.setTimer(finishSleep, durationMs);
    signal?.addEventListener('abort', finishSleep);
  });
