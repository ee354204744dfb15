import {
  getLedgerPrefix,
  removeKeysByPrefix,
} from '../repositories/storageKeys';
import { gameDataReset } from '../store/events';
import { selectAccounts } from '../store/selectors/accountSelectors';
import type { AppThunk } from './AppThunk';
import { runWithQueuesPaused, type EraseResult } from './runWithQueuesPaused';

/** Clears stats, badges, sessions and history. It is safe to repeat. */
export const resetGameData =
  (isForced = false): AppThunk<Promise<EraseResult>> =>
  (dispatch, getState, { storage, getSyncServices }) => {
    const { store, workers, historyPager } = getSyncServices();
    return runWithQueuesPaused(workers.listWorkers(), isForced, async () => {
      dispatch(gameDataReset());
      await store.saveState();
      await historyPager.removeAllRows();
      await removeKeysByPrefix(
        storage,
        selectAccounts(getState()).map(({ id }) => getLedgerPrefix(id)),
      );
    });
  };
