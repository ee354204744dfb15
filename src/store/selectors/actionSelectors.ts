import { createSelector } from '@reduxjs/toolkit';
import type { Action } from '../../types/action';
import { isUnsettled } from '../../utils/actionState';
import type { RootState } from '../rootReducer';
import { selectActiveAccountId } from './accountSelectors';

/** The sustained verification rate that Gmail's quota allows. */
const ESTIMATED_MS_PER_MESSAGE = 250;
const EARLY_ARCHIVE_OFFER_THRESHOLD_MS = 60_000;

/** Recent and unsettled actions of all accounts, oldest first. */
export const selectRecentActions = createSelector(
  [(state: RootState) => state.actions.byId],
  (byId): Action[] =>
    Object.values(byId).sort((a, b) => a.sequence - b.sequence),
);

export const selectRecentAction = (
  state: RootState,
  actionId: string | null,
): Action | undefined =>
  actionId === null ? undefined : state.actions.byId[actionId];

export const selectLastSubmittedAction = (
  state: RootState,
): Action | undefined =>
  selectRecentAction(state, state.activity.lastSubmittedId);

export const selectLastReturnedAction = (state: RootState): Action | null =>
  state.activity.lastReturnedAction;

/** The active account's pending and undoing actions, oldest first. */
export const selectUnsettledActions = createSelector(
  [selectRecentActions, selectActiveAccountId],
  (actions, accountId): Action[] =>
    actions.filter(
      action => action.accountId === accountId && isUnsettled(action),
    ),
);

export interface Progress {
  processedCount: number;
  messageCount: number;
  remainingMs: number;
}

const isMovingMail = (action: Action): boolean =>
  action.state === 'pending' && action.type !== 'keep';

const calculateProgress = (
  actions: Action[],
  verifiedCountByActionId: Record<string, number>,
): Progress => {
  let messageCount = 0;
  let remainingCount = 0;
  for (const action of actions) {
    if (isMovingMail(action)) {
      messageCount += action.messageCount;
      remainingCount +=
        action.remainingCount - (verifiedCountByActionId[action.id] ?? 0);
    }
  }
  return {
    processedCount: messageCount - remainingCount,
    messageCount,
    remainingMs: remainingCount * ESTIMATED_MS_PER_MESSAGE,
  };
};

const selectVerifiedCounts = (state: RootState): Record<string, number> =>
  state.activity.verifiedCountByActionId;

/** Over the active account's pending actions that move mail. */
export const selectQueueProgress = createSelector(
  [selectUnsettledActions, selectVerifiedCounts],
  calculateProgress,
);

export const selectActionProgress = createSelector(
  [
    (_: RootState, action: Action) => action,
    (state: RootState, action: Action) =>
      selectVerifiedCounts(state)[action.id] ?? 0,
  ],
  (action, verifiedCount): Progress =>
    calculateProgress([action], { [action.id]: verifiedCount }),
);

export const selectShouldOfferEarlyArchive = (state: RootState): boolean =>
  state.settings.earlyArchive === 'unasked' &&
  state.unsubscribe.length === 0 &&
  selectQueueProgress(state).remainingMs > EARLY_ARCHIVE_OFFER_THRESHOLD_MS;

/** True when all queued mail has left the inbox and only verification remains. */
export const selectIsQueueArchivedEarly = (state: RootState): boolean => {
  const actions = selectUnsettledActions(state).filter(isMovingMail);
  return actions.length > 0 && actions.every(action => action.isArchivedEarly);
};
