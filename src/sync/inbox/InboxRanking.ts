import {
  isAttributed,
  isBulkSender,
  isUnreviewed,
  type MessageRecord,
  type SenderRecord,
} from './inboxRecords';
import { RankedSet, type Rank } from './RankedSet';

/** A sender with more goes last: its count is unreliable and slow to correct. */
const MAX_SIMILAR_SENDER_COUNT = 5;

const setMembership = <Item>(
  items: Set<Item>,
  item: Item,
  isMember: boolean,
): void => {
  if (isMember) {
    items.add(item);
  } else {
    items.delete(item);
  }
};

/**
 * Sorts unreviewed mail into the order of the cards and of the scan. It is
 * updated one record at a time, so no swipe has to walk the whole cache.
 */
export class InboxRanking {
  /** Largest first. */
  readonly bulkSenders = new RankedSet<SenderRecord>();
  /** Messages that are SOLO cards or may turn out to be, in card order. */
  readonly soloCandidates = new RankedSet<MessageRecord>();
  /** The candidates that are known to be SOLO cards. */
  readonly soloMessages = new RankedSet<MessageRecord>();
  /** Unreviewed messages on the listed pages. */
  readonly listedMessages = new Set<MessageRecord>();
  readonly unattributedByDate = new RankedSet<MessageRecord>();
  readonly unattributedSample = new RankedSet<MessageRecord>();
  readonly uncountedSenders = new RankedSet<SenderRecord>();
  readonly countedSenders = new Set<SenderRecord>();
  bulkMessageCount = 0;
  /** Every message must be ranked again after this changes. */
  isSoloInclusive = false;
  private readonly bulkCountBySender = new Map<SenderRecord, number>();

  rankMessage(message: MessageRecord): void {
    const { id, sender, searchIndex, sampleRank, isStarred } = message;
    const listIndex = message.listIndex ?? -1;
    const dateRank: Rank = [0, listIndex, id];
    const isOnListedPage = isUnreviewed(message) && listIndex >= 0;
    const isUnattributed = isOnListedPage && !isAttributed(message);
    setMembership(this.listedMessages, message, isOnListedPage);
    this.unattributedByDate.setRank(message, isUnattributed ? dateRank : null);
    this.unattributedSample.setRank(
      message,
      isUnattributed ? [0, sampleRank, id] : null,
    );

    if (sender && sender.reviewRevision > 0 && isUnreviewed(message)) {
      const reviewRank: Rank = [-sender.reviewRevision, searchIndex, id];
      this.soloCandidates.setRank(message, reviewRank);
      this.soloMessages.setRank(message, reviewRank);
      return;
    }
    const isAlwaysSolo = isStarred || this.isSoloInclusive;
    const isCandidate =
      isOnListedPage && (isAlwaysSolo || !sender || !isBulkSender(sender));
    const isCountKnown = sender
      ? sender.isCounted || sender.searchQuery === null
      : isAttributed(message);
    const isSolo = isCandidate && (isAlwaysSolo || isCountKnown);
    this.soloCandidates.setRank(message, isCandidate ? dateRank : null);
    this.soloMessages.setRank(message, isSolo ? dateRank : null);
  }

  rankSender(sender: SenderRecord): void {
    const { address, groupMessages, isCounted, unreviewedCount } = sender;
    // Without a search, the count is known only when the scan ends.
    const isDeferred =
      (!isCounted && sender.searchQuery === null) ||
      sender.similarSenders.size > MAX_SIMILAR_SENDER_COUNT;
    const rank: Rank = [Number(isDeferred), -groupMessages.size, address];
    const bulkCount = isBulkSender(sender) ? groupMessages.size : 0;
    this.bulkSenders.setRank(sender, bulkCount > 0 ? rank : null);
    this.uncountedSenders.setRank(
      sender,
      !isCounted && unreviewedCount > 0 ? rank : null,
    );
    setMembership(this.countedSenders, sender, isCounted);
    this.bulkMessageCount +=
      bulkCount - (this.bulkCountBySender.get(sender) ?? 0);
    this.bulkCountBySender.set(sender, bulkCount);
  }
}
