import type { CancelTimer, Clock, RemoveListener } from '../../types/services';
import type { PersistentStore } from '../createStore';
import { PERSISTED_SLICES } from '../rootReducer';

const RETRY_DELAY_MS = 5000;

/**
 * Saves after each change to a persisted slice, and retries a failed write.
 * The first attempt uses no timer, because timers stop in the background.
 */
export const startAutosave = (
  store: PersistentStore,
  clock: Clock,
): RemoveListener => {
  let lastState = store.getState();
  let cancelRetry: CancelTimer | undefined;

  const saveWithRetry = (): void => {
    store.saveState().catch(() => {
      cancelRetry?.();
      cancelRetry = clock.setTimer(saveWithRetry, RETRY_DELAY_MS);
    });
  };

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    if (PERSISTED_SLICES.some(name => state[name] !== lastState[name])) {
      lastState = state;
      saveWithRetry();
    }
  });

  return () => {
    unsubscribe();
    cancelRetry?.();
  };
};
