import isDeepEqual from 'fast-deep-equal';
import type { MailGateway } from '../../api/quota/MailGateway';
import type { Deck, InboxQuery, Mode, SenderGroup } from '../../types/deck';
import type { CancelTimer, Clock } from '../../types/services';
import { createInboxCache } from './createInboxCache';
import { DECK_SIZE, DeckBuilder } from './DeckBuilder';
import type { InboxCache } from './InboxCache';
import { InboxIndex, type InboxIndexOptions } from './InboxIndex';
import { loadWholeSenderGroup } from './loadWholeSenderGroup';
import { ScanController } from './ScanController';

const PUBLISH_INTERVAL_MS = 250;
/** Longer than a promoted request takes to start and to be published. */
const SOLO_FALLBACK_DELAY_MS = 400;

interface InboxScannerOptions extends InboxIndexOptions {
  accountId: string;
  gateway: MailGateway;
  clock: Clock;
  onDeckChange(deck: Deck): void;
  /** The deck switched to `newMode` because the other mode is empty. */
  onModeSwitch(newMode: Mode): void;
}

interface ScanSettings {
  isEnabled: boolean;
  /** The mode that the user chose. */
  mode: Mode;
  query: InboxQuery;
  isSoloInclusive: boolean;
}

/** Scans one account's inbox, sender first, and publishes its deck of cards. */
export class InboxScanner {
  readonly cache: InboxCache;
  private readonly index: InboxIndex;
  private readonly deckBuilder: DeckBuilder;
  private readonly scan: ScanController;
  private readonly stopController = new AbortController();
  private settings: ScanSettings = {
    isEnabled: false,
    mode: 'bulk',
    query: 'everything',
    isSoloInclusive: false,
  };
  private mode: Mode = 'bulk';
  private deck: Deck;
  private cancelPublish: CancelTimer | null = null;
  private cancelSoloFallback: CancelTimer | null = null;

  constructor(private readonly options: InboxScannerOptions) {
    const { accountId, gateway, clock } = options;
    this.index = new InboxIndex(options);
    this.deckBuilder = new DeckBuilder(accountId, this.index);
    this.scan = new ScanController({
      index: this.index,
      gateway,
      clock,
      onChange: () => this.handleProgress(),
      onQuotaWaitChange: () => this.schedulePublish(),
    });
    this.cache = createInboxCache(this.index, {
      onCardsChange: () => this.refreshDeck(),
      onSummaryRecord: () => this.handleProgress(),
      onInboxChange: isListRequired => this.handleInboxChange(isListRequired),
      onPromote: ids => this.promoteCard(ids),
    });
    this.deck = { ...this.buildDeck(), scanStatus: 'idle' };
  }

  getDeck(): Deck {
    return this.deck;
  }

  /** Scans while `settings.isEnabled`; otherwise pauses and keeps the cards. */
  configure(settings: ScanSettings): void {
    const previous = this.settings;
    if (this.deck.scanStatus !== 'idle' && isDeepEqual(settings, previous)) {
      return;
    }
    this.settings = settings;
    const hasNewMode = settings.mode !== previous.mode;
    const hasNewQuery = settings.query !== previous.query;
    if (hasNewQuery) {
      this.index.resetQueryMatches();
    }
    if (hasNewMode || hasNewQuery) {
      this.applyChosenMode();
    }
    if (settings.isSoloInclusive !== previous.isSoloInclusive) {
      this.applySoloSetting();
    }
    if (!settings.isEnabled) {
      this.scan.stopScan();
    } else if (!previous.isEnabled || hasNewMode || hasNewQuery) {
      this.startScan();
    }
    this.refreshDeck();
  }

  /** Lists the inbox again, and fetches only the ids that have no sender. */
  rescan(): void {
    this.startScan();
    this.refreshDeck();
  }

  /** Drops an automatic mode switch, and lists the inbox again. */
  restoreChosenMode(): void {
    this.applyChosenMode();
    this.rescan();
  }

  /** Switches the deck to SOLO, with the mail of `address` first. */
  reviewIndividually(address: string): void {
    this.index.updateSender(this.index.getOrCreateSender(address), {
      reviewRevision: this.index.createRevision(),
    });
    this.mode = 'solo';
    this.deckBuilder.resetTopCard();
    this.refreshDeck();
  }

  /** Widens `group` to its sender's whole inbox mail, whatever the query. */
  loadWholeSenderGroup(group: SenderGroup): Promise<SenderGroup> {
    const mailApi = this.options.gateway.createClient({
      getPriority: () => 'interactive',
      signal: this.stopController.signal,
    });
    return loadWholeSenderGroup({ index: this.index, mailApi }, group);
  }

  /** Ends all work for good; nothing is published afterwards. */
  stop(): void {
    this.stopController.abort();
    this.scan.stopScan();
    this.cancelPublish?.();
    this.cancelSoloFallback?.();
  }

  private startScan(): void {
    if (this.settings.isEnabled && !this.stopController.signal.aborted) {
      this.scan.startScan(this.settings.query);
    }
  }

  private applyChosenMode(): void {
    this.mode = this.settings.mode;
    if (this.mode === 'bulk') {
      this.index.resetIndividualReviews();
    }
  }

  private applySoloSetting(): void {
    const { mode, isSoloInclusive } = this.settings;
    this.index.setSoloInclusive(isSoloInclusive);
    if (isSoloInclusive && mode === 'solo') {
      this.mode = mode;
    }
    if (this.mode === 'solo') {
      this.deckBuilder.resetTopCard();
    }
  }

  private promoteCard(ids: string[]): void {
    this.deckBuilder.promoteCard(ids);
    // Undoing the swipe that emptied the chosen mode also undoes the switch.
    if (this.deckBuilder.findPromotedSource(this.settings.mode)) {
      this.mode = this.settings.mode;
    }
    this.refreshDeck();
  }

  private handleInboxChange(isListRequired: boolean): void {
    if (this.scan.run && isListRequired) {
      this.startScan();
    } else if (this.scan.run) {
      void this.scan.inboxTotal.refreshCount();
    }
    this.refreshDeck();
  }

  /** Publishes at once only a first card or the end of the work. */
  private handleProgress(): void {
    this.continueScan();
    const hasFirstCard =
      this.deck.cards.length === 0 &&
      this.deckBuilder.buildCards(this.mode).length > 0;
    if (hasFirstCard || !this.scan.run || this.scan.run.isIdle) {
      this.refreshDeck();
    } else {
      this.schedulePublish();
    }
  }

  private schedulePublish(): void {
    this.cancelPublish ??= this.options.clock.setTimer(
      () => this.refreshDeck(),
      PUBLISH_INTERVAL_MS,
    );
  }

  /** Starts the next requests, or the next scan when the cards run out. */
  private continueScan(): void {
    const sources = this.deckBuilder.getNextSources(this.mode);
    if (this.scan.run?.canListMore && sources.length < DECK_SIZE) {
      this.startScan();
    }
    this.scan.run?.startTasks(this.mode, sources);
  }

  private isModeEmpty(mode: Mode): boolean {
    return this.deckBuilder.getNextSources(mode).length === 0;
  }

  private refreshDeck(): void {
    if (this.stopController.signal.aborted) {
      return;
    }
    this.continueScan();
    const otherMode = this.mode === 'bulk' ? 'solo' : 'bulk';
    const isModeSwitchDue =
      this.scan.run?.isFinished &&
      this.isModeEmpty(this.mode) &&
      !this.isModeEmpty(otherMode);
    if (isModeSwitchDue) {
      this.mode = otherMode;
      this.continueScan();
    }
    this.publishDeck();
    if (isModeSwitchDue) {
      this.options.onModeSwitch(otherMode);
    }
  }

  private publishDeck(): void {
    this.cancelPublish?.();
    this.cancelPublish = null;
    const deck = this.buildDeck();
    if (!isDeepEqual(deck, this.deck)) {
      this.deck = deck;
      this.scheduleSoloFallback();
      this.options.onDeckChange(deck);
    }
  }

  /** With no quota to find the newest SOLO card, an older known one goes first. */
  private scheduleSoloFallback(): void {
    const { mode, cards, scanStatus } = this.deck;
    if (mode === 'solo' && !cards[0] && scanStatus === 'waitingForQuota') {
      this.cancelSoloFallback ??= this.options.clock.setTimer(() => {
        const messages = this.index.ranking.soloMessages.getFirstItems(1);
        this.deckBuilder.promoteCard(messages.map(({ id }) => id));
        this.refreshDeck();
      }, SOLO_FALLBACK_DELAY_MS);
    } else {
      this.cancelSoloFallback?.();
      this.cancelSoloFallback = null;
    }
  }

  private buildDeck(): Deck {
    const { mode, scan } = this;
    const { ranking } = this.index;
    const cards = this.deckBuilder.buildCards(mode);
    const scanStatus = scan.getStatus(
      cards.length === 0 && !this.isModeEmpty(mode),
    );
    const listedCount = ranking.listedMessages.size;
    return {
      mode,
      cards,
      bulkSenderCount: ranking.bulkSenders.size,
      bulkMessageCount: ranking.bulkMessageCount,
      soloMessageCount: ranking.soloMessages.size,
      scanStatus,
      scanFailure: scan.getFailure(),
      listedCount,
      attributedCount: listedCount - ranking.unattributedByDate.size,
      inboxTotal: scan.inboxTotal.currentCount,
      initialInboxTotal: scan.inboxTotal.initialCount,
      isExhausted:
        scanStatus === 'finished' && this.index.unreviewedCount === 0,
    };
  }
}
