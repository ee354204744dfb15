import type { SwipeType } from '../../types/action';

const THRESHOLD_WIDTH_RATIO = 0.3;
const MIN_FLING_DISTANCE = 60;
const MIN_FLING_POINTS_PER_SECOND = 800;
/** An axis is dominant when its distance exceeds the other's by this factor. */
const DOMINANT_AXIS_RATIO = 1.2;

interface Translation {
  translationX: number;
  translationY: number;
}

interface Release extends Translation {
  velocityX: number;
  velocityY: number;
}

export interface DragState {
  /** Null for a downward drag and for one without a dominant axis. */
  type: SwipeType | null;
  /** From 0 to 1, where 1 is the distance threshold. */
  progress: number;
}

export const getDragState = (
  { translationX, translationY }: Translation,
  width: number,
): DragState => {
  'worklet';
  const distanceX = Math.abs(translationX);
  const distanceY = Math.abs(translationY);
  const progress = Math.min(
    1,
    Math.max(distanceX, distanceY) / (width * THRESHOLD_WIDTH_RATIO),
  );
  if (distanceX > distanceY * DOMINANT_AXIS_RATIO) {
    return { type: translationX < 0 ? 'archive' : 'keep', progress };
  }
  if (-translationY > distanceX * DOMINANT_AXIS_RATIO) {
    return { type: 'delete', progress };
  }
  return { type: null, progress: 0 };
};

/** Returns the swipe that `release` commits on a card of `width`, if any. */
export const getReleasedSwipe = (
  release: Release,
  width: number,
): SwipeType | null => {
  'worklet';
  const { type, progress } = getDragState(release, width);
  const isVertical = type === 'delete';
  const translation = isVertical ? release.translationY : release.translationX;
  const outwardVelocity =
    (isVertical ? release.velocityY : release.velocityX) *
    Math.sign(translation);
  const isFling =
    Math.abs(translation) >= MIN_FLING_DISTANCE &&
    outwardVelocity >= MIN_FLING_POINTS_PER_SECOND;
  return progress === 1 || isFling ? type : null;
};
