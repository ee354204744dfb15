import type { SenderGroup } from '../types/deck';
import type { AppThunk } from './AppThunk';

/** Sends a sender's mail to SOLO. */
export const reviewIndividually =
  (group: SenderGroup): AppThunk =>
  (_dispatch, _getState, extra) =>
    extra
      .getSyncServices()
      .workers.getWorker(group.accountId)
      ?.scanner.reviewIndividually(group.fromAddress);
