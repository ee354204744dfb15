import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useReducedMotion } from './useReducedMotion';

/**
 * Runs linearly from 0 to 1 every `periodMs`. Stays at 0 with Reduce Motion or
 * while `isEnabled` is false.
 */
export const useLoopProgress = (
  periodMs: number,
  isEnabled = true,
): SharedValue<number> => {
  const isRunning = !useReducedMotion() && isEnabled;
  const progress = useSharedValue(0);
  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const cycle = withTiming(1, { duration: periodMs, easing: Easing.linear });
    progress.set(withRepeat(cycle, -1));
    return () => progress.set(0);
  }, [isRunning, periodMs, progress]);
  return progress;
};
