import type { UnsubscribeResult } from './action';
import type { GmailFilterCriteria } from './mail';

/** A sender for whom this app created a Gmail filter. */
export interface BlockedSender {
  accountId: string;
  actionId: string;
  senderName: string;
  blockedAt: string;
  filterId: string;
  /** `from` is the sender's address. */
  filterCriteria: GmailFilterCriteria;
  unsubscribeResult: UnsubscribeResult;
}
