import type { InboxCache } from './InboxCache';
import type { InboxIndex } from './InboxIndex';
import type { MessageRecord } from './inboxRecords';

interface InboxCacheListeners {
  /** Mail left the cards or returned to them. */
  onCardsChange(): void;
  onSummaryRecord(): void;
  /** Mail left or entered the inbox; `isListRequired` if no list has returned it. */
  onInboxChange(isListRequired: boolean): void;
  onPromote(ids: string[]): void;
}

/** Applies the reports of the action queue to `index`. */
export const createInboxCache = (
  index: InboxIndex,
  listeners: InboxCacheListeners,
): InboxCache => {
  const claimedIdsByActionId = new Map<string, Set<string>>();

  const getMessages = (ids: string[]): MessageRecord[] =>
    ids.map(id => index.getOrCreateMessage(id));

  const adjustClaimCounts = (ids: string[], delta: number): void =>
    index.updateMessages(getMessages(ids), ({ claimCount }) => ({
      claimCount: claimCount + delta,
    }));

  const recordChanges = (
    ids: string[],
    changes: Partial<MessageRecord>,
  ): void => {
    const revisedChanges = { ...changes, revision: index.createRevision() };
    index.updateMessages(getMessages(ids), () => revisedChanges);
  };

  return {
    getSummary: id => index.messageById.get(id)?.summary ?? undefined,

    recordSummary: summary => {
      index.recordSummary(summary);
      listeners.onSummaryRecord();
    },

    claimMessages: (actionId, ids) => {
      const claimedIds = claimedIdsByActionId.get(actionId) ?? new Set();
      const previousCount = claimedIds.size;
      ids.forEach(id => claimedIds.add(id));
      claimedIdsByActionId.set(actionId, claimedIds);
      adjustClaimCounts([...claimedIds].slice(previousCount), 1);
      listeners.onCardsChange();
    },

    releaseMessages: (actionId, ids) => {
      const claimedIds = claimedIdsByActionId.get(actionId) ?? new Set();
      const releasedIds = (ids ?? [...claimedIds]).filter(id =>
        claimedIds.delete(id),
      );
      adjustClaimCounts(releasedIds, -1);
      if (claimedIds.size === 0) {
        claimedIdsByActionId.delete(actionId);
      }
      listeners.onCardsChange();
    },

    markRemoved: ids => {
      recordChanges(ids, { isInInbox: false });
      if (ids.length > 0) {
        listeners.onInboxChange(false);
      }
    },

    markRestored: ids => {
      recordChanges(ids, { isInInbox: true });
      if (ids.length > 0) {
        listeners.onInboxChange(
          ids.some(id => !index.getOrCreateMessage(id).isQueryMatch),
        );
      }
    },

    markStarred: ids => {
      recordChanges(ids, { isStarred: true });
      listeners.onCardsChange();
    },

    refreshKeptState: ids => {
      ids.forEach(id => index.refreshKeptState(index.getOrCreateMessage(id)));
      listeners.onCardsChange();
    },

    promoteCard: listeners.onPromote,
  };
};
