import { countElapsedDays } from './calendar';

export interface InboxZeroLog {
  count: number;
  /** The latest YYYY-MM-DD date with an inbox zero. */
  lastDate: string | null;
  /** Consecutive days with an inbox zero, up to `lastDate`. */
  currentStreak: number;
  longestStreak: number;
}

export const advanceInboxZeroLog = (
  log: InboxZeroLog,
  currentDate: string,
): InboxZeroLog => {
  const count = log.count + 1;
  const elapsedDays = countElapsedDays(log.lastDate, currentDate);
  if (elapsedDays <= 0) {
    return { ...log, count };
  }
  const currentStreak = elapsedDays === 1 ? log.currentStreak + 1 : 1;
  return {
    count,
    lastDate: currentDate,
    currentStreak,
    longestStreak: Math.max(log.longestStreak, currentStreak),
  };
};
