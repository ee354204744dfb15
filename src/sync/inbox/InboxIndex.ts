import type { MessageReference } from '../../api/MailApi';
import type { MessageSummary } from '../../types/mail';
import { InboxRanking } from './InboxRanking';
import {
  createMessageRecord,
  createSenderRecord,
  isGroupable,
  isUnreviewed,
  MIN_GROUP_SIZE,
  type MessageRecord,
  type SenderRecord,
} from './inboxRecords';

export interface InboxIndexOptions {
  getRandomNumber(): number;
  isKept(id: string): boolean;
}

type SenderChanges = Partial<
  Pick<SenderRecord, 'isCounted' | 'searchRevision' | 'reviewRevision'>
>;

/** Too few for a BULK card: these change their mode when the group's size does. */
const getUngroupedMessages = (sender: SenderRecord | null): MessageRecord[] =>
  sender && sender.groupMessages.size < MIN_GROUP_SIZE
    ? [...sender.groupMessages]
    : [];

/**
 * The in-memory cache of one account's ids and senders. Records change only
 * through its update methods, which keep `ranking` in step.
 */
export class InboxIndex {
  readonly ranking = new InboxRanking();
  readonly messageById = new Map<string, MessageRecord>();
  unreviewedCount = 0;
  /** The revision at which the latest inbox list started. */
  listRevision = 0;
  /** The revision at which the latest list that finished had started. */
  finishedListRevision = 0;
  private readonly senderByAddress = new Map<string, SenderRecord>();
  private readonly inboxCountByThreadId = new Map<string | null, number>();
  private revision = 0;

  constructor(private readonly options: InboxIndexOptions) {}

  /**
   * Revisions order events. A request takes one when it starts, and its
   * response cannot override what was learned after that.
   */
  createRevision(): number {
    this.revision += 1;
    return this.revision;
  }

  getOrCreateMessage(id: string): MessageRecord {
    let message = this.messageById.get(id);
    if (!message) {
      message = createMessageRecord(id, this.options.getRandomNumber());
      this.messageById.set(id, message);
    }
    return message;
  }

  getOrCreateSender(address: string): SenderRecord {
    let sender = this.senderByAddress.get(address);
    if (!sender) {
      sender = createSenderRecord(address);
      this.senderByAddress.set(address, sender);
    }
    return sender;
  }

  countThreadSiblings(message: MessageRecord): number {
    return (this.inboxCountByThreadId.get(message.threadId) ?? 1) - 1;
  }

  updateMessage(message: MessageRecord, changes: Partial<MessageRecord>): void {
    this.updateMessages([message], () => changes);
  }

  /** Ranks each affected sender once, however many of its messages change. */
  updateMessages(
    messages: MessageRecord[],
    getChanges: (
      message: MessageRecord,
      index: number,
    ) => Partial<MessageRecord>,
  ): void {
    const affectedSenders = new Set<SenderRecord | null>();
    const affectedMessages = [...messages];
    for (const [index, message] of messages.entries()) {
      const previousSender = message.sender;
      this.unlinkMessage(message);
      Object.assign(message, getChanges(message, index));
      affectedMessages.push(...getUngroupedMessages(message.sender));
      this.linkMessage(message);
      if (previousSender !== message.sender) {
        previousSender?.messages.delete(message);
        message.sender?.messages.add(message);
      }
      affectedSenders.add(previousSender).add(message.sender);
    }
    for (const sender of affectedSenders) {
      if (sender) {
        this.ranking.rankSender(sender);
        affectedMessages.push(...getUngroupedMessages(sender));
      }
    }
    affectedMessages.forEach(message => this.ranking.rankMessage(message));
  }

  updateSender(sender: SenderRecord, changes: SenderChanges): void {
    Object.assign(sender, changes);
    this.ranking.rankSender(sender);
    sender.messages.forEach(message => this.ranking.rankMessage(message));
  }

  /** Records that a list, which started at `revision`, found inbox messages. */
  recordReferences(
    references: MessageReference[],
    revision: number,
    getChanges?: (index: number) => Partial<MessageRecord>,
  ): MessageRecord[] {
    const messages = references.map(({ id }) => this.getOrCreateMessage(id));
    this.updateMessages(messages, (message, index) => {
      const threadId = references[index]?.threadId ?? null;
      // Mail that joins a conversation is seldom its sender's only message, so
      // it is twice as likely to be sampled.
      const isJoiningThread =
        message.threadId === null && this.inboxCountByThreadId.has(threadId);
      return {
        sampleRank: message.sampleRank / (isJoiningThread ? 2 : 1),
        isInInbox: message.isInInbox || revision > message.revision,
        revision: Math.max(revision, message.revision),
        threadId,
        isKept: this.options.isKept(message.id),
        ...getChanges?.(index),
      };
    });
    return messages;
  }

  recordSummary(summary: MessageSummary): void {
    const { id, threadId, fromAddress } = summary;
    const message = this.getOrCreateMessage(id);
    const sender = fromAddress ? this.getOrCreateSender(fromAddress) : null;
    if (sender && sender !== message.sender) {
      message.sender?.similarSenders.add(sender);
      this.expireOutdatedCount(sender);
    }
    this.updateMessage(message, {
      // The copy shares its id and address strings with the records.
      summary: {
        ...summary,
        id: message.id,
        fromAddress: sender?.address ?? null,
      },
      sender,
      threadId,
    });
  }

  /** A sender that was counted before the latest list may have more mail. */
  expireOutdatedCount(sender: SenderRecord): void {
    if (sender.isCounted && sender.searchRevision < this.listRevision) {
      this.updateSender(sender, { isCounted: false });
    }
  }

  refreshKeptState(message: MessageRecord): void {
    this.updateMessage(message, { isKept: this.options.isKept(message.id) });
  }

  /** Forgets which mail matches the query. Senders and headers stay cached. */
  resetQueryMatches(): void {
    this.messageById.forEach(message =>
      this.updateMessage(message, { isQueryMatch: false, listIndex: null }),
    );
    this.senderByAddress.forEach(sender =>
      this.updateSender(sender, { isCounted: false }),
    );
  }

  resetUnreadableMessages(): void {
    [...this.messageById.values()]
      .filter(message => message.isUnreadable)
      .forEach(message => this.updateMessage(message, { isUnreadable: false }));
  }

  /** Returns the senders that are reviewed one by one to BULK. */
  resetIndividualReviews(): void {
    [...this.senderByAddress.values()]
      .filter(sender => sender.reviewRevision > 0)
      .forEach(sender => this.updateSender(sender, { reviewRevision: 0 }));
  }

  setSoloInclusive(isSoloInclusive: boolean): void {
    this.ranking.isSoloInclusive = isSoloInclusive;
    this.messageById.forEach(message => this.ranking.rankMessage(message));
  }

  private linkMessage(message: MessageRecord): void {
    this.adjustCounts(message, 1);
    if (isGroupable(message)) {
      message.sender?.groupMessages.add(message);
    }
  }

  private unlinkMessage(message: MessageRecord): void {
    this.adjustCounts(message, -1);
    message.sender?.groupMessages.delete(message);
  }

  private adjustCounts(message: MessageRecord, delta: number): void {
    const { sender, threadId } = message;
    if (message.isInInbox) {
      const inboxCount = this.inboxCountByThreadId.get(threadId) ?? 0;
      this.inboxCountByThreadId.set(threadId, inboxCount + delta);
    }
    if (isUnreviewed(message)) {
      this.unreviewedCount += delta;
    }
    if (sender && isUnreviewed(message)) {
      sender.unreviewedCount += delta;
      sender.sortedGroupMessages = null;
    }
  }
}
