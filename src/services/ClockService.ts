import type { Clock } from '../types/services';

export const createSystemClock = (): Clock => ({
  now: () => Date.now(),
  setTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
});
