import type { MailApi } from '../../api/MailApi';
import type { ActionContext } from './ActionContext';
import {
  buildEligibleRequest,
  findListedIds,
  getSenderQuery,
} from './mailboxLookups';
import { skipMessages } from './skipMessages';

/**
 * Skips the action's messages that have been starred or moved since the scan.
 * Returns those that are still unstarred and in the inbox.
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
  const eligibleIds = await findListedIds(
    mailApi,
    buildEligibleRequest(query),
    ledger.getIds('queued', 'archivedEarly', 'sent'),
  );
  const queuedIds = ledger.getIds('queued').filter(id => !eligibleIds.has(id));
  const sentIds = ledger.getIds('sent').filter(id => !eligibleIds.has(id));
  const starredIds = await findListedIds(
    mailApi,
    { labelIds: ['INBOX', 'STARRED'], query },
    [...queuedIds, ...sentIds],
  );
  // A delete that was applied left its mail in Trash, so the user moved these.
  const isPlainDelete =
    action.destination === 'trash' && !action.isArchivedEarly;
  const archivedIds = await findListedIds(
    mailApi,
    { query },
    isPlainDelete ? sentIds : [],
  );
  // The search can miss a message that is on the card because of its header, so
  // verification decides on those.
  const unlistedIds = queuedIds.filter(id => !cache.getSummary(id));

  await skipMessages(context, {
    starredIds: [...starredIds],
    removedIds: [...archivedIds, ...unlistedIds].filter(
      id => !starredIds.has(id),
    ),
  });
  return eligibleIds;
};
