import { calculatePoints } from '../../game/points';
import { actionSettled } from '../../store/events';
import { cardReturned } from '../../store/slices/activitySlice';
import { noticePosted } from '../../store/slices/noticesSlice';
import type { Action } from '../../types/action';
import type { FailureKind } from '../../types/failure';
import type { Notice } from '../../types/notice';
import { mayHaveUnsubscribed } from '../../utils/actionState';
import type { AccountContext } from './ActionContext';
import type { OpenAction } from './resolveOverlap';

/** After this many failures, only History offers Retry. */
const MAX_TOAST_RETRIES = 3;

/** A card that returns later must not replace the one that the user is deciding on. */
const MAX_PROMOTION_DELAY_MS = 2500;

const getSettledAction = (
  { action, ledger }: OpenAction,
  failure: FailureKind | null,
): Action => {
  const current = {
    ...action,
    ...(action.isUndoRequested ? {} : ledger.getCounts()),
    failure,
  };
  if (failure) {
    return {
      ...current,
      state: 'failed',
      failureCount: action.failureCount + 1,
    };
  }
  if (action.isUndoRequested) {
    return {
      ...current,
      state: 'undone',
      unrestoredCount: ledger.getIds('unrestorable').length,
    };
  }
  return {
    ...current,
    state: 'done',
    remainingCount: 0,
    points: calculatePoints(action.type, current.movedCount),
  };
};

const listNotices = (action: Action): Notice[] => {
  const notices: Notice[] = [];
  if (action.state === 'failed') {
    notices.push({
      kind: 'actionFailed',
      action,
      canRetry: action.failureCount <= MAX_TOAST_RETRIES,
    });
  }
  if (
    action.state === 'done' &&
    action.type === 'unsubscribe' &&
    action.filterResult !== 'created'
  ) {
    notices.push({ kind: 'filterNotCreated', action });
  }
  if (action.unrestoredCount > 0) {
    notices.push({ kind: 'undoIncomplete', action });
  }
  if (action.state === 'undone' && mayHaveUnsubscribed(action)) {
    notices.push({ kind: 'unsubscribeUndone' });
  }
  return notices;
};

/** Ends an unsettled action as done or undone, or as failed with `failure`. */
export const settleAction = (
  { store, clock, cache }: AccountContext,
  openAction: OpenAction,
  failure: FailureKind | null,
): void => {
  const { action: previous, ledger } = openAction;
  const current = getSettledAction(openAction, failure);
  const { lastUndoRequest } = store.getState().activity;
  const isCardAwaited =
    current.state === 'undone' &&
    lastUndoRequest?.actionId === current.id &&
    clock.now() - lastUndoRequest.requestedAtMs <= MAX_PROMOTION_DELAY_MS;
  if (isCardAwaited) {
    store.dispatch(cardReturned(current));
  }
  // The cards return first, so that the inbox never looks empty and settled.
  cache.releaseMessages(current.id);
  if (isCardAwaited) {
    cache.promoteCard(ledger.getIds('queued', 'restored'));
  }
  store.dispatch(
    actionSettled({
      previous,
      current,
      settledAt: new Date(clock.now()).toISOString(),
    }),
  );
  listNotices(current).forEach(notice => store.dispatch(noticePosted(notice)));
};
