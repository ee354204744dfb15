import type { RootState } from '../store/rootReducer';
import { selectRecentActions } from '../store/selectors/actionSelectors';
import { selectAccountProblem } from '../store/selectors/statusSelectors';
import { isUnsettled } from '../utils/actionState';
import type { RuntimeLoader } from './createRuntimeLoader';

const hasRunnableAction = (state: RootState): boolean =>
  selectRecentActions(state).some(
    action =>
      isUnsettled(action) &&
      selectAccountProblem(state, action.accountId) === null,
  );

/** Keeps the runtime alive until its queues are idle or `signal` aborts. */
export const runBackgroundTask = async (
  loadRuntime: RuntimeLoader,
  signal: AbortSignal,
): Promise<void> => {
  const { store } = await loadRuntime();
  await new Promise<void>(resolve => {
    const checkCompletion = (): void => {
      if (signal.aborted || !hasRunnableAction(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkCompletion);
    signal.addEventListener('abort', checkCompletion);
    checkCompletion();
  });
  await store.saveState();
};
