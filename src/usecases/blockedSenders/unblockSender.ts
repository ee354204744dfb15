import type { BlockedSender } from '../../types/blockedSender';
import type { AppThunk } from '../AppThunk';

/** Deletes the sender's filter and leaves their mail where it is. */
export const unblockSender =
  (sender: BlockedSender): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, extra) => {
    const worker = extra.getSyncServices().workers.getWorker(sender.accountId);
    await worker?.createInteractiveClient().deleteFilter(sender.filterId);
    await worker?.blockedSenders.removeSender(sender.actionId);
  };
