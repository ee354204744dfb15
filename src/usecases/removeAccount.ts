import {
  getAccountPrefix,
  removeKeysByPrefix,
} from '../repositories/storageKeys';
import { accountRemoved } from '../store/events';
import type { AppThunk } from './AppThunk';
import { revokePendingGrants } from './revokePendingGrants';
import { runWithQueuesPaused, type EraseResult } from './runWithQueuesPaused';

/** Removes the account's cards, history and grant, and keeps the game's totals. */
export const removeAccount =
  (accountId: string, isForced = false): AppThunk<Promise<EraseResult>> =>
  async (dispatch, _getState, { storage, getSyncServices }) => {
    const { store, workers, historyPager } = getSyncServices();
    const worker = workers.getWorker(accountId);
    if (!worker) {
      return 'erased';
    }
    return runWithQueuesPaused([worker], isForced, async () => {
      await historyPager.removeAccountRows(accountId);
      await workers.removeWorker(accountId);
      dispatch(accountRemoved(accountId));
      void dispatch(revokePendingGrants());
      await store.saveState();
      await removeKeysByPrefix(storage, [getAccountPrefix(accountId)]);
    });
  };
