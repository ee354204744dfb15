import {
  getAccountPrefix,
  removeKeysByPrefix,
} from '../repositories/storageKeys';
import { accountRemoved } from '../store/events';
import { selectAccount } from '../store/selectors/accountSelectors';
import type { AppThunk } from './AppThunk';
import { revokePendingGrants } from './revokePendingGrants';

/**
 * Removes the account's cards, history and grant, and keeps the game's totals.
 * Rejects with AppError, and the account stays, if mail that was archived early
 * cannot be put back.
 */
export const removeAccount =
  (accountId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage, getSyncServices }) => {
    const { store, workers, historyPager } = getSyncServices();
    const queue = workers.getWorker(accountId)?.queue;
    if (!queue) {
      return;
    }
    try {
      await queue.pause();
      // An account that can no longer sign in must remain removable.
      if (selectAccount(getState(), accountId)?.status === 'active') {
        await queue.revertEarlyArchives();
      }
      await historyPager.removeAccountRows(accountId);
    } catch (error) {
      queue.resume();
      throw error;
    }
    await workers.removeWorker(accountId);
    dispatch(accountRemoved(accountId));
    void dispatch(revokePendingGrants());
    await store.saveState();
    await removeKeysByPrefix(storage, [getAccountPrefix(accountId)]);
  };
