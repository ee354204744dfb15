import { updateAccountTotals } from './accountTotals';
import { awardBadges } from './badges';
import { formatLocalDate } from './calendar';
import type { GameState } from './gameState';
import { advanceInboxZeroLog } from './inboxZero';

export const applyConnectedAccount = (
  game: GameState,
  connectedAccountCount: number,
  connectedAt: string,
): GameState => awardBadges({ ...game, connectedAccountCount }, connectedAt);

/** Deletes the only entry that holds `accountId`. Global totals and badges stay. */
export const applyRemovedAccount = (
  game: GameState,
  accountId: string,
): GameState => {
  const totalsByAccountId = { ...game.totalsByAccountId };
  delete totalsByAccountId[accountId];
  const connectedAccountCount = Math.max(0, game.connectedAccountCount - 1);
  return { ...game, totalsByAccountId, connectedAccountCount };
};

export const applyInboxZero = (
  game: GameState,
  accountId: string,
  reachedAt: string,
): GameState => {
  const inboxZeroLog = advanceInboxZeroLog(
    game.inboxZeroLog,
    formatLocalDate(Date.parse(reachedAt)),
  );
  const totalsByAccountId = updateAccountTotals(
    game.totalsByAccountId,
    accountId,
    () => ({ hasReachedInboxZero: true }),
  );
  return awardBadges({ ...game, inboxZeroLog, totalsByAccountId }, reachedAt);
};
