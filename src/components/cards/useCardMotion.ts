import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { SWIPE_DIRECTIONS } from '../../theme/actionStyles';
import type { SwipeType } from '../../types/action';
import { getDragState, type DragState } from './swipeThreshold';

export const EXIT_DURATION_MS = 200;

const EXIT_TIMING = { duration: EXIT_DURATION_MS, easing: Easing.linear };
const RETURN_SPRING = { duration: 300, dampingRatio: 0.75 };
/** A tilted card needs more than the window's width to leave it. */
const EXIT_WIDTH_RATIO = 1.2;

export interface CardMotion {
  translationX: SharedValue<number>;
  translationY: SharedValue<number>;
  opacity: SharedValue<number>;
  drag: DerivedValue<DragState>;
  /** Both functions are worklets, callable from either thread. */
  animateExit: (type: SwipeType) => void;
  animateReturn: () => void;
}

/** With `entryType`, the card starts off screen, where that swipe left it. */
export const useCardMotion = (
  cardWidth: number,
  entryType: SwipeType | null,
): CardMotion => {
  const { width, height } = useWindowDimensions();
  const exitWidth = width * EXIT_WIDTH_RATIO;
  const isMotionReduced = useReducedMotion();
  const entryDirection =
    entryType && !isMotionReduced
      ? SWIPE_DIRECTIONS[entryType]
      : { x: 0, y: 0 };
  const translationX = useSharedValue(entryDirection.x * exitWidth);
  const translationY = useSharedValue(entryDirection.y * height);
  const opacity = useSharedValue(1);
  const isExiting = useSharedValue(false);
  const drag = useDerivedValue(() =>
    getDragState(
      { translationX: translationX.get(), translationY: translationY.get() },
      cardWidth,
    ),
  );

  return useMemo(() => {
    const animateExit = (type: SwipeType): void => {
      'worklet';
      if (isExiting.get()) {
        return;
      }
      isExiting.set(true);
      const { x, y } = SWIPE_DIRECTIONS[type];
      if (isMotionReduced) {
        opacity.set(withTiming(0, EXIT_TIMING));
      } else if (x === 0) {
        translationY.set(withTiming(y * height, EXIT_TIMING));
      } else {
        translationX.set(withTiming(x * exitWidth, EXIT_TIMING));
      }
    };
    const animateReturn = (): void => {
      'worklet';
      isExiting.set(false);
      opacity.set(1);
      translationX.set(isMotionReduced ? 0 : withSpring(0, RETURN_SPRING));
      translationY.set(isMotionReduced ? 0 : withSpring(0, RETURN_SPRING));
    };
    return {
      translationX,
      translationY,
      opacity,
      drag,
      animateExit,
      animateReturn,
    };
  }, [
    drag,
    exitWidth,
    height,
    isExiting,
    isMotionReduced,
    opacity,
    translationX,
    translationY,
  ]);
};
