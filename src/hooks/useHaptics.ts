import { useCallback } from 'react';
import { selectSettings } from '../store/selectors/settingsSelectors';
import type { HapticEffect } from '../types/services';
import { useAppSelector } from './useAppSelector';
import { useDependencies } from './useDependencies';

/** The returned function does nothing while haptics are off in Settings. */
export const useHaptics = (): ((effect: HapticEffect) => void) => {
  const { haptics } = useDependencies();
  const isEnabled = useAppSelector(
    state => selectSettings(state).isHapticsEnabled,
  );
  return useCallback(
    effect => {
      if (isEnabled) {
        haptics.playEffect(effect);
      }
    },
    [haptics, isEnabled],
  );
};
