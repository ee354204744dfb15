import type { ActionContext } from './ActionContext';
import { unarchiveMessages, untrashMessages } from './labelChanges';
import { findIdsInLocation } from './mailboxLookups';

/**
 * Returns `ids`, which the action holds, to the inbox. It skips those that
 * somebody else has moved to Trash or Spam.
 */
export const restoreMessages = async (
  context: ActionContext,
  ids: string[],
): Promise<{ restoredIds: string[]; unrestorableIds: string[] }> => {
  const { action, ledger, mailApi, cache } = context;
  const unverifiedIds = new Set(ledger.getIds('archivedEarly'));
  const isTrashedByAction = (id: string): boolean =>
    action.destination === 'trash' && !unverifiedIds.has(id);
  const trashedIds = ids.filter(isTrashedByAction);
  const archivedIds = ids.filter(id => !isTrashedByAction(id));

  const allMailIds = await findIdsInLocation(context, archivedIds, 'allMail');
  const existingIds = await findIdsInLocation(
    context,
    ids.filter(id => !allMailIds.has(id)),
    'anywhere',
  );

  // Ids that the search missed are sent too: a search must not cost a restore.
  await unarchiveMessages(
    mailApi,
    archivedIds.filter(id => allMailIds.has(id) || !existingIds.has(id)),
  );
  await untrashMessages(
    mailApi,
    trashedIds,
    trashedIds.find(id => existingIds.has(id)),
  );

  const isRestored = (id: string): boolean =>
    isTrashedByAction(id) ? existingIds.has(id) : allMailIds.has(id);
  const restoredIds = ids.filter(isRestored);
  cache.markRestored(restoredIds);
  return { restoredIds, unrestorableIds: ids.filter(id => !isRestored(id)) };
};
