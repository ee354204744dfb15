import type { FakeAccount } from '../../dev/fakeGoogle/GoogleState';
import type { Mailbox } from '../../dev/fakeGoogle/mailbox/Mailbox';
import type { StoredFilter } from '../../dev/fakeGoogle/mailbox/types';
import { getCyclicItem } from '../../dev/mailboxes/getCyclicItem';
import type { Action } from '../../src/types/action';
import { isUnsettled } from '../../src/utils/actionState';
import type { OutsideChange } from './scenario';

/** An action, with what the mailbox really held when it was swiped. */
export interface Swipe {
  action: Action;
  cardIds: string[];
  /** Of a bulk card, only the sender's own unstarred inbox messages. */
  movableIds: string[];
}

export interface LabelTransition {
  id: string;
  before: string[];
  after: string[];
}

/** What one mailbox should hold. It reads neither ledgers nor the app's cache. */
export class MailboxModel {
  readonly mailbox: Mailbox;
  /** The labels and filters that outside changes alone would have left. */
  readonly baselineLabelsById: Record<string, string[]>;
  baselineFilters: StoredFilter[];
  /**
   * Moved from outside and by an action at the same time. Gmail has no
   * conditional write, so an undo may return these to the inbox.
   */
  readonly concurrentlyMovedIds = new Set<string>();
  private lastLabelsById: Record<string, string[]>;
  private readonly idsByActionId = new Map<string, Omit<Swipe, 'action'>>();

  constructor(
    readonly account: FakeAccount,
    private readonly getActions: () => Action[],
  ) {
    this.mailbox = account.mailbox;
    this.baselineLabelsById = this.mailbox.getLabelsById();
    this.baselineFilters = this.mailbox.filters;
    this.lastLabelsById = this.mailbox.getLabelsById();
  }

  /** Oldest first, each with the current row of its action. */
  getSwipes(): Swipe[] {
    return this.getActions().flatMap(action => {
      const ids = this.idsByActionId.get(action.id);
      return ids ? [{ action, ...ids }] : [];
    });
  }

  recordSwipe(action: Action, cardIds: string[]): void {
    const isSolo = action.scope === 'solo';
    const movableIds = cardIds.filter(id => {
      const message = this.mailbox.findMessage(id);
      return (
        isSolo ||
        (message?.fromAddress === action.senderAddress &&
          this.isExpectedInInbox(id) &&
          !message.labelIds.has('STARRED') &&
          id !== action.keptMessageId)
      );
    });
    movableIds
      .filter(id => !this.baselineLabelsById[id]?.includes('INBOX'))
      .forEach(id => this.concurrentlyMovedIds.add(id));
    this.idsByActionId.set(action.id, { cardIds, movableIds });
  }

  /** From now on the action permits no change. */
  discardSwipe(actionId: string): void {
    this.idsByActionId.delete(actionId);
  }

  /** Returns the label changes since the previous call. */
  takeTransitions(): LabelTransition[] {
    const previousLabelsById = this.lastLabelsById;
    this.lastLabelsById = this.mailbox.getLabelsById();
    return Object.entries(this.lastLabelsById)
      .map(([id, after]) => ({
        id,
        before: previousLabelsById[id] ?? [],
        after,
      }))
      .filter(({ before, after }) => before.join() !== after.join());
  }

  applyOutsideChange(change: OutsideChange, index: number): void {
    const { mailbox } = this;
    const id = getCyclicItem(mailbox.getIds(), index);
    switch (change) {
      case 'deleteFilter':
        return this.deleteFilter(index);
      case 'deliver':
        return this.deliverCopy(id);
      case 'purge':
        return mailbox.purgeMessages([id]);
      case 'star':
        mailbox.starMessages([id]);
        break;
      case 'archive':
        mailbox.archiveMessages([id]);
        break;
      case 'trash':
        mailbox.trashMessages([id]);
        break;
    }
    this.takeTransitions().forEach(transition =>
      this.updateBaseline(change, transition),
    );
  }

  /** A failed action returns its card, even if Gmail did apply its request. */
  private isExpectedInInbox(id: string): boolean {
    return (
      this.mailbox.getLabels(id).includes('INBOX') ||
      this.getSwipes().some(
        ({ action, movableIds }) =>
          action.state === 'failed' && movableIds.includes(id),
      )
    );
  }

  private deleteFilter(index: number): void {
    const { filters } = this.mailbox;
    const filterId = filters[index % filters.length]?.id ?? '';
    this.mailbox.deleteFilter(filterId);
    this.baselineFilters = this.baselineFilters.filter(
      ({ id }) => id !== filterId,
    );
  }

  private deliverCopy(originalId: string): void {
    const { mailbox } = this;
    const id = mailbox.generateId();
    mailbox.deliverMail({ ...mailbox.getMessage(originalId).spec, id });
    this.baselineLabelsById[id] = mailbox.getLabels(id);
    this.lastLabelsById[id] = mailbox.getLabels(id);
  }

  private updateBaseline(
    change: OutsideChange,
    { id, after }: LabelTransition,
  ): void {
    if (change === 'star') {
      this.baselineLabelsById[id] = [
        ...(this.baselineLabelsById[id] ?? []),
        'STARRED',
      ].sort();
      return;
    }
    this.baselineLabelsById[id] = after;
    const isHeldByOpenAction = this.getSwipes().some(
      ({ action, cardIds }) =>
        cardIds.includes(id) &&
        (isUnsettled(action) || action.state === 'failed'),
    );
    if (isHeldByOpenAction) {
      this.concurrentlyMovedIds.add(id);
    }
  }
}
