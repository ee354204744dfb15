import { createHash } from 'node:crypto';
import { millisecondsInHour } from 'date-fns/constants';
import type { LabelChange, ListRequest } from '../../../src/api/MailApi';
import type { Clock } from '../../../src/types/services';
import { buildMessages } from './buildMessages';
import { compileQuery } from './compileQuery';
import { SenderIndex } from './SenderIndex';
import type {
  FilterSpec,
  MessageSpec,
  SentMail,
  StoredFilter,
  StoredMessage,
} from './types';

const compareNewestFirst = (
  first: StoredMessage,
  second: StoredMessage,
): number => second.dateMs - first.dateMs;

const isSpamOrTrash = ({ labelIds }: StoredMessage): boolean =>
  labelIds.has('SPAM') || labelIds.has('TRASH');

/** One account's mail. Direct calls cost no quota and meet no fault. */
export class Mailbox {
  filters: StoredFilter[] = [];
  readonly sentMail: SentMail[] = [];
  private sortedMessages: StoredMessage[] = [];
  private readonly messagesById = new Map<string, StoredMessage>();
  private readonly senders = new SenderIndex();
  private readonly idPrefix: string;
  private idCount = 0;

  /** Messages without a date are an hour apart, the first being the newest. */
  constructor(
    readonly email: string,
    specs: MessageSpec[],
    private readonly clock: Clock,
  ) {
    this.idPrefix = createHash('sha256')
      .update(email)
      .digest('hex')
      .slice(0, 8);
    this.storeMessages(
      specs,
      index => clock.now() - (index + 1) * millisecondsInHour,
    );
  }

  generateId(): string {
    this.idCount += 1;
    return this.idPrefix + this.idCount.toString(16).padStart(8, '0');
  }

  findMessage(id: string): StoredMessage | undefined {
    return this.messagesById.get(id);
  }

  getMessage(id: string): StoredMessage {
    const message = this.findMessage(id);
    if (!message) {
      throw new Error(`Mailbox ${this.email} has no message with id ${id}`);
    }
    return message;
  }

  /** Sorted by name. */
  getLabels(id: string): string[] {
    return Array.from(this.getMessage(id).labelIds).sort();
  }

  getLabelsById(): Record<string, string[]> {
    return Object.fromEntries(
      this.sortedMessages.map(({ id }) => [id, this.getLabels(id)]),
    );
  }

  /** Newest first, Spam and Trash included. `from` is an exact address. */
  getIds({
    labelId,
    from,
  }: { labelId?: string; from?: string } = {}): string[] {
    return this.sortedMessages
      .filter(message => !labelId || message.labelIds.has(labelId))
      .filter(message => !from || message.fromAddress === from)
      .map(message => message.id);
  }

  getInboxIds(from?: string): string[] {
    return this.getIds({ labelId: 'INBOX', from });
  }

  getTrashIds(from?: string): string[] {
    return this.getIds({ labelId: 'TRASH', from });
  }

  /** Returns the newest `limit` matches. Throws UnsupportedQueryError. */
  searchMessages(request: ListRequest, limit: number): StoredMessage[] {
    const { query = '', labelIds = [], includeSpamTrash } = request;
    const matcher = compileQuery(query, this.senders, this.clock.now());
    const candidates = matcher.candidates
      ? Array.from(matcher.candidates).sort(compareNewestFirst)
      : this.sortedMessages;
    const matches: StoredMessage[] = [];
    for (const message of candidates) {
      if (matches.length === limit) {
        break;
      }
      if (
        matcher.isMatch(message) &&
        labelIds.every(labelId => message.labelIds.has(labelId)) &&
        (includeSpamTrash || !isSpamOrTrash(message))
      ) {
        matches.push(message);
      }
    }
    return matches;
  }

  /** Receives new mail now, applies the filters to it, and returns its ids. */
  deliverMail(...specs: MessageSpec[]): string[] {
    const messages = this.storeMessages(specs, () => this.clock.now());
    for (const { criteria, action } of this.filters) {
      const matches = messages.filter(this.compileCriteria(criteria));
      this.changeLabels(
        matches.map(message => message.id),
        action,
      );
    }
    return messages.map(message => message.id);
  }

  changeLabels(ids: string[], change: LabelChange): void {
    for (const id of ids) {
      const { labelIds } = this.getMessage(id);
      change.addLabelIds?.forEach(labelId => labelIds.add(labelId));
      change.removeLabelIds?.forEach(labelId => labelIds.delete(labelId));
    }
  }

  starMessages(ids: string[]): void {
    this.changeLabels(ids, { addLabelIds: ['STARRED'] });
  }

  archiveMessages(ids: string[]): void {
    this.changeLabels(ids, { removeLabelIds: ['INBOX'] });
  }

  trashMessages(ids: string[]): void {
    this.changeLabels(ids, {
      addLabelIds: ['TRASH'],
      removeLabelIds: ['INBOX'],
    });
  }

  /** Deletes permanently, as Gmail does after 30 days in Trash. */
  purgeMessages(ids: string[]): void {
    for (const id of ids) {
      this.senders.removeMessage(this.getMessage(id));
      this.messagesById.delete(id);
    }
    this.sortedMessages = this.sortedMessages.filter(({ id }) =>
      this.messagesById.has(id),
    );
  }

  /** The default action skips the inbox. Throws UnsupportedQueryError. */
  addFilter(
    criteria: FilterSpec['criteria'],
    action: FilterSpec['action'] = { removeLabelIds: ['INBOX'] },
  ): StoredFilter {
    // Rejects an unsupported query now instead of at the next delivery.
    this.compileCriteria(criteria);
    const filter = { id: `filter-${this.generateId()}`, criteria, action };
    this.filters = [...this.filters, filter];
    return filter;
  }

  deleteFilter(id: string): void {
    this.filters = this.filters.filter(filter => filter.id !== id);
  }

  private compileCriteria(
    criteria: FilterSpec['criteria'],
  ): (message: StoredMessage) => boolean {
    const { from = '', to = '', subject = '', query = '' } = criteria;
    const nowMs = this.clock.now();
    const senderMatches = this.senders.findMessages(from.replaceAll('"', ''));
    const required = compileQuery(query, this.senders, nowMs);
    const excluded = criteria.negatedQuery
      ? compileQuery(criteria.negatedQuery, this.senders, nowMs)
      : null;
    return message =>
      senderMatches.has(message) &&
      this.email.includes(to) &&
      (message.subject ?? '').includes(subject) &&
      required.isMatch(message) &&
      !excluded?.isMatch(message);
  }

  private storeMessages(
    specs: MessageSpec[],
    getDateMs: (messageIndex: number) => number,
  ): StoredMessage[] {
    const generateId = (): string => this.generateId();
    const messages = buildMessages(specs, { generateId, getDateMs });
    for (const message of messages) {
      if (this.messagesById.has(message.id)) {
        throw new Error(`Duplicate message id ${message.id}`);
      }
      this.messagesById.set(message.id, message);
      this.senders.addMessage(message);
    }
    this.sortedMessages = messages
      .concat(this.sortedMessages)
      .sort(compareNewestFirst);
    return messages;
  }
}
