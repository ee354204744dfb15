import { createSelector } from '@reduxjs/toolkit';
import { BADGE_CATALOG } from '../../game/badgeCatalog';
import { listBadgeStatuses } from '../../game/badges';
import type { GameState } from '../../game/gameState';
import { getLevel, type Level } from '../../game/levels';
import { getSessionExpiryMs, type Session } from '../../game/sessions';
import type { ShieldEvent, Streak } from '../../game/streak';
import type { RootState } from '../rootReducer';

export const selectGame = (state: RootState): GameState => state.game;

/** The displayed score: the points of pending and done actions. */
export const selectPoints = (state: RootState): number =>
  state.game.totals.points;

export const selectLevel = (state: RootState): Level =>
  getLevel(selectPoints(state));

export const selectStreak = (state: RootState): Streak => state.game.streak;

export const selectInboxZeroCount = (state: RootState): number =>
  state.game.inboxZeroLog.count;

export const selectBadgeStatuses = createSelector(
  [selectGame],
  listBadgeStatuses,
);

export const selectLatestSession = (state: RootState): Session | null =>
  state.game.sessionLog.recentSessions[0] ?? null;

export const selectOpenSession = (state: RootState): Session | null => {
  const session = selectLatestSession(state);
  return session?.endedAt === null ? session : null;
};

/** The session that an action at `nowMs` joins, or null when it starts a new one. */
export const selectOpenSessionId = (
  state: RootState,
  nowMs: number,
): string | null => {
  const session = selectOpenSession(state);
  return session && nowMs < getSessionExpiryMs(session) ? session.id : null;
};

/** Turns false on dismissal, and when an undo or a failure lowers the level. */
export const selectIsLevelUpVisible = (state: RootState): boolean =>
  state.game.notices.levelNumber === selectLevel(state).number;

export const selectShieldNotice = (state: RootState): ShieldEvent | null =>
  state.game.notices.shieldEvents[0] ?? null;

export const selectNewBadges = createSelector(
  [(state: RootState) => state.game.notices.badgeIds],
  badgeIds => BADGE_CATALOG.filter(({ id }) => badgeIds.includes(id)),
);
