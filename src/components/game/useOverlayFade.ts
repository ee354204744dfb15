import { useEffect, useState } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTimeout } from '../../hooks/useTimeout';

/** Exceeds a double tap, so the second tap cannot reach a button underneath. */
const FADE_DURATION_MS = 350;
/** iOS passes touches through a view whose opacity is below 0.01. */
const MIN_OPACITY = 0.02;

interface OverlayFade {
  fadeStyle: ReturnType<typeof useAnimatedStyle<{ opacity: number }>>;
  startFadeOut: () => void;
}

/** Fades in on mount. `onFadedOut` runs `FADE_DURATION_MS` after `startFadeOut`. */
export const useOverlayFade = (onFadedOut: () => void): OverlayFade => {
  const [isFadingOut, setIsFadingOut] = useState(false);
  const opacity = useSharedValue(MIN_OPACITY);
  useEffect(() => {
    opacity.set(
      withTiming(isFadingOut ? MIN_OPACITY : 1, { duration: FADE_DURATION_MS }),
    );
  }, [isFadingOut, opacity]);
  useTimeout(onFadedOut, isFadingOut ? FADE_DURATION_MS : null);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return { fadeStyle, startFadeOut: () => setIsFadingOut(true) };
};
