import { selectHasQueuedTelemetry } from '../../store/selectors/telemetrySelectors';
import type { CancelTimer, RemoveListener } from '../../types/services';
import type { AppThunk } from '../AppThunk';
import { sendTelemetry } from './sendTelemetry';

export const BATCH_INTERVAL_MS = 30_000;

/**
 * Sends what is queued at launch, on reconnection, on leaving or entering the
 * foreground, and otherwise after `BATCH_INTERVAL_MS`.
 */
export const scheduleTelemetry =
  (): AppThunk<RemoveListener> =>
  (dispatch, getState, { clock, network, appState, getSyncServices }) => {
    let cancelTimer: CancelTimer | null = null;
    let isSending = false;
    let isStopped = false;

    const scheduleBatch = (): void => {
      if (!isStopped && !isSending && selectHasQueuedTelemetry(getState())) {
        cancelTimer ??= clock.setTimer(sendBatch, BATCH_INTERVAL_MS);
      }
    };

    const sendBatch = (): void => {
      if (isSending) {
        return;
      }
      cancelTimer?.();
      cancelTimer = null;
      isSending = true;
      void dispatch(sendTelemetry()).then(() => {
        isSending = false;
        scheduleBatch();
      });
    };

    const listenerRemovers = [
      getSyncServices().store.subscribe(scheduleBatch),
      appState.addListener(sendBatch),
      network.addListener(isOnline => {
        if (isOnline) {
          sendBatch();
        }
      }),
    ];

    return () => {
      isStopped = true;
      cancelTimer?.();
      listenerRemovers.forEach(removeListener => removeListener());
    };
  };
