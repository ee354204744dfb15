import { buildSenderQuery } from '../../mail/senderQuery';
import type { MessageSummary } from '../../types/mail';

export const MIN_GROUP_SIZE = 2;

export interface MessageRecord {
  readonly id: string;
  /** Orders the message in the random sample that discovers senders. */
  sampleRank: number;
  threadId: string | null;
  /** From the header once `summary` is set; before that, from a search. */
  sender: SenderRecord | null;
  summary: MessageSummary | null;
  /** Index in the inbox list, newest first; null beyond the listed pages. */
  listIndex: number | null;
  /** Index in the search result of `sender`; -1 when it was in none. */
  searchIndex: number;
  /** The revision at which `isInInbox` was last known to be right. */
  revision: number;
  isInInbox: boolean;
  isQueryMatch: boolean;
  isStarred: boolean;
  isKept: boolean;
  hasAttachment: boolean;
  /** Gmail failed to return its header; the next list tries again. */
  isUnreadable: boolean;
  /** The number of unsettled actions that hold the message. */
  claimCount: number;
}

export interface SenderRecord {
  readonly address: string;
  /** Null when the address cannot be put into a query safely. */
  readonly searchQuery: string | null;
  /** Other senders whose mail `searchQuery` has found. */
  readonly similarSenders: Set<SenderRecord>;
  readonly messages: Set<MessageRecord>;
  /** The unreviewed, unstarred messages: what a BULK card holds. */
  readonly groupMessages: Set<MessageRecord>;
  /** Caches the result of `getSortedGroupMessages`. */
  sortedGroupMessages: MessageRecord[] | null;
  unreviewedCount: number;
  /** A search has found all of the sender's mail under the active query. */
  isCounted: boolean;
  /** The revision at which that search started. */
  searchRevision: number;
  /** The revision of "Review one by one"; 0 when the user has not chosen it. */
  reviewRevision: number;
}

export const createMessageRecord = (
  id: string,
  sampleRank: number,
): MessageRecord => ({
  id,
  sampleRank,
  threadId: null,
  sender: null,
  summary: null,
  listIndex: null,
  searchIndex: -1,
  revision: 0,
  isInInbox: false,
  isQueryMatch: false,
  isStarred: false,
  isKept: false,
  hasAttachment: false,
  isUnreadable: false,
  claimCount: 0,
});

export const createSenderRecord = (address: string): SenderRecord => ({
  address,
  searchQuery: buildSenderQuery(address),
  similarSenders: new Set(),
  messages: new Set(),
  groupMessages: new Set(),
  sortedGroupMessages: null,
  unreviewedCount: 0,
  isCounted: false,
  searchRevision: 0,
  reviewRevision: 0,
});

/** The message is in the inbox, under the active query, and in no action. */
export const isListed = (message: MessageRecord): boolean =>
  message.isInInbox && message.isQueryMatch && message.claimCount === 0;

/** The one rule that decides whether a message may be on a card. */
export const isUnreviewed = (message: MessageRecord): boolean =>
  isListed(message) && !message.isKept && !message.isUnreadable;

export const isGroupable = (message: MessageRecord): boolean =>
  isUnreviewed(message) && !message.isStarred;

/** A header without an address also settles who sent the message. */
export const isAttributed = (message: MessageRecord): boolean =>
  message.sender !== null || message.summary !== null;

export const isBulkSender = (sender: SenderRecord): boolean =>
  sender.groupMessages.size >= MIN_GROUP_SIZE && sender.reviewRevision === 0;

/** Returns `sender.groupMessages`, newest first. */
export const getSortedGroupMessages = (
  sender: SenderRecord,
): MessageRecord[] => {
  sender.sortedGroupMessages ??= [...sender.groupMessages].sort(
    (first, second) =>
      first.searchIndex - second.searchIndex ||
      (first.listIndex ?? 0) - (second.listIndex ?? 0),
  );
  return sender.sortedGroupMessages;
};
