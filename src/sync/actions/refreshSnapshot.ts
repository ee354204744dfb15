import type { MailApi } from '../../api/MailApi';
import type { ActionContext } from './ActionContext';
import { getSenderQuery, listIds } from './mailboxLookups';
import { skipMessages } from './skipMessages';

/**
 * Lists the sender's unstarred inbox mail once more, and skips the action's
 * messages that have been starred or moved since the scan. Returns the list.
 */
export const refreshSnapshot = async (
  context: ActionContext,
  mailApi: MailApi,
): Promise<Set<string>> => {
  const { action, ledger, cache } = context;
  const query = getSenderQuery(action);
  if (query === null) {
    return new Set();
  }
  const eligibleIds = await listIds(mailApi, {
    labelIds: ['INBOX'],
    query: `${query} -is:starred`,
  });
  const unlistedIds = ledger
    .getIds('queued', 'sent')
    .filter(id => !eligibleIds.has(id));
  if (unlistedIds.length > 0) {
    const starredIds = await listIds(mailApi, {
      labelIds: ['INBOX', 'STARRED'],
      query,
    });
    await skipMessages(context, {
      starredIds: unlistedIds.filter(id => starredIds.has(id)),
      // The search can miss a message that is on the card because of its
      // header, so verification decides on those.
      goneIds: ledger
        .getIds('queued')
        .filter(
          id =>
            !eligibleIds.has(id) &&
            !starredIds.has(id) &&
            !cache.getSummary(id),
        ),
    });
  }
  return eligibleIds;
};
