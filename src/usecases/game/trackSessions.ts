import { addListener, removeListener } from '@reduxjs/toolkit';
import { SESSION_TIMEOUT_MS } from '../../game/sessions';
import { actionSubmitted } from '../../store/events';
import { selectOpenSession } from '../../store/selectors/gameSelectors';
import { sessionEnded } from '../../store/slices/gameSlice';
import type { CancelTimer, RemoveListener } from '../../types/services';
import type { AppThunk } from '../AppThunk';

/**
 * Ends the open session after `SESSION_TIMEOUT_MS` without an action, and when
 * the app enters the background. A session that the previous process left open
 * ends at its last action.
 */
export const trackSessions =
  (): AppThunk<RemoveListener> =>
  (dispatch, getState, { clock, appState }) => {
    const interruptedSession = selectOpenSession(getState());
    if (interruptedSession) {
      dispatch(sessionEnded({ endedAt: interruptedSession.lastActionAt }));
    }

    const endOpenSession = () =>
      dispatch(sessionEnded({ endedAt: new Date(clock.now()).toISOString() }));

    let cancelTimer: CancelTimer | undefined;
    const actionListener = {
      actionCreator: actionSubmitted,
      effect: () => {
        cancelTimer?.();
        cancelTimer = clock.setTimer(endOpenSession, SESSION_TIMEOUT_MS);
      },
    };
    dispatch(addListener(actionListener));
    const removeAppStateListener = appState.addListener(isForeground => {
      if (!isForeground) {
        endOpenSession();
      }
    });

    return () => {
      cancelTimer?.();
      dispatch(removeListener(actionListener));
      removeAppStateListener();
    };
  };
