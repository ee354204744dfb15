import {
  interpolate,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { SWIPE_DIRECTIONS, SWIPE_TYPES } from '../theme/actionStyles';
import type { SwipeType } from '../types/action';
import { useLoopProgress } from './useLoopProgress';

const SWIPE_PERIOD_MS = 1600;
const KEYFRAMES = [0, 0.1, 0.4, 0.65, 0.9, 1];
const DISTANCES = [0, 0, 1, 1, 0, 0];

export interface GestureCueFrame {
  type: SwipeType;
  /** From 0 at rest to 1 at the end of the drag. */
  distance: number;
  /** `distance` along each axis, signed. */
  x: number;
  y: number;
}

/** Demonstrates each swipe in turn. It stays at rest with Reduce Motion. */
export const useGestureCue = (): DerivedValue<GestureCueFrame> => {
  const progress = useLoopProgress(SWIPE_PERIOD_MS * SWIPE_TYPES.length);
  return useDerivedValue(() => {
    const position = progress.get() * SWIPE_TYPES.length;
    const type = SWIPE_TYPES[Math.floor(position)] ?? 'archive';
    const linearDistance = interpolate(position % 1, KEYFRAMES, DISTANCES);
    const distance = (1 - Math.cos(Math.PI * linearDistance)) / 2;
    const { x, y } = SWIPE_DIRECTIONS[type];
    return { type, distance, x: x * distance, y: y * distance };
  });
};
