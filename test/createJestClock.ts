import { act } from '@testing-library/react-native';
import type { VirtualClock } from '../dev/fakeGoogle/virtualClock';
import { createSystemClock } from '../src/services/ClockService';

const MIN_STEP_MS = 50;
/** A looping animation runs every frame of a long wait, so frames are few. */
const FRAME_DURATION_MS = 50;

/**
 * React commits only between steps, and a commit may set further timers. Steps
 * therefore start short, and grow so that a long wait takes few of them.
 */
const getStepMs = (elapsedMs: number): number =>
  Math.max(MIN_STEP_MS, Math.round(elapsedMs / 4));

const advanceTimers = (durationMs: number): Promise<void> =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Returns whether `isDone` became true within `durationMs`. */
const advanceInSteps = async (
  durationMs: number,
  isDone: () => boolean,
): Promise<boolean> => {
  await advanceTimers(0);
  let elapsedMs = 0;
  while (!isDone()) {
    if (elapsedMs === durationMs) {
      return false;
    }
    const stepMs = Math.min(getStepMs(elapsedMs), durationMs - elapsedMs);
    await advanceTimers(stepMs);
    elapsedMs += stepMs;
  }
  return true;
};

export const advanceFakeTime = async (durationMs: number): Promise<void> => {
  await advanceInSteps(durationMs, () => false);
};

/** Installs Jest's fake timers, which also drive React Native's animations. */
export const createJestClock = (now: Date): VirtualClock => {
  jest.useFakeTimers({
    now,
    doNotFake: ['requestAnimationFrame', 'cancelAnimationFrame'],
  });
  Object.assign(globalThis, {
    requestAnimationFrame: (callback: (timeMs: number) => void) =>
      setTimeout(() => callback(performance.now()), FRAME_DURATION_MS),
    cancelAnimationFrame: (timer: number) => clearTimeout(timer),
  });
  return {
    ...createSystemClock(),
    advanceBy: advanceFakeTime,
    advanceUntil: async (isDone, timeoutMs) => {
      if (!(await advanceInSteps(timeoutMs, isDone))) {
        throw new Error(`Condition not met within timeoutMs=${timeoutMs}`);
      }
    },
  };
};
