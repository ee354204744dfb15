import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from './useDependencies';

/** Calls `onTimeout` once after `delayMs`. A null `delayMs` cancels the timer. */
export const useTimeout = (
  onTimeout: () => void,
  delayMs: number | null,
): void => {
  const { clock } = useDependencies();
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs !== null) {
      return clock.setTimer(() => handleTimeout(), delayMs);
    }
  }, [clock, delayMs]);
};
