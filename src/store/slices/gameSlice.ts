import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  applyConnectedAccount,
  applyInboxZero,
  applyRemovedAccount,
} from '../../game/accountTransitions';
import {
  applyDiscardedAction,
  applySettledAction,
  applySubmittedAction,
  applyUpdatedAction,
} from '../../game/actionTransitions';
import { INITIAL_GAME_STATE, resetGame } from '../../game/gameState';
import { endSession } from '../../game/sessions';
import {
  accountConnected,
  accountRemoved,
  actionDiscarded,
  actionSettled,
  actionSubmitted,
  actionUpdated,
  gameDataReset,
  inboxZeroReached,
} from '../events';

export const gameSlice = createSlice({
  name: 'game',
  initialState: INITIAL_GAME_STATE,
  reducers: {
    sessionEnded: (game, { payload }: PayloadAction<{ endedAt: string }>) => {
      game.sessionLog = endSession(game.sessionLog, payload.endedAt);
    },
    levelUpDismissed: game => {
      game.notices.levelNumber = null;
    },
    shieldNoticeDismissed: game => {
      game.notices.shieldEvents.shift();
    },
    badgeNoticeDismissed: game => {
      game.notices.badgeIds = [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(actionSubmitted, (game, { payload }) =>
        applySubmittedAction(game, payload),
      )
      .addCase(actionUpdated, (game, { payload }) =>
        applyUpdatedAction(game, payload.previous, payload.current),
      )
      .addCase(actionSettled, (game, { payload }) =>
        applySettledAction(
          game,
          payload.previous,
          payload.current,
          payload.settledAt,
        ),
      )
      .addCase(actionDiscarded, (game, { payload }) =>
        applyDiscardedAction(game, payload),
      )
      .addCase(accountConnected, (game, { payload }) =>
        applyConnectedAccount(game, payload.accountCount, payload.connectedAt),
      )
      .addCase(accountRemoved, (game, { payload }) =>
        applyRemovedAccount(game, payload),
      )
      .addCase(inboxZeroReached, (game, { payload }) =>
        applyInboxZero(game, payload.accountId, payload.reachedAt),
      )
      .addCase(gameDataReset, game => resetGame(game)),
});

export const {
  sessionEnded,
  levelUpDismissed,
  shieldNoticeDismissed,
  badgeNoticeDismissed,
} = gameSlice.actions;
