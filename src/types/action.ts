import type { Mode } from './deck';
import type { FailureKind } from './failure';
import type { GmailFilterCriteria } from './mail';

export type SwipeType = 'archive' | 'delete' | 'keep';

export type ActionType = SwipeType | 'unsubscribe';

export type ActionState = 'pending' | 'done' | 'failed' | 'undoing' | 'undone';

export type Destination = 'inbox' | 'archive' | 'trash';

export type UnsubscribeResult =
  /** The sender offers no method, so the action only blocks. */
  | 'unavailable'
  /** Stored before the request; it stays if the outcome never arrives. */
  | 'attempted'
  | 'unsubscribed'
  | 'request_sent'
  | 'page_opened'
  | 'unanswered'
  | 'failed';

export type FilterResult =
  | 'created'
  | 'already_exists'
  | 'limit_reached'
  | 'unsupported_address'
  | 'failed';

/** One row of History. Its message ids are stored apart, in a ledger. */
export interface Action {
  id: string;
  /** Position in the history of all accounts, from 0. */
  sequence: number;
  accountId: string;
  sessionId: string;
  type: ActionType;
  scope: Mode;
  destination: Destination;
  senderAddress: string | null;
  /** The display name, or else the address. */
  senderName: string;
  createdAt: string;
  /** The local calendar date of `createdAt`, as YYYY-MM-DD. */
  localDate: string;
  state: ActionState;
  /** For `messageCount` until the action is done, then for `movedCount`. */
  points: number;
  /** Messages on the card when it was swiped. */
  messageCount: number;
  /** Messages that have been neither moved nor skipped. */
  remainingCount: number;
  /** Messages that Gmail moved; an undo leaves both figures unchanged. */
  movedCount: number;
  movedBytes: number;
  /** Messages whose label change was sent but not acknowledged. */
  unconfirmedCount: number;
  /** Messages that an undo found purged, or (for an archive) in Trash or Spam. */
  unrestoredCount: number;
  /** A message that an archive keeps, outside `messageCount`. */
  keptMessageId?: string;
  isArchivedEarly: boolean;
  /** With state `failed`, it was the undo that failed. */
  isUndoRequested: boolean;
  failure: FailureKind | null;
  failureCount: number;
  /** The last four fields are null unless `type` is `unsubscribe`. */
  unsubscribeResult: UnsubscribeResult | null;
  filterResult: FilterResult | null;
  /** Stored before the request, so that undo can find an unconfirmed filter. */
  filterCriteria: GmailFilterCriteria | null;
  filterId: string | null;
}

export interface HistoryFilter {
  accountId: string | null;
  type: ActionType | null;
  /** A part of the sender's name or address; empty matches all. */
  senderText: string;
}
