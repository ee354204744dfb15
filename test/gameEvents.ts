import type { UnknownAction } from '@reduxjs/toolkit';
import { buildAction, completeAction } from '../dev/players/buildAction';
import type { GameState } from '../src/game/gameState';
import { actionSettled, actionSubmitted } from '../src/store/events';
import { gameSlice } from '../src/store/slices/gameSlice';
import type { Action } from '../src/types/action';

/** The game state of a new player after `events`. */
export const reduceGameEvents = (
  ...events: (UnknownAction | UnknownAction[])[]
): GameState =>
  events.flat().reduce(gameSlice.reducer, gameSlice.getInitialState());

export const buildSettledEvent = (
  previous: Action,
  changes: Partial<Action> = completeAction(previous),
): UnknownAction =>
  actionSettled({
    previous,
    current: { ...previous, ...changes },
    settledAt: previous.createdAt,
  });

/** The events of a swipe that succeeds. */
export const buildSwipeEvents = (action = buildAction()): UnknownAction[] => [
  actionSubmitted(action),
  buildSettledEvent(action),
];

/** The event of a successful undo of `action` after it was done. */
export const buildUndoEvent = (action: Action): UnknownAction =>
  buildSettledEvent(completeAction(action), {
    state: 'undone',
    isUndoRequested: true,
  });
