import type { AppThunk } from './AppThunk';

/** Takes a message that Gmail no longer has off the cards. */
export const dismissMissingMessage =
  (accountId: string, messageId: string): AppThunk<void> =>
  (_dispatch, _getState, { getSyncServices }) => {
    const worker = getSyncServices().workers.getWorker(accountId);
    worker?.scanner.cache.markRemoved([messageId]);
  };
