import type { FailureKind } from './failure';
import type { MessageSummary, UnsubscribeMethod } from './mail';

export type Mode = 'bulk' | 'solo';

export const INBOX_QUERIES = [
  'everything',
  'promotions',
  'social',
  'unread',
  'olderThanYear',
  'largerThan5Mb',
] as const;

/** Narrows the cards to a part of the inbox. */
export type InboxQuery = (typeof INBOX_QUERIES)[number];

interface CardBase {
  /** The message id of a SOLO card, the lowercased address of a BULK card. */
  key: string;
  accountId: string;
  /** The ids that an action on this card may touch, newest first. */
  messageIds: string[];
}

export interface MessageCard
  extends CardBase,
    Pick<
      MessageSummary,
      'fromName' | 'fromAddress' | 'subject' | 'snippet' | 'date'
    > {
  mode: 'solo';
  hasAttachment: boolean;
  isStarred: boolean;
  /** Other inbox messages in the same conversation. */
  threadSiblingCount: number;
}

export interface SenderGroup extends CardBase {
  mode: 'bulk';
  /** The domain when the address uses several display names. */
  fromName: string;
  fromAddress: string;
  oldest: string;
  newest: string;
  /** Up to three messages whose headers have been read, newest first. */
  previews: Pick<MessageSummary, 'id' | 'subject' | 'date'>[];
  /** Inbox messages of this sender that are excluded from `messageIds`. */
  starredCount: number;
  keptCount: number;
  /** Best first; empty when the sender offers none. */
  unsubscribeMethods: UnsubscribeMethod[];
}

export type Card = MessageCard | SenderGroup;

export type ScanStatus =
  | 'idle'
  | 'scanning'
  | 'waitingForQuota'
  | 'paused'
  | 'finished'
  | 'failed';

/** What the scanner publishes about the active account's inbox. */
export interface Deck {
  /** Differs from the chosen mode after an automatic switch. */
  mode: Mode;
  /** Up to three cards that are ready to swipe; the first is on screen. */
  cards: Card[];
  bulkSenderCount: number;
  bulkMessageCount: number;
  soloMessageCount: number;
  scanStatus: ScanStatus;
  scanFailure: FailureKind | null;
  /** Scan progress: listed ids, and those of them that have a sender. */
  listedCount: number;
  attributedCount: number;
  /** Gmail's own count of inbox messages, now and at the first scan. */
  inboxTotal: number | null;
  initialInboxTotal: number | null;
  /** A finished scan left no unreviewed mail under the active query. */
  isExhausted: boolean;
}
