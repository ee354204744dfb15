import type { Action } from '../types/action';
import { updateAccountTotals } from './accountTotals';
import { getContribution } from './actionTotals';
import { awardBadges } from './badges';
import {
  adjustCounter,
  adjustCounters,
  raiseMaxima,
  type Sign,
} from './counters';
import { adjustDailyTotals } from './dailyTotals';
import type { GameState } from './gameState';
import { getLevel } from './levels';
import { adjustSessionTotals, advanceSession } from './sessions';
import { advanceStreak, listShieldEvents } from './streak';

const applyContribution = (
  game: GameState,
  action: Action,
  sign: Sign,
): GameState => {
  const contribution = getContribution(action);
  const { cleanedCount } = contribution;
  return {
    ...game,
    totals: adjustCounters(game.totals, contribution, sign),
    dailyTotals: adjustDailyTotals(
      game.dailyTotals,
      { date: action.localDate, cleanedCount },
      sign,
    ),
    totalsByAccountId: updateAccountTotals(
      game.totalsByAccountId,
      action.accountId,
      account => ({
        cleanedCount: adjustCounter(account.cleanedCount, cleanedCount, sign),
      }),
    ),
    sessionLog: adjustSessionTotals(game.sessionLog, action, sign),
  };
};

const recordActiveDate = (game: GameState, date: string): GameState => {
  const streak = advanceStreak(game.streak, date);
  if (streak.lastActiveDate === game.streak.lastActiveDate) {
    return game;
  }
  const shieldEvents = listShieldEvents(game.streak, date);
  const increments = {
    activeDayCount: 1,
    consumedShieldCount: Number(shieldEvents.includes('consumed')),
  };
  return {
    ...game,
    streak,
    streakTotals: adjustCounters(game.streakTotals, increments, 1),
    notices: { ...game.notices, shieldEvents },
  };
};

const recordLevelUp = (previousGame: GameState, game: GameState): GameState => {
  const levelNumber = getLevel(game.totals.points).number;
  return levelNumber > getLevel(previousGame.totals.points).number
    ? { ...game, notices: { ...game.notices, levelNumber } }
    : game;
};

const recordDoneAction = (game: GameState, action: Action): GameState => {
  const session = game.sessionLog.recentSessions.find(
    ({ id }) => id === action.sessionId,
  );
  const totalsByAccountId = updateAccountTotals(
    game.totalsByAccountId,
    action.accountId,
    () => ({ lastActiveDate: action.localDate }),
  );
  const maxima = raiseMaxima(game.maxima, {
    oneMinuteActionCount: session?.totals.oneMinuteActionCount,
    fiveMinuteActionCount: session?.totals.fiveMinuteActionCount,
    fiveMinuteCleanedCount: session?.totals.fiveMinuteCleanedCount,
    bulkActionSize: getContribution(action).bulkCleanedCount,
    dailyAccountCount: Object.values(totalsByAccountId).filter(
      account => account.lastActiveDate === action.localDate,
    ).length,
  });
  return { ...game, totalsByAccountId, maxima };
};

/** A swipe: advances the streak and the session, and adds the pending points. */
export const applySubmittedAction = (
  game: GameState,
  action: Action,
): GameState => {
  const advancedGame = {
    ...recordActiveDate(game, action.localDate),
    sessionLog: advanceSession(game.sessionLog, action),
  };
  return recordLevelUp(game, applyContribution(advancedGame, action, 1));
};

/** Subtracts the contribution of `action`. The streak and the session stay advanced. */
export const applyDiscardedAction = (
  game: GameState,
  action: Action,
): GameState => applyContribution(game, action, -1);

/** Adds `current` before it subtracts `previous`, so that the floor of 0 applies to the net result. */
export const applyUpdatedAction = (
  game: GameState,
  previous: Action,
  current: Action,
): GameState =>
  recordLevelUp(
    game,
    applyContribution(applyContribution(game, current, 1), previous, -1),
  );

/** Applies the update, then evaluates the badges. */
export const applySettledAction = (
  game: GameState,
  previous: Action,
  current: Action,
  settledAt: string,
): GameState => {
  const updatedGame = applyUpdatedAction(game, previous, current);
  return awardBadges(
    current.state === 'done'
      ? recordDoneAction(updatedGame, current)
      : updatedGame,
    settledAt,
  );
};
