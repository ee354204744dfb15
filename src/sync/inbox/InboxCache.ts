import type { MessageSummary } from '../../types/mail';

/** What the action queue reads from, and reports to, an account's scanner. */
export interface InboxCache {
  getSummary(id: string): MessageSummary | undefined;
  /** Stores a header read; its address overrides any search result. */
  recordSummary(summary: MessageSummary): void;
  /** Takes the ids of an unsettled action off the cards. */
  claimMessages(actionId: string, ids: string[]): void;
  /**
   * Ends the claim on `ids`, or on all ids of the action. Those that are still
   * listed and not kept return to the cards.
   */
  releaseMessages(actionId: string, ids?: string[]): void;
  /** The ids left the inbox; a list that started earlier cannot add them. */
  markRemoved(ids: string[]): void;
  /** The ids are back in the inbox; a list that started earlier cannot drop them. */
  markRestored(ids: string[]): void;
  markStarred(ids: string[]): void;
  /** The result of `isKept` has changed for these ids. */
  refreshKeptState(ids: string[]): void;
  /** Puts the card that holds any of `ids` on top of the deck. */
  promoteCard(ids: string[]): void;
}
