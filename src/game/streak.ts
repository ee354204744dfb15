import { countElapsedDays } from './calendar';

export const MAX_SHIELDS = 3;
const DAYS_PER_SHIELD = 7;

export type ShieldEvent = 'consumed' | 'earned';

export interface Streak {
  currentStreak: number;
  longestStreak: number;
  shields: number;
  /** YYYY-MM-DD; null before the first action. */
  lastActiveDate: string | null;
}

/** Whether an action on `currentDate` spends a shield on exactly one missed day. */
const isShieldConsumed = (streak: Streak, currentDate: string): boolean =>
  streak.shields > 0 &&
  countElapsedDays(streak.lastActiveDate, currentDate) === 2;

/** `currentStreak`, or 0 when no action on `currentDate` can continue it. */
export const getActiveStreak = (streak: Streak, currentDate: string): number =>
  countElapsedDays(streak.lastActiveDate, currentDate) <= 1 ||
  isShieldConsumed(streak, currentDate)
    ? streak.currentStreak
    : 0;

/** Applies an action on `currentDate`. A date at or before `lastActiveDate` changes nothing. */
export const advanceStreak = (streak: Streak, currentDate: string): Streak => {
  if (countElapsedDays(streak.lastActiveDate, currentDate) <= 0) {
    return streak;
  }
  const currentStreak = getActiveStreak(streak, currentDate) + 1;
  const consumedCount = isShieldConsumed(streak, currentDate) ? 1 : 0;
  const earnedCount = currentStreak % DAYS_PER_SHIELD === 0 ? 1 : 0;
  return {
    currentStreak,
    longestStreak: Math.max(streak.longestStreak, currentStreak),
    shields: Math.min(
      MAX_SHIELDS,
      streak.shields - consumedCount + earnedCount,
    ),
    lastActiveDate: currentDate,
  };
};

/** What an action on `currentDate` does to the shields. Both events can coincide. */
export const listShieldEvents = (
  streak: Streak,
  currentDate: string,
): ShieldEvent[] => {
  const events: ShieldEvent[] = isShieldConsumed(streak, currentDate)
    ? ['consumed']
    : [];
  const remainingCount = streak.shields - events.length;
  return advanceStreak(streak, currentDate).shields > remainingCount
    ? [...events, 'earned']
    : events;
};
