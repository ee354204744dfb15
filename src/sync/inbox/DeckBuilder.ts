import isDeepEqual from 'fast-deep-equal';
import type { Card, Mode } from '../../types/deck';
import { buildMessageCard, buildSenderGroup } from './buildCards';
import {
  createBulkSource,
  createSoloSource,
  hasAllDetails,
  type CardSource,
} from './cardDetails';
import type { InboxIndex } from './InboxIndex';
import {
  isBulkSender,
  isGroupable,
  isListed,
  isUnreviewed,
  MIN_GROUP_SIZE,
} from './inboxRecords';

export const DECK_SIZE = 3;

/** The first BULK card is the largest of at least this many senders. */
const MIN_COUNTED_SENDER_COUNT = 6;

/**
 * Chooses the next cards from the ranking. The top card is a snapshot: scan
 * results neither replace nor change it, and it only loses mail that is gone.
 */
export class DeckBuilder {
  private top: { card: Card; source: CardSource } | null = null;
  private promotedIds: string[] = [];
  private cards: Card[] = [];

  constructor(
    private readonly accountId: string,
    private readonly index: InboxIndex,
  ) {}

  /** Lets the ranking choose the top card again. */
  resetTopCard(): void {
    this.top = null;
    this.promotedIds = [];
  }

  /** The promotion waits for the card, until the top card is next replaced. */
  promoteCard(ids: string[]): void {
    this.promotedIds = ids;
  }

  findPromotedSource(mode: Mode): CardSource | null {
    for (const id of this.promotedIds) {
      const message = this.index.getOrCreateMessage(id);
      const { sender } = message;
      if (mode === 'solo' && this.index.ranking.soloMessages.has(message)) {
        return createSoloSource(message);
      }
      if (
        mode === 'bulk' &&
        sender &&
        isGroupable(message) &&
        isBulkSender(sender)
      ) {
        return createBulkSource(sender);
      }
    }
    return null;
  }

  /** Returns the sources of the next cards, whether or not they are ready. */
  getNextSources(mode: Mode): CardSource[] {
    const candidates = [
      this.findTopSource(mode),
      this.findPromotedSource(mode),
      ...this.getRankedSources(mode),
    ];
    const sources: CardSource[] = [];
    for (const source of candidates) {
      if (source && sources.every(({ key }) => key !== source.key)) {
        sources.push(source);
      }
    }
    return sources.slice(0, DECK_SIZE);
  }

  /** Builds the cards up to the first that is not ready, and fixes the top one. */
  buildCards(mode: Mode): Card[] {
    const promotedSource = this.findPromotedSource(mode);
    if (promotedSource && hasAllDetails(this.index, promotedSource)) {
      const card = this.buildCard(promotedSource);
      this.top = card && { card, source: promotedSource };
      this.promotedIds = [];
    } else if (this.top && !this.findTopSource(mode)) {
      this.resetTopCard();
    }

    const cards: Card[] = [];
    for (const source of this.getNextSources(mode)) {
      const card = this.buildReadyCard(source);
      if (!card) {
        break;
      }
      const stableCard = this.cards.find(old => isDeepEqual(old, card)) ?? card;
      this.top ??= { card: stableCard, source };
      cards.push(stableCard);
    }
    if (!isDeepEqual(cards, this.cards)) {
      this.cards = cards;
    }
    return this.cards;
  }

  private getRankedSources(mode: Mode): CardSource[] {
    const { ranking } = this.index;
    if (mode === 'solo') {
      return ranking.soloCandidates
        .getFirstItems(DECK_SIZE)
        .map(createSoloSource);
    }
    const isSampleTooSmall =
      ranking.countedSenders.size < MIN_COUNTED_SENDER_COUNT &&
      ranking.unattributedSample.size + ranking.uncountedSenders.size > 0;
    const senders = isSampleTooSmall
      ? []
      : ranking.bulkSenders.getFirstItems(DECK_SIZE);
    return senders.map(sender => createBulkSource(sender));
  }

  /** Returns what is left of the top card, or null if that is no card. */
  private findTopSource(mode: Mode): CardSource | null {
    const source = this.top?.source;
    if (source?.mode !== mode) {
      return null;
    }
    if (source.mode === 'solo') {
      const [message] = source.messages;
      // Beyond the listed pages, only a search for its sender can confirm it.
      const canConfirm = message.listIndex !== null || source.sender !== null;
      return isUnreviewed(message) && canConfirm ? source : null;
    }
    if (source.messages.every(isGroupable)) {
      return source;
    }
    const { sender } = source;
    const messages = source.messages.filter(message =>
      sender.groupMessages.has(message),
    );
    return messages.length >= MIN_GROUP_SIZE
      ? createBulkSource(sender, messages)
      : null;
  }

  private buildReadyCard(source: CardSource): Card | null {
    if (source.key !== this.top?.source.key) {
      return hasAllDetails(this.index, source) ? this.buildCard(source) : null;
    }
    const { card } = this.top;
    if (card.mode === 'bulk') {
      const messageIds = source.messages.map(({ id }) => id);
      return source === this.top.source
        ? card
        : this.buildCard(source) ?? { ...card, messageIds, previews: [] };
    }
    const threadSiblingCount = this.index.countThreadSiblings(
      this.index.getOrCreateMessage(card.key),
    );
    return threadSiblingCount < card.threadSiblingCount
      ? { ...card, threadSiblingCount }
      : card;
  }

  private buildCard(source: CardSource): Card | null {
    if (source.mode === 'bulk') {
      const { sender, messages } = source;
      const inboxMessages = [...sender.messages].filter(isListed);
      return buildSenderGroup(
        this.accountId,
        sender.address,
        messages,
        inboxMessages,
      );
    }
    const [message] = source.messages;
    const siblingCount = this.index.countThreadSiblings(message);
    return buildMessageCard(this.accountId, message, siblingCount);
  }
}
