import type { ActionType } from '../types/action';

const KEEP_POINTS = 1;
const POINTS_PER_MESSAGE = 2;
const UNSUBSCRIBE_BONUS_POINTS = 10;
const MAX_POINTS_PER_ACTION = 200;

export const calculatePoints = (
  type: ActionType,
  messageCount: number,
): number => {
  if (type === 'keep') {
    return KEEP_POINTS;
  }
  const bonusPoints = type === 'unsubscribe' ? UNSUBSCRIBE_BONUS_POINTS : 0;
  return Math.min(
    MAX_POINTS_PER_ACTION,
    bonusPoints + POINTS_PER_MESSAGE * messageCount,
  );
};
