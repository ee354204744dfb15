import { useEffect, useState } from 'react';
import { selectLastSubmittedAction } from '../store/selectors/actionSelectors';
import type { Action } from '../types/action';
import { useAppSelector } from './useAppSelector';
import { useDependencies } from './useDependencies';

/**
 * Returns the last submitted action until it fails, is undone or is older than
 * `lifetimeMs`.
 */
export const useUnexpiredAction = (lifetimeMs: number): Action | undefined => {
  const { clock } = useDependencies();
  const action = useAppSelector(selectLastSubmittedAction);
  const expiryMs = action ? Date.parse(action.createdAt) + lifetimeMs : 0;
  const [elapsedExpiryMs, setElapsedExpiryMs] = useState(0);
  const isExpired = expiryMs === elapsedExpiryMs || expiryMs <= clock.now();

  useEffect(() => {
    if (!isExpired) {
      return clock.setTimer(
        () => setElapsedExpiryMs(expiryMs),
        expiryMs - clock.now(),
      );
    }
  }, [clock, expiryMs, isExpired]);

  const isInEffect = action?.state === 'pending' || action?.state === 'done';
  return isInEffect && !isExpired ? action : undefined;
};
