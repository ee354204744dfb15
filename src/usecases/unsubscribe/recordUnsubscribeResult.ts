import { selectRecentAction } from '../../store/selectors/actionSelectors';
import { noticePosted } from '../../store/slices/noticesSlice';
import {
  promptOpened,
  type UnsubscribeAttempt,
} from '../../store/slices/unsubscribeSlice';
import { updateAction } from '../../sync/actions/updateAction';
import type { UnsubscribeResult } from '../../types/action';
import type { AppThunk } from '../AppThunk';

/** Stores the result of an attempt. After a failure it offers the next method. */
export const recordUnsubscribeResult =
  (
    attempt: UnsubscribeAttempt,
    unsubscribeResult: UnsubscribeResult,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, extra) => {
    const { store, workers } = extra.getSyncServices();
    updateAction(store, attempt.actionId, { unsubscribeResult });
    const action = selectRecentAction(getState(), attempt.actionId);
    if (!action || action.isUndoRequested) {
      return;
    }
    if (unsubscribeResult === 'failed' || unsubscribeResult === 'unanswered') {
      const [method, ...fallbackMethods] = attempt.fallbackMethods;
      dispatch(
        method
          ? promptOpened({ ...attempt, kind: 'offer', method, fallbackMethods })
          : noticePosted({ kind: 'unsubscribeFailed', action }),
      );
    }
    // The write-failure banner reports a rejection.
    await workers
      .getWorker(attempt.accountId)
      ?.blockedSenders.saveUnsubscribeResult(
        attempt.actionId,
        unsubscribeResult,
      )
      .catch(() => undefined);
  };
