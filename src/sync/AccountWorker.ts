import type { MailApi } from '../api/MailApi';
import { MailGateway } from '../api/quota/MailGateway';
import { BlockedSenderRepository } from '../repositories/BlockedSenderRepository';
import { KeptMessageRepository } from '../repositories/KeptMessageRepository';
import type { RuntimeDependencies } from '../services/AppDependencies';
import type { PersistentStore } from '../store/createStore';
import { selectAccountProblem } from '../store/selectors/statusSelectors';
import { accessRefused } from '../store/slices/accountsSlice';
import { deckChanged } from '../store/slices/inboxSlice';
import { noticePosted } from '../store/slices/noticesSlice';
import { authAvailabilityChanged } from '../store/slices/statusSlice';
import type { CancelTimer } from '../types/services';
import { AccessTokenProvider } from './AccessTokenProvider';
import { ActionQueue } from './actions/ActionQueue';
import { InboxScanner } from './inbox/InboxScanner';
import { InboxZeroDetector } from './InboxZeroDetector';

const TOKEN_RETRY_DELAY_MS = 10_000;

/** Everything that works on one account's mailbox. */
export class AccountWorker {
  readonly tokens: AccessTokenProvider;
  readonly scanner: InboxScanner;
  readonly queue: ActionQueue;
  readonly blockedSenders: BlockedSenderRepository;
  private readonly gateway: MailGateway;
  private readonly keptMessages: KeptMessageRepository;
  private readonly inboxZeroDetector: InboxZeroDetector;
  private readonly lifetime = new AbortController();
  private cancelTokenRetry: CancelTimer | undefined;

  constructor(
    private readonly accountId: string,
    private readonly store: PersistentStore,
    private readonly dependencies: RuntimeDependencies,
  ) {
    const { clock, storage } = dependencies;
    this.tokens = new AccessTokenProvider(accountId, {
      ...dependencies,
      onAvailabilityChange: isAvailable =>
        this.setAuthAvailability(isAvailable),
    });
    this.gateway = new MailGateway({
      mailApi: dependencies.createMailApi(this.tokens),
      clock,
      onAccessRefused: () => {
        if (!this.lifetime.signal.aborted) {
          store.dispatch(accessRefused(accountId));
        }
      },
    });
    this.keptMessages = new KeptMessageRepository(storage, clock, accountId);
    this.blockedSenders = new BlockedSenderRepository(storage, accountId);
    this.scanner = new InboxScanner({
      accountId,
      gateway: this.gateway,
      clock,
      getRandomNumber: dependencies.getRandomNumber,
      isKept: id => this.keptMessages.isKept(id),
      onDeckChange: deck => store.dispatch(deckChanged({ accountId, deck })),
      onModeSwitch: mode =>
        store.dispatch(noticePosted({ kind: 'modeSwitched', mode })),
    });
    this.queue = new ActionQueue(accountId, {
      store,
      clock,
      storage,
      gateway: this.gateway,
      cache: this.scanner.cache,
      keptMessages: this.keptMessages,
      blockedSenders: this.blockedSenders,
    });
    this.inboxZeroDetector = new InboxZeroDetector(accountId, store, clock);
  }

  async loadStoredData(): Promise<void> {
    await Promise.all([
      this.keptMessages.loadRecords(),
      this.queue.loadLedgers(),
    ]);
    this.store.dispatch(
      deckChanged({ accountId: this.accountId, deck: this.scanner.getDeck() }),
    );
  }

  /** A quota-limited client for requests that the user is waiting for. */
  createInteractiveClient(signal: AbortSignal = this.lifetime.signal): MailApi {
    return this.gateway.createClient({
      getPriority: () => 'interactive',
      signal,
      canWaitForQuota: false,
    });
  }

  syncWithStore(): void {
    this.queue.syncWithStore();
    const state = this.store.getState();
    this.scanner.configure({
      isEnabled:
        state.status.isForeground &&
        state.accounts.activeAccountId === this.accountId &&
        selectAccountProblem(state, this.accountId) === null,
      mode: state.settings.mode,
      query: state.inbox.query,
      isSoloInclusive: state.settings.isSoloInclusive,
    });
    this.inboxZeroDetector.syncWithStore();
  }

  /** If the server was unreachable, tries it again now. */
  async retryTokenRefresh(): Promise<void> {
    if (
      selectAccountProblem(this.store.getState(), this.accountId) ===
      'serverUnreachable'
    ) {
      // The outcome reaches the store through `setAuthAvailability`.
      await this.tokens.getAccessToken().catch(() => undefined);
    }
  }

  stop(): Promise<void> {
    this.lifetime.abort();
    this.cancelTokenRetry?.();
    this.scanner.stop();
    return this.queue.pause();
  }

  private setAuthAvailability(isAvailable: boolean): void {
    if (this.lifetime.signal.aborted) {
      return;
    }
    this.store.dispatch(
      authAvailabilityChanged({ accountId: this.accountId, isAvailable }),
    );
    this.cancelTokenRetry?.();
    if (!isAvailable) {
      this.cancelTokenRetry = this.dependencies.clock.setTimer(
        () => void this.retryTokenRefresh(),
        TOKEN_RETRY_DELAY_MS,
      );
    }
  }
}
