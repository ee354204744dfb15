import type { ActionContext } from './ActionContext';
import { unarchiveMessages } from './labelChanges';

export interface Rejections {
  /** No longer in the inbox, through no doing of this action. */
  removedIds: string[];
  starredIds: string[];
  /** Sent by another address. */
  mismatchedIds: string[];
}

/** Takes messages out of the action, and puts back those archived early. */
export const skipMessages = async (
  { action, ledger, mailApi, cache }: ActionContext,
  { removedIds = [], starredIds = [], mismatchedIds = [] }: Partial<Rejections>,
): Promise<void> => {
  const retainedIds = new Set([...starredIds, ...mismatchedIds]);
  const returningIds = ledger
    .getIds('archivedEarly')
    .filter(id => retainedIds.has(id));
  await unarchiveMessages(mailApi, returningIds);

  const skippedIds = [...retainedIds, ...removedIds];
  if (skippedIds.length > 0) {
    await ledger.setStatus(skippedIds, 'skipped');
    cache.markRestored(returningIds);
    cache.markStarred(starredIds);
    cache.markRemoved(removedIds);
    cache.releaseMessages(action.id, skippedIds);
  }
};
