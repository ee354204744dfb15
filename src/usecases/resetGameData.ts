import {
  getLedgerPrefix,
  removeKeysByPrefix,
} from '../repositories/storageKeys';
import { gameDataReset } from '../store/events';
import { selectAccounts } from '../store/selectors/accountSelectors';
import type { AppThunk } from './AppThunk';

/**
 * Clears stats, badges, sessions and history. Rejects with AppError, and clears
 * nothing, if mail that was archived early cannot be put back.
 */
export const resetGameData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage, getSyncServices }) => {
    const { store, workers, historyPager } = getSyncServices();
    const queues = workers.listWorkers().map(worker => worker.queue);
    try {
      await Promise.all(queues.map(queue => queue.pause()));
      for (const queue of queues) {
        await queue.revertEarlyArchives();
      }
      dispatch(gameDataReset());
      await store.saveState();
      await historyPager.removeAllRows();
      await removeKeysByPrefix(
        storage,
        selectAccounts(getState()).map(({ id }) => getLedgerPrefix(id)),
      );
    } finally {
      queues.forEach(queue => queue.resume());
    }
  };
