import type { MailGateway } from '../../api/quota/MailGateway';
import type { QuotaPriority } from '../../api/quota/QuotaLimiter';
import type { InboxQuery, Mode } from '../../types/deck';
import {
  AppError,
  getFailureKind,
  type FailureKind,
} from '../../types/failure';
import {
  findMissingHeaders,
  findMissingSearch,
  hasAllDetails,
  isDiscoveryRequired,
  type CardSource,
} from './cardDetails';
import { DECK_SIZE } from './DeckBuilder';
import type { InboxIndex } from './InboxIndex';
import type { MessageRecord, SenderRecord } from './inboxRecords';
import { listInbox, SCAN_MESSAGE_LIMIT } from './listInbox';
import type { ScanContext } from './scanContext';
import { countSender, readHeader } from './senderDiscovery';

/** Discovery starts no task beyond this many; the list counts as one. */
const MAX_TASK_COUNT = 5;

/** More failed header reads than this mean an outage, not a broken message. */
const MAX_UNREADABLE_COUNT = 4;

const MESSAGE_FAILURES: FailureKind[] = [
  'server_error',
  'invalid_request',
  'invalid_response',
];

/** The message that a task reads, or the sender that it searches. */
type TaskSubject = MessageRecord | SenderRecord;

interface ScanRunOptions {
  index: InboxIndex;
  gateway: MailGateway;
  query: InboxQuery;
  /** A task has changed the index; the owner must call `startTasks` again. */
  onProgress(): void;
  onQuotaWaitChange(): void;
  /** The run has stopped. */
  onFailure(failure: FailureKind): void;
}

/** One list of the inbox, and the requests for senders and cards that follow. */
export class ScanRun {
  /** The list ended at its limit, before the end of the inbox. */
  private isTruncated = false;
  /** One entry for each message that this run left out as unreadable. */
  readonly readFailures: FailureKind[] = [];
  private isListing = true;
  private isDeckBelowMinimum = true;
  private waitingRequestCount = 0;
  private readonly controller = new AbortController();
  private readonly activeTasks = new Set<TaskSubject>();
  /** The messages whose headers the next cards are waiting for. */
  private detailMessages: MessageRecord[] = [];

  constructor(private readonly options: ScanRunOptions) {}

  /** Every listed message has a sender, and every sender is counted. */
  get isFinished(): boolean {
    const { uncountedSenders } = this.options.index.ranking;
    return this.hasAllSenders && uncountedSenders.size === 0;
  }

  /** The run is finished, and another list would add unreviewed mail. */
  get canListMore(): boolean {
    const { ranking, unreviewedCount } = this.options.index;
    const listedCount = ranking.listedMessages.size;
    return (
      this.isFinished &&
      (this.isTruncated || unreviewedCount > listedCount) &&
      listedCount + this.readFailures.length < SCAN_MESSAGE_LIMIT
    );
  }

  get isIdle(): boolean {
    return !this.isListing && this.activeTasks.size === 0;
  }

  get isWaitingForQuota(): boolean {
    return this.waitingRequestCount > 0;
  }

  private get hasAllSenders(): boolean {
    const { unattributedByDate } = this.options.index.ranking;
    return !this.isListing && unattributedByDate.size === 0;
  }

  start(): void {
    const context = this.createContext(() => 'promoted');
    context.index.resetUnreadableMessages();
    void this.runTask(async () => {
      this.isTruncated = await listInbox(context, this.options.onProgress);
      this.isListing = false;
    });
  }

  stop(): void {
    this.controller.abort();
  }

  /** Requests what `nextSources` lack, then goes on discovering senders. */
  startTasks(mode: Mode, nextSources: CardSource[]): void {
    const { index } = this.options;
    this.isDeckBelowMinimum =
      nextSources.length < DECK_SIZE ||
      nextSources.some(source => isDiscoveryRequired(index, source));
    this.detailMessages = nextSources
      .filter(source => !isDiscoveryRequired(index, source))
      .flatMap(source => findMissingHeaders(source.messages));
    const [topSource] = nextSources;
    // An empty deck spends nothing else while its first card is a read away.
    if (
      topSource &&
      !hasAllDetails(index, topSource) &&
      !isDiscoveryRequired(index, topSource)
    ) {
      this.startDetailTasks(topSource);
      return;
    }
    nextSources.forEach(source => this.startDetailTasks(source));
    this.startDiscoveryTasks(mode);
  }

  private startDetailTasks(source: CardSource): void {
    const sender = findMissingSearch(this.options.index, source);
    if (sender) {
      this.startSearch(sender);
    } else {
      findMissingHeaders(source.messages).forEach(message =>
        this.startHeaderRead(message),
      );
    }
  }

  private startDiscoveryTasks(mode: Mode): void {
    const { ranking } = this.options.index;
    // A random message most likely belongs to a large sender.
    const unattributedMessages =
      mode === 'bulk' ? ranking.unattributedSample : ranking.unattributedByDate;
    const limit = MAX_TASK_COUNT - Number(this.isListing);
    for (const sender of ranking.uncountedSenders.getFirstItems(limit)) {
      if (this.activeTasks.size < limit) {
        this.startSearch(sender);
      }
    }
    for (const message of unattributedMessages.getFirstItems(limit)) {
      if (this.activeTasks.size < limit) {
        this.startHeaderRead(message);
      }
    }
  }

  private startSearch(sender: SenderRecord): void {
    // An address without a query is counted by reading every other header.
    if (sender.searchQuery !== null || this.hasAllSenders) {
      this.startTask(sender, context => countSender(context, sender));
    }
  }

  private startHeaderRead(message: MessageRecord): void {
    this.startTask(message, context =>
      readHeader(context, message).catch((error: unknown) =>
        this.skipUnreadableMessage(message, error),
      ),
    );
  }

  /** Rethrows `error` unless it may concern only `message`. */
  private skipUnreadableMessage(message: MessageRecord, error: unknown): void {
    const failure = getFailureKind(error);
    if (
      this.controller.signal.aborted ||
      !MESSAGE_FAILURES.includes(failure) ||
      this.readFailures.length === MAX_UNREADABLE_COUNT
    ) {
      throw error;
    }
    this.readFailures.push(failure);
    this.options.index.updateMessage(message, { isUnreadable: true });
  }

  private startTask(
    subject: TaskSubject,
    task: (context: ScanContext) => Promise<void>,
  ): void {
    if (!this.activeTasks.has(subject)) {
      this.activeTasks.add(subject);
      void this.runTask(async () => {
        await task(this.createContext(() => this.getPriority(subject)));
        this.activeTasks.delete(subject);
      });
    }
  }

  /** A task that waits for quota can become one that a card depends on. */
  private getPriority(subject: TaskSubject): QuotaPriority {
    if (this.detailMessages.some(message => message === subject)) {
      return 'interactive';
    }
    return this.isDeckBelowMinimum ? 'promoted' : 'background';
  }

  private async runTask(task: () => Promise<void>): Promise<void> {
    const failure = await task().then(() => null, getFailureKind);
    if (this.controller.signal.aborted) {
      return;
    }
    if (failure) {
      this.stop();
      this.options.onFailure(failure);
    } else {
      this.options.onProgress();
    }
  }

  private createContext(getPriority: () => QuotaPriority): ScanContext {
    const { index, gateway, query, onQuotaWaitChange } = this.options;
    const { signal } = this.controller;
    const client = gateway.createClient({
      getPriority,
      signal,
      canWaitForQuota: true,
      onQuotaWait: isWaiting => {
        this.waitingRequestCount += isWaiting ? 1 : -1;
        onQuotaWaitChange();
      },
    });
    const rejectLateResponse = <Response>(response: Response): Response => {
      if (signal.aborted) {
        throw new AppError('cancelled', 'scan stopped before the response');
      }
      return response;
    };
    return {
      index,
      query,
      mailApi: {
        listMessages: request =>
          client.listMessages(request).then(rejectLateResponse),
        getMessageSummary: id =>
          client.getMessageSummary(id).then(rejectLateResponse),
      },
    };
  }
}
