import { BYTES_PER_MB } from '../utils/formatNumber';
import type { AccountTotals } from './accountTotals';
import type { ActionTotals } from './actionTotals';
import type { GameState } from './gameState';

export type BadgeMetric =
  | Exclude<keyof ActionTotals, 'points' | 'trashBytes'>
  | keyof GameState['maxima']
  | 'trashMegabytes'
  | 'longestStreak'
  | 'activeDayCount'
  | 'shieldCount'
  | 'consumedShieldCount'
  | 'connectedAccountCount'
  | 'cleanedAccountCount'
  | 'hundredCleanedAccountCount'
  | 'thousandCleanedAccountCount'
  | 'inboxZeroCount'
  | 'inboxZeroStreak'
  | 'inboxZeroAccountCount';

export const calculateBadgeMetrics = (
  game: GameState,
): Record<BadgeMetric, number> => {
  const countAccounts = (predicate: (account: AccountTotals) => boolean) =>
    Object.values(game.totalsByAccountId).filter(predicate).length;
  const countCleanedAccounts = (minCleanedCount: number) =>
    countAccounts(account => account.cleanedCount >= minCleanedCount);

  return {
    ...game.totals,
    ...game.streakTotals,
    ...game.maxima,
    trashMegabytes: Math.floor(game.totals.trashBytes / BYTES_PER_MB),
    longestStreak: game.streak.longestStreak,
    shieldCount: game.streak.shields,
    connectedAccountCount: game.connectedAccountCount,
    cleanedAccountCount: countCleanedAccounts(1),
    hundredCleanedAccountCount: countCleanedAccounts(100),
    thousandCleanedAccountCount: countCleanedAccounts(1000),
    inboxZeroCount: game.inboxZeroLog.count,
    inboxZeroStreak: game.inboxZeroLog.longestStreak,
    inboxZeroAccountCount: countAccounts(
      account => account.hasReachedInboxZero,
    ),
  };
};
