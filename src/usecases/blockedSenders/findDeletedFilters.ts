import type { BlockedSender } from '../../types/blockedSender';
import type { AppThunk } from '../AppThunk';

/** Resolves to the `actionId` of each sender whose filter is gone from Gmail. */
export const findDeletedFilters =
  (senders: BlockedSender[]): AppThunk<Promise<Set<string>>> =>
  async (_dispatch, _getState, extra) => {
    const actionIds = new Set<string>();
    for (const accountId of new Set(senders.map(sender => sender.accountId))) {
      const worker = extra.getSyncServices().workers.getWorker(accountId);
      const filters = await worker?.createInteractiveClient().listFilters();
      const filterIds = new Set(filters?.map(({ id }) => id));
      senders
        .filter(
          sender =>
            sender.accountId === accountId && !filterIds.has(sender.filterId),
        )
        .forEach(sender => actionIds.add(sender.actionId));
    }
    return actionIds;
  };
