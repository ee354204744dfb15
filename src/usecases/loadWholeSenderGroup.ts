import { selectInboxQuery } from '../store/selectors/deckSelectors';
import type { SenderGroup } from '../types/deck';
import type { AppThunk } from './AppThunk';

/** Widens a filtered card to the sender's whole inbox mail, for an unsubscribe. */
export const loadWholeSenderGroup =
  (group: SenderGroup): AppThunk<Promise<SenderGroup>> =>
  async (_dispatch, getState, extra) => {
    const worker = extra.getSyncServices().workers.getWorker(group.accountId);
    return worker && selectInboxQuery(getState()) !== 'everything'
      ? worker.scanner.loadWholeSenderGroup(group)
      : group;
  };
