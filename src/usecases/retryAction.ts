import { actionUpdated } from '../store/events';
import { selectRecentAction } from '../store/selectors/actionSelectors';
import { canRetry } from '../utils/actionState';
import type { AppThunk } from './AppThunk';

/** Queues a failed action again, or its undo if that is what failed. */
export const retryAction =
  (actionId: string): AppThunk =>
  (dispatch, getState) => {
    const previous = selectRecentAction(getState(), actionId);
    if (previous && canRetry(previous)) {
      const state = previous.isUndoRequested ? 'undoing' : 'pending';
      dispatch(
        actionUpdated({
          previous,
          current: { ...previous, state, failure: null },
        }),
      );
    }
  };
