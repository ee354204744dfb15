import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '../../hooks/useHaptics';
import type { SwipeType } from '../../types/action';
import { getDragState, getReleasedSwipe } from './swipeThreshold';
import { EXIT_DURATION_MS, type CardMotion } from './useCardMotion';

const TOUCH_SLOP = 10;
const LONG_PRESS_DURATION_MS = 400;

export interface CardInput {
  isEnabled: boolean;
  onSwipe: (type: SwipeType) => void;
  onTap: () => void;
  onLongPress: () => void;
}

interface CardGestureOptions extends CardInput {
  motion: CardMotion;
  cardId: string;
  cardWidth: number;
  /** Receives the drag's progress toward the threshold, from 0 to 1. */
  dragProgress: SharedValue<number>;
  hasLongPress: boolean;
}

/** A drag changes shared values only, so it causes no React render. */
export const useCardGesture = ({
  motion: { translationX, translationY, animateExit, animateReturn },
  cardId,
  cardWidth,
  dragProgress,
  isEnabled,
  hasLongPress,
  onSwipe,
  onTap,
  onLongPress,
}: CardGestureOptions): ComposedGesture => {
  const playHaptic = useHaptics();
  const isPastThreshold = useSharedValue(false);

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .minDistance(TOUCH_SLOP)
    .maxPointers(1)
    .onUpdate(event => {
      const { progress } = getDragState(event, cardWidth);
      translationX.set(event.translationX);
      translationY.set(event.translationY);
      dragProgress.set(progress);
      if (progress === 1 && !isPastThreshold.get()) {
        scheduleOnRN(playHaptic, 'tick');
      }
      isPastThreshold.set(progress === 1);
    })
    .onEnd((event, isReleased) => {
      const type = isReleased ? getReleasedSwipe(event, cardWidth) : null;
      // The delay keeps the next card at full size until it is the top card.
      dragProgress.set(withDelay(EXIT_DURATION_MS, withTiming(0)));
      if (type !== null && !isPastThreshold.get()) {
        scheduleOnRN(playHaptic, 'tick');
      }
      isPastThreshold.set(false);
      if (type === null) {
        animateReturn();
      } else {
        animateExit(type);
        scheduleOnRN(onSwipe, type);
      }
    });

  const longPress = Gesture.LongPress()
    .enabled(isEnabled && hasLongPress)
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(() => {
      playHaptic('impact');
      onLongPress();
    });

  const tap = Gesture.Tap()
    .enabled(isEnabled)
    .maxDistance(TOUCH_SLOP)
    .runOnJS(true)
    .onStart(() => onTap());

  return Gesture.Race(
    pan.withTestId(`pan:${cardId}`),
    longPress.withTestId(`long-press:${cardId}`),
    tap.withTestId(`tap:${cardId}`),
  );
};
