import type { BlockedSender } from '../../types/blockedSender';
import type { AppThunk } from '../AppThunk';

/** Resolves to the blocked senders of all accounts, newest first. */
export const loadBlockedSenders =
  (): AppThunk<Promise<BlockedSender[]>> =>
  async (_dispatch, _getState, extra) => {
    const workers = extra.getSyncServices().workers.listWorkers();
    const lists = await Promise.all(
      workers.map(worker => worker.blockedSenders.readSenders()),
    );
    return lists
      .flat()
      .sort((a, b) => Date.parse(b.blockedAt) - Date.parse(a.blockedAt));
  };
