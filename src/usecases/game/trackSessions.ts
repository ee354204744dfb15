import { getSessionExpiryMs, SESSION_TIMEOUT_MS } from '../../game/sessions';
import { selectOpenSession } from '../../store/selectors/gameSelectors';
import { sessionEnded } from '../../store/slices/gameSlice';
import type { RemoveListener } from '../../types/services';
import type { AppThunk } from '../AppThunk';

/**
 * Ends the open session after `SESSION_TIMEOUT_MS` without an action, and when
 * the app enters the background. A session that the previous process left open
 * ends at its last action.
 */
export const trackSessions =
  (): AppThunk<RemoveListener> =>
  (dispatch, getState, { clock, appState }) => {
    const endSessionAt = (timestampMs: number) =>
      dispatch(sessionEnded({ endedAt: new Date(timestampMs).toISOString() }));

    // A new action only postpones the expiry, so no timer fires too late.
    const checkExpiry = () => {
      const session = selectOpenSession(getState());
      const remainingMs = session
        ? getSessionExpiryMs(session) - clock.now()
        : 0;
      if (session && remainingMs <= 0) {
        endSessionAt(getSessionExpiryMs(session));
      }
      cancelTimer = clock.setTimer(
        checkExpiry,
        remainingMs > 0 ? remainingMs : SESSION_TIMEOUT_MS,
      );
    };

    const interruptedSession = selectOpenSession(getState());
    if (interruptedSession) {
      endSessionAt(Date.parse(interruptedSession.lastActionAt));
    }

    let cancelTimer = clock.setTimer(checkExpiry, SESSION_TIMEOUT_MS);
    const removeAppStateListener = appState.addListener(isForeground => {
      if (!isForeground) {
        endSessionAt(clock.now());
      }
    });

    return () => {
      cancelTimer();
      removeAppStateListener();
    };
  };
