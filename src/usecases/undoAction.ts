import { actionUpdated } from '../store/events';
import { selectAction } from '../store/selectors/historySelectors';
import { undoRequested } from '../store/slices/activitySlice';
import { canUndo } from '../utils/actionState';
import type { AppThunk } from './AppThunk';

/** Queues the undo; it runs after the action's request in flight. */
export const undoAction =
  (actionId: string): AppThunk =>
  (dispatch, getState, { clock }) => {
    const previous = selectAction(getState(), actionId);
    if (previous && canUndo(previous)) {
      dispatch(undoRequested({ actionId, requestedAtMs: clock.now() }));
      dispatch(
        actionUpdated({
          previous,
          current: {
            ...previous,
            state: 'undoing',
            isUndoRequested: true,
            failure: null,
          },
        }),
      );
    }
  };
